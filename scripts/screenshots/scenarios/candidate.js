import { addCalendarDays } from '../../../functions/domain/time.js';
import { runServerAction } from '../../../test/support/runServerAction.js';

export async function captureScreens({
  captureScreen,
  signIn,
  pressControl,
  findControl,
  waitForText,
}) {
  const { uid } = await signIn({ role: 'candidate' });
  await waitForText('This week’s steps');
  await captureScreen('01-home');
  await findControl(/plan$/).scrollIntoViewIfNeeded();
  await captureScreen('02-home-steps');
  await pressControl(/days to election day/);
  await captureScreen('03-plan');
  await pressControl('Dates', 'tab');
  await captureScreen('04-dates');
  await pressControl('All steps', 'tab');
  await pressControl('More actions for Call every supporter');
  await captureScreen('05-step');
  await pressControl('Close');
  await pressControl('Back');
  await pressControl(/^Campaign health/);
  await captureScreen('06-health');
  await pressControl('Back');

  const changes = { election_date: addCalendarDays(new Date().toISOString().slice(0, 10), -2) };
  await runServerAction('updateDocument', { path: `profiles/${uid}`, changes });
  await findControl(/^I won the office/).scrollIntoViewIfNeeded();
  await captureScreen('07-result');
  await pressControl(/^I didn’t win/);
  await captureScreen('08-lost');
}
