import { measureSms } from './measureSms.js';

// Models count characters loosely, so each target is below its channel's limit.
const TARGET_LENGTHS = { x: 260, facebook: 4800, instagram: 2100, linkedin: 2900 };
// These also leave room for a campaign's opt-out line.
export const SMS_TARGET_LENGTHS = { 'GSM-7': 300, 'UCS-2': 150 };
const MIN_TARGET_LENGTH = 40;

/** Returns the character count to ask of the model when it adapts `text` for `channel`. */
export function getTargetLength(channel, text, footerLength = 0) {
  if (channel !== 'sms') return Math.max(MIN_TARGET_LENGTH, TARGET_LENGTHS[channel] - footerLength);
  // Emoji and curly quotes are dropped from an SMS, so only the letters decide its encoding.
  const letters = [...new Set(text.match(/\p{L}/gu))].join('');
  return SMS_TARGET_LENGTHS[measureSms(letters).encoding];
}
