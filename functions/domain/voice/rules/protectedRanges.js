// The parts of a text that no rule may change or flag.

import { escapeRegExp } from 'es-toolkit/string';
import { ADDRESS_PATTERN, findRanges, WORD_CHARACTER } from '../tokenize.js';

const QUOTATION_PATTERN =
  /„[^„“”\n]*[“”]|“[^“”]*”|(?<!\d)"[^"\n]*"|«[^«»]*»|»[^«»\n]*«|「[^「」]*」|(?<![^\s(])['‘](?:[^'‘’\n]|['’](?=\p{L})){1,500}['’](?!\p{L})/gu;
const PLACEHOLDER_PATTERN = /\[[^[\]\n]*\]/g;
const CONTEXT_LENGTH = 12;
const WORD_START_PATTERN = new RegExp(`^[-_]?${WORD_CHARACTER}`, 'u');
const WORD_END_PATTERN = new RegExp(`(?![\\ufe0f\\u20e3])${WORD_CHARACTER}[-_]?$`, 'u');
// "can" is not a whole word in "can't", but "citizen" is one in "citizen's".
const CONTRACTION_SUFFIX_PATTERN = /^['’](?:t|re|ve|ll|d|m)\b/;
// "Dear Citizens," capitalises a word that is not a name.
const GREETING_END_PATTERN = /\b(?:dear|fellow|hello|hi|hey),? $/i;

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

/** A capitalised word is a name in mid-sentence, or when a capitalised word follows it. */
export function isPartOfName(text, { start, end }) {
  if (!/^\p{Lu}\p{Ll}/u.test(text.slice(start, end))) return false;
  const before = getTextBefore(text, start);
  const isMidSentence =
    /(?:[\p{L}\p{N},;&]|\b(?:Mrs?|Ms|Dr|St)\.) \(?$/u.test(before) &&
    !GREETING_END_PATTERN.test(before);
  return isMidSentence || /^ (?:(?:for|of) )?\p{Lu}\p{Ll}/u.test(getTextAfter(text, end));
}

export function findProtectedRanges(text, protectedNames) {
  return [
    ...[ADDRESS_PATTERN, QUOTATION_PATTERN, PLACEHOLDER_PATTERN].flatMap((pattern) =>
      findRanges(text, pattern),
    ),
    ...protectedNames.flatMap((name) => findPhraseRanges(text, name, { isCaseSensitive: true })),
  ];
}
