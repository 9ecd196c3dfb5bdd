import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { AppError } from '../../functions/domain/errors.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { PULL_TIMEOUT_MS } from '../../src/stores/watchFirstPull.js';
import { setUpDevice } from './support.js';

const FAILING_TRANSACTIONS = {
  down: () => Promise.reject(new AppError('server_unreachable', 'Unavailable')),
  unresponsive: () => new Promise(() => undefined),
};

/** Returns a device with one draft whose first push has failed through `runTransaction`. */
async function createFailedPush(testContext, runTransaction) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const { server, device } = await setUpDevice(testContext);
  device.pull();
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

async function openUnpulledStore(testContext) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const { device } = await setUpDevice(testContext);
  device.pull();
  return { ...device, store: await device.workspace.loadStore(EVENTS) };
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

test('a first pull without an answer is reported after PULL_TIMEOUT_MS', async (testContext) => {
  const { workspace } = await openUnpulledStore(testContext);
  testContext.mock.timers.tick(PULL_TIMEOUT_MS);
  assert.equal(workspace.status.getState().syncError.code, 'server_unreachable');
});

test('a first pull is awaited for PULL_TIMEOUT_MS at most', async (testContext) => {
  const { store } = await openUnpulledStore(testContext);
  testContext.mock.timers.tick(PULL_TIMEOUT_MS - 1);
  assert.equal(store.state.getState().isAwaitingPull, true);
  testContext.mock.timers.tick(1);
  assert.equal(store.state.getState().isAwaitingPull, false);
});

test('a late pull clears the error', async (testContext) => {
  const { workspace, pull } = await openUnpulledStore(testContext);
  testContext.mock.timers.tick(PULL_TIMEOUT_MS);
  pull();
  assert.equal(workspace.status.getState().syncError, null);
});

test('reconnecting does not make an open collection await its pull again', async (testContext) => {
  const { workspace, store } = await openUnpulledStore(testContext);
  workspace.setOnline(false);
  workspace.setOnline(true);
  assert.equal(store.state.getState().isAwaitingPull, false);
});
