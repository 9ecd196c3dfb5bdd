import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Query } from 'firebase-admin/firestore';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { eraseDeletedMessages } from '../../../functions/handlers/inbox/eraseDeletedMessages.js';
import { getCollectionReference } from '../../../functions/server/records.js';
import { createTestServer } from '../../support/createTestServer.js';

const NOW = '2027-03-10T15:00:00.000Z';
const server = await createTestServer();
server.context.clock.setTime(NOW);
after(() => server.close());

/** Resolves to the reference of the stored message. */
async function storeMessage(eraseAt) {
  const account = await server.createAccount();
  const message = { id: 'message', erase_at: eraseAt, received: { text: 'Broken light' } };
  await server.writeRecords(account, INBOX_MESSAGES, [message]);
  const messages = getCollectionReference(server.context.firestore, account.uid, INBOX_MESSAGES);
  return messages.doc(message.id);
}

async function readTextAfterJob(reference) {
  await eraseDeletedMessages(server.context);
  return (await reference.get()).get('received.text');
}

/** Runs `change` after the next query has read its documents and before it returns them. */
function runAfterNextQuery({ mock }, change) {
  const getMock = mock.method(Query.prototype, 'get', async function () {
    getMock.mock.restore();
    const snapshot = await this.get();
    await change();
    return snapshot;
  });
}

test('erases the content of a deleted message at erase_at', async () => {
  assert.equal(await readTextAfterJob(await storeMessage(NOW)), undefined);
});

test('keeps a deleted message until erase_at', async () => {
  const reference = await storeMessage('2027-03-10T15:00:01.000Z');
  assert.equal(await readTextAfterJob(reference), 'Broken light');
});

test('keeps a message that is not deleted', async () => {
  assert.equal(await readTextAfterJob(await storeMessage(null)), 'Broken light');
});

test('keeps a message that is restored while the job runs', async (testContext) => {
  const reference = await storeMessage(NOW);
  runAfterNextQuery(testContext, () => reference.update({ erase_at: null }));
  assert.equal(await readTextAfterJob(reference), 'Broken light');
});

test('writes no tombstone for a document that is removed while the job runs', async (testContext) => {
  const reference = await storeMessage(NOW);
  runAfterNextQuery(testContext, () => reference.delete());
  await eraseDeletedMessages(server.context);
  assert.equal((await reference.get()).exists, false);
});
