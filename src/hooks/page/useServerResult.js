import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useOnlineStatus } from '../useOnlineStatus.js';
import { useAsyncResult } from './useAsyncResult.js';

const OFFLINE_ERROR = { code: 'offline' };

/** useAsyncResult for a server read. It makes no call in the trial, and waits for a connection. */
export function useServerResult(loadResult, { isEnabled = true } = {}) {
  const isOnline = useOnlineStatus();
  const isRequired = !useWorkspace().isSandbox && isEnabled;
  const query = useAsyncResult(isRequired && isOnline ? loadResult : null);
  return isRequired && !isOnline ? { ...query, error: OFFLINE_ERROR } : query;
}
