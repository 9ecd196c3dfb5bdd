import assert from 'node:assert/strict';
import { unescapeBuffer } from 'node:querystring';
import { after, test } from 'node:test';
import { createSmsGateway } from '../../functions/adapters/smsGateway.js';
import { CONTACTS } from '../../functions/domain/contacts/collections.js';
import { INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { buildContact } from '../support/buildContacts.js';
import { createReachServer, SENDER_NUMBER, WEBHOOK_SECRET } from '../support/createReachServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startKannel } from './startKannel.js';

assert.ok(
  process.env.KANNEL_ROOT,
  'KANNEL_ROOT must name the directory in which Kannel is unpacked',
);
const server = await createReachServer();
after(server.close);
const kannel = await startKannel({
  rootDirectory: process.env.KANNEL_ROOT,
  webhookUrl: `${server.baseUrl}/smsWebhook?secret=${WEBHOOK_SECRET}`,
});
after(kannel.close);
server.context.smsGateway = createSmsGateway(kannel.gatewayOptions);

const decodeUcs2 = (segment) =>
  unescapeBuffer(segment.split(' ').at(-1), true).swap16().toString('utf16le');
const encodeUcs2 = (text) =>
  `ucs2 ${Buffer.from(text, 'utf16le').swap16().toString('hex').replace(/../g, '%$&')}`;

let contactCount = 0;

async function sendText(body, segmentCount = 1) {
  const contact = buildContact((contactCount += 1));
  const account = await server.sendCampaign({
    contacts: [contact],
    campaign: { channel: 'sms', body },
  });
  await waitUntil(
    () => kannel.listSegments(contact.phone).length === segmentCount,
    `${segmentCount} segments`,
  );
  const sendReply = (payload) =>
    kannel.sendInbound({ from: contact.phone, to: SENDER_NUMBER, payload });
  return { account, sendReply, segments: kannel.listSegments(contact.phone) };
}

test('GSM-7 text keeps its accents and symbols', async () => {
  const { segments } = await sendText('Hi {first_name}: £5 & 10% + more');
  assert.match(segments[0], /^text Hi Renée: £5 & 10% \+ more/);
});

test('Unicode text of three segments arrives whole', async () => {
  const body = `Cảm ơn 林雨桐 🎉 ${'Zoë '.repeat(35)}!`;
  const { segments } = await sendText(body, 3);
  assert.equal(segments.map(decodeUcs2).join(''), `${body}\nReply STOP to opt out`);
});

for (const payload of ['text Stop.', encodeUcs2('STOP'), encodeUcs2('Stop 🛑')]) {
  test(`the inbound message "${payload}" opts out`, async () => {
    const { account, sendReply } = await sendText('Hello');
    sendReply(payload);
    assert.ok(
      await waitUntil(
        async () => (await account.listRecords(CONTACTS))[0].unsubscribed_sms,
        'the opt-out',
      ),
    );
  });
}

test('a Unicode reply reaches the inbox unchanged', async () => {
  const { account, sendReply } = await sendText('Hello');
  sendReply(encodeUcs2('Cảm ơn, 林雨桐 🎉'));
  const message = await waitUntil(
    async () => (await account.listRecords(INBOX_MESSAGES))[0],
    'the reply',
  );
  assert.equal(message.received.text, 'Cảm ơn, 林雨桐 🎉');
});

test('a wrong password is a permanent failure', async () => {
  const gateway = createSmsGateway({ ...kannel.gatewayOptions, password: 'wrong' });
  const result = await gateway.sendSms({ from: SENDER_NUMBER, to: '+12025550100', text: 'Hello' });
  assert.deepEqual(result, { outcome: 'failed', reason: 'sender_rejected' });
});
