// Traits come from all samples. Their summary is stored, so only the first request after a sample
// changes reads them all. The collection is undeclared, which denies every client.

import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { DAY_MS } from '../../domain/time.js';
import { MAX_SAMPLE_COUNT, STYLE_SAMPLES } from '../../domain/voice/collections.js';
import { STYLE_SUMMARY_VERSION, summarizeSamples } from '../../domain/voice/summarizeSamples.js';
import { getCollectionReference, getProfileReference, queryRecords } from '../../server/records.js';

// Bounds how long a deleted sample's phrases are stored when no further request arrives.
const SUMMARY_TTL_MS = 7 * DAY_MS;

/** Resolves to the result of summarizeSamples for the current samples of `profileId`. */
export async function loadStyleSummary(firestore, profileId) {
  const samplesReference = getCollectionReference(firestore, profileId, STYLE_SAMPLES);
  const summaryReference = getProfileReference(firestore, profileId)
    .collection('style_summaries')
    .doc(SINGLETON_ID);
  // Tombstones have no created_at, so the ordering excludes them.
  const samplesQuery = samplesReference.orderBy('created_at', 'desc').limit(MAX_SAMPLE_COUNT);
  // Every write sets synced_at, a deletion's tombstone included. Concurrent writes can commit out
  // of synced_at order, so the sample count is part of the key too.
  const [lastWrites, countSnapshot, storedSummary] = await Promise.all([
    samplesReference.orderBy('synced_at', 'desc').limit(1).select().get(),
    samplesQuery.count().get(),
    summaryReference.get(),
  ]);
  if (lastWrites.empty) return summarizeSamples([]);

  const lastWriteTime = lastWrites.docs[0].updateTime.valueOf();
  const cacheKey = `${STYLE_SUMMARY_VERSION}/${lastWriteTime}/${countSnapshot.data().count}`;
  if (storedSummary.get('cache_key') === cacheKey) return storedSummary.get('summary');

  const summary = summarizeSamples(await queryRecords(STYLE_SAMPLES, samplesQuery));
  const expiresAt = new Date(storedSummary.readTime.toMillis() + SUMMARY_TTL_MS);
  await summaryReference.set({ cache_key: cacheKey, summary, expires_at: expiresAt });
  return summary;
}
