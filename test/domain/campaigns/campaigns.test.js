import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAudience } from '../../../functions/domain/campaigns/audience.js';
import { getFinalCampaignStatus } from '../../../functions/domain/campaigns/deliveryStatus.js';
import { findSendBlockers } from '../../../functions/domain/campaigns/findSendBlockers.js';
import { getFirstName } from '../../../functions/domain/campaigns/personalize.js';
import { createEmailRenderer } from '../../../functions/domain/campaigns/renderEmail.js';
import {
  findLongestNames,
  measureLongestSms,
  renderSms,
} from '../../../functions/domain/campaigns/renderSms.js';
import {
  DEFAULT_SMS_HOURS,
  findScheduleProblem,
  getEarliestSendTime,
  MAX_SCHEDULE_AHEAD_MS,
} from '../../../functions/domain/campaigns/schedule.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { buildContact } from '../../support/buildContacts.js';

const MESSAGE = {
  scope: 'campaign',
  channel: 'email',
  subject: 'Night bus',
  body: 'Hi {first_name}',
  name_fallback: 'friend',
  sender_name: 'Dana Reyes',
  disclaimer: 'Paid for by Dana Reyes',
  postal_address: 'PO Box 312',
};

function listBlockerCodes({ message, ...overrides }) {
  const review = {
    list: { contact_ids: ['contact-0'] },
    recipients: [buildContact(0)],
    profile: { ...PROFILE.defaults, role: 'both' },
  };
  return findSendBlockers({ ...review, ...overrides, message: { ...MESSAGE, ...message } }).map(
    ({ code }) => code,
  );
}

test('counts each excluded contact under one reason', () => {
  const contacts = [
    buildContact(0),
    buildContact(1, { email: 'person0@example.org' }),
    buildContact(2, { unsubscribed_email: true, email_consent: false }),
    buildContact(3, { email: 'person2@example.org' }),
    buildContact(4, { email_consent: false }),
    buildContact(5, { email: null }),
    buildContact(6, { scopes: ['official'] }),
  ];
  assert.deepEqual(buildAudience({ contacts, campaign: MESSAGE, role: 'both' }), {
    recipients: [contacts[0]],
    exclusionCounts: {
      unsubscribed: 2,
      no_consent: 1,
      no_address: 1,
      other_scope: 1,
      undeliverable: 0,
      duplicate: 1,
    },
  });
});

for (const [role, contactScope, scope, expectedCount] of [
  ['both', 'campaign', 'official', 0],
  ['official', 'campaign', 'official', 1],
  ['candidate', 'official', 'campaign', 0],
]) {
  test(`for role ${role}, a ${scope} message reaches ${expectedCount} ${contactScope} contact`, () => {
    const contacts = [buildContact(0, { scopes: [contactScope] })];
    assert.equal(
      buildAudience({ contacts, campaign: { channel: 'email', scope }, role }).recipients.length,
      expectedCount,
    );
  });
}

test('a complete campaign has no blocker', () => assert.deepEqual(listBlockerCodes({}), []));

for (const [code, overrides] of [
  ['list_missing', { list: null }],
  ['list_empty', { list: { contact_ids: [] } }],
  ['no_recipients', { recipients: [] }],
  ['over_daily_limit', { profile: { daily_email_limit: 0 } }],
  ['subject_missing', { message: { subject: '' } }],
  ['body_missing', { message: { body: '' } }],
  ['placeholder', { message: { body: 'See you on [date]' } }],
  ['placeholder', { message: { subject: 'Hi {frist_name}' } }],
  ['fallback_missing', { message: { name_fallback: '' } }],
  ['postal_address_missing', { message: { postal_address: '' } }],
  ['disclaimer_incomplete', { message: { disclaimer: 'Promoted by Dana, [address]' } }],
  ['solicitation', { message: { scope: 'official', body: 'Please vote for me.' } }],
  ['office_ended', { message: { scope: 'official' }, profile: PROFILE.defaults }],
  ['sms_too_long', { message: { channel: 'sms', body: 'a'.repeat(438) } }],
]) {
  test(`${JSON.stringify(overrides).slice(0, 60)} is blocked by ${code}`, () =>
    assert.deepEqual(listBlockerCodes(overrides), [code]));
}

