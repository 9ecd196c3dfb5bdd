import { useCallback } from 'react';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { getCreditBalance } from '../../functions/domain/profile/credits.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { useNow } from './useNow.js';
import { useRecord } from './useRecords.js';

export function useProfile() {
  return useRecord(PROFILE, useWorkspace().profileId);
}

export function useProfileUpdater() {
  const workspace = useWorkspace();
  return useCallback(
    (changes) => workspace.getStore(PROFILE).updateRecord(workspace.profileId, changes),
    [workspace],
  );
}

export function useCreditBalance() {
  return getCreditBalance(useProfile(), useNow());
}
