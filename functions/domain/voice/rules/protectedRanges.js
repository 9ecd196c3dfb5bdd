// The parts of a text that no rule may change or flag.

import { escapeRegExp } from 'es-toolkit/string';
import { QUOTATION_PATTERN } from '../../assistant/claims/quotationPattern.js';
import { ADDRESS_PATTERN, findRanges, WORD_CHARACTER } from '../tokenize.js';

const PLACEHOLDER_PATTERN = /\[[^[\]\n]*\]/g;
const CONTEXT_LENGTH = 12;
const WORD_START_PATTERN = new RegExp(`^[-_]?${WORD_CHARACTER}`, 'u');
const WORD_END_PATTERN = new RegExp(`(?![\\ufe0f\\u20e3])${WORD_CHARACTER}[-_]?$`, 'u');
// "can" is not a whole word in "can't", but "citizen" is one in "citizen's".
const CONTRACTION_SUFFIX_PATTERN = /^['’](?:t|re|ve|ll|d|m)\b/;
// "Dear Citizens," capitalises a word that is not a name.
const GREETING_END_PATTERN = /\b(?:dear|fellow|hello|hi|hey|hola|querid[oa]s|estimad[oa]s),? $/i;
const LOCATION_SUFFIX_PATTERN =
  /^ (?:of(?: the)?|del?(?: l[ao]s?)?)(?: \p{Lu}[\p{L}'’-]*)+(?: \d+)?/u;
const MAX_NAME_LENGTH = 80;

export const getTextBefore = (text, index) =>
  text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
export const getTextAfter = (text, index) => text.slice(index, index + CONTEXT_LENGTH);

export function overlapsAny(range, otherRanges) {
  return otherRanges.some(({ start, end }) => range.start < end && start < range.end);
}

function isWholeWord(text, { start, end }) {
  const match = text.slice(start, end);
  const after = getTextAfter(text, end);
  const isJoinedBefore =
    WORD_START_PATTERN.test(match) && WORD_END_PATTERN.test(getTextBefore(text, start));
  const isJoinedAfter =
    WORD_END_PATTERN.test(match) &&
    (WORD_START_PATTERN.test(after) || CONTRACTION_SUFFIX_PATTERN.test(after));
  return !isJoinedBefore && !isJoinedAfter;
}

/** Finds `phrase` as whole words, whatever its spacing and apostrophe style. */
export function findPhraseRanges(text, phrase, { isCaseSensitive = false } = {}) {
  const source = escapeRegExp(phrase.trim()).replace(/\s+/g, '\\s+').replace(/['’]/g, "['’]");
  if (source === '') return [];
  const pattern = new RegExp(source, isCaseSensitive ? 'g' : 'gi');
  return findRanges(text, pattern).filter((range) => isWholeWord(text, range));
}

/**
 * Returns 'name' for a capitalised word in mid-sentence or before another one, 'word' for any other
 * word, and 'ambiguous' where only the author knows: "Friends of Riverton met".
 */
export function classifyCapitalization(text, { start, end }) {
  const word = text.slice(start, end);
  if (!/^\p{Lu}\p{Ll}/u.test(word)) return 'word';
  const before = getTextBefore(text, start);
  const after = text.slice(end, end + MAX_NAME_LENGTH);
  if (/^ (?:for )?\p{Lu}\p{Ll}/u.test(after)) return 'name';
  if (GREETING_END_PATTERN.test(before)) return 'word';
  if (/(?:[\p{L}\p{N},;&]|\b(?:Mrs?|Ms|Dra?|Sra?|St|hon)\.) \(?$/u.test(before)) return 'name';
  const locationSuffix = after.match(LOCATION_SUFFIX_PATTERN)?.[0];
  if (!locationSuffix) return 'word';
  // A plural before a comma addresses the audience: "Citizens of Riverton, thank you".
  const isSalutation =
    word.endsWith('s') &&
    /^(?:[:!]|,(?! \p{Lu}\p{Ll}| (?:an?|the|which|una?) ))/u.test(
      after.slice(locationSuffix.length),
    );
  return isSalutation ? 'word' : 'ambiguous';
}

export function findProtectedRanges(text, protectedNames) {
  return [
    ...[ADDRESS_PATTERN, QUOTATION_PATTERN, PLACEHOLDER_PATTERN].flatMap((pattern) =>
      findRanges(text, pattern),
    ),
    ...protectedNames.flatMap((name) => findPhraseRanges(text, name, { isCaseSensitive: true })),
  ];
}
