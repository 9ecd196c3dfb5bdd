// A killed app keeps only what is on disk. These tests reopen the disk as it was after each single
// write, since the process can end between any two.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTACT_LISTS } from '../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { createPaidRequests } from '../../src/stores/createPaidRequests.js';
import { PAID_REQUESTS } from '../../src/stores/deviceCollections.js';
import { createSimulatedDevice, syncDevices } from '../domain/sync/createSimulatedDevice.js';
import { createMemoryServer } from '../fakes/createMemoryServer.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { setUpDevice } from './support.js';

const EDITED_FIELDS = [
  { collection: DRAFTS, fieldName: 'body' },
  { collection: CONTACT_LISTS, fieldName: 'name' },
  { collection: PUBLIC_PAGE, fieldName: 'bio' },
];
const PAID_CALL = { targetKey: 'draft-1', functionName: 'draft', input: { idea: 'Night bus' } };

/** Returns an array that receives a copy of `storage` after each of its writes. */
function recordDiskStates(storage) {
  const diskStates = [];
  storage.onChange = () => diskStates.push(createMemoryStorage(storage.values));
  return diskStates;
}

/** Opens `storage`, and resolves to the values of `fieldName` that then reach an empty server. */
async function syncFromDisk(storage, { collection, fieldName }) {
  const server = createMemoryServer();
  // Another collection is opened, so only the stored outbox flag can lead to these records.
  const device = await createSimulatedDevice({ server, storage, collection: PAID_REQUESTS });
  await device.push();
  await device.close();
  return server.listRecords(collection).map((record) => record[fieldName]);
}

async function setUpUnsyncedRecord(testContext, { collection, fieldName }) {
  const { server, device } = await setUpDevice(testContext, collection);
  device.workspace.setOnline(false);
  device.store.createRecord({ id: 'main', [fieldName]: 'saved' });
  await device.workspace.persistChanges();
  return { server, device };
}

for (const editedField of EDITED_FIELDS) {
  const { collection, fieldName } = editedField;

  test(`a kill during a save of ${collection.name} loses no record on disk`, async (testContext) => {
    const { device } = await setUpUnsyncedRecord(testContext, editedField);
    const diskStates = recordDiskStates(device.storage);
    device.store.createRecord({ id: 'second', [fieldName]: 'written' });
    await device.store.persistChanges();

    assert.ok(diskStates.length > 1);
    for (const storage of diskStates) {
      const isWritten = [...storage.values.values()].some((json) => json.includes('written'));
      const expectedValues = isWritten ? ['saved', 'written'] : ['saved'];
      assert.deepEqual((await syncFromDisk(storage, editedField)).sort(), expectedValues);
    }
  });

  test(`a kill before a push of ${collection.name} is acknowledged makes no copy`, async (testContext) => {
    const { server, device } = await setUpUnsyncedRecord(testContext, editedField);
    device.workspace.setOnline(true);
    await device.push({ isAcknowledgementLost: true });
    await device.restart();
    await syncDevices([device]);
    assert.deepEqual(
      server.listRecords(collection).map((record) => record[fieldName]),
      ['saved'],
    );
  });
}

test('a kill while a corrupt index is rebuilt loses no record', async (testContext) => {
  const [editedField] = EDITED_FIELDS;
  const { device } = await setUpUnsyncedRecord(testContext, editedField);
  const corruptStorage = createMemoryStorage(
    [...device.storage.values].map(([key, json]) => [key, key.includes('/index/') ? '[' : json]),
  );
  const diskStates = recordDiskStates(corruptStorage);
  const options = { server: createMemoryServer(), storage: corruptStorage, collection: DRAFTS };
  await (await createSimulatedDevice(options)).close();

  assert.ok(diskStates.length > 1);
  for (const storage of diskStates)
    assert.deepEqual(await syncFromDisk(storage, editedField), ['saved']);
});

/** Resolves to the input of the device's next call, which never gets a response. */
function interceptCall({ workspace }) {
  return new Promise((resolve) => {
    workspace.services.backend.callFunction = (name, input) => new Promise(() => resolve(input));
  });
}

test('a paid call cut short by a kill is repeated under its request_id', async (testContext) => {
  const { device } = await setUpDevice(testContext, PAID_REQUESTS);
  const firstCall = interceptCall(device);
  device.workspace.getModule(createPaidRequests).startRequest(PAID_CALL);
  const expectedInput = await firstCall;

  await device.restart();
  const secondCall = interceptCall(device);
  device.workspace.getModule(createPaidRequests);
  assert.deepEqual(await secondCall, expectedInput);
});

test('a paid result that was not used yet survives a kill', async (testContext) => {
  const { device } = await setUpDevice(testContext, PAID_REQUESTS);
  device.workspace.services.backend.callFunction = async () => ({ text: 'Paid for.' });
  await device.workspace.getModule(createPaidRequests).startRequest(PAID_CALL);
  await device.workspace.persistChanges();

  await device.restart();
  const { result } = device.workspace.getModule(createPaidRequests).findRequest('draft-1');
  assert.deepEqual(result, { text: 'Paid for.' });
});
