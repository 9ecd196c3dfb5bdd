// One profile's data on this device: its collection stores, opened on demand, and the sync
// engine that serves them. The trial is a workspace without a sync engine.

import { COLLECTIONS } from '../../functions/domain/collections.js';
import { AppError } from '../../functions/domain/errors.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { createCollectionStorage } from '../services/storage/createCollectionStorage.js';
import { createFileWriter } from '../services/storage/createFileWriter.js';
import { createSyncEngine } from '../services/sync/createSyncEngine.js';
import { SYNC_STRATEGIES } from '../services/sync/strategies/index.js';
import { createCollectionStore } from './createCollectionStore.js';
import { createWorkspaceStatus } from './createWorkspaceStatus.js';
import { DEVICE_VALUES } from './deviceCollections.js';

export function createWorkspace({ services, profileId, email, deviceId, isSandbox = false }) {
  const stores = new Map();
  const loadPromises = new Map();
  const modules = new Map();
  const workspaceStatus = createWorkspaceStatus();
  const { status } = workspaceStatus;
  const fileWriter = createFileWriter(services.files, profileId);
  let isClosed = false;

  function handleSyncFailureChange(syncError) {
    if (syncError && !(syncError instanceof AppError))
      services.crashReporter.reportError(syncError);
    workspaceStatus.setEngineError(syncError);
  }

  const remote = isSandbox ? null : services.backend.createRemoteStore(profileId);
  const syncEngine =
    remote &&
    createSyncEngine({
      remote,
      deviceId,
      createId: services.createId,
      // The rules accept writes only under an existing profile.
      canPush: () => workspace.getProfile() !== null,
      onFailureChange: handleSyncFailureChange,
    });

  async function openStore(store) {
    // A request that outlives the workspace must not write to a profile that was erased.
    if (isClosed) await store.close();
    await store.load();
    if (store.state.getState().status !== 'ready') return;
    if (store.strategy === SYNC_STRATEGIES.none) store.state.setState({ isPulled: true });
    else syncEngine.attachStore(store);
  }

  /** Returns the store at once; it loads and starts to sync in the background. */
  function getStore(collection) {
    if (!stores.has(collection)) {
      const strategy = SYNC_STRATEGIES[isSandbox ? 'none' : collection.syncStrategy];
      const onEdit = () => strategy.push && syncEngine.schedulePush();
      const store = createCollectionStore({ collection, strategy, profileId, services, onEdit });
      stores.set(collection, store);
      loadPromises.set(store, openStore(store));
      workspaceStatus.addStore(store);
    }
    return stores.get(collection);
  }

  async function loadStore(collection) {
    const store = getStore(collection);
    await loadPromises.get(store);
    const { status: loadStatus, storageError } = store.state.getState();
    if (loadStatus === 'error') throw storageError;
    return store;
  }

  /** A collection that fails to load shows in `status`, and leaves the others usable. */
  async function openIfPending(collection) {
    const location = { storage: services.storage, profileId, collectionName: collection.name };
    if (!(await createCollectionStorage(location).hasPendingEntries())) return;
    const store = getStore(collection);
    await loadPromises.get(store);
    // Signing out must still warn of the edits that could not be counted.
    if (store.state.getState().status === 'error') store.state.setState({ pendingCount: 1 });
  }

  const persistChanges = () =>
    Promise.all(Array.from(stores.values(), (store) => store.persistChanges()));

  async function flushOutbox() {
    if (isSandbox) throw new AppError('sign_up_required', 'The sandbox has no server');
    await Promise.all(loadPromises.values());
    await syncEngine.flushOutbox();
  }

  const workspace = {
    services,
    profileId,
    email,
    isSandbox,
    status,
    remote,
    getStore,
    loadStore,
    persistChanges,
    flushOutbox,
    writeFile: fileWriter.writeFile,
    getProfile: () => getStore(PROFILE).getRecord(profileId),

    /** Returns this workspace's one instance of `createModule(workspace)`, which may have `close`. */
    getModule(createModule) {
      if (!modules.has(createModule)) modules.set(createModule, createModule(workspace));
      return modules.get(createModule);
    },

    /** Flushes the outbox first, so the function reads what the user sees. */
    async callFunction(name, input, options) {
      await flushOutbox();
      return services.backend.callFunction(name, input, options);
    },

    /** Persists and starts a push without their delays, since timers stop in the background. */
    saveNow() {
      syncEngine?.flushOutbox();
      return persistChanges();
    },

    /** Loads what every screen needs, and each collection that has unpushed changes. */
    async open() {
      await Promise.all([
        loadStore(PROFILE),
        loadStore(DEVICE_VALUES),
        ...COLLECTIONS.map(openIfPending),
      ]);
      // Changes made during onboarding are pushed once the profile arrives.
      getStore(PROFILE).state.subscribe(() => syncEngine?.schedulePush());
    },

    setOnline(isOnline) {
      if (isOnline === status.getState().isOnline) return;
      syncEngine?.setOnline(isOnline);
      workspaceStatus.setOnline(isOnline);
    },

    /** Tries failed loads, failed saves and rejected pushes again. Failures show in `status`. */
    retryFailures() {
      for (const store of stores.values()) {
        if (store.state.getState().status === 'error') loadPromises.set(store, openStore(store));
        store.state.setState({ isPullOverdue: false });
        store.outbox.clearRejections();
        store.persistChanges();
      }
      syncEngine?.flushOutbox();
    },

    dismissCorruption: () => stores.forEach((store) => store.state.setState({ corruptCount: 0 })),

    /** Stops syncing and saves what it can. A failed save has already been shown in `status`. */
    async close() {
      isClosed = true;
      workspace.setOnline(false);
      modules.forEach((module) => module.close?.());
      await Promise.allSettled(Array.from(stores.values(), (store) => store.persistChanges()));
      await Promise.all(Array.from(stores.values(), (store) => store.close()));
      await fileWriter.close();
    },
  };
  return workspace;
}
