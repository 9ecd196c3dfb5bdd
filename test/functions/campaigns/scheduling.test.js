import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_OVERDUE_MS } from '../../../functions/domain/campaigns/schedule.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { getProfileReference } from '../../../functions/server/records.js';
import { buildContacts } from '../../support/buildContacts.js';
import { START_INSTANT, startReachServer } from '../../support/createReachServer.js';

const SCHEDULED_AT = new Date(Date.parse(START_INSTANT) + HOUR_MS).toISOString();

async function scheduleCampaign(testContext) {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(1) });
  const request = { ...(await account.callFunction('reviewCampaign')), scheduled_at: SCHEDULED_AT };
  await account.callFunction('sendCampaign', request);
  return { server, account, request };
}

test('sends a scheduled campaign at its time and not before', async (testContext) => {
  const { server } = await scheduleCampaign(testContext);
  await server.runAfter(HOUR_MS - 1);
  assert.equal(server.smtp.messages.length, 0);
  await server.runAfter(1);
  assert.equal(server.smtp.messages.length, 1);
});

test('a cancelled schedule stays a draft when its request is repeated', async (testContext) => {
  const { server, account, request } = await scheduleCampaign(testContext);
  await account.callFunction('stopCampaign');
  await account.callFunction('sendCampaign', request);
  await server.runAfter(2 * HOUR_MS);
  assert.equal((await account.readCampaign()).status, 'draft');
  assert.equal(server.smtp.messages.length, 0);
});

test('a deleted campaign is not sent', async (testContext) => {
  const { server, account } = await scheduleCampaign(testContext);
  await account.references.campaign.set({ is_deleted: true });
  await server.runAfter(HOUR_MS);
  assert.equal(server.smtp.messages.length, 0);
});

test('a scheduled office message is skipped once the user has left office', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({
    contacts: buildContacts(1).map((contact) => ({ ...contact, scopes: ['official'] })),
    campaign: { scope: 'official' },
  });
  const profileReference = getProfileReference(server.context.firestore, account.uid);
  await profileReference.update({ role: 'official' });
  await account.confirmSend({ scheduled_at: SCHEDULED_AT });
  await profileReference.update({ role: 'candidate' });
  await server.runAfter(HOUR_MS);
  const { sent_count, skipped_count } = await account.readCampaign();
  assert.deepEqual({ sent_count, skipped_count }, { sent_count: 0, skipped_count: 1 });
});

test('holds a campaign that is over MAX_OVERDUE_MS late', async (testContext) => {
  const { server, account } = await scheduleCampaign(testContext);
  await server.runAfter(HOUR_MS + MAX_OVERDUE_MS + 1);
  const { status, hold_reason } = await account.readCampaign();
  assert.deepEqual([status, hold_reason, server.smtp.messages.length], ['draft', 'overdue', 0]);
});

test('refuses a time in the past', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(1) });
  await assert.rejects(account.confirmSend({ scheduled_at: START_INSTANT }), {
    code: 'schedule_in_past',
  });
});

test('an SMS confirmed at 21:00 waits until 09:00', async (testContext) => {
  const server = await startReachServer(testContext);
  server.context.clock.advanceTime(9 * HOUR_MS);
  await server.sendCampaign({ contacts: buildContacts(1), campaign: { channel: 'sms' } });
  await server.runAfter(12 * HOUR_MS - 1);
  assert.equal(server.smsGateway.messages.length, 0);
  await server.runAfter(1);
  assert.equal(server.smsGateway.messages.length, 1);
});

test('an SMS retry that falls due after 20:00 waits until 09:00', async (testContext) => {
  const server = await startReachServer(testContext);
  const contacts = buildContacts(1);
  server.context.clock.advanceTime(8 * HOUR_MS - MINUTE_MS);
  server.smsGateway.stubResult(contacts[0].phone, { outcome: 'transient', reason: 'server_busy' });
  const account = await server.sendCampaign({ contacts, campaign: { channel: 'sms' } });
  assert.equal((await account.readCampaign()).resumes_at, '2027-03-02T14:00:00.000Z');
});
