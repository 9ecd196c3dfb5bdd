import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { range } from 'es-toolkit/math';
import { CONTACT_LISTS } from '../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { describeError } from '../../src/i18n/describeError.js';
import {
  INDEX_SHARD_COUNT,
  MAX_VALUE_BYTES,
} from '../../src/services/storage/createCollectionStorage.js';
import { getCollectionKey } from '../../src/services/storage/storageKeys.js';
import { createSimulatedDevice, PROFILE_ID } from '../domain/sync/createSimulatedDevice.js';
import { createMemoryStorage, DISK_FULL_ERROR } from '../fakes/createMemoryStorage.js';
import { assertUserMessage, setUpDevice, setUpSyncedDraft } from './support.js';

const CORRUPT_VALUES = { 'cut off': '{"trunc', empty: '', 'of another type': '7' };
const INDEX_SUFFIXES = range(INDEX_SHARD_COUNT).map((shardIndex) => `index/${shardIndex}`);

const getDraftsKey = (suffix) => getCollectionKey(PROFILE_ID, DRAFTS.name, suffix);
const getStatus = (device) => device.workspace.status.getState();

describe('a full device store', () => {
  async function editWhileFull(testContext) {
    const { device } = await setUpSyncedDraft(testContext);
    device.storage.failure = DISK_FULL_ERROR;
    device.store.updateRecord('draft', { body: 'edited' });
    await assert.rejects(device.store.persistChanges(), { code: 'storage_failed' });
    return device;
  }

  test('reports the edit that it could not save', async (testContext) => {
    const device = await editWhileFull(testContext);
    assert.match(describeError(getStatus(device).storageError), /couldn’t be saved\. Free up/);
  });

  test('keeps the last saved text', async (testContext) => {
    const device = await editWhileFull(testContext);
    await device.restart();
    assert.equal(device.store.getRecord('draft').body, 'synced');
  });

  test('saves the edit once there is space', async (testContext) => {
    const device = await editWhileFull(testContext);
    device.storage.failure = null;
    await device.store.persistChanges();
    await device.restart();
    assert.equal(device.store.getRecord('draft').body, 'edited');
  });
});

describe('an entry over MAX_VALUE_BYTES', () => {
  async function growPage(testContext) {
    const { device } = await setUpDevice(testContext, PUBLIC_PAGE);
    device.store.createRecord({ id: 'main', bio: 'saved' });
    await device.store.persistChanges();
    const text = '語'.repeat(Math.ceil(MAX_VALUE_BYTES / 3));
    device.store.updateRecord('main', { bio: 'edited', actions: [{ id: 'action-1', text }] });
    return device;
  }

  test('is reported', async (testContext) => {
    const { store } = await growPage(testContext);
    await assertUserMessage(store.persistChanges, /couldn’t be saved.*too large/);
  });

  test('leaves the last saved entry', async (testContext) => {
    const device = await growPage(testContext);
    await assert.rejects(device.store.persistChanges());
    await device.restart();
    assert.equal(device.store.getRecord('main').bio, 'saved');
  });
});

describe('a corrupt device store', () => {
  /** Returns a device that has a synced and an unsynced draft, with `value` at `suffixes`. */
  async function corruptDevice(testContext, suffixes, value = CORRUPT_VALUES['cut off']) {
    const { device } = await setUpSyncedDraft(testContext);
    device.workspace.setOnline(false);
    device.store.createRecord({ id: 'unsynced', body: 'unsynced' });
    await device.store.persistChanges();
    suffixes.forEach((suffix) => device.storage.values.set(getDraftsKey(suffix), value));
    return device;
  }

  async function restartCorrupted(testContext, suffixes, value) {
    const device = await corruptDevice(testContext, suffixes, value);
    await device.restart();
    return device;
  }

  async function restartCorruptedAndFull(testContext, suffixes) {
    const device = await corruptDevice(testContext, suffixes);
    await device.restart({ storageFailure: DISK_FULL_ERROR });
    return device;
  }

  for (const [description, value] of Object.entries(CORRUPT_VALUES)) {
    for (const suffixes of [['records/draft'], ['cursor'], INDEX_SUFFIXES]) {
      test(`loses no draft when ${suffixes[0]} is ${description}`, async (testContext) => {
        const device = await restartCorrupted(testContext, suffixes, value);
        device.pull();
        const bodies = device.store.getRecords().map(({ body }) => body);
        assert.deepEqual(bodies.sort(), ['synced', 'unsynced']);
      });
    }
  }

  for (const suffixes of [['records/draft'], INDEX_SUFFIXES]) {
    test(`opens on a full device when ${suffixes[0]} is damaged`, async (testContext) => {
      const { store } = await restartCorruptedAndFull(testContext, suffixes);
      assert.equal(store.getRecord('unsynced').body, 'unsynced');
    });
  }

  test("stores the server's copy of a damaged record once there is space", async (testContext) => {
    const device = await restartCorruptedAndFull(testContext, ['records/draft']);
    device.pull();
    device.storage.failure = null;
    await device.store.persistChanges();
    await device.restart();
    assert.equal(device.store.getRecord('draft').body, 'synced');
  });

  test('reports a damaged record', async (testContext) => {
    const device = await restartCorrupted(testContext, ['records/unsynced']);
    assert.equal(getStatus(device).corruptCount, 1);
  });

  test('keeps what is left of a damaged record', async (testContext) => {
    const { storage } = await restartCorrupted(testContext, ['records/unsynced']);
    assert.equal(storage.values.get(getDraftsKey('corrupt/unsynced')), CORRUPT_VALUES['cut off']);
  });
});

describe('an unreadable collection with unsynced edits', () => {
  async function openWithUnreadableDrafts(testContext) {
    const { server, device: earlierDevice } = await setUpDevice(testContext);
    earlierDevice.store.createRecord({ id: 'draft', body: 'unsynced' });
    await earlierDevice.close();
    const storage = createMemoryStorage(earlierDevice.storage.values);
    storage.unreadableKeys.add(getDraftsKey('records/draft'));
    const device = await createSimulatedDevice({ server, storage, collection: CONTACT_LISTS });
    testContext.after(device.close);
    return device;
  }

  test('is reported, while the workspace still opens', async (testContext) => {
    const device = await openWithUnreadableDrafts(testContext);
    assert.match(describeError(getStatus(device).storageError), /Nothing was erased/);
  });

  test('counts as unsynced, so that signing out warns', async (testContext) => {
    assert.equal(getStatus(await openWithUnreadableDrafts(testContext)).pendingCount, 1);
  });

  test('opens whole once it can be read', async (testContext) => {
    const { storage, workspace } = await openWithUnreadableDrafts(testContext);
    storage.unreadableKeys.clear();
    workspace.retryFailures();
    assert.equal((await workspace.loadStore(DRAFTS)).getRecord('draft').body, 'unsynced');
  });
});
