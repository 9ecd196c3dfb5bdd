import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { HEALTH_SNAPSHOTS } from '../../../functions/domain/health/collections.js';
import { computeHealthScores } from '../../../functions/domain/health/computeHealthScores.js';
import {
  NOTIFICATION_PREFS,
  NOTIFICATIONS,
} from '../../../functions/domain/notifications/collections.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { BURST_WINDOW_MS } from '../../../functions/handlers/notifications/bursts.js';
import { notifyOwner } from '../../../functions/handlers/notifications/notifyOwner.js';
import { sendEventReminders } from '../../../functions/handlers/notifications/sendEventReminders.js';
import { sendHealthTips } from '../../../functions/handlers/notifications/sendHealthTips.js';
import { getCollectionReference } from '../../../functions/server/records.js';
import { startSmtpServer } from '../../fakes/startSmtpServer.js';
import { createTestServer } from '../../support/createTestServer.js';

const smtp = await startSmtpServer();
const server = await createTestServer({ settings: smtp.settings });
const { context } = server;
after(() => Promise.all([server.close(), smtp.close()]));

const getInstantIn = (durationMs) =>
  new Date(context.clock.now().getTime() + durationMs).toISOString();
const notifyOfMention = ({ uid }, eventKey = 'article-1') =>
  notifyOwner(context, {
    profileId: uid,
    type: 'mention',
    eventKey,
    title: 'You were mentioned',
    body: 'A story',
    link: { name: 'mentions' },
  });
const setPreference = (account, type, values) =>
  server.writeRecords(account, NOTIFICATION_PREFS, [{ id: type, type, ...values }]);

async function countDeliveries({ uid, email }) {
  const { size } = await getCollectionReference(context.firestore, uid, NOTIFICATIONS).get();
  return { push: size, email: smtp.findMessages(email).length };
}

async function createNotifiedAccount() {
  const account = await server.createAccount();
  await notifyOfMention(account);
  context.clock.advanceTime(BURST_WINDOW_MS);
  return { account, optOutUrl: smtp.findMessages(account.email)[0].text.match(/http\S+/)[0] };
}

test('an event notifies once on each channel', async () => {
  const account = await server.createAccount();
  await Promise.all([notifyOfMention(account), notifyOfMention(account)]);
  assert.deepEqual(await countDeliveries(account), { push: 1, email: 1 });
});

test('preferences are read at the moment of sending', async () => {
  const { account } = await createNotifiedAccount();
  await setPreference(account, 'mention', { push: false, email: true });
  await notifyOfMention(account, 'article-2');
  assert.deepEqual(await countDeliveries(account), { push: 1, email: 2 });
});

test("opening an email's opt-out link changes nothing", async () => {
  const { account, optOutUrl } = await createNotifiedAccount();
  await fetch(optOutUrl);
  await notifyOfMention(account, 'article-2');
  assert.equal((await countDeliveries(account)).email, 2);
});

test("a POST to the opt-out link turns off that type's email only", async () => {
  const { account, optOutUrl } = await createNotifiedAccount();
  await fetch(optOutUrl, { method: 'POST' });
  await notifyOfMention(account, 'article-2');
  assert.deepEqual(await countDeliveries(account), { push: 2, email: 1 });
});

test('an altered opt-out link is refused', async () => {
  const { optOutUrl } = await createNotifiedAccount();
  const response = await fetch(optOutUrl.replace('.mention.', '.health_tip.'), { method: 'POST' });
  assert.equal(response.status, 404);
});

test('only events that are due get a reminder email, once', async () => {
  const account = await server.createAccount();
  await setPreference(account, 'event_reminder', { push: true, email: true });
  await server.writeRecords(account, EVENTS, [
    { id: 'due', title: 'Town hall', starts_at: getInstantIn(HOUR_MS) },
    { id: 'later', title: 'Later', starts_at: getInstantIn(2 * HOUR_MS) },
    { id: 'all-day', title: 'Fair', is_all_day: true, starts_at: getInstantIn(-9 * HOUR_MS) },
  ]);
  await sendEventReminders(context);
  await sendEventReminders(context);
  assert.deepEqual(
    smtp
      .findMessages(account.email)
      .map(({ subject }) => subject)
      .sort(),
    ['Reminder: Fair', 'Reminder: Town hall'],
  );
});

test('health tips come once a week at most', async () => {
  const account = await server.createAccount({ profile: { next_tip_at: getInstantIn(0) } });
  for (let dayIndex = 0; dayIndex < 8; dayIndex += 1) {
    await server.writeRecords(account, HEALTH_SNAPSHOTS, [
      {
        id: getInstantIn(0).slice(0, 10),
        computed_at: getInstantIn(0),
        ...computeHealthScores({}),
      },
    ]);
    await sendHealthTips(context);
    context.clock.advanceTime(DAY_MS);
  }
  assert.equal((await countDeliveries(account)).push, 2);
});
