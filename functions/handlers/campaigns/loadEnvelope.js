import { BRAND_KIT } from '../../domain/brand/collections.js';
import { buildMessage } from '../../domain/campaigns/buildMessage.js';
import { SENDER_SETTINGS } from '../../domain/campaigns/collections.js';
import { PUBLIC_PAGE } from '../../domain/page/collections.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { readRecord } from '../../server/records.js';
import { getCampaignReferences, requireCampaign } from './references.js';
import { getSenderNumber } from './smsRoutes.js';

/**
 * Resolves to the `campaign` of a callable's request, the `senderSettings` and the `envelope`, which
 * is `{ profile_id, campaign_id, message, reply_to, sender_number }`: all but the recipients.
 */
export async function loadEnvelope(context, { input, profile, email }) {
  const ids = { profile_id: profile.id, campaign_id: input.campaign_id };
  const readSingleton = async (collection) =>
    (await readRecord(context.firestore, profile.id, collection, SINGLETON_ID)) ??
    collection.defaults;
  const [campaignSnapshot, page, brandKit, senderSettings] = await Promise.all([
    getCampaignReferences(context, ids).campaign.get(),
    ...[PUBLIC_PAGE, BRAND_KIT, SENDER_SETTINGS].map(readSingleton),
  ]);
  const campaign = requireCampaign(campaignSnapshot);
  const message = buildMessage({ campaign, profile, page, brandKit, senderSettings });
  const envelope = {
    ...ids,
    message,
    reply_to: email,
    sender_number: getSenderNumber(context, profile),
  };
  return { campaign, envelope, senderSettings };
}
