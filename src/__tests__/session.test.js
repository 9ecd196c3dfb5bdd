import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { AppError } from '../../functions/domain/errors.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { STYLE_SAMPLES } from '../../functions/domain/voice/collections.js';
import { createFakeBackend, FAKE_USER } from '../../test/fakes/createFakeBackend.js';
import { createFakeDevice } from '../../test/fakes/device/index.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp, restartApp } from '../../test/jest/renderLocalApp.js';

const SIGN_IN_FUNCTIONS = { requestCode: () => ({}), verifyCode: () => ({ token: 'token' }) };
const DELETED_PROFILE = { id: FAKE_USER.uid, is_deleted: true };

const listKeys = ({ storage }, profileId) =>
  [...storage.values.keys()].filter((key) => key.includes(`/${profileId}/`));

function renderSignedOutApp(functions = SIGN_IN_FUNCTIONS) {
  const services = {
    ...createFakeDevice(),
    config: getDevConfig(),
    backend: createFakeBackend({ isSignedIn: false, functions }),
  };
  render(<App services={services} />);
  return services;
}

async function requestCode(entryLabel = 'Sign in / Create account') {
  await pressControl(entryLabel);
  await fillField('Email', ' Dana@Example.org ');
  await pressControl('Send code');
}

async function startTrial() {
  await pressControl('Try the app');
  await pressControl('Start exploring');
  await screen.findByLabelText('Home');
}

/** Signs in to an account without a profile, and completes the first step. */
async function startOnboarding({ functions, locale } = {}) {
  const services = renderSignedOutApp(functions);
  if (locale) services.getDeviceLocale = () => locale;
  services.backend.writeRecords(PROFILE, [DELETED_PROFILE]);
  await services.backend.signIn();
  await fillField('Office you’re running for', 'School Board');
  await pressControl('Continue');
  return services;
}

async function completeIdentityStep() {
  await fillField('Your name', 'Dana Reyes');
  await fillField('Town or area', 'Riverton');
  await pressControl('Continue');
}

describe('sign-in', () => {
  test('normalises the typed address and a pasted code', async () => {
    const { backend } = renderSignedOutApp();
    await requestCode();
    await fillField('Code', '123 456');
    await screen.findByLabelText('Home');
    expect(backend.calls[1]).toEqual({
      name: 'verifyCode',
      input: { email: 'dana@example.org', code: '123456' },
    });
  });

  test('keeps the typed address when the server is unreachable', async () => {
    renderSignedOutApp({});
    await requestCode();
    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(/Dana@Example.org/);
  });

  test('a code pasted after an incorrect one replaces it', async () => {
    renderSignedOutApp({ requestCode: () => ({}) });
    await requestCode();
    await fillField('Code', '111111');
    await screen.findByRole('button', { name: 'Try again' });
    await fillField('Code', '111111123 456');
    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
  });

  test('a retry after an accepted code does not send the code again', async () => {
    const { backend } = renderSignedOutApp();
    jest
      .spyOn(backend, 'signIn')
      .mockRejectedValueOnce(new AppError('server_unreachable', 'Connection lost'));
    await requestCode();
    await fillField('Code', '123456');
    await pressControl('Try again');
    await screen.findByLabelText('Home');
    expect(backend.calls.filter(({ name }) => name === 'verifyCode')).toHaveLength(1);
  });

  test('the privacy notice opens before an address is given', async () => {
    renderSignedOutApp();
    await pressControl('Sign in / Create account');
    await pressControl('Privacy notice');
    expect(await screen.findByText('What Rostrum keeps')).toBeVisible();
  });

  test('shortcuts exist before the first sign-in', async () => {
    const { quickActions } = renderSignedOutApp();
    await screen.findByText('Try the app');
    expect(quickActions.shortcuts.map(({ id }) => id)).toEqual(['new_post', 'news', 'contacts']);
  });

  test('a shortcut used while signed out opens after sign-in', async () => {
    renderSignedOutApp().quickActions.pushLink({ name: 'new_post' });
    await requestCode();
    await fillField('Code', '123456');
    expect(await screen.findByLabelText('Your idea')).toBeVisible();
  });

  test('a signed-in user can start offline', async () => {
    const services = await renderLocalApp();
    services.network.emit(false);
    await restartApp(services);
    expect(await screen.findByText('0 / 500 used')).toBeVisible();
  });
});

