import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildContacts } from '../../support/buildContacts.js';
import { startReachServer } from '../../support/createReachServer.js';

const PHONE = '+13125550142';
const SMS_OPTIONS = { contacts: buildContacts(1), campaign: { channel: 'sms' } };

test('a test SMS needs a confirmed number', async (testContext) => {
  const account = await (await startReachServer(testContext)).createReachAccount(SMS_OPTIONS);
  await account.callFunction('requestPhoneCode', { phone: PHONE });
  await assert.rejects(account.callFunction('sendTestMessage'), { code: 'phone_unconfirmed' });
});

test('a test SMS goes to the number that a code confirmed', async (testContext) => {
  const server = await startReachServer(testContext);
  const account = await server.createReachAccount(SMS_OPTIONS);
  await account.callFunction('requestPhoneCode', { phone: PHONE });
  const [code] = server.smsGateway.messages[0].text.match(/\d{6}/);
  await account.callFunction('confirmPhoneCode', { phone: PHONE, code });
  await account.callFunction('sendTestMessage');
  const { to, text } = server.smsGateway.messages[1];
  assert.deepEqual([to, text], [PHONE, 'Hi Dana, see you Thursday.\nReply STOP to opt out']);
});

test('without a gateway, an SMS campaign is refused with its reason', async (testContext) => {
  const server = await startReachServer(testContext, { adapters: { smsGateway: null } });
  await assert.rejects(
    server.sendCampaign(SMS_OPTIONS),
    ({ details }) => details.blocker.code === 'sms_unconfigured',
  );
});
