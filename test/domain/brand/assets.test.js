import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ASSETS } from '../../../functions/domain/brand/collections.js';
import { loadAsset, readAssetDataUri, saveAsset } from '../../../src/stores/assets/assets.js';
import { compressImage } from '../../../src/stores/assets/compressImage.js';
import { createFakeBackend } from '../../fakes/createFakeBackend.js';
import { createServices, IMAGE, openWorkspace } from './support.js';

const DATA_URI = `data:image/png;base64,${IMAGE.data}`;

function createServicesWithRemoteImage() {
  return createServices(
    createFakeBackend({ records: [{ collection: ASSETS, records: [{ id: 'logo', ...IMAGE }] }] }),
  );
}

test('an image saved offline is uploaded after a restart', async (testContext) => {
  const services = createServices();
  const offlineWorkspace = await openWorkspace(testContext, services, { isOnline: false });
  const id = await saveAsset(offlineWorkspace, IMAGE);
  await offlineWorkspace.close();
  await (await openWorkspace(testContext, services, { isOnline: true })).flushOutbox();
  assert.equal(services.backend.server.readData(ASSETS, id).data, IMAGE.data);
});

test('after the upload the bytes are in a file and not in the store', async (testContext) => {
  const workspace = await openWorkspace(testContext, createServices(), { isOnline: true });
  const id = await saveAsset(workspace, IMAGE);
  await workspace.flushOutbox();
  workspace.setOnline(false);
  assert.equal(workspace.getStore(ASSETS).getRecord(id).data, '');
  assert.equal(await readAssetDataUri(workspace, id), DATA_URI);
});

test('a downloaded image is available offline after a restart', async (testContext) => {
  const services = createServicesWithRemoteImage();
  const onlineWorkspace = await openWorkspace(testContext, services, { isOnline: true });
  await loadAsset(onlineWorkspace, 'logo');
  await onlineWorkspace.close();
  const offlineWorkspace = await openWorkspace(testContext, services, { isOnline: false });
  assert.equal(await readAssetDataUri(offlineWorkspace, 'logo'), DATA_URI);
});

test('a download that ends after the workspace closes writes no file', async (testContext) => {
  const services = createServicesWithRemoteImage();
  const workspace = await openWorkspace(testContext, services, { isOnline: true });
  testContext.mock.method(workspace.remote, 'readRecord', async () => {
    await workspace.close();
    return { id: 'logo', ...IMAGE };
  });
  await assert.rejects(loadAsset(workspace, 'logo'), { code: 'unauthenticated' });
  assert.equal(services.files.contents.size, 0);
});

test('a store that opens after the workspace closes persists nothing', async (testContext) => {
  const services = createServices();
  const workspace = await openWorkspace(testContext, services, { isOnline: false });
  await workspace.close();
  const expectedKeys = [...services.storage.values.keys()];
  (await workspace.loadStore(ASSETS)).createRecord(IMAGE);
  await workspace.persistChanges();
  assert.deepEqual([...services.storage.values.keys()], expectedKeys);
});

test('a load that failed offline succeeds online', async (testContext) => {
  const workspace = await openWorkspace(testContext, createServicesWithRemoteImage(), {
    isOnline: false,
  });
  await assert.rejects(loadAsset(workspace, 'logo'), { code: 'image_offline' });
  workspace.setOnline(true);
  assert.equal(await readAssetDataUri(workspace, 'logo'), DATA_URI);
});

test('compressImage reduces an image until it is within maxBytes', async () => {
  const photos = {
    encodeImage: async ({ maxSide }) => ({ base64: 'AAAA'.repeat(maxSide), width: maxSide }),
  };
  assert.equal((await compressImage(photos, { maxSide: 1000, maxBytes: 2000 })).width, 600);
});

test('compressImage reports a file that cannot be decoded as image_unreadable', async () => {
  const photos = { encodeImage: () => Promise.reject(new Error('Unknown format')) };
  await assert.rejects(compressImage(photos, { maxSide: 1000 }), { code: 'image_unreadable' });
});
