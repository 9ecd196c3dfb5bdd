// Batched pushes of the changed fields; the last write of a field wins, and a deletion wins.
// `pending` is `{ is_new, field_names, set_changes: { [name]: { added, removed } } }`.
// A collection's `listOverriddenFields(local, server)` names the fields in which the server wins,
// because the rules would reject the local value.

import { difference, union } from 'es-toolkit/array';
import { mapValues, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

const NO_CHANGES = { is_new: false, field_names: [], set_changes: {} };
const UPDATE_METADATA = ['id', 'profile_id', 'updated_at'];

function trackSetChange({ added, removed } = { added: [], removed: [] }, before, after) {
  const addedNow = difference(after, before);
  const removedNow = difference(before, after);
  return {
    added: union(difference(added, removedNow), addedNow),
    removed: union(difference(removed, addedNow), removedNow),
  };
}

function trackChange(entry, record, changedNames, collection) {
  if (record.is_deleted) return { record, pending: NO_CHANGES };
  if (!entry || entry.record.is_deleted) {
    return { record, pending: { ...NO_CHANGES, is_new: true, field_names: collection.fieldNames } };
  }
  const pending = { ...(entry.pending ?? NO_CHANGES) };
  for (const name of changedNames) {
    if (collection.fields[name].isSet && !pending.is_new) {
      const change = trackSetChange(pending.set_changes[name], entry.record[name], record[name]);
      pending.set_changes = { ...pending.set_changes, [name]: change };
    } else {
      pending.field_names = union(pending.field_names, [name]);
    }
  }
  return { record, pending };
}

function applyPull(entry, server, { collection }) {
  const { record } = entry;
  if (record.is_deleted) return entry;
  if (server.is_deleted) return entry.pending.is_new ? entry : { record: server, pending: null };
  const overriddenNames = collection.listOverriddenFields?.(record, server) ?? [];
  const pending = {
    ...entry.pending,
    field_names: difference(entry.pending.field_names, overriddenNames),
  };
  const pendingValues = {
    ...pick(record, pending.field_names),
    ...mapValues(pending.set_changes, ({ added, removed }, name) =>
      union(difference(server[name], removed), added),
    ),
  };
  const isStored = Object.entries(pendingValues).every(([name, value]) =>
    isEqual(server[name], value),
  );
  return { record: { ...server, ...pendingValues }, pending: isStored ? null : pending };
}

function buildWrite({ record, pending }) {
  if (record.is_deleted) return { data: record, isMerge: false, setChanges: {} };
  const creationNames = pending.is_new ? ['created_at', 'is_deleted'] : [];
  return {
    data: pick(record, [...UPDATE_METADATA, ...creationNames, ...pending.field_names]),
    isMerge: true,
    setChanges: pending.set_changes,
  };
}

export const fieldsStrategy = {
  batchSize: 200,
  trackChange,
  applyPull,

  async push(entries, { collection, remote }) {
    await remote.writeBatch(collection, entries.map(buildWrite));
    return entries.map(() => null);
  },

  acknowledgePush: (entry, pushedEntry) =>
    entry === pushedEntry ? [{ record: entry.record, pending: null }] : [],
};
