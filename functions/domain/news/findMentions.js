// Finds a person's names in text. Matching runs on a folded copy that maps back to the original.

import { escapeRegExp } from 'es-toolkit/string';

const MARKUP_PATTERNS = [
  /<!--[\s\S]*?(?:-->|$)/,
  /<script\b[\s\S]*?(?:<\/script>|$)/,
  /<style\b[\s\S]*?(?:<\/style>|$)/,
  /<\/?[a-z](?:"[^"<]*"|[^<>"])*>/,
];
const ADDRESS_PATTERNS = [
  /\b(?:https?:\/\/|www\.)[^\s<>"]+/,
  /(?<![\w.+-])[\w.+-]+@[\w.-]+/,
  /(?<![\w.-])[\w.-]+\.[a-z]{2,10}\/[^\s<>"]*/,
];
const combinePatterns = (patterns) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'gi');
const MARKUP = combinePatterns(MARKUP_PATTERNS);
const ADDRESSES = combinePatterns(ADDRESS_PATTERNS);

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_FOLDS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
// Thai, kana, Han and Hangul text puts no space after a name.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff]/;
const WORD_CHARACTER = '[\\p{L}\\p{N}]';
const WORD_SEPARATOR = '(?:\\s+|-)';
const INITIAL_SEPARATOR = '(?:\\.\\s*|\\s+)';
// Each optional initial doubles the pattern's backtracking, so only the first few are optional.
const MAX_OPTIONAL_WORD_INDEX = 5;

function foldCharacter(character) {
  return character
    .replace(/[‘’‛ʼʻ′`´]/, "'")
    .replace(/[‐‑]/, '-')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b\u2060]/g, '')
    .replace(/./gu, (letter) => LETTER_FOLDS[letter] ?? letter);
}

function foldText(text) {
  return text.replace(/[^ -~]|`/gu, foldCharacter).toLowerCase();
}

/** Entry `i` is the index in `text` of the character that produced `foldText(text)[i]`. */
function listOriginalOffsets(text) {
  const offsets = [];
  let offset = 0;
  for (const character of text) {
    offsets.push(...Array(foldText(character).length).fill(offset));
    offset += character.length;
  }
  return [...offsets, offset];
}

/** Blanks markup and addresses, keeping every offset. A name can span a tag but not an address. */
function maskNonProse(text) {
  return text
    .replace(MARKUP, (markup) => ' '.repeat(markup.length))
    .replace(ADDRESSES, (address) => '|'.repeat(address.length));
}

function buildNamePattern(name) {
  const foldedName = foldText(name);
  const words = foldedName.split(/[\s.,-]+/).filter(Boolean);
  if (words.length === 0) return null;
  if (UNSPACED_SCRIPT.test(words[0])) return words.map(escapeRegExp).join('\\s*');

  const isMiddleInitial = (word, index) =>
    word.length === 1 && index > 0 && index < Math.min(words.length - 1, MAX_OPTIONAL_WORD_INDEX);
  const anyInitials = words.some(isMiddleInitial) ? '' : `(?:\\p{L}${INITIAL_SEPARATOR}){0,2}`;
  const parts = words.map((word, index) => {
    const literal = escapeRegExp(word);
    if (index === words.length - 1) return literal;
    if (isMiddleInitial(word, index)) return `(?:${literal}${INITIAL_SEPARATOR})?`;
    // "St. John" and "King, Jr." match with and without their punctuation.
    const punctuation = new RegExp(`${literal}[.,]`).test(foldedName) ? '[.,]?' : '';
    const separator = word.length === 1 ? INITIAL_SEPARATOR : punctuation + WORD_SEPARATOR;
    return literal + separator + anyInitials;
  });
  // "Mary-Ann Lee" and "O'Neil" are not "Ann Lee" and "Neil".
  return `(?<!${WORD_CHARACTER}['-]?)${parts.join('')}(?!${WORD_CHARACTER})`;
}

/** Returns `[{ start, end }]`, the offsets in `text` of each name, in order and without overlaps. */
export function findMentions(text, names) {
  const prose = maskNonProse(text);
  const foldedProse = foldText(prose);
  const foldedMatches = names
    .map(buildNamePattern)
    .filter(Boolean)
    .flatMap((pattern) => Array.from(foldedProse.matchAll(new RegExp(pattern, 'gu'))));
  if (foldedMatches.length === 0) return [];

  const offsets = listOriginalOffsets(prose);
  const matches = foldedMatches
    .map((match) => ({ start: offsets[match.index], end: offsets[match.index + match[0].length] }))
    // "Ann Lee-Smith" is another surname, but "Ann Lee-backed" is a mention.
    .filter(({ end }) => !/^[-‐‑]\p{Lu}/u.test(text.slice(end, end + 2)))
    .sort((first, second) => first.start - second.start || second.end - first.end);

  const mentions = [];
  for (const match of matches) {
    if (mentions.length === 0 || match.start >= mentions.at(-1).end) mentions.push(match);
  }
  return mentions;
}
