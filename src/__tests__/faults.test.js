// What the user sees of each fault. test/faults checks what happens to their data.

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { getDevConfig } from '../../dev/connectEmulators.js';
import { DRAFTS, MAX_BODY_LENGTH } from '../../functions/domain/drafts/collections.js';
import { AppError } from '../../functions/domain/errors.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { createFakeBackend, FAKE_USER } from '../../test/fakes/createFakeBackend.js';
import { createFakeClock } from '../../test/fakes/createFakeClock.js';
import { createMemoryStorage, DISK_FULL_ERROR } from '../../test/fakes/createMemoryStorage.js';
import { createFakeDevice } from '../../test/fakes/device/index.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { listUnwrappedStrings } from '../../test/jest/listUnwrappedStrings.js';
import { openDraft } from '../../test/jest/openDraft.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { getCollectionKey } from '../services/storage/storageKeys.js';

const POST = { id: 'draft-1', idea: 'Night bus', step: 'text', body: 'We can win.' };
const POST_KEY = getCollectionKey(FAKE_USER.uid, DRAFTS.name, `records/${POST.id}`);
const EDITED_BODY = 'We will win.';
const SERVER_TIME = new Date('2027-03-10T15:00:00Z');
const CLOCK_MESSAGE = /date or time is wrong/;

const expectText = async (text) => expect(await screen.findByText(text)).toBeVisible();
const expectNoText = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const waitForStoredText = ({ storage }, text) =>
  waitFor(() => expect(storage.values.get(POST_KEY)).toContain(text));

/** Kills the app, and starts it on a copy of its disk that `damageStorage` may change first. */
function relaunchApp(services, damageStorage) {
  const storage = createMemoryStorage(services.storage.values);
  screen.unmount();
  damageStorage?.(storage);
  render(<App services={{ ...services, storage }} />);
  return storage;
}

async function relaunchWithStoredPost(damageStorage) {
  const services = await openDraft(POST);
  await waitForStoredText(services, POST.body);
  return relaunchApp(services, damageStorage);
}

async function expectSavedPost(body) {
  await openTab('Create');
  await pressControl(/^Night bus/);
  expect(await screen.findByLabelText('Post text')).toHaveDisplayValue(body);
}

function failPushes({ backend }, code) {
  const error = new AppError(code, 'runTransaction failed');
  return jest.spyOn(backend.server.remote, 'runTransaction').mockRejectedValue(error);
}

function failPulls({ backend }) {
  return jest
    .spyOn(backend.server.remote, 'subscribe')
    .mockImplementation((collection, cursor, { onError }) => {
      const timer = setTimeout(onError, 0, new AppError('server_unreachable', 'subscribe failed'));
      return () => clearTimeout(timer);
    });
}

describe('a full phone', () => {
  async function editWhileFull() {
    const services = await openDraft(POST);
    services.storage.failure = DISK_FULL_ERROR;
    await fillField('Post text', EDITED_BODY);
    await expectText(/couldn’t be saved\. Free up space/);
    return services;
  }

  test('marks the open post as not saved', async () => {
    await editWhileFull();
    await expectText('Not saved');
  });

  test('shows its message in a form that a phone can render', async () => {
    await editWhileFull();
    expect(listUnwrappedStrings()).toEqual([]);
  });

  test('saves the edit on "Try again" once there is space', async () => {
    const services = await editWhileFull();
    const retryButton = screen.getByRole('button', { name: 'Try again' });
    services.storage.failure = null;
    fireEvent.press(retryButton);
    await waitForStoredText(services, EDITED_BODY);
    await expectNoText(/couldn’t be saved/);
  });

  test('still opens the app', async () => {
    await relaunchWithStoredPost((storage) => (storage.failure = DISK_FULL_ERROR));
    await expectSavedPost(POST.body);
  });
});

describe('damaged data', () => {
  const corruptPost = (storage) => storage.values.set(POST_KEY, '{"trunc');

  test('is reported until dismissed', async () => {
    await relaunchWithStoredPost(corruptPost);
    await expectText(/was damaged/);
    await pressControl('Dismiss');
    await expectNoText(/was damaged/);
  });

  test('comes back from the account', async () => {
    await relaunchWithStoredPost(corruptPost);
    await expectSavedPost(POST.body);
  });

  test('that could not be read opens on "Try again"', async () => {
    const storage = await relaunchWithStoredPost((copy) => {
      copy.unreadableKeys = new Set(copy.values.keys());
    });
    await expectText(/Nothing was erased/);
    storage.unreadableKeys.clear();
    await pressControl('Try again');
    await expectSavedPost(POST.body);
  });
});

describe('a server that is down', () => {
  test('marks an edit as saved on the phone', async () => {
    failPushes(await openDraft(POST), 'server_unreachable');
    await fillField('Post text', EDITED_BODY);
    await expectText('Saved on phone');
  });

  test('is named above the data on the phone', async () => {
    const services = await openDraft(POST);
    await act(async () => services.appLifecycle.emit(false));
    await waitForStoredText(services, POST.body);
    failPulls(services);
    relaunchApp(services);
    await expectText(/Can’t reach Rostrum/);
  });

  test('ends the wait on a new phone with a message', async () => {
    const services = {
      ...createFakeDevice(),
      config: getDevConfig(),
      backend: createFakeBackend(),
    };
    failPulls(services);
    render(<App services={services} />);
    await screen.findByText(/couldn’t reach Rostrum/);
    expect(services.log.reportedErrors).toEqual([]);
  });
});

test('an edit that the server rejects is reported as only on this phone', async () => {
  failPushes(await openDraft(POST), 'write_rejected');
  await fillField('Post text', EDITED_BODY);
  await expectText('1 change couldn’t be synced and is only on this phone.');
});

test('a model that is down is reported, and "Try again" drafts the post', async () => {
  const draft = jest
    .fn()
    .mockRejectedValueOnce(new AppError('model_unavailable', 'draft failed'))
    .mockResolvedValue({ text: POST.body, versions: [POST.body] });
  await openDraft({}, { functions: { draft } });
  await pressControl('Draft · 1 credit');
  await expectText('The assistant couldn’t be reached. No credit was used.');
  await pressControl('Try again');
  expect(await screen.findByDisplayValue(POST.body)).toBeVisible();
});

test('an edit made offline is there after the app is killed', async () => {
  const services = await openDraft(POST);
  await act(async () => services.network.emit(false));
  await fillField('Post text', EDITED_BODY);
  await waitForStoredText(services, EDITED_BODY);
  relaunchApp(services);
  await expectSavedPost(EDITED_BODY);
});

test('a post past MAX_BODY_LENGTH is refused by a message that names the limit', async () => {
  await openDraft(POST);
  await fillField('Post text', 'a'.repeat(MAX_BODY_LENGTH + 1));
  await expectText(/limit of 50.000 characters/);
});

describe('a wrong clock', () => {
  async function launchWithOffset(offsetMs) {
    const clock = createFakeClock(SERVER_TIME.getTime() + offsetMs);
    const services = await renderLocalApp({ services: { clock }, serverTime: SERVER_TIME });
    await expectText(CLOCK_MESSAGE);
    return services;
  }

  test('is reported until it is corrected', async () => {
    const { clock, appLifecycle } = await launchWithOffset(-3 * DAY_MS);
    clock.setTime(SERVER_TIME);
    await act(async () => appLifecycle.emit(true));
    await expectNoText(CLOCK_MESSAGE);
  });

  test('is reported until dismissed', async () => {
    await launchWithOffset(2000 * DAY_MS);
    await pressControl('Dismiss');
    await expectNoText(CLOCK_MESSAGE);
  });
});
