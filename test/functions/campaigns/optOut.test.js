import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTACT_SUMMARY, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { buildContact } from '../../support/buildContacts.js';
import {
  SENDER_NUMBER,
  startReachServer,
  WEBHOOK_SECRET,
} from '../../support/createReachServer.js';

const CONTACT = buildContact(0);
const SMS_OPTIONS = { contacts: [CONTACT], campaign: { channel: 'sms' } };
const ONE_CLICK_REQUEST = {
  method: 'POST',
  redirect: 'manual',
  body: new URLSearchParams('List-Unsubscribe=One-Click'),
};

const readContact = async (account) => (await account.listRecords(CONTACTS))[0];

async function sendEmail(testContext, profile) {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign({
    contacts: [{ ...CONTACT, sms_consent: false }],
    profile,
  });
  const [message] = server.smtp.messages;
  return { account, message, url: message.text.match(/http\S+/)[0] };
}

function sendReply(server, text, overrides) {
  const query = new URLSearchParams({
    secret: WEBHOOK_SECRET,
    from: CONTACT.phone,
    to: SENDER_NUMBER,
    text,
    ...overrides,
  });
  return fetch(`${server.baseUrl}/smsWebhook?${query}`);
}

test('opening the unsubscribe link only shows a button', async (testContext) => {
  const { account, url } = await sendEmail(testContext);
  assert.match(await (await fetch(url)).text(), /<button[^>]*>\s*Unsubscribe/);
  assert.equal((await readContact(account)).unsubscribed_email, false);
});

test('a one-click POST unsubscribes with status 200', async (testContext) => {
  const { account, url } = await sendEmail(testContext);
  assert.equal((await fetch(url, ONE_CLICK_REQUEST)).status, 200);
  assert.equal((await readContact(account)).unsubscribed_email, true);
  assert.equal((await account.listRecords(CONTACT_SUMMARY))[0].consented_count, 0);
});

test('the link outlives its campaign and contact, and binds a later import', async (testContext) => {
  const { account, url } = await sendEmail(testContext);
  await account.references.campaign.set({ is_deleted: true });
  await account.writeRecords(CONTACTS, [{ id: CONTACT.id, is_deleted: true }]);
  await fetch(url, ONE_CLICK_REQUEST);
  await account.importCsv(`Email\n${CONTACT.email.toUpperCase()}`);
  assert.equal((await readContact(account)).unsubscribed_email, true);
});

test("an email's unsubscribe link is in the sender's language", async (testContext) => {
  const { message } = await sendEmail(testContext, { language: 'es' });
  assert.match(message.text, /^Darme de baja: http/m);
  assert.match(message.html, /<html lang="es">.*>Darme de baja<\/a/s);
});

test("the unsubscribe page is in the sender's language", async (testContext) => {
  const { url } = await sendEmail(testContext, { language: 'es' });
  assert.match(await (await fetch(url)).text(), /No recibirás más correos de Dana Reyes/);
});

test('a truncated link is not found', async (testContext) => {
  const { url } = await sendEmail(testContext);
  assert.equal((await fetch(url.slice(0, -4), ONE_CLICK_REQUEST)).status, 404);
});

test('the webhook refuses a wrong secret', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign(SMS_OPTIONS);
  assert.equal((await sendReply(server, 'STOP', { secret: 'wrong' })).status, 403);
  assert.equal((await readContact(account)).unsubscribed_sms, false);
});

test('a STOP applies to each account that texted the phone from that number', async (testContext) => {
  const server = await startReachServer(testContext);
  const accounts = [
    await server.sendCampaign(SMS_OPTIONS),
    await server.sendCampaign(SMS_OPTIONS),
    await server.sendCampaign({ ...SMS_OPTIONS, profile: { sms_sender_number: '+13125550199' } }),
  ];
  await sendReply(server, 'Stop.');
  const contacts = await Promise.all(accounts.map(readContact));
  assert.deepEqual(
    contacts.map((contact) => contact.unsubscribed_sms),
    [true, true, false],
  );
});

test('a stop with further words opts out and reaches the inbox', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign(SMS_OPTIONS);
  await sendReply(server, 'STOP Brexit');
  assert.equal((await readContact(account)).unsubscribed_sms, true);
  assert.equal((await account.listRecords(INBOX_MESSAGES))[0].received.text, 'STOP Brexit');
});

test('a bare STOP stays out of the inbox', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign(SMS_OPTIONS);
  await sendReply(server, 'Stop, please!');
  assert.deepEqual(await account.listRecords(INBOX_MESSAGES), []);
});

test('START clears a STOP', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign(SMS_OPTIONS);
  await sendReply(server, 'STOP');
  await sendReply(server, 'start');
  assert.equal((await readContact(account)).unsubscribed_sms, false);
});

test('a "Yes" that clears no opt-out goes to the inbox', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.sendCampaign(SMS_OPTIONS);
  await sendReply(server, 'Yes!');
  assert.equal((await account.listRecords(INBOX_MESSAGES))[0].received.text, 'Yes!');
});

test("a retried reply reaches only the latest sender's inbox, once", async (testContext) => {
  const server = await startReachServer(testContext);
  const earlierAccount = await server.sendCampaign(SMS_OPTIONS);
  server.context.clock.advanceTime(MINUTE_MS);
  const latestAccount = await server.sendCampaign(SMS_OPTIONS);
  await sendReply(server, 'Help us stop the closure', { id: 'reply-1' });
  await sendReply(server, 'Help us stop the closure', { id: 'reply-1' });
  assert.equal((await earlierAccount.listRecords(INBOX_MESSAGES)).length, 0);
  assert.equal((await latestAccount.listRecords(INBOX_MESSAGES)).length, 1);
});

test("HELP is answered with the sender's name", async (testContext) => {
  const server = await startReachServer(testContext);
  await server.sendCampaign(SMS_OPTIONS);
  await sendReply(server, 'help');
  assert.match(server.smsGateway.messages.at(-1).text, /from Dana Reyes/);
});
