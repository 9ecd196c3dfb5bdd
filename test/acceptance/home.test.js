import { screen } from '@testing-library/react-native';
import { INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { addCalendarDays, DAY_MS, getCalendarDate } from '../../functions/domain/time.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { fillField, openTab, pressControl } from '../jest/interactions.js';
import { pickDate } from '../jest/pickDate.js';
import { createUniqueName } from '../support/createUniqueName.js';
import { createUniqueEmail, takeEmail } from '../support/inbox.js';
import { runServerAction } from '../support/runServerAction.js';
import { completeOnboarding } from './support/completeOnboarding.js';
import { launchApp, launchSignedInApp, signInWithCode } from './support/launchApp.js';

const findScore = (name, now) => screen.findByRole('progressbar', { name, value: { now } });

async function addPosition(title) {
  await pressControl('Add position');
  await fillField('Title', title);
  await pressControl('Done');
}

async function publishPage() {
  await openTab('Page');
  await pressControl(/^Publish( changes)?$/);
  await pressControl('Publish now');
  await screen.findByText('Your page is live');
  await pressControl('Done');
  await openTab('Home');
}

async function fetchPublicPage(uid) {
  const page = await runServerAction('readDocument', { path: `profiles/${uid}/public_page/main` });
  return (await fetch(page.published_url)).text();
}

test('Health update', async () => {
  await launchSignedInApp();
  await pressControl(/^Campaign health/);
  await findScore('Message', 0);
  await findScore('Campaign health', 0);

  await pressControl(/^Add 3 positions/);
  for (const title of ['Night buses', 'Safe crossings', 'Fair rents']) await addPosition(title);
  await pressControl('Back');

  expect(await findScore('Message', 100)).toBeVisible();
  expect(await findScore('Campaign health', 17)).toBeVisible();
});

test('Life cycle: run, win, serve and run again', async () => {
  const clock = createFakeClock();
  const getDateAfter = (dayCount) =>
    addCalendarDays(getCalendarDate(clock.now(), 'America/New_York'), dayCount);
  const { services, firebase } = launchApp({ clock });

  // Onboard as a candidate and complete a step.
  await pressControl('Sign in / Create account');
  await signInWithCode(createUniqueEmail());
  await pickDate('Election day', getDateAfter(30));
  await completeOnboarding('candidate', createUniqueName());
  const { uid } = firebase.auth.currentUser;
  await screen.findByRole('button', { name: /^30 days to election day.* 0 of \d+ steps done/ });
  await pressControl(/^Done: Get your deadlines/, 'checkbox');
  await screen.findByRole('button', { name: / 1 of \d+ steps done/ });

  // Publish a campaign page.
  await pressControl(/^Choose your three main issues/);
  await addPosition('Keep the night bus');
  await pressControl('Back');
  await publishPage();
  expect(await fetchPublicPage(uid)).toContain('for City Council, Ward 3');

  // Win. The live page is unchanged until its next publication.
  clock.advanceTime(32 * DAY_MS);
  services.appLifecycle.emit(true);
  await pressControl(/^I won the office/);
  await fillField('Your title in office', 'Councilmember, Ward 3');
  await pressControl('Start my term');
  await screen.findByRole('button', { name: /^0\/1 commitments delivered/ });
  expect(await fetchPublicPage(uid)).not.toContain('Councilmember');

  // Deliver the commitment and publish as an official.
  await pressControl(/^Keep the night bus/);
  await pressControl('Delivered', 'radio');
  await pressControl('Back');
  await screen.findByRole('button', { name: /^1\/1 commitments delivered/ });
  await publishPage();
  expect(await fetchPublicPage(uid)).toContain('Councilmember, Ward 3');

  // Answer a resident.
  const residentEmail = createUniqueEmail();
  const received = {
    source: 'page',
    name: 'Ana Ruiz',
    email: residentEmail,
    phone: null,
    text: 'Is the bus back?',
  };
  await runServerAction('writeRecords', {
    uid,
    collectionName: INBOX_MESSAGES.name,
    records: [{ id: 'message-1', scope: 'official', received }],
  });
  await pressControl(/^1 resident is waiting/);
  await pressControl(/^Ana Ruiz/);
  await fillField('Your reply', 'It runs again from Monday.');
  await pressControl('Send reply');
  expect((await takeEmail(residentEmail)).text).toContain('It runs again from Monday.');
  await screen.findByText('Reply sent');
  await pressControl('Back');
  await screen.findByRole('heading', { name: 'Inbox' });
  await pressControl('Back');

  // Run again, with a new plan and the official record intact.
  await pressControl('Settings');
  await pressControl(/^Role/);
  await pressControl(/^I’m running again/);
  await pickDate('Election day', getDateAfter(400));
  await pressControl('Start my campaign');
  await screen.findByRole('button', { name: /^400 days to election day/ });
  expect(
    await screen.findByRole('checkbox', { name: /^Done: Get your deadlines/ }),
  ).not.toBeChecked();
  await pressControl('Official', 'tab');
  await screen.findByRole('button', { name: /^1\/1 commitments delivered/ });
  expect(await runServerAction('readDocument', { path: `profiles/${uid}` })).toMatchObject({
    role: 'both',
  });
}, 400_000);
