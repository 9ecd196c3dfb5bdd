import { summarizeContent } from './pageSummary.js';

export const SHARE_IMAGE_SIZE = { width: 1200, height: 630 };

/** Returns `{ photo, logo, share }`: the asset id of each image on the page, or null. */
export function getPageImageIds(snapshot, shareImageId = null) {
  return {
    photo: snapshot.page.photo_path,
    logo: snapshot.brand_kit.logo_path,
    share: shareImageId,
  };
}

/** Returns the link image's words that depend on the date, for a result of selectVisibleContent. */
export function getShareImageText(content) {
  return `${summarizeContent(content).officeLine}\n${content.page.headline}`;
}

/** Returns null once the page no longer says the image's `text`, as after election day. */
export function getCurrentShareImageId({ id = null, text } = {}, content) {
  return text === undefined || text === getShareImageText(content) ? id : null;
}
