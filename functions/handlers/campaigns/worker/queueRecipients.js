import { MAX_OVERDUE_MS } from '../../../domain/campaigns/schedule.js';
import { reserveMessages } from '../dailyLimit.js';
import { loadAudience } from '../loadAudience.js';
import { buildPendingDelivery, getDeliveryId, writeInBatches } from './deliveries.js';
import { requeueDeliveries } from './requeueDeliveries.js';

function startSending(context, lease, { profile, messageCount }) {
  const { channel } = lease.campaign;
  return lease.runTransaction(async (transaction) => {
    if (!(await reserveMessages(context, transaction, { profile, channel, messageCount })))
      return false;
    transaction.update(lease.references.job, { is_limit_reserved: true });
    lease.reportProgress(transaction, { status: 'sending', recipient_count: messageCount });
    return true;
  });
}

/** Creates the missing deliveries, so an interrupted snapshot resumes. Resolves to their total count. */
async function createDeliveries(context, lease, recipients) {
  const { deliveries } = lease.references;
  const existingIds = new Set((await deliveries.select().get()).docs.map(({ id }) => id));
  const missingDeliveries = recipients
    .map((contact) => ({
      id: getDeliveryId(context, lease.campaign, contact),
      contactId: contact.id,
    }))
    .filter(({ id }) => !existingIds.has(id));
  const pendingDelivery = buildPendingDelivery(context.clock.now());
  await writeInBatches(lease, missingDeliveries, (transaction, { id, contactId }) =>
    transaction.set(deliveries.doc(id), { ...pendingDelivery, contact_id: contactId }),
  );
  return existingIds.size + new Set(missingDeliveries.map(({ id }) => id)).size;
}

function completeQueueing(lease, campaignChanges) {
  return lease.runTransaction((transaction) => {
    transaction.update(lease.references.job, { recipient_source: null });
    lease.reportProgress(transaction, campaignChanges);
  });
}

async function queueList(context, lease, profile) {
  const { job, campaign } = lease;
  const isOverdue =
    campaign.status === 'scheduled' &&
    context.clock.now() - new Date(campaign.scheduled_at) > MAX_OVERDUE_MS;
  if (isOverdue) return 'overdue';
  const { recipients } = await loadAudience(context, profile, campaign);
  if (!job.is_limit_reserved) {
    if (recipients.length === 0) return 'no_recipients';
    if (!(await startSending(context, lease, { profile, messageCount: recipients.length })))
      return 'daily_limit';
  }
  await completeQueueing(lease, {
    recipient_count: await createDeliveries(context, lease, recipients),
  });
  return null;
}

/** Makes each of the job's recipients a pending delivery. Resolves to a hold reason, or to null. */
export async function queueRecipients(context, lease, profile) {
  const source = lease.job.recipient_source;
  if (source === 'list') return queueList(context, lease, profile);
  if (source !== null) {
    await requeueDeliveries(context, lease, source);
    await completeQueueing(lease, {});
  }
  return null;
}
