import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { INBOX_MESSAGES, MAX_REPLY_COUNT } from '../../../functions/domain/inbox/collections.js';
import { readRecord } from '../../../functions/server/records.js';
import { startSmtpServer } from '../../fakes/startSmtpServer.js';
import { createTestServer } from '../../support/createTestServer.js';

const SENDER_EMAIL = 'ruth@example.org';
let recipientError;
const smtp = await startSmtpServer({
  onRcptTo: (address, session, callback) => callback(recipientError),
});
const server = await createTestServer({ settings: smtp.settings });
let account;

const writeMessage = (values) =>
  server.writeRecords(account, INBOX_MESSAGES, [
    {
      id: 'message-1',
      received: { source: 'page', email: SENDER_EMAIL, text: 'Visitor text' },
      ...values,
    },
  ]);
const readMessage = () =>
  readRecord(server.context.firestore, account.uid, INBOX_MESSAGES, 'message-1');
const sendReply = (text = 'Thank you.', caller = account) =>
  server.call('sendInboxReply', { message_id: 'message-1', text }, caller);

beforeEach(async () => {
  recipientError = null;
  smtp.messages.length = 0;
  account = await server.createAccount();
  await writeMessage();
});
after(() => Promise.all([server.close(), smtp.close()]));

test('emails the sender with Reply-To set to the owner', async () => {
  await sendReply();
  const [email] = smtp.findMessages(SENDER_EMAIL);
  assert.match(email.text, /^Thank you\./);
  assert.equal(email.replyTo.text, account.email);
});

test('does not quote the text of the visitor', async () => {
  await sendReply();
  assert.doesNotMatch(smtp.messages[0].text, /Visitor text/);
});

test('refuses an official reply that asks for votes', async () => {
  await writeMessage({ scope: 'official' });
  await assert.rejects(sendReply('It is fixed. Please vote for me.'), { code: 'reply_solicits' });
});

test('marks an open message as replied', async () => {
  await sendReply();
  assert.equal((await readMessage()).status, 'replied');
});

test('keeps a waiting message waiting', async () => {
  await writeMessage({ status: 'waiting', follow_up_date: '2027-05-01' });
  await sendReply();
  assert.equal((await readMessage()).status, 'waiting');
});

test('stores several replies in order', async () => {
  await sendReply('First');
  await sendReply('Second');
  const { replies } = await readMessage();
  assert.deepEqual(
    replies.map(({ text, status }) => `${text} ${status}`),
    ['First sent', 'Second sent'],
  );
});

test('a retry sends no second email', async () => {
  await sendReply();
  assert.deepEqual(await sendReply(), { status: 'sent', is_repeat: true });
  assert.equal(smtp.messages.length, 1);
});

test('concurrent calls send one email', async () => {
  await Promise.all([sendReply(), sendReply()]);
  assert.equal(smtp.messages.length, 1);
});

test('a reply that the mail server refused can be sent again', async () => {
  recipientError = Object.assign(new Error('Mailbox busy'), { responseCode: 450 });
  await assert.rejects(sendReply(), { code: 'reply_failed' });
  recipientError = null;
  assert.deepEqual(await sendReply(), { status: 'sent', is_repeat: false });
});

test('a reply with an unknown outcome is not sent again', async (testContext) => {
  const sendMail = testContext.mock.fn(async () => ({ outcome: 'unconfirmed' }));
  const session = { sendMail, close: testContext.mock.fn() };
  testContext.mock.method(server.context.campaignMailer, 'openSession', () => session);
  await sendReply();
  assert.deepEqual(await sendReply(), { status: 'unconfirmed', is_repeat: true });
  assert.equal(sendMail.mock.callCount(), 1);
});

test('refuses an entered email that holds two addresses', async () => {
  await writeMessage({ received: null, entered: { email: 'a@example.org, b@example.org' } });
  await assert.rejects(sendReply(), { code: 'reply_address_missing' });
});

test('refuses a reply past MAX_REPLY_COUNT', async () => {
  await writeMessage({ replies: Array.from({ length: MAX_REPLY_COUNT }, (value, id) => ({ id })) });
  await assert.rejects(sendReply(), { code: 'reply_limit_reached' });
});

test('another account cannot reply to the message', async () => {
  await assert.rejects(sendReply('Hello', await server.createAccount()), {
    code: 'message_missing',
  });
});
