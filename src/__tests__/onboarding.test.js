import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { STYLE_SAMPLES } from '../../functions/domain/voice/collections.js';
import { createFakeBackend, FAKE_USER } from '../../test/fakes/createFakeBackend.js';
import { createFakeDevice } from '../../test/fakes/device/index.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';

/** Submits the role and identity steps of an account without a profile. Resolves to the backend. */
async function submitIdentity(timeZone = 'America/New_York') {
  function createProfile() {
    backend.writeRecords(PROFILE, [{ id: FAKE_USER.uid, is_deleted: false }]);
    return { profile: backend.server.readData(PROFILE, FAKE_USER.uid) };
  }
  const backend = createFakeBackend({ functions: { createProfile } });
  backend.writeRecords(PROFILE, [{ id: FAKE_USER.uid, is_deleted: true }]);
  const getDeviceLocale = () => ({ country: 'US', language: 'en', timeZone });
  render(
    <App services={{ ...createFakeDevice(), config: getDevConfig(), backend, getDeviceLocale }} />,
  );

  await fillField('Office you’re running for', 'School Board');
  await pressControl('Continue');
  await fillField('Your name', 'Dana Reyes');
  await fillField('Town or area', 'Riverton');
  await pressControl('Continue');
  return backend;
}

test('refuses a time zone that the phone does not know', async () => {
  await submitIdentity('America/Unknown_City');
  expect(await screen.findByText(/doesn’t know that time zone/)).toBeVisible();
});

test('stores each part of a paste with divider lines as its own sample', async () => {
  const { server } = await submitIdentity();
  await screen.findByText('What do you care about?');
  await pressControl('Continue');
  await fillField('Writing sample 1', 'We filled the room.\r\n---\r\nThe bus stays.');
  await pressControl('Finish');
  const listSampleTexts = () => server.listRecords(STYLE_SAMPLES).map(({ text }) => text);
  await waitFor(() =>
    expect(listSampleTexts().sort()).toEqual(['The bus stays.', 'We filled the room.']),
  );
});
