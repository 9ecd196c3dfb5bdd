import { useStore } from 'zustand';
import {
  getPreference,
  NOTIFICATION_PREFS,
} from '../../../functions/domain/notifications/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { createNotificationPermission } from '../../stores/notifications/createNotificationPermission.js';
import { useCollectionStore, useRecord } from '../useRecords.js';

export function useNotificationPermission() {
  const { state, requestPermission } = useWorkspace().getModule(createNotificationPermission);
  return { status: useStore(state, ({ status }) => status), requestPermission };
}

/** Returns `[{ push, email }, updatePreference]`. */
export function useNotificationPreference(type) {
  const store = useCollectionStore(NOTIFICATION_PREFS);
  const preference = getPreference(type, useRecord(NOTIFICATION_PREFS, type));
  return [
    preference,
    (changes) => store.saveRecords([{ id: type, type, ...preference, ...changes }]),
  ];
}
