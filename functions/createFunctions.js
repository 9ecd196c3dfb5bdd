import { once } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { FUNCTION_DEFINITIONS, SERVER_FEATURES } from './handlers/index.js';
import { readConfig } from './server/config.js';

/**
 * Builds every Cloud Function around one context. The context is created on the first request,
 * because secrets are absent while the Firebase CLI loads this module to list the functions.
 *
 * @param createAdapters Receives `{ settings, firebaseApp, firestore }`; the result joins the context.
 * @param secrets Names of the settings that Secret Manager supplies.
 */
export function createFunctions({ firebaseApp, settings, createAdapters, secrets = [] }) {
  const getContext = once(() => {
    const firestore = getFirestore(firebaseApp);
    return {
      firestore,
      auth: getAuth(firebaseApp),
      features: SERVER_FEATURES,
      logger,
      settings,
      config: readConfig(settings),
      ...createAdapters({ settings, firebaseApp, firestore }),
    };
  });
  const options = { secrets, timeoutSeconds: 60 };
  const functions = mapValues(FUNCTION_DEFINITIONS, (createFunction, name) =>
    createFunction({ name, getContext, options }),
  );
  return { functions, getContext };
}
