import { escapeRegExp } from 'es-toolkit/string';
import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import { getMessageContent } from './messageContent.js';

/** Matches findPlaceholders, so a reply that repeats it cannot be sent. */
const REDACTION = '[private]';
const MIN_PHONE_DIGIT_COUNT = 7;
/** Words of a name that identify nobody and occur in most sentences. */
const NAME_PARTICLE_PATTERN = /^(?:and|of|the|del?|el|las?|los)$/i;
const STREET_TYPES =
  'street|st|avenue|ave|road|rd|lane|ln|drive|dr|boulevard|blvd|court|ct|terrace|crescent';
// These are also ordinary words, so they count only with a capital.
const CAPITALIZED_STREET_TYPES =
  'Way|Place|Close|Circle|Square|Gardens|Grove|Parkway|Mount|View|Hill|Walk|Row|Mews|Rise|Green|Parade|Trail';
const SPANISH_STREET_TYPES = '[Cc]alle|[Aa]venida|[Pp]aseo|[Pp]laza|[Cc]amino|[Cc]arrera';

const DETAIL_PATTERNS = [
  // Email addresses and social media handles.
  /[^\s@]{0,64}@[\p{L}\p{N}_.-]*[\p{L}\p{N}_]/gu,
  // Email addresses that are spelled out, as in "ruth at example dot org".
  /[\w.+-]{1,64} ?[ ([]at[ )\]] ?[\w-]{1,63}(?: ?[ ([]dot[ )\]] ?[a-z]{2,24})+/gi,
  // Links, also without a scheme when they have a path.
  /\b(?:https?:\/\/|www\.|[a-z][\w.-]{0,63}\.[a-z]{2,24}\/)\S+/gi,
  // The house number of a street address. The street stays, since it is often the subject.
  new RegExp(
    `\\b\\d{1,5}[a-z]?(?=,? (?:(?!(?:on|at|in|to|of|for|and|the|down|along) )\\S{1,30} ){1,3}(?:${STREET_TYPES})\\b)`,
    'gi',
  ),
  new RegExp(
    `\\b\\d{1,5}[a-zA-Z]?(?=,? (?:[A-Z]\\S{1,30} ){1,3}(?:${CAPITALIZED_STREET_TYPES})\\b)`,
    'g',
  ),
  // Apartment, house and PO box numbers without a street.
  /(?<=\b(?:apt\.?|apartment|flat|unit|at (?:no\.?|number)|p\.?o\.? box) #?)\d{1,5}[a-z]?\b/gi,
  // UK and Canadian postcodes, which identify a few houses.
  /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/g,
  // UK postcodes in lowercase, but not a road before a time or a date, as in "a65 7am".
  /\b[a-z]{1,2}\d[a-z\d]? ?\d(?!am|pm|st|nd|rd|th)[a-z]{2}\b/gi,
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

/** libphonenumber-js finds only valid numbers, so local and mistyped ones are found by length. */
function redactPhoneNumbers(text, country) {
  const withoutValidNumbers = findPhoneNumbersInText(text, country).reduceRight(
    (result, { startsAt, endsAt }) => result.slice(0, startsAt) + REDACTION + result.slice(endsAt),
    text,
  );
  return withoutValidNumbers.replace(DIGIT_SEQUENCE_PATTERN, (match) =>
    isPhoneNumber(match) ? REDACTION : match,
  );
}

function createWordPattern(word) {
  return new RegExp(`(?<![\\p{L}\\p{N}])${escapeRegExp(word)}(?![\\p{L}\\p{N}])`, 'giu');
}

/**
 * Returns the only part of a message that the model may read: its text without the sender's name,
 * email addresses, phone numbers, links and house numbers. National numbers are read in `country`.
 */
export function redactMessage(message, country) {
  const { name, text } = getMessageContent(message);
  const nameWords = name.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const namePatterns = nameWords
    .filter((word) => !NAME_PARTICLE_PATTERN.test(word))
    .map(createWordPattern);
  return [...DETAIL_PATTERNS, ...namePatterns].reduce(
    (result, pattern) => result.replace(pattern, REDACTION),
    redactPhoneNumbers(text, country).replace(SPANISH_ADDRESS_PATTERN, `$1${REDACTION}`),
  );
}
