// Shows the notifications that the server has stored. It keeps its own cursor and no records, so
// the background task can run without opening a workspace.

import { isPlainObject } from 'es-toolkit/predicate';
import { NOTIFICATIONS } from '../../functions/domain/notifications/collections.js';
import { SECOND_MS } from '../../functions/domain/time.js';
import { withTimeout } from '../../functions/domain/withTimeout.js';
import { strings } from '../i18n/strings.js';
import { parseStoredJson, readJsonValue } from './storage/readJsonValue.js';
import { getCollectionKey } from './storage/storageKeys.js';

const MAX_SEPARATE_NOTIFICATIONS = 3;
const MAX_SHOWN_ID_COUNT = 200;
const BACKGROUND_TIMEOUT_MS = 20 * SECOND_MS;

// The app's watcher and the background task's can receive the same records in one process.
let pullQueue = Promise.resolve();

function combineBurst(records) {
  if (records.length <= MAX_SEPARATE_NOTIFICATIONS) return records;
  const body = records
    .slice(-MAX_SEPARATE_NOTIFICATIONS)
    .map(({ title }) => title)
    .join('\n');
  return [
    {
      id: records.at(-1).id,
      title: strings.notifications.burstTitle(records.length),
      body,
      link: { name: 'home' },
    },
  ];
}

/** Resolves to the records that no watcher has claimed before. */
async function claimRecords(storage, profileId, records) {
  const key = getCollectionKey(profileId, NOTIFICATIONS.name, 'shown_ids');
  const storedIds = await readJsonValue(storage, key);
  const shownIds = Array.isArray(storedIds) ? storedIds : [];
  const newRecords = records.filter(({ id, is_deleted }) => !is_deleted && !shownIds.includes(id));
  if (newRecords.length > 0) {
    const ids = [...shownIds, ...newRecords.map(({ id }) => id)];
    await storage.setItem(key, JSON.stringify(ids.slice(-MAX_SHOWN_ID_COUNT)));
  }
  return newRecords;
}

/** A pull that found nothing stores a null cursor. A corrupt cursor counts as a first pull. */
async function readPullState(storage, cursorKey) {
  const json = await storage.getItem(cursorKey);
  const cursor = parseStoredJson(json);
  const isValid = json === 'null' || isPlainObject(cursor);
  return { initialCursor: isValid ? cursor : null, hasPulled: isValid };
}

/** Resolves to a stop function. A device's first pull shows nothing, since those are old. */
export async function watchNotifications(services, profileId, { onCaughtUp, onError }) {
  const { backend, notifications, storage } = services;
  const cursorKey = getCollectionKey(profileId, NOTIFICATIONS.name, 'shown_cursor');
  const { initialCursor, hasPulled } = await readPullState(storage, cursorKey);
  let isFirstPull = !hasPulled;
  let isStopped = false;

  async function showRecords(records, cursor, isComplete) {
    if (isStopped) return;
    const newRecords = isFirstPull ? [] : await claimRecords(storage, profileId, records);
    isFirstPull &&= !isComplete;
    // The cursor of an interrupted first pull would make its remaining pages look new.
    if (!isFirstPull) await storage.setItem(cursorKey, JSON.stringify(cursor));
    if ((await notifications.getPermissionStatus()) === 'granted') {
      for (const record of combineBurst(newRecords)) await notifications.showNotification(record);
    }
    if (isComplete) onCaughtUp?.();
  }

  const remote = backend.createRemoteStore(profileId);
  const unsubscribe = remote.subscribe(NOTIFICATIONS, initialCursor, {
    onRecords(...pull) {
      pullQueue = pullQueue.then(() => showRecords(...pull)).catch(onError);
    },
    onError,
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** The background task: shows what has arrived for the signed-in user, if there is one. */
export async function showPendingNotifications(services) {
  const stopFunctions = [];
  const caughtUp = new Promise((resolve, reject) => {
    function handleUser(user) {
      if (user === null) return resolve();
      watchNotifications(services, user.uid, { onCaughtUp: resolve, onError: reject }).then(
        (stop) => stopFunctions.push(stop),
        reject,
      );
    }
    stopFunctions.push(services.backend.subscribeToUser(handleUser));
  });
  try {
    await withTimeout(caughtUp, BACKGROUND_TIMEOUT_MS);
  } finally {
    stopFunctions.forEach((stop) => stop());
  }
}
