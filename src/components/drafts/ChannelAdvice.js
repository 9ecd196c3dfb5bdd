import {
  MAX_INSTAGRAM_HASHTAGS,
  measureChannelText,
} from '../../../functions/domain/channels/measureChannelText.js';
import { straightenPunctuation } from '../../../functions/domain/channels/straightenPunctuation.js';
import { HASHTAG_PATTERN } from '../../../functions/domain/voice/tokenize.js';
import Banner from '../../design/Banner.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.adapt;

/** Warns of what a channel punishes besides length. */
export default function ChannelAdvice({ variant, measurement, onChangeText }) {
  if (measurement.encoding === 'UCS-2') {
    const plainText = straightenPunctuation(variant.text);
    if (measureChannelText('sms', plainText).encoding === 'UCS-2')
      return <Banner message={text.smsUnicode} />;
    return (
      <Banner
        message={text.smsPunctuation}
        actionLabel={text.replacePunctuation}
        onAction={() => onChangeText(plainText)}
      />
    );
  }
  if (
    variant.channel === 'instagram' &&
    variant.text.match(HASHTAG_PATTERN)?.length > MAX_INSTAGRAM_HASHTAGS
  ) {
    return <Banner message={text.tooManyHashtags(MAX_INSTAGRAM_HASHTAGS)} />;
  }
  return null;
}
