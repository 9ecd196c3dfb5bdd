// Whole-record pushes in a transaction; the loser of a conflict becomes a "(copy)".

import { applyDefaults } from '../../../../functions/domain/records/defineCollection.js';
import { resolveRevisionPush } from '../../../../functions/domain/records/resolveRevisionPush.js';

function trackChange(entry, record) {
  const revision = entry?.record.local_rev ?? 0;
  return {
    record: { ...record, local_rev: revision + 1 },
    pending: { base_rev: entry?.pending?.base_rev ?? revision },
  };
}

function pushEntry({ record: local, pending }, { collection, remote, deviceId, createId }) {
  const copyId = createId();
  return remote.runTransaction(collection, local.id, (storedData) => {
    const server = storedData && applyDefaults(collection, storedData);
    const baseRevision = pending.base_rev;
    const result = resolveRevisionPush({
      collection,
      local,
      server,
      baseRevision,
      deviceId,
      copyId,
    });
    return {
      result,
      writes: result.shouldWrite ? [result.record, result.copy].filter(Boolean) : [],
    };
  });
}

export const revisionStrategy = {
  batchSize: 1,
  // A tombstone carries the local_rev from which an undone deletion continues.
  keepsTombstones: true,
  trackChange,

  // Another device's write is resolved by a push. A new entry object keeps an acknowledgement
  // that is in flight from clearing `pending`, so that push does happen.
  applyPull: (entry, server, { deviceId }) =>
    server.writer_device_id === deviceId ? entry : { ...entry },

  push: async ([entry], syncContext) => [await pushEntry(entry, syncContext)],

  acknowledgePush(entry, pushedEntry, { record, copy, isLocalLoser }, { collection }) {
    const syncedEntry = { record, pending: null };
    const copyEntries = copy ? [{ record: copy, pending: null }] : [];
    if (entry === pushedEntry) return [...copyEntries, syncedEntry];
    if (!isLocalLoser || !copy || entry.record.is_deleted) return copyEntries;
    // Edits made during a losing push continue in its copy instead of making a second copy.
    const editedCopy = { ...entry.record, ...collection.getCopyChanges(entry.record), id: copy.id };
    return [trackChange(copyEntries[0], editedCopy), syncedEntry];
  },
};
