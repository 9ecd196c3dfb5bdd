import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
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

  test('a shortcut used while signed out opens after sign-in', async () => {
    renderSignedOutApp().quickActions.pushLink({ name: 'new_post' });
    await requestCode();
    await fillField('Code', '123456');
    expect(await screen.findByLabelText('Your idea')).toBeVisible();
  });

  test('onboarding resumes where it was left', async () => {
    const services = renderSignedOutApp();
    services.backend.writeRecords(PROFILE, [DELETED_PROFILE]);
    await services.backend.signIn();
    await fillField('Office you’re running for', 'School Board');
    await pressControl('Continue');
    await fillField('Your name', 'Dana Re');
    await restartApp(services);
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Dana Re');
  });

  test('a signed-in user can start offline', async () => {
    const services = await renderLocalApp();
    services.network.emit(false);
    await restartApp(services);
    expect(await screen.findByText('0 / 500 used')).toBeVisible();
  });
});

describe('leaving', () => {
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
