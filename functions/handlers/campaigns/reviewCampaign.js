import { getDailyLimit } from '../../domain/campaigns/collections.js';
import { findSendBlockers } from '../../domain/campaigns/findSendBlockers.js';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { computeContentHash } from '../../domain/hash.js';
import { readRemainingCount } from './dailyLimit.js';
import { loadAudience } from './loadAudience.js';
import { loadEnvelope } from './loadEnvelope.js';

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
