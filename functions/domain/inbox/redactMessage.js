import { escapeRegExp } from 'es-toolkit/string';
import { getMessageContent } from './messageContent.js';

/** Matches findPlaceholders, so a reply that repeats it cannot be sent. */
const REDACTION = '[private]';
const MIN_PHONE_DIGIT_COUNT = 7;
/** Words of a name that identify nobody and occur in most sentences. */
const NAME_PARTICLE_PATTERN = /^(?:and|of|the|del?|el|las?|los)$/i;
const STREET_TYPES =
  'street|st|avenue|ave|road|rd|lane|ln|drive|dr|boulevard|blvd|court|ct|terrace|crescent';
// These are also ordinary words, so they count only with a capital.
const CAPITALIZED_STREET_TYPES = 'Way|Place|Close|Circle|Square|Gardens|Grove|Parkway';
const SPANISH_STREET_TYPES = '[Cc]alle|[Aa]venida|[Pp]aseo|[Pp]laza|[Cc]amino|[Cc]arrera';

const DETAIL_PATTERNS = [
  // Email addresses and social media handles.
  /[^\s@]{0,64}@[\p{L}\p{N}_.-]*[\p{L}\p{N}_]/gu,
  /\b(?:https?:\/\/|www\.)\S+/gi,
  // The house number of a street address. The street stays, since it is often the subject.
  new RegExp(
    `\\b\\d{1,5}[a-z]?(?=,? (?:(?!(?:on|at|in|to|of|for|and|the|down|along) )\\S{1,30} ){1,3}(?:${STREET_TYPES})\\b)`,
    'gi',
  ),
  new RegExp(
    `\\b\\d{1,5}[a-zA-Z]?(?=,? (?:[A-Z]\\S{1,30} ){1,3}(?:${CAPITALIZED_STREET_TYPES})\\b)`,
    'g',
  ),
  // Apartment numbers.
  /(?<=\b(?:apt\.?|apartment|flat|unit) #?)\d{1,4}[a-z]?\b/gi,
  // UK postcodes, which identify a few houses.
  /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/g,
];
/** Captures the street before a house number, as in "calle Mayor, 14". */
const SPANISH_ADDRESS_PATTERN = new RegExp(
  `\\b((?:${SPANISH_STREET_TYPES})(?: (?:del?|las?|los))*(?: \\p{Lu}\\p{L}+){1,3},? (?:nº ?|#)?)\\d{1,5}\\b`,
  'gu',
);
const DIGIT_SEQUENCE_PATTERN = /\+?\(?\d[\d ().\u00a0\u2010-\u2013-]{5,20}\d/g;
const DATE_OR_YEARS_PATTERN =
  /^\(?(?:\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4}|(?:19|20)\d\d ?[-–] ?(?:19|20)\d\d)$/;

function isPhoneNumber(digitSequence) {
  const digitCount = digitSequence.replace(/\D/g, '').length;
  return digitCount >= MIN_PHONE_DIGIT_COUNT && !DATE_OR_YEARS_PATTERN.test(digitSequence);
}

function createWordPattern(word) {
  return new RegExp(`(?<![\\p{L}\\p{N}])${escapeRegExp(word)}(?![\\p{L}\\p{N}])`, 'giu');
}

/**
 * Returns the only part of a message that the model may read: its text without the sender's name,
 * email addresses, phone numbers, links and house numbers.
 */
export function redactMessage(message) {
  const { name, text } = getMessageContent(message);
  const nameWords = name.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const namePatterns = nameWords
    .filter((word) => !NAME_PARTICLE_PATTERN.test(word))
    .map(createWordPattern);
  const withoutPhoneNumbers = text.replace(DIGIT_SEQUENCE_PATTERN, (match) =>
    isPhoneNumber(match) ? REDACTION : match,
  );
  return [...DETAIL_PATTERNS, ...namePatterns].reduce(
    (result, pattern) => result.replace(pattern, REDACTION),
    withoutPhoneNumbers.replace(SPANISH_ADDRESS_PATTERN, `$1${REDACTION}`),
  );
}
