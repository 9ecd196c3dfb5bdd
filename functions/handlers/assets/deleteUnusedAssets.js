// Mark and sweep: one run notes when it found an asset unused, and a later run deletes the asset.

import { difference, union } from 'es-toolkit/array';
import { listUsedAssetIds, UNUSED_ASSET_LIFETIME_MS } from '../../domain/brand/assetUsage.js';
import { ASSETS, BRAND_KIT } from '../../domain/brand/collections.js';
import { DESIGNS } from '../../domain/designs/collections.js';
import { getPageImageIds } from '../../domain/page/pageImages.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { getCollectionReference, getProfileReference, parseRecord } from '../../server/records.js';
import { parseSnapshot, readPageState } from '../page/publishedPages.js';
import { PAGE_VERSIONS } from '../page/versions.js';

/** Its one document has `marks`, a list of `{ asset_id, unused_since }`. */
const UNUSED_ASSETS = 'unused_assets';

/** Deleted documents, of up to 1 MiB each, count toward a Firestore transaction's 10 MiB. */
export const DELETE_BATCH_SIZE = 8;

function listPublishedAssetIds(publication) {
  const snapshot = parseSnapshot(publication);
  if (snapshot === null) return [];
  return Object.values(getPageImageIds(snapshot, publication.share_image_id)).filter(Boolean);
}

async function readUsedAssetIds(firestore, transaction, profileId) {
  async function readRecords(collection) {
    const { docs } = await transaction.get(
      getCollectionReference(firestore, profileId, collection),
    );
    return docs.map((document) => parseRecord(collection, document)).filter(Boolean);
  }
  const [designs, brandKits, { page, publication }, versions] = await Promise.all([
    readRecords(DESIGNS),
    readRecords(BRAND_KIT),
    readPageState(firestore, transaction, profileId),
    transaction.get(getProfileReference(firestore, profileId).collection(PAGE_VERSIONS)),
  ]);
  return union(
    listUsedAssetIds({ designs, brandKits, pages: page ? [page] : [] }),
    [publication, ...versions.docs.map((version) => version.data())].flatMap(listPublishedAssetIds),
  );
}

/** Updates the marks and deletes up to DELETE_BATCH_SIZE assets whose mark has expired. */
function deleteExpiredBatch({ firestore, clock }, uid) {
  const assets = getCollectionReference(firestore, uid, ASSETS);
  const marksReference = getProfileReference(firestore, uid)
    .collection(UNUSED_ASSETS)
    .doc(SINGLETON_ID);

  return firestore.runTransaction(async (transaction) => {
    const [usedIds, { docs: assetDocuments }, marksDocument] = await Promise.all([
      readUsedAssetIds(firestore, transaction, uid),
      transaction.get(assets.select()),
      transaction.get(marksReference),
    ]);
    const now = clock.now();
    const storedIds = assetDocuments.map(({ id }) => id);
    const earlierMarks = new Map(marksDocument.get('marks')?.map((mark) => [mark.asset_id, mark]));
    const marks = difference(storedIds, usedIds).map(
      (id) => earlierMarks.get(id) ?? { asset_id: id, unused_since: now.toISOString() },
    );
    const expiredMarks = marks
      .filter(({ unused_since }) => now - Date.parse(unused_since) >= UNUSED_ASSET_LIFETIME_MS)
      .slice(0, DELETE_BATCH_SIZE);
    const expiredIds = expiredMarks.map(({ asset_id }) => asset_id);

    expiredIds.forEach((id) => transaction.delete(assets.doc(id)));
    transaction.set(marksReference, { marks: difference(marks, expiredMarks) });
    return {
      deletedCount: expiredIds.length,
      storedIds: difference(storedIds, expiredIds),
      usedIds,
    };
  });
}

/** Resolves to the `stored_ids` of the remaining assets, and the `used_ids` that records refer to. */
export async function deleteUnusedAssets(context, { uid }) {
  let result;
  do {
    result = await deleteExpiredBatch(context, uid);
  } while (result.deletedCount === DELETE_BATCH_SIZE);
  return { stored_ids: result.storedIds, used_ids: result.usedIds };
}
