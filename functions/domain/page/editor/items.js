// Operations on the page's lists: positions, actions and contact methods.

import { clamp } from 'es-toolkit/math';
import { isBlank, truncateText } from '../../text.js';
import { getCalendarDate } from '../../time.js';

export const MAX_ITEM_TITLE_LENGTH = 140;
export const MAX_ITEM_TEXT_LENGTH = 5000;

export const ITEM_DEFAULTS = {
  positions: { title: '', text: '' },
  actions: { title: '', text: '', date: null },
  contacts: { type: '', value: '' },
};

/** The end of the first line, or of a sentence whose last word is too long to be an abbreviation. */
const TITLE_END_PATTERN = /\n|(?<=(?:[^\s.]{4}|\s[\p{Ll}\d]{1,3})\.|[!?])\s/u;

export function isBlankItem({ title, text, value }) {
  return [title, text, value].every(isBlank);
}

export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  const [item] = movedItems.splice(fromIndex, 1);
  movedItems.splice(clamp(toIndex, 0, movedItems.length), 0, item);
  return movedItems;
}

export function insertItem(items, item, index = items.length) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Inserts `action` before the first one that is not newer, leaving the others in their order. */
export function insertAction(actions, action) {
  const index = actions.findIndex((other) => (other.date ?? '') <= (action.date ?? ''));
  return insertItem(actions, action, index === -1 ? actions.length : index);
}

export function updateItem(items, id, changes) {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeItem(items, id) {
  return items.filter((item) => item.id !== id);
}

/** Sorts newest first, with undated actions last. */
export function sortActionsByDate(actions) {
  return [...actions].sort((first, second) => (second.date ?? '').localeCompare(first.date ?? ''));
}

/** Adds or replaces `item` in the list `field`. Actions that were in date order stay in it. */
export function upsertItem(field, items, item) {
  const previousItem = items.find(({ id }) => id === item.id);
  if (!previousItem) {
    return field === 'actions' ? insertAction(items, item) : insertItem(items, item);
  }
  const updatedItems = updateItem(items, item.id, item);
  if (previousItem.date === item.date) return updatedItems;
  const wasSorted = sortActionsByDate(items).every((action, index) => action === items[index]);
  return wasSorted ? sortActionsByDate(updatedItems) : updatedItems;
}

/** Returns an action's values: the post's first sentence as `title` and the rest as `text`. */
export function buildActionFromPost(draft, timeZone) {
  const body = draft.body.trim();
  const [firstSentence] = body.split(TITLE_END_PATTERN, 1);
  const isTitleComplete = firstSentence.length <= MAX_ITEM_TITLE_LENGTH;
  const title = isTitleComplete
    ? firstSentence.trim().replace(/\.$/, '')
    : `${truncateText(firstSentence, MAX_ITEM_TITLE_LENGTH / 2).replace(/\s+\S*$/, '')}…`;
  const text = isTitleComplete ? body.slice(firstSentence.length).trim() : body;
  return {
    title,
    text: truncateText(text, MAX_ITEM_TEXT_LENGTH),
    date: getCalendarDate(draft.published_at ?? draft.updated_at, timeZone),
  };
}
