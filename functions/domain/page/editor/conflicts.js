// Text that lost a merge, as stored in the page's `conflicts`.

import { insertItem, ITEM_DEFAULTS, removeItem, updateItem } from './items.js';

export function findConflictItem(page, { field, item_id }) {
  return item_id === null ? undefined : page[field].find(({ id }) => id === item_id);
}

/** Returns the text that won over `conflict.text`, or '' when it has since been deleted. */
export function getCurrentText(page, conflict) {
  if (conflict.item_id === null) return page[conflict.field] ?? '';
  return findConflictItem(page, conflict)?.[conflict.item_field] ?? '';
}

function buildRestoredValue(page, conflict) {
  const { field, item_id, item_field, text } = conflict;
  if (item_id === null) return text;
  if (findConflictItem(page, conflict)) {
    return updateItem(page[field], item_id, { [item_field]: text });
  }
  return insertItem(page[field], { ...ITEM_DEFAULTS[field], id: item_id, [item_field]: text });
}

/** Returns the page changes that keep the current text and discard `conflict`. */
export function dismissConflict(page, conflict) {
  return { conflicts: removeItem(page.conflicts, conflict.id) };
}

/** Returns the page changes that put `conflict.text` back, recreating its item if necessary. */
export function restoreConflictText(page, conflict) {
  return {
    ...dismissConflict(page, conflict),
    [conflict.field]: buildRestoredValue(page, conflict),
  };
}
