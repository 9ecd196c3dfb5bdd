import { listUsedAssetIds } from '../../../functions/domain/brand/assetUsage.js';
import { ASSETS, BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { getDeviceValue, setDeviceValue } from '../deviceCollections.js';
import { deleteLocalAsset, reuploadAsset } from './assets.js';

export const ASSET_CLEANUP_INTERVAL_MS = 7 * DAY_MS;

const LAST_CLEANUP_KEY = 'assets_cleaned_at';

async function listLocallyUsedIds(workspace) {
  const stores = await Promise.all(
    [DESIGNS, BRAND_KIT, PUBLIC_PAGE].map((collection) => workspace.loadStore(collection)),
  );
  const [designs, brandKits, pages] = stores.map((store) => store.getRecords());
  return listUsedAssetIds({ designs, brandKits, pages });
}

function isCleanupDue(workspace, assets) {
  const now = workspace.services.clock.now();
  // An instant far in the future comes from a wrong device clock.
  const isDistant = (instant) => Math.abs(now - Date.parse(instant)) >= ASSET_CLEANUP_INTERVAL_MS;
  const cleanedAt = getDeviceValue(workspace, LAST_CLEANUP_KEY);
  return cleanedAt ? isDistant(cleanedAt) : assets.some(({ created_at }) => isDistant(created_at));
}

/**
 * Once every ASSET_CLEANUP_INTERVAL_MS, has the server delete unused assets and deletes their files.
 * An asset that the server lacks but a record uses, as after weeks offline, is uploaded again.
 */
export async function cleanUpAssets(workspace) {
  // Listed before the call flushes the outbox, so the response covers each of them.
  const assets = (await workspace.loadStore(ASSETS)).getRecords();
  if (!isCleanupDue(workspace, assets)) return;

  const response = await workspace.callFunction('deleteUnusedAssets');
  const storedIds = new Set(response.stored_ids);
  const usedIds = new Set([...response.used_ids, ...(await listLocallyUsedIds(workspace))]);
  for (const asset of assets.filter(({ id }) => !storedIds.has(id))) {
    if (usedIds.has(asset.id)) await reuploadAsset(workspace, asset);
    else await deleteLocalAsset(workspace, asset);
  }
  setDeviceValue(workspace, LAST_CLEANUP_KEY, workspace.services.clock.now().toISOString());
}
