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

  function startRequest(functionName, input, replaceableBody) {
    const context = { draft_id: draftId, body: replaceableBody };
    paidRequest.startRequest({ functionName, input: { ...brief, ...input }, context });
  }

  return {
    document,
    brief,
    paidRequest,
    // Only unedited model output may be replaced without asking.
    requestDraft: () => startRequest('draft', {}, document.model_body),
    /** `options` is `{ rewrite, instruction?, language? }`. */
    requestRewrite: (options) =>
      startRequest('rewrite', { ...options, text: document.body }, document.body),
    setBody: (body) => updateDocument(() => ({ body })),
    restoreEntry: (id) => updateDocument((current) => restoreEntry(current, id, clock.now())),
    acceptHeldEntry: () => updateDocument((current) => acceptHeldEntry(current, clock.now())),
    dismissHeldEntry: () => updateDocument(() => ({ held_entry_id: null })),
    confirmClaim: (claimText) => updateDocument((current) => confirmClaim(current, claimText)),
    checkTypedClaims: () => updateDocument(trackTypedClaims),
    fillPlaceholder: (placeholder, value) =>
      updateDocument((current) => fillPlaceholder(current, placeholder, value)),
  };
}
