// Finds a person's names in text. Matching runs on a folded copy that maps back to the original.

import { once } from 'es-toolkit/function';
import { escapeRegExp } from 'es-toolkit/string';
import { foldText, listOriginalOffsets } from './foldText.js';
import { maskNonProse } from './maskNonProse.js';

// Thai, kana, Han and Hangul text puts no space after a name.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/;
const WORD_CHARACTER = '[\\p{L}\\p{N}]';
// "Mary-Ann Lee" and "O'Neil" are other names, but "anti-Ann Lee" and "d'Anne Roy" are mentions.
const NAME_START = `(?:(?<!${WORD_CHARACTER}['-]?)|(?<=\\b(?:anti-|pro-|ex-|then-|d'|qu')))`;
const WORD_SEPARATOR = '(?:\\s+|-)';
const INITIAL_SEPARATOR = '(?:\\.\\s*|\\s+)';
const ANY_INITIALS = `(?:(?<!\\p{L})\\p{L}${INITIAL_SEPARATOR}){0,2}`;
const ANY_NICKNAME = `(?:["“'(]\\p{L}+["”')]\\s+)?`;
// Each optional initial doubles the pattern's backtracking, so only the first few are optional.
const MAX_OPTIONAL_WORD_INDEX = 5;
// Surname particles, which are written both joined and apart: "DeLeon", "De Leon".
const PARTICLES = 'De|Del|Di|Du|La|Le|Mc|Mac|Van';
const PARTICLE = new RegExp(`^(?:${PARTICLES})$`, 'i');
const JOINED_PARTICLE = new RegExp(`\\b(${PARTICLES})(?=\\p{Lu})`, 'gu');

function splitName(name) {
  return foldText(name.replace(JOINED_PARTICLE, '$1 '))
    .split(/[\s.,-]+/)
    .filter(Boolean);
}

/** Returns the pattern between `word` and `nextWord` of `name`. */
function buildSeparatorPattern(name, word, nextWord) {
  if (PARTICLE.test(word)) return `${WORD_SEPARATOR}?`;
  // "J.D." is also written "JD".
  if (word.length === 1 && nextWord.length === 1) {
    return `(?:${INITIAL_SEPARATOR}|(?=${escapeRegExp(nextWord)}[.\\s]))`;
  }
  if (word.length === 1) return INITIAL_SEPARATOR;
  // "St. John" and "King, Jr." match with and without their punctuation.
  const isPunctuated = new RegExp(`${escapeRegExp(word)}[.,]`).test(foldText(name));
  return isPunctuated ? `[.,]?${WORD_SEPARATOR}` : WORD_SEPARATOR;
}

function buildNamePattern(name) {
  const words = splitName(name);
  if (UNSPACED_SCRIPT.test(words[0])) return words.map(escapeRegExp).join('\\s*');

  const isMiddleInitial = (word, index) =>
    word.length === 1 && index > 0 && index < Math.min(words.length - 1, MAX_OPTIONAL_WORD_INDEX);
  const anyInitials = words.some(isMiddleInitial) ? '' : ANY_INITIALS;
  const parts = words.map((word, index) => {
    const literal = escapeRegExp(word).replace(/'(?=.)/g, "'? ?");
    if (index === words.length - 1) return literal;
    if (isMiddleInitial(word, index)) return `(?:${literal}${INITIAL_SEPARATOR})?`;
    const anyNickname = index === 0 ? ANY_NICKNAME : '';
    return (
      literal + buildSeparatorPattern(name, word, words[index + 1]) + anyInitials + anyNickname
    );
  });
  return `${NAME_START}${parts.join('')}(?!${WORD_CHARACTER})`;
}

/** Applies the checks that need the original `text`, with its capitals. */
function isFalseMatch(text, name, { start, end }) {
  const matchedText = text.slice(start, end);
  // "Ann Lee-Smith" is another surname, but "Ann Lee-backed" is a mention.
  const isLongerSurname = /^[-‐‑]\p{Lu}/u.test(text.slice(end, end + 2));
  // "ann-lee" is part of a path, a file name or a host name.
  const isSlug = /\S\s+\S/.test(name) && /^\w+(?:-\w+)+$/.test(matchedText);
  // In "gave Bill a green light", "a" is no initial of Bill Green.
  const shortWord = matchedText.match(/\s([aeoyà])\s/)?.[1];
  const hasInsertedWord = shortWord !== undefined && !splitName(name).includes(foldText(shortWord));
  return isLongerSurname || isSlug || hasInsertedWord;
}

/** Returns `[{ start, end }]`, the offsets in `text` of each name, in order and without overlaps. */
export function findMentions(text, names) {
  const prose = maskNonProse(text);
  const foldedProse = foldText(prose);
  const getOffsets = once(() => listOriginalOffsets(prose));
  const findName = (name) =>
    Array.from(foldedProse.matchAll(new RegExp(buildNamePattern(name), 'gu')), (match) => ({
      start: getOffsets()[match.index],
      end: getOffsets()[match.index + match[0].length],
    })).filter((match) => !isFalseMatch(text, name, match));
  const matches = names
    .filter((name) => splitName(name).length > 0)
    .flatMap(findName)
    .sort((first, second) => first.start - second.start || second.end - first.end);

  const mentions = [];
  for (const match of matches) {
    if (mentions.length === 0 || match.start >= mentions.at(-1).end) mentions.push(match);
  }
  return mentions;
}
