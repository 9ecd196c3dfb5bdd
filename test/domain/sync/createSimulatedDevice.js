// The real workspace and sync engine on a connection that the test controls. Nothing here waits
// for a timer, so a run is deterministic.

import { AppError } from '../../../functions/domain/errors.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { createWorkspace } from '../../../src/stores/createWorkspace.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createMemoryStorage } from '../../fakes/createMemoryStorage.js';

export const PROFILE_ID = 'owner';

export async function createSimulatedDevice({
  server,
  collection,
  deviceId = 'a',
  storage = createMemoryStorage(),
}) {
  const subscriptions = new Set();
  let idCount = 0;
  let onCommitted = null;
  const device = { storage, rejectedIds: [] };

  async function sendWrite(ids, commitWrite) {
    if (ids.some((id) => device.rejectedIds.includes(id)))
      throw new AppError('write_rejected', 'Denied');
    const result = await commitWrite();
    onCommitted?.();
    return result;
  }

  const remote = {
    runTransaction: (target, id, resolve) =>
      sendWrite([id], () => server.remote.runTransaction(target, id, resolve)),
    writeBatch: (target, writes) =>
      sendWrite(
        writes.map(({ data }) => data.id),
        () => server.remote.writeBatch(target, writes),
      ),
    subscribe(target, cursor, { onRecords }) {
      const subscription = { target, cursor, onRecords };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };

  async function openWorkspace() {
    const services = {
      storage: device.storage,
      clock: createFakeClock('2027-03-01T12:00:00Z'),
      createId: () => `${deviceId}${(idCount += 1)}`,
      backend: { createRemoteStore: () => remote },
      crashReporter: {
        reportError: (error) => {
          throw error;
        },
      },
    };
    device.workspace = createWorkspace({ services, profileId: PROFILE_ID, deviceId });
    await device.workspace.open();
    device.workspace.getStore(PROFILE).receiveRecords([{ id: PROFILE_ID }]);
    device.store = await device.workspace.loadStore(collection);
    device.workspace.setOnline(true);
  }
  await openWorkspace();

  return Object.assign(device, {
    /** Delivers the server's changes and returns how many records that read. */
    pull() {
      let readCount = 0;
      for (const subscription of subscriptions) {
        const { records, cursor } = server.readChanges(subscription.target, subscription.cursor);
        subscription.cursor = cursor;
        subscription.onRecords(records, cursor, true);
        readCount += records.length;
      }
      return readCount;
    },

    /** `beforeAcknowledgement` runs after each commit; the acknowledgement may then be lost. */
    async push({ isAcknowledgementLost = false, beforeAcknowledgement } = {}) {
      onCommitted = () => {
        beforeAcknowledgement?.();
        if (isAcknowledgementLost) throw new AppError('server_unreachable', 'Response lost');
      };
      try {
        await device.workspace.flushOutbox();
      } catch (error) {
        if (!['server_unreachable', 'offline'].includes(error.code)) throw error;
      }
    },

    /** Kills the app, which keeps only what is on disk, and starts it again. */
    async restart({ storageFailure = null } = {}) {
      device.storage = createMemoryStorage(device.storage.values);
      device.storage.failure = storageFailure;
      await device.workspace.close();
      await openWorkspace();
    },

    close: () => device.workspace.close(),
  });
}

export async function syncDevices(devices) {
  devices.forEach((device) => device.workspace.setOnline(true));
  for (const device of [...devices, ...devices]) await device.push();
  devices.forEach((device) => device.pull());
}
