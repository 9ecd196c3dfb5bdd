export const SHARE_IMAGE_SIZE = { width: 1200, height: 630 };

/** Returns `{ photo, logo, share }`: the asset id of each image on the page, or null. */
export function getPageImageIds(snapshot, shareImageId = null) {
  return {
    photo: snapshot.page.photo_path,
    logo: snapshot.brand_kit.logo_path,
    share: shareImageId,
  };
}
