// Data stored by a released version must open whole in every later one. The fixtures are that
// data: add to them, but never rewrite them.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { pick } from 'es-toolkit/object';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import { findInvalidField } from '../../../functions/domain/records/fields.js';

export function readFixture(name) {
  return JSON.parse(readFileSync(`test/fixtures/format-v1/${name}.json`, 'utf8'));
}

export const SESSION = readFixture('device')['rostrum/v1/session'];

/** Asserts that `record` holds every stored value, and that its owner could save it again. */
export function assertOpenedWhole(collection, record, { synced_at, expires_at, ...stored }) {
  if (stored.is_deleted) return assert.equal(record, null);
  assert.deepEqual(pick(record, Object.keys(stored)), stored);
  return assert.equal(findInvalidField(collection, pickOwnerFields(collection, record)), undefined);
}
