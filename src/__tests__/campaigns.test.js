import { screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_SMS_HOURS } from '../../functions/domain/campaigns/schedule.js';
import { CONTACT_LISTS, CONTACTS } from '../../functions/domain/contacts/collections.js';
import { createFakeClock } from '../../test/fakes/createFakeClock.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { buildContact } from '../../test/support/buildContacts.js';

const ANN = buildContact(2, { name: 'Ann Lee' });
const LIST = { id: 'list-1', name: 'Neighbors', contact_ids: [ANN.id] };
const REVIEW = {
  recipient_count: 1,
  exclusion_counts: {},
  blockers: [],
  daily_limit: 1000,
  remaining_count: 1000,
  sms_hours: DEFAULT_SMS_HOURS,
};

async function openComposer({ contacts = [ANN], lists = [LIST], profile } = {}) {
  const services = await renderLocalApp({
    profile,
    records: [
      { collection: CONTACTS, records: contacts },
      { collection: CONTACT_LISTS, records: lists },
    ],
    // 21:00 in the profile's time zone, America/New_York.
    services: { clock: createFakeClock('2027-03-02T02:00:00Z') },
    functions: {
      reviewCampaign: () => REVIEW,
      sendCampaign: () => ({}),
      sendTestMessage: () => ({ address: 'dana@example.org' }),
    },
  });
  await pressControl('New campaign');
  return services;
}

const waitForAudience = () => screen.findByText('1 of 1 person can get this.');

async function openSmsConfirmation() {
  const services = await openComposer();
  await waitForAudience();
  await pressControl('Text message', 'tab');
  await fillField('Message', 'Town hall tonight');
  await pressControl('Send');
  return services;
}

test('the only list is chosen already', async () => {
  await openComposer();
  expect(await screen.findByRole('button', { name: 'To: Neighbors' })).toBeVisible();
});

test('the first list is made without leaving the campaign', async () => {
  await openComposer({ lists: [] });
  await pressControl('Make a list');
  await fillField('List name', 'Drivers');
  await pressControl('Save');
  await pressControl('Select all');
  await pressControl('Add 1 person');
  expect(await screen.findByText('1 of 1 person can get this.')).toBeVisible();
});

test('the first contact is typed straight onto the list of the campaign', async () => {
  await openComposer({ contacts: [], lists: [{ ...LIST, contact_ids: [] }] });
  await pressControl('Add people');
  await pressControl('Add one person');
  await fillField('Phone', '202 555 0142');
  await pressControl('Save');
  expect(await screen.findByText('0 of 1 person can get this.')).toBeVisible();
});

test('a list without recipients shows the reason', async () => {
  await openComposer({ contacts: [{ ...ANN, email_consent: false }] });
  expect(await screen.findByText('No consent to email: 1 person.')).toBeVisible();
});

test("the name fallback is in the profile's language", async () => {
  await openComposer({ profile: { language: 'es' } });
  await fillField('Message', 'Hola {first_name}');
  expect(await screen.findByDisplayValue('amigo/a')).toBeVisible();
});

test('a placeholder disables Send and is named', async () => {
  await openComposer();
  await waitForAudience();
  await fillField('Message', 'Town hall on [date]');
  expect(await screen.findByText('Fill in or remove [date].')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a sent test is confirmed until the message changes', async () => {
  await openComposer();
  await fillField('Message', 'Town hall tonight');
  await pressControl('Send me a test');
  await screen.findByText('Test sent to dana@example.org');
  await fillField('Message', 'Town hall tomorrow');
  await waitFor(() => expect(screen.queryByText(/^Test sent/)).toBeNull());
});

test('the confirmation says that an evening text waits', async () => {
  await openSmsConfirmation();
  expect(await screen.findByText(/so this waits until Tue, Mar 2, 9:00/)).toBeVisible();
});

test("a schedule is read in the profile's time zone", async () => {
  const { backend } = await openSmsConfirmation();
  await pressControl('Schedule');
  await pressControl('Schedule it');
  await waitFor(() => expect(screen.queryByText('Schedule it')).toBeNull());
  const { input } = backend.calls.find(({ name }) => name === 'sendCampaign');
  expect(input.scheduled_at).toBe('2027-03-02T15:00:00.000Z');
});
