// The real mail adapters, with their production timeouts, behind a proxy that is down or never
// answers. The tests run concurrently, so those timeouts elapse once.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMailer } from '../../functions/adapters/mailer.js';
import { INBOX_MESSAGES } from '../../functions/domain/inbox/collections.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { OUTAGE_STATES, startFaultyProxy } from '../fakes/startFaultyProxy.js';
import { startSmtpServer } from '../fakes/startSmtpServer.js';
import { buildContacts } from '../support/buildContacts.js';
import { createPublishedPage, postForm } from '../support/createPageServer.js';
import { startReachServer } from '../support/createReachServer.js';
import { assertUserMessage, getPort } from './support.js';

const VISITOR = { name: 'Sam Lee', email: 'sam@example.org', text: 'Is the bus back?' };

async function setUpOutage(testContext, state) {
  const smtp = await startSmtpServer();
  const proxy = await startFaultyProxy(getPort(smtp.settings.SMTP_URL));
  testContext.after(() => Promise.all([proxy.close(), smtp.close()]));
  const smtpUrl = `smtp://${proxy.host}`;
  const server = await startReachServer(testContext, {
    settings: { SMTP_URL: smtpUrl },
    adapters: { mailer: createMailer({ smtpUrl, fromAddress: 'rostrum@example.org' }) },
  });
  proxy.setState(state);
  return { server, smtp, endOutage: () => proxy.setState('up') };
}

/** Resolves to a function that replies to a stored message from VISITOR. */
async function prepareReply(server) {
  const account = await server.createAccount();
  const received = { ...VISITOR, source: 'page', phone: null };
  await server.writeRecords(account, INBOX_MESSAGES, [{ id: 'message-1', received }]);
  return () => server.call('sendInboxReply', { message_id: 'message-1', text: 'Yes.' }, account);
}

for (const state of OUTAGE_STATES) {
  describe(`while the SMTP server is ${state}`, { concurrency: true }, () => {
    test('a sign-in code is reported as unsent, without blaming the address', async (testContext) => {
      const { server } = await setUpOutage(testContext, state);
      await assertUserMessage(
        () => server.call('requestCode', { email: VISITOR.email }),
        /can’t send email right now/,
      );
    });

    test('a test email is reported as unsent', async (testContext) => {
      const { server } = await setUpOutage(testContext, state);
      const account = await server.createReachAccount();
      await assertUserMessage(() => account.callFunction('sendTestMessage'), /couldn’t be sent/);
    });

    test('a reply reported as unsent can be sent later', async (testContext) => {
      const { server, smtp, endOutage } = await setUpOutage(testContext, state);
      const sendReply = await prepareReply(server);
      await assertUserMessage(sendReply, /wasn’t sent\. Your reply is still here/);
      endOutage();
      await sendReply();
      assert.equal(smtp.findMessages(VISITOR.email).length, 1);
    });

    test('a campaign waits, and then reaches each recipient once', async (testContext) => {
      const { server, smtp, endOutage } = await setUpOutage(testContext, state);
      const contacts = buildContacts(3);
      await server.sendCampaign({ contacts });
      endOutage();
      await server.runAfter(HOUR_MS);
      assert.deepEqual(
        contacts.map(({ email }) => smtp.findMessages(email).length),
        [1, 1, 1],
      );
    });

    test("a visitor's message still reaches the inbox", async (testContext) => {
      const { server } = await setUpOutage(testContext, state);
      const owner = await createPublishedPage(server);
      assert.equal((await postForm(`${owner.url}/message`, VISITOR)).status, 200);
      const [message] = await owner.readRecords(INBOX_MESSAGES);
      assert.equal(message.received.text, VISITOR.text);
    });

    test('a sign-up is reported as failed, with the typed values kept', async (testContext) => {
      const { server } = await setUpOutage(testContext, state);
      const { url } = await createPublishedPage(server);
      const html = await (await postForm(`${url}/join`, VISITOR)).text();
      assert.match(html, /didn’t go through[^]*value="Sam Lee"/);
    });
  });
}
