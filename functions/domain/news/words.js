import { normalizeForSearch } from '../text.js';
import { STOP_WORDS } from './stopWords.js';

const MIN_WORD_LENGTH = 3;

// A full stemmer would make "housing" match "White House" and "parks" match "parking".
function removePluralEnding(word) {
  if (!word.endsWith('s') || /(?:ss|us|is)$/.test(word)) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:bus|ss|x|ch|sh)es$/.test(word) ? -2 : -1);
}

/** Returns the distinct significant words of `text`, without case, accents or plural endings. */
export function extractKeywords(text) {
  const words = normalizeForSearch(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const isSignificant = (word) =>
    (word.length >= MIN_WORD_LENGTH || /\d/.test(word)) && !STOP_WORDS.has(word);
  return new Set(words.filter(isSignificant).map(removePluralEnding));
}

export function countSharedWords(words, otherWords) {
  let sharedCount = 0;
  for (const word of words) if (otherWords.has(word)) sharedCount += 1;
  return sharedCount;
}

/** Pads words with single spaces, so `includes` on two results matches whole words only. */
export function normalizePhrase(text) {
  return ` ${normalizeForSearch(text)
    .replace(/\./g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()} `;
}
