import { maxBy, partition } from 'es-toolkit/array';
import { measureChannelText } from '../channels/measureChannelText.js';
import { straightenPunctuation } from '../channels/straightenPunctuation.js';
import { fillFirstName, getFirstName } from './personalize.js';

export const SMS_OPT_OUT_TEXT = 'Reply STOP to opt out';

const TYPED_OPT_OUT_PATTERN = new RegExp(`${SMS_OPT_OUT_TEXT}\\.?$`, 'i');

/** Returns the text that a contact named `name` receives. It ends with SMS_OPT_OUT_TEXT. */
export function renderSms(message, name) {
  const body = fillFirstName(message.body, getFirstName(name) ?? message.name_fallback);
  return `${straightenPunctuation(body).replace(TYPED_OPT_OUT_PATTERN, '').trimEnd()}\n${SMS_OPT_OUT_TEXT}`;
}

export function requiresUnicode(text) {
  return /[^\w .'-]/.test(text) && measureChannelText('sms', text).encoding === 'UCS-2';
}

/** Returns the longest first name in each encoding: one "ë" can cost more than ten letters. */
export function findLongestNames(contacts) {
  const firstNames = new Set(
    contacts.map(({ name }) => straightenPunctuation(getFirstName(name) ?? '')),
  );
  const longestNames = partition([...firstNames], requiresUnicode).map((names) =>
    maxBy(names, (name) => name.length),
  );
  // The empty name stands for the fallback.
  const usesFallback = firstNames.has('') || firstNames.size === 0;
  return [...longestNames.filter(Boolean), ...(usesFallback ? [''] : [])];
}

/** Measures `message` for whichever of `names`, from findLongestNames, needs the most segments. */
export function measureLongestSms(message, names) {
  const measurements = names.map((name) => ({
    name,
    ...measureChannelText('sms', renderSms(message, name)),
  }));
  return maxBy(measurements, ({ segmentCount, length, limit }) => segmentCount + length / limit);
}
