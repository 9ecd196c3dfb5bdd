import { useCallback } from 'react';
import { getPageUrl } from '../../../functions/domain/page/slug.js';
import { suggestSlug } from '../../../functions/domain/page/suggestSlug.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useProfile } from '../useProfile.js';
import { useServerResult } from './useServerResult.js';

/** The trial's address must not lead to the real page of someone with the same name. */
const SANDBOX_BASE_URL = 'https://example.org';

/** Returns the page's `slug` and `url`. Until `isClaimed`, they are a suggestion from the name. */
export function usePageAddress() {
  const { config } = useServices();
  const baseUrl = useWorkspace().isSandbox ? SANDBOX_BASE_URL : config.publicBaseUrl;
  const profile = useProfile();
  const slug = profile.slug ?? suggestSlug(profile.display_name);
  const buildUrl = (otherSlug) => getPageUrl(baseUrl, otherSlug);
  return { slug, url: buildUrl(slug), isClaimed: profile.slug !== null, buildUrl };
}

/** The query's `result` is `{ is_available, suggestion }`; `suggestion` is always a free slug. */
export function useSlugAvailability(slug, { isEnabled }) {
  const workspace = useWorkspace();
  const checkSlug = useCallback(
    () => workspace.callFunction('checkPageSlug', { slug }),
    [workspace, slug],
  );
  return useServerResult(checkSlug, { isEnabled });
}
