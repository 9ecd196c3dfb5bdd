// The real functions in the test's own process, against the Firestore and Auth emulators.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';
import { createDevFunctions } from '../../dev/functions/createDevFunctions.js';
import { seedAccount, writeRecords } from '../../dev/seed/seedAccount.js';
import { convertCallableError } from '../../src/services/firebase/convertErrors.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createUniqueEmail } from './inbox.js';
import { watchQueryIndexes } from './watchQueryIndexes.js';

/** Parses bodies as the Cloud Functions runtime does. */
function createHttpApp() {
  const options = {
    limit: '32mb',
    verify: (request, response, bytes) => (request.rawBody = bytes),
  };
  return express().use(
    express.json(options),
    express.urlencoded({ ...options, extended: true }),
    express.text(options),
    express.raw({ ...options, type: '*/*' }),
  );
}

/** An emulator started with imported data seeds every new project with it, so clear that. */
async function createEmptyProject() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing ${projectId} failed with ${response.status}`);
  return projectId;
}

/**
 * By default the server has a project of its own, so its data is isolated, and a fake clock.
 * HTTP functions are served at `${baseUrl}/<name>`, which is also its PUBLIC_BASE_URL.
 *
 * @param adapters Replacements for single adapters of the context.
 * @param transformFirestoreCall A gRPC callInvocationTransformer that sees every Firestore call.
 */
export async function createTestServer({
  adapters,
  settings,
  projectId,
  transformFirestoreCall,
} = {}) {
  const httpApp = createHttpApp();
  const httpServer = httpApp.listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  const baseUrl = `http://${LOOPBACK_HOST}:${httpServer.address().port}`;
  const logEntries = [];
  const createLogMethod = (level) => (message, details) =>
    logEntries.push({ level, message, details });
  const logger = Object.fromEntries(
    ['debug', 'info', 'warn', 'error'].map((level) => [level, createLogMethod(level)]),
  );
  const { functions, getContext, firebaseApp } = createDevFunctions({
    projectId: projectId ?? (await createEmptyProject()),
    appName: randomUUID(),
    settings: { PUBLIC_BASE_URL: baseUrl, ...settings },
    overrideAdapters: () => ({ clock: createFakeClock(), logger, ...adapters }),
  });
  Object.entries(functions).forEach(([name, handler]) => httpApp.use(`/${name}`, handler));
  const assertQueriesIndexed = watchQueryIndexes(getFirestore(firebaseApp), transformFirestoreCall);
  const context = getContext();

  return {
    baseUrl,
    context,
    functions,
    logEntries,
    projectId: firebaseApp.options.projectId,

    /** Creates an empty account; options go to seedAccount. Resolves to `{ uid, email, profile }`. */
    createAccount: (options) =>
      seedAccount(context, { email: createUniqueEmail(), isEmpty: true, ...options }),
    writeRecords: (account, collection, records) =>
      writeRecords(context, account.uid, collection, records),

    /** Calls a callable as `caller`, an account or `{ address }`. Failures carry the AppError `code`. */
    async call(name, data, { uid, email, address = randomUUID() } = {}) {
      const request = {
        data,
        auth: uid && { uid, token: { email } },
        rawRequest: { headers: { 'x-forwarded-for': address } },
      };
      try {
        return await functions[name].run(request);
      } catch (error) {
        throw error.details?.code ? convertCallableError(error) : error;
      }
    },

    /** Rejects if a query lacked its entry in firestore.indexes.json, which the emulator ignores. */
    async close() {
      httpServer.closeAllConnections();
      httpServer.close();
      await context.firestore.terminate();
      await deleteApp(firebaseApp);
      assertQueriesIndexed();
    },
  };
}
