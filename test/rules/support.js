import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';

export const OWNER_ID = 'owner';

/** Loads firestore.rules into a project of its own, in which OWNER_ID has a profile. */
export async function createRulesEnvironment() {
  // The SDK logs every denied write, and these tests expect many.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: await readFile('firestore.rules', 'utf8'),
    },
  });
  const owner = environment.authenticatedContext(OWNER_ID).firestore();
  const getPath = (collection, id) => `profiles/${OWNER_ID}/${collection.name}/${id}`;
  const buildData = (id, values) => ({
    id,
    profile_id: OWNER_ID,
    synced_at: serverTimestamp(),
    ...values,
  });
  const seedDocument = (path, data) =>
    environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), data),
    );
  await seedDocument(`profiles/${OWNER_ID}`, buildData(OWNER_ID, PROFILE.defaults));

  return {
    owner,
    stranger: environment.authenticatedContext('stranger').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
    getPath,
    seedDocument,
    /** Stores a record as the server would, and resolves to its id. */
    async seedRecord(collection, values, id = randomUUID()) {
      await seedDocument(
        getPath(collection, id),
        buildData(id, { ...collection.defaults, ...values }),
      );
      return id;
    },
    /** Merges `values` into a record, as the sync engine does. */
    writeRecord: (collection, id, values, firestore = owner) =>
      setDoc(doc(firestore, getPath(collection, id)), buildData(id, values), { merge: true }),
    writeTombstone: (collection, id) =>
      setDoc(doc(owner, getPath(collection, id)), buildData(id, { is_deleted: true })),
    close: () => environment.cleanup(),
  };
}
