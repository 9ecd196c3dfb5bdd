import { pick } from 'es-toolkit/object';
import { AppError } from '../../domain/errors.js';
import { getNextTipTime } from '../../domain/notifications/schedule.js';
import { PROFILE } from '../../domain/profile/collections.js';
import { getNextResetDate } from '../../domain/profile/credits.js';
import { ROLE_TABLE } from '../../domain/roles/roleTable.js';
import { buildCreateData, getProfileReference, readProfile } from '../../server/records.js';

/** Idempotent: a second call returns the existing profile with its role and credits unchanged. */
export async function createProfile({ firestore, auth, clock }, { input, uid }) {
  const [user] = (await auth.getUsers([{ uid }])).users;
  if (!user?.emailVerified || user.disabled) {
    throw new AppError('unauthenticated', 'uid is not an enabled user with a verified email');
  }
  const now = clock.now();
  const reference = getProfileReference(firestore, uid);
  // The form keeps a date that was entered before the user chose another role.
  const { election_date, term_start_date, term_end_date, ...otherInput } = input;
  const values = {
    ...otherInput,
    ...pick(input, ROLE_TABLE[input.role].dateFields),
    user_id: uid,
    credits_reset_at: getNextResetDate(now),
    next_tip_at: getNextTipTime(now),
  };
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(
      reference,
      buildCreateData(PROFILE, { id: uid, profileId: uid, now }, values),
    );
  });
  return { profile: await readProfile(firestore, uid) };
}