for (const [name, expected] of [
  ['Renée Thorn', 'Renée'],
  ['Thorn, Renée', 'Renée'],
  ['Zoë Lefèbre, Jr.', 'Zoë'],
  ['Dr. Ann Lee', 'Ann'],
  ['Mrs. Lee', null],
  ['ann@example.org', null],
  ['MARY-ANN LEE', 'Mary-Ann'],
  ['élise roy', 'Élise'],
  ['DeShawn Hill', 'DeShawn'],
  ['AJ Hill', 'AJ'],
  ['J. Smith', null],
  ['The Smith Family', null],
  ['', null],
]) {
  test(`the first name in "${name}" is ${expected}`, () =>
    assert.equal(getFirstName(name), expected));
}

test('an SMS uses the fallback and ends with the opt-out text once', () => {
  assert.equal(
    renderSms({ ...MESSAGE, body: 'Hi {first_name}. Reply STOP to opt out.' }, ''),
    'Hi friend.\nReply STOP to opt out',
  );
});

test('a short name outside GSM-7 decides the segment count', () => {
  const names = findLongestNames([{ name: 'Bartholomew Smith' }, { name: 'Zoë Lee' }]);
  const { name, segmentCount } = measureLongestSms(
    { ...MESSAGE, body: `{first_name} ${'a'.repeat(100)}` },
    names,
  );
  assert.deepEqual([name, segmentCount], ['Zoë', 2]);
});

test('markup in a body, a name or a footer stays text in an email', () => {
  const markup = 'A<script>';
  const renderEmail = createEmailRenderer({
    ...MESSAGE,
    body: `{first_name} ${markup}`,
    sender_name: markup,
    disclaimer: markup,
  });
  assert.doesNotMatch(renderEmail({ name: markup, unsubscribeUrl: '#' }).html, /<script/);
});

test('a web address becomes a link without its full stop', () => {
  const renderEmail = createEmailRenderer({
    ...MESSAGE,
    body: 'See https://example.org/a?b=1&c=2.',
  });
  assert.match(
    renderEmail({ name: '', unsubscribeUrl: '#' }).html,
    /href="https:\/\/example.org\/a\?b=1&amp;c=2"/,
  );
});

test('exactly half failing leaves the status sent', () => {
  assert.equal(
    getFinalCampaignStatus({ sent_count: 2, failed_count: 2, unconfirmed_count: 0 }),
    'sent',
  );
});

test('the SMS hours start at 09:00 local time on the day the clocks change', () => {
  const options = { channel: 'sms', timeZone: 'Europe/London', smsHours: DEFAULT_SMS_HOURS };
  assert.deepEqual(
    getEarliestSendTime(new Date('2027-03-27T20:00:00Z'), options),
    new Date('2027-03-28T08:00:00Z'),
  );
});

test('a Spanish text ends with the Spanish opt-out text', () => {
  assert.equal(
    renderSms({ ...MESSAGE, locale: 'es', body: 'Hola' }, ''),
    'Hola\nResponde STOP para darte de baja',
  );
});

test('the Spanish opt-out text does not force UCS-2', () => {
  assert.equal(measureLongestSms({ ...MESSAGE, locale: 'es' }, ['']).encoding, 'GSM-7');
});

test('the footer does not repeat a postal address that the disclaimer holds', () => {
  const renderEmail = createEmailRenderer({
    ...MESSAGE,
    disclaimer: 'Promoted by Dana, PO Box 312',
  });
  assert.equal(renderEmail({ name: '', unsubscribeUrl: '#' }).text.match(/PO Box/g).length, 1);
});

test('a schedule lies after now and at most MAX_SCHEDULE_AHEAD_MS ahead', () => {
  const offsetsMs = [0, 1, MAX_SCHEDULE_AHEAD_MS, MAX_SCHEDULE_AHEAD_MS + 1];
  assert.deepEqual(
    offsetsMs.map((offsetMs) => findScheduleProblem(new Date(offsetMs), new Date(0))),
    ['schedule_in_past', null, null, 'schedule_too_far'],
  );
});
