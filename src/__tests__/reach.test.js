import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CAMPAIGNS } from '../../functions/domain/campaigns/collections.js';
import { DEFAULT_SMS_HOURS } from '../../functions/domain/campaigns/schedule.js';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  CONTACTS,
  SUPPRESSION_REQUESTS,
} from '../../functions/domain/contacts/collections.js';
import { createFakeClock } from '../../test/fakes/createFakeClock.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { buildContact } from '../../test/support/buildContacts.js';

const ZOE = buildContact(1, { name: 'Zoë Peñalosa', tags: ['Volunteer'] });
const ANN = buildContact(2, { name: 'Ann Lee' });
const LIST = { id: 'list-1', name: 'Neighbors', contact_ids: [ZOE.id, ANN.id] };
const SMS_CAMPAIGN = {
  id: 'campaign-1',
  channel: 'sms',
  list_id: LIST.id,
  body: 'Town hall tonight',
};
const REVIEW = {
  recipient_count: 2,
  exclusion_counts: {},
  blockers: [],
  daily_limit: 1000,
  remaining_count: 1000,
  sms_hours: DEFAULT_SMS_HOURS,
};

async function openReach(options) {
  const services = await renderLocalApp({
    records: [
      { collection: CONTACTS, records: [ZOE, ANN] },
      { collection: CONTACT_LISTS, records: [LIST] },
      { collection: CAMPAIGNS, records: [SMS_CAMPAIGN] },
    ],
    ...options,
  });
  await openTab('Reach');
  const expectStored = (collection, expected) =>
    waitFor(() =>
      expect(services.backend.server.listRecords(collection)).toContainEqual(
        expect.objectContaining(expected),
      ),
    );
  return { ...services, expectStored };
}

async function openContactForm() {
  await pressControl('Add contacts');
  await pressControl(/Add one person/);
}

async function openSmsCampaign() {
  // 21:00 in the profile's time zone, America/New_York.
  const services = await openReach({
    services: { clock: createFakeClock('2027-03-02T02:00:00Z') },
    functions: { reviewCampaign: () => REVIEW, sendCampaign: () => ({}) },
  });
  await pressControl('Campaigns', 'tab');
  await pressControl(/Town hall tonight/);
  return services;
}

test('a contact from the phone is stored in E.164, without consent', async () => {
  const { contactPicker, expectStored } = await openReach();
  contactPicker.stubPickedContact({
    name: 'Jo Kim',
    email: '',
    phone: '\u202D(202) 555-0142\u202C',
  });
  await openContactForm();
  await pressControl('Choose from your phone');
  await screen.findByDisplayValue('Jo Kim');
  await pressControl('Save');
  await expectStored(CONTACTS, { name: 'Jo Kim', phone: '+12025550142', sms_consent: false });
});

test('consent records its source and raises the consented count', async () => {
  const { expectStored } = await openReach();
  await openContactForm();
  await fillField('Email', 'jo@example.org');
  fireEvent(screen.getByLabelText('Agreed to emails'), 'valueChange', true);
  await pressControl('Save');
  await expectStored(CONTACTS, {
    email_consent_record: expect.objectContaining({ source: 'in_person' }),
  });
  await expectStored(CONTACT_SUMMARY, { consented_count: 3 });
});

test('the form warns of a duplicate', async () => {
  await openReach();
  await openContactForm();
  await fillField('Phone', '202 555 0102');
  expect(await screen.findByText('Ann Lee already has this email or phone.')).toBeVisible();
});

test('a tag filter and Select all tag only the filtered contacts', async () => {
  const { expectStored } = await openReach();
  await pressControl('Volunteer', 'checkbox');
  await pressControl('Select');
  await pressControl('Select all');
  await pressControl('Actions');
  await pressControl('Add a tag');
  await fillField('Tag', 'Driver');
  await pressControl('Save');
  await expectStored(CONTACTS, { id: ZOE.id, tags: ['Volunteer', 'Driver'] });
  await expectStored(CONTACTS, { id: ANN.id, tags: [] });
});

test('deleting a contact removes it from its list, and Undo puts it back', async () => {
  const { expectStored } = await openReach();
  await pressControl(/^Ann Lee/);
  await pressControl('Delete contact');
  await expectStored(CONTACT_LISTS, { contact_ids: [ZOE.id] });
  await pressControl('Undo');
  await expectStored(CONTACT_LISTS, { contact_ids: LIST.contact_ids });
});

test('an opt-out reaches the server although its contact is deleted at once', async () => {
  const { expectStored } = await openReach();
  await pressControl(/^Ann Lee/);
  await pressControl('Unsubscribe from emails');
  await pressControl('Unsubscribe');
  await pressControl('Delete contact');
  await expectStored(SUPPRESSION_REQUESTS, { reason: 'opt_out', address: ANN.email });
});

test('a placeholder disables Send and is named', async () => {
  await openSmsCampaign();
  await fillField('Message', 'Town hall on [date]');
  expect(await screen.findByText('Fill in or remove [date].')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the confirmation says that an evening text waits', async () => {
  await openSmsCampaign();
  await pressControl('Send');
  expect(await screen.findByText(/so this waits until Tue, Mar 2, 9:00/)).toBeVisible();
});

test("a schedule is read in the profile's time zone", async () => {
  const { backend } = await openSmsCampaign();
  await pressControl('Send');
  await pressControl('Schedule');
  await pressControl('Schedule it');
  await waitFor(() => expect(screen.queryByText('Schedule it')).toBeNull());
  expect(backend.calls.at(-1).input.scheduled_at).toBe('2027-03-02T15:00:00.000Z');
});
