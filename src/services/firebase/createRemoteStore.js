// Firestore access for the sync engine. It stamps `synced_at`, the pull cursor, on every write.

import {
  arrayRemove,
  arrayUnion,
  doc,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { convertFirestoreError } from './convertErrors.js';
import { isServerState, LISTENER_OPTIONS, parseDocument } from './snapshots.js';
import { subscribeToCollection } from './subscribeToCollection.js';

const addSyncedAt = (data) => ({ ...data, synced_at: serverTimestamp() });

async function runRequest(sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    throw convertFirestoreError(error);
  }
}

export function createRemoteStore({ firestore, firestoreLite }, profileId) {
  const profileReference = doc(firestore, 'profiles', profileId);
  const getReference = (collection, id) =>
    collection === PROFILE ? profileReference : doc(profileReference, collection.name, id);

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
      if (collection === PROFILE) return subscribeToProfile(onRecords, handleError);
      const path = `${profileReference.path}/${collection.name}`;
      return subscribeToCollection(
        { firestore, firestoreLite },
        { path, initialCursor: cursor, onRecords, onError: handleError },
      );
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
