import parseTweet from 'twitter-text/dist/parseTweet.js';
import { CHANNELS } from './channels.js';
import { measureSms } from './measureSms.js';

export const MAX_INSTAGRAM_HASHTAGS = 5;

const CHANNEL_LIMITS = {
  x: 280,
  facebook: 5000,
  instagram: 2200,
  linkedin: 3000,
};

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
