// Firestore's behaviour as createRemoteStore exposes it, in memory.

import { difference, union } from 'es-toolkit/array';

const cloneData = (data) => JSON.parse(JSON.stringify(data));

export function createMemoryServer() {
  const documentsByCollection = new Map();
  const listeners = new Set();
  let commitCount = 0;

  function getDocuments({ name }) {
    if (!documentsByCollection.has(name)) documentsByCollection.set(name, new Map());
    return documentsByCollection.get(name);
  }

  const readData = (collection, id) => cloneData(getDocuments(collection).get(id)?.data ?? null);

  function commitRecords(collection, records) {
    commitCount += 1;
    for (const data of records) {
      getDocuments(collection).set(data.id, { data: cloneData(data), commitIndex: commitCount });
    }
    listeners.forEach((listener) => listener(collection));
  }

  function readChanges(collection, cursor) {
    const changed = [...getDocuments(collection).values()].filter(
      ({ commitIndex }) => commitIndex > (cursor?.commitIndex ?? 0),
    );
    return {
      records: changed.map(({ data }) => cloneData(data)),
      cursor: changed.length > 0 ? { commitIndex: commitCount } : cursor,
    };
  }

  function applyWrite(collection, { data, isMerge, setChanges }) {
    const merged = { ...(isMerge && readData(collection, data.id)), ...data };
    for (const [name, { added, removed }] of Object.entries(setChanges)) {
      merged[name] = union(difference(merged[name] ?? [], removed), added);
    }
    return merged;
  }

  const remote = {
    subscribe(collection, initialCursor, { onRecords }) {
      let cursor = initialCursor;
      async function deliverChanges(changedCollection) {
        await Promise.resolve();
        if (changedCollection.name !== collection.name || !listeners.has(deliverChanges)) return;
        const changes = readChanges(collection, cursor);
        cursor = changes.cursor;
        onRecords(changes.records, cursor, true);
      }
      listeners.add(deliverChanges);
      deliverChanges(collection);
      return () => listeners.delete(deliverChanges);
    },
    readRecord: async (collection, id) => readData(collection, id),
    async runTransaction(collection, id, resolve) {
      const { writes, result } = resolve(readData(collection, id));
      commitRecords(collection, writes);
      return result;
    },
    async writeBatch(collection, writes) {
      commitRecords(
        collection,
        writes.map((write) => applyWrite(collection, write)),
      );
    },
  };

  return {
    remote,
    commitRecords,
    readChanges,
    readData,
    listRecords: (collection) =>
      readChanges(collection, null).records.filter((record) => !record.is_deleted),
  };
}
