import { computeReviewHash } from '../../functions/domain/page/publication.js';
import { publishPage, readDraftState } from '../../functions/handlers/page/publishPage.js';

/** Returns the input that a device sends to publishPage after reviewing the stored records. */
export async function buildReviewInput({ firestore, clock }, profileId) {
  const now = clock.now();
  const { snapshot } = await firestore.runTransaction(
    (reader) => readDraftState({ firestore, reader, profileId }, now),
    { readOnly: true },
  );
  return { review_hash: computeReviewHash(snapshot), reviewed_at: now.toISOString() };
}

export async function seedPage(context, { profile }) {
  const input = await buildReviewInput(context, profile.id);
  await publishPage(context, { input, uid: profile.id });
}
