import { useCallback, useMemo } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { useCollectionStore, useRecord } from '../useRecords.js';
import { useScope } from '../useScope.js';

/**
 * Returns `[draft, updateDraft]`. `updateDraft` takes changes, or a function from the current draft
 * to changes, and stores a draft of `kind` that does not exist yet.
 */
export function useDraftEditor(draftId, kind = 'post') {
  const store = useCollectionStore(DRAFTS);
  const { scope } = useScope();
  const blankDraft = useMemo(
    () => ({ ...DRAFTS.defaults, id: draftId, kind, scope }),
    [draftId, kind, scope],
  );
  const updateDraft = useCallback(
    (changes) => {
      const current = store.getRecord(draftId) ?? blankDraft;
      const values = typeof changes === 'function' ? changes(current) : changes;
      store.saveRecords([{ id: draftId, kind: current.kind, scope: current.scope, ...values }]);
    },
    [store, draftId, blankDraft],
  );
  return [useRecord(DRAFTS, draftId) ?? blankDraft, updateDraft];
}
