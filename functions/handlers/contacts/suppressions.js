// A suppression is `{ opt_out_source, opted_out_at, is_office_only }` under a keyed hash of the
// address, so it outlives a deleted or re-imported contact and holds no personal data.

import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { computeKeyedHash } from '../../server/keyedHash.js';
import { buildUpdateData, getProfileReference } from '../../server/records.js';
import { buildAddressQuery, refreshConsentedCount } from './contactQueries.js';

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

/** Reads all of a profile's suppressions, and resolves to `getSuppression(address)`. */
export async function loadSuppressions(context, profileId) {
  const { docs } = await getSuppressionsReference(context, profileId).get();
  const suppressionsByHash = new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  return (address) => suppressionsByHash.get(computeAddressHash(context, profileId, address));
}

/** `source` is 'link', 'sms_reply', 'owner' or 'import'; null clears the opt-out. */
export function buildOptOutData(source, now) {
  return { opt_out_source: source, opted_out_at: source && now.toISOString() };
}

/** Sets the opt-out source to `resolveSource(storedSource)`. Resolves to whether that changed it. */
async function updateOptOut(context, { profileId, channel, address }, resolveSource) {
  const { firestore, clock } = context;
  const reference = getSuppressionReference(context, profileId, address);
  const { optOut } = CHANNEL_FIELDS[channel];
  const isChanged = await firestore.runTransaction(async (transaction) => {
    const [profile, suppression] = await transaction.getAll(
      getProfileReference(firestore, profileId),
      reference,
    );
    if (!profile.exists) return false;
    const storedSource = suppression.get('opt_out_source') ?? null;
    const source = resolveSource(storedSource);
    if (source === null && storedSource === null) return false;
    const { docs } = await transaction.get(
      buildAddressQuery(context, { profileId, channel, address }),
    );
    const isOptedOut = source !== null;
    for (const contact of docs.filter((snapshot) => snapshot.get(optOut) !== isOptedOut)) {
      transaction.update(contact.ref, buildUpdateData(clock.now(), { [optOut]: isOptedOut }));
    }
    if (source === storedSource) return false;
    transaction.set(reference, buildOptOutData(source, clock.now()), { merge: true });
    return true;
  });
  if (isChanged) await refreshConsentedCount(context, profileId);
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
