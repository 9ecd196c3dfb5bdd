import { SegmentedMessage } from 'sms-segments-calculator';

export const MAX_SMS_SEGMENTS = 3;

const SMS_ENCODINGS = {
  'GSM-7': { unitBits: 7, concatenatedSegmentUnits: 153 },
  'UCS-2': { unitBits: 16, concatenatedSegmentUnits: 67 },
};

// SegmentedMessage takes quadratic time. Past this length, far over the limit, counts are estimates.
const MAX_SEGMENTED_LENGTH = 1600;

export function measureSms(text) {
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
