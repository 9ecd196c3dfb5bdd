import { createStore } from 'zustand/vanilla';
import { getDeviceValue, setDeviceValue } from '../deviceCollections.js';

const HAS_ASKED_KEY = 'has_asked_notification_permission';

/**
 * A workspace module with the permission's `status`. It asks once per account and device, never in
 * the trial, and reads the status again whenever the app returns from the system's settings.
 */
export function createNotificationPermission(workspace) {
  const { notifications, appLifecycle, crashReporter } = workspace.services;
  const state = createStore(() => ({ status: null }));

  async function requestPermission() {
    state.setState({ status: await notifications.register() });
  }

  async function refreshStatus() {
    const status = await notifications.getPermissionStatus();
    if (workspace.isSandbox || getDeviceValue(workspace, HAS_ASKED_KEY))
      return state.setState({ status });
    setDeviceValue(workspace, HAS_ASKED_KEY, true);
    await requestPermission();
  }

  const startRefresh = () => refreshStatus().catch(crashReporter.reportError);
  startRefresh();
  return {
    state,
    requestPermission,
    close: appLifecycle.subscribe((isActive) => isActive && startRefresh()),
  };
}
