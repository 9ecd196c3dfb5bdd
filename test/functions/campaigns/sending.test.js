import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { buildContact, buildContacts } from '../../support/buildContacts.js';
import { startReachServer } from '../../support/createReachServer.js';

test('sends one message to each distinct consenting address', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign({
    contacts: [
      ...buildContacts(2),
      buildContact(2, { unsubscribed_email: true }),
      buildContact(3, { email_consent: false }),
      buildContact(4, { email: 'person0@example.org' }),
    ],
  });
  assert.deepEqual(server.listRecipients(), ['person0@example.org', 'person1@example.org']);
  await account.assertCampaign({ status: 'sent', recipient_count: 2, sent_count: 2 });
});

test('an email has the greeting, the footer, Reply-To and one-click headers', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign({ contacts: buildContacts(1) });
  const [{ text, html, from, replyTo, headerLines }] = server.smtp.messages;
  const [unsubscribeUrl] = text.match(/http\S+/);
  for (const expected of ['Hi Renée,', 'Paid for by', 'PO Box 312', unsubscribeUrl]) {
    assert.ok(text.includes(expected) && html.includes(expected), expected);
  }
  assert.deepEqual(from.value, [{ name: 'Dana Reyes', address: 'rostrum@example.org' }]);
  assert.equal(replyTo.text, account.email);
  assert.deepEqual(
    headerLines.filter(({ key }) => key.startsWith('list-')).map(({ line }) => line),
    [`List-Unsubscribe: <${unsubscribeUrl}>`, 'List-Unsubscribe-Post: List-Unsubscribe=One-Click'],
  );
});

test('a line break in a name or a subject adds no header', async (testContext) => {
  const server = await startReachServer(testContext);
  const suffix = '\r\nBcc: other@example.org';
  await server.sendCampaign({
    contacts: [buildContact(0, { name: `Ann${suffix}` })],
    campaign: { subject: `Hi {first_name}${suffix}` },
    profile: { display_name: `Dana${suffix}` },
  });
  assert.deepEqual(server.listRecipients(), ['person0@example.org']);
  assert.equal(server.smtp.messages[0].headers.has('bcc'), false);
});

test('a stored email that lists two addresses reaches neither', async (testContext) => {
  const server = await startReachServer(testContext);
  await server.sendCampaign({
    contacts: [buildContact(0, { email: 'a@example.org, b@example.org' })],
  });
  assert.deepEqual(server.listRecipients(), []);
});

test('repeated send requests deliver once', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(3) });
  const review = await account.callFunction('reviewCampaign');
  await Promise.all([1, 2].map(() => account.callFunction('sendCampaign', review)));
  await server.runTasks();
  await account.callFunction('sendCampaign', review);
  await server.runAfter(HOUR_MS);
  assert.equal(server.smtp.messages.length, 3);
});

test('refuses a campaign that changed after its review', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(1) });
  const review = await account.callFunction('reviewCampaign');
  await account.references.campaign.update({ body: 'Another text' });
  await assert.rejects(account.callFunction('sendCampaign', review), { code: 'campaign_changed' });
});

test('refuses an empty list', async (testContext) => {
  const server = await startReachServer(testContext);
  await assert.rejects(
    server.sendCampaign(),
    ({ details }) => details.blocker.code === 'list_empty',
  );
});

test('a stop in mid-send leaves the remaining recipients unsent', async (testContext) => {
  let stopRequest = null;
  function onRcptTo(address, session, callback) {
    stopRequest ??= account.callFunction('stopCampaign');
    stopRequest.then(() => callback());
  }
  const server = await startReachServer(testContext, { smtpOptions: { onRcptTo } });
  const account = await server.createReachAccount({ contacts: buildContacts(60) });
  await account.confirmSend();
  await server.runTasks();
  const sentCount = server.smtp.messages.length;
  assert.ok(sentCount < 60);
  await account.assertCampaign({
    is_stopped: true,
    sent_count: sentCount,
    stopped_count: 60 - sentCount,
  });
});

test('counts earlier campaigns against the daily limit', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign({
    contacts: buildContacts(2),
    profile: { daily_email_limit: 3 },
  });
  await account.references.campaign.update({ status: 'draft' });
  await assert.rejects(account.confirmSend(), { code: 'daily_limit_reached' });
});

test("a test goes to the account's own address, whatever the request names", async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(2) });
  await account.callFunction('sendTestMessage', { email: 'other@example.org' });
  assert.deepEqual(server.listRecipients(), [account.email]);
});
