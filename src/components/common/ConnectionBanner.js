import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import { useOnlineStatus } from '../../hooks/useOnlineStatus.js';
import { strings } from '../../i18n/strings.js';

const { offlineMessage, unreachableMessage } = strings.common.sync;

/** Shows `message` while offline, a notice while the server does not answer, and else nothing. */
export default function ConnectionBanner({ message = offlineMessage }) {
  const isOnline = useOnlineStatus();
  const hasSyncError = useStore(useWorkspace().status, (state) => state.syncError !== null);
  if (isOnline && !hasSyncError) return null;
  return <Banner icon="cloud-offline-outline" message={isOnline ? unreachableMessage : message} />;
}
