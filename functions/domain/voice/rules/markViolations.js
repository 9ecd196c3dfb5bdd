// Emoji, hashtags and exclamation marks beyond the count that their policy allows.

import { EMOJI_PATTERN, findRanges, HASHTAG_PATTERN, WORD_CHARACTER } from '../tokenize.js';
import { getTextAfter, getTextBefore, overlapsAny } from './protectedRanges.js';

const ALLOWED_COUNTS = { any: Infinity, one: 1, never: 0 };
const MAX_WORD_LENGTH = 100;
// Unicode lists these as emoji, but they are legal marks in ordinary text.
const TEXT_SYMBOLS = ['©', '®', '™'];
const SPACED_TEXT_END_PATTERN = new RegExp(`(?:${WORD_CHARACTER}|[.,!?])$`, 'u');

/** Removes a range with one adjacent space, and keeps the words on its two sides apart. */
function buildRemoval(text, { start, end }) {
  const before = getTextBefore(text, start);
  const after = getTextAfter(text, end);
  if (/^[\p{L}\p{N}#@]/u.test(after)) {
    return { start, end, text: SPACED_TEXT_END_PATTERN.test(before) ? ' ' : '' };
  }
  if (before.endsWith(' ')) return { start: start - 1, end, text: '' };
  const isLineStart = /(?:^|\n)$/.test(before.replace(EMOJI_PATTERN, ''));
  return { start, end: isLineStart && after.startsWith(' ') ? end + 1 : end, text: '' };
}

/** A hashtag that is a word of its sentence loses only its "#". */
function buildHashtagRepair(text, { start, end }) {
  const before = text.slice(Math.max(0, start - MAX_WORD_LENGTH), start);
  const followsWord = /(?:^|\s)[^\s#/]*[\p{L}\p{N},] $/u.test(before);
  const after = getTextAfter(text, end);
  const startsHashtagList = after.startsWith(' #');
  const isInSentence =
    (followsWord && !startsHashtagList) || /^(?:[.,;:!?'’]| (?!http)[\p{L}\p{N}])/u.test(after);
  return isInSentence ? { start, end: start + 1, text: '' } : buildRemoval(text, { start, end });
}

function buildExclamationRepair(text, { start, end }) {
  const marks = text.slice(start, end);
  if (marks.includes('?')) return { start, end, text: '?' };
  return { start, end, text: marks.includes('！') ? '。' : '.' };
}

export const MARKS = {
  emoji: { pattern: EMOJI_PATTERN, buildRepair: buildRemoval },
  hashtag: { pattern: HASHTAG_PATTERN, buildRepair: buildHashtagRepair },
  exclamation: { pattern: /\??[!！][!！?]*/g, buildRepair: buildExclamationRepair },
};

export function findMarkRanges(text, type) {
  return findRanges(text, MARKS[type].pattern).filter(
    ({ start, end }) => !TEXT_SYMBOLS.includes(text.slice(start, end)),
  );
}

/** Spanish pairs "!" with an earlier "¡", which must be removed with it. */
function findOpeningMarkViolations(text, violation) {
  if (violation.type !== 'exclamation') return [];
  const offset = text.lastIndexOf('!', violation.start - 1) + 1;
  return findRanges(text.slice(offset, violation.start), /¡+/g).map(({ start, end }) => {
    const range = { start: offset + start, end: offset + end };
    return { ...violation, ...range, repair: { ...range, text: '' } };
  });
}

export function findMarkViolations(text, settings, protectedRanges) {
  return Object.entries(MARKS).flatMap(([type, { buildRepair }]) => {
    const policy = settings[`${type}_policy`];
    return findMarkRanges(text, type)
      .filter((range) => !overlapsAny(range, protectedRanges))
      .slice(ALLOWED_COUNTS[policy])
      .map((range) => ({ type, policy, ...range, repair: buildRepair(text, range) }))
      .flatMap((violation) => [...findOpeningMarkViolations(text, violation), violation]);
  });
}
