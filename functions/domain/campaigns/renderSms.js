import { maxBy, partition } from 'es-toolkit/array';
import { replaceNonGsmPunctuation } from '../channels/gsmText.js';
import { measureSms } from '../channels/measureSms.js';
import { fillFirstName, getFirstName } from './personalize.js';
import { getSupporterStrings } from './supporterStrings.js';

/** Returns the text that a contact named `name` receives. It ends with the opt-out text, once. */
export function renderSms(message, name) {
  const { smsOptOut } = getSupporterStrings(message.locale);
  const body = fillFirstName(message.body, getFirstName(name) ?? message.name_fallback);
  const typedOptOutPattern = new RegExp(`${smsOptOut}\\.?$`, 'i');
  return `${replaceNonGsmPunctuation(body).replace(typedOptOutPattern, '').trimEnd()}\n${smsOptOut}`;
}

function requiresUnicode(text) {
  return /[^\w .'-]/.test(text) && measureSms(text).encoding === 'UCS-2';
}

/** Returns the longest first name in each encoding: one "ë" can cost more than ten letters. */
export function findLongestNames(contacts) {
  const firstNames = new Set(
    contacts.map(({ name }) => replaceNonGsmPunctuation(getFirstName(name) ?? '')),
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
    ...measureSms(renderSms(message, name)),
  }));
  return maxBy(measurements, ({ segmentCount, length, limit }) => segmentCount + length / limit);
}
