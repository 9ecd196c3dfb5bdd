import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { createMemoryServer } from '../../fakes/createMemoryServer.js';
import { createSimulatedDevice, syncDevices } from './createSimulatedDevice.js';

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
