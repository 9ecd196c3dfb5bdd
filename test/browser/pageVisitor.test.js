// A visitor with JavaScript disabled, against the emulated functions and the local SMTP server.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createUniqueName } from '../support/createUniqueName.js';
import { createUniqueEmail, takeEmail } from '../support/inbox.js';
import { launchChromium } from '../support/launchChromium.js';
import { runServerAction } from '../support/runServerAction.js';

const browser = await launchChromium();
after(() => browser.close());

const { uid } = await runServerAction('createAccount', {
  email: createUniqueEmail(),
  profile: { display_name: createUniqueName() },
});
const readRecords = (name) =>
  runServerAction('readCollection', { path: `profiles/${uid}/${name}` });
const [{ published_url: pageUrl }] = await readRecords('public_page');

async function findContact(email) {
  return (await readRecords('contacts')).find((contact) => contact.email === email);
}

async function findMessage(email) {
  return (await readRecords('inbox_messages')).find(({ received }) => received?.email === email);
}

async function openForm(linkName) {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    viewport: { width: 390, height: 844 },
  });
  await page.goto(pageUrl);
  await page.getByRole('link', { name: linkName }).click();
  return { page, form: page.locator(':target form') };
}

test('a volunteer becomes a contact by pressing the button behind the emailed link', async () => {
  const email = createUniqueEmail();
  const { page, form } = await openForm('Join the campaign');
  await form.getByLabel('Your name').fill('Sam Lee');
  await form.getByLabel('Email').fill(email);
  await form.getByText('Can you help out?').click();
  await form.getByLabel('Knock on doors').check();
  await form.getByRole('button', { name: 'Sign up' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();

  await page.goto(/http\S+/.exec((await takeEmail(email)).text)[0]);
  assert.equal(await findContact(email), undefined);
  await page.getByRole('button', { name: 'Yes, sign me up' }).click();
  await page.getByRole('heading', { name: 'You’re signed up' }).waitFor();

  assert.equal((await findContact(email)).email_consent, true);
  assert.match((await findMessage(email)).received.text, /Knock on doors/);
});

test('a message survives a mistyped address and reaches the inbox', async () => {
  const email = createUniqueEmail();
  const text = 'The light on Elm Street is out.\n\n  <b>Again</b> & again. 😟';
  const { page, form } = await openForm('Write to me');
  await form.getByLabel('Your name').fill('Sam Lee');
  await form.getByLabel('Email').fill('sam@example');
  await form.getByLabel('Your message').fill(text);
  await form.getByRole('button', { name: 'Send message' }).click();
  await page.getByText('Enter an email address like').waitFor();

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send message' }).click();
  await page.getByRole('heading', { name: 'Message sent' }).waitFor();

  assert.equal((await findMessage(email)).received.text, text);
});
