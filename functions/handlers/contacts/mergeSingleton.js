import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { buildUpdateData, getCollectionReference } from '../../server/records.js';

/** Stores `changes` on the collection's only record, which it creates if absent. */
export function mergeSingleton({ firestore, clock }, profileId, collection, changes) {
  const data = { ...changes, id: SINGLETON_ID, profile_id: profileId, is_deleted: false };
  return getCollectionReference(firestore, profileId, collection)
    .doc(SINGLETON_ID)
    .set(buildUpdateData(clock.now(), data), { merge: true });
}
