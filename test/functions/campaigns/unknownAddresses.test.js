import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasUndeliverableEmail } from '../../../functions/domain/contacts/channels.js';
import { CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { buildContact } from '../../support/buildContacts.js';
import { createSmtpError, startReachServer } from '../../support/createReachServer.js';

const UNKNOWN_EMAIL = 'typo@example.org';
const CONTACT = buildContact(0, { email: UNKNOWN_EMAIL });
const OTHER_CONTACT = buildContact(1);

/** Sends to both contacts through a server that answers RCPT TO for UNKNOWN_EMAIL with a 550. */
async function sendWithRefusal(testContext, responseText = '5.1.1 User unknown') {
  const onRcptTo = ({ address }, session, callback) =>
    callback(address === UNKNOWN_EMAIL ? createSmtpError(550, responseText) : null);
  const server = await startReachServer(testContext, { smtpOptions: { onRcptTo } });
  const account = await server.sendCampaign({ contacts: [CONTACT, OTHER_CONTACT] });
  const [storedContact] = await account.listRecords(CONTACTS);

  async function resendTo(email) {
    await account.writeRecords(CONTACTS, [{ ...storedContact, email }]);
    await account.callFunction('resendCampaign', { run_number: 1, delivery_status: 'failed' });
    await server.runTasks();
  }
  return { server, account, storedContact, resendTo };
}

for (const [responseText, expected] of [
  ['5.1.1 The email account that you tried to reach does not exist', UNKNOWN_EMAIL],
  ['No such user here', UNKNOWN_EMAIL],
  ['5.7.1 Relaying denied', null],
  ['5.1.0 Sender address rejected: User unknown', null],
  ['5.2.2 Mailbox full', null],
  ['5.1.1 <policy@example.org>: User unknown in relay recipient table', UNKNOWN_EMAIL],
  ['Requested action not taken: mailbox unavailable', null],
  ['5.2.1 The user is receiving mail at too high a rate', null],
  ['5.1.2 Host lookup failed', null],
  ['5.1.1 Sender rejected', null],
  ['5.1.1 Relay not permitted', null],
  ['Connections from 5.1.1.20 are refused', null],
]) {
  test(`"550 ${responseText}" sets undeliverable_email to ${expected}`, async (testContext) => {
    const { storedContact } = await sendWithRefusal(testContext, responseText);
    assert.equal(storedContact.undeliverable_email, expected);
  });
}

for (const { contactCount, unknownCount, expectedCount } of [
  { contactCount: 2, unknownCount: 2, expectedCount: 0 },
  { contactCount: 30, unknownCount: 7, expectedCount: 0 },
  { contactCount: 30, unknownCount: 6, expectedCount: 6 },
]) {
  test(`${unknownCount} unknown addresses of ${contactCount} flag ${expectedCount}`, async (testContext) => {
    const contacts = Array.from({ length: contactCount }, (_, index) => buildContact(index));
    const unknownEmails = contacts.slice(0, unknownCount).map(({ email }) => email);
    const onRcptTo = ({ address }, session, callback) =>
      callback(unknownEmails.includes(address) ? createSmtpError(550, 'User unknown') : null);
    const server = await startReachServer(testContext, { smtpOptions: { onRcptTo } });
    const account = await server.sendCampaign({ contacts });
    const storedContacts = await account.listRecords(CONTACTS);
    assert.equal(storedContacts.filter(hasUndeliverableEmail).length, expectedCount);
  });
}

test('the next review excludes an unknown address', async (testContext) => {
  const { account } = await sendWithRefusal(testContext);
  const review = await account.callFunction('reviewCampaign');
  assert.deepEqual([review.recipient_count, review.exclusion_counts.undeliverable], [1, 1]);
});

test('a resend goes to the corrected address', async (testContext) => {
  const { server, account, resendTo } = await sendWithRefusal(testContext);
  await resendTo('corrected@example.org');
  assert.deepEqual(server.listRecipients(), ['corrected@example.org', OTHER_CONTACT.email]);
  assert.equal((await account.readCampaign()).sent_count, 2);
});

test('a resend skips a corrected address that already got the message', async (testContext) => {
  const { server, account, resendTo } = await sendWithRefusal(testContext);
  await resendTo(OTHER_CONTACT.email);
  assert.deepEqual(server.listRecipients(), [OTHER_CONTACT.email]);
  assert.equal((await account.readCampaign()).skipped_count, 1);
});
