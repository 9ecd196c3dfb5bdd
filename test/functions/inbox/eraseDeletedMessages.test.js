import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { eraseDeletedMessages } from '../../../functions/handlers/inbox/eraseDeletedMessages.js';
import { getCollectionReference } from '../../../functions/server/records.js';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
server.context.clock.setTime('2027-03-10T15:00:00Z');
after(() => server.close());

/** Stores a message, runs the job, and resolves to the message's document as JSON. */
async function runJobOnMessage(eraseAt) {
  const account = await server.createAccount();
  const message = { id: 'message', erase_at: eraseAt, received: { text: 'Broken light' } };
  await server.writeRecords(account, INBOX_MESSAGES, [message]);
  await eraseDeletedMessages(server.context);
  const messages = getCollectionReference(server.context.firestore, account.uid, INBOX_MESSAGES);
  return JSON.stringify((await messages.doc(message.id).get()).data());
}

test('erases the content of a deleted message at erase_at', async () => {
  assert.doesNotMatch(await runJobOnMessage('2027-03-10T15:00:00.000Z'), /Broken light/);
});

test('keeps a deleted message until erase_at', async () => {
  assert.match(await runJobOnMessage('2027-03-10T15:00:01.000Z'), /Broken light/);
});

test('keeps a message that is not deleted', async () => {
  assert.match(await runJobOnMessage(null), /Broken light/);
});
