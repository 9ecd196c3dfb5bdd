import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  CONTACTS,
  SUPPRESSION_REQUESTS,
} from '../../functions/domain/contacts/collections.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { buildContact } from '../../test/support/buildContacts.js';

const ZOE = buildContact(1, { name: 'Zoë Peñalosa', tags: ['Volunteer'] });
const ANN = buildContact(2, { name: 'Ann Lee' });
const LIST = { id: 'list-1', name: 'Neighbors', contact_ids: [ZOE.id, ANN.id] };

async function openReach(contacts = [ZOE, ANN]) {
  const services = await renderLocalApp({
    records: [
      { collection: CONTACTS, records: contacts },
      { collection: CONTACT_LISTS, records: [LIST] },
    ],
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

async function addConsentingContact() {
  await openContactForm();
  await fillField('Email', 'jo@example.org');
  fireEvent(screen.getByLabelText('Agreed to emails'), 'valueChange', true);
  await pressControl('Save');
}

test('consent records its source', async () => {
  const { expectStored } = await openReach();
  await addConsentingContact();
  await expectStored(CONTACTS, {
    email_consent_record: expect.objectContaining({ source: 'in_person' }),
  });
});

test('consent raises the consented count', async () => {
  const { expectStored } = await openReach();
  await addConsentingContact();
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

test('deleting a contact removes it from its list', async () => {
  const { expectStored } = await openReach();
  await pressControl(/^Ann Lee/);
  await pressControl('Delete contact');
  await expectStored(CONTACT_LISTS, { contact_ids: [ZOE.id] });
});

test('Undo puts a deleted contact back on its list', async () => {
  await openReach();
  await pressControl(/^Ann Lee/);
  await pressControl('Delete contact');
  await pressControl('Undo');
  await pressControl('Lists', 'tab');
  expect(await screen.findByText(/^2 people/)).toBeVisible();
});

test('an opt-out reaches the server although its contact is deleted at once', async () => {
  const { expectStored } = await openReach();
  await pressControl(/^Ann Lee/);
  await pressControl('Unsubscribe from emails');
  await pressControl('Unsubscribe');
  await pressControl('Delete contact');
  await expectStored(SUPPRESSION_REQUESTS, { reason: 'opt_out', address: ANN.email });
});

test('consent recorded for a selection overrules no opt-out or withdrawal', async () => {
  const withdrawal = { at: '2027-01-01T00:00:00.000Z', source: 'withdrawn', wording: '' };
  const contacts = [{}, { unsubscribed_email: true }, { email_consent_record: withdrawal }].map(
    (values, index) => buildContact(index, { ...values, email_consent: false }),
  );
  const { backend, expectStored } = await openReach(contacts);
  await pressControl('Select');
  await pressControl('Select all');
  await pressControl('Actions');
  await pressControl('Record consent');
  fireEvent(await screen.findByLabelText('Agreed to emails'), 'valueChange', true);
  await pressControl('Save');
  await expectStored(CONTACTS, { id: contacts[0].id, email_consent: true });
  expect(
    backend.server.listRecords(CONTACTS).filter((contact) => contact.email_consent),
  ).toHaveLength(1);
});

test('the owner can vouch for an address that was reported as unknown', async () => {
  const { expectStored } = await openReach([{ ...ANN, undeliverable_email: ANN.email }]);
  await pressControl('Ann Lee, Can text, Bad email');
  await pressControl('It’s right');
  await expectStored(CONTACTS, { id: ANN.id, undeliverable_email: null });
});
