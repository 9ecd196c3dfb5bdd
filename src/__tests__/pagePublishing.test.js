import { act, screen } from '@testing-library/react-native';
import { AppError } from '../../functions/domain/errors.js';
import { buildPageSnapshot } from '../../functions/domain/page/publication.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { openPageTab } from '../../test/jest/openPageTab.js';
import { buildSampleProfile } from '../data/sample/profile.js';

const NOW = new Date('2027-03-10T15:00:00Z');
const buses = { id: 'buses', title: 'Night buses', text: 'Keep Route 12.' };
const acceptPublication = () => ({ url: 'https://example.org/p/dana-reyes', version_id: 'v1' });

test('publishing from the guide returns to the Page tab', async () => {
  await openPageTab({
    page: { bio: 'A nurse.', priorities: 'Buses.', positions: [buses] },
    functions: { publishPage: acceptPublication },
  });
  await pressControl('Continue setup');
  await pressControl('Continue');
  await pressControl('Review and publish');
  await pressControl('Publish now');
  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: 'Public page' })).toBeVisible();
});

test('the link image of an official page omits a request for votes', async () => {
  await openPageTab({
    profile: { role: 'official' },
    page: { headline: 'Working for Ward 3. Vote for me!' },
  });
  await pressControl('Publish');

  expect(await screen.findByLabelText(/Working for Ward 3\.$/)).toBeVisible();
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
  act(() => network.emit(false));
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

test('after losing its address, the review names the one that it publishes next', async () => {
  let freeSlug = 'dana-reyes-2';
  function publishPage() {
    freeSlug = 'dana-reyes-3';
    throw new AppError('slug_taken', 'slug is taken', { suggestion: 'dana-reyes-2-2' });
  }
  const checkPageSlug = () => ({ is_available: false, suggestion: freeSlug });
  await openPageTab({ functions: { checkPageSlug, publishPage } });
  await pressControl('Publish');
  await pressControl('Publish now');

  expect(await screen.findByText(/Publish again to use “dana-reyes-3”/)).toBeVisible();
});

test('Publish is disabled offline', async () => {
  const { network } = await openPageTab();
  await screen.findByRole('button', { name: 'Publish' });
  act(() => network.emit(false));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a published page starts a post with its link', async () => {
  await openPageTab({ functions: { publishPage: acceptPublication } });
  await pressControl('Publish');
  await pressControl('Publish now');
  await pressControl('Write a post about it');

  expect(await screen.findByLabelText('Your idea')).toHaveDisplayValue(/\/p\/dana-reyes/);
});
