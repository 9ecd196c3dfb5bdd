// The in-memory entries of one collection, their zustand state and their write-behind persistence.
// Entries live in a mutable Map and `version` signals a change, so an edit costs the same with
// ten records as with fifty thousand.

import { createStore } from 'zustand/vanilla';
import { AppError } from '../../functions/domain/errors.js';
import { applyDefaults } from '../../functions/domain/records/defineCollection.js';

// Later edits do not restart the timer, so continuous typing is saved too.
const PERSIST_DELAY_MS = 400;
const PERSIST_RETRY_DELAY_MS = 5000;

export function createEntryTable({ collection, collectionStorage, keepsTombstones }) {
  const entries = new Map();
  const pendingIds = new Set();
  const rejectedIds = new Set();
  let dirtyIds = new Set();
  let cursor = null;
  let savedCursor = null;
  let persistTimer = null;
  let persistQueue = Promise.resolve();
  let isClosed = false;
  const state = createStore(() => ({
    status: 'loading',
    isPulled: false,
    isAwaitingPull: true,
    isPullOverdue: false,
    version: 0,
    pendingCount: 0,
    rejectedCount: 0,
    corruptCount: 0,
    storageError: null,
  }));

  function putEntry(entry) {
    const { id, is_deleted } = entry.record;
    if (is_deleted && !entry.pending && !keepsTombstones) entries.delete(id);
    else entries.set(id, entry);
    if (entry.pending) pendingIds.add(id);
    else pendingIds.delete(id);
    rejectedIds.delete(id);
  }

  function notifyChange(changes) {
    const counts = { pendingCount: pendingIds.size, rejectedCount: rejectedIds.size };
    state.setState(({ version }) => ({ version: version + 1, ...counts, ...changes }));
  }

  async function writeDirtyEntries() {
    if (isClosed || (dirtyIds.size === 0 && cursor === savedCursor)) return;
    const ids = [...dirtyIds];
    const cursorToSave = cursor;
    dirtyIds = new Set();
    try {
      await collectionStorage.saveEntries({
        entries: ids.filter((id) => entries.has(id)).map((id) => entries.get(id)),
        removedIds: ids.filter((id) => !entries.has(id)),
        cursor: cursorToSave === savedCursor ? null : cursorToSave,
        hasPending: pendingIds.size > 0,
      });
      savedCursor = cursorToSave;
    } catch (error) {
      ids.forEach((id) => dirtyIds.add(id));
      if (error instanceof AppError) throw error;
      throw new AppError('storage_failed', `Saving ${collection.name} failed: ${error.message}`);
    }
  }

  /** Resolves once every change made before the call is on disk. */
  function persistChanges() {
    clearTimeout(persistTimer);
    persistTimer = null;
    // Before the index is loaded, a write would replace it.
    if (state.getState().status !== 'ready') return persistQueue;
    const write = persistQueue.then(writeDirtyEntries);
    persistQueue = write.then(
      () => state.getState().storageError && state.setState({ storageError: null }),
      (storageError) => {
        state.setState({ storageError });
        schedulePersist(PERSIST_RETRY_DELAY_MS);
      },
    );
    return write;
  }

  function schedulePersist(delayMs = PERSIST_DELAY_MS) {
    if (!isClosed) persistTimer ??= setTimeout(persistChanges, delayMs);
  }

  return {
    state,
    entries,
    pendingIds,
    rejectedIds,
    notifyChange,
    persistChanges,
    getCursor: () => cursor,

    async load() {
      state.setState({ status: 'loading' });
      try {
        const stored = await collectionStorage.loadEntries();
        for (const { record, pending } of stored.entries) {
          if (!entries.has(record.id))
            putEntry({ record: applyDefaults(collection, record), pending });
        }
        cursor = savedCursor = stored.cursor;
        notifyChange({ status: 'ready', corruptCount: stored.corruptCount, storageError: null });
        if (dirtyIds.size > 0) schedulePersist();
      } catch (error) {
        const message = `Loading ${collection.name} failed: ${error.message}`;
        state.setState({
          status: 'error',
          storageError: new AppError('storage_unreadable', message),
        });
      }
    },

    putEntries(changedEntries, nextCursor = cursor) {
      for (const entry of changedEntries) {
        putEntry(entry);
        dirtyIds.add(entry.record.id);
      }
      cursor = nextCursor;
      schedulePersist();
      if (changedEntries.length > 0) notifyChange();
    },

    /** Stops all writes. Call `persistChanges` first to keep unsaved changes. */
    async close() {
      isClosed = true;
      clearTimeout(persistTimer);
      await persistQueue;
    },
  };
}
