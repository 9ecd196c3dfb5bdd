import { diffSentences, diffWords } from 'diff';

// Bounds the diff's quadratic worst case; past it, marks would cover the whole text anyway.
const MAX_EDIT_LENGTH = 400;
const CONTEXT_LENGTH = 60;

function abbreviateText(text) {
  if (text.length <= 3 * CONTEXT_LENGTH) return text;
  const head = text.slice(0, CONTEXT_LENGTH).replace(/\S*$/, '');
  const tail = text.slice(-CONTEXT_LENGTH).replace(/^\S*/, '');
  return `${head}…${tail}`;
}

/**
 * Returns `[{ type: 'added' | 'removed' | 'unchanged', text }]`, by word or else by sentence, with
 * long unchanged runs abbreviated. Returns null when nearly everything changed.
 */
export function listChanges(previousText, text) {
  const options = { maxEditLength: MAX_EDIT_LENGTH };
  const parts =
    diffWords(previousText, text, options) ?? diffSentences(previousText, text, options);
  if (!parts) return null;
  return parts.map(({ added, removed, value }) => {
    if (added || removed) return { type: added ? 'added' : 'removed', text: value };
    return { type: 'unchanged', text: abbreviateText(value) };
  });
}
