import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { exportAccount } from '../../../src/stores/account/exportAccount.js';
import { buildContacts } from '../../support/buildContacts.js';
import { startReachServer } from '../../support/createReachServer.js';

/** Runs the app's export against `server`. Returns the file's data and the number of calls. */
async function runExport(server, account) {
  const result = { callCount: 0 };
  await exportAccount({
    callFunction(name, input) {
      result.callCount += 1;
      return server.call(name, input, account);
    },
    writeFile: ({ content }) => (result.exported = JSON.parse(content)),
    services: {
      sharing: { shareFile: () => undefined },
    },
  });
  return result;
}

test('a small account is exported in one call', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(2) });
  const { exported, callCount } = await runExport(server, account);
  assert.deepEqual([exported.contacts.length, callCount], [2, 1]);
});

test('an export holds every record of a collection that exceeds one response', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount();
  const draftIds = range(100, 200).map((number) => `draft-${number}`);
  // One write each, because the emulator refuses a request over 4 MB.
  await Promise.all(
    draftIds.map((id) => account.writeRecords(DRAFTS, [{ id, body: 'a'.repeat(50000) }])),
  );
  const { exported } = await runExport(server, account);
  assert.deepEqual(
    exported.drafts.map(({ id }) => id),
    draftIds,
  );
});

test("an export holds a campaign's deliveries", async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount({ contacts: buildContacts(2) });
  await account.confirmSend();
  await server.runTasks();
  const [campaign] = await account.listRecords(CAMPAIGNS);
  const { exported } = await runExport(server, account);
  assert.equal(exported[`campaigns/${campaign.id}/deliveries`].length, 2);
});
