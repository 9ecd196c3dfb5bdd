import { findScheduleProblem, getEarliestSendTime } from '../../domain/campaigns/schedule.js';
import { AppError } from '../../domain/errors.js';
import { getCalendarDate } from '../../domain/time.js';
import { buildUpdateData } from '../../server/records.js';
import { createDailyLimitError } from './dailyLimit.js';
import { buildJob, enqueueJob } from './jobs.js';
import { loadEnvelope } from './loadEnvelope.js';
import { getCampaignReferences, requireCampaign } from './references.js';
import { requireNoBlockers } from './requireNoBlockers.js';
import { buildReview } from './reviewCampaign.js';

function resolveStartTime({ clock, smsHours }, { scheduledAt, channel, timeZone }) {
  const now = clock.now();
  const problem = scheduledAt && findScheduleProblem(scheduledAt, now);
  if (problem)
    throw new AppError(problem, `scheduled_at ${scheduledAt.toISOString()} is out of range`);
  return getEarliestSendTime(scheduledAt ?? now, { channel, timeZone, smsHours });
}

/** Starts or schedules the reviewed campaign. A repeated request changes nothing. */
export async function sendCampaign(context, request) {
  const { input, profile } = request;
  const { campaign, envelope } = await loadEnvelope(context, request);
  const isRepeat = ({ status, run_number }) =>
    status !== 'draft' || run_number !== input.run_number;
  if (isRepeat(campaign)) return { status: campaign.status };

  const review = await buildReview(context, { profile, campaign, envelope });
  if (review.review_hash !== input.review_hash) {
    throw new AppError('campaign_changed', 'review_hash does not match the message and recipients');
  }
  requireNoBlockers(review.blockers);

  const timeZone = profile.time_zone;
  const startTime = resolveStartTime(context, {
    scheduledAt: input.scheduled_at,
    channel: campaign.channel,
    timeZone,
  });
  const now = context.clock.now();
  const startsToday = getCalendarDate(startTime, timeZone) === getCalendarDate(now, timeZone);
  if (startsToday && review.recipient_count > review.remaining_count) {
    throw createDailyLimitError(review.recipient_count, review.remaining_count);
  }

  const isScheduled = startTime > now;
  const references = getCampaignReferences(context, envelope);
  const status = await context.firestore.runTransaction(async (transaction) => {
    const current = requireCampaign(await transaction.get(references.campaign));
    if (isRepeat(current)) return current.status;
    if (current.updated_at !== campaign.updated_at) {
      throw new AppError('campaign_changed', 'The campaign was edited during the request');
    }
    const changes = {
      status: isScheduled ? 'scheduled' : 'sending',
      scheduled_at: isScheduled ? startTime.toISOString() : null,
      hold_reason: null,
      run_number: current.run_number + 1,
      recipient_count: review.recipient_count,
    };
    transaction.update(references.campaign, buildUpdateData(now, changes));
    transaction.set(
      references.job,
      buildJob({ envelope, profile, startTime, recipientSource: 'list' }),
    );
    return changes.status;
  });
  if (!isScheduled) await enqueueJob(context, envelope);
  return { status };
}
