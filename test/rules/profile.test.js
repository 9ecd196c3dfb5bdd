import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { createRulesEnvironment, OWNER_ID } from './support.js';

const rules = await createRulesEnvironment();
after(rules.close);

const getProfileReference = (firestore) => doc(firestore, 'profiles', OWNER_ID);
const updateProfile = (changes, firestore = rules.owner) =>
  updateDoc(getProfileReference(firestore), { ...changes, synced_at: serverTimestamp() });

test('the owner can read the profile', async () => {
  await assertSucceeds(getDoc(getProfileReference(rules.owner)));
});

test('the owner can change owner fields', async () => {
  await assertSucceeds(updateProfile({ display_name: 'Dana', tone_formal: 100 }));
});

for (const caller of ['stranger', 'signedOut']) {
  test(`${caller} cannot read the profile`, async () => {
    await assertFails(getDoc(getProfileReference(rules[caller])));
    await assertFails(getDocs(collection(rules[caller], 'profiles')));
  });

  test(`${caller} cannot write the profile`, async () => {
    await assertFails(updateProfile({ display_name: 'Other' }, rules[caller]));
  });
}

for (const name of Object.keys(PROFILE.serverFields)) {
  test(`the owner can neither set nor remove ${name}`, async () => {
    await assertFails(updateProfile({ [name]: name === 'role' ? 'both' : 9999 }));
    await assertFails(updateProfile({ [name]: deleteField() }));
  });
}

test('the owner cannot delete the profile', async () => {
  await assertFails(deleteDoc(getProfileReference(rules.owner)));
  await assertFails(updateProfile({ is_deleted: true }));
});

test('a user without a profile cannot create one', async () => {
  const data = { ...PROFILE.defaults, id: 'stranger', synced_at: serverTimestamp() };
  await assertFails(setDoc(doc(rules.stranger, 'profiles/stranger'), data));
});
