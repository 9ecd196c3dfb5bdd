// An emulator-only HTTP function that gives tests outside Node's Admin SDK the server's powers.

import { onRequest } from 'firebase-functions/https';
import { COLLECTIONS } from '../../functions/domain/collections.js';
import { buildUpdateData } from '../../functions/server/records.js';

export function createTestControl({ getContext, functions }) {
  // Imported on use, so the other functions start without the sample data.
  const importSeeding = () => import('../seed/seedAccount.js');
  const actions = {
    async createAccount(context, options) {
      const account = await (await importSeeding()).seedAccount(context, options);
      return { ...account, token: await context.auth.createCustomToken(account.uid) };
    },
    async writeRecords(context, { uid, collectionName, records }) {
      const collection = COLLECTIONS.find(({ name }) => name === collectionName);
      await (await importSeeding()).writeRecords(context, uid, collection, records);
    },
    readDocument: async ({ firestore }, { path }) => (await firestore.doc(path).get()).data(),
    readCollection: async ({ firestore }, { path }) =>
      (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data()),
    updateDocument: ({ firestore, clock }, { path, changes }) =>
      firestore.doc(path).update(buildUpdateData(clock.now(), changes)),
    setUserDisabled: ({ auth }, { uid, isDisabled }) =>
      auth.updateUser(uid, { disabled: isDisabled }),
    runDueJobs: () => functions.runDueJobs.run(),
  };
  return onRequest(async ({ body }, response) => {
    try {
      response.json({ result: (await actions[body.action](getContext(), body.input)) ?? null });
    } catch (error) {
      response.status(500).send(error.stack);
    }
  });
}
