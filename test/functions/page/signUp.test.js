import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  CONTACTS,
} from '../../../functions/domain/contacts/collections.js';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import {
  CONFIRMATION_LIFETIME_HOURS,
  FORM_RATE_LIMITS,
} from '../../../functions/domain/page/visitorForms.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import {
  createPageServer,
  createPublishedPage,
  fetchStatus,
  postForm,
} from '../../support/createPageServer.js';
import { createUniqueEmail } from '../../support/inbox.js';

const server = await createPageServer();
after(() => server.close());

async function submitSignUp({ url }, values) {
  const email = createUniqueEmail();
  await postForm(`${url}/join`, { name: 'Sam Lee', email, ...values });
  const [message] = server.smtp.findMessages(email);
  return { email, message, confirmationUrl: /http\S+/.exec(message.text)[0] };
}

async function completeSignUp(owner, values) {
  await postForm((await submitSignUp(owner, values)).confirmationUrl);
  return (await owner.readRecords(CONTACTS))[0];
}

test('opening the confirmation link creates no contact', async () => {
  const owner = await createPublishedPage(server);
  assert.equal(await fetchStatus((await submitSignUp(owner)).confirmationUrl), 200);
  assert.deepEqual(await owner.readRecords(CONTACTS), []);
});

test('confirming stores the time, source and wording of the consent', async () => {
  const contact = await completeSignUp(await createPublishedPage(server));
  assert.deepEqual(contact.email_consent_record, {
    at: server.context.clock.now().toISOString(),
    source: 'page',
    wording: 'By signing up, I agree to get emails from Dana Reyes. I can unsubscribe at any time.',
  });
});

test('sign_up_count counts each new address once', async () => {
  const owner = await createPublishedPage(server);
  const { email } = await completeSignUp(owner);
  await completeSignUp(owner);
  await postForm(`${owner.url}/join`, { name: 'Sam Lee', email });
  await postForm(/http\S+/.exec(server.smtp.findMessages(email).at(-1).text)[0]);
  const [summary] = await owner.readRecords(CONTACT_SUMMARY);
  assert.equal(summary.sign_up_count, 2);
});

test('a phone number alone is not consent to text messages', async () => {
  const contact = await completeSignUp(await createPublishedPage(server), {
    phone: '(202) 555-0142',
  });
  assert.deepEqual([contact.phone, contact.sms_consent], ['+12025550142', false]);
});

test('stores SMS consent with its own wording', async () => {
  const contact = await completeSignUp(await createPublishedPage(server), {
    phone: '202 555 0142',
    sms_consent: 'on',
  });
  assert.match(contact.sms_consent_record.wording, /text messages from Dana Reyes/);
});

test('rejects SMS consent without a phone number', async () => {
  const { url } = await createPublishedPage(server);
  const response = await postForm(`${url}/join`, {
    name: 'Sam',
    email: 'sam@example.org',
    sms_consent: 'on',
  });
  assert.match(await response.text(), /Enter your number to get text messages/);
});

test('a volunteer joins both lists', async () => {
  const owner = await createPublishedPage(server);
  const { id } = await completeSignUp(owner, { volunteer: 'on' });
  const lists = await owner.readRecords(CONTACT_LISTS);
  assert.deepEqual(
    lists.map(({ name, contact_ids }) => [name, contact_ids]),
    [
      ['Supporters', [id]],
      ['Volunteers', [id]],
    ],
  );
});

test('a volunteer’s ways to help reach the inbox', async () => {
  const owner = await createPublishedPage(server);
  await completeSignUp(owner, { help_calls: 'on' });
  const [{ received }] = await owner.readRecords(INBOX_MESSAGES);
  assert.deepEqual(
    [received.source, received.text],
    ['volunteer', 'I’d like to volunteer.\n• Make calls'],
  );
});

test('a sign-up on an official page stays out of the campaign', async () => {
  const owner = await createPublishedPage(server, { role: 'both', page: { scope: 'official' } });
  const contact = await completeSignUp(owner, { volunteer: 'on' });
  assert.deepEqual(contact.scopes, ['official']);
  assert.deepEqual(await owner.readRecords(INBOX_MESSAGES), []);
});

test('the confirmation email holds nothing that the visitor typed', async () => {
  const { message } = await submitSignUp(await createPublishedPage(server), {
    name: 'CHOSEN TEXT',
  });
  assert.doesNotMatch(JSON.stringify(message), /CHOSEN/);
});

test('the confirmation email follows the page’s locale', async () => {
  const { message } = await submitSignUp(
    await createPublishedPage(server, { page: { locale: 'es' } }),
  );
  assert.equal(message.subject, 'Confirma tu inscripción con Dana Reyes');
});

test('a replayed confirmation does not undo an unsubscribe', async () => {
  const owner = await createPublishedPage(server);
  const { confirmationUrl } = await submitSignUp(owner);
  await postForm(confirmationUrl);
  const [{ id }] = await owner.readRecords(CONTACTS);
  await server.context.firestore
    .doc(`profiles/${owner.uid}/contacts/${id}`)
    .update({ unsubscribed_email: true });
  await postForm(confirmationUrl);
  assert.equal((await owner.readRecords(CONTACTS))[0].unsubscribed_email, true);
});

test('rejects a link after CONFIRMATION_LIFETIME_HOURS', async () => {
  const { confirmationUrl } = await submitSignUp(await createPublishedPage(server));
  server.context.clock.advanceTime(CONFIRMATION_LIFETIME_HOURS * HOUR_MS);
  assert.equal((await postForm(confirmationUrl)).status, 410);
});

test('rejects a token from another page', async () => {
  const [owner, otherOwner] = [
    await createPublishedPage(server),
    await createPublishedPage(server),
  ];
  const { confirmationUrl } = await submitSignUp(owner);
  assert.equal((await postForm(confirmationUrl.replace(owner.url, otherOwner.url))).status, 410);
});

test('limits the confirmation emails to one address', async () => {
  const { url } = await createPublishedPage(server);
  const { maxCount } = FORM_RATE_LIMITS.recipient;
  const email = createUniqueEmail();
  for (let count = 0; count <= maxCount; count += 1)
    await postForm(`${url}/join`, { name: 'Sam', email });
  assert.equal(server.smtp.findMessages(email).length, maxCount);
});

test('keeps the typed values when the mail server fails', async (context) => {
  const { url } = await createPublishedPage(server);
  context.mock.method(server.context.mailer, 'sendMail', () =>
    Promise.reject(new Error('ECONNECTION')),
  );
  const response = await postForm(`${url}/join`, { name: 'Sam Lee', email: createUniqueEmail() });
  assert.equal(response.status, 503);
  assert.match(await response.text(), /value="Sam Lee"/);
});
