import { BRAND_KIT } from '../../domain/brand/collections.js';
import { buildMessage } from '../../domain/campaigns/buildMessage.js';
import { getDailyLimit, SENDER_SETTINGS } from '../../domain/campaigns/collections.js';
import { findSendBlockers } from '../../domain/campaigns/findSendBlockers.js';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { computeContentHash } from '../../domain/hash.js';
import { PUBLIC_PAGE } from '../../domain/page/collections.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { readRecord } from '../../server/records.js';
import { readRemainingCount } from './dailyLimit.js';
import { loadAudience } from './loadAudience.js';
import { getCampaignReferences, requireCampaign } from './references.js';
import { getSenderNumber } from './smsRoutes.js';

/** Resolves to the `campaign` of a callable's request, its `envelope` and the `senderSettings`. */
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

/** `review_hash` covers the message and the recipients' addresses. */
export async function buildReview(context, { profile, campaign, envelope }) {
  const { message } = envelope;
  const [{ list, recipients, exclusionCounts }, remainingCount] = await Promise.all([
    loadAudience(context, profile, campaign),
    readRemainingCount(context, profile, campaign.channel),
  ]);
  const addresses = recipients
    .map((contact) => contact[CHANNEL_FIELDS[campaign.channel].address])
    .sort();
  const isSmsAvailable = envelope.sender_number !== null;
  return {
    review_hash: computeContentHash({ message, addresses }),
    message_hash: computeContentHash(message),
    run_number: campaign.run_number,
    recipient_count: recipients.length,
    exclusion_counts: exclusionCounts,
    blockers: findSendBlockers({
      message,
      list,
      recipients,
      profile,
      isSmsAvailable,
    }),
    daily_limit: getDailyLimit(profile, campaign.channel),
    remaining_count: remainingCount,
    sms_hours: context.smsHours,
  };
}

/** Resolves to what the confirmation shows. Only the server knows every suppression. */
export async function reviewCampaign(context, request) {
  return buildReview(context, {
    profile: request.profile,
    ...(await loadEnvelope(context, request)),
  });
}
