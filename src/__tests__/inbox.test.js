import { screen, waitFor } from '@testing-library/react-native';
import { CONTACTS } from '../../functions/domain/contacts/collections.js';
import { buildBlockRecords } from '../../functions/domain/inbox/blockedSenders.js';
import { BLOCKED_SENDERS, INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';

const clock = { now: () => new Date('2027-03-10T15:00:00Z') };
const MESSAGE = {
  id: 'message-1',
  scope: 'official',
  notes: 'Confidential remark',
  received: {
    source: 'page',
    name: 'Ruth Castellano',
    email: 'ruth@example.org',
    text: 'The streetlight is out. Call 202-555-0142. Ruth',
  },
};

async function openInbox(options) {
  const { backend } = await renderLocalApp({
    role: 'official',
    records: [{ collection: INBOX_MESSAGES, records: [MESSAGE] }],
    ...options,
  });
  await openTab('Page');
  await pressControl('Inbox 1');
  const waitForRecord = (collection, id, expected) =>
    waitFor(() => expect(backend.server.readData(collection, id)).toMatchObject(expected));
  return { backend, waitForRecord };
}

async function openMessage(options) {
  const inbox = await openInbox(options);
  await pressControl(/Ruth Castellano/);
  return inbox;
}

test('the assistant receives neither notes nor contact details', async () => {
  const draft = () => ({ text: 'I will report it.', versions: ['I will report it.'] });
  const { backend } = await openMessage({ functions: { draft } });
  await pressControl('Draft for me');
  await pressControl('Draft · 1 credit');
  await screen.findByDisplayValue('I will report it.');

  const requestJson = JSON.stringify(backend.calls.find(({ name }) => name === 'draft').input);
  expect(requestJson).toContain('The streetlight is out.');
  expect(requestJson).not.toMatch(/Confidential|ruth|Castellano|555-0142/i);
});

test('a reply that fails to send keeps its text', async () => {
  await openMessage();
  await fillField('Your reply', 'I will report it.');
  await pressControl('Send reply');

  expect(await screen.findByText(/couldn’t reach Rostrum/)).toBeVisible();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('I will report it.');
});

test('an official reply that asks for a vote cannot be sent', async () => {
  await openMessage();
  await fillField('Your reply', 'Please vote for me in May.');

  expect(await screen.findByRole('button', { name: 'Send reply' })).toBeDisabled();
});

test('Waiting sets a follow-up date one week ahead', async () => {
  const { waitForRecord } = await openMessage({ services: { clock } });
  await pressControl('Waiting', 'radio');

  await waitForRecord(INBOX_MESSAGES, MESSAGE.id, {
    status: 'waiting',
    follow_up_date: '2027-03-17',
  });
});

test('Block sender stores the address that the server checks', async () => {
  const { waitForRecord } = await openMessage();
  await pressControl('More actions for Message');
  await pressControl('Block sender');

  const [{ id }] = buildBlockRecords(MESSAGE.received);
  await waitForRecord(BLOCKED_SENDERS, id, { address: 'ruth@example.org' });
});

test('a text from someone who opted out says so', async () => {
  const phone = '+12025550142';
  const received = { source: 'sms', name: 'Ruth Castellano', phone, text: 'Stop, wrong number' };
  await openMessage({
    records: [
      { collection: INBOX_MESSAGES, records: [{ ...MESSAGE, received }] },
      { collection: CONTACTS, records: [{ id: 'ruth', phone, unsubscribed_sms: true }] },
    ],
  });

  expect(await screen.findByText('They opted out of your texts.')).toBeVisible();
});

test('a deleted message leaves the inbox', async () => {
  await openMessage();
  await pressControl('Delete message');

  expect(await screen.findByText('Nothing to answer')).toBeVisible();
});

test('a deleted message is due for erasure after ERASE_DELAY_MS', async () => {
  const { waitForRecord } = await openMessage({ services: { clock } });
  await pressControl('Delete message');

  await waitForRecord(INBOX_MESSAGES, MESSAGE.id, { erase_at: '2027-03-10T16:00:00.000Z' });
});

test('Undo returns a deleted message with its text', async () => {
  await openMessage();
  await pressControl('Delete message');
  await screen.findByText('Nothing to answer');
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /The streetlight is out/ })).toBeVisible();
});

test('a request taken at the door joins the open messages', async () => {
  await openInbox();
  await pressControl('Add a request');
  await pressControl('At the door', 'tab');
  await fillField('What they asked', 'A bench at the bus stop');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /A bench at the bus stop/ })).toHaveTextContent(
    /At the door/,
  );
});

test('leaving an unsaved request asks first', async () => {
  await openInbox();
  await pressControl('Add a request');
  await fillField('What they asked', 'A bench');
  await screen.findByDisplayValue('A bench');
  await pressControl('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeVisible();
});
