import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFactSources } from '../../../functions/domain/assistant/factSources.js';
import { findUnsupportedClaims } from '../../../functions/domain/assistant/findUnsupportedClaims.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';

const SOURCES = listFactSources({
  profile: PROFILE.defaults,
  plan: { early_voting_date: '2027-04-20' },
  today: '2027-01-07',
  brief: {},
});

test('the fact check accepts a key date of the plan', () => {
  assert.deepEqual(findUnsupportedClaims('Early voting starts on April 20.', SOURCES), []);
});

test('the fact check marks a date that differs from the key date', () => {
  assert.equal(findUnsupportedClaims('Early voting starts on April 21.', SOURCES).length, 1);
});
