import { measureChannelText } from '../../../functions/domain/channels/measureChannelText.js';
import { isBlank } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Row from '../../design/Row.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';
import ChannelHeading from './ChannelHeading.js';

const { adapt, channels, publish } = strings.drafts;

function findWarning({ channel, text, isStale, measurement }) {
  if (measurement?.isOverLimit)
    return { tone: 'error', message: publish.blockers.over_limit(channels[channel]) };
  if (channel && isBlank(text))
    return { tone: 'error', message: publish.blockers.empty_variant(channels[channel]) };
  return isStale ? { tone: 'warning', message: adapt.stale } : null;
}

/** One finished text with its ways out of the app. Without `channel` it is the post's body. */
export default function PublishCard({ channel, text, isStale = false, onEdit }) {
  const { copyText, shareText, openUrl } = useTextActions();
  const { blockReason, guardAction } = useActionGuard({ kind: 'publish' });
  const measurement = channel && measureChannelText(channel, text);
  const warning = findWarning({ channel, text, isStale, measurement });
  const name = channel ? adapt.label(channels[channel]) : publish.yourText;
  const buttonProps = { grow: true, isCompact: true, variant: 'secondary' };
  const isBlocked = blockReason !== null || Boolean(measurement?.isOverLimit);

  return (
    <Card>
      {channel ? (
        <ChannelHeading channel={channel} measurement={measurement} />
      ) : (
        <AppText variant="bodyStrong">{name}</AppText>
      )}
      <AppText selectable>{text}</AppText>
      {warning && <Banner {...warning} actionLabel={publish.fix} onAction={onEdit} />}
      <Row wrap>
        <Button
          {...buttonProps}
          icon="copy-outline"
          label={strings.common.copy}
          accessibilityLabel={publish.copyLabel(name)}
          onPress={() => copyText(text)}
        />
        <Button
          {...buttonProps}
          icon="share-outline"
          label={strings.common.share}
          accessibilityLabel={publish.shareLabel(name)}
          isDisabled={isBlocked}
          onPress={() => guardAction(() => shareText(text))}
        />
        {channel === 'x' && (
          <Button
            {...buttonProps}
            icon="open-outline"
            label={publish.openX}
            isDisabled={isBlocked}
            onPress={() =>
              guardAction(() =>
                openUrl(`https://x.com/intent/tweet?text=${encodeURIComponent(text)}`),
              )
            }
          />
        )}
      </Row>
    </Card>
  );
}
