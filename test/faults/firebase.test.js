// The app's real Firebase adapters and workspace, with their production timeouts, behind a proxy to
// the emulator. The tests run concurrently, so those timeouts elapse once.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { deleteApp, initializeApp } from 'firebase/app';
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';
import { CONTACT_LISTS } from '../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { getCollectionReference, queryRecords } from '../../functions/server/records.js';
import { createBackend } from '../../src/services/firebase/createBackend.js';
import { createWorkspace } from '../../src/stores/createWorkspace.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { OUTAGE_STATES, startFaultyProxy } from '../fakes/startFaultyProxy.js';
import { createTestServer } from '../support/createTestServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertUserMessage } from './support.js';

const UNREACHABLE_PATTERN = /couldn’t reach Rostrum/;
// The SDK's reconnection delay grows to 90 s.
const RECOVERY_TIMEOUT_MS = 4 * MINUTE_MS;
// The SDK queues a batch whichever way the connection fails, so one state covers batches.
const EDITS = [
  { state: 'down', method: 'transaction', collection: DRAFTS, fieldName: 'body' },
  { state: 'unresponsive', method: 'transaction', collection: DRAFTS, fieldName: 'body' },
  { state: 'unresponsive', method: 'batch', collection: CONTACT_LISTS, fieldName: 'name' },
];

// The SDK logs every failed connection.
[fullSdk, liteSdk].forEach((sdk) => sdk.setLogLevel('silent'));
const server = await createTestServer();
after(server.close);

/** Resolves to a backend whose every request goes through `proxy` to `targetPort`. */
async function connectBackend({ targetPort, uid }) {
  const proxy = await startFaultyProxy(targetPort);
  const app = initializeApp({ projectId: server.projectId }, randomUUID());
  const [firestore, firestoreLite] = [fullSdk, liteSdk].map((sdk) => {
    const instance = sdk.getFirestore(app);
    const mockUserToken = uid && { sub: uid };
    sdk.connectFirestoreEmulator(instance, LOOPBACK_HOST, proxy.port, { mockUserToken });
    return instance;
  });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, proxy.port);
  const closeBackend = () => deleteApp(app).finally(proxy.close);
  return { proxy, backend: createBackend({ firestore, firestoreLite, functions }), closeBackend };
}

/** Resolves to a new account's workspace, which is offline until the test sets it online. */
async function setUpWorkspace(testContext) {
  const { uid } = await server.createAccount();
  const { proxy, backend, closeBackend } = await connectBackend({
    targetPort: PORTS.firestore,
    uid,
  });
  const services = {
    backend,
    clock: server.context.clock,
    crashReporter: { reportError: assert.ifError },
    createId: randomUUID,
    storage: createMemoryStorage(),
  };
  const workspace = createWorkspace({ services, profileId: uid, deviceId: 'device-1' });
  await workspace.open();
  testContext.after(() => workspace.close().finally(closeBackend));
  return { proxy, workspace };
}

function listStoredRecords({ profileId }, collection) {
  const reference = getCollectionReference(server.context.firestore, profileId, collection);
  return queryRecords(collection, reference);
}

describe('Firebase outages', { concurrency: true }, () => {
  for (const state of OUTAGE_STATES) {
    test(`a call is reported as failed while Functions are ${state}`, async (testContext) => {
      const { proxy, backend, closeBackend } = await connectBackend({
        targetPort: PORTS.functions,
      });
      testContext.after(closeBackend);
      proxy.setState(state);
      await assertUserMessage(
        () => backend.callFunction('getPublishedPage', {}, { timeoutMs: 1000 }),
        UNREACHABLE_PATTERN,
      );
    });

    test(`a pull is reported as failed while Firestore is ${state}`, async (testContext) => {
      const { proxy, workspace } = await setUpWorkspace(testContext);
      proxy.setState(state);
      workspace.setOnline(true);
      const error = await waitUntil(() => workspace.status.getState().syncError, 'syncError');
      assert.equal(error.code, 'server_unreachable');
    });
  }

  for (const { state, method, collection, fieldName } of EDITS) {
    test(`a ${method} that failed while Firestore was ${state} is stored once, later`, async (testContext) => {
      const { proxy, workspace } = await setUpWorkspace(testContext);
      workspace.setOnline(true);
      const store = await workspace.loadStore(collection);
      await waitUntil(workspace.getProfile, 'the profile');

      proxy.setState(state);
      store.createRecord({ [fieldName]: 'kept' });
      await assertUserMessage(workspace.flushOutbox, UNREACHABLE_PATTERN);

      proxy.setState('up');
      const isPushed = () => workspace.status.getState().pendingCount === 0;
      await waitUntil(isPushed, 'the push', RECOVERY_TIMEOUT_MS);
      const records = await listStoredRecords(workspace, collection);
      assert.deepEqual(
        records.map((record) => record[fieldName]),
        ['kept'],
      );
    });
  }
});
