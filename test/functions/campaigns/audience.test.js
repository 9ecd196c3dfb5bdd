import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RETRY_DELAYS_MS } from '../../../functions/domain/campaigns/deliveryStatus.js';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { buildContacts } from '../../support/buildContacts.js';
import { startReachServer } from '../../support/createReachServer.js';

test('a contact who moves to the office before a retry is skipped', async (testContext) => {
  const server = await startReachServer(testContext);
  const [contact] = buildContacts(1);
  server.smsGateway.stubResult(contact.phone, { outcome: 'transient', reason: 'server_busy' });
  const account = await server.sendCampaign({ contacts: [contact], campaign: { channel: 'sms' } });
  await account.writeRecords(CONTACTS, [{ ...contact, scopes: ['official'] }]);
  await server.runAfter(RETRY_DELAYS_MS[0]);
  const [delivery] = (await account.references.deliveries.get()).docs;
  assert.deepEqual([delivery.get('status'), delivery.get('reason')], ['skipped', 'other_scope']);
});

test("an imported opt-out holds for a phone that the row's contact does not have", async (testContext) => {
  const server = await startReachServer(testContext);
  const contacts = buildContacts(2);
  const account = await server.createReachAccount({ contacts, campaign: { channel: 'sms' } });
  await account.importCsv(`Email,Phone,Do not text\n${contacts[0].email},${contacts[1].phone},yes`);
  const review = await account.callFunction('reviewCampaign');
  assert.equal(review.exclusion_counts.unsubscribed, 1);
});
