import { DAY_MS } from '../../domain/time.js';
import { computeKeyedHash } from '../../server/keyedHash.js';
import { getProfileReference } from '../../server/records.js';

export const CLAIMS_COLLECTION = 'notification_claims';
const CLAIM_LIFETIME_MS = 90 * DAY_MS;

/** Resolves to the notification's id, or to null when the event has notified or the account is gone. */
export function claimEvent({ firestore, clock, config }, { profileId, type, eventKey }) {
  const id = computeKeyedHash(config, 'notification', type, eventKey).slice(0, 32);
  const profileReference = getProfileReference(firestore, profileId);
  const claimReference = profileReference.collection(CLAIMS_COLLECTION).doc(id);
  return firestore.runTransaction(async (transaction) => {
    const [profile, claim] = await transaction.getAll(profileReference, claimReference);
    if (!profile.exists || claim.exists) return null;
    transaction.create(claimReference, {
      expires_at: new Date(clock.now().getTime() + CLAIM_LIFETIME_MS),
    });
    return id;
  });
}
