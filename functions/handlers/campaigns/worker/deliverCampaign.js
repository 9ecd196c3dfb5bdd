import { getFinalCampaignStatus } from '../../../domain/campaigns/deliveryStatus.js';
import { buildUpdateData, readProfile } from '../../../server/records.js';
import { enqueueJob } from '../jobs.js';
import { acquireLease, LeaseLostError } from './acquireLease.js';
import { announceResult } from './announceResult.js';
import { countDeliveries, findNextDueTime, updateDeliveriesInStatus } from './deliveries.js';
import { flagUnknownAddresses } from './flagUnknownAddresses.js';
import { queueRecipients } from './queueRecipients.js';
import { getJobSendTime, sendDueDeliveries } from './sendDueDeliveries.js';

async function endJob(context, lease, changes) {
  await lease.runTransaction((transaction) => {
    transaction.delete(lease.references.job);
    transaction.update(lease.references.campaign, buildUpdateData(context.clock.now(), changes));
  });
  await announceResult(context, { ...lease.campaign, ...changes });
}

/** Releases the job until `dueTime`, or until the SMS hours that follow it. */
async function suspendJob(context, lease, { dueTime, counts }) {
  const now = context.clock.now();
  const isDue = await lease.runTransaction((transaction, { job }) => {
    const runTime = job.is_stopped
      ? now
      : getJobSendTime(context, job, dueTime > now ? dueTime : now);
    const resumesAt = runTime > now ? runTime.toISOString() : null;
    transaction.update(lease.references.job, { lease_id: null, run_at: runTime.toISOString() });
    transaction.update(
      lease.references.campaign,
      buildUpdateData(now, { ...counts, resumes_at: resumesAt }),
    );
    return resumesAt === null;
  });
  if (isDue) await enqueueJob(context, lease.job);
}

async function runJob(context, lease, profile) {
  const holdReason = await queueRecipients(context, lease, profile);
  if (holdReason) {
    return endJob(context, lease, {
      status: 'draft',
      hold_reason: holdReason,
      scheduled_at: null,
      is_stopped: false,
    });
  }
  // A claim that an earlier worker left behind may have been sent.
  await updateDeliveriesInStatus(lease, 'claimed', {
    status: 'unconfirmed',
    reason: 'interrupted',
  });
  await sendDueDeliveries(context, lease, profile);

  const isStopped = await lease.runTransaction((transaction, { job }) => job.is_stopped);
  if (isStopped)
    await updateDeliveriesInStatus(lease, 'pending', {
      status: 'stopped',
      reason: 'stopped',
      due_at: null,
    });
  const [dueTime, counts] = await Promise.all([findNextDueTime(lease), countDeliveries(lease)]);
  if (dueTime !== null) return suspendJob(context, lease, { dueTime, counts });
  await flagUnknownAddresses(context, lease, counts.sent_count);
  const finishedAt = context.clock.now().toISOString();
  return endJob(context, lease, {
    ...counts,
    status: getFinalCampaignStatus(counts),
    finished_at: finishedAt,
    resumes_at: null,
    is_stopped: isStopped,
  });
}

/** The task handler. It does nothing unless the job is due, so a task may be delivered twice. */
export async function deliverCampaign(context, ids) {
  const lease = await acquireLease(context, ids);
  if (lease === null) return;
  const profile = await readProfile(context.firestore, ids.profile_id);
  if (profile === null) {
    await lease.references.job.delete();
    return;
  }
  try {
    await runJob(context, lease, profile);
  } catch (error) {
    if (!(error instanceof LeaseLostError)) throw error;
    context.logger.info(error.message);
  }
}
