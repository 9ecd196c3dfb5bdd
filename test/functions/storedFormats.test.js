// Data stored by a released version must open whole in every later one. The fixtures are that
// data: add to them, but never rewrite them.

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { mapValues, pick } from 'es-toolkit/object';
import { COLLECTIONS } from '../../functions/domain/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { pickOwnerFields } from '../../functions/domain/records/defineCollection.js';
import { findInvalidField } from '../../functions/domain/records/fields.js';
import { parseRecord } from '../../functions/server/records.js';
import { createWorkspace } from '../../src/stores/createWorkspace.js';
import { DEVICE_VALUES, PAID_REQUESTS } from '../../src/stores/deviceCollections.js';
import { createMemoryServer } from '../fakes/createMemoryServer.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { createReachServer } from '../support/createReachServer.js';

const readFixture = async (name) =>
  JSON.parse(await readFile(`test/fixtures/format-v1/${name}.json`, 'utf8'));
const [deviceValues, documents] = await Promise.all(['device', 'firestore'].map(readFixture));
const PROFILE_ID = deviceValues['rostrum/v1/session'].profile_id;

const server = await createReachServer();
const { firestore, clock } = server.context;
const parseTimestamp = (value) =>
  value?._seconds === undefined ? value : new Date(value._seconds * 1000);
await Promise.all(
  Object.entries(documents).map(([path, data]) =>
    firestore.doc(path).set(mapValues(data, parseTimestamp)),
  ),
);

const memoryServer = createMemoryServer();
const services = {
  clock,
  createId: () => 'unused',
  storage: createMemoryStorage(
    Object.entries(mapValues(deviceValues, (value) => JSON.stringify(value))),
  ),
  backend: { createRemoteStore: () => memoryServer.remote },
};
const workspace = createWorkspace({ services, profileId: PROFILE_ID, deviceId: 'device-1' });
await workspace.open();
after(() => Promise.all([server.close(), workspace.close()]));

function assertOpenedWhole(collection, record, { synced_at, expires_at, ...stored }) {
  assert.deepEqual(pick(record, Object.keys(stored)), stored);
  assert.equal(findInvalidField(collection, pickOwnerFields(collection, record)), undefined);
}

for (const collection of [PROFILE, DEVICE_VALUES, PAID_REQUESTS, ...COLLECTIONS]) {
  test(`version 1 ${collection.name} open whole on the device`, async () => {
    const store = await workspace.loadStore(collection);
    const keys = Object.keys(deviceValues).filter((key) =>
      key.includes(`/${collection.name}/records/`),
    );
    assert.notEqual(keys.length, 0);
    for (const { record } of keys.map((key) => deviceValues[key]))
      assertOpenedWhole(collection, store.getRecord(record.id), record);
  });
}

for (const collection of [PROFILE, ...COLLECTIONS]) {
  test(`version 1 ${collection.name} open whole from Firestore`, async () => {
    const collectionId = collection === PROFILE ? 'profiles' : collection.name;
    const paths = Object.keys(documents).filter((path) => path.split('/').at(-2) === collectionId);
    assert.notEqual(paths.length, 0);
    for (const path of paths)
      assertOpenedWhole(
        collection,
        parseRecord(collection, await firestore.doc(path).get()),
        documents[path],
      );
  });
}

test('a page published by version 1 is served', async () => {
  const response = await fetch(`${server.baseUrl}/p/${documents[`profiles/${PROFILE_ID}`].slug}`);
  assert.match(await response.text(), /Dana Reyes/);
});

test('edits that version 1 left unpushed reach the server', async () => {
  workspace.setOnline(true);
  await workspace.flushOutbox();
  assert.deepEqual(
    [memoryServer.listRecords(DRAFTS)[0].body, memoryServer.listRecords(PUBLIC_PAGE)[0].bio],
    ['Edited offline', 'Edited offline'],
  );
});
