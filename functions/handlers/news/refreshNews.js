import pMap from 'p-map';
import { MINUTE_MS } from '../../domain/time.js';
import { readProfile } from '../../server/records.js';
import { deliverFeed } from './deliverFeed.js';
import { createFeedLoader } from './feedCache.js';
import { pruneArticles } from './pruneArticles.js';
import { syncSources } from './syncSources.js';

export const SCHEDULES_COLLECTION = 'news_schedules';
export const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
export const MANUAL_MAX_AGE_MS = MINUTE_MS;
const SCHEDULED_MAX_AGE_MS = 15 * MINUTE_MS;
const ENROLLMENT_WINDOW_MS = 10 * MINUTE_MS;
const MAX_REPLACEMENT_ROUNDS = 4;
const MAX_PROFILES_PER_RUN = 300;
const PROFILE_CONCURRENCY = 10;

/** Each feed is delivered as it arrives, so a slow one delays no other. */
async function refreshProfile(context, profile, loadFeed) {
  const refreshSource = async (source) => {
    const status = await deliverFeed(context, {
      profile,
      source,
      feed: await loadFeed(source.url),
    });
    // Another process is fetching this feed for the first time.
    if (status === 'pending') await scheduleRefresh(context, profile.id, MINUTE_MS);
    return { isSelectionStale: (status === 'dead') !== (source.status === 'dead') };
  };
  for (let round = 0; round < MAX_REPLACEMENT_ROUNDS; round += 1) {
    const sources = (await syncSources(context, profile)).filter((source) => !source.is_muted);
    const results = await pMap(sources, refreshSource, { stopOnError: false });
    if (!results.some(({ isSelectionStale }) => isSelectionStale)) return;
  }
}

function scheduleRefresh({ firestore, clock }, profileId, delayMs) {
  const dueAt = new Date(clock.now().getTime() + delayMs).toISOString();
  return firestore
    .collection(SCHEDULES_COLLECTION)
    .doc(profileId)
    .set({ profile_id: profileId, due_at: dueAt });
}

/** Pull-to-refresh. */
export async function refreshNews(context, { profile }) {
  await scheduleRefresh(context, profile.id, REFRESH_INTERVAL_MS);
  await refreshProfile(
    context,
    profile,
    createFeedLoader(context, { maxAgeMs: MANUAL_MAX_AGE_MS }),
  );
  return {};
}

/** Gives new profiles a schedule, so that news arrives without the user opening the News tab. */
async function enrollNewProfiles(context) {
  const { firestore, clock } = context;
  const createdAfter = new Date(clock.now().getTime() - ENROLLMENT_WINDOW_MS).toISOString();
  const { docs } = await firestore
    .collection('profiles')
    .where('created_at', '>', createdAfter)
    .select()
    .get();
  if (docs.length === 0) return;
  const schedules = await firestore.getAll(
    ...docs.map(({ id }) => firestore.collection(SCHEDULES_COLLECTION).doc(id)),
  );
  await Promise.all(
    schedules.filter(({ exists }) => !exists).map(({ id }) => scheduleRefresh(context, id, 0)),
  );
}

/** The scheduled job. */
export async function refreshDueProfiles(context) {
  const { firestore, clock } = context;
  await enrollNewProfiles(context);
  const { docs } = await firestore
    .collection(SCHEDULES_COLLECTION)
    .where('due_at', '<=', clock.now().toISOString())
    .limit(MAX_PROFILES_PER_RUN)
    .get();
  // Rescheduling first keeps the next run, which may overlap this one, off these profiles.
  await Promise.all(docs.map(({ id }) => scheduleRefresh(context, id, REFRESH_INTERVAL_MS)));

  const loadFeed = createFeedLoader(context, { maxAgeMs: SCHEDULED_MAX_AGE_MS });
  async function refreshScheduledProfile(schedule) {
    const profile = await readProfile(firestore, schedule.id);
    if (profile === null) return schedule.ref.delete();
    await refreshProfile(context, profile, loadFeed);
    return pruneArticles(context, profile.id);
  }
  await pMap(docs, refreshScheduledProfile, {
    concurrency: PROFILE_CONCURRENCY,
    stopOnError: false,
  });
}
