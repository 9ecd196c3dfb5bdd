import { fireEvent, screen } from '@testing-library/react-native';
import { CONTACT_SUMMARY } from '../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { FAKE_USER } from '../../test/fakes/createFakeBackend.js';
import { createFakeClock } from '../../test/fakes/createFakeClock.js';
import { createMemoryStorage } from '../../test/fakes/createMemoryStorage.js';
import { pressControl } from '../../test/jest/interactions.js';
import { expectServerRecords, NOW, renderHome } from '../../test/jest/renderHome.js';
import { strings } from '../i18n/strings.js';
import { getCollectionKey } from '../services/storage/storageKeys.js';

test('greets a user by first name, not by title', async () => {
  await renderHome({ profile: { display_name: 'Cllr Siân Whitfield' } });
  expect(await screen.findByText(/^Good \w+, Siân$/)).toBeVisible();
});

describe('unreadable drafts', () => {
  function renderFailedHome() {
    const storage = createMemoryStorage();
    storage.unreadableKeys.add(getCollectionKey(FAKE_USER.uid, DRAFTS.name, 'index/0'));
    return renderHome({ services: { clock: createFakeClock(NOW), storage } });
  }

  test('are reported once', async () => {
    await renderFailedHome();
    expect(await screen.findAllByText(strings.common.loadFailedTitle)).toHaveLength(1);
  });

  test('load on "Try again"', async () => {
    const { storage } = await renderFailedHome();
    await screen.findByText(strings.common.loadFailedTitle);
    storage.unreadableKeys.clear();
    const [retryButton] = screen.getAllByRole('button', { name: 'Try again' });
    fireEvent.press(retryButton);
    expect(await screen.findByRole('button', { name: /days to election day/ })).toBeVisible();
  });
});

describe('sign-ups from the page', () => {
  const summary = { id: 'main', sign_up_count: 5, seen_sign_up_count: 3 };
  const records = [{ collection: CONTACT_SUMMARY, records: [summary] }];

  test('are announced when unseen', async () => {
    await renderHome({ records });
    expect(await screen.findByText('2 people signed up on your page')).toBeVisible();
  });

  test('are stored as seen once opened', async () => {
    const { backend } = await renderHome({ records });
    await pressControl(/signed up on your page/);
    await expectServerRecords(backend, CONTACT_SUMMARY, [{ seen_sign_up_count: 5 }]);
  });
});
