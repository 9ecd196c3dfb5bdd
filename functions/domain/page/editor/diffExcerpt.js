import { diffWords } from 'diff';
import { truncateText } from '../../text.js';

const CONTEXT_LENGTH = 40;
const MAX_CHANGE_LENGTH = 200;
const MAX_PART_COUNT = 24;
/** Diffing is quadratic in the number of edits. Past this many, the text counts as replaced. */
const MAX_EDIT_COUNT = 120;

function keepStart(text, length) {
  return `${truncateText(text, length).replace(/\s+\S*$/, '')}…`;
}

function keepEnd(text, length) {
  return `…${text.slice(-length).replace(/^(\S*\s+|[\udc00-\udfff])/, '')}`;
}

function shortenPart({ type, text }, index, parts) {
  if (type !== 'unchanged' || parts.length === 1) {
    return text.length > MAX_CHANGE_LENGTH ? keepStart(text, MAX_CHANGE_LENGTH) : text;
  }
  if (text.length <= 2 * CONTEXT_LENGTH) return text;
  if (index === 0) return keepEnd(text, CONTEXT_LENGTH);
  if (index === parts.length - 1) return keepStart(text, CONTEXT_LENGTH);
  return `${keepStart(text, CONTEXT_LENGTH)} ${keepEnd(text, CONTEXT_LENGTH)}`;
}

function getPartType({ added, removed }) {
  if (added) return 'added';
  return removed ? 'removed' : 'unchanged';
}

/** Returns a word diff short enough to read: `[{ type: 'added' | 'removed' | 'unchanged', text }]`. */
export function buildDiffExcerpt(before, after) {
  const changes = diffWords(before, after, { maxEditLength: MAX_EDIT_COUNT }) ?? [
    { removed: true, value: before },
    { added: true, value: after },
  ];
  const parts = changes
    .filter(({ value }) => value !== '')
    .map((change) => ({ type: getPartType(change), text: change.value }));
  const excerpt = parts.map((part, index) => ({ ...part, text: shortenPart(part, index, parts) }));
  if (excerpt.length <= MAX_PART_COUNT) return excerpt;
  return [...excerpt.slice(0, MAX_PART_COUNT), { type: 'unchanged', text: '…' }];
}
