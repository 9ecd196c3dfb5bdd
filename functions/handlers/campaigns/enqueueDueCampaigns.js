import { enqueueJob } from './jobs.js';
import { CAMPAIGN_JOBS } from './references.js';

const MAX_JOB_COUNT = 500;

/** Enqueues the jobs whose schedule or retry is due, or whose lease has expired; oldest first. */
export async function enqueueDueCampaigns(context) {
  const { docs } = await context.firestore
    .collection(CAMPAIGN_JOBS)
    .where('run_at', '<=', context.clock.now().toISOString())
    .orderBy('run_at')
    .select('profile_id', 'campaign_id')
    .limit(MAX_JOB_COUNT)
    .get();
  await Promise.all(docs.map((snapshot) => enqueueJob(context, snapshot.data())));
}
