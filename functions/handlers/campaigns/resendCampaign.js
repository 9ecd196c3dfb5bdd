import { getCountField } from '../../domain/campaigns/deliveryStatus.js';
import { findMessageBlockers } from '../../domain/campaigns/findSendBlockers.js';
import { buildUpdateData } from '../../server/records.js';
import { createDailyLimitError, readRemainingCount, reserveMessages } from './dailyLimit.js';
import { buildJob, enqueueJob } from './jobs.js';
import { loadEnvelope } from './loadEnvelope.js';
import { getCampaignReferences, requireCampaign } from './references.js';
import { requireNoBlockers } from './requireNoBlockers.js';
import { requireSenderNumber } from './smsRoutes.js';

/** Sends a finished campaign to the recipients in `delivery_status` alone. */
export async function resendCampaign(context, request) {
  const { input, profile } = request;
  const { envelope } = await loadEnvelope(context, request);
  const { channel } = envelope.message;
  if (channel === 'sms') requireSenderNumber(context, profile);
  // The footer is rebuilt from settings that may have changed since the first send.
  requireNoBlockers(findMessageBlockers({ message: envelope.message, recipients: [], profile }));
  const references = getCampaignReferences(context, envelope);
  const countField = getCountField(input.delivery_status);
  const remainingCount = await readRemainingCount(context, profile, channel);

  await context.firestore.runTransaction(async (transaction) => {
    const campaign = requireCampaign(await transaction.get(references.campaign));
    const messageCount = campaign[countField];
    if (
      campaign.finished_at === null ||
      campaign.run_number !== input.run_number ||
      messageCount === 0
    )
      return;
    if (!(await reserveMessages(context, transaction, { profile, channel, messageCount }))) {
      throw createDailyLimitError(messageCount, remainingCount);
    }
    const now = context.clock.now();
    const job = buildJob({
      envelope,
      profile,
      startTime: now,
      recipientSource: input.delivery_status,
    });
    const changes = {
      status: 'sending',
      finished_at: null,
      is_stopped: false,
      run_number: campaign.run_number + 1,
      [countField]: 0,
    };
    transaction.set(references.job, { ...job, is_limit_reserved: true });
    transaction.update(references.campaign, buildUpdateData(now, changes));
  });
  await enqueueJob(context, envelope);
  return {};
}
