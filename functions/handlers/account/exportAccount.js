import { FieldPath } from 'firebase-admin/firestore';
import { getProfileReference } from '../../server/records.js';

const MAX_PAGE_RECORD_COUNT = 2000;
// A function's response is limited to 32 MB, and one record can take 1 MB.
const MAX_PAGE_CHARACTERS = 4_000_000;

async function readPage(collectionReference, afterId) {
  const ordered = collectionReference.orderBy(FieldPath.documentId()).limit(MAX_PAGE_RECORD_COUNT);
  const records = [];
  let readCount = 0;
  let characterCount = 0;
  for await (const snapshot of (afterId ? ordered.startAfter(afterId) : ordered).stream()) {
    const { synced_at, expires_at, ...data } = snapshot.data();
    if (!data.is_deleted) records.push({ id: snapshot.id, ...data });
    readCount += 1;
    characterCount += JSON.stringify(data).length;
    if (readCount === MAX_PAGE_RECORD_COUNT || characterCount > MAX_PAGE_CHARACTERS) {
      return { records, next_after_id: snapshot.id };
    }
  }
  return { records, next_after_id: null };
}

/** Returns one page of `collection_name` or, without one, the profile and its collections' names. */
export async function exportAccount({ firestore, clock }, { input, profile, email }) {
  const profileReference = getProfileReference(firestore, profile.id);
  if (input.collection_name)
    return readPage(profileReference.collection(input.collection_name), input.after_id);
  const collections = await profileReference.listCollections();
  return {
    exported_at: clock.now().toISOString(),
    email,
    profile,
    collection_names: collections.map(({ id }) => id),
  };
}
