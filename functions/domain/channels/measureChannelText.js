import { SegmentedMessage } from 'sms-segments-calculator';
import parseTweet from 'twitter-text/dist/parseTweet.js';

export const CHANNELS = ['x', 'facebook', 'instagram', 'linkedin', 'sms'];
export const MAX_SMS_SEGMENTS = 3;
export const MAX_INSTAGRAM_HASHTAGS = 5;

const SMS_ENCODINGS = {
  'GSM-7': { unitBits: 7, concatenatedSegmentUnits: 153 },
  'UCS-2': { unitBits: 16, concatenatedSegmentUnits: 67 },
};

const CHANNEL_LIMITS = {
  x: 280,
  facebook: 5000,
  instagram: 2200,
  linkedin: 3000,
  sms: MAX_SMS_SEGMENTS * SMS_ENCODINGS['GSM-7'].concatenatedSegmentUnits,
};

// SegmentedMessage takes quadratic time. Past this length, far over the limit, counts are estimates.
const MAX_SEGMENTED_LENGTH = 1600;

function measureSms(text) {
  const message = new SegmentedMessage(text.slice(0, MAX_SEGMENTED_LENGTH));
  const { unitBits, concatenatedSegmentUnits } = SMS_ENCODINGS[message.encodingName];
  const excessLength = Math.max(0, text.length - MAX_SEGMENTED_LENGTH);
  const length = message.messageSize / unitBits + excessLength;
  const segmentCount =
    excessLength > 0 ? Math.ceil(length / concatenatedSegmentUnits) : message.segmentsCount;
  return {
    length,
    limit: MAX_SMS_SEGMENTS * concatenatedSegmentUnits,
    // Not length > limit: a two-unit character that does not fit moves whole to the next segment.
    isOverLimit: segmentCount > MAX_SMS_SEGMENTS,
    segmentCount: text === '' ? 0 : segmentCount,
    encoding: message.encodingName,
  };
}

/** Measures `text` as `channel` counts it. SMS results add `segmentCount` and `encoding`. */
export function measureChannelText(channel, text) {
  if (!CHANNELS.includes(channel)) {
    throw new RangeError(`channel must be one of ${CHANNELS.join(', ')}, got ${channel}`);
  }
  if (channel === 'sms') return measureSms(text);
  const length = channel === 'x' ? parseTweet(text).weightedLength : [...text].length;
  const limit = CHANNEL_LIMITS[channel];
  return { length, limit, isOverLimit: length > limit };
}
