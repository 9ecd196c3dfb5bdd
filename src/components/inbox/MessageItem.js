import {
  getMessageContent,
  getSenderLabel,
} from '../../../functions/domain/inbox/messageContent.js';
import { truncateText } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Badge from '../../design/Badge.js';
import Column from '../../design/Column.js';
import IconTile from '../../design/IconTile.js';
import Row from '../../design/Row.js';
import Touchable from '../../design/Touchable.js';
import { SPACING } from '../../design/tokens.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { formatElapsedTime } from '../../i18n/formatElapsedTime.js';
import { strings } from '../../i18n/strings.js';

const EXCERPT_LENGTH = 200;

export const SOURCE_ICONS = {
  page: 'mail-outline',
  volunteer: 'hand-right-outline',
  sms: 'chatbubble-outline',
  phone: 'call-outline',
  door: 'home-outline',
  other: 'create-outline',
};

function FollowUpBadge({ date, today }) {
  if (date <= today) return <Badge tone="warning" icon="alarm" label={strings.inbox.due} />;
  return <Badge tone="neutral" label={formatCalendarDate(date, 'short')} />;
}

export default function MessageItem({ message, now, today, isScopeShown, onPress }) {
  const { source, text } = getMessageContent(message);
  const details = [
    isScopeShown && strings.roles.scopes[message.scope],
    strings.inbox.sources[source],
    formatElapsedTime(message.created_at, now),
  ];
  return (
    <Touchable onPress={() => onPress(message)} style={{ paddingVertical: SPACING.md }}>
      <Row gap="md" align="flex-start">
        <IconTile name={SOURCE_ICONS[source]} />
        <Column gap="xs" flex={1}>
          <Row justify="space-between" wrap>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {getSenderLabel(message) || strings.inbox.unknownSender}
            </AppText>
            {message.follow_up_date && (
              <FollowUpBadge date={message.follow_up_date} today={today} />
            )}
          </Row>
          <AppText numberOfLines={2}>
            {truncateText(text, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}
