import { buildUpdateData } from '../../server/records.js';
import { enqueueJob } from './jobs.js';
import { getCampaignReferences, requireCampaign } from './references.js';

/** Makes a scheduled campaign a draft again, or ends a sending one before its next claim. */
export async function stopCampaign(context, { input, profile }) {
  const ids = { profile_id: profile.id, campaign_id: input.campaign_id };
  const references = getCampaignReferences(context, ids);
  const status = await context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const [job, campaignSnapshot] = await transaction.getAll(references.job, references.campaign);
    const campaign = requireCampaign(campaignSnapshot);
    if (campaign.status === 'scheduled') {
      transaction.delete(references.job);
      transaction.update(
        references.campaign,
        buildUpdateData(now, { status: 'draft', scheduled_at: null }),
      );
      return 'draft';
    }
    if (campaign.status === 'sending') {
      const isWaiting = job.get('lease_id') === null;
      transaction.update(references.job, {
        is_stopped: true,
        ...(isWaiting && { run_at: now.toISOString() }),
      });
      transaction.update(references.campaign, buildUpdateData(now, { is_stopped: true }));
    }
    return campaign.status;
  });
  if (status === 'sending') await enqueueJob(context, ids);
  return { status };
}
