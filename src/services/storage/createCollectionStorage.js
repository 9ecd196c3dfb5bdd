// Persists one collection, one key a record. An index of ids lets a collection load without
// listing every other collection's keys; it is sharded to stay below Android's 2 MB row limit.

import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getCollectionKey } from './storageKeys.js';

const INDEX_SHARD_COUNT = 4;
const READ_BATCH_SIZE = 900;

const getShardIndex = (id) => id.charCodeAt(id.length - 1) % INDEX_SHARD_COUNT;
const isEntry = (value) => typeof value?.record?.id === 'string';

export function createCollectionStorage({ storage, profileId, collectionName }) {
  const getKey = (suffix) => getCollectionKey(profileId, collectionName, suffix);
  const getRecordKey = (id) => getKey(`records/${id}`);
  const indexKeys = range(INDEX_SHARD_COUNT).map((shardIndex) => getKey(`index/${shardIndex}`));
  const cursorKey = getKey('cursor');
  const outboxKey = getKey('has_pending');
  let indexedIds = new Set();

  /** Returns the parsed values by key. An unparsable value is moved aside, never overwritten. */
  async function readJsonValues(keys, isValid, corruptKeys) {
    const valuesByKey = new Map();
    for (const batch of chunk(keys, READ_BATCH_SIZE)) {
      for (const [key, json] of await storage.multiGet(batch)) {
        if (json === null) continue;
        try {
          const value = JSON.parse(json);
          if (!isValid(value)) throw new TypeError(`${key} has an unexpected structure`);
          valuesByKey.set(key, value);
        } catch {
          corruptKeys.push(key);
          await storage.setItem(getKey(`corrupt/${key.split('/').slice(-2).join('-')}`), json);
          await storage.multiRemove([cursorKey, key]);
        }
      }
    }
    return valuesByKey;
  }

  async function writeIndex(ids, changedIds) {
    const pairs = [...new Set(changedIds.map(getShardIndex))].map((shardIndex) => [
      indexKeys[shardIndex],
      JSON.stringify([...ids].filter((id) => getShardIndex(id) === shardIndex)),
    ]);
    if (pairs.length > 0) await storage.multiSet(pairs);
    indexedIds = ids;
  }

  async function rebuildIndex() {
    const prefix = getRecordKey('');
    const keys = await storage.getAllKeys();
    const ids = keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    await writeIndex(new Set(ids), ids);
  }

  return {
    /** After corruption `cursor` is null, so the next pull restores the server's copies. */
    async load() {
      const corruptKeys = [];
      const shards = await readJsonValues(indexKeys, Array.isArray, corruptKeys);
      indexedIds = new Set([...shards.values()].flat());
      if (corruptKeys.length > 0) await rebuildIndex();
      const entries = await readJsonValues([...indexedIds].map(getRecordKey), isEntry, corruptKeys);
      const cursors = await readJsonValues([cursorKey], Boolean, corruptKeys);
      return {
        entries: [...entries.values()],
        cursor: cursors.get(cursorKey) ?? null,
        corruptCount: corruptKeys.length,
      };
    },

    /**
     * The order of the writes makes an interruption harmless: the outbox flag and the index
     * precede their records, and the cursor follows them.
     */
    async save({ entries, removedIds, cursor, hasPending }) {
      if (hasPending) await storage.setItem(outboxKey, 'true');
      const addedIds = entries.map(({ record }) => record.id).filter((id) => !indexedIds.has(id));
      if (addedIds.length > 0) await writeIndex(new Set([...indexedIds, ...addedIds]), addedIds);
      if (entries.length > 0) {
        await storage.multiSet(
          entries.map((entry) => [getRecordKey(entry.record.id), JSON.stringify(entry)]),
        );
      }
      if (removedIds.length > 0) {
        await storage.multiRemove(removedIds.map(getRecordKey));
        const remainingIds = new Set(indexedIds);
        removedIds.forEach((id) => remainingIds.delete(id));
        await writeIndex(remainingIds, removedIds);
      }
      if (cursor !== null) await storage.setItem(cursorKey, JSON.stringify(cursor));
      if (!hasPending) await storage.removeItem(outboxKey);
    },

    hasPendingEntries: async () => (await storage.getItem(outboxKey)) !== null,
  };
}
