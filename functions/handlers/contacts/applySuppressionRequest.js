import { buildTombstoneData } from '../../server/records.js';
import { buildAddressQuery } from './contactQueries.js';
import { getSuppressionReference, storeOptOut } from './suppressions.js';

/** Someone whom the campaign knew before the office did stays in the campaign's audience. */
async function markOfficeOnly(context, target, createdAt) {
  const { docs } = await buildAddressQuery(context, target).get();
  const isCampaignContact = docs.some(
    (snapshot) =>
      snapshot.get('scopes')?.includes('campaign') && snapshot.get('created_at') <= createdAt,
  );
  if (isCampaignContact) return;
  await getSuppressionReference(context, target.profileId, target.address).set(
    { is_office_only: true },
    { merge: true },
  );
}

/** Stores the suppression that a device requested, then erases the request and its address. */
export async function applySuppressionRequest(context, { data: snapshot, params }) {
  const { profileId, id } = params;
  const {
    reason,
    channel,
    address,
    created_at: createdAt,
  } = (await snapshot.ref.get()).data() ?? {};
  // The trigger can run again after the request, or its account, was erased.
  if (!address || !channel) return;
  const target = { profileId, channel, address };
  if (reason === 'office_only') await markOfficeOnly(context, target, createdAt);
  else await storeOptOut(context, { ...target, source: 'owner' });
  await snapshot.ref.set(buildTombstoneData({ id, profileId, now: context.clock.now() }));
}
