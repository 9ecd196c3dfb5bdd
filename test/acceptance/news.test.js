import { screen, waitFor } from '@testing-library/react-native';
import { startFeedServer } from '../fakes/startFeedServer.js';
import { fillField, openTab, pressControl } from '../jest/interactions.js';
import {
  buildHeadlineRecords,
  createReducedMotionServices,
  HEADLINES,
  swipeTicker,
} from '../jest/newsTicker.js';
import { runServerAction } from '../support/runServerAction.js';
import { launchSignedInApp } from './support/launchApp.js';

const STORY_PAGE = `<html><body><article>
  <p>The footbridge will reopen in May. Dana Reyes pressed for the repair. It cost $90,000.</p>
  <p>${'Neighbors on both banks, who lost their shortest way to school, welcomed the news. '.repeat(6)}</p>
</article></body></html>`;

// The development catalogue has no outlet in New Zealand, so a scheduled refresh adds no stories.
const profile = { country: 'NZ' };

let site;
beforeAll(async () => {
  site = await startFeedServer();
});
afterAll(() => site.close());

test('Ticker', async () => {
  // Auto-scroll is paused until the swipe is checked, so only the swipe can bring the next headline.
  const { services } = await launchSignedInApp({
    profile,
    records: buildHeadlineRecords(),
    services: createReducedMotionServices(),
  });
  await screen.findByText(HEADLINES[0]);
  swipeTicker(-120);
  expect(await screen.findByText(HEADLINES[1])).toBeOnTheScreen();

  services.accessibility.reducedMotion.emit(false);
  expect(await screen.findByText(HEADLINES[2])).toBeOnTheScreen();
});

test('From a feed to a mention, a summary and a drafted reply', async () => {
  const link = site.stubPage('/footbridge', STORY_PAGE);
  const feedUrl = site.stubFeed('/feed', [
    { title: 'Footbridge to reopen', text: 'Dana Reyes pressed for the repair.', link },
  ]);
  const { uid } = await launchSignedInApp({ profile });
  await openTab('News');
  await pressControl('News sources');
  await fillField('Add your local paper', feedUrl);
  await pressControl('Add source');
  await screen.findByText('Test Gazette');
  await pressControl('Back');

  await pressControl('Mentions · 1', 'tab');
  await pressControl(/Footbridge to reopen/);
  await pressControl('Summarize · 1 credit');
  expect(await screen.findByText('It cost $90,000.')).toBeVisible();

  await pressControl('Draft a reply');
  await pressControl('Draft · 1 credit');
  await waitFor(() =>
    expect(screen.getByLabelText('Reply text')).toHaveDisplayValue(/footbridge/i),
  );
  const [draft] = await runServerAction('readCollection', { path: `profiles/${uid}/drafts` });
  expect(draft).toMatchObject({ kind: 'reply', source_text: expect.stringContaining(link) });
});

test('A headline on Home becomes a copied post in six taps', async () => {
  const { services } = await launchSignedInApp({ profile, records: buildHeadlineRecords(1) });
  await pressControl(new RegExp(HEADLINES[0]));
  await pressControl('Draft a post');
  await pressControl('Draft · 1 credit');
  await pressControl('Adapt for channels');
  await pressControl('Continue to publish');
  await pressControl('Copy X text');
  await screen.findByText('Copied');
  expect(await services.clipboard.readText()).toContain(HEADLINES[0]);
});
