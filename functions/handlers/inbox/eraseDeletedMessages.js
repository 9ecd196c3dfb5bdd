import { INBOX_MESSAGES } from '../../domain/inbox/collections.js';
import { buildTombstoneData } from '../../server/records.js';

const MAX_BATCH_SIZE = 200;

/** Replaces each message whose `erase_at` has passed with a tombstone. */
export async function eraseDeletedMessages({ firestore, clock }) {
  const now = clock.now();
  const { docs: dueMessages } = await firestore
    .collectionGroup(INBOX_MESSAGES.name)
    .where('erase_at', '<=', now.toISOString())
    .select('erase_at')
    .limit(MAX_BATCH_SIZE)
    .get();
  if (dueMessages.length === 0) return;

  const references = dueMessages.map(({ ref }) => ref);
  await firestore.runTransaction(async (transaction) => {
    const messages = await transaction.getAll(...references, { fieldMask: ['erase_at'] });
    // Since the query, the owner may have restored a message or deleted the account.
    const isStillDue = (message, index) =>
      message.get('erase_at') === dueMessages[index].get('erase_at');
    for (const { id, ref } of messages.filter(isStillDue)) {
      transaction.set(ref, buildTombstoneData({ id, profileId: ref.parent.parent.id, now }));
    }
  });
}
