import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { DRAFTS, MAX_BODY_LENGTH } from '../../functions/domain/drafts/collections.js';
import { NOTIFICATIONS } from '../../functions/domain/notifications/collections.js';
import { createRulesEnvironment, OWNER_ID } from './support.js';

const rules = await createRulesEnvironment();
after(rules.close);

test('accepts a body of MAX_BODY_LENGTH multi-byte characters', async () => {
  await assertSucceeds(
    rules.writeRecord(DRAFTS, 'longest', { body: '語'.repeat(MAX_BODY_LENGTH) }),
  );
});

const INVALID_VALUES = {
  'a body past MAX_BODY_LENGTH': { body: 'a'.repeat(MAX_BODY_LENGTH + 1) },
  'a value of the wrong type': { body: 7 },
  'a value outside an enum': { step: 'review' },
  'a synced_at that is not the server time': { synced_at: new Date(0) },
  "another account's profile_id": { profile_id: 'stranger' },
  'a tombstone with content': { is_deleted: true, body: 'kept' },
};
for (const [description, values] of Object.entries(INVALID_VALUES)) {
  test(`rejects ${description}`, async () => {
    await assertFails(rules.writeRecord(DRAFTS, 'invalid', values));
  });
}

test('accepts a tombstone', async () => {
  await assertSucceeds(rules.writeTombstone(DRAFTS, await rules.seedRecord(DRAFTS)));
});

test('rejects a record that only the server creates', async () => {
  await assertFails(rules.writeRecord(NOTIFICATIONS, 'new', {}));
});

test('rejects a write by a user whose profile does not exist', async () => {
  const data = { id: 'a', profile_id: 'stranger', synced_at: serverTimestamp() };
  await assertFails(setDoc(doc(rules.stranger, 'profiles/stranger/drafts/a'), data));
});

const SERVER_COLLECTIONS = [
  'sign_in_codes',
  'rate_limits',
  'published_pages',
  'slugs',
  'account_deletions',
  `profiles/${OWNER_ID}/paid_results`,
  `profiles/${OWNER_ID}/suppressions`,
];
for (const path of SERVER_COLLECTIONS) {
  test(`the owner has no access to ${path}`, async () => {
    await assertFails(getDoc(doc(rules.owner, path, OWNER_ID)));
    await assertFails(setDoc(doc(rules.owner, path, OWNER_ID), { profile_id: OWNER_ID }));
  });
}
