// Drives the app's browser preview at phone size.

import { PREVIEW_URL } from '../../dev/addresses.js';
import { createUniqueEmail, takeSignInCode } from './inbox.js';
import { runServerAction } from './runServerAction.js';

const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 40_000;

/** Returns the Playwright `page`, its console `errors`, and actions by accessible name. */
export async function openPreview(
  browser,
  { width = 390, height = 844, colorScheme = 'light', deviceScaleFactor = 2 } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const page = await context.newPage();
  const errors = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  // Without Metro's socket, saving a file does not reload the page in mid-run.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });

  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  const preview = {
    page,
    errors,
    findControl,
    pressControl: (name, role) => findControl(name, role).click(),
    fillField: (label, text) => findControl(label, 'textbox').fill(text),
    openTab: (name) => findControl(name, 'tab').click(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setOffline: (isOffline) => context.setOffline(isOffline),
    close: () => context.close(),

    /** Signs in to a new account with sample data; options go to seedAccount. */
    async signIn(options) {
      const account = await runServerAction('createAccount', {
        email: createUniqueEmail(),
        ...options,
      });
      await preview.pressControl('Sign in / Create account');
      await preview.fillField('Email', account.email);
      await preview.pressControl('Send code');
      await preview.fillField('Code', await takeSignInCode(account.email));
      await findControl('Home', 'tab').waitFor();
      return account;
    },
  };
  return preview;
}
