// Calls that cost credits. Each is on disk before it is sent and keeps its request_id until its
// outcome is known, so a retry is never charged twice and a paid result survives a restart.

import { isEqual } from 'es-toolkit/predicate';
import { AppError } from '../../functions/domain/errors.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { PAID_REQUESTS } from './deviceCollections.js';

export const PAID_CALL_TIMEOUT_MS = 2 * MINUTE_MS;
const UNKNOWN_OUTCOME_CODES = ['server_unreachable', 'offline', 'unauthenticated'];

const isUnfinished = ({ status }) => status === 'running' || status === 'interrupted';

function isSameCall(request, { functionName, input }) {
  // A stored request has been through JSON, which drops undefined values.
  const normalizeInput = (value) => JSON.parse(JSON.stringify(value));
  return (
    request.function_name === functionName &&
    isEqual(normalizeInput(request.input), normalizeInput(input))
  );
}

/** A workspace module. `targetKey` names what a request is for; a target has one at a time. */
export function createPaidRequests(workspace) {
  const store = workspace.getStore(PAID_REQUESTS);
  const inFlightIds = new Set();

  const findRequest = (targetKey) =>
    store.getRecords().find((request) => request.target_key === targetKey) ?? null;

  async function sendRequest({ id, function_name, input }) {
    if (inFlightIds.has(id)) return;
    inFlightIds.add(id);
    store.updateRecord(id, { status: 'running', error: null });
    try {
      await workspace.loadStore(PAID_REQUESTS);
      await store.persistChanges();
      const options = { timeoutMs: PAID_CALL_TIMEOUT_MS };
      const result = await workspace.callFunction(
        function_name,
        { ...input, request_id: id },
        options,
      );
      store.updateRecord(id, { status: 'succeeded', result });
    } catch (error) {
      if (!(error instanceof AppError)) workspace.services.crashReporter.reportError(error);
      store.updateRecord(id, {
        status: UNKNOWN_OUTCOME_CODES.includes(error.code) ? 'interrupted' : 'failed',
        error: { code: error.code ?? 'unexpected', details: error.details ?? {} },
      });
    } finally {
      inFlightIds.delete(id);
    }
  }

  function resumeRequests() {
    if (!workspace.status.getState().isOnline) return;
    store.getRecords().filter(isUnfinished).forEach(sendRequest);
  }

  // Deferred, because a module may be created while React renders.
  Promise.resolve().then(resumeRequests);
  store.state.subscribe((state, previous) => state.status !== previous.status && resumeRequests());
  workspace.status.subscribe(
    (state, previous) => state.isOnline !== previous.isOnline && resumeRequests(),
  );

  function dismissRequest(targetKey) {
    const request = findRequest(targetKey);
    if (request) store.deleteRecords([request.id]);
  }

  return {
    findRequest,
    dismissRequest,

    /**
     * Resolves when the request's record holds its outcome. Repeating a call whose outcome is
     * unknown reuses its request_id, since it may have been charged. A different call replaces it.
     *
     * @param context Values that the caller needs when it applies the result.
     */
    startRequest({ targetKey, functionName, input, context = {} }) {
      const earlierRequest = findRequest(targetKey);
      const isRetry =
        earlierRequest?.status === 'interrupted' &&
        isSameCall(earlierRequest, { functionName, input });
      if (isRetry || earlierRequest?.status === 'running') return sendRequest(earlierRequest);
      dismissRequest(targetKey);
      const values = { function_name: functionName, target_key: targetKey, input, context };
      return sendRequest(store.createRecord(values));
    },
  };
}
