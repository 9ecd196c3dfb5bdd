// A delivery is `{ contact_id, status, reason, attempt_count, due_at }`. Only a pending one has a
// `due_at`, so the single-field index on it is the queue.

import { chunk } from 'es-toolkit/array';
import { FINAL_STATUSES, getCountField } from '../../../domain/campaigns/deliveryStatus.js';
import { CHANNEL_FIELDS } from '../../../domain/contacts/channels.js';
import { countDocuments } from '../../contacts/contactQueries.js';
import { computeAddressHash } from '../../contacts/suppressions.js';

export const WRITE_BATCH_SIZE = 450;

/** Returns the id of a delivery to the contact's current address, or null when it has none. */
export function getDeliveryId(context, campaign, contact) {
  const address = contact[CHANNEL_FIELDS[campaign.channel].address];
  return address ? computeAddressHash(context, campaign.profile_id, address) : null;
}

export function buildPendingDelivery(now) {
  return { status: 'pending', reason: null, attempt_count: 0, due_at: now.toISOString() };
}

/** Calls `writeItem(transaction, item)` for every item, in transactions that check the lease. */
export async function writeInBatches(lease, items, writeItem) {
  for (const batch of chunk(items, WRITE_BATCH_SIZE)) {
    await lease.runTransaction((transaction) => {
      batch.forEach((item) => writeItem(transaction, item));
      lease.reportProgress(transaction, {});
    });
  }
}

export async function updateDeliveriesInStatus(lease, status, changes) {
  const { docs } = await lease.references.deliveries.where('status', '==', status).select().get();
  await writeInBatches(lease, docs, (transaction, snapshot) =>
    transaction.update(snapshot.ref, changes),
  );
}

/** Resolves to the campaign's count fields, as its deliveries show them. */
export async function countDeliveries({ references }) {
  const entries = FINAL_STATUSES.map(async (status) => [
    getCountField(status),
    await countDocuments(references.deliveries.where('status', '==', status)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Resolves to the earliest `due_at` as a Date, or to null when no delivery is pending. */
export async function findNextDueTime({ references }) {
  const { docs } = await references.deliveries
    .where('due_at', '>', '')
    .orderBy('due_at')
    .limit(1)
    .get();
  return docs.length === 0 ? null : new Date(docs[0].get('due_at'));
}
