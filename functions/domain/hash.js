import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';

/** Returns a SHA-256 hex digest of a JSON value that does not depend on key order. */
export function computeContentHash(value) {
  return bytesToHex(sha256(utf8ToBytes(stringify(value))));
}
