import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { buildBlockRecords } from '../../../functions/domain/inbox/blockedSenders.js';
import { BLOCKED_SENDERS, INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { receiveMessage } from '../../../functions/handlers/inbox/receiveMessage.js';
import { getCollectionReference, queryRecords } from '../../../functions/server/records.js';
import { createTestServer } from '../../support/createTestServer.js';

const pushes = [];
const pushChannel = { send: async (profileId, type, payload) => pushes.push(payload) };
const server = await createTestServer({ adapters: { pushChannel } });
let account;

beforeEach(async () => {
  pushes.length = 0;
  account = await server.createAccount();
});
after(() => server.close());

const CONTENT = {
  source: 'page',
  name: 'Ruth',
  email: 'ruth@example.org',
  phone: null,
  text: 'Hello',
};
const deliverMessage = (values) =>
  receiveMessage(server.context, {
    profileId: account.uid,
    messageId: 'message-1',
    scope: 'official',
    ...CONTENT,
    ...values,
  });
const listRecords = (collection) =>
  queryRecords(
    collection,
    getCollectionReference(server.context.firestore, account.uid, collection),
  );

test('stores an open message in the given scope', async () => {
  await deliverMessage();
  const [{ status, scope, received }] = await listRecords(INBOX_MESSAGES);
  assert.deepEqual(
    { status, scope, received },
    { status: 'open', scope: 'official', received: CONTENT },
  );
});

test('a repeated messageId stores and notifies once', async () => {
  assert.deepEqual([await deliverMessage(), await deliverMessage()], [true, false]);
  assert.deepEqual(
    pushes.map(({ link }) => link.params),
    [{ messageId: 'message-1' }],
  );
});

test('creates no contact', async () => {
  await deliverMessage();
  assert.deepEqual(await listRecords(CONTACTS), []);
});

test('discards a message from a blocked email address, in any case and with any tag', async () => {
  await server.writeRecords(account, BLOCKED_SENDERS, buildBlockRecords(CONTENT));
  await deliverMessage({ email: 'Ruth+again@Example.org' });
  assert.deepEqual(await listRecords(INBOX_MESSAGES), []);
  assert.deepEqual(pushes, []);
});

test('discards a text message from a blocked phone number', async () => {
  const sender = { source: 'sms', email: null, phone: '+12025550142' };
  await server.writeRecords(account, BLOCKED_SENDERS, buildBlockRecords(sender));
  assert.equal(await deliverMessage(sender), false);
});

test('accepts a message from an unblocked sender', async () => {
  const [block] = buildBlockRecords(CONTENT);
  await server.writeRecords(account, BLOCKED_SENDERS, [{ ...block, is_deleted: true }]);
  assert.equal(await deliverMessage(), true);
});

test('stores nothing for a deleted account', async () => {
  assert.equal(await deliverMessage({ profileId: 'deleted-profile' }), false);
});
