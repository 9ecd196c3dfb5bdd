import { MINUTE_MS } from '../time.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;

/** Keeps the digits of a typed or pasted code, so "123 456" is "123456". */
export function normalizeCode(input) {
  return input.normalize('NFKC').replace(/\D/g, '');
}
