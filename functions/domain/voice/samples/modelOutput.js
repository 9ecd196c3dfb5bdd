// Recognises model output, so that the assistant never learns from itself.

import { uniq } from 'es-toolkit/array';
import { REWRITES } from '../../assistant/rewrites.js';
import { hashBody } from '../../drafts/variants.js';
import { extractWords, listNgrams, normalizePhrase } from '../tokenize.js';

// Reached by changing about every fifth word, or by writing half of the text anew.
const MIN_ORIGINAL_SHARE = 0.5;
const NGRAM_SIZE = 3;

function listWordNgrams(text) {
  const words = extractWords(normalizePhrase(text));
  return listNgrams(words, [Math.min(NGRAM_SIZE, words.length)]).map((ngram) => ngram.join(' '));
}

/**
 * Returns the texts in `draft` that the model wrote. A discarded rewrite of the user's own text is
 * excluded, because it repeats their wording.
 */
export function listModelTexts({ body, model_body, history }) {
  const isDiscardedRewrite = ({ origin, text }) =>
    origin in REWRITES && model_body === null && text !== body;
  const modelEntries = history.filter(
    (entry) => entry.origin !== 'edit' && !isDiscardedRewrite(entry),
  );
  return uniq([model_body, ...modelEntries.map(({ text }) => text)]).filter(Boolean);
}

/** Returns the texts of the variants that are neither edited nor a copy of the body. */
export function listAdaptedTexts({ variants }) {
  return variants
    .filter(({ text, body_hash, is_edited }) => !is_edited && hashBody(text) !== body_hash)
    .map(({ text }) => text);
}

/** Returns `isModelOutput(text)`: whether most of the wording of `text` is in `modelTexts`. */
export function createModelOutputTest(modelTexts) {
  const modelNgrams = new Set(modelTexts.flatMap(listWordNgrams));
  return (text) => {
    if (modelNgrams.size === 0) return false;
    const ngrams = listWordNgrams(text);
    const originalCount = ngrams.filter((ngram) => !modelNgrams.has(ngram)).length;
    return originalCount < MIN_ORIGINAL_SHARE * ngrams.length;
  };
}

/** Returns whether the user wrote the body of `draft`, or substantially edited it. */
export function isWrittenByUser(draft) {
  return !createModelOutputTest(listModelTexts(draft))(draft.body);
}
