import { AppError } from '../../../functions/domain/errors.js';
import { computeReviewHash } from '../../../functions/domain/page/publication.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { strings } from '../../i18n/strings.js';
import { cachePublishedPage } from '../../stores/page/pageRecords.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { usePageAddress, useSlugAvailability } from './usePageAddress.js';

/**
 * Publishes `snapshot`, which was built at `reviewedAt`. Returns the state of useAsyncAction and
 * the `url` that the page will have.
 *
 * @param imageRef The ref of the ShareImage to capture.
 * @param onPublished Receives `{ url, hasShareImage }`.
 */
export function usePublishAction({ snapshot, reviewedAt, imageRef, onPublished }) {
  const workspace = useWorkspace();
  const address = usePageAddress();
  const availability = useSlugAvailability(address.slug, { isEnabled: !address.isClaimed });
  const slug = availability.result?.suggestion ?? address.slug;

  /** A page works without its link image, so a failed capture resolves to null. */
  function captureShareImage() {
    return imageRef.current.captureAsset().catch((error) => {
      if (!(error instanceof AppError)) workspace.services.crashReporter.reportError(error);
      return null;
    });
  }

  async function publishSnapshot() {
    const shareImageId = await captureShareImage();
    try {
      const { url, version_id } = await workspace.callFunction('publishPage', {
        review_hash: computeReviewHash(snapshot),
        reviewed_at: reviewedAt.toISOString(),
        share_image_id: shareImageId,
        slug,
      });
      await cachePublishedPage(workspace, { version_id, snapshot });
      onPublished({ url, hasShareImage: shareImageId !== null });
    } catch (error) {
      if (error.code === 'slug_taken') availability.reloadResult();
      throw error;
    }
  }

  const action = useAsyncAction(publishSnapshot, { isErrorInline: true });
  const state = { ...action, url: address.buildUrl(slug), isCheckingSlug: availability.isLoading };
  if (action.error?.code !== 'slug_taken') return state;
  // The error's own suggestion derives from the refused slug, not from the name.
  const errorMessage = availability.result && strings.page.review.addressChanged(slug);
  return { ...state, errorMessage: availability.error ? action.errorMessage : errorMessage };
}
