import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { CONTACT_SUMMARY } from '../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { HEALTH_SNAPSHOTS } from '../../functions/domain/health/collections.js';
import { INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { PLAN_STEPS, PLANS } from '../../functions/domain/plan/collections.js';
import { FAKE_USER } from '../../test/fakes/createFakeBackend.js';
import { createFakeClock } from '../../test/fakes/createFakeClock.js';
import { createMemoryStorage } from '../../test/fakes/createMemoryStorage.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { pickDate } from '../../test/jest/pickDate.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { strings } from '../i18n/strings.js';
import { getCollectionKey } from '../services/storage/storageKeys.js';

const NOW = '2027-03-27T16:00:00Z';
const BIO_STEP = 'Write down why you’re running';
const PAST_ELECTION = { election_date: '2027-03-26' };
const OVERDUE_PLAN = {
  collection: PLANS,
  records: [{ id: 'round-1', round: 1, start_date: '2027-01-04' }],
};
const POSITION = { id: 'bus', title: 'Keep the night bus', text: '' };

const renderHome = ({ now = NOW, ...options } = {}) =>
  renderLocalApp({ services: { clock: createFakeClock(now) }, ...options });
const buildPage = (values) => ({ collection: PUBLIC_PAGE, records: [{ id: 'main', ...values }] });
const expectServerRecords = (backend, collection, expected) =>
  waitFor(() => expect(backend.server.listRecords(collection)).toMatchObject(expected));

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

describe('plan', () => {
  test.each([
    ['Etc/GMT+8', '2027-05-04T23:30:00-08:00'],
    ['Pacific/Tongatapu', '2027-05-04T00:30:00+13:00'],
  ])('election day does not shift in %s', async (time_zone, now) => {
    await renderHome({ now, profile: { time_zone, election_date: '2027-05-04' } });
    await pressControl(/^It’s election day/);
    expect(await screen.findByText('Tuesday, May 4, 2027')).toBeVisible();
  });

  test('setting election day starts the plan from today', async () => {
    await renderHome({ profile: { election_date: null } });
    await pressControl(/^Set your election day/);
    await pressControl('Set election day');
    await pickDate('Election day', '2027-04-10');
    await pressControl('Save');
    await screen.findByText('14 days to go');
    expect(screen.queryByText(/^Was due/)).toBeNull();
  });

  test('skipping a step removes it from Home', async () => {
    await renderHome();
    await pressControl(`More actions for ${BIO_STEP}`);
    await pressControl('Skip this step');
    await waitFor(() => expect(screen.queryByText(BIO_STEP)).toBeNull());
  });

  test('moving a step stores its new date', async () => {
    const { backend } = await renderHome();
    await pressControl(`More actions for ${BIO_STEP}`);
    await pickDate('Due', '2027-04-02');
    await expectServerRecords(backend, PLAN_STEPS, [
      { template_id: 'bio', due_date: '2027-04-02' },
    ]);
  });

  test('putting a step on the calendar stores a private all-day event', async () => {
    const { backend } = await renderHome();
    await pressControl(`More actions for ${BIO_STEP}`);
    await pressControl('Put on the calendar');
    await pressControl(/^(Save|Add)( event)?$/);
    await expectServerRecords(backend, EVENTS, [
      { title: BIO_STEP, is_all_day: true, is_public: false },
    ]);
  });

  test('a step still opens its event after the event is renamed', async () => {
    await renderHome();
    await pressControl(`More actions for ${BIO_STEP}`);
    await pressControl('Put on the calendar');
    await fillField('Title', 'Writing morning');
    await pressControl('Save event');
    await pressControl(`More actions for ${BIO_STEP}`);
    await pressControl(strings.plan.openInCalendar);
    expect(await screen.findByDisplayValue('Writing morning')).toBeVisible();
  });

  test('a step that happens outside the app says how to do it', async () => {
    await renderHome();
    await pressControl(/days to election day/);
    await pressControl('All steps', 'tab');
    await pressControl(/^Work out how many votes/);
    expect(await screen.findByText(strings.plan.tips.vote_goal[0])).toBeVisible();
  });

  test('rescheduling leaves no step overdue', async () => {
    await renderHome({ records: [OVERDUE_PLAN] });
    await pressControl('Reschedule');
    await waitFor(() => expect(screen.queryAllByText(/^Was due/)).toHaveLength(0));
  });

  test('Undo restores the dates from before rescheduling', async () => {
    await renderHome({ records: [OVERDUE_PLAN] });
    await pressControl('Reschedule');
    await pressControl('Undo');
    expect(await screen.findAllByText(/^Was due Jan/)).toHaveLength(3);
  });

  test("adds the user's own step", async () => {
    await renderHome();
    await pressControl(/days to election day/);
    await pressControl('Add a step');
    await fillField('What needs doing?', 'Order signs');
    await pressControl('Save');
    expect(await screen.findByRole('checkbox', { name: 'Done: Order signs' })).not.toBeChecked();
  });

  test('asks before discarding a typed step', async () => {
    await renderHome();
    await pressControl(/days to election day/);
    await pressControl('Add a step');
    await fillField('What needs doing?', 'Order signs');
    await pressControl('Close');
    expect(await screen.findByText('Close without saving?')).toBeVisible();
  });
});

describe('first steps', () => {
  test('a written bio completes its step', async () => {
    await renderHome({ role: 'official', records: [buildPage({ bio: 'I drive a bus.' })] });
    expect(await screen.findByText('Get started · 1 of 4 done')).toBeVisible();
  });

  test('the user can hide them', async () => {
    await renderHome({ role: 'official' });
    await pressControl('Hide these steps');
    await waitFor(() => expect(screen.queryByText(/^Get started/)).toBeNull());
  });
});

describe('official', () => {
  test('records an action from Home without any commitment', async () => {
    const { backend } = await renderHome({ role: 'official' });
    await pressControl(/^Record a vote/);
    await fillField('What did you do?', 'Voted for the crossing');
    await pressControl('Save');
    await expectServerRecords(backend, PUBLIC_PAGE, [
      { actions: [{ title: 'Voted for the crossing' }] },
    ]);
  });

  test('records a past event as an action', async () => {
    const event = {
      id: 'meeting',
      scope: 'official',
      title: 'Transit committee',
      starts_at: '2027-03-26T22:00:00.000Z',
      ends_at: '2027-03-27T01:00:00.000Z',
    };
    const { backend } = await renderHome({
      role: 'official',
      records: [{ collection: EVENTS, records: [event] }],
    });
    await pressControl(/^Record what you did/);
    await pressControl('Save');
    await expectServerRecords(backend, PUBLIC_PAGE, [
      { actions: [{ title: 'Transit committee', date: '2027-03-26', event_id: 'meeting' }] },
    ]);
  });

  test("drafts a monthly update from that month's actions in one tap", async () => {
    const actions = [
      { id: 'march', title: 'Opened the crossing', date: '2027-03-09', text: '' },
      { id: 'february', title: 'Toured the depot', date: '2027-02-09', text: '' },
    ];
    await renderHome({ role: 'official', records: [buildPage({ actions })] });
    await pressControl(/^Draft your March update/);
    expect(await screen.findByDisplayValue(/Opened the crossing/)).not.toHaveDisplayValue(/depot/);
  });

  test('drafts the monthly update in Spanish for a Spanish writer', async () => {
    const actions = [{ id: 'march', title: 'Abrí el parque', date: '2027-03-09', text: '' }];
    await renderHome({
      role: 'official',
      profile: { language: 'es' },
      records: [buildPage({ actions })],
    });
    await pressControl(/^Draft your March update/);
    expect(await screen.findByDisplayValue(/^Esto es lo que hice en marzo/)).toBeVisible();
  });

  test('shows a follow-up that is due', async () => {
    const entered = {
      source: 'phone',
      name: 'Ana Ruiz',
      email: null,
      phone: null,
      text: 'Pothole',
    };
    const message = { id: 'call', status: 'waiting', follow_up_date: '2027-03-27', entered };
    await renderHome({
      role: 'official',
      records: [{ collection: INBOX_MESSAGES, records: [message] }],
    });
    expect(await screen.findByText('Follow up with Ana Ruiz')).toBeVisible();
  });

  test("an incumbent's switch sets the scope of a new post", async () => {
    const { backend } = await renderHome({ role: 'both' });
    await pressControl('Official', 'tab');
    await pressControl('New post');
    await fillField('Your idea', 'Road works');
    await expectServerRecords(backend, DRAFTS, [{ scope: 'official' }]);
  });
});

describe('life events', () => {
  test('advancing offline counts down to the new date', async () => {
    const { network } = await renderHome({ profile: PAST_ELECTION });
    await pressControl(/^I made the next round/);
    network.emit(false);
    await pickDate('Election day', '2027-04-17');
    await pressControl('Plan the next round');
    expect(await screen.findByRole('button', { name: /^21 days to election day/ })).toBeVisible();
  });

  test("a winner's Home keeps the steps after the vote", async () => {
    const plan = { id: 'round-1', round: 1, result: 'won', result_date: '2027-03-27' };
    await renderHome({
      role: 'official',
      profile: { election_date: '2027-03-27' },
      records: [{ collection: PLANS, records: [plan] }],
    });
    expect(await screen.findByText(strings.plan.steps.thank_voters.title)).toBeVisible();
  });

  test('losing opens a thank-you draft', async () => {
    await renderHome({ profile: PAST_ELECTION });
    await pressControl(/^I didn’t win/);
    await pressControl('Write my thank-you');
    expect(await screen.findByDisplayValue(/Thank you to everyone/)).toBeVisible();
  });

  test('losing a primary sends its date to the server, which updates the live page', async () => {
    const plan = { id: 'round-1', round: 1, start_date: '2027-03-01', primary_date: '2027-03-26' };
    const { backend } = await renderHome({
      records: [{ collection: PLANS, records: [plan] }, buildPage({ status: 'published' })],
    });
    await pressControl(/^I didn’t win/);
    await pressControl('Write my thank-you');
    await waitFor(() =>
      expect(backend.calls).toContainEqual({
        name: 'updateRole',
        input: { role: 'candidate', election_date: '2027-03-26' },
      }),
    );
  });

  test('losing on election day tells the server, whose published date may differ', async () => {
    const { backend } = await renderHome({
      profile: PAST_ELECTION,
      records: [buildPage({ status: 'published' })],
    });
    await pressControl(/^I didn’t win/);
    await pressControl('Write my thank-you');
    await waitFor(() =>
      expect(backend.calls).toContainEqual({
        name: 'updateRole',
        input: { role: 'candidate', ...PAST_ELECTION },
      }),
    );
  });

  test('losing can take the page down', async () => {
    const unpublishPage = jest.fn(() => ({}));
    await renderHome({
      profile: PAST_ELECTION,
      records: [buildPage({ status: 'published' })],
      functions: { unpublishPage },
    });
    await pressControl(/^I didn’t win/);
    await pressControl('Take my page down', 'radio');
    await pressControl('Write my thank-you');
    await waitFor(() => expect(unpublishPage).toHaveBeenCalledTimes(1));
  });

  test('leaving office refuses a day that has not come', async () => {
    await renderHome({ role: 'both' });
    await pressControl('Settings');
    await pressControl(/^Role/);
    await pressControl(/^I’ve left office/);
    await pickDate('Last day of your term', '2027-03-28');
    await pressControl('Close my term');
    expect(await screen.findByText('Choose today or an earlier day.')).toBeVisible();
  });

  test('a failed role change shows the error and leaves the positions unchanged', async () => {
    const { backend } = await renderHome({
      profile: PAST_ELECTION,
      records: [buildPage({ positions: [POSITION] })],
    });
    await pressControl(/^I won the office/);
    await pressControl('Start my term');
    await screen.findByText(/couldn’t reach Rostrum/);
    expect(backend.server.readData(PUBLIC_PAGE, 'main').positions).toEqual([POSITION]);
  });
});

describe('health', () => {
  test("stores today's snapshot", async () => {
    const { backend } = await renderHome({
      records: [buildPage({ status: 'published' })],
    });
    await expectServerRecords(backend, HEALTH_SNAPSHOTS, [
      { id: '2027-03-27', total: 17, scores: { presence: 100 } },
    ]);
  });

  test('a covered Home does not overwrite a newer snapshot from its stale records', async () => {
    const { appLifecycle, backend } = await renderHome();
    await expectServerRecords(backend, HEALTH_SNAPSHOTS, [{ total: 0 }]);
    await pressControl('Settings');
    await screen.findByRole('button', { name: /^Sign out/ });
    const snapshot = { id: '2027-03-27', total: 17, scores: { presence: 100 } };
    await act(async () => {
      backend.writeRecords(PUBLIC_PAGE, [{ id: 'main', status: 'published' }]);
      backend.writeRecords(HEALTH_SNAPSHOTS, [snapshot]);
    });
    // Returning to the front recomputes the scores, and leaving it pushes any change.
    await act(async () => appLifecycle.emit(true));
    await act(async () => appLifecycle.emit(false));
    expect(backend.server.listRecords(HEALTH_SNAPSHOTS)).toMatchObject([snapshot]);
  });

  test('a suggestion opens the screen that raises the score offline', async () => {
    const { network } = await renderHome({ role: 'official' });
    await pressControl(/^Campaign health/);
    network.emit(false);
    await pressControl(/^Add 3 commitments to gain 17 points/);
    await pressControl('Add a commitment');
    await fillField('What will you get done?', 'Fix Elm Street');
    await pressControl('Save');
    await screen.findByText('0 of 1 delivered');
    await pressControl('Back');
    expect(
      await screen.findByRole('progressbar', { name: 'Message', value: { now: 33 } }),
    ).toBeVisible();
  });
});
