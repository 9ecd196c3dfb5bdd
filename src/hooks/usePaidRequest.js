import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { createPaidRequests } from '../stores/createPaidRequests.js';
import { PAID_REQUESTS } from '../stores/deviceCollections.js';
import { useCollectionStore } from './useRecords.js';

/**
 * Tracks the paid call for `targetKey`. A `result` stays, also across restarts, until
 * `dismissRequest` is called. `startRequest` takes `{ functionName, input, context }`.
 */
export function usePaidRequest(targetKey) {
  const paidRequests = useWorkspace().getModule(createPaidRequests);
  const { state } = useCollectionStore(PAID_REQUESTS);
  const request = useStore(state, () => paidRequests.findRequest(targetKey));
  const actions = useMemo(
    () => ({
      startRequest: (call) => paidRequests.startRequest({ ...call, targetKey }),
      dismissRequest: () => paidRequests.dismissRequest(targetKey),
    }),
    [paidRequests, targetKey],
  );
  return {
    ...actions,
    request,
    isRunning: request?.status === 'running',
    result: request?.result ?? null,
    error: request?.error ?? null,
  };
}
