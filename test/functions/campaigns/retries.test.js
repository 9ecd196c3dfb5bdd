import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SENDER_SETTINGS } from '../../../functions/domain/campaigns/collections.js';
import { RETRY_DELAYS_MS } from '../../../functions/domain/campaigns/deliveryStatus.js';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { buildContact, buildContacts } from '../../support/buildContacts.js';
import { createSmtpError, startReachServer } from '../../support/createReachServer.js';

/** SMTP options that answer RCPT TO with `getResponseCode(address)`, or accept when that is falsy. */
function buildRcptOptions(getResponseCode) {
  return {
    onRcptTo({ address }, session, callback) {
      const responseCode = getResponseCode(address);
      callback(responseCode ? createSmtpError(responseCode) : null);
    },
  };
}

test('retries a 4xx twice, each time after its delay', async (testContext) => {
  let attemptCount = 0;
  const smtpOptions = buildRcptOptions(() => {
    attemptCount += 1;
    return 451;
  });
  const server = await startReachServer(testContext, { smtpOptions });
  await server.sendCampaign({ contacts: buildContacts(1) });
  const attemptCounts = [];
  for (const delayMs of [RETRY_DELAYS_MS[0] - 1, 1, RETRY_DELAYS_MS[1] - 1, 1, HOUR_MS]) {
    await server.runAfter(delayMs);
    attemptCounts.push(attemptCount);
  }
  assert.deepEqual(attemptCounts, [1, 2, 2, 3, 3]);
});

test('stays sending while an unreachable server has retries left', async (testContext) => {
  const server = await startReachServer(testContext, {
    smtpOptions: { onConnect: (session, callback) => callback(createSmtpError(421)) },
  });
  const account = await server.sendCampaign({ contacts: buildContacts(2) });
  await account.assertCampaign({ status: 'sending', failed_count: 0, unconfirmed_count: 0 });
});

for (const [reason, changes] of Object.entries({
  no_consent: { email_consent: false },
  other_scope: { scopes: ['official'] },
  address_changed: { email: 'new@example.org' },
  deleted: { is_deleted: true },
})) {
  test(`skips a queued delivery with reason ${reason}`, async (testContext) => {
    const server = await startReachServer(testContext, {
      smtpOptions: buildRcptOptions(() => 451),
    });
    const account = await server.sendCampaign({ contacts: buildContacts(1) });
    await account.writeRecords(CONTACTS, [buildContact(0, changes)]);
    await server.runAfter(HOUR_MS);
    const { deliveries } = await account.callFunction('listDeliveries', {
      delivery_status: 'skipped',
    });
    assert.deepEqual(
      deliveries.map((delivery) => delivery.reason),
      [reason],
    );
  });
}

test('fails the campaign, and tells the owner, when over half of the messages fail', async (testContext) => {
  const server = await startReachServer(testContext, {
    smtpOptions: buildRcptOptions((address) => address !== 'person0@example.org' && 550),
  });
  const account = await server.sendCampaign({ contacts: buildContacts(3) });
  await account.assertCampaign({ status: 'failed', sent_count: 1, failed_count: 2 });
  assert.deepEqual(
    server.pushes.map(({ body }) => body),
    ['Sent to 1 of 3. 2 failed.'],
  );
});

test('resends to the failed recipients alone', async (testContext) => {
  const refusedAddresses = new Set(['person1@example.org']);
  const server = await startReachServer(testContext, {
    smtpOptions: buildRcptOptions((address) => refusedAddresses.has(address) && 550),
  });
  const account = await server.sendCampaign({ contacts: buildContacts(2) });
  refusedAddresses.clear();
  await account.callFunction('resendCampaign', { run_number: 1, delivery_status: 'failed' });
  await server.runTasks();
  assert.deepEqual(server.listRecipients(), ['person0@example.org', 'person1@example.org']);
  await account.assertCampaign({ status: 'sent', sent_count: 2, failed_count: 0 });
});

test('refuses to resend an email whose postal address was removed', async (testContext) => {
  const server = await startReachServer(testContext, { smtpOptions: buildRcptOptions(() => 550) });
  const account = await server.sendCampaign({ contacts: buildContacts(1) });
  await account.writeRecords(SENDER_SETTINGS, [{ id: 'main', campaign_postal_address: '' }]);
  await assert.rejects(
    account.callFunction('resendCampaign', { run_number: 1, delivery_status: 'failed' }),
    { code: 'campaign_blocked' },
  );
});
