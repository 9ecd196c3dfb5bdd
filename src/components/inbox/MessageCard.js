import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import { parseContactMethod } from '../../../functions/domain/page/contactMethods.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Divider from '../../design/Divider.js';
import IconTile from '../../design/IconTile.js';
import Row from '../../design/Row.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import { SOURCE_ICONS } from './MessageItem.js';

const PHONE_ACTIONS = [
  { scheme: 'tel', icon: 'call-outline', label: strings.inbox.message.call },
  { scheme: 'sms', icon: 'chatbubble-outline', label: strings.inbox.message.text },
];

export default function MessageCard({ message }) {
  const { source, name, email, phone, text } = getMessageContent(message);
  const { openUrl } = useTextActions();
  const { guardAction } = useActionGuard({ kind: 'send' });
  const phoneMethod = parseContactMethod(phone, { type: 'phone', country: useProfile().country });
  const addresses = [email, phoneMethod?.label].filter(Boolean);

  return (
    <Card>
      <Row gap="md">
        <IconTile name={SOURCE_ICONS[source]} />
        <Column gap="none" flex={1}>
          <AppText variant="heading">{name || strings.inbox.unknownSender}</AppText>
          {addresses.map((address) => (
            <AppText key={address} selectable variant="caption" color="textSecondary">
              {address}
            </AppText>
          ))}
        </Column>
      </Row>
      <Divider />
      <AppText selectable>{text}</AppText>
      <AppText variant="caption" color="textSecondary">
        {`${strings.inbox.sources[source]} · ${formatInstant(message.created_at, 'dateTime')}`}
      </AppText>
      {phoneMethod && (
        <Row wrap>
          {PHONE_ACTIONS.map(({ scheme, ...buttonProps }) => (
            <Button
              key={scheme}
              grow
              isCompact
              variant="secondary"
              onPress={() => guardAction(() => openUrl(`${scheme}:${phoneMethod.value}`))}
              {...buttonProps}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
