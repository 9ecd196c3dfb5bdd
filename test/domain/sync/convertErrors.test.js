import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FirebaseError } from 'firebase/app';
import { convertFirestoreError } from '../../../src/services/firebase/convertErrors.js';

test("a Firestore request whose token refresh had no network is 'server_unreachable'", () => {
  const error = new FirebaseError('auth/network-request-failed', 'Network error');
  assert.equal(convertFirestoreError(error).code, 'server_unreachable');
});

test('an unrecognised error is returned unchanged', () => {
  const error = new TypeError('record is undefined');
  assert.equal(convertFirestoreError(error), error);
});
