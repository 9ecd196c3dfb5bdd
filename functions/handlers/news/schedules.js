// news_schedules holds the time of each profile's next refresh. The scheduled job only hands the
// due profiles to the task queue, so the refreshes scale out over many instances.

import { chunk } from 'es-toolkit/array';
import pMap from 'p-map';
import { MINUTE_MS } from '../../domain/time.js';

export const SCHEDULES_COLLECTION = 'news_schedules';
export const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
export const PROFILES_PER_TASK = 50;
// At one run a minute, this refreshes 300,000 profiles in REFRESH_INTERVAL_MS.
const MAX_PROFILES_PER_RUN = 10_000;
const ENQUEUE_CONCURRENCY = 10;
const ENROLLMENT_WINDOW_MS = 10 * MINUTE_MS;

export function getScheduleReference(firestore, profileId) {
  return firestore.collection(SCHEDULES_COLLECTION).doc(profileId);
}

export async function scheduleRefresh({ firestore, clock }, profileIds, delayMs) {
  const dueAt = new Date(clock.now().getTime() + delayMs).toISOString();
  const batch = firestore.batch();
  for (const profileId of profileIds) {
    batch.set(getScheduleReference(firestore, profileId), { profile_id: profileId, due_at: dueAt });
  }
  await batch.commit();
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
    ...docs.map(({ id }) => getScheduleReference(firestore, id)),
  );
  const profileIds = schedules.filter(({ exists }) => !exists).map(({ id }) => id);
  await scheduleRefresh(context, profileIds, 0);
}

/** The scheduled job. */
export async function enqueueDueRefreshes(context) {
  const { firestore, clock, taskQueue } = context;
  await enrollNewProfiles(context);
  const { docs } = await firestore
    .collection(SCHEDULES_COLLECTION)
    .where('due_at', '<=', clock.now().toISOString())
    .select()
    .limit(MAX_PROFILES_PER_RUN)
    .get();

  async function enqueueBatch(profileIds) {
    // Rescheduling comes first, because the task may set an earlier time.
    await scheduleRefresh(context, profileIds, REFRESH_INTERVAL_MS);
    await taskQueue.enqueue('refreshNewsBatch', { profile_ids: profileIds });
  }
  const dueIds = docs.map(({ id }) => id);
  await pMap(chunk(dueIds, PROFILES_PER_TASK), enqueueBatch, {
    concurrency: ENQUEUE_CONCURRENCY,
    stopOnError: false,
  });
}
