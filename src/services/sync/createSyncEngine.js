// Drains the outbox of every attached collection store and pulls the server's changes into it.

import { chunk } from 'es-toolkit/array';
import { AppError } from '../../../functions/domain/errors.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { withTimeout } from '../../../functions/domain/withTimeout.js';

// Firestore sustains about one write a second to one document.
const PUSH_DELAY_MS = 1500;
const PUSH_TIMEOUT_MS = 30 * SECOND_MS;
const PUSH_CONCURRENCY = 6;
const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/**
 * @param canPush Returns false while the server would reject every write.
 * @param onFailureChange Receives a push or pull failure, and null once pushes succeed again.
 */
export function createSyncEngine({ remote, deviceId, createId, canPush, onFailureChange }) {
  const stopPullByStore = new Map();
  let isOnline = false;
  let pushTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let pushQueue = Promise.resolve();

  const getSyncContext = ({ collection }) => ({ collection, remote, deviceId, createId });

  async function pushBatch(store, entries) {
    const syncContext = getSyncContext(store);
    try {
      const results = await withTimeout(store.strategy.push(entries, syncContext), PUSH_TIMEOUT_MS);
      store.outbox.acknowledgePush(entries, results, syncContext);
    } catch (error) {
      if (error.code !== 'write_rejected') throw error;
      if (entries.length === 1) return store.outbox.markRejected(entries[0]);
      // A batch is atomic, so bisect it to keep one rejected record from blocking the others.
      for (const half of chunk(entries, Math.ceil(entries.length / 2)))
        await pushBatch(store, half);
    }
  }

  async function pushStore(store) {
    const entries = store.outbox.getEntries();
    if (entries.length === 0) return;
    // Disk first: after a crash, a revision that the server accepted must not be issued again.
    await store.persistChanges();
    for (const batches of chunk(chunk(entries, store.strategy.batchSize), PUSH_CONCURRENCY)) {
      const results = await Promise.allSettled(batches.map((batch) => pushBatch(store, batch)));
      const failure = results.find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
    }
  }

  function handleFailure(error) {
    if (!isOnline) return;
    onFailureChange(error);
    schedulePush(retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function handlePushSuccess() {
    onFailureChange(null);
    const stores = [...stopPullByStore.keys()];
    if (canPush() && stores.some((store) => store.outbox.getEntries().length > 0)) schedulePush();
  }

  function startPulls() {
    for (const [store, stopPull] of stopPullByStore) {
      if (stopPull !== null || store.collection.isPulled === false) continue;
      const stop = remote.subscribe(store.collection, store.getCursor(), {
        onRecords(records, cursor, isComplete) {
          retryDelayMs = MIN_RETRY_DELAY_MS;
          store.applyPull({ records, cursor, isComplete }, getSyncContext(store));
        },
        onError(error) {
          stopPullByStore.set(store, null);
          handleFailure(error);
        },
      });
      stopPullByStore.set(store, stop);
    }
  }

  /** Resolves once every change made before the call is on the server or marked rejected. */
  function flushOutbox() {
    const push = pushQueue.then(async () => {
      if (!isOnline) throw new AppError('offline', 'The outbox cannot be pushed while offline');
      startPulls();
      if (!canPush()) return;
      for (const store of stopPullByStore.keys()) await pushStore(store);
    });
    pushQueue = push.then(handlePushSuccess, handleFailure);
    return push;
  }

  function schedulePush(delayMs = PUSH_DELAY_MS) {
    if (!isOnline || pushTimer !== null) return;
    pushTimer = setTimeout(() => {
      pushTimer = null;
      // A rejection reaches handleFailure through pushQueue.
      flushOutbox();
    }, delayMs);
  }

  return {
    flushOutbox,
    schedulePush,

    /** Starts to sync a loaded store. */
    attachStore(store) {
      stopPullByStore.set(store, null);
      if (!isOnline) return;
      startPulls();
      if (store.outbox.getEntries().length > 0) schedulePush(0);
    },

    setOnline(isOnlineNow) {
      isOnline = isOnlineNow;
      clearTimeout(pushTimer);
      pushTimer = null;
      if (isOnline) {
        startPulls();
        schedulePush(0);
        return;
      }
      for (const [store, stopPull] of stopPullByStore) {
        stopPull?.();
        stopPullByStore.set(store, null);
      }
    },
  };
}
