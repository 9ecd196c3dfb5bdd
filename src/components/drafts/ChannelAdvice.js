import {
  removeNonGsmAccents,
  replaceNonGsmPunctuation,
} from '../../../functions/domain/channels/gsmText.js';
import {
  MAX_INSTAGRAM_HASHTAGS,
  measureChannelText,
} from '../../../functions/domain/channels/measureChannelText.js';
import { HASHTAG_PATTERN } from '../../../functions/domain/voice/tokenize.js';
import Banner from '../../design/Banner.js';
import { strings } from '../../i18n/strings.js';

const text = strings.drafts.adapt;

const isGsmText = (smsText) => measureChannelText('sms', smsText).encoding === 'GSM-7';

/** Offers the smallest change that brings `smsText` back into GSM-7, if there is one. */
function SmsEncodingAdvice({ smsText, onChangeText }) {
  const plainText = replaceNonGsmPunctuation(smsText);
  if (isGsmText(plainText))
    return <Banner {...text.smsPunctuation} onAction={() => onChangeText(plainText)} />;
  const unaccentedText = removeNonGsmAccents(plainText);
  if (isGsmText(unaccentedText))
    return <Banner {...text.smsAccents} onAction={() => onChangeText(unaccentedText)} />;
  return <Banner message={text.smsUnicode} />;
}

/** Warns of a channel's limits other than length. */
export default function ChannelAdvice({ variant, measurement, onChangeText }) {
  if (measurement.encoding === 'UCS-2')
    return <SmsEncodingAdvice smsText={variant.text} onChangeText={onChangeText} />;
  if (
    variant.channel === 'instagram' &&
    variant.text.match(HASHTAG_PATTERN)?.length > MAX_INSTAGRAM_HASHTAGS
  ) {
    return <Banner message={text.tooManyHashtags(MAX_INSTAGRAM_HASHTAGS)} />;
  }
  return null;
}
