import { useCallback } from 'react';
import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { DEVICE_VALUES, setDeviceValue } from '../stores/deviceCollections.js';
import { useRecord } from './useRecords.js';

/** Like useState, but the JSON value is kept on this device, per profile, across restarts. */
export function useDeviceValue(key, defaultValue) {
  const workspace = useWorkspace();
  const setValue = useCallback((value) => setDeviceValue(workspace, key, value), [workspace, key]);
  return [useRecord(DEVICE_VALUES, key)?.content.value ?? defaultValue, setValue];
}
