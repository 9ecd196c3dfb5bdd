import { getBrandFont } from '../../../functions/domain/brand/fonts.js';
import { DESIGN_FONT_FAMILIES } from '../../../functions/domain/designs/text/fontFamilies.js';
import { AppError } from '../../../functions/domain/errors.js';
import { BRAND_FONT_FILES } from '../../data/brandFontFiles.js';
import { readAssetDataUri } from '../assets/assets.js';

async function readFontDataUri(workspace, fontId) {
  const family = DESIGN_FONT_FAMILIES[getBrandFont(fontId).id].heading;
  const base64 = await workspace.services.files.readBundledBase64(BRAND_FONT_FILES[family]);
  return `data:font/ttf;base64,${base64}`;
}

/**
 * Resolves to the page's images and heading font as data URIs, so the preview needs no network.
 * One that cannot be read is null, and `hasMissingImage` says whether an image is among those.
 */
export async function readPreviewResources(workspace, { photoId, logoId, fontId }) {
  function handleFailure(error) {
    if (!(error instanceof AppError)) workspace.services.crashReporter.reportError(error);
    return null;
  }
  const readImage = (assetId) =>
    assetId && readAssetDataUri(workspace, assetId).catch(handleFailure);
  const [photo, logo, fontUrl] = await Promise.all([
    readImage(photoId),
    readImage(logoId),
    readFontDataUri(workspace, fontId).catch(handleFailure),
  ]);
  const hasMissingImage = Boolean((photoId && !photo) || (logoId && !logo));
  return { imageUrls: { photo, logo }, fontUrl, hasMissingImage };
}
