import { chunk, uniq } from 'es-toolkit/array';
import { Filter } from 'firebase-admin/firestore';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { CONTACT_SUMMARY, CONTACTS } from '../../domain/contacts/collections.js';
import { idSchema } from '../../server/callable.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';
import { mergeSingleton } from './mergeSingleton.js';

const READ_BATCH_SIZE = 1000;

/** The owner writes lists' and contacts' ids, and the rules cannot check that each names one document. */
export const isValidId = (id) => idSchema.safeParse(id).success;

export function getContactsReference({ firestore }, profileId) {
  return getCollectionReference(firestore, profileId, CONTACTS);
}

export async function readDocuments({ firestore }, references) {
  const snapshots = [];
  for (const batch of chunk(references, READ_BATCH_SIZE)) {
    snapshots.push(...(await firestore.getAll(...batch)));
  }
  return snapshots;
}

/** Resolves to those of the contacts with `contactIds` that exist. */
export async function readContacts(context, profileId, contactIds) {
  const contactsReference = getContactsReference(context, profileId);
  const references = uniq(contactIds)
    .filter(isValidId)
    .map((id) => contactsReference.doc(id));
  const snapshots = await readDocuments(context, references);
  return snapshots.map((snapshot) => parseRecord(CONTACTS, snapshot)).filter(Boolean);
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
