import { useAsset } from './useAsset.js';

/** Returns a local URI for an Image, or null while the asset is absent or loading. */
export function useAssetUri(assetId) {
  return useAsset(assetId).asset?.uri ?? null;
}
