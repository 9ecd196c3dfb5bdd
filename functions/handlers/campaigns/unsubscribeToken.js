// The token carries the profile id and the address, encrypted and authenticated, so the link needs
// no stored record and shows no address in a log.

import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { attempt } from 'es-toolkit/util';
import { computeKeyedHash } from '../../server/keyedHash.js';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const deriveKey = (config) => Buffer.from(computeKeyedHash(config, 'unsubscribe_key'), 'hex');

export function buildUnsubscribeUrl(config, { profileId, email }) {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config), nonce);
  const parts = [
    nonce,
    cipher.update(JSON.stringify([profileId, email])),
    cipher.final(),
    cipher.getAuthTag(),
  ];
  return `${config.publicBaseUrl}/unsubscribe/${Buffer.concat(parts).toString('base64url')}`;
}

/** Returns `{ profileId, email }`, or null unless this server issued `token`. */
export function parseUnsubscribeToken(config, token) {
  const bytes = Buffer.from(token, 'base64url');
  if (bytes.length <= NONCE_LENGTH + TAG_LENGTH) return null;
  const decipher = createDecipheriv(ALGORITHM, deriveKey(config), bytes.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  const plaintext = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
  const [authenticationError] = attempt(() => decipher.final());
  if (authenticationError) return null;
  const [profileId, email] = JSON.parse(plaintext);
  return { profileId, email };
}
