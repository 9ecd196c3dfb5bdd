import { screen, waitFor, fireEvent } from '@testing-library/react-native';
import { startFeedServer } from '../fakes/startFeedServer.js';
import { openTab, pressControl } from '../jest/interactions.js';
import { takeEmail } from '../support/inbox.js';
import { runServerAction } from '../support/runServerAction.js';
import { launchApp, launchSignedInApp } from './support/launchApp.js';

test('Sandbox guard', async () => {
  const callFunction = jest.spyOn(launchApp().services.backend, 'callFunction');
  await pressControl('Try the app');
  await pressControl('Start exploring');
  await openTab('Reach');
  await pressControl('Campaigns', 'tab');
  await pressControl(/^Thursday: help keep the night bus/);
  await pressControl('Send');

  expect(await screen.findByText('Sign up to do this')).toBeVisible();
  expect(callFunction).not.toHaveBeenCalled();
});

describe('mentions', () => {
  // The development catalogue has no outlet in New Zealand, so no other mention can arrive.
  const profile = { country: 'NZ' };
  let feeds;
  beforeAll(async () => {
    feeds = await startFeedServer();
  });
  afterAll(() => feeds.close());

  async function publishMention({ services, email }) {
    const address = feeds.stubFeed('/feed', [
      { title: 'Ferry plan wins support', text: 'Dana Reyes backed the ferry plan on Monday.' },
    ]);
    await services.backend.callFunction('addNewsSource', { address });
    await takeEmail(email);
  }

  test('a new mention produces a push by default', async () => {
    const app = await launchSignedInApp({ profile });
    await publishMention(app);
    await waitFor(() => expect(app.services.notifications.shownNotifications).toHaveLength(1));
  });

  test('Notification prefs', async () => {
    const app = await launchSignedInApp({ profile });
    const readCollection = (name) =>
      runServerAction('readCollection', { path: `profiles/${app.uid}/${name}` });
    await pressControl('Settings');
    await pressControl(/^Notifications/);
    fireEvent(await screen.findByLabelText('Mentions by push'), 'valueChange', false);
    await waitFor(async () => expect(await readCollection('notification_prefs')).toHaveLength(1));
    await publishMention(app);

    await pressControl('Back');
    await pressControl('Back');
    await openTab('News');
    await pressControl(/^Mentions/, 'tab');
    expect(await screen.findByText('Ferry plan wins support')).toBeVisible();
    expect(await readCollection('recorded_pushes')).toEqual([]);
    expect(app.services.notifications.shownNotifications).toEqual([]);
  });
});

test('the export holds the profile and its records', async () => {
  const { services, email } = await launchSignedInApp({ isEmpty: false });
  await pressControl('Settings');
  await pressControl(/^Export my data/);
  await waitFor(() => expect(services.log.sharedFiles).toHaveLength(1));

  const exported = JSON.parse(await services.files.readText(services.log.sharedFiles[0].uri));
  expect(exported).toMatchObject({ email, profile: { display_name: 'Dana Reyes' } });
  expect(exported.contacts[0]).toHaveProperty('email_consent');
});

test('deleting the account leaves nothing on the device', async () => {
  const { services, uid } = await launchSignedInApp({ isEmpty: false });
  await pressControl('Settings');
  await pressControl('Delete account');
  await pressControl('Delete account');
  await pressControl('Delete for good');

  await screen.findByText('Your account was deleted.');
  expect([...services.storage.values, ...services.files.contents]).toEqual([]);
  expect(await runServerAction('readDocument', { path: `profiles/${uid}` })).toBeNull();
});
