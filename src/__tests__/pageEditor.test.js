import { act, screen } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { SENDER_SETTINGS } from '../../functions/domain/campaigns/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { MAX_POSITION_COUNT } from '../../functions/domain/page/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { openPageTab } from '../../test/jest/openPageTab.js';

const buses = { id: 'buses', title: 'Night buses', text: 'Keep Route 12.' };
const rents = { id: 'rents', title: 'Fair rents', text: '' };

test('the preview shows an edit made offline', async () => {
  const { network } = await openPageTab();
  await pressControl('Priorities');
  act(() => network.emit(false));
  await fillField('Your priorities', 'Safe streets');
  await pressControl('Done');
  await pressControl('Preview');

  expect(await screen.findByLabelText('Preview of your page')).toHaveTextContent(/Safe streets/);
});

test('the preview lists a public event', async () => {
  const event = {
    id: 'e',
    title: 'Bus rally',
    is_public: true,
    starts_at: '2099-01-01T18:00:00.000Z',
  };
  await openPageTab({ records: [{ collection: EVENTS, records: [event] }] });
  await pressControl('Preview');

  expect(await screen.findByLabelText('Preview of your page')).toHaveTextContent(/Bus rally/);
});

test('a published post becomes an action', async () => {
  const post = {
    id: 'd',
    status: 'published',
    body: 'We saved the night bus. Thank you all.',
    published_at: '2027-01-05T15:00:00.000Z',
  };
  const { waitForStoredPage } = await openPageTab({
    records: [{ collection: DRAFTS, records: [post] }],
  });
  await pressControl('Actions');
  await pressControl('From a post');
  await pressControl('We saved the night bus');

  await waitForStoredPage({
    actions: [{ title: 'We saved the night bus', text: 'Thank you all.', date: '2027-01-05' }],
  });
});

test('the guide resumes at the first empty section', async () => {
  await openPageTab({ page: { bio: 'A nurse.' } });
  await pressControl('Continue setup');

  expect(await screen.findByText('What matters most?')).toBeVisible();
});

test('positions are reordered with labelled buttons', async () => {
  const { waitForStoredPage } = await openPageTab({ page: { positions: [buses, rents] } });
  await pressControl('Positions');
  await pressControl('Reorder');
  await pressControl('Move Fair rents up');

  await waitForStoredPage({ positions: [rents, buses] });
});

test('Undo returns a deleted position to its index', async () => {
  const { waitForStoredPage } = await openPageTab({ page: { positions: [buses, rents] } });
  await pressControl('Positions');
  await pressControl('More actions for Night buses');
  await pressControl('Delete');
  await pressControl('Undo');

  await waitForStoredPage({ local_rev: expect.any(Number), positions: [buses, rents] });
});

test('a position that is left blank is removed', async () => {
  const { waitForStoredPage } = await openPageTab({ page: { positions: [rents] } });
  await pressControl('Positions');
  await pressControl('Fair rents');
  await fillField('Title', '');
  await pressControl('Done');

  await waitForStoredPage({ positions: [] });
});

test('a draft for a new position survives leaving the screen', async () => {
  let resolveDraft;
  const draftResult = new Promise((resolve) => (resolveDraft = resolve));
  await openPageTab({ functions: { draft: () => draftResult } });
  await pressControl('Positions');
  await pressControl('Add position');
  await pressControl('Draft for me');
  await fillField('What should it say?', 'Late buses');
  await pressControl('Draft · 1 credit');
  await screen.findByText(/You can leave this screen/);
  await pressControl('Done');
  resolveDraft({ text: 'Buses should run late.' });
  await pressControl('Untitled');

  expect(await screen.findByDisplayValue('Buses should run late.')).toBeVisible();
});

test('Add position is disabled at MAX_POSITION_COUNT', async () => {
  const positions = Array.from({ length: MAX_POSITION_COUNT }, (value, index) => ({
    ...rents,
    id: `p${index}`,
  }));
  await openPageTab({ page: { positions } });
  await pressControl('Positions');

  expect(await screen.findByRole('button', { name: 'Add position' })).toBeDisabled();
});

