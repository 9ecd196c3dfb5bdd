import { Filter } from 'firebase-admin/firestore';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { CONTACT_SUMMARY, CONTACTS } from '../../domain/contacts/collections.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';
import { mergeSingleton } from './mergeSingleton.js';

export function getContactsReference({ firestore }, profileId) {
  return getCollectionReference(firestore, profileId, CONTACTS);
}

export function buildAddressQuery(context, { profileId, channel, address }) {
  return getContactsReference(context, profileId).where(
    CHANNEL_FIELDS[channel].address,
    '==',
    address,
  );
}

/**
 * Reads the contacts that have `target.address` in `transaction`. The query runs outside it, so that
 * it locks only those documents and not a range that a sending campaign also reads.
 */
export async function lockContactsWithAddress(context, transaction, target) {
  const { docs } = await buildAddressQuery(context, target).select().get();
  if (docs.length === 0) return [];
  const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
  return snapshots
    .map((snapshot) => parseRecord(CONTACTS, snapshot))
    .filter((contact) => contact?.[CHANNEL_FIELDS[target.channel].address] === target.address);
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

export async function refreshConsentedCount(context, profileId) {
  const channelFilters = Object.values(CHANNEL_FIELDS).map(({ consent, optOut }) =>
    Filter.and(Filter.where(consent, '==', true), Filter.where(optOut, '==', false)),
  );
  const query = getContactsReference(context, profileId).where(Filter.or(...channelFilters));
  await mergeSingleton(context, profileId, CONTACT_SUMMARY, {
    consented_count: await countDocuments(query),
  });
}
