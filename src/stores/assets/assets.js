// Images on this device. The ASSETS store holds each one's type and size, and a file its bytes.

import { pick } from 'es-toolkit/object';
import { ASSETS } from '../../../functions/domain/brand/collections.js';
import { AppError } from '../../../functions/domain/errors.js';
import { createTombstone } from '../../../functions/domain/records/defineCollection.js';

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

const createAssetCache = () => ({ loadPromises: new Map(), loadedAssets: new Map() });

function getFileLocation({ profileId }, { id, mime_type }) {
  return { profileId, name: `asset-${id}.${FILE_EXTENSIONS[mime_type]}` };
}

function writeAssetFile(workspace, record) {
  const { name } = getFileLocation(workspace, record);
  return workspace.writeFile({ name, content: record.data, encoding: 'base64' });
}

const describeAsset = (record, uri) => ({ ...pick(record, ['mime_type', 'width', 'height']), uri });

async function downloadAsset(workspace, store, assetId) {
  if (!workspace.isSandbox && !workspace.status.getState().isOnline) {
    throw new AppError('image_offline', `Asset ${assetId} is not on this device`);
  }
  const record = await workspace.remote?.readRecord(ASSETS, assetId);
  if (!record?.data) throw new AppError('image_missing', `Asset ${assetId} does not exist`);
  const uri = await writeAssetFile(workspace, record);
  store.receiveRecords([{ ...record, data: '' }]);
  return describeAsset(record, uri);
}

async function findAsset(workspace, assetId) {
  const store = await workspace.loadStore(ASSETS);
  const record = store.getRecord(assetId);
  const uri =
    record && (await workspace.services.files.findFileUri(getFileLocation(workspace, record)));
  if (uri) return describeAsset(record, uri);
  if (record?.data) return describeAsset(record, await writeAssetFile(workspace, record));
  return downloadAsset(workspace, store, assetId);
}

/** Returns what `loadAsset` has already resolved to, or null. */
export function getLoadedAsset(workspace, assetId) {
  return workspace.getModule(createAssetCache).loadedAssets.get(assetId) ?? null;
}

/** Resolves to `{ uri, mime_type, width, height }`. The server is read at most once a device. */
export async function loadAsset(workspace, assetId) {
  const { loadPromises, loadedAssets } = workspace.getModule(createAssetCache);
  if (!loadPromises.has(assetId)) loadPromises.set(assetId, findAsset(workspace, assetId));
  try {
    loadedAssets.set(assetId, await loadPromises.get(assetId));
    return loadedAssets.get(assetId);
  } catch (error) {
    loadPromises.delete(assetId);
    throw error;
  }
}

export async function readAssetDataUri(workspace, assetId) {
  const { uri, mime_type } = await loadAsset(workspace, assetId);
  return `data:${mime_type};base64,${await workspace.services.files.readBase64(uri)}`;
}

/** Stores `{ id?, mime_type, width, height, data }`, queues its upload and resolves to its id. */
export async function saveAsset(workspace, { id = workspace.services.createId(), ...values }) {
  const store = await workspace.loadStore(ASSETS);
  await writeAssetFile(workspace, { id, ...values });
  store.createRecord({ id, ...values, data: workspace.isSandbox ? '' : values.data });
  return id;
}

/** Queues the upload of an ASSETS `record` from its file, if this device has the file. */
export async function reuploadAsset(workspace, record) {
  const { files } = workspace.services;
  const uri = await files.findFileUri(getFileLocation(workspace, record));
  if (uri === null) return;
  workspace.getStore(ASSETS).updateRecord(record.id, { data: await files.readBase64(uri) });
}

/** Removes an ASSETS `record` and its file from this device only. */
export async function deleteLocalAsset(workspace, record) {
  const { profileId, services } = workspace;
  const tombstone = createTombstone({ id: record.id, profileId, now: services.clock.now() });
  await services.files.deleteFile(getFileLocation(workspace, record));
  workspace.getStore(ASSETS).receiveRecords([tombstone]);
  const { loadPromises, loadedAssets } = workspace.getModule(createAssetCache);
  loadPromises.delete(record.id);
  loadedAssets.delete(record.id);
}
