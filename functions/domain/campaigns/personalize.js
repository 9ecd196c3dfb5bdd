import { findPlaceholders } from '../assistant/findPlaceholders.js';
import { convertToSingleLine } from '../contacts/contactText.js';
import { dropLeadingTitles } from '../names.js';
import { MAX_FIRST_NAME_LENGTH } from './collections.js';

export const FIRST_NAME_FIELD = '{first_name}';

const FIRST_NAME_PATTERN = /\{\{? ?first[ _]?name ?\}\}?/gi;
// A mistyped field, or one pasted from another mailing tool.
const MERGE_FIELD_PATTERN = /\{[^{}\n]{1,80}\}|\*\|\w{1,40}\|\*/g;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|esq|ph\.?d|m\.?d|rn|cpa|dds|[mo]be)\.?$/i;
// An initial, or the article of "The Smith Family".
const NON_NAME_PATTERN = /^(\p{Lu}\.|the)$/iu;

/** Voter files store "MARY-ANN". Mixed case and initials such as "AJ" stay as they are. */
function normalizeCase(name) {
  if (!/^([\p{Lu}'’-]{3,}|[\p{Ll}'’-]+)$/u.test(name)) return name;
  return name.toLowerCase().replace(/(^|-)\p{L}/gu, (initial) => initial.toUpperCase());
}

/** Returns the given name in `name`, or null when it holds none that suits a greeting. */
export function getFirstName(name) {
  const [beforeComma, afterComma] = convertToSingleLine(name).split(/ ?, ?/);
  const givenNames = afterComma && !SUFFIX_PATTERN.test(afterComma) ? afterComma : beforeComma;
  const allWords = givenNames.split(' ');
  const words = dropLeadingTitles(allWords);
  const isTitleAndSurname = words.length === 1 && allWords.length > 1 && givenNames === beforeComma;
  const [firstName = ''] = words;
  const isUsable = /^\p{L}[^@]*$/u.test(firstName) && firstName.length <= MAX_FIRST_NAME_LENGTH;
  if (!isUsable || isTitleAndSurname || NON_NAME_PATTERN.test(firstName)) return null;
  return normalizeCase(firstName);
}

export function hasFirstNameField(text) {
  return text.search(FIRST_NAME_PATTERN) !== -1;
}

export function fillFirstName(text, firstName) {
  return text.replace(FIRST_NAME_PATTERN, () => firstName);
}

/** Returns the placeholders, such as "[date]", that no recipient's data fills. */
export function findUnfilledPlaceholders(text) {
  const gaps = findPlaceholders(text).map(({ start, end }) => text.slice(start, end));
  return [...gaps, ...(fillFirstName(text, '').match(MERGE_FIELD_PATTERN) ?? [])];
}

/** Inserts FIRST_NAME_FIELD at `offset`, after a space where it would touch the preceding word. */
export function insertFirstNameField(text, offset) {
  const before = text.slice(0, offset);
  return `${before}${/\S$/.test(before) ? ' ' : ''}${FIRST_NAME_FIELD}${text.slice(offset)}`;
}
