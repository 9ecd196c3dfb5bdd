// The app's pull, through both Firestore SDKs and the rules.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setLogLevel } from 'firebase/firestore/lite';
import { CONTACTS } from '../../functions/domain/contacts/collections.js';
import { createRemoteStore } from '../../src/services/firebase/createRemoteStore.js';
import {
  BACKLOG_PAGE_SIZE,
  LISTENER_PAGE_SIZE,
} from '../../src/services/firebase/subscribeToCollection.js';
import { buildContact, buildContacts } from '../support/buildContacts.js';
import { connectAsOwner } from '../support/connectAsOwner.js';
import { createTestServer } from '../support/createTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

// The SDK logs every failed request.
setLogLevel('silent');
const server = await createTestServer();
after(server.close);

/** Stores `contacts` in a new account. `startPull` returns what the pull has delivered so far. */
async function setUpAccount(testContext, contacts) {
  const account = await server.createAccount();
  await server.writeRecords(account, CONTACTS, contacts);
  const client = await connectAsOwner(server, account);
  testContext.after(client.close);

  function startPull(initialCursor = null) {
    const pull = { ids: [], cursor: null, isComplete: false, error: null };
    createRemoteStore(client, account.uid).subscribe(CONTACTS, initialCursor, {
      onRecords(records, cursor, isComplete) {
        pull.ids.push(...records.map(({ id }) => id));
        Object.assign(pull, { cursor, isComplete });
      },
      onError: (error) => (pull.error = error),
    });
    return pull;
  }

  async function completePull(initialCursor) {
    const pull = startPull(initialCursor);
    await waitUntil(() => pull.isComplete, 'the end of the pull');
    return pull;
  }

  return { account, startPull, completePull };
}

for (const contactCount of [
  LISTENER_PAGE_SIZE - 1,
  LISTENER_PAGE_SIZE,
  LISTENER_PAGE_SIZE + BACKLOG_PAGE_SIZE + 1,
]) {
  test(`delivers each of ${contactCount} records once`, async (testContext) => {
    const contacts = buildContacts(contactCount);
    const { completePull } = await setUpAccount(testContext, contacts);
    const { ids } = await completePull();
    assert.deepEqual(ids.sort(), contacts.map(({ id }) => id).sort());
  });
}

test('delivers a change that follows a backlog', async (testContext) => {
  const contacts = buildContacts(LISTENER_PAGE_SIZE + 1);
  const { account, completePull } = await setUpAccount(testContext, contacts);
  const { ids } = await completePull();
  await server.writeRecords(account, CONTACTS, [buildContact(0, { name: 'Sam Lee' })]);
  await waitUntil(() => ids.length > contacts.length, 'the change');
  assert.deepEqual(ids.slice(contacts.length), [contacts[0].id]);
});

test("delivers nothing again from a backlog's last cursor", async (testContext) => {
  const { completePull } = await setUpAccount(testContext, buildContacts(LISTENER_PAGE_SIZE + 1));
  const { cursor } = await completePull();
  assert.deepEqual((await completePull(cursor)).ids, []);
});

test("reports a backlog request that fails as 'server_unreachable'", async (testContext) => {
  const { startPull } = await setUpAccount(testContext, buildContacts(LISTENER_PAGE_SIZE));
  // Only Firestore Lite uses fetch.
  testContext.mock.method(globalThis, 'fetch', () => Promise.reject(new TypeError('fetch failed')));
  const pull = startPull();
  await waitUntil(() => pull.error !== null, 'the error');
  assert.equal(pull.error.code, 'server_unreachable');
});
