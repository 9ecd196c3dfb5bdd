import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Icon from '../../design/Icon.js';
import Row from '../../design/Row.js';
import { strings } from '../../i18n/strings.js';

const STATE_ICONS = {
  saved: 'cloud-done-outline',
  syncing: 'sync-outline',
  offline: 'cloud-offline-outline',
  unsynced: 'phone-portrait-outline',
  unsaved: 'alert-circle',
};

function selectSyncState(status, isSandbox) {
  const { isOnline, pendingCount, rejectedCount, storageError, syncError } = status;
  if (storageError) return 'unsaved';
  if (isSandbox) return 'unsynced';
  if (!isOnline) return 'offline';
  if (pendingCount === 0) return 'saved';
  return syncError || rejectedCount > 0 ? 'unsynced' : 'syncing';
}

export default function SyncIndicator() {
  const { status, isSandbox } = useWorkspace();
  const syncState = useStore(status, (state) => selectSyncState(state, isSandbox));
  const color = syncState === 'unsaved' ? 'error' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon name={STATE_ICONS[syncState]} color={color} size={18} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {strings.common.sync[syncState]}
      </AppText>
    </Row>
  );
}
