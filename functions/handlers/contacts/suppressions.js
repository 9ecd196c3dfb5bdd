// A suppression is `{ opt_out_source, opted_out_at, is_office_only }` under a keyed hash of the
// address, so it outlives a deleted or re-imported contact and holds no personal data.

import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { computeKeyedHash } from '../../server/keyedHash.js';
import { buildUpdateData, getProfileReference, readProfile } from '../../server/records.js';
import {
  countDocuments,
  getContactsReference,
  lockContactsWithAddress,
  readDocuments,
  refreshConsentedCount,
} from './contactQueries.js';

export function computeAddressHash({ config }, profileId, address) {
  return computeKeyedHash(config, 'address', profileId, address.toLowerCase()).slice(0, 32);
}

export function getSuppressionsReference({ firestore }, profileId) {
  return getProfileReference(firestore, profileId).collection('suppressions');
}

export function getSuppressionReference(context, profileId, address) {
  return getSuppressionsReference(context, profileId).doc(
    computeAddressHash(context, profileId, address),
  );
}

/** Resolves to `getSuppression(address)` for `addresses`. It reads those, or all if they are fewer. */
export async function loadSuppressions(context, profileId, addresses) {
  const collectionReference = getSuppressionsReference(context, profileId);
  const getReference = (address) => getSuppressionReference(context, profileId, address);
  const snapshots =
    addresses.length < (await countDocuments(collectionReference))
      ? await readDocuments(context, addresses.map(getReference))
      : (await collectionReference.get()).docs;
  const suppressionsByHash = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
  return (address) => suppressionsByHash.get(computeAddressHash(context, profileId, address));
}

/** `source` is 'link', 'sms_reply', 'owner' or 'import'; null clears the opt-out. */
export function buildOptOutData(source, now) {
  return { opt_out_source: source, opted_out_at: source && now.toISOString() };
}

/** Copies the stored suppression's state to the opt-out flag of every contact with the address. */
async function updateContactFlags(context, target, suppressionReference) {
  const { optOut } = CHANNEL_FIELDS[target.channel];
  const contactsReference = getContactsReference(context, target.profileId);
  const changedCount = await context.firestore.runTransaction(async (transaction) => {
    const isOptedOut = Boolean((await transaction.get(suppressionReference)).get('opt_out_source'));
    const contacts = await lockContactsWithAddress(context, transaction, target);
    const staleContacts = contacts.filter((contact) => contact[optOut] !== isOptedOut);
    const data = buildUpdateData(context.clock.now(), { [optOut]: isOptedOut });
    staleContacts.forEach(({ id }) => transaction.update(contactsReference.doc(id), data));
    return staleContacts.length;
  });
  if (changedCount > 0) await refreshConsentedCount(context, target.profileId);
}

/**
 * Sets the opt-out source to `resolveSource(storedSource)`, and resolves to whether that changed it.
 * The suppression commits first and alone, because it is what stops a delivery.
 */
async function updateOptOut(context, target, resolveSource) {
  const { firestore, clock } = context;
  if ((await readProfile(firestore, target.profileId)) === null) return false;
  const reference = getSuppressionReference(context, target.profileId, target.address);
  const { source, isChanged } = await firestore.runTransaction(async (transaction) => {
    const storedSource = (await transaction.get(reference)).get('opt_out_source') ?? null;
    const newSource = resolveSource(storedSource);
    if (newSource !== storedSource)
      transaction.set(reference, buildOptOutData(newSource, clock.now()), { merge: true });
    return { source: newSource, isChanged: newSource !== storedSource };
  });
  if (isChanged || source !== null) await updateContactFlags(context, target, reference);
  return isChanged;
}

/** Suppresses `address` and marks every contact that has it. An earlier opt-out keeps its source. */
export function storeOptOut(context, { source, ...target }) {
  return updateOptOut(context, target, (storedSource) => storedSource ?? source);
}

/** Clears an opt-out that came from `source`. It grants no consent that the contact lacked. */
export function clearOptOut(context, { source, ...target }) {
  return updateOptOut(context, target, (storedSource) =>
    storedSource === source ? null : storedSource,
  );
}
