import { useMemo } from 'react';
import {
  getLayer,
  IMAGE_LAYER_ID,
  LOGO_LAYER_ID,
} from '../../../functions/domain/designs/layers.js';
import { buildScene } from '../../../functions/domain/designs/scene/buildScene.js';
import { useAsset } from '../assets/useAsset.js';

/** Returns the asset ids of the photo and the logo that `design` shows; each may be null. */
export function getImageIds(design, { brandKit }) {
  return {
    photoId: getLayer(design, IMAGE_LAYER_ID).asset_id,
    logoId: getLayer(design, LOGO_LAYER_ID).is_hidden ? null : brandKit.logo_path,
  };
}

/** Returns the scene of `design`, with its images once they have loaded. */
export function useScene(design, resources) {
  const { photoId, logoId } = getImageIds(design, resources);
  const photo = useAsset(photoId).asset;
  const logo = useAsset(logoId).asset;
  return useMemo(
    () => buildScene(design, { ...resources, photo, logo }),
    [design, resources, photo, logo],
  );
}
