import { CAMPAIGNS } from '../../functions/domain/campaigns/collections.js';
import { buildJob } from '../../functions/handlers/campaigns/jobs.js';
import { loadAudience } from '../../functions/handlers/campaigns/loadAudience.js';
import { loadEnvelope } from '../../functions/handlers/campaigns/loadEnvelope.js';
import { getCampaignReferences } from '../../functions/handlers/campaigns/references.js';
import { computeAddressHash } from '../../functions/handlers/contacts/suppressions.js';
import { getCollectionReference, queryRecords } from '../../functions/server/records.js';

async function seedDeliveries(context, { profile, campaign, references }) {
  const { recipients } = await loadAudience(context, profile, campaign);
  const batch = context.firestore.batch();
  recipients.forEach((contact, index) => {
    const result =
      index < campaign.sent_count
        ? { status: 'sent', reason: null, attempt_count: 1 }
        : { status: 'failed', reason: 'server_busy', attempt_count: 3 };
    const reference = references.deliveries.doc(
      computeAddressHash(context, profile.id, contact.email),
    );
    batch.set(reference, { ...result, contact_id: contact.id, due_at: null });
  });
  await batch.commit();
}

/** Gives the scheduled sample campaign its job, and the one that can be sent again its deliveries. */
export async function seedReach(context, { profile, email }) {
  const campaigns = await queryRecords(
    CAMPAIGNS,
    getCollectionReference(context.firestore, profile.id, CAMPAIGNS),
  );
  for (const campaign of campaigns) {
    const references = getCampaignReferences(context, {
      profile_id: profile.id,
      campaign_id: campaign.id,
    });
    if (campaign.status === 'scheduled') {
      const { envelope } = await loadEnvelope(context, {
        input: { campaign_id: campaign.id },
        profile,
        email,
      });
      await references.job.set(
        buildJob({
          envelope,
          profile,
          startTime: new Date(campaign.scheduled_at),
          recipientSource: 'list',
        }),
      );
    }
    if (campaign.failed_count > 0) await seedDeliveries(context, { profile, campaign, references });
  }
}
