// Decides whose workspace is open: the signed-in account's, the trial's, or none.

import { createStore } from 'zustand/vanilla';
import { AppError } from '../../functions/domain/errors.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import {
  readLastSession,
  removeLastSession,
  writeLastSession,
} from '../services/storage/lastSession.js';
import { removeProfileKeys } from '../services/storage/storageKeys.js';
import { createCodeSignIn } from './createCodeSignIn.js';
import { createWorkspace } from './createWorkspace.js';

const SANDBOX_PROFILE_ID = 'sandbox';

export function createSession(services) {
  const { storage, backend, network, appLifecycle, crashReporter } = services;
  /** `status` is 'starting', 'signed_out', 'open' or 'failed'. */
  const state = createStore(() => ({ status: 'starting', workspace: null, expiredEmail: null }));
  let currentUser = null;
  let isOnline = true;
  let transitionQueue = Promise.resolve();

  /** Transitions run one at a time, so two workspaces never hold the same keys. */
  function enqueueTransition(runTransition) {
    transitionQueue = transitionQueue.then(runTransition).catch((error) => {
      crashReporter.reportError(error);
      state.setState({ status: 'failed', workspace: null });
    });
    return transitionQueue;
  }

  async function closeWorkspace() {
    const { workspace } = state.getState();
    if (workspace === null) return;
    state.setState({ status: 'starting', workspace: null });
    await workspace.close();
  }

  /** A profile that disappears was deleted, perhaps on another device, so its local copy goes too. */
  function watchForDeletion(workspace) {
    let hadProfile = workspace.getProfile() !== null;
    workspace.getStore(PROFILE).state.subscribe(() => {
      const hasProfile = workspace.getProfile() !== null;
      if (hadProfile && !hasProfile) enqueueTransition(leaveWorkspace);
      hadProfile = hasProfile;
    });
  }

  async function openWorkspace({ profileId, email = null, prepareWorkspace }) {
    await closeWorkspace();
    const isSandbox = profileId === SANDBOX_PROFILE_ID;
    const deviceId = await services.getDeviceId();
    const workspace = createWorkspace({ services, profileId, email, deviceId, isSandbox });
    await workspace.open();
    await prepareWorkspace?.(workspace);
    // The last session only selects the first screen, so a full device must not block the start.
    await writeLastSession(storage, workspace).catch(crashReporter.reportError);
    workspace.setOnline(isOnline);
    watchForDeletion(workspace);
    state.setState({ status: 'open', workspace, expiredEmail: null });
  }

  async function eraseProfile(profileId) {
    await removeProfileKeys(storage, profileId);
    await services.files.deleteProfileFiles(profileId);
  }

  async function leaveWorkspace() {
    const profileId = state.getState().workspace?.profileId;
    if (profileId === undefined) return;
    await closeWorkspace();
    await removeLastSession(storage);
    await eraseProfile(profileId);
    await services.notifications.clearNotifications();
    await backend.signOut();
    state.setState({ status: 'signed_out', expiredEmail: null });
  }

  async function eraseDeletedAccount(profileId) {
    await eraseProfile(profileId);
    if ((await readLastSession(storage))?.profile_id !== profileId) return;
    await removeLastSession(storage);
    await services.notifications.clearNotifications();
    state.setState({ expiredEmail: null });
  }

  /** A deletion while the app was closed looks like an expiry, so ask the server which it was. */
  async function checkExpiredAccount() {
    if (!isOnline || state.getState().expiredEmail === null) return;
    try {
      const { profile_id } = await readLastSession(storage);
      const { is_deleted } = await backend.callFunction('getAccountStatus', { profile_id });
      if (is_deleted) enqueueTransition(() => eraseDeletedAccount(profile_id));
    } catch (error) {
      // The check runs again at the next start or reconnection.
      if (!(error instanceof AppError)) crashReporter.reportError(error);
    }
  }

  async function applyUser() {
    const lastSession = await readLastSession(storage);
    if (currentUser !== null) {
      const { uid, email } = currentUser;
      if (state.getState().workspace?.profileId === uid) return;
      await openWorkspace({ profileId: uid, email });
      // The same address with a new uid means that the earlier account was deleted.
      const isReplaced = lastSession?.email === email && lastSession.profile_id !== uid;
      if (lastSession?.is_sandbox || isReplaced) await eraseProfile(lastSession.profile_id);
      return;
    }
    if (lastSession?.is_sandbox) return openWorkspace({ profileId: SANDBOX_PROFILE_ID });
    // A session without a user has expired. Its records stay on disk for the next sign-in.
    await closeWorkspace();
    state.setState({ status: 'signed_out', expiredEmail: lastSession?.email ?? null });
    checkExpiredAccount();
  }

  return {
    state,
    ...createCodeSignIn(backend),

    /** Returns a function that stops the session. */
    start() {
      const stopFunctions = [
        network.subscribe((isOnlineNow) => {
          isOnline = isOnlineNow;
          state.getState().workspace?.setOnline(isOnline);
          checkExpiredAccount();
        }),
        appLifecycle.subscribe((isActive) => {
          if (!isActive) state.getState().workspace?.saveNow().catch(crashReporter.reportError);
        }),
        backend.subscribeToUser((user) => {
          currentUser = user;
          enqueueTransition(applyUser);
        }),
      ];
      return () => {
        stopFunctions.forEach((stop) => stop());
        enqueueTransition(closeWorkspace);
      };
    },

    retryStart: () => enqueueTransition(applyUser),

    /** Opens the trial, after `seedWorkspace(workspace)` has filled it. */
    startTrial: (seedWorkspace) =>
      enqueueTransition(async () => {
        await eraseProfile(SANDBOX_PROFILE_ID);
        await openWorkspace({ profileId: SANDBOX_PROFILE_ID, prepareWorkspace: seedWorkspace });
      }),

    /** Leaves the account or the trial and erases its data from this device. */
    signOut: () => enqueueTransition(leaveWorkspace),
  };
}
