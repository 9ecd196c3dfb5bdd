// The Admin SDK retries for about 45 s before it rejects, so these tests supply that rejection.

import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { GrpcStatus, Query } from 'firebase-admin/firestore';
import { buildUnsubscribeUrl } from '../../functions/handlers/campaigns/unsubscribeToken.js';
import { postForm } from '../support/createPageServer.js';
import { WEBHOOK_SECRET } from '../support/createReachServer.js';
import { createTestServer } from '../support/createTestServer.js';

const OUTAGE_ERROR = Object.assign(new Error('No connection'), { code: GrpcStatus.UNAVAILABLE });

const server = await createTestServer({ settings: { SMS_WEBHOOK_SECRET: WEBHOOK_SECRET } });
const pageUrl = `${server.baseUrl}/p/dana-reyes`;
mock.method(server.context.firestore, 'getAll', () => Promise.reject(OUTAGE_ERROR));
after(server.close);

test('a visitor is asked to try again while Firestore is down', async () => {
  const response = await fetch(pageUrl);
  assert.equal(response.status, 503);
  assert.match(await response.text(), /Try again in a few minutes/);
});

test("that notice is in the visitor's language", async () => {
  const response = await fetch(pageUrl, { headers: { 'accept-language': 'es' } });
  assert.match(await response.text(), /no está disponible/);
});

test('an unsubscribe that could not be stored is not confirmed', async () => {
  const reader = { profileId: 'owner', email: 'sam@example.org' };
  const response = await postForm(buildUnsubscribeUrl(server.context.config, reader), {
    'List-Unsubscribe': 'One-Click',
  });
  assert.equal(response.status, 503);
});

test('a STOP that could not be stored gets an empty 503', async (testContext) => {
  testContext.mock.method(Query.prototype, 'get', () => Promise.reject(OUTAGE_ERROR));
  const reply = { secret: WEBHOOK_SECRET, from: '+13125550110', to: '+13125550100', text: 'STOP' };
  const response = await fetch(`${server.baseUrl}/smsWebhook?${new URLSearchParams(reply)}`);
  assert.deepEqual([response.status, await response.text()], [503, '']);
});

test('the cause is logged for the operator', async () => {
  await fetch(pageUrl);
  assert.equal(server.logEntries.at(-1).details, OUTAGE_ERROR);
});

test('a visitor gets the notice when a read never returns', async (testContext) => {
  const stalledServer = await createTestServer();
  testContext.after(stalledServer.close);
  mock.method(stalledServer.context.firestore, 'getAll', () => new Promise(() => undefined));
  const response = await fetch(`${stalledServer.baseUrl}/p/dana-reyes`);
  assert.equal(response.status, 503);
});
