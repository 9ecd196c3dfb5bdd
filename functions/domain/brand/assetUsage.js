import { getLayer, IMAGE_LAYER_ID } from '../designs/layers.js';
import { DAY_MS } from '../time.js';

/** How long an unused asset is kept, for a device that has yet to push an edit that uses it. */
export const UNUSED_ASSET_LIFETIME_MS = 30 * DAY_MS;

/** A photo that lost a merge can still be restored from the page's `conflicts`. */
function listPagePhotoIds({ photo_path, conflicts }) {
  const photoConflicts = conflicts.filter(({ field }) => field === 'photo_path');
  return [photo_path, ...photoConflicts.map(({ text }) => text)];
}

/** Returns the ids of the assets that these DESIGNS, BRAND_KIT and PUBLIC_PAGE records use. */
export function listUsedAssetIds({ designs, brandKits, pages }) {
  return [
    ...designs.map((design) => getLayer(design, IMAGE_LAYER_ID).asset_id),
    ...brandKits.map(({ logo_path }) => logo_path),
    ...pages.flatMap(listPagePhotoIds),
  ].filter(Boolean);
}
