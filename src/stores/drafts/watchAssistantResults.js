import { applyAssistantResult } from '../../../functions/domain/drafts/applyAssistantResult.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { createPaidRequests } from '../createPaidRequests.js';
import { PAID_REQUESTS } from '../deviceCollections.js';

/**
 * Moves each paid result into its draft (`context.draft_id`), whichever screen is open.
 * What must not be applied stays in the request, marked `context.is_held`. Returns a stop function.
 */
export function watchAssistantResults(workspace) {
  const drafts = workspace.getStore(DRAFTS);
  const requests = workspace.getStore(PAID_REQUESTS);
  workspace.getModule(createPaidRequests);

  const isApplicable = ({ status, context }) =>
    status === 'succeeded' && !context.is_held && drafts.getRecord(context.draft_id) !== null;

  // Each write below notifies this listener again, which then takes the next request.
  function applyNextResult() {
    const request = requests.getRecords().find(isApplicable);
    if (!request) return;
    const draft = drafts.getRecord(request.context.draft_id);
    const { changes, remainder } = applyAssistantResult(
      draft,
      request,
      workspace.services.clock.now(),
    );
    requests.updateRecord(request.id, {
      result: remainder,
      context: { ...request.context, is_held: true },
    });
    drafts.updateRecord(draft.id, changes);
    drafts.persistChanges();
    if (remainder === null) requests.deleteRecords([request.id]);
  }

  const stopFunctions = [
    requests.state.subscribe(applyNextResult),
    drafts.state.subscribe(applyNextResult),
  ];
  applyNextResult();
  return () => stopFunctions.forEach((stop) => stop());
}
