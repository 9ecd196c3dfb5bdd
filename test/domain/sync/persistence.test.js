import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS, MAX_BODY_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { getCollectionKey } from '../../../src/services/storage/storageKeys.js';
import { createMemoryServer } from '../../fakes/createMemoryServer.js';
import { createSimulatedDevice, PROFILE_ID, syncDevices } from './createSimulatedDevice.js';

async function createDevice(testContext, collection = DRAFTS) {
  const server = createMemoryServer();
  const device = await createSimulatedDevice({ server, collection });
  testContext.after(device.close);
  return { server, device };
}

async function createSyncedDraft(testContext) {
  const { server, device } = await createDevice(testContext);
  device.store.createRecord({ id: 'draft', body: 'synced' });
  await syncDevices([device]);
  await device.workspace.persistChanges();
  return { server, device };
}

test('continuous typing is on disk within one second', async (testContext) => {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const { device } = await createDevice(testContext);
  device.workspace.setOnline(false);
  for (let keystrokeCount = 1; keystrokeCount <= 10; keystrokeCount += 1) {
    device.store.saveRecords([{ id: 'draft', body: 'a'.repeat(keystrokeCount) }]);
    testContext.mock.timers.tick(100);
    await setImmediate();
  }
  await device.restart();
  assert.match(device.store.getRecord('draft').body, /^a+$/);
});

test('reopening reads only the records that changed', async (testContext) => {
  const { server, device } = await createSyncedDraft(testContext);
  server.commitRecords(DRAFTS, [{ id: 'other', local_rev: 1 }]);
  await device.restart();
  assert.equal(device.pull(), 1);
});

test('a rejected record stays on the device and does not block the others', async (testContext) => {
  const { server, device } = await createDevice(testContext, CONTACT_LISTS);
  device.rejectedIds = ['b'];
  device.store.saveRecords([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  await device.push();
  assert.deepEqual(
    server.listRecords(CONTACT_LISTS).map(({ id }) => id),
    ['a', 'c'],
  );
  assert.equal(device.workspace.status.getState().rejectedCount, 1);
  assert.equal(device.store.getRecords().length, 3);
});

test('a full device store is reported', async (testContext) => {
  const { device } = await createDevice(testContext);
  device.storage.failure = new Error('database or disk is full');
  device.store.createRecord({ id: 'draft', body: 'unsaved' });
  await assert.rejects(device.store.persistChanges(), { code: 'storage_failed' });
  assert.equal(device.workspace.status.getState().storageError.code, 'storage_failed');
});

test('an edit that could not be saved is saved once there is space', async (testContext) => {
  const { device } = await createDevice(testContext);
  device.storage.failure = new Error('database or disk is full');
  device.store.createRecord({ id: 'draft', body: 'kept' });
  await assert.rejects(device.store.persistChanges());
  device.storage.failure = null;
  await device.store.persistChanges();
  await device.restart();
  assert.equal(device.store.getRecord('draft').body, 'kept');
});

for (const suffix of ['records/draft', 'index/0', 'cursor']) {
  test(`a synced draft returns after ${suffix} is corrupted`, async (testContext) => {
    const { device } = await createSyncedDraft(testContext);
    device.storage.values.set(getCollectionKey(PROFILE_ID, DRAFTS.name, suffix), '{"trunc');
    await device.restart();
    device.pull();
    assert.equal(device.store.getRecord('draft').body, 'synced');
    assert.equal(device.workspace.status.getState().corruptCount, 1);
  });
}

test('a body past MAX_BODY_LENGTH is refused and the stored one kept', async (testContext) => {
  const { device } = await createSyncedDraft(testContext);
  assert.throws(
    () => device.store.updateRecord('draft', { body: 'a'.repeat(MAX_BODY_LENGTH + 1) }),
    { code: 'invalid_field' },
  );
  assert.equal(device.store.getRecord('draft').body, 'synced');
});
