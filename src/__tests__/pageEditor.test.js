import { screen, waitFor } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { AppError } from '../../functions/domain/errors.js';
import { MAX_POSITION_COUNT, PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { buildPageSnapshot } from '../../functions/domain/page/publication.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { buildSampleProfile } from '../data/sample/profile.js';

const NOW = new Date('2027-03-10T15:00:00Z');
const buses = { id: 'buses', title: 'Night buses', text: 'Keep Route 12.' };
const rents = { id: 'rents', title: 'Fair rents', text: '' };
const checkPageSlug = ({ slug }) => ({ is_available: true, suggestion: slug });

async function openPageTab({ page, functions, records = [], ...options } = {}) {
  const services = await renderLocalApp({
    records: [{ collection: PUBLIC_PAGE, records: [{ id: 'main', ...page }] }, ...records],
    functions: { checkPageSlug, ...functions },
    ...options,
  });
  await openTab('Page');
  const waitForStoredPage = (expected) =>
    waitFor(() =>
      expect(services.backend.server.readData(PUBLIC_PAGE, 'main')).toMatchObject(expected),
    );
  return { ...services, waitForStoredPage };
}

test('the preview shows an edit made offline', async () => {
  const { network } = await openPageTab();
  await pressControl('Priorities');
  network.emit(false);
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

test('publishing from the guide returns to the Page tab', async () => {
  const publishPage = () => ({ url: 'https://example.org/p/dana-reyes', version_id: 'v1' });
  await openPageTab({
    page: { bio: 'A nurse.', priorities: 'Buses.', positions: [buses] },
    functions: { publishPage },
  });
  await pressControl('Continue setup');
  await pressControl('Continue');
  await pressControl('Review and publish');
  await pressControl('Publish now');
  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: 'Public page' })).toBeVisible();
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

test('the link image of an official page omits a request for votes', async () => {
  await openPageTab({
    profile: { role: 'official' },
    page: { headline: 'Working for Ward 3. Vote for me!' },
  });
  await pressControl('Publish');

  expect(await screen.findByLabelText(/Working for Ward 3\.$/)).toBeVisible();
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

test('the review shows a free address when the suggested one is taken', async () => {
  const functions = { checkPageSlug: () => ({ is_available: false, suggestion: 'dana-reyes-2' }) };
  await openPageTab({ functions });
  await pressControl('Publish');

  expect(await screen.findByRole('button', { name: /\/p\/dana-reyes-2/ })).toBeVisible();
});

test('a typed address is saved as its slug', async () => {
  const changePageSlug = jest.fn(() => ({}));
  await openPageTab({ functions: { changePageSlug } });
  await pressControl('Layout and address');
  await pressControl('Page address');
  await fillField('The end of your address', 'José Núñez');
  await pressControl('Use this address');

  await screen.findByText('Address saved');
  expect(changePageSlug).toHaveBeenCalledWith({ slug: 'jose-nunez' });
});

test('unpublished changes are counted offline', async () => {
  const snapshot = buildPageSnapshot({ profile: buildSampleProfile('candidate', NOW), now: NOW });
  const { network } = await openPageTab({
    page: { status: 'published', published_version_id: 'v1', bio: 'A nurse.' },
    functions: { getPublishedPage: () => ({ snapshot }) },
    services: { clock: { now: () => NOW } },
  });
  await screen.findByText('1 change isn’t published yet');
  network.emit(false);
  await pressControl('Priorities');
  await fillField('Your priorities', 'Safe streets');
  await pressControl('Done');

  expect(await screen.findByText('2 changes aren’t published yet')).toBeVisible();
});

test('the review explains a publication that the server refused', async () => {
  const publishPage = () => Promise.reject(new AppError('page_changed', 'review_hash differs'));
  await openPageTab({ functions: { publishPage } });
  await pressControl('Publish');
  await pressControl('Publish now');

  expect(await screen.findByText(/changed while you were reviewing it/)).toBeVisible();
});
