import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { listProfileNames } from '../../../functions/domain/news/profileNames.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useActionGuard } from '../useActionGuard.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useDeviceValue } from '../useDeviceValue.js';
import { useProfile } from '../useProfile.js';
import { useCollectionStatus, useRecords } from '../useRecords.js';

const REFRESH_TIMEOUT_MS = MINUTE_MS;

/**
 * Refreshes on request, and by itself when what selects sources or mentions has changed.
 * Between those, the server's schedule brings the news.
 */
export function useNewsRefresh() {
  const workspace = useWorkspace();
  const profile = useProfile();
  const sources = useRecords(NEWS_SOURCES);
  const areSourcesReady = useCollectionStatus(NEWS_SOURCES) === 'ready';
  const isFocused = useIsFocused();
  const showSnackbar = useSnackbar();
  const { blockReason, guardAction } = useActionGuard({ kind: 'server' });
  const [refreshedKey, setRefreshedKey] = useDeviceValue('news_settings_key', null);
  const [isPulling, setIsPulling] = useState(false);
  const mutedIds = sources
    .filter((source) => source.is_muted)
    .map(({ id }) => id)
    .sort();
  const settingsKey = JSON.stringify([
    profile.country,
    profile.region,
    profile.language,
    profile.topics,
    listProfileNames(profile),
    mutedIds,
  ]);

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async () => {
      await workspace.callFunction('refreshNews', {}, { timeoutMs: REFRESH_TIMEOUT_MS });
      setRefreshedKey(settingsKey);
    },
    { isErrorInline: true },
  );

  const canRefresh = isFocused && areSourcesReady && !workspace.isSandbox && blockReason === null;
  const startRefresh = useEffectEvent(runAction);
  useEffect(() => {
    if (canRefresh && settingsKey !== refreshedKey) startRefresh();
  }, [canRefresh, settingsKey, refreshedKey]);

  async function requestRefresh() {
    if (blockReason) return showSnackbar({ message: blockReason });
    setIsPulling(true);
    await guardAction(runAction);
    return setIsPulling(false);
  }

  return { requestRefresh, isPulling, isRunning, errorMessage: blockReason ? null : errorMessage };
}
