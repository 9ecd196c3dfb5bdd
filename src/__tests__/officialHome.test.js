import { screen } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { buildPage, expectServerRecords, renderHome } from '../../test/jest/renderHome.js';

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
