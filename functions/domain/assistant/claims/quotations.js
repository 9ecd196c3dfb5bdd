import { splitWords } from '../splitWords.js';
import { QUOTATION_PATTERN } from './quotationPattern.js';

// One quoted word is a label or irony, not a quotation.
const MIN_QUOTATION_WORDS = 2;
// The key is the opening words, so a quotation keeps its mark while the rest is edited.
const KEY_WORD_COUNT = 3;

/** Reduces `text` to its words, with a space around each. */
export function normalizeWording(text) {
  return ` ${splitWords(text).join(' ')} `;
}

/** Returns quotation claims. `passages` are the normalised parts between ellipses. */
export function findQuotations(text) {
  return Array.from(text.matchAll(QUOTATION_PATTERN)).flatMap(({ 0: quotation, index }) => {
    const passages = quotation
      .split(/…|\.{3}|\[[^[\]]*\]/)
      .filter((part) => splitWords(part).length > 0);
    const words = passages.flatMap(splitWords);
    if (words.length < MIN_QUOTATION_WORDS) return [];
    return {
      start: index,
      end: index + quotation.length,
      type: 'quotation',
      key: `quotation:${words.slice(0, KEY_WORD_COUNT).join(' ')}`,
      passages: passages.map(normalizeWording),
    };
  });
}
