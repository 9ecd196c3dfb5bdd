import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit/math';
import { NOTIFICATION_PREFS } from '../../../functions/domain/notifications/collections.js';
import { receiveMessage } from '../../../functions/handlers/inbox/receiveMessage.js';
import {
  BURST_WINDOW_MS,
  sendDueDigests,
} from '../../../functions/handlers/notifications/bursts.js';
import { startSmtpServer } from '../../fakes/startSmtpServer.js';
import { createTestServer } from '../../support/createTestServer.js';

const smtp = await startSmtpServer();
const server = await createTestServer({ settings: smtp.settings });
const { context } = server;
after(() => Promise.all([server.close(), smtp.close()]));

const listSubjects = ({ email }) => smtp.findMessages(email).map(({ subject }) => subject);
const receivePageMessage = ({ uid }, messageId) =>
  receiveMessage(context, {
    profileId: uid,
    messageId,
    scope: 'campaign',
    source: 'page',
    text: 'Hello',
  });

async function createAccountWithBurst(messageCount) {
  const account = await server.createAccount();
  await Promise.all(
    range(messageCount).map((index) => receivePageMessage(account, `message-${index}`)),
  );
  return account;
}

async function endWindow() {
  context.clock.advanceTime(BURST_WINDOW_MS);
  await sendDueDigests(context);
}

test('sends one email for a burst of messages while its window is open', async () => {
  const account = await createAccountWithBurst(5);
  await sendDueDigests(context);
  assert.deepEqual(listSubjects(account), ['New message']);
});

test('sends the rest of a burst as one digest, once', async () => {
  const account = await createAccountWithBurst(5);
  await endWindow();
  await endWindow();
  assert.deepEqual(listSubjects(account), ['New message', '4 more messages']);
});

test('sends a single deferred notification unchanged', async () => {
  const account = await createAccountWithBurst(2);
  await endWindow();
  assert.deepEqual(listSubjects(account), ['New message', 'New message']);
});

test('sends at once after a window without messages', async () => {
  const account = await createAccountWithBurst(1);
  context.clock.advanceTime(BURST_WINDOW_MS);
  await receivePageMessage(account, 'later');
  assert.equal(listSubjects(account).length, 2);
});

test('reads the preferences when the digest is sent', async () => {
  const account = await createAccountWithBurst(3);
  await server.writeRecords(account, NOTIFICATION_PREFS, [
    { id: 'inbox_message', type: 'inbox_message', push: true, email: false },
  ]);
  await endWindow();
  assert.deepEqual(listSubjects(account), ['New message']);
});
