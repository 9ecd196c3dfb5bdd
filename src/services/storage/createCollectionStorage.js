// Persists one collection, one key a record. An index of ids lets a collection load without
// listing every other collection's keys; it is sharded to stay below Android's 2 MB row limit.

import { chunk, partition, uniq } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { isPlainObject } from 'es-toolkit/predicate';
import { AppError } from '../../../functions/domain/errors.js';
import { parseStoredJson } from './readJsonValue.js';
import { getCollectionKey } from './storageKeys.js';

export const INDEX_SHARD_COUNT = 4;
const READ_BATCH_SIZE = 900;
// Android writes a longer value without an error, and then fails every read that includes it.
export const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

const getShardIndex = (id) => id.charCodeAt(id.length - 1) % INDEX_SHARD_COUNT;
const isEntry = (value) => typeof value?.record?.id === 'string';

function isStorable(json) {
  if (json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return true;
  return new TextEncoder().encode(json).length <= MAX_VALUE_BYTES;
}

export function createCollectionStorage({ storage, profileId, collectionName }) {
  const getKey = (suffix) => getCollectionKey(profileId, collectionName, suffix);
  const getRecordKey = (id) => getKey(`records/${id}`);
  const indexKeys = range(INDEX_SHARD_COUNT).map((shardIndex) => getKey(`index/${shardIndex}`));
  const cursorKey = getKey('cursor');
  const outboxKey = getKey('has_pending');
  let indexedIds = new Set();
  let isIndexCorrupt = false;
  let corruptRecordPairs = [];

  /** Resolves to the parsed `values` that pass `isValid`, and the others as `[key, json]`. */
  async function readValues(keys, isValid) {
    const values = [];
    const corruptPairs = [];
    for (const batch of chunk(keys, READ_BATCH_SIZE)) {
      for (const [key, json] of await storage.multiGet(batch)) {
        if (json === null) continue;
        const value = parseStoredJson(json);
        if (isValid(value)) values.push(value);
        else corruptPairs.push([key, json]);
      }
    }
    return { values, corruptPairs };
  }

  async function writeShards(ids, shardIndexes) {
    await storage.multiSet(
      shardIndexes.map((shardIndex) => [
        indexKeys[shardIndex],
        JSON.stringify([...ids].filter((id) => getShardIndex(id) === shardIndex)),
      ]),
    );
    indexedIds = ids;
  }

  const writeIndex = (ids, changedIds) => writeShards(ids, uniq(changedIds.map(getShardIndex)));

  async function listRecordIds() {
    const prefix = getRecordKey('');
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function loadIndex() {
    const { values: shards, corruptPairs } = await readValues(indexKeys, Array.isArray);
    isIndexCorrupt = corruptPairs.length > 0;
    indexedIds = new Set(isIndexCorrupt ? await listRecordIds() : shards.flat());
  }

  /** Moves corrupt records aside. Without a cursor, the next pull restores the server's copies. */
  async function quarantineRecords(corruptPairs) {
    await storage.removeItem(cursorKey);
    await storage.multiSet(
      corruptPairs.map(([key, json]) => [key.replace(getRecordKey(''), getKey('corrupt/')), json]),
    );
    await storage.multiRemove(corruptPairs.map(([key]) => key));
  }

  /** A corrupt value stays until this replaces it, so an interrupted repair runs again. */
  async function repairCorruptValues() {
    if (isIndexCorrupt) await writeShards(indexedIds, range(INDEX_SHARD_COUNT));
    isIndexCorrupt = false;
    if (corruptRecordPairs.length > 0) await quarantineRecords(corruptRecordPairs);
    corruptRecordPairs = [];
  }

  /** An entry over MAX_VALUE_BYTES keeps its stored value, and fails after the others are written. */
  async function writeEntries(entries) {
    const pairs = entries.map((entry) => [getRecordKey(entry.record.id), JSON.stringify(entry)]);
    const [storablePairs, oversizedPairs] = partition(pairs, ([, json]) => isStorable(json));
    if (storablePairs.length > 0) await storage.multiSet(storablePairs);
    if (oversizedPairs.length === 0) return;
    const [[key]] = oversizedPairs;
    throw new AppError('record_too_large', `The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }

  return {
    /** `corruptCount` counts lost records only: a corrupt index or cursor is rebuilt. */
    async loadEntries() {
      await loadIndex();
      const recordKeys = [...indexedIds].map(getRecordKey);
      const { values: entries, corruptPairs } = await readValues(recordKeys, isEntry);
      const { values: cursors } = await readValues([cursorKey], isPlainObject);
      const cursor = corruptPairs.length > 0 ? null : (cursors[0] ?? null);
      corruptRecordPairs = corruptPairs;
      // A full device must not hide the intact records. saveEntries retries, and reports a failure.
      await repairCorruptValues().catch(noop);
      return { entries, cursor, corruptCount: corruptPairs.length };
    },

    /**
     * The order of the writes makes an interruption harmless: the outbox flag and the index
     * precede their records, and the cursor follows them.
     */
    async saveEntries({ entries, removedIds, cursor, hasPending }) {
      await repairCorruptValues();
      if (hasPending) await storage.setItem(outboxKey, 'true');
      const addedIds = entries.map(({ record }) => record.id).filter((id) => !indexedIds.has(id));
      if (addedIds.length > 0) await writeIndex(new Set([...indexedIds, ...addedIds]), addedIds);
      await writeEntries(entries);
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
