import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForPromises } from 'node:timers/promises';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { AppError } from '../../../functions/domain/errors.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { createSyncEngine } from '../../../src/services/sync/createSyncEngine.js';
import { fieldsStrategy } from '../../../src/services/sync/strategies/fieldsStrategy.js';
import { createCollectionStore } from '../../../src/stores/createCollectionStore.js';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createMemoryStorage } from '../../fakes/createMemoryStorage.js';

const OUTAGE = new AppError('server_unreachable', 'The server is down');

/** Starts an online engine over one store, with mock timers. */
async function setUpEngine(testContext, remote) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  const store = createCollectionStore({
    collection: CONTACTS,
    strategy: fieldsStrategy,
    profileId: 'owner',
    services: { storage: createMemoryStorage(), clock: createFakeClock() },
    onEdit: () => engine.schedulePush(SECOND_MS),
  });
  const observed = { elapsedSeconds: 0, failure: null };
  const engine = createSyncEngine({
    remote: { subscribe: () => () => undefined, ...remote },
    canPush: () => true,
    onFailureChange: (failure) => (observed.failure = failure),
  });

  async function advanceSeconds(secondCount) {
    for (let index = 0; index < secondCount; index += 1) {
      observed.elapsedSeconds += 1;
      testContext.mock.timers.tick(SECOND_MS);
      await waitForPromises();
    }
  }

  await store.load();
  engine.attachStore(store);
  engine.setOnline(true);
  await advanceSeconds(1);
  return { store, observed, advanceSeconds };
}

test('doubles the delay between failed pushes, up to a minute', async (testContext) => {
  const attemptTimes = [];
  const { store, observed, advanceSeconds } = await setUpEngine(testContext, {
    async writeBatch() {
      attemptTimes.push(observed.elapsedSeconds);
      throw OUTAGE;
    },
  });
  store.createRecord({ id: 'contact-1' });
  await advanceSeconds(200);
  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  assert.deepEqual(delays, [2, 4, 8, 16, 32, 60, 60]);
});

test('clears the failure once a retried push succeeds', async (testContext) => {
  const writeBatch = testContext.mock.fn(async () => undefined);
  writeBatch.mock.mockImplementationOnce(() => Promise.reject(OUTAGE));
  const { store, observed, advanceSeconds } = await setUpEngine(testContext, { writeBatch });
  store.createRecord({ id: 'contact-1' });
  await advanceSeconds(1);
  assert.equal(observed.failure, OUTAGE);
  await advanceSeconds(2);
  assert.equal(observed.failure, null);
});

test('resumes a failed pull from its last cursor', async (testContext) => {
  const subscriptions = [];
  const { advanceSeconds } = await setUpEngine(testContext, {
    subscribe(collection, cursor, listeners) {
      subscriptions.push({ cursor, ...listeners });
      return () => undefined;
    },
  });
  const lastCursor = { id: 'contact-1' };
  subscriptions[0].onRecords([{ id: 'contact-1' }], lastCursor, false);
  subscriptions[0].onError(OUTAGE);
  await advanceSeconds(2);
  assert.deepEqual(
    subscriptions.map(({ cursor }) => cursor),
    [null, lastCursor],
  );
});
