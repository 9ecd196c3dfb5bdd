import { screen, waitFor } from '@testing-library/react-native';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { PLANS } from '../../functions/domain/plan/collections.js';
import { pressControl } from '../../test/jest/interactions.js';
import { pickDate } from '../../test/jest/pickDate.js';
import { buildPage, POSITION, renderHome } from '../../test/jest/renderHome.js';
import { strings } from '../i18n/strings.js';

const PAST_ELECTION = { election_date: '2027-03-26' };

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
