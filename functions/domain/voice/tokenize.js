// Words and sentences in any script. Hermes has no Intl.Segmenter.

import createEmojiPattern from 'emoji-regex';

const CJK_RANGES = '\\u3040-\\u30ff\\u3400-\\u9fff';
// Thai, Lao, Burmese and Khmer.
const SOUTHEAST_ASIAN_RANGES = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff';
const UNSPACED_CHARACTER = `[${CJK_RANGES}${SOUTHEAST_ASIAN_RANGES}]`;

/** Regular expression source for one character of a script that separates words with spaces. */
export const WORD_CHARACTER = `(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{M}\\p{N}])`;

// A script without spaces is cut into runs of its typical word length.
export const WORD_PATTERN = new RegExp(
  `[${CJK_RANGES}]{1,2}|[${SOUTHEAST_ASIAN_RANGES}]{1,5}|` +
    `(?=[\\p{L}\\p{N}])${WORD_CHARACTER}+(?:['’-]${WORD_CHARACTER}+)*`,
  'gu',
);

export const EMOJI_PATTERN = createEmojiPattern();
export const HASHTAG_PATTERN = /(?<![\w&/#])#[\p{N}_]*\p{L}[\p{L}\p{M}\p{N}_]*/gu;
/** URLs with or without a scheme, email addresses and @handles. */
export const ADDRESS_PATTERN =
  /https?:\/\/\S*[^\s.,;:!?)”"]|(?<![\w.+@-])(?:[\w.+-]{1,64}@)?(?:[a-zA-Z\d-]{1,63}\.){1,5}[a-z]{2,24}\b(?:\/\S*[^\s.,;:!?)”"])?|@\w+/g;

const SENTENCE_END_PATTERN = /[.!?…؟।۔]["”’»)]{0,2}(?=\s)|[。！？][」』”]?|\n/g;
const ABBREVIATION_PATTERN = /\b(?:Mrs?|Ms|Dr|St|Ave|Rd|Rep|Sen|Gov|hon|vs|[ap]\.m|[A-Z])\.$/;
const MAX_ABBREVIATION_LENGTH = 6;

export function removeAddresses(text) {
  return text.replace(ADDRESS_PATTERN, ' ');
}

/** Returns the words of `text`, without those in addresses and hashtags. */
export function extractWords(text) {
  return removeAddresses(text).replace(HASHTAG_PATTERN, ' ').match(WORD_PATTERN) ?? [];
}

export function countWords(text) {
  return extractWords(text).length;
}

/** Returns the form in which words and phrases are compared. Accents are significant. */
export function normalizePhrase(text) {
  return text.normalize('NFC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Returns the trimmed, non-blank sentences of `text`. A line break also ends a sentence. */
export function splitSentences(text) {
  const sentences = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const end = match.index + match[0].length;
    const tail = text.slice(Math.max(start, end - MAX_ABBREVIATION_LENGTH), end);
    if (ABBREVIATION_PATTERN.test(tail)) continue;
    sentences.push(text.slice(start, end));
    start = end;
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

/** Returns `[{ start, end }]` for the matches of a global `pattern`. */
export function findRanges(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns every slice of `items`, an array or a string, whose length is in `sizes`. */
export function listNgrams(items, sizes) {
  return sizes.flatMap((size) =>
    Array.from({ length: items.length - size + 1 }, (_, index) => items.slice(index, index + size)),
  );
}
