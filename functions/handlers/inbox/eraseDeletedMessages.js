import { INBOX_MESSAGES } from '../../domain/inbox/collections.js';
import { buildTombstoneData } from '../../server/records.js';

const MAX_BATCH_SIZE = 200;

/** Replaces each message whose `erase_at` has passed with a tombstone. */
export async function eraseDeletedMessages({ firestore, clock }) {
  const now = clock.now();
  const { docs } = await firestore
    .collectionGroup(INBOX_MESSAGES.name)
    .where('erase_at', '<=', now.toISOString())
    .select()
    .limit(MAX_BATCH_SIZE)
    .get();
  if (docs.length === 0) return;

  const batch = firestore.batch();
  for (const { id, ref } of docs) {
    batch.set(ref, buildTombstoneData({ id, profileId: ref.parent.parent.id, now }));
  }
  await batch.commit();
}
