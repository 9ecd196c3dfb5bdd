import { useEffect } from 'react';
import { AppError } from '../../../functions/domain/errors.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useOnlineStatus } from '../../hooks/useOnlineStatus.js';
import { cleanUpAssets } from '../../stores/assets/cleanUpAssets.js';

/** Runs a due cleanup at launch and on reconnecting. One that fails stays due. */
export default function AssetCleanupObserver() {
  const workspace = useWorkspace();
  const isOnline = useOnlineStatus();
  useEffect(() => {
    if (workspace.isSandbox || !isOnline) return;
    cleanUpAssets(workspace).catch((error) => {
      if (!(error instanceof AppError)) workspace.services.crashReporter.reportError(error);
    });
  }, [workspace, isOnline]);
  return null;
}
