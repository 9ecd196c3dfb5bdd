import { screen, waitFor } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { PLAN_STEPS, PLANS } from '../../functions/domain/plan/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { pickDate } from '../../test/jest/pickDate.js';
import { buildPage, expectServerRecords, renderHome } from '../../test/jest/renderHome.js';
import { strings } from '../i18n/strings.js';

const BIO_STEP = 'Write down why you’re running';
const OVERDUE_PLAN = {
  collection: PLANS,
  records: [{ id: 'round-1', round: 1, start_date: '2027-01-04' }],
};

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
