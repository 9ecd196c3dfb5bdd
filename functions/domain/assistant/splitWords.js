import { normalizeForSearch } from '../text.js';

// Chinese and Japanese have no spaces, so each of their characters is one token.
const UNSPACED_RANGES = '\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD_PATTERN = new RegExp(
  `[${UNSPACED_RANGES}]|(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{M}\\p{N}])+`,
  'gu',
);
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`);

/** Returns the words of `text` without case, accents, apostrophes or punctuation. */
export function splitWords(text) {
  return normalizeForSearch(text).replaceAll("'", '').match(WORD_PATTERN) ?? [];
}

export function isUnspacedScript(word) {
  return UNSPACED_PATTERN.test(word);
}
