import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { connectEmulators, getDevConfig } from '../../dev/connectEmulators.js';
import { createBackend } from '../../src/services/firebase/createBackend.js';

/** The app's real backend adapter on its own Firebase app, connected to the emulators. */
export function createClientBackend() {
  const config = getDevConfig(LOOPBACK_HOST);
  const app = initializeApp(config.firebase, randomUUID());
  const firebase = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    // The XMLHttpRequest that Jest uses cannot read a response before it ends.
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, LOOPBACK_HOST);
  return { config, firebase, backend: createBackend(firebase), close: () => deleteApp(app) };
}
