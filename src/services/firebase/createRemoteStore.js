// Firestore access for the sync engine. It stamps `synced_at`, the pull cursor, on every write.

import {
  arrayRemove,
  arrayUnion,
  collection as getCollection,
  doc,
  documentId,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { convertFirestoreError } from './convertErrors.js';

const PULL_PAGE_SIZE = 5000;
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function parseDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const { synced_at, ...data } = snapshot.data();
  return data;
}

function getCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('synced_at');
  return { seconds, nanoseconds, id: snapshot.id };
}

// The SDK also reports its cache and its uncommitted writes; neither may advance the cursor.
const isServerState = ({ metadata }) => !metadata.fromCache && !metadata.hasPendingWrites;
const addSyncedAt = (data) => ({ ...data, synced_at: serverTimestamp() });

async function runRequest(sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    throw convertFirestoreError(error);
  }
}

export function createRemoteStore(firestore, profileId) {
  const profileReference = doc(firestore, 'profiles', profileId);
  const getReference = (collection, id) =>
    collection === PROFILE ? profileReference : doc(profileReference, collection.name, id);

  function buildPageQuery(collection, cursor) {
    const start =
      cursor && startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id);
    const constraints = [orderBy('synced_at'), orderBy(documentId()), start, limit(PULL_PAGE_SIZE)];
    return query(getCollection(profileReference, collection.name), ...constraints.filter(Boolean));
  }

  /** Listens to one page after the cursor, and moves to the next page whenever that one fills. */
  function subscribeToCollection(collection, initialCursor, onRecords, onError) {
    let unsubscribe;
    function listenAfter(cursor) {
      const changedIds = new Set();
      function handleSnapshot(snapshot) {
        snapshot.docChanges().forEach((change) => changedIds.add(change.doc.id));
        if (!isServerState(snapshot)) return;
        const { docs } = snapshot;
        const records = docs.filter(({ id }) => changedIds.has(id)).map(parseDocument);
        const nextCursor = docs.length > 0 ? getCursor(docs.at(-1)) : cursor;
        const isComplete = docs.length < PULL_PAGE_SIZE;
        changedIds.clear();
        if (!isComplete) {
          unsubscribe();
          listenAfter(nextCursor);
        }
        onRecords(records, nextCursor, isComplete);
      }
      const pageQuery = buildPageQuery(collection, cursor);
      unsubscribe = onSnapshot(pageQuery, LISTENER_OPTIONS, handleSnapshot, onError);
    }
    listenAfter(initialCursor);
    return () => unsubscribe();
  }

  function subscribeToProfile(onRecords, onError) {
    function handleSnapshot(snapshot) {
      if (!isServerState(snapshot)) return;
      onRecords([parseDocument(snapshot) ?? { id: profileId, is_deleted: true }], null, true);
    }
    return onSnapshot(profileReference, LISTENER_OPTIONS, handleSnapshot, onError);
  }

  return {
    subscribe(collection, cursor, { onRecords, onError }) {
      const handleError = (error) => onError(convertFirestoreError(error));
      return collection === PROFILE
        ? subscribeToProfile(onRecords, handleError)
        : subscribeToCollection(collection, cursor, onRecords, handleError);
    },

    readRecord: (collection, id) =>
      runRequest(async () => parseDocument(await getDocFromServer(getReference(collection, id)))),

    /** `resolve(storedData)` returns `{ writes, result }`. It may run several times. */
    runTransaction: (collection, id, resolve) =>
      runRequest(() =>
        runTransaction(firestore, async (transaction) => {
          const snapshot = await transaction.get(getReference(collection, id));
          const { writes, result } = resolve(parseDocument(snapshot));
          for (const data of writes) {
            transaction.set(getReference(collection, data.id), addSyncedAt(data));
          }
          return result;
        }),
      ),

    writeBatch: (collection, writes) =>
      runRequest(() => {
        const batch = writeBatch(firestore);
        for (const { data, isMerge, setChanges } of writes) {
          const reference = getReference(collection, data.id);
          batch.set(reference, addSyncedAt(data), { merge: isMerge });
          for (const [name, { added, removed }] of Object.entries(setChanges)) {
            if (removed.length > 0) batch.update(reference, { [name]: arrayRemove(...removed) });
            if (added.length > 0) batch.update(reference, { [name]: arrayUnion(...added) });
          }
        }
        return batch.commit();
      }),
  };
}
