import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import {
  DELETION_RESUME_DELAY_MS,
  resumeAccountDeletions,
} from '../../../functions/handlers/account/deleteAccount.js';
import { readProfile } from '../../../functions/server/records.js';
import { buildContacts } from '../../support/buildContacts.js';
import { startReachServer } from '../../support/createReachServer.js';
import { dumpFirestore } from '../../support/dumpFirestore.js';
import { fillAccount } from '../../support/fillAccount.js';

/** Returns the paths of the documents that mention the account's id, address or slug. */
async function findTraces({ context }, { uid, email, slug = uid }) {
  const documents = Object.entries(await dumpFirestore(context.firestore));
  return documents
    .filter((document) =>
      [uid, email, slug].some((value) => JSON.stringify(document).includes(value)),
    )
    .map(([path]) => path);
}

test('deleting a filled account', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await fillAccount(server);
  assert.ok((await findTraces(server, account)).length > 100);
  await server.call('deleteAccount', {}, account);

  await testContext.test('leaves neither its id nor its address in Firestore', async () => {
    assert.deepEqual(await findTraces(server, account), []);
  });
  await testContext.test('removes its sign-in', async () => {
    await assert.rejects(server.context.auth.getUser(account.uid), { code: 'auth/user-not-found' });
  });
  await testContext.test('takes its page offline', async () => {
    assert.equal((await fetch(`${server.baseUrl}/p/${account.slug}`)).status, 404);
  });
  await testContext.test('keeps its slug from other accounts', async () => {
    const { is_available } = await server.call(
      'checkPageSlug',
      { slug: account.slug },
      await server.createAccount(),
    );
    assert.equal(is_available, false);
  });
});

test('an interrupted deletion finishes by itself', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount();
  testContext.mock.method(
    server.context.firestore,
    'recursiveDelete',
    () => Promise.reject(new Error('Interrupted')),
    { times: 1 },
  );
  await assert.rejects(server.call('deleteAccount', {}, account), /Interrupted/);
  server.context.clock.advanceTime(DELETION_RESUME_DELAY_MS);
  await resumeAccountDeletions(server.context);
  assert.deepEqual(await findTraces(server, account), []);
});

test('a campaign queued before the deletion is not sent', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(2) });
  await account.confirmSend();
  await server.call('deleteAccount', {}, account);
  await server.runTasks();
  assert.deepEqual([server.listRecipients(), await findTraces(server, account)], [[], []]);
});

test('a deletion leaves other accounts whole', async (testContext) => {
  const server = await startReachServer(testContext);
  const otherAccount = await server.createReachAccount();
  await server.call('deleteAccount', {}, await server.createReachAccount());
  assert.notEqual(await readProfile(server.context.firestore, otherAccount.uid), null);
  assert.equal((await otherAccount.listRecords(CAMPAIGNS)).length, 1);
});
