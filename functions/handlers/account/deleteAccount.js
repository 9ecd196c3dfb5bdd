// Deletion is recorded first and every later step is idempotent, so the scheduled job can finish
// one that was interrupted.

import { MINUTE_MS } from '../../domain/time.js';
import { getProfileReference } from '../../server/records.js';

export const DELETION_RESUME_DELAY_MS = 6 * MINUTE_MS;
const DELETE_BATCH_SIZE = 100;
// At the default of 500, a user with 20,000 contacts waits a minute. BulkWriter backs off and
// retries when Firestore reports contention.
const DELETES_PER_SECOND = 4000;

const getDeletions = (firestore) => firestore.collection('account_deletions');

async function deleteOwnedDocuments(firestore, collectionName, profileId) {
  const query = firestore
    .collection(collectionName)
    .where('profile_id', '==', profileId)
    .select()
    .limit(DELETE_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await Promise.all(page.docs.map(({ ref }) => firestore.recursiveDelete(ref)));
  }
}

async function finishDeletion(context, profile) {
  const { auth, features, firestore } = context;
  // Unlike deleteUser, deleteUsers accepts a user who is already gone.
  const { errors } = await auth.deleteUsers([profile.id]);
  if (errors.length > 0) throw errors[0].error;
  for (const { deleteAccountData, profileOwnedCollections = [] } of features) {
    await deleteAccountData?.(context, { profile });
    for (const name of profileOwnedCollections)
      await deleteOwnedDocuments(firestore, name, profile.id);
  }
  const bulkWriter = firestore.bulkWriter({
    throttling: { initialOpsPerSecond: DELETES_PER_SECOND },
  });
  await firestore
    .recursiveDelete(getProfileReference(firestore, profile.id), bulkWriter)
    .finally(() => bulkWriter.close());
  await getDeletions(firestore).doc(profile.id).delete();
}

export async function deleteAccount(context, { profile }) {
  const { firestore, clock } = context;
  // Without the profile document, the rules and every callable refuse this account's devices.
  await firestore
    .batch()
    .set(getDeletions(firestore).doc(profile.id), { profile, started_at: clock.now() })
    .delete(getProfileReference(firestore, profile.id))
    .commit();
  await finishDeletion(context, profile);
  return {};
}

export async function resumeAccountDeletions(context) {
  const startedBefore = new Date(context.clock.now().getTime() - DELETION_RESUME_DELAY_MS);
  const { docs } = await getDeletions(context.firestore)
    .where('started_at', '<=', startedBefore)
    .get();
  await Promise.all(docs.map((deletion) => finishDeletion(context, deletion.get('profile'))));
}
