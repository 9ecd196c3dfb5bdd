import { useStore } from 'zustand';
import { useWorkspace } from '../contexts/WorkspaceContext.js';

export function useOnlineStatus() {
  return useStore(useWorkspace().status, (state) => state.isOnline);
}
