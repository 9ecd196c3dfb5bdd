import { screen, waitFor } from '@testing-library/react-native';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { ROLES } from '../../functions/domain/profile/collections.js';
import { THEMES } from '../../src/design/tokens.js';
import { fillField, openTab, pressControl } from '../jest/interactions.js';
import { createUniqueEmail } from '../support/inbox.js';
import { runServerAction } from '../support/runServerAction.js';
import { completeOnboarding } from './support/completeOnboarding.js';
import { launchApp, launchSignedInApp, signInWithCode } from './support/launchApp.js';

test.each(ROLES)('Empty start (%s)', async (role) => {
  launchApp();
  await pressControl('Sign in / Create account');
  await signInWithCode(createUniqueEmail());
  await completeOnboarding(role);

  expect(await screen.findByRole('progressbar', { name: /health/i })).toHaveAccessibilityValue({
    now: 0,
  });
  expect(screen.getByText('0 / 500 used')).toBeVisible();
});

test('Post wizard', async () => {
  await launchSignedInApp();
  await pressControl('New post');
  await fillField('Your idea', 'Keep the Route 12 night bus.');
  await pressControl('Draft · 1 credit');

  expect(await screen.findByDisplayValue(/Route 12 night bus/)).toHaveAccessibleName('Post text');
  expect(screen.getByRole('tab', { name: 'Text' })).toBeSelected();
  await pressControl('Back');
  expect(await screen.findByText('1 / 500 used')).toBeVisible();
});

test('Over-limit variant', async () => {
  await launchSignedInApp();
  await pressControl('New post');
  await pressControl('Write it myself');
  await fillField('Post text', 'Keep the night bus.');
  await pressControl('Adapt for channels');
  await fillField('X text', 'a'.repeat(300));

  expect(screen.getByText('300 / 280')).toHaveStyle({ color: THEMES.light.error });
  await pressControl('Continue to publish');
  expect(screen.getByRole('button', { name: 'Mark published' })).toBeDisabled();
});

test('Drafts survive expiry', async () => {
  const draft = { id: 'draft-1', step: 'text', idea: 'Night bus', body: 'First version' };
  const { services, firebase, uid, email } = await launchSignedInApp({
    records: [{ collection: DRAFTS, records: [draft] }],
  });
  const readServerBody = async () =>
    (await runServerAction('readDocument', { path: `profiles/${uid}/drafts/draft-1` })).body;
  await openTab('Create');
  await pressControl(/^Night bus/);
  services.network.emit(false);
  await fillField('Post text', 'Edited offline');

  await runServerAction('setUserDisabled', { uid, isDisabled: true });
  await expect(firebase.auth.currentUser.getIdToken(true)).rejects.toThrow('user-disabled');
  await screen.findByText(/Your sign-in expired/);
  expect(await readServerBody()).toBe('First version');
  await runServerAction('setUserDisabled', { uid, isDisabled: false });
  services.network.emit(true);
  await signInWithCode(email);

  await openTab('Create');
  await pressControl(/^Night bus/);
  expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('Edited offline');
  await waitFor(async () => expect(await readServerBody()).toBe('Edited offline'));
});

test('Credits exhausted', async () => {
  await launchSignedInApp({ profile: { ai_credits_used: 500, credits_reset_at: '2099-02-01' } });
  await pressControl('New post');
  await fillField('Your idea', 'Keep the Route 12 night bus.');

  expect(screen.getByRole('button', { name: 'Draft · 1 credit' })).toBeDisabled();
  expect(screen.getByText('Credits used up, reset on February 1, 2099')).toBeVisible();
});
