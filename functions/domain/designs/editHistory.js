// Undo and redo over snapshots of a design.

const MAX_UNDO_COUNT = 100;
export const EMPTY_HISTORY = { past: [], future: [], groupKey: null };

/** Records the `snapshot` from before an edit. Consecutive edits with one `groupKey` undo together. */
export function recordEdit(history, snapshot, groupKey = null) {
  if (groupKey !== null && groupKey === history.groupKey) return history;
  return { past: [...history.past, snapshot].slice(-MAX_UNDO_COUNT), future: [], groupKey };
}

export function undoEdit({ past, future }, current) {
  return {
    snapshot: past.at(-1),
    history: { past: past.slice(0, -1), future: [...future, current], groupKey: null },
  };
}

export function redoEdit({ past, future }, current) {
  return {
    snapshot: future.at(-1),
    history: { past: [...past, current], future: future.slice(0, -1), groupKey: null },
  };
}
