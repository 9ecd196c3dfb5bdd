import { fireEvent, screen } from '@testing-library/react-native';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { fillField, openTab, pressControl } from '../jest/interactions.js';
import { createUniqueName } from '../support/createUniqueName.js';
import { launchSignedInApp } from './support/launchApp.js';

const fetchText = async (url) => (await fetch(url)).text();

const launchOwnerApp = (options) =>
  launchSignedInApp({ ...options, profile: { display_name: createUniqueName() } });

async function writePriorities(text) {
  await pressControl('Priorities');
  await fillField('Your priorities', text);
  await pressControl('Done');
}

/** Publishes from the Page tab and resolves to the page's URL. */
async function publishPage(services, buttonName) {
  await pressControl(buttonName);
  await pressControl('Publish now');
  await pressControl('Copy link');
  await pressControl('Done');
  return services.log.copiedTexts.at(-1);
}

test('Public page', async () => {
  const { services } = await launchOwnerApp();
  await openTab('Page');
  await writePriorities('Safe streets and buses that run late');
  const url = await publishPage(services, 'Publish');
  expect(await fetchText(url)).toContain('Safe streets and buses that run late');

  await pressControl('Unpublish');
  await pressControl('Unpublish now');
  await screen.findByText('Your page is offline');
  const response = await fetch(url);
  expect(response.status).toBe(404);
  expect(await response.text()).toMatch(/not found/i);
});

test('a restored version stays private until it is published', async () => {
  const records = [
    { collection: PUBLIC_PAGE, records: [{ id: 'main', priorities: 'First wording' }] },
  ];
  const { services } = await launchOwnerApp({ records });
  await openTab('Page');
  const url = await publishPage(services, 'Publish');
  await writePriorities('Second wording');
  await publishPage(services, 'Publish changes');

  await pressControl('Earlier versions');
  fireEvent.press((await screen.findAllByText(/0 positions/)).at(-1));
  await pressControl('Restore this version');
  await pressControl('Restore');
  expect(await fetchText(url)).toContain('Second wording');
  await publishPage(services, 'Publish changes');
  expect(await fetchText(url)).toContain('First wording');
});

test('a public event is published without the other edits', async () => {
  const { services } = await launchOwnerApp();
  await openTab('Page');
  const url = await publishPage(services, 'Publish');
  await writePriorities('Unfinished thought');

  await openTab('Reach');
  await pressControl('Calendar', 'tab');
  fireEvent.press((await screen.findAllByText('Add event'))[0]);
  await fillField('Title', 'Bus rally');
  await pressControl(/^Repeat/);
  await pressControl(/^Every \w+day$/, 'radio');
  fireEvent(await screen.findByLabelText('Show on my public page'), 'valueChange', true);
  await pressControl('Save event');
  await pressControl('Publish this change');
  await screen.findByText('Your page is up to date');

  const html = await fetchText(url);
  expect(html).toContain('Bus rally');
  expect(html).not.toContain('Unfinished thought');
});
