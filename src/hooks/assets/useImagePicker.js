import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { saveAsset } from '../../stores/assets/assets.js';
import { compressImage } from '../../stores/assets/compressImage.js';
import { useAsyncAction } from '../useAsyncAction.js';

const MAX_SIDES = { square: 1200, free: 2048, logo: 640 };

/**
 * `pickImage({ shape })` resolves to the id of a stored asset, or to null after a cancellation or a
 * failure, which it shows. 'square' opens the cropper, and 'logo' keeps transparency.
 */
export function useImagePicker() {
  const workspace = useWorkspace();
  const { photos } = workspace.services;
  const { runAction, isRunning } = useAsyncAction((action) => action());

  async function importImage(shape) {
    const isSquare = shape === 'square';
    const photo = await photos.pickPhoto({ isSquare });
    if (photo === null) return null;
    const keepsAlpha = shape === 'logo' && photo.mimeType !== 'image/jpeg';
    const mimeType = keepsAlpha ? 'image/png' : 'image/jpeg';
    const options = { uri: photo.uri, mimeType, isSquare, maxSide: MAX_SIDES[shape] };
    return saveAsset(workspace, await compressImage(photos, options));
  }

  async function pickImage({ shape = 'free' } = {}) {
    let assetId = null;
    await runAction(async () => {
      assetId = await importImage(shape);
    });
    return assetId;
  }

  return { pickImage, isPicking: isRunning };
}
