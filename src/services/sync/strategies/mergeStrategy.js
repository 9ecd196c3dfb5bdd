// Three-way merge in a transaction. The collection needs a `conflicts: field.items(n)` field,
// which receives the text that lost a conflict.

import { pick } from 'es-toolkit/object';
import { applyDefaults } from '../../../../functions/domain/records/defineCollection.js';
import { mergeRecords } from '../../../../functions/domain/records/mergeRecords.js';

function pushEntry({ record: local, pending }, { collection, remote, deviceId, createId }) {
  return remote.runTransaction(collection, local.id, (storedData) => {
    const server = applyDefaults(collection, storedData ?? {});
    // After a lost acknowledgement the server holds this device's own earlier text, which is no
    // conflict. If no other device wrote since the base either, that text is the true ancestor.
    const isLastWriter = server.writer_device_id === deviceId;
    const isOnlyWriter = isLastWriter && server.writer_base_rev <= (pending.base.local_rev ?? 0);
    const base = isOnlyWriter ? server : pending.base;
    const { values, conflicts } = mergeRecords({ collection, base, local, server });
    const newConflicts = isLastWriter ? [] : conflicts;
    const data = {
      ...pick(local, ['id', 'profile_id', 'created_at', 'is_deleted']),
      ...storedData,
      ...values,
      conflicts: [
        ...values.conflicts,
        ...newConflicts.map((conflict) => ({ id: createId(), ...conflict })),
      ],
      updated_at: local.updated_at,
      local_rev: (server.local_rev ?? 0) + 1,
      writer_device_id: deviceId,
      // The revision that preceded this device's unbroken run of writes.
      writer_base_rev: isLastWriter ? server.writer_base_rev : (server.local_rev ?? 0),
    };
    return { result: applyDefaults(collection, data), writes: [data] };
  });
}

export const mergeStrategy = {
  batchSize: 1,

  trackChange: (entry, record, changedNames, collection) => ({
    record,
    pending: { base: entry?.pending?.base ?? entry?.record ?? collection.defaults },
  }),

  // Owner fields wait for the push, which merges them; server fields apply at once.
  applyPull: (entry, server, { collection }) => ({
    ...entry,
    record: { ...entry.record, ...pick(server, Object.keys(collection.serverFields)) },
    pending: { ...entry.pending, pulled_rev: server.local_rev ?? 0 },
  }),

  push: async ([entry], syncContext) => [await pushEntry(entry, syncContext)],

  acknowledgePush(entry, pushedEntry, server, { collection }) {
    const isEdited = collection.fieldNames.some(
      (name) => entry.record[name] !== pushedEntry.record[name],
    );
    const isServerNewer = (entry.pending.pulled_rev ?? 0) > server.local_rev;
    if (!isEdited && !isServerNewer) return [{ record: server, pending: null }];
    const base = pushedEntry.record;
    const { values } = mergeRecords({ collection, base, local: entry.record, server });
    return [{ record: { ...server, ...values }, pending: { base: server } }];
  },
};
