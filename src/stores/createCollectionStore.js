// The records of one collection: what screens read and write, and the outbox that the sync
// engine drains. Writes are synchronous; persistence and pushes follow by themselves.

import { AppError } from '../../functions/domain/errors.js';
import {
  applyDefaults,
  createRecordMetadata,
  createTombstone,
} from '../../functions/domain/records/defineCollection.js';
import { findInvalidField } from '../../functions/domain/records/fields.js';
import { createCollectionStorage } from '../services/storage/createCollectionStorage.js';
import { createEntryTable } from './createEntryTable.js';

export function createCollectionStore({ collection, strategy, profileId, services, onEdit }) {
  const { storage, clock, createId } = services;
  const table = createEntryTable({
    collection,
    collectionStorage: createCollectionStorage({
      storage,
      profileId,
      collectionName: collection.name,
    }),
    keepsTombstones: strategy.keepsTombstones,
  });
  const { entries, pendingIds, rejectedIds } = table;

  function getRecord(id) {
    const record = entries.get(id)?.record;
    return record && !record.is_deleted ? record : null;
  }

  function validateValues(values) {
    const name = findInvalidField(collection, values);
    if (name === undefined) return;
    throw new AppError('invalid_field', `${collection.name}.${name} has an invalid value`, {
      max_size: collection.fields[name]?.maxSize,
    });
  }

  /** Stores `{ record, changedNames }` edits as one change. */
  function commitEdits(edits) {
    table.putEntries(
      edits.map(({ record, changedNames = [] }) =>
        strategy.trackChange(entries.get(record.id), record, changedNames, collection),
      ),
    );
    onEdit();
    return edits.map(({ record }) => getRecord(record.id));
  }

  /** Creates or updates each `{ id?, ...fields }`. One invalid value stores none of them. */
  function saveRecords(valuesList) {
    const now = clock.now();
    const edits = valuesList.map(({ id = createId(), ...values }) => {
      validateValues(values);
      const current = getRecord(id) ?? {
        ...collection.defaults,
        ...createRecordMetadata({ id, profileId, now }),
      };
      return {
        record: { ...current, ...values, updated_at: now.toISOString() },
        changedNames: Object.keys(values).filter((name) => values[name] !== current[name]),
      };
    });
    return commitEdits(edits);
  }

  const isStale = (record) => record.local_rev < entries.get(record.id)?.record.local_rev;

  function applyPull({ records, cursor, isComplete }, syncContext) {
    const pulledEntries = records.flatMap((data) => {
      const record = applyDefaults(collection, data);
      const entry = entries.get(record.id);
      if (entry?.pending) return [strategy.applyPull(entry, record, syncContext)];
      // A listener can lag behind the transaction whose result is already stored.
      return isStale(record) ? [] : [{ record, pending: null }];
    });
    table.putEntries(pulledEntries, cursor);
    if (isComplete && !table.state.getState().isPulled) table.state.setState({ isPulled: true });
  }

  function acknowledgePush(pushedEntries, results, syncContext) {
    const nextEntries = pushedEntries.flatMap((pushedEntry, index) => {
      const entry = entries.get(pushedEntry.record.id);
      if (!entry?.pending) return [];
      // A pull may already have delivered a "(copy)", and the user may have edited it since.
      return strategy
        .acknowledgePush(entry, pushedEntry, results[index], syncContext)
        .filter(({ record }) => record.id === entry.record.id || !isStale(record));
    });
    table.putEntries(nextEntries);
  }

  return {
    collection,
    strategy,
    state: table.state,
    load: table.load,
    persistChanges: table.persistChanges,
    close: table.close,
    getCursor: table.getCursor,
    applyPull,

    getRecord,
    getRecords: () =>
      Array.from(entries.values(), ({ record }) => record).filter((record) => !record.is_deleted),
    saveRecords,
    createRecord: (values = {}) => saveRecords([values])[0],
    /** Returns null, and stores nothing, when another device has deleted the record. */
    updateRecord: (id, changes) => (getRecord(id) ? saveRecords([{ ...changes, id }])[0] : null),

    /** Returns the deleted records, which `restoreRecords` takes to undo the deletion. */
    deleteRecords(ids) {
      const records = ids.map(getRecord).filter(Boolean);
      const now = clock.now();
      commitEdits(records.map(({ id }) => ({ record: createTombstone({ id, profileId, now }) })));
      return records;
    },
    /** Skips a record that another device's edit has already brought back. */
    restoreRecords: (records) =>
      commitEdits(records.filter(({ id }) => !getRecord(id)).map((record) => ({ record }))),

    /** Stores whole records, server fields included, without pushing them. */
    receiveRecords: (records) => applyPull({ records, cursor: table.getCursor() }, { collection }),

    outbox: {
      getEntries: () =>
        [...pendingIds].filter((id) => !rejectedIds.has(id)).map((id) => entries.get(id)),
      acknowledgePush,
      /** The entry stays pending, and is pushed again after an edit, a retry or a restart. */
      markRejected(pushedEntry) {
        if (entries.get(pushedEntry.record.id) !== pushedEntry) return;
        rejectedIds.add(pushedEntry.record.id);
        table.notifyChange();
      },
      clearRejections() {
        rejectedIds.clear();
        table.notifyChange();
      },
    },
  };
}
