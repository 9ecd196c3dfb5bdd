import { buildUpdateData, getProfileReference, readProfile } from '../../server/records.js';
import { publishCampaignEnd } from '../page/publishCampaignEnd.js';

/**
 * Sets the role, and the office and dates that change with it, in one write. It is idempotent. The
 * published page changes only if the race has ended early.
 */
export async function updateRole(context, { input, uid }) {
  const { firestore, clock } = context;
  await getProfileReference(firestore, uid).update(buildUpdateData(clock.now(), input));
  if (input.election_date) await publishCampaignEnd(context, uid);
  return { profile: await readProfile(firestore, uid) };
}
