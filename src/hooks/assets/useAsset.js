import { useEffect, useState } from 'react';
import { AppError } from '../../../functions/domain/errors.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { getLoadedAsset, loadAsset } from '../../stores/assets/assets.js';
import { useOnlineStatus } from '../useOnlineStatus.js';

/**
 * Returns `{ asset, error }`; both are null while it loads and for a null `assetId`. A failed load
 * is tried again when the connection returns.
 */
export function useAsset(assetId) {
  const workspace = useWorkspace();
  const isOnline = useOnlineStatus();
  const [outcome, setOutcome] = useState(null);
  const asset = assetId ? getLoadedAsset(workspace, assetId) : null;
  const shouldLoad = Boolean(assetId) && asset === null;

  useEffect(() => {
    if (!shouldLoad) return undefined;
    let isCurrent = true;
    loadAsset(workspace, assetId).then(
      () => isCurrent && setOutcome({ assetId, error: null }),
      (error) => {
        if (!(error instanceof AppError)) workspace.services.crashReporter.reportError(error);
        if (isCurrent) setOutcome({ assetId, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [workspace, assetId, shouldLoad, isOnline]);

  return { asset, error: shouldLoad && outcome?.assetId === assetId ? outcome.error : null };
}
