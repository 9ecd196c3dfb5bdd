import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDisplayNameForms } from '../../../functions/domain/news/profileNames.js';

const EXPECTED_FORMS = {
  'Ann Lee': [],
  'Cllr Dr. Ann Lee': ['Ann Lee'],
  'Al King, Jr.': ['Al King'],
  'Robert “Bob” Roe': ['Robert Roe', 'Bob Roe'],
  'Mayor Lee': [],
};
for (const [displayName, expected] of Object.entries(EXPECTED_FORMS)) {
  test(`derives [${expected}] from ${displayName}`, () => {
    assert.deepEqual(listDisplayNameForms(displayName), [displayName, ...expected]);
  });
}
