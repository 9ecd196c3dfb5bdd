import { useLayoutEffect, useMemo, useRef } from 'react';
import { confirmClaim, trackTypedClaims } from '../../../functions/domain/assistant/factCheck.js';
import { acceptHeldEntry, restoreEntry } from '../../../functions/domain/assistant/history.js';
import { fillPlaceholder } from '../../../functions/domain/drafts/fillPlaceholder.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { usePaidRequest } from '../usePaidRequest.js';

/**
 * The assistant for one document. The components in components/assistant/ take its result.
 *
 * @param document `{ body, ...ASSISTANT_FIELDS }`.
 * @param updateDocument Takes a function from the current document to its changes.
 * @param brief The input that every call about this document carries.
 * @param draftId When set, AssistantResultObserver applies results, whichever screen is open.
 */
export function useAssistant({ targetKey, document, updateDocument, brief, draftId = null }) {
  const { clock } = useServices();
  const paidRequest = usePaidRequest(targetKey);
  const { startRequest } = paidRequest;

  // The actions read their inputs through a ref, so they keep their identity and the components
  // that take them do not render on each keystroke.
  const inputsRef = useRef(null);
  useLayoutEffect(() => {
    inputsRef.current = { document, updateDocument, brief };
  });

  const actions = useMemo(() => {
    const getDocument = () => inputsRef.current.document;
    const applyChanges = (getChanges) => inputsRef.current.updateDocument(getChanges);
    function callModel(functionName, input, replaceableBody) {
      const context = { draft_id: draftId, body: replaceableBody };
      startRequest({ functionName, input: { ...inputsRef.current.brief, ...input }, context });
    }

    return {
      // Only unedited model output may be replaced without asking.
      requestDraft: () => callModel('draft', {}, getDocument().model_body),
      /** `options` is `{ rewrite, instruction?, language? }`. */
      requestRewrite: (options) =>
        callModel('rewrite', { ...options, text: getDocument().body }, getDocument().body),
      setBody: (body) => applyChanges(() => ({ body })),
      restoreEntry: (id) => applyChanges((current) => restoreEntry(current, id, clock.now())),
      acceptHeldEntry: () => applyChanges((current) => acceptHeldEntry(current, clock.now())),
      dismissHeldEntry: () => applyChanges(() => ({ held_entry_id: null })),
      confirmClaim: (claimText) => applyChanges((current) => confirmClaim(current, claimText)),
      checkTypedClaims: () => applyChanges(trackTypedClaims),
      fillPlaceholder: (placeholder, value) =>
        applyChanges((current) => fillPlaceholder(current, placeholder, value)),
    };
  }, [clock, draftId, startRequest]);

  return { document, brief, paidRequest, ...actions };
}
