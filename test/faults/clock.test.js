// The device clock is wrong and the server's is right.

import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { range } from 'es-toolkit/math';
import { buildReviewInput } from '../../dev/seed/seedPage.js';
import { MAX_CLOCK_SKEW_MS } from '../../functions/domain/clockSkew.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { HEALTH_SNAPSHOTS } from '../../functions/domain/health/collections.js';
import { TREND_DAY_COUNT } from '../../functions/domain/health/healthTrend.js';
import { DAY_MS, getCalendarDate } from '../../functions/domain/time.js';
import { sendHealthTips } from '../../functions/handlers/notifications/sendHealthTips.js';
import { detectWrongClock } from '../../src/services/detectWrongClock.js';
import { saveHealthSnapshot } from '../../src/stores/health/saveHealthSnapshot.js';
import { createSimulatedDevice, syncDevices } from '../domain/sync/createSimulatedDevice.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { buildContacts } from '../support/buildContacts.js';
import { createPublishedPage, fetchText } from '../support/createPageServer.js';
import { createReachServer, startReachServer } from '../support/createReachServer.js';
import { buildPublicEvent } from '../support/pageFixtures.js';
import { assertUserMessage, setUpDevice, setUpSyncedDraft } from './support.js';

const WEEK_MS = 7 * DAY_MS;
const YEAR_MS = 365 * DAY_MS;
const CLOCK_OFFSETS = {
  'three days behind': -3 * DAY_MS,
  'three days ahead': 3 * DAY_MS,
  'years behind': -20 * YEAR_MS,
  'years ahead': 5 * YEAR_MS,
};

const server = await createReachServer();
const account = await server.createAccount();
after(server.close);

const getDeviceTime = (offsetMs) => new Date(server.context.clock.now().getTime() + offsetMs);

function buildHealthSnapshot(instant) {
  const scores = { message: 0, presence: 0, audience: 0, content: 0, calendar: 0, awareness: 0 };
  return { id: getCalendarDate(instant, 'UTC'), computed_at: instant.toISOString(), scores };
}

describe('detection', () => {
  const backend = { callFunction: (name) => server.call(name, {}, account) };
  const detectOffset = (offsetMs) =>
    detectWrongClock({ backend, clock: createFakeClock(getDeviceTime(offsetMs)) });

  for (const sign of [1, -1]) {
    test(`an offset of ${sign * MAX_CLOCK_SKEW_MS} ms is tolerated`, async () => {
      assert.equal(await detectOffset(sign * MAX_CLOCK_SKEW_MS), false);
    });

    test(`an offset of ${sign * (MAX_CLOCK_SKEW_MS + 1)} ms is reported`, async () => {
      assert.equal(await detectOffset(sign * (MAX_CLOCK_SKEW_MS + 1)), true);
    });
  }

  test('an app suspended during the check does not blame the clock', async () => {
    const clock = createFakeClock(getDeviceTime(0));
    const detection = detectWrongClock({ backend, clock });
    clock.advanceTime(DAY_MS);
    assert.equal(await detection, false);
  });
});

for (const [description, offsetMs] of Object.entries(CLOCK_OFFSETS)) {
  describe(`with a clock ${description}`, () => {
    test('the last edit wins, on either device', async (testContext) => {
      const { server: memoryServer, device } = await setUpSyncedDraft(testContext);
      const options = { server: memoryServer, collection: DRAFTS, deviceId: 'b' };
      const wrongDevice = await createSimulatedDevice(options);
      testContext.after(wrongDevice.close);
      wrongDevice.workspace.services.clock.advanceTime(offsetMs);
      wrongDevice.pull();
      for (const [index, editor] of [wrongDevice, device].entries()) {
        editor.store.updateRecord('draft', { body: `edit ${index}` });
        await syncDevices([device, wrongDevice]);
        const bodies = memoryServer.listRecords(DRAFTS).map(({ body }) => body);
        assert.deepEqual(bodies, [`edit ${index}`]);
      }
    });

    test('no day of the health trend is deleted', async (testContext) => {
      const { device } = await setUpDevice(testContext, HEALTH_SNAPSHOTS);
      const snapshots = device.store.saveRecords(
        range(TREND_DAY_COUNT).map((day) => buildHealthSnapshot(getDeviceTime(-day * DAY_MS))),
      );
      const today = getCalendarDate(getDeviceTime(offsetMs), 'UTC');
      saveHealthSnapshot(device.workspace, { today, scores: {}, total: 0 });
      assert.deepEqual(
        snapshots.filter(({ id }) => device.store.getRecord(id) === null),
        [],
      );
    });
  });
}

describe('publishing', () => {
  /** The page is live with one upcoming event. `publishAgain` reviews it on the wrong clock. */
  async function setUpPage(offsetMs) {
    const event = buildPublicEvent(server.context.clock.now());
    const owner = await createPublishedPage(server, { events: [event] });
    const context = { ...server.context, clock: createFakeClock(getDeviceTime(offsetMs)) };
    return {
      publishAgain: async () => owner.publishPage(await buildReviewInput(context, owner.uid)),
      isEventLive: async () => (await fetchText(owner.url)).includes(event.title),
    };
  }

  test('a clock that would drop an upcoming event is reported', async () => {
    const { publishAgain, isEventLive } = await setUpPage(YEAR_MS);
    await assertUserMessage(publishAgain, /date or time is wrong/);
    assert.ok(await isEventLive());
  });

  test('a clock that is behind publishes the upcoming events', async () => {
    const { publishAgain, isEventLive } = await setUpPage(-YEAR_MS);
    await publishAgain();
    assert.ok(await isEventLive());
  });
});

describe('scheduling for "tomorrow"', () => {
  async function scheduleCampaign(offsetMs) {
    const sender = await server.createReachAccount({ contacts: buildContacts(1) });
    return sender.confirmSend({ scheduled_at: getDeviceTime(offsetMs + DAY_MS).toISOString() });
  }

  test('is refused, not sent at once, with a clock days behind', () =>
    assertUserMessage(() => scheduleCampaign(-3 * DAY_MS), /in the future/));

  test('is refused, not held for years, with a clock years ahead', () =>
    assertUserMessage(() => scheduleCampaign(5 * YEAR_MS), /within a year/));
});

test('a health snapshot dated years ahead does not stop the weekly tips', async (testContext) => {
  const { context, pushes, createAccount, writeRecords } = await startReachServer(testContext);
  const owner = await createAccount({
    profile: { next_tip_at: context.clock.now().toISOString() },
  });
  await writeRecords(owner, HEALTH_SNAPSHOTS, [buildHealthSnapshot(getDeviceTime(5 * YEAR_MS))]);
  for (let week = 0; week < 2; week += 1) {
    await writeRecords(owner, HEALTH_SNAPSHOTS, [buildHealthSnapshot(context.clock.now())]);
    await sendHealthTips(context);
    context.clock.advanceTime(WEEK_MS);
  }
  assert.equal(pushes.length, 2);
});
