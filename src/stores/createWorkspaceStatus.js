// Sums the state of a workspace's stores and sync engine into the one status that screens show.

import { sumBy } from 'es-toolkit/math';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../functions/domain/errors.js';
import { PULL_TIMEOUT_MS, watchFirstPull } from './watchFirstPull.js';

const PULL_TIMEOUT_ERROR = new AppError(
  'server_unreachable',
  `A pull made no progress for ${PULL_TIMEOUT_MS} ms`,
);

export function createWorkspaceStatus() {
  const stores = [];
  let isOnline = false;
  let engineError = null;

  function computeStatus() {
    const states = stores.map((store) => store.state.getState());
    const isPullOverdue = states.some((state) => state.isPullOverdue);
    return {
      isOnline,
      pendingCount: sumBy(states, (state) => state.pendingCount),
      rejectedCount: sumBy(states, (state) => state.rejectedCount),
      corruptCount: sumBy(states, (state) => state.corruptCount),
      storageError: states.find((state) => state.storageError)?.storageError ?? null,
      syncError: engineError ?? (isPullOverdue ? PULL_TIMEOUT_ERROR : null),
    };
  }

  const status = createStore(computeStatus);

  function updateStatus() {
    const nextStatus = computeStatus();
    if (!shallow(status.getState(), nextStatus)) status.setState(nextStatus);
  }

  return {
    status,
    addStore(store) {
      stores.push(store);
      store.state.subscribe(updateStatus);
      watchFirstPull(store, status);
    },
    setOnline(isOnlineNow) {
      isOnline = isOnlineNow;
      updateStatus();
    },
    setEngineError(error) {
      engineError = error;
      updateStatus();
    },
  };
}
