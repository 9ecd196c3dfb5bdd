// The account or trial that this device last opened.

import { readJsonValue } from './readJsonValue.js';
import { SESSION_KEY } from './storageKeys.js';

/** Resolves to `{ profile_id, email, is_sandbox }`, or null. */
export function readLastSession(storage) {
  return readJsonValue(storage, SESSION_KEY);
}

export function writeLastSession(storage, { profileId, email, isSandbox }) {
  const session = { profile_id: profileId, email, is_sandbox: isSandbox };
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeLastSession(storage) {
  return storage.removeItem(SESSION_KEY);
}
