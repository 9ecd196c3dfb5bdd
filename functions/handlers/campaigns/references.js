// A job exists while a campaign is scheduled or sending. Its `run_at` is the time from which a worker
// may take it: the schedule, the next retry, or the end of the current worker's lease.

import { CAMPAIGNS } from '../../domain/campaigns/collections.js';
import { AppError } from '../../domain/errors.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';

export const CAMPAIGN_JOBS = 'campaign_jobs';

export function getCampaignReferences({ firestore }, { profile_id, campaign_id }) {
  const campaign = getCollectionReference(firestore, profile_id, CAMPAIGNS).doc(campaign_id);
  return {
    campaign,
    /** A delivery's id is the keyed hash of its address, which is also its suppression's id. */
    deliveries: campaign.collection('deliveries'),
    job: firestore.collection(CAMPAIGN_JOBS).doc(`${profile_id}_${campaign_id}`),
  };
}

export function requireCampaign(snapshot) {
  const campaign = parseRecord(CAMPAIGNS, snapshot);
  if (campaign === null)
    throw new AppError('campaign_missing', `Campaign ${snapshot.id} does not exist`);
  return campaign;
}

/** A failure only delays the job, because the scheduled function enqueues every due job. */
export async function enqueueJob({ taskQueue, logger }, { profile_id, campaign_id }) {
  try {
    await taskQueue.enqueue('deliverCampaign', { profile_id, campaign_id });
  } catch (error) {
    logger.error('Enqueueing deliverCampaign failed', { campaign_id, code: error.code });
  }
}