test('a position becomes the idea of a new post', async () => {
  await openPageTab({ page: { positions: [buses] } });
  await pressControl('Positions');
  await pressControl('More actions for Night buses');
  await pressControl('Write a post about this');

  expect(await screen.findByLabelText('Your idea')).toHaveDisplayValue(
    /Night buses\sKeep Route 12/,
  );
});

test('a section can be hidden', async () => {
  const { waitForStoredPage } = await openPageTab();
  await pressControl('Layout and address');
  await pressControl('Hide Actions');

  await waitForStoredPage({ hidden_sections: ['actions'] });
});

test('a bare handle takes the chosen network', async () => {
  const { waitForStoredPage } = await openPageTab();
  await pressControl('Contact methods');
  await pressControl('Add contact method');
  await fillField('Email, phone, link or handle', '@dana');
  await pressControl('Instagram', 'radio');

  await waitForStoredPage({ contacts: [{ type: 'instagram', value: '@dana' }] });
});

test('a UK disclaimer starts as an imprint', async () => {
  await openPageTab({ profile: { country: 'GB' } });
  await pressControl('Disclaimer');

  expect(await screen.findByLabelText('Your disclaimer')).toHaveDisplayValue(
    /Promoted by .* on behalf of Dana Reyes/,
  );
});

test('text that lost a merge can be restored', async () => {
  const conflict = {
    id: 'c',
    field: 'bio',
    item_id: null,
    item_field: null,
    text: 'From the tablet',
  };
  const { waitForStoredPage } = await openPageTab({
    page: { bio: 'From the phone', conflicts: [conflict] },
  });
  await pressControl('Compare');
  await pressControl('Use the other');

  await waitForStoredPage({ bio: 'From the tablet', conflicts: [] });
});

test('one typed address fills both addresses of a UK imprint', async () => {
  const { waitForStoredPage } = await openPageTab({ profile: { country: 'GB' } });
  await pressControl('Disclaimer');
  await fillField('Your postal address', '1 High St');

  await waitForStoredPage({
    disclaimer: 'Promoted by Dana Reyes, 1 High St, on behalf of Dana Reyes, 1 High St',
  });
});

test('a UK imprint can take the postal address of the emails', async () => {
  const senderSettings = { id: 'main', official_postal_address: 'Civic Hall' };
  const { waitForStoredPage } = await openPageTab({
    profile: { country: 'GB', role: 'official' },
    records: [{ collection: SENDER_SETTINGS, records: [senderSettings] }],
  });
  await pressControl('Disclaimer');
  await pressControl('Put this address in my imprint');

  await waitForStoredPage({ disclaimer: 'Published and promoted by Dana Reyes, Civic Hall' });
});

test('a position that is added to an official page is a planned commitment', async () => {
  const { waitForStoredPage } = await openPageTab({ profile: { role: 'official' } });
  await pressControl('Commitments');
  await pressControl('Add commitment');
  await fillField('Title', 'Weekly bins');

  await waitForStoredPage({ positions: [{ title: 'Weekly bins', status: 'planned' }] });
});

test('one press adds the sign-in address as a contact method', async () => {
  const { waitForStoredPage } = await openPageTab();
  await pressControl('Contact methods');
  await pressControl(/^Use \S+@/);

  await waitForStoredPage({ contacts: [{ type: 'email', value: expect.stringContaining('@') }] });
});

test('a Spanish page is offered no suggested English topic as a position', async () => {
  await openPageTab({
    profile: { language: 'en', topics: ['Housing', 'Vivienda'] },
    page: { locale: 'es', positions: [buses] },
  });
  await pressControl('Positions');
  await screen.findByLabelText('Add a position on Vivienda');
  expect(screen.queryByLabelText('Add a position on Housing')).toBeNull();
});
