import { act, screen, waitFor } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { NOTIFICATIONS } from '../../functions/domain/notifications/collections.js';
import { createFakeBackend, FAKE_USER } from '../../test/fakes/createFakeBackend.js';
import { createFakeDevice } from '../../test/fakes/device/index.js';
import { createFakeNotifications } from '../../test/fakes/device/notifications.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { showPendingNotifications, watchNotifications } from '../services/notificationFeed.js';
import { getCollectionKey } from '../services/storage/storageKeys.js';

const EVENT = {
  id: 'event-1',
  title: 'Town hall',
  starts_at: '2099-03-18T22:30:00.000Z',
  ends_at: '2099-03-20T00:00:00.000Z',
};

const buildNotification = (id) => ({
  id,
  type: 'mention',
  title: `Story ${id}`,
  link: { name: 'settings' },
});
const getStorageKey = (suffix) => getCollectionKey(FAKE_USER.uid, NOTIFICATIONS.name, suffix);
const listShownTitles = ({ notifications }) =>
  notifications.shownNotifications.map(({ title }) => title);
const listReminderTimes = ({ notifications }) =>
  notifications.reminders.map(({ date }) => date.toISOString());

async function createBackgroundServices() {
  const backend = createFakeBackend({
    records: [{ collection: NOTIFICATIONS, records: [buildNotification('old')] }],
  });
  const services = { ...createFakeDevice(), backend };
  await services.notifications.register();
  await showPendingNotifications(services);
  return services;
}

async function renderAppWithReminder() {
  const services = await renderLocalApp({ records: [{ collection: EVENTS, records: [EVENT] }] });
  await waitFor(() => expect(listReminderTimes(services)).toEqual(['2099-03-18T21:30:00.000Z']));
  return services;
}

test('the background task shows only what is new, once', async () => {
  const services = await createBackgroundServices();
  services.backend.writeRecords(NOTIFICATIONS, [buildNotification('new')]);
  await showPendingNotifications(services);
  await showPendingNotifications(services);
  expect(listShownTitles(services)).toEqual(['Story new']);
});

test('the app and the background task show a notification once between them', async () => {
  const services = await createBackgroundServices();
  services.backend.writeRecords(NOTIFICATIONS, [buildNotification('new')]);
  const [stopWatching] = await Promise.all([
    watchNotifications(services, FAKE_USER.uid, { onError: services.crashReporter.reportError }),
    showPendingNotifications(services),
  ]);
  stopWatching();
  expect(listShownTitles(services)).toEqual(['Story new']);
});

test('a burst becomes one notification', async () => {
  const services = await createBackgroundServices();
  services.backend.writeRecords(NOTIFICATIONS, ['a', 'b', 'c', 'd'].map(buildNotification));
  await showPendingNotifications(services);
  expect(listShownTitles(services)).toEqual(['4 updates in Rostrum']);
});

test.each(['{"trunc', '7'])('the corrupt cursor %s repeats no old notification', async (json) => {
  const services = await createBackgroundServices();
  await services.storage.setItem(getStorageKey('shown_cursor'), json);
  await showPendingNotifications(services);
  expect(listShownTitles(services)).toEqual([]);
});

test('a corrupt list of shown ids hides no new notification', async () => {
  const services = await createBackgroundServices();
  await services.storage.setItem(getStorageKey('shown_ids'), '7');
  services.backend.writeRecords(NOTIFICATIONS, [buildNotification('new')]);
  await showPendingNotifications(services);
  expect(listShownTitles(services)).toEqual(['Story new']);
});

test('a first pull that is interrupted between pages shows no old notification later', async () => {
  const backend = createFakeBackend({
    records: [{ collection: NOTIFICATIONS, records: [buildNotification('old')] }],
  });
  const services = { ...createFakeDevice(), backend };
  await services.notifications.register();
  jest.spyOn(backend, 'createRemoteStore').mockReturnValueOnce({
    subscribe(collection, cursor, { onRecords, onError }) {
      onRecords([], cursor, false);
      setTimeout(() => onError(new Error('Connection lost')));
      return jest.fn();
    },
  });
  await expect(showPendingNotifications(services)).rejects.toThrow('Connection lost');
  await showPendingNotifications(services);
  expect(listShownTitles(services)).toEqual([]);
});

test('a tap that starts the app opens its screen', async () => {
  const notifications = createFakeNotifications();
  notifications.pushLink({ name: 'settings' });
  await renderLocalApp({ services: { notifications } });
  expect(await screen.findByText('Appearance')).toBeVisible();
});

test('the New post shortcut keeps an open post beneath the new one', async () => {
  const { quickActions } = await renderLocalApp();
  await pressControl('New post');
  await fillField('Your idea', 'Night bus');
  await act(async () => quickActions.pushLink({ name: 'new_post' }));
  await pressControl(/^(Back|Close)$/);
  expect(await screen.findByLabelText('Your idea')).toHaveDisplayValue('Night bus');
});

test('moving an event moves its reminder', async () => {
  const services = await renderAppWithReminder();
  services.backend.writeRecords(EVENTS, [{ id: EVENT.id, starts_at: '2099-03-19T10:00:00.000Z' }]);
  await waitFor(() => expect(listReminderTimes(services)).toEqual(['2099-03-19T09:00:00.000Z']));
});

test('deleting an event cancels its reminder', async () => {
  const services = await renderAppWithReminder();
  services.backend.writeRecords(EVENTS, [{ id: EVENT.id, is_deleted: true }]);
  await waitFor(() => expect(listReminderTimes(services)).toEqual([]));
});

test.each([
  ['granted', 0],
  ['denied', 5],
])(
  'with permission %s, %i push toggles point to the system settings',
  async (answer, expectedCount) => {
    await renderLocalApp({ services: { notifications: createFakeNotifications({ answer }) } });
    await pressControl('Settings');
    await pressControl(/^Notifications/);
    await screen.findByLabelText('Mentions by email');
    expect(screen.queryAllByRole('button', { name: 'Enable in system settings' })).toHaveLength(
      expectedCount,
    );
  },
);
