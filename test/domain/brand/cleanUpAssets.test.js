import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ASSETS, BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import { saveAsset } from '../../../src/stores/assets/assets.js';
import {
  ASSET_CLEANUP_INTERVAL_MS,
  cleanUpAssets,
} from '../../../src/stores/assets/cleanUpAssets.js';
import { createFakeBackend } from '../../fakes/createFakeBackend.js';
import { createServices, IMAGE, openWorkspace } from './support.js';

const ASSET_ID = 'image-1';
const EMPTY_RESPONSE = { stored_ids: [], used_ids: [] };

/** Opens a workspace whose one asset was uploaded `ageMs` ago. */
async function openWorkspaceWithAsset(
  testContext,
  { ageMs = ASSET_CLEANUP_INTERVAL_MS, deleteUnusedAssets = () => EMPTY_RESPONSE } = {},
) {
  const services = createServices(createFakeBackend({ functions: { deleteUnusedAssets } }));
  const workspace = await openWorkspace(testContext, services, { isOnline: true });
  await saveAsset(workspace, { id: ASSET_ID, ...IMAGE });
  await workspace.flushOutbox();
  services.clock.advanceTime(ageMs);
  return { workspace, ...services };
}

test('no cleanup runs while every asset is new', async (testContext) => {
  const { workspace, backend } = await openWorkspaceWithAsset(testContext, { ageMs: 0 });
  await cleanUpAssets(workspace);
  assert.deepEqual(backend.calls, []);
});

test('a cleanup runs once in ASSET_CLEANUP_INTERVAL_MS', async (testContext) => {
  const { workspace, backend, clock } = await openWorkspaceWithAsset(testContext);
  for (const delayMs of [0, ASSET_CLEANUP_INTERVAL_MS - 1, 1]) {
    clock.advanceTime(delayMs);
    await cleanUpAssets(workspace);
  }
  assert.equal(backend.calls.length, 2);
});

test('the file of an asset that the server deleted is deleted', async (testContext) => {
  const { workspace, files } = await openWorkspaceWithAsset(testContext);
  await cleanUpAssets(workspace);
  assert.equal(files.contents.size, 0);
  assert.equal(workspace.getStore(ASSETS).getRecord(ASSET_ID), null);
});

test('the file of an asset that the server keeps is kept', async (testContext) => {
  const { workspace, files } = await openWorkspaceWithAsset(testContext, {
    deleteUnusedAssets: () => ({ stored_ids: [ASSET_ID], used_ids: [] }),
  });
  await cleanUpAssets(workspace);
  assert.equal(files.contents.size, 1);
});

test('the file of an asset that only this device uses is kept', async (testContext) => {
  const { workspace, files } = await openWorkspaceWithAsset(testContext);
  (await workspace.loadStore(BRAND_KIT)).saveRecords([{ id: SINGLETON_ID, logo_path: ASSET_ID }]);
  await cleanUpAssets(workspace);
  assert.equal(files.contents.size, 1);
});

test('an asset saved during the call is kept', async (testContext) => {
  const { workspace } = await openWorkspaceWithAsset(testContext, {
    async deleteUnusedAssets() {
      await saveAsset(workspace, { id: 'image-2', ...IMAGE });
      return EMPTY_RESPONSE;
    },
  });
  await cleanUpAssets(workspace);
  assert.notEqual(workspace.getStore(ASSETS).getRecord('image-2'), null);
});

test('a used asset that the server lacks is uploaded again', async (testContext) => {
  const { workspace, backend } = await openWorkspaceWithAsset(testContext, {
    deleteUnusedAssets: () => ({ stored_ids: [], used_ids: [ASSET_ID] }),
  });
  backend.writeRecords(ASSETS, [{ id: ASSET_ID, data: '' }]);
  await cleanUpAssets(workspace);
  await workspace.flushOutbox();
  assert.equal(backend.server.readData(ASSETS, ASSET_ID).data, IMAGE.data);
});
