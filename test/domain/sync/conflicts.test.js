import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { createMemoryServer } from '../../fakes/createMemoryServer.js';
import { createSimulatedDevice, syncDevices } from './createSimulatedDevice.js';

const ID = 'main';

/** Returns two devices that both hold one synced record with `values`. */
async function createSyncedPair(testContext, collection, values) {
  const server = createMemoryServer();
  const devices = await Promise.all(
    ['a', 'b'].map((deviceId) => createSimulatedDevice({ server, collection, deviceId })),
  );
  testContext.after(() => Promise.all(devices.map((device) => device.close())));
  devices[0].store.createRecord({ id: ID, ...values });
  await syncDevices(devices);
  return devices;
}

const listDrafts = ({ store }) => store.getRecords().map(({ title, body }) => [title, body]);

test('the higher local_rev wins and the loser becomes one "(copy)"', async (testContext) => {
  const [first, second] = await createSyncedPair(testContext, DRAFTS, { idea: 'Bus' });
  first.store.updateRecord(ID, { body: 'one edit' });
  second.store.updateRecord(ID, { body: 'two' });
  second.store.updateRecord(ID, { body: 'two edits' });
  await syncDevices([first, second]);
  assert.deepEqual(listDrafts(first), [
    ['', 'two edits'],
    ['Bus (copy)', 'one edit'],
  ]);
});

test("a tie keeps the server's draft, with one copy despite a lost acknowledgement", async (testContext) => {
  const [first, second] = await createSyncedPair(testContext, DRAFTS, { idea: 'Bus' });
  first.store.updateRecord(ID, { body: 'first' });
  second.store.updateRecord(ID, { body: 'second' });
  await first.push();
  await second.push({ isAcknowledgementLost: true });
  await syncDevices([first, second]);
  assert.deepEqual(listDrafts(second), [
    ['', 'first'],
    ['Bus (copy)', 'second'],
  ]);
});

test('an edit beats a concurrent deletion', async (testContext) => {
  const [first, second] = await createSyncedPair(testContext, DRAFTS, {});
  first.store.deleteRecords([ID]);
  second.store.updateRecord(ID, { body: 'edited' });
  await syncDevices([first, second]);
  assert.deepEqual(listDrafts(first), [['', 'edited']]);
});

test('page items edited on two devices merge by id', async (testContext) => {
  const position = { id: 'bus', title: 'Buses', text: '' };
  const [first, second] = await createSyncedPair(testContext, PUBLIC_PAGE, {
    positions: [position],
  });
  first.store.updateRecord(ID, { positions: [{ ...position, text: 'Later.' }] });
  second.store.updateRecord(ID, { positions: [position, { id: 'rent', title: 'Rents' }] });
  await syncDevices([first, second]);
  assert.deepEqual(first.store.getRecord(ID).positions, [
    { ...position, text: 'Later.' },
    { id: 'rent', title: 'Rents' },
  ]);
});

test('a page edit that is reverted after a lost acknowledgement stays reverted', async (testContext) => {
  const [device] = await createSyncedPair(testContext, PUBLIC_PAGE, { bio: 'original' });
  device.store.updateRecord(ID, { bio: 'mistake' });
  await device.push({ isAcknowledgementLost: true });
  device.store.updateRecord(ID, { bio: 'original' });
  await syncDevices([device]);
  assert.equal(device.store.getRecord(ID).bio, 'original');
});

test('list members added and removed on two devices merge', async (testContext) => {
  const [first, second] = await createSyncedPair(testContext, CONTACT_LISTS, {
    contact_ids: ['x', 'y'],
  });
  first.store.updateRecord(ID, { contact_ids: ['y'] });
  second.store.updateRecord(ID, { contact_ids: ['x', 'y', 'z'] });
  await syncDevices([first, second]);
  assert.deepEqual(first.store.getRecord(ID).contact_ids, ['y', 'z']);
});
