import { useCallback, useMemo } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { listPageChanges } from '../../../functions/domain/page/editor/pageChanges.js';
import { buildPageSnapshot } from '../../../functions/domain/page/publication.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { cachePublishedPage, PUBLISHED_PAGE_CACHE } from '../../stores/page/pageRecords.js';
import { useProfile } from '../useProfile.js';
import { useRecords, useSingleton } from '../useRecords.js';
import { usePageEditor } from './usePageEditor.js';
import { useServerResult } from './useServerResult.js';

/** The collections that must be ready before the hooks in this file run. */
export const PUBLICATION_COLLECTIONS = [PUBLIC_PAGE, BRAND_KIT, EVENTS, PUBLISHED_PAGE_CACHE];

/** Returns the snapshot that publishing at `now` would make live. */
export function useDraftSnapshot(now) {
  const profile = useProfile();
  const { page } = usePageEditor();
  const [brandKit] = useRecords(BRAND_KIT);
  const events = useRecords(EVENTS);
  return useMemo(
    () => buildPageSnapshot({ profile, page, brandKit, events, now }),
    [profile, page, brandKit, events, now],
  );
}

/** Reads the live snapshot from the server only when the cached one is of another version. */
function usePublishedSnapshot({ status, published_version_id: versionId }) {
  const workspace = useWorkspace();
  const [cache] = useSingleton(PUBLISHED_PAGE_CACHE);
  const isCached = cache.snapshot !== null && cache.version_id === versionId;
  const refreshCache = useCallback(async () => {
    const { snapshot } = await workspace.callFunction('getPublishedPage', {});
    await cachePublishedPage(workspace, { version_id: versionId, snapshot });
  }, [workspace, versionId]);
  const query = useServerResult(refreshCache, { isEnabled: status === 'published' && !isCached });
  return { query, publishedSnapshot: isCached ? cache.snapshot : null };
}

/**
 * Returns the draft's `snapshot` and its `changes` against the live page, or against an empty page
 * when none is live. `changes` is null while the live page is unknown; `liveQuery` says why.
 */
export function usePagePublication(now) {
  const { page } = usePageEditor();
  const snapshot = useDraftSnapshot(now);
  const { query, publishedSnapshot } = usePublishedSnapshot(page);
  const isPublished = page.status === 'published';

  const changes = useMemo(() => {
    const { profile, brand_kit: brandKit } = snapshot;
    const baseline = isPublished
      ? publishedSnapshot
      : buildPageSnapshot({ profile, brandKit, now });
    return baseline && listPageChanges(baseline, snapshot, now);
  }, [isPublished, publishedSnapshot, snapshot, now]);

  return { page, isPublished, snapshot, changes, liveQuery: query };
}
