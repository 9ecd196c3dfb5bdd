import { CHANNEL_ICONS } from '../../data/draftIcons.js';
import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.adapt;

/** A channel's name and the counter for a `measureChannelText` result. */
export default function ChannelHeading({ channel, measurement }) {
  const { length, limit, isOverLimit, segmentCount } = measurement;
  const counter = text.counter(length, limit);
  return (
    <Row wrap justify="space-between">
      <Row>
        <Icon name={CHANNEL_ICONS[channel]} size={20} />
        <AppText variant="bodyStrong">{strings.drafts.channels[channel]}</AppText>
      </Row>
      <AppText
        variant={isOverLimit ? 'captionStrong' : 'caption'}
        color={isOverLimit ? 'error' : 'textSecondary'}
      >
        {segmentCount ? `${counter} · ${text.segmentCount(segmentCount)}` : counter}
      </AppText>
    </Row>
  );
}