describe('onboarding', () => {
  test('resumes where it was left', async () => {
    const services = await startOnboarding();
    await fillField('Your name', 'Dana Re');
    await restartApp(services);
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Dana Re');
  });

  test.each([
    ['GB', 'Europe/Paris', 'United Kingdom'],
    ['419', 'America/Mexico_City', 'Mexico'],
    [null, 'UTC', 'United States of America'],
  ])('region %s in time zone %s prefills %s', async (country, timeZone, expectedName) => {
    await startOnboarding({ locale: { country, timeZone, language: 'es' } });
    expect(await screen.findByText(expectedName)).toBeVisible();
  });

  test('keeps a topic that was typed but not added', async () => {
    await startOnboarding();
    await completeIdentityStep();
    await fillField('Add your own', 'Ferries');
    await pressControl('Continue');
    await screen.findByText('How do you sound?');
    await pressControl('Back');
    expect(await screen.findByRole('checkbox', { name: 'Ferries' })).toBeChecked();
  });

  test('a sample corrected after a failed attempt replaces the first', async () => {
    const functions = {};
    const { backend } = await startOnboarding({ functions });
    await completeIdentityStep();
    await screen.findByText('What do you care about?');
    await pressControl('Continue');
    await fillField('Writing sample 1', 'We filed the room.');
    await pressControl('Finish');
    await screen.findByRole('alert');

    functions.createProfile = () => {
      backend.writeRecords(PROFILE, [{ id: FAKE_USER.uid, is_deleted: false }]);
      return { profile: backend.server.readData(PROFILE, FAKE_USER.uid) };
    };
    await fillField('Writing sample 1', 'We filled the room.');
    await pressControl('Finish');
    await waitFor(() =>
      expect(backend.server.listRecords(STYLE_SAMPLES)).toMatchObject([
        { text: 'We filled the room.' },
      ]),
    );
  });
});

describe('leaving', () => {
  test('moving to the background pushes a pending change', async () => {
    const { appLifecycle, backend } = await renderLocalApp();
    await pressControl('Settings');
    await pressControl(/^Profile/);
    await fillField('Your name', 'Dana R.');
    await act(async () => appLifecycle.emit(false));
    expect(backend.server.readData(PROFILE, FAKE_USER.uid).display_name).toBe('Dana R.');
  });

  test("signing out erases the account's data from the device", async () => {
    const services = await renderLocalApp();
    await pressControl('Settings');
    await pressControl(/^Sign out/);
    await screen.findByText('Try the app');
    expect(listKeys(services, FAKE_USER.uid)).toEqual([]);
  });

  test('signing out warns of unsynced changes', async () => {
    (await renderLocalApp()).network.emit(false);
    await pressControl('Settings');
    await pressControl(/^Profile/);
    await fillField('Your name', 'Dana R.');
    await pressControl('Back');
    await pressControl(/^Sign out/);
    expect(await screen.findByText('Sign out and lose changes?')).toBeVisible();
  });

  test('an account deleted elsewhere is erased from this device', async () => {
    const services = await renderLocalApp({ hasSamples: true });
    services.backend.writeRecords(PROFILE, [DELETED_PROFILE]);
    await screen.findByText('Try the app');
    expect([...services.storage.values, ...services.files.contents]).toEqual([]);
    expect(services.log.reportedErrors).toEqual([]);
  });

  test('an expired session whose account was deleted is erased from this device', async () => {
    const functions = { getAccountStatus: () => ({ is_deleted: true }) };
    const { backend, storage } = await renderLocalApp({ functions, hasSamples: true });
    await act(backend.signOut);
    await screen.findByText('Try the app');
    expect([...storage.values]).toEqual([]);
  });

  test('an expired session whose account exists keeps its data', async () => {
    const functions = { getAccountStatus: () => ({ is_deleted: false }) };
    const services = await renderLocalApp({ functions });
    await act(services.backend.signOut);
    await screen.findByText(/Your sign-in expired/);
    expect(listKeys(services, FAKE_USER.uid)).not.toEqual([]);
  });
});

describe('the trial', () => {
  test('keeps an edit across a restart', async () => {
    const services = renderSignedOutApp();
    await startTrial();
    await pressControl('Settings');
    await pressControl(/^Profile/);
    await fillField('Your name', 'Robin Visitor');
    await restartApp(services);
    expect(await screen.findByText(/, Robin$/)).toBeVisible();
  });

  test('says that edits are saved on the phone only', async () => {
    renderSignedOutApp();
    await startTrial();
    await pressControl('Settings');
    await pressControl(/^Profile/);
    expect(await screen.findByText('Saved on phone')).toBeVisible();
  });

  test('is kept when sign-in fails', async () => {
    const services = renderSignedOutApp({ requestCode: () => ({}) });
    await startTrial();
    await requestCode('Sign up');
    await fillField('Code', '123456');
    await screen.findByRole('button', { name: 'Try again' });
    expect(listKeys(services, 'sandbox')).not.toEqual([]);
  });

  test('is erased once sign-in succeeds', async () => {
    const services = renderSignedOutApp();
    await startTrial();
    await requestCode('Sign up');
    await fillField('Code', '123456');
    await waitFor(() => expect(listKeys(services, 'sandbox')).toEqual([]));
  });
});
