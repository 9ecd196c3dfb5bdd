import { FieldPath } from 'firebase-admin/firestore';
import { CAMPAIGNS } from '../../domain/campaigns/collections.js';
import { getProfileReference } from '../../server/records.js';
import { getCampaignReferences } from '../campaigns/references.js';

const MAX_PAGE_RECORD_COUNT = 2000;
// A function's response is limited to 32 MB, and one record can take 1 MB.
const MAX_RESPONSE_CHARACTERS = 4_000_000;

/** `nextAfterId` is null on the last page. */
async function readPage(collectionReference, { afterId, maxCharacters }) {
  const ordered = collectionReference.orderBy(FieldPath.documentId()).limit(MAX_PAGE_RECORD_COUNT);
  const records = [];
  let readCount = 0;
  let characterCount = 0;
  for await (const snapshot of (afterId ? ordered.startAfter(afterId) : ordered).stream()) {
    const { synced_at, expires_at, ...data } = snapshot.data();
    if (!data.is_deleted) records.push({ id: snapshot.id, ...data });
    readCount += 1;
    characterCount += JSON.stringify(data).length;
    if (readCount === MAX_PAGE_RECORD_COUNT || characterCount > maxCharacters) {
      return { records, characterCount, nextAfterId: snapshot.id };
    }
  }
  return { records, characterCount, nextAfterId: null };
}

/** Returns the paths, relative to the profile, of its collections and its campaigns' deliveries. */
async function listCollectionPaths(context, profileReference) {
  const [collections, campaigns] = await Promise.all([
    profileReference.listCollections(),
    profileReference.collection(CAMPAIGNS.name).listDocuments(),
  ]);
  const getDeliveries = ({ id }) =>
    getCampaignReferences(context, { profile_id: profileReference.id, campaign_id: id }).deliveries;
  return [...collections, ...campaigns.map(getDeliveries)].map(({ path }) =>
    path.slice(`${profileReference.path}/`.length),
  );
}

/**
 * Returns the first records of each collection by path, as many as fit one response, and
 * `next_pages`: the input that continues each incomplete collection.
 */
async function readFirstPages(context, profileReference) {
  const result = { next_pages: [] };
  let remainingCharacters = MAX_RESPONSE_CHARACTERS;
  for (const path of await listCollectionPaths(context, profileReference)) {
    if (remainingCharacters <= 0) {
      result[path] = [];
      result.next_pages.push({ collection_path: path, after_id: null });
      continue;
    }
    const page = await readPage(profileReference.collection(path), {
      maxCharacters: remainingCharacters,
    });
    result[path] = page.records;
    if (page.nextAfterId !== null) {
      result.next_pages.push({ collection_path: path, after_id: page.nextAfterId });
    }
    remainingCharacters -= page.characterCount;
  }
  return result;
}

/** Returns one page of `collection_path` or, without one, the profile and each collection's first page. */
export async function exportAccount(context, { input, profile, email }) {
  const profileReference = getProfileReference(context.firestore, profile.id);
  if (input.collection_path) {
    const page = await readPage(profileReference.collection(input.collection_path), {
      afterId: input.after_id,
      maxCharacters: MAX_RESPONSE_CHARACTERS,
    });
    return { records: page.records, next_after_id: page.nextAfterId };
  }
  return {
    exported_at: context.clock.now().toISOString(),
    email,
    profile,
    ...(await readFirstPages(context, profileReference)),
  };
}
