import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { CAMPAIGNS } from '../../functions/domain/campaigns/collections.js';
import { CONTACTS, SUPPRESSION_REQUESTS } from '../../functions/domain/contacts/collections.js';
import { buildConsentChanges, WITHDRAWN_SOURCE } from '../../functions/domain/contacts/consent.js';
import { createRulesEnvironment, OWNER_ID } from './support.js';

const rules = await createRulesEnvironment();
after(rules.close);

const changeConsent = (contact, source) =>
  buildConsentChanges(contact, { channel: 'email', source, now: new Date() });
const WITHDRAWAL = changeConsent({}, WITHDRAWN_SOURCE);

async function updateSeededRecord(collection, storedValues, changes) {
  return rules.writeRecord(collection, await rules.seedRecord(collection, storedValues), changes);
}

for (const name of ['unsubscribed_email', 'unsubscribed_sms']) {
  test(`the owner can set ${name}`, () =>
    assertSucceeds(updateSeededRecord(CONTACTS, {}, { [name]: true })));
  test(`the owner cannot clear ${name}`, () =>
    assertFails(updateSeededRecord(CONTACTS, { [name]: true }, { [name]: false })));
}

test('the owner can delete an opted-out office contact', async () => {
  const id = await rules.seedRecord(CONTACTS, { unsubscribed_email: true, scopes: ['official'] });
  await assertSucceeds(rules.writeTombstone(CONTACTS, id));
});

test('the owner cannot add the campaign scope to an office contact', () =>
  assertFails(
    updateSeededRecord(CONTACTS, { scopes: ['official'] }, { scopes: ['official', 'campaign'] }),
  ));

test('a grant made without seeing the withdrawal is rejected', () =>
  assertFails(updateSeededRecord(CONTACTS, WITHDRAWAL, changeConsent({}, 'in_person'))));

test('a grant that replaces the stored withdrawal is accepted', () =>
  assertSucceeds(updateSeededRecord(CONTACTS, WITHDRAWAL, changeConsent(WITHDRAWAL, 'in_person'))));

test('the owner cannot delete a suppression request', async () => {
  const id = await rules.seedRecord(SUPPRESSION_REQUESTS, { address: 'a@example.org' });
  await assertFails(rules.writeTombstone(SUPPRESSION_REQUESTS, id));
});

test('the owner can edit a draft campaign', () =>
  assertSucceeds(updateSeededRecord(CAMPAIGNS, {}, { body: 'Edited' })));

for (const status of ['scheduled', 'sending', 'sent', 'failed']) {
  test(`the owner cannot edit a campaign with status ${status}`, () =>
    assertFails(updateSeededRecord(CAMPAIGNS, { status }, { body: 'Edited' })));
}

for (const path of [
  `profiles/${OWNER_ID}/suppressions/hash`,
  `profiles/${OWNER_ID}/send_usage/2027-03-01`,
  `profiles/${OWNER_ID}/campaigns/campaign-1/deliveries/hash`,
  `campaign_jobs/${OWNER_ID}_campaign-1`,
  'sms_routes/hash',
]) {
  test(`the owner has no access to ${path}`, async () => {
    await assertFails(getDoc(doc(rules.owner, path)));
    await assertFails(setDoc(doc(rules.owner, path), {}));
  });
}
