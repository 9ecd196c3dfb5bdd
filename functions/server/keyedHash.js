import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns an HMAC of `parts`. The first part names the purpose, so purposes cannot collide. */
export function computeKeyedHash(config, ...parts) {
  return createHmac('sha256', config.signingSecret).update(JSON.stringify(parts)).digest('hex');
}

export function isSameSecret(actual, expected) {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
