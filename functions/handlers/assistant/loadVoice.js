import { createHash } from 'node:crypto';
import QuickLRU from 'quick-lru';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { HOUR_MS } from '../../domain/time.js';
import { buildStyleProfiles, buildVoice } from '../../domain/voice/buildVoice.js';
import {
  MAX_RULE_COUNT,
  MAX_SAMPLE_COUNT,
  STYLE_RULES,
  STYLE_SAMPLES,
  VOICE_SETTINGS,
} from '../../domain/voice/collections.js';
import { getCollectionReference, queryRecords, readRecord } from '../../server/records.js';

const styleProfileCache = new QuickLRU({ maxSize: 10, maxAge: HOUR_MS });

/** The key is a digest of `samples`, so any change to a sample misses the cache. */
function getStyleProfiles(samples) {
  const key = createHash('sha256').update(JSON.stringify(samples)).digest('hex');
  const styleProfiles = styleProfileCache.get(key) ?? buildStyleProfiles(samples);
  styleProfileCache.set(key, styleProfiles);
  return styleProfiles;
}

/** Derives the voice from the current records, so a deleted sample or rule leaves no trace. */
export async function loadVoice({ firestore }, profile) {
  // Tombstones have no created_at, so the ordering excludes them.
  const queryNewest = (collection, limit) =>
    queryRecords(
      collection,
      getCollectionReference(firestore, profile.id, collection)
        .orderBy('created_at', 'desc')
        .limit(limit),
    );
  const [samples, rules, settings] = await Promise.all([
    queryNewest(STYLE_SAMPLES, MAX_SAMPLE_COUNT),
    queryNewest(STYLE_RULES, MAX_RULE_COUNT),
    readRecord(firestore, profile.id, VOICE_SETTINGS, SINGLETON_ID),
  ]);
  return buildVoice({
    samples,
    rules,
    settings,
    profile,
    styleProfiles: getStyleProfiles(samples),
  });
}
