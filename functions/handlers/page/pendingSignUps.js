import { computeKeyedHash } from '../../server/keyedHash.js';

export const PENDING_SIGN_UPS = 'pending_sign_ups';

/** The id is a hash of `token`, so the database holds no working confirmation link. */
export function getPendingSignUpReference({ firestore, config }, token) {
  return firestore.collection(PENDING_SIGN_UPS).doc(computeKeyedHash(config, 'sign_up', token));
}
