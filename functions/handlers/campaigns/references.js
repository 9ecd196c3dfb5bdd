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
