import { SECOND_MS } from '../../functions/domain/time.js';

export const PULL_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Maintains two flags in `store.state` until its first pull completes.
 *
 * `isAwaitingPull` holds while the device has nothing to show and the server may yet answer. It
 * never turns true again, so reconnecting does not replace an open form with a loading state.
 *
 * `isPullOverdue` turns true after PULL_TIMEOUT_MS without progress, because a Firestore listener
 * reports no error while the server is down.
 */
export function watchFirstPull(store, workspaceStatus) {
  let timer = null;

  function updateFlags() {
    const { isOnline, syncError } = workspaceStatus.getState();
    const { isPulled, isAwaitingPull, isPullOverdue, pendingCount } = store.state.getState();
    const isPulling = isOnline && !isPulled && store.collection.isPulled !== false;
    const hasLocalData = pendingCount > 0 || Boolean(store.getCursor());

    clearTimeout(timer);
    if (isPulling && !isPullOverdue) {
      timer = setTimeout(() => store.state.setState({ isPullOverdue: true }), PULL_TIMEOUT_MS);
    }
    if (isPullOverdue && !isPulling) store.state.setState({ isPullOverdue: false });
    if (isAwaitingPull && (!isPulling || hasLocalData || syncError)) {
      store.state.setState({ isAwaitingPull: false });
    }
  }

  store.state.subscribe(updateFlags);
  workspaceStatus.subscribe(updateFlags);
  updateFlags();
}
