import { useMemo } from 'react';
import { BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { getInitials } from '../../../functions/domain/brand/getInitials.js';
import {
  canPromotePage,
  getPublishedUrl,
} from '../../../functions/domain/designs/collectDesignFacts.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { getDisclaimer } from '../../../functions/domain/page/disclaimer.js';
import { getPageLocale } from '../../../functions/domain/page/locale.js';
import { useProfile } from '../useProfile.js';
import { useSingleton } from '../useRecords.js';

/** Returns what a design in `scope` takes from other records each time it is drawn. */
export function useDesignResources(scope) {
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const [brandKit] = useSingleton(BRAND_KIT);
  const initials = getInitials(profile.display_name);
  const locale = getPageLocale({ profile, page });
  const disclaimer = getDisclaimer({ profile, page, scope });
  const isPagePromotable = canPromotePage({ profile, page, scope });
  const pageUrl = isPagePromotable ? getPublishedUrl(page) : null;
  return useMemo(
    () => ({ brandKit, initials, locale, disclaimer, pageUrl, isPagePromotable }),
    [brandKit, initials, locale, disclaimer, pageUrl, isPagePromotable],
  );
}
