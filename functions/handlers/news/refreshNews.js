import pMap from 'p-map';
import { MINUTE_MS } from '../../domain/time.js';
import { readProfile } from '../../server/records.js';
import { deliverFeed } from './deliverFeed.js';
import { createFeedLoader } from './feedCache.js';
import { pruneArticles } from './pruneArticles.js';
import { getScheduleReference, REFRESH_INTERVAL_MS, scheduleRefresh } from './schedules.js';
import { syncSources } from './syncSources.js';

export const MANUAL_MAX_AGE_MS = MINUTE_MS;
const SCHEDULED_MAX_AGE_MS = 15 * MINUTE_MS;
const MAX_REPLACEMENT_ROUNDS = 4;
const PROFILE_CONCURRENCY = 10;

/** Each feed is delivered as it arrives, so a slow one delays no other. */
async function refreshProfile(context, profile, loadFeed) {
  const refreshSource = async (source) => {
    const status = await deliverFeed(context, {
      profile,
      source,
      feed: await loadFeed(source.url),
    });
    // Another process claimed this feed's first fetch and has not finished it.
    if (status === 'pending') await scheduleRefresh(context, [profile.id], MINUTE_MS);
    return { isSelectionStale: (status === 'dead') !== (source.status === 'dead') };
  };
  for (let round = 0; round < MAX_REPLACEMENT_ROUNDS; round += 1) {
    const sources = (await syncSources(context, profile)).filter((source) => !source.is_muted);
    const results = await pMap(sources, refreshSource, { stopOnError: false });
    if (!results.some(({ isSelectionStale }) => isSelectionStale)) return;
  }
}

/** Pull-to-refresh. */
export async function refreshNews(context, { profile }) {
  await scheduleRefresh(context, [profile.id], REFRESH_INTERVAL_MS);
  await refreshProfile(
    context,
    profile,
    createFeedLoader(context, { maxAgeMs: MANUAL_MAX_AGE_MS }),
  );
  return {};
}

/** The task handler. Its profiles share one read of each feed. */
export async function refreshNewsBatch(context, { profile_ids: profileIds }) {
  const loadFeed = createFeedLoader(context, { maxAgeMs: SCHEDULED_MAX_AGE_MS });
  async function refreshScheduledProfile(profileId) {
    const profile = await readProfile(context.firestore, profileId);
    if (profile === null) return getScheduleReference(context.firestore, profileId).delete();
    await refreshProfile(context, profile, loadFeed);
    return pruneArticles(context, profileId);
  }
  await pMap(profileIds, refreshScheduledProfile, {
    concurrency: PROFILE_CONCURRENCY,
    stopOnError: false,
  });
}
