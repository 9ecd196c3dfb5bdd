import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { searchMessages } from '../../../functions/domain/inbox/listMessages.js';
import { buildReplyEmail } from '../../../functions/domain/inbox/replyEmail.js';
import { summarizeInbox } from '../../../functions/domain/inbox/summarizeInbox.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';

const now = new Date('2027-03-10T03:00:00Z');
const createMessage = (values) => ({
  ...INBOX_MESSAGES.defaults,
  created_at: now.toISOString(),
  ...values,
});

test('oldestOpenAt ignores answered messages', () => {
  const messages = [
    createMessage({ created_at: '2027-03-08T00:00:00.000Z' }),
    createMessage({ created_at: '2027-03-05T00:00:00.000Z' }),
    createMessage({ created_at: '2027-03-01T00:00:00.000Z', status: 'replied' }),
  ];
  const summary = summarizeInbox(messages, { now, timeZone: 'UTC' });
  assert.equal(summary.openCount, 2);
  assert.equal(summary.oldestOpenAt, '2027-03-05T00:00:00.000Z');
});

test('a follow-up is due by the date in the profile time zone', () => {
  const messages = [createMessage({ status: 'waiting', follow_up_date: '2027-03-10' })];
  const countDue = (timeZone) => summarizeInbox(messages, { now, timeZone }).dueFollowUps.length;
  assert.equal(countDue('America/Los_Angeles'), 0);
  assert.equal(countDue('Pacific/Auckland'), 1);
});

test('search matches every word across sender and notes, ignoring accents', () => {
  const match = createMessage({ received: { name: 'Tomás' }, notes: 'Ticket 4471' });
  const other = createMessage({ received: { name: 'Tomás' } });
  assert.deepEqual(searchMessages([match, other], 'tomas 4471'), [match]);
});

const replyInput = {
  profile: { ...PROFILE.defaults, role: 'both', display_name: 'Priya Nair' },
  page: {
    ...PUBLIC_PAGE.defaults,
    disclaimer: 'Paid for by Friends of Priya',
    contacts: [{ id: 'a', type: 'email', value: 'Team@example.org' }],
  },
  accountEmail: 'priya@example.org',
  scope: 'campaign',
  text: 'Thank you.',
};

test('replyTo prefers the email address on the page', () => {
  assert.equal(buildReplyEmail(replyInput).replyTo, 'team@example.org');
});

test('an official reply uses neither the campaign mailbox nor its disclaimer', () => {
  const email = buildReplyEmail({ ...replyInput, scope: 'official' });
  assert.equal(email.replyTo, 'priya@example.org');
  assert.doesNotMatch(email.text, /Paid for by/);
});

test('the subject follows the page locale', () => {
  const email = buildReplyEmail({ ...replyInput, page: { ...replyInput.page, locale: 'es' } });
  assert.equal(email.subject, 'Tu mensaje a Priya Nair');
});
