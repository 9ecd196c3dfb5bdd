import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { readLastSession } from '../../../src/services/storage/lastSession.js';
import { createWorkspace } from '../../../src/stores/createWorkspace.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createMemoryServer } from '../../fakes/createMemoryServer.js';
import { createMemoryStorage } from '../../fakes/createMemoryStorage.js';
import { readSourceFiles } from '../../support/readSourceFiles.js';
import { assertOpenedWhole, readFixture, SESSION } from './support.js';

const STORED_PAIRS = Object.entries(readFixture('device'));

/** Device-only collections are in no list, so this finds every declaration in the source. */
async function findDeclaredCollections() {
  const modules = await Promise.all(
    readSourceFiles('src', 'functions/domain')
      .filter(({ text }) => text.includes('= defineCollection('))
      .map(({ path }) => import(pathToFileURL(path))),
  );
  return uniq(modules.flatMap(Object.values).filter((value) => value?.syncStrategy));
}

function listStoredEntries({ name }) {
  return STORED_PAIRS.filter(([key]) => key.includes(`/${name}/records/`)).map(
    ([, entry]) => entry,
  );
}

function listServerCopies({ name }) {
  return Object.entries(readFixture('firestore'))
    .filter(([path]) => path.startsWith(`profiles/${SESSION.profile_id}/${name}/`))
    .map(([, data]) => data);
}

function createStorage() {
  return createMemoryStorage(STORED_PAIRS.map(([key, value]) => [key, JSON.stringify(value)]));
}

async function openWorkspace(testContext) {
  const server = createMemoryServer();
  const services = {
    clock: createFakeClock(),
    createId: () => 'unused',
    storage: createStorage(),
    backend: { createRemoteStore: () => server.remote },
  };
  const profileId = SESSION.profile_id;
  const workspace = createWorkspace({ services, profileId, deviceId: 'device-1' });
  await workspace.open();
  testContext.after(workspace.close);
  return { server, workspace };
}

test('the version 1 session opens', async () => {
  assert.deepEqual(await readLastSession(createStorage()), SESSION);
});

for (const collection of await findDeclaredCollections()) {
  const entries = listStoredEntries(collection);

  test(`version 1 ${collection.name} open whole on the device`, async (testContext) => {
    assert.notEqual(entries.length, 0, `device.json has no record of ${collection.name}`);
    const { workspace } = await openWorkspace(testContext);
    const store = await workspace.loadStore(collection);
    for (const { record } of entries)
      assertOpenedWhole(collection, store.getRecord(record.id), record);
  });

  for (const { record } of entries.filter(({ pending }) => pending)) {
    test(`the unpushed version 1 ${collection.name}/${record.id} is pushed`, async (testContext) => {
      const { server, workspace } = await openWorkspace(testContext);
      server.commitRecords(collection, listServerCopies(collection));
      workspace.setOnline(true);
      await workspace.flushOutbox();
      const expected = pick(record, [...collection.fieldNames, 'is_deleted']);
      assert.deepEqual(
        pick(server.readData(collection, record.id), Object.keys(expected)),
        expected,
      );
    });
  }
}
