import { mapValues } from 'es-toolkit/object';
import { getBrandFont } from '../../brand/fonts.js';
import { getCalendarDate } from '../../time.js';
import { getPageLocale } from '../locale.js';
import { getCurrentShareImageId, getPageImageIds } from '../pageImages.js';
import { summarizeContent } from '../pageSummary.js';
import { PAGE_STRINGS } from '../strings/index.js';
import { selectVisibleContent } from '../visibleContent.js';

function buildImageUrls(imageIds, baseUrl) {
  return mapValues(
    imageIds,
    (assetId, name) => assetId && `${baseUrl}/images/${name}/${encodeURIComponent(assetId)}`,
  );
}

/**
 * Collects what the templates need.
 *
 * @param shareImage `{ id, text }` of the published link image.
 * @param imageUrls `{ photo, logo }` to use instead of the published images.
 * @param fontUrl The heading font's URL, instead of the published one.
 * @param isPreview Links and forms are inert, and nothing is requested from the server.
 */
export function createPageView(snapshot, options) {
  const { pageUrl, now, shareImage, imageUrls, fontUrl, isPreview = false } = options;
  const content = selectVisibleContent(snapshot, now);
  const locale = getPageLocale(snapshot);
  // Resources and forms use paths, so they satisfy the policy's 'self' on any host name.
  const pagePath = pageUrl.replace(/^https?:\/\/[^/]+/, '');
  const shareImageId = getCurrentShareImageId(shareImage, content);
  const imageIds = isPreview ? {} : getPageImageIds(snapshot, shareImageId);
  const fontPath = `${pagePath}/fonts/${getBrandFont(snapshot.brand_kit.font).id}.woff2`;
  return {
    ...content,
    today: getCalendarDate(now, snapshot.profile.time_zone),
    locale,
    pageUrl,
    pagePath,
    isPreview,
    brandKit: snapshot.brand_kit,
    name: content.profile.display_name.trim(),
    strings: PAGE_STRINGS[locale],
    summary: summarizeContent(content),
    shareImageId,
    imageUrls: imageUrls ?? buildImageUrls(imageIds, pagePath),
    absoluteImageUrls: buildImageUrls(imageIds, pageUrl),
    fontUrl: fontUrl ?? (isPreview ? null : fontPath),
  };
}
