import { useMemo } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { DEFAULT_DETAILS } from '../../../functions/domain/drafts/longForm.js';
import {
  buildReleaseDefaults,
  findLastRelease,
} from '../../../functions/domain/drafts/releaseDefaults.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useToday } from '../home/useToday.js';
import { useProfile } from '../useProfile.js';
import { useCollectionStore, useSingleton } from '../useRecords.js';

/** Returns a long-form draft's `details`, with defaults for those not stored yet. */
export function useDraftDetails({ id, kind, scope, details }) {
  const store = useCollectionStore(DRAFTS);
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const { today } = useToday();

  const releaseDefaults = useMemo(() => {
    if (kind !== 'press_release') return {};
    const lastRelease = findLastRelease(store.getRecords(), { id, scope });
    return buildReleaseDefaults({ profile, page, scope, lastRelease, today });
  }, [store, id, kind, scope, profile, page, today]);

  return useMemo(
    () => ({ ...DEFAULT_DETAILS[kind], ...releaseDefaults, ...details }),
    [kind, releaseDefaults, details],
  );
}
