// Renders the real App with the real Firebase SDK against the emulators. Only the device is fake.

import { configure, render, screen } from '@testing-library/react-native';
import App from '../../../App.js';
import { createFakeDevice } from '../../fakes/device/index.js';
import { fillField, pressControl } from '../../jest/interactions.js';
import { createClientBackend } from '../../support/createClientBackend.js';
import { createUniqueEmail, takeSignInCode } from '../../support/inbox.js';
import { runServerAction } from '../../support/runServerAction.js';
import { installFirestoreGlobals } from './installFirestoreGlobals.js';

installFirestoreGlobals();

// A wait can include the cold starts of several emulated functions.
configure({ asyncUtilTimeout: 90_000 });

const launchedApps = [];

afterEach(async () => {
  for (const { client, services } of launchedApps.splice(0)) {
    await client.close();
    expect(services.log.reportedErrors).toEqual([]);
  }
});

/** Starts a fresh install. `overrides` replaces single services, such as `clock`. */
export function launchApp(overrides) {
  const client = createClientBackend();
  const services = {
    ...createFakeDevice(),
    config: client.config,
    backend: client.backend,
    ...overrides,
  };
  launchedApps.push({ client, services });
  render(<App services={services} />);
  return { services, firebase: client.firebase };
}

/**
 * Starts the app signed in to a new, empty account, and waits for Home.
 *
 * @param records `[{ collection, records }]` to store first. Other options go to seedAccount.
 */
export async function launchSignedInApp({
  services: overrides,
  records = [],
  ...accountOptions
} = {}) {
  const account = await runServerAction('createAccount', {
    email: createUniqueEmail(),
    isEmpty: true,
    ...accountOptions,
  });
  for (const entry of records) {
    await runServerAction('writeRecords', {
      uid: account.uid,
      collectionName: entry.collection.name,
      records: entry.records,
    });
  }
  const app = launchApp(overrides);
  await app.services.backend.signIn(account.token);
  await screen.findByLabelText('Home');
  return { ...app, ...account };
}

/** Signs in from the email screen, with the code that arrives over SMTP. */
export async function signInWithCode(email) {
  await fillField('Email', email);
  await pressControl('Send code');
  await fillField('Code', await takeSignInCode(email));
}
