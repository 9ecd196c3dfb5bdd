import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { INBOX_MESSAGES, MAX_MESSAGE_LENGTH } from '../../../functions/domain/inbox/collections.js';
import { HONEYPOT_FIELD_NAME } from '../../../functions/domain/page/html/form.js';
import {
  FORM_RATE_LIMITS,
  MAX_FORM_BYTES,
  MAX_REPORT_LENGTH,
} from '../../../functions/domain/page/visitorForms.js';
import { createPageServer, createPublishedPage, postForm } from '../../support/createPageServer.js';

const MESSAGE = { name: 'Sam Lee', email: 'sam@example.org', text: 'The light on Elm is out.' };
const server = await createPageServer();
after(() => server.close());

const postMessage = ({ url }, values) => postForm(`${url}/message`, { ...MESSAGE, ...values });

test('stores a message once, however often it is posted', async () => {
  const owner = await createPublishedPage(server);
  await postMessage(owner);
  await postMessage(owner);
  const messages = await owner.readRecords(INBOX_MESSAGES);
  assert.deepEqual(
    messages.map(({ received }) => received),
    [{ ...MESSAGE, source: 'page', phone: null }],
  );
});

test('a message creates no contact and sends its author no email', async () => {
  const owner = await createPublishedPage(server);
  await postMessage(owner);
  assert.deepEqual(await owner.readRecords(CONTACTS), []);
  assert.deepEqual(server.smtp.findMessages(MESSAGE.email), []);
});

test('a message takes the published scope, not the editor’s', async () => {
  const owner = await createPublishedPage(server, { role: 'both', page: { scope: 'official' } });
  await owner.editPage({ scope: 'campaign' });
  await postMessage(owner);
  assert.equal((await owner.readRecords(INBOX_MESSAGES))[0].scope, 'official');
});

test('shows the typed text again, escaped, after a validation error', async () => {
  const values = { email: 'sam@example.org\r\nBcc: other@example.org', text: '</textarea><b>Hi' };
  const response = await postMessage(await createPublishedPage(server), values);
  assert.equal(response.status, 400);
  assert.match(await response.text(), />&lt;\/textarea&gt;&lt;b&gt;Hi<\/textarea>/);
});

test('counts a CRLF line break as one character', async () => {
  const text = `${'a\r\n'.repeat(MAX_MESSAGE_LENGTH / 2 - 1)}aa`;
  assert.equal((await postMessage(await createPublishedPage(server), { text })).status, 200);
});

test('rejects a message over MAX_MESSAGE_LENGTH', async () => {
  const text = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
  assert.equal((await postMessage(await createPublishedPage(server), { text })).status, 400);
});

test('rejects a body over MAX_FORM_BYTES', async () => {
  const text = 'a'.repeat(MAX_FORM_BYTES);
  assert.equal((await postMessage(await createPublishedPage(server), { text })).status, 413);
});

test('rejects nested and repeated fields', async () => {
  const { url } = await createPublishedPage(server);
  assert.equal((await postForm(`${url}/message`, 'name[a]=b&email=a&email=b&text=Hi')).status, 400);
});

test('discards a post that fills the honeypot, with the usual response', async () => {
  const owner = await createPublishedPage(server);
  const response = await postMessage(owner, { [HONEYPOT_FIELD_NAME]: 'example.org' });
  assert.match(await response.text(), /Message sent/);
  assert.deepEqual(await owner.readRecords(INBOX_MESSAGES), []);
});

test('limits the posts of one caller, and keeps the typed text', async () => {
  const owner = await createPublishedPage(server);
  for (let count = 0; count < FORM_RATE_LIMITS.caller.maxCount; count += 1)
    await postMessage(owner);
  const response = await postMessage(owner);
  assert.equal(response.status, 429);
  assert.match(await response.text(), /The light on Elm is out/);
});

for (const [formName, fieldName] of [
  ['join', 'is_sign_up_enabled'],
  ['message', 'is_message_enabled'],
]) {
  test(`the ${formName} form refuses posts when it is switched off`, async () => {
    const { url } = await createPublishedPage(server, { page: { [fieldName]: false } });
    assert.equal((await postForm(`${url}/${formName}`, MESSAGE)).status, 404);
  });
}

test('a report reaches the operator with the page’s URL', async () => {
  const { url } = await createPublishedPage(server);
  await postForm(`${url}/report`, { text: 'This is not the real candidate.' });
  const [{ text }] = server.smtp.findMessages(server.context.config.operatorEmail);
  assert.ok(text.includes(url));
  assert.match(text, /not the real candidate/);
});

test('rejects a report over MAX_REPORT_LENGTH', async () => {
  const { url } = await createPublishedPage(server);
  const response = await postForm(`${url}/report`, { text: 'a'.repeat(MAX_REPORT_LENGTH + 1) });
  assert.equal(response.status, 400);
});
