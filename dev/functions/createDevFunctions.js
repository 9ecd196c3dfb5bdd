import { initializeApp } from 'firebase-admin/app';
import { createProductionAdapters } from '../../functions/adapters/index.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { DEV_SETTINGS, EMULATOR_ENVIRONMENT, getAppOptions } from '../environment.js';
import { createStandIns } from '../standIns/index.js';

/**
 * Builds the production functions against the emulators, with stand-ins for what is not configured.
 *
 * @param overrideAdapters Receives the development adapters and returns replacements.
 */
export function createDevFunctions({
  projectId,
  appName,
  settings = process.env,
  overrideAdapters,
} = {}) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const firebaseApp = initializeApp(getAppOptions(projectId), appName);
  function createAdapters(dependencies) {
    const productionAdapters = createProductionAdapters(dependencies);
    const adapters = {
      ...productionAdapters,
      ...createStandIns({ ...dependencies, productionAdapters }),
    };
    return { ...adapters, ...overrideAdapters?.(adapters) };
  }
  return {
    firebaseApp,
    ...createFunctions({ firebaseApp, settings: { ...DEV_SETTINGS, ...settings }, createAdapters }),
  };
}
