import { ARTICLES } from '../../domain/news/collections.js';
import { ARTICLE_LIFETIME_MS } from '../../domain/news/limits.js';
import { DAY_MS } from '../../domain/time.js';
import { buildTombstoneData, getCollectionReference } from '../../server/records.js';

const MAX_PRUNED_COUNT = 500;
// Devices learn of a deletion from its tombstone, which Firestore removes after this time.
const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;

/** Deletes old articles. Mentions stay, and so do recently opened articles, which Health counts. */
export async function pruneArticles({ firestore, clock }, profileId) {
  const now = clock.now();
  const cutoff = new Date(now.getTime() - ARTICLE_LIFETIME_MS).toISOString();
  const expiresAt = new Date(now.getTime() + TOMBSTONE_LIFETIME_MS);
  const oldArticles = getCollectionReference(firestore, profileId, ARTICLES)
    .where('is_mention', '==', false)
    .where('published_at', '<', cutoff)
    .select('opened_at')
    .limit(MAX_PRUNED_COUNT);
  const { docs } = await oldArticles.get();
  const prunedSnapshots = docs.filter((snapshot) => (snapshot.get('opened_at') ?? '') < cutoff);
  if (prunedSnapshots.length === 0) return;

  const batch = firestore.batch();
  for (const { id, ref } of prunedSnapshots) {
    batch.set(ref, { ...buildTombstoneData({ id, profileId, now }), expires_at: expiresAt });
  }
  await batch.commit();
}
