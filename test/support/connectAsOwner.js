import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';

/** Opens the client SDKs on a test server's project as the user `uid`, under firestore.rules. */
export async function connectAsOwner({ projectId }, { uid }) {
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
  });
  const app = initializeApp({ projectId }, randomUUID());
  const [firestore, firestoreLite] = [fullSdk, liteSdk].map((sdk) => {
    const instance = sdk.getFirestore(app);
    sdk.connectFirestoreEmulator(instance, LOOPBACK_HOST, PORTS.firestore, {
      mockUserToken: { sub: uid },
    });
    return instance;
  });
  return { firestore, firestoreLite, close: () => deleteApp(app) };
}
