import { buildUpdateData, getProfileReference, readProfile } from '../../server/records.js';

/**
 * Sets the role, and the office and dates that change with it, in one write. It is idempotent and
 * touches no other record, so the published page stays as it is until its next publication.
 */
export async function updateRole({ firestore, clock }, { input, uid }) {
  await getProfileReference(firestore, uid).update(buildUpdateData(clock.now(), input));
  return { profile: await readProfile(firestore, uid) };
}
