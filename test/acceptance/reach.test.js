import { screen } from '@testing-library/react-native';
import { CONTACT_LISTS, CONTACTS } from '../../functions/domain/contacts/collections.js';
import { fillField, openTab, pressControl } from '../jest/interactions.js';
import { buildContact } from '../support/buildContacts.js';
import { createUniqueEmail, listEmails, takeEmail } from '../support/inbox.js';
import { runServerAction } from '../support/runServerAction.js';
import { launchSignedInApp } from './support/launchApp.js';

test('Consent filter', async () => {
  const contacts = [false, false, true].map((isUnsubscribed, index) =>
    buildContact(index, { email: createUniqueEmail(), unsubscribed_email: isUnsubscribed }),
  );
  const list = { id: 'list-1', name: 'Volunteers', contact_ids: contacts.map(({ id }) => id) };
  const { uid } = await launchSignedInApp({
    records: [
      { collection: CONTACTS, records: contacts },
      { collection: CONTACT_LISTS, records: [list] },
    ],
  });
  await pressControl('New campaign');
  await screen.findByText('2 of 3 people can get this.');
  await fillField('Subject', 'Keep the night bus');
  await fillField('Message', 'Hi {first_name}, see you Thursday.');
  await fillField('Your postal address', 'PO Box 312, Riverton');
  await pressControl('Send');

  expect(await screen.findByText('Send to 2 people?')).toBeVisible();
  expect(screen.getByLabelText('Unsubscribed: 1')).toBeVisible();
  await pressControl('Send now');
  await screen.findByText('Sent');
  const [campaign] = await runServerAction('readCollection', { path: `profiles/${uid}/campaigns` });
  expect(campaign).toMatchObject({ status: 'sent', sent_count: 2, failed_count: 0 });
  for (const { email } of contacts.slice(0, 2)) {
    expect((await takeEmail(email)).text).toContain('Hi Renée, see you Thursday.');
  }
  expect(await listEmails(contacts[2].email)).toHaveLength(0);
});

test('an imported file becomes contacts and a list', async () => {
  const { services } = await launchSignedInApp();
  services.files.stubPickedFile(
    'Town hall.csv',
    'Name;Email\nAnn Lee;ann@example.org\nBo Chen;none given',
  );
  await openTab('Reach');
  await pressControl('Import a file');
  await pressControl('Choose a file');
  await pressControl('Rejected: 1');
  expect(await screen.findByText('“none given” isn’t an email address')).toBeVisible();
  await pressControl('Close');
  await pressControl('Import 1 contact');
  await screen.findByText(/^1 person can’t get a campaign yet/);
  await pressControl('See contacts');

  expect(await screen.findByLabelText('Ann Lee, No consent')).toBeVisible();
  await pressControl('Lists', 'tab');
  expect(await screen.findByText('Town hall')).toBeVisible();
});
