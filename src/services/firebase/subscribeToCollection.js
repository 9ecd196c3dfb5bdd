// Pulls a collection in cursor order. A listener delivers what is recent. When its page fills, the
// backlog is read with Firestore Lite, which skips the listener's sorted cache and so takes a
// fraction of the CPU time.

import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { withTimeout } from '../../../functions/domain/withTimeout.js';
import { isServerState, LISTENER_OPTIONS, parseDocument } from './snapshots.js';

export const LISTENER_PAGE_SIZE = 200;
export const BACKLOG_PAGE_SIZE = 5000;
const BACKLOG_PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

function getLastCursor(docs, previousCursor) {
  if (docs.length === 0) return previousCursor;
  const { seconds, nanoseconds } = docs.at(-1).get('synced_at');
  return { seconds, nanoseconds, id: docs.at(-1).id };
}

/** `sdk` is the module that created `firestore`; the two SDKs share no objects. */
function buildPageQuery(sdk, firestore, { path, cursor, pageSize }) {
  const { collection, documentId, limit, orderBy, query, startAfter, Timestamp } = sdk;
  const start = cursor && startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id);
  const constraints = [orderBy('synced_at'), orderBy(documentId()), start, limit(pageSize)];
  return query(collection(firestore, path), ...constraints.filter(Boolean));
}

/**
 * Calls `onRecords(records, cursor, isComplete)` with every change after `initialCursor`, until
 * `onError` is called or the returned function is.
 */
export function subscribeToCollection({ firestore, firestoreLite }, subscription) {
  const { path, initialCursor, onRecords, onError } = subscription;
  let isStopped = false;
  let stopListener;

  async function pullBacklog(cursor) {
    const page = { path, cursor, pageSize: BACKLOG_PAGE_SIZE };
    const { docs } = await withTimeout(
      liteSdk.getDocs(buildPageQuery(liteSdk, firestoreLite, page)),
      BACKLOG_PAGE_TIMEOUT_MS,
    );
    if (isStopped) return;
    const nextCursor = getLastCursor(docs, cursor);
    const isComplete = docs.length < BACKLOG_PAGE_SIZE;
    if (isComplete) startListener(nextCursor);
    else startBacklogPull(nextCursor);
    onRecords(docs.map(parseDocument), nextCursor, isComplete);
  }

  function startBacklogPull(cursor) {
    pullBacklog(cursor).catch((error) => {
      if (isStopped) return;
      stopSubscription();
      onError(error);
    });
  }

  function startListener(cursor) {
    const changedIds = new Set();
    function handleSnapshot(snapshot) {
      snapshot.docChanges().forEach((change) => changedIds.add(change.doc.id));
      if (!isServerState(snapshot)) return;
      const { docs } = snapshot;
      const records = docs.filter(({ id }) => changedIds.has(id)).map(parseDocument);
      const nextCursor = getLastCursor(docs, cursor);
      const isComplete = docs.length < LISTENER_PAGE_SIZE;
      changedIds.clear();
      if (!isComplete) {
        stopListener();
        startBacklogPull(nextCursor);
      }
      onRecords(records, nextCursor, isComplete);
    }
    const page = { path, cursor, pageSize: LISTENER_PAGE_SIZE };
    const pageQuery = buildPageQuery(fullSdk, firestore, page);
    stopListener = fullSdk.onSnapshot(pageQuery, LISTENER_OPTIONS, handleSnapshot, onError);
  }

  function stopSubscription() {
    isStopped = true;
    stopListener();
  }

  startListener(initialCursor);
  return stopSubscription;
}
