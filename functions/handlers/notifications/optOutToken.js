import { computeKeyedHash, isSameSecret } from '../../server/keyedHash.js';

export function createOptOutToken(config, profileId, type) {
  return [profileId, type, computeKeyedHash(config, 'notification_opt_out', profileId, type)].join(
    '.',
  );
}

/** Returns `{ profileId, type }`, or null unless this server issued `token`. */
export function parseOptOutToken(config, token) {
  const [profileId, type] = token.split('.');
  return isSameSecret(token, createOptOutToken(config, profileId, type))
    ? { profileId, type }
    : null;
}
