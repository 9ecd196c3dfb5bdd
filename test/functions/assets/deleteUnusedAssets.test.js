import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { UNUSED_ASSET_LIFETIME_MS } from '../../../functions/domain/brand/assetUsage.js';
import { ASSETS } from '../../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import { DELETE_BATCH_SIZE } from '../../../functions/handlers/assets/deleteUnusedAssets.js';
import { createPageOwner, createPublishedPage } from '../../support/createPageServer.js';
import { createTestServer } from '../../support/createTestServer.js';

const ASSET_ID = 'image-1';
const assets = [{ id: ASSET_ID, data: btoa('pixels') }];
const DESIGN = { id: 'design', layers: [{ id: 'image', type: 'image', asset_id: ASSET_ID }] };

const server = await createTestServer();
after(server.close);

function runCleanup(owner, { delayMs = 0 } = {}) {
  server.context.clock.advanceTime(delayMs);
  return server.call('deleteUnusedAssets', {}, owner);
}

/** Runs two cleanups `intervalMs` apart, and resolves to the ids of the remaining assets. */
async function listIdsAfterCleanups(owner, intervalMs = UNUSED_ASSET_LIFETIME_MS) {
  await runCleanup(owner);
  await runCleanup(owner, { delayMs: intervalMs });
  return (await owner.readRecords(ASSETS)).map(({ id }) => id);
}

test('deletes an asset that has been unused for UNUSED_ASSET_LIFETIME_MS', async () => {
  assert.deepEqual(await listIdsAfterCleanups(await createPageOwner(server, { assets })), []);
});

test('one cleanup deletes more than DELETE_BATCH_SIZE assets', async () => {
  const owner = await createPageOwner(server, {
    assets: Array.from({ length: DELETE_BATCH_SIZE + 1 }, (_, index) => ({ id: `image-${index}` })),
  });
  assert.deepEqual(await listIdsAfterCleanups(owner), []);
});

test('keeps an asset that has been unused for less than UNUSED_ASSET_LIFETIME_MS', async () => {
  const owner = await createPageOwner(server, { assets });
  assert.deepEqual(await listIdsAfterCleanups(owner, UNUSED_ASSET_LIFETIME_MS - 1), [ASSET_ID]);
});

const OPTIONS_BY_USE = {
  'the page’s photo': { page: { photo_path: ASSET_ID } },
  'the logo': { brandKit: { logo_path: ASSET_ID } },
  'a photo that lost a merge': {
    page: { conflicts: [{ id: 'conflict', field: 'photo_path', item_id: null, text: ASSET_ID }] },
  },
};
for (const [use, options] of Object.entries(OPTIONS_BY_USE)) {
  test(`keeps ${use}`, async () => {
    const owner = await createPageOwner(server, { assets, ...options });
    assert.deepEqual(await listIdsAfterCleanups(owner), [ASSET_ID]);
  });
}

test('keeps a design’s photo', async () => {
  const owner = await createPageOwner(server, { assets });
  await server.writeRecords(owner, DESIGNS, [DESIGN]);
  assert.deepEqual(await listIdsAfterCleanups(owner), [ASSET_ID]);
});

test('keeps the live page’s link image', async () => {
  const owner = await createPublishedPage(server, { assets, shareImageId: ASSET_ID });
  assert.deepEqual(await listIdsAfterCleanups(owner), [ASSET_ID]);
});

test('deletes a superseded link image', async () => {
  const owner = await createPublishedPage(server, { assets, shareImageId: ASSET_ID });
  await owner.publishPage();
  assert.deepEqual(await listIdsAfterCleanups(owner), []);
});

test('keeps a photo that only an earlier published version shows', async () => {
  const owner = await createPublishedPage(server, { assets, page: { photo_path: ASSET_ID } });
  await owner.editPage({ photo_path: null });
  await owner.publishPage();
  assert.deepEqual(await listIdsAfterCleanups(owner), [ASSET_ID]);
});

test('using an asset again restarts its lifetime', async () => {
  const owner = await createPageOwner(server, { assets });
  await runCleanup(owner);
  await owner.editPage({ photo_path: ASSET_ID });
  await runCleanup(owner, { delayMs: UNUSED_ASSET_LIFETIME_MS });
  await owner.editPage({ photo_path: null });
  assert.deepEqual((await runCleanup(owner)).stored_ids, [ASSET_ID]);
});

test('reports an asset that is used but not stored', async () => {
  const owner = await createPageOwner(server, { page: { photo_path: ASSET_ID } });
  assert.deepEqual(await runCleanup(owner), { stored_ids: [], used_ids: [ASSET_ID] });
});
