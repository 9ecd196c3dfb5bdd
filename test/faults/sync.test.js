import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { AppError } from '../../functions/domain/errors.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { createSimulatedDevice, syncDevices } from '../domain/sync/createSimulatedDevice.js';
import { createMemoryServer } from '../fakes/createMemoryServer.js';

const FAILING_TRANSACTIONS = {
  down: () => Promise.reject(new AppError('server_unreachable', 'Unavailable')),
  unresponsive: () => new Promise(() => undefined),
};

/** Returns a device with one draft whose first push has failed through `runTransaction`. */
async function createFailedPush(testContext, runTransaction) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const server = createMemoryServer();
  const device = await createSimulatedDevice({ server, collection: DRAFTS });
  testContext.after(device.close);
  const { mock: outage } = testContext.mock.method(server.remote, 'runTransaction', runTransaction);

  async function advanceMinutes(minuteCount) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      testContext.mock.timers.tick(MINUTE_MS);
      await setImmediate();
    }
  }

  device.store.createRecord({ id: 'draft', body: 'kept' });
  await advanceMinutes(2);
  return { server, device, outage, advanceMinutes };
}

for (const [state, runTransaction] of Object.entries(FAILING_TRANSACTIONS)) {
  test(`a push while Firestore is ${state} is reported and stays pending`, async (testContext) => {
    const { device } = await createFailedPush(testContext, runTransaction);
    const { syncError, pendingCount } = device.workspace.status.getState();
    assert.deepEqual([syncError.code, pendingCount], ['server_unreachable', 1]);
  });

  test(`an edit made while Firestore is ${state} is pushed once it is back`, async (testContext) => {
    const { server, outage, advanceMinutes } = await createFailedPush(testContext, runTransaction);
    outage.restore();
    await advanceMinutes(3);
    assert.equal(server.readData(DRAFTS, 'draft').body, 'kept');
  });
}

test('a later edit from a device whose clock is years behind still syncs', async (testContext) => {
  const server = createMemoryServer();
  const devices = await Promise.all(
    ['a', 'b'].map((deviceId) => createSimulatedDevice({ server, collection: DRAFTS, deviceId })),
  );
  testContext.after(() => Promise.all(devices.map((device) => device.close())));
  devices[0].store.createRecord({ id: 'draft', body: 'earlier' });
  await syncDevices(devices);
  devices[1].workspace.services.clock.setTime('2001-01-01T00:00:00Z');
  devices[1].store.updateRecord('draft', { body: 'later' });
  await syncDevices(devices);
  assert.deepEqual(
    devices[0].store.getRecords().map(({ body }) => body),
    ['later'],
  );
});
