// One 1,000-recipient campaign under every kind of fault at once. FAULT_SEED selects the faults.

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, before, test } from 'node:test';
import { countBy } from 'es-toolkit/array';
import {
  countFinishedDeliveries,
  FINAL_STATUSES,
  getCountField,
} from '../../functions/domain/campaigns/deliveryStatus.js';
import { enqueueDueCampaigns } from '../../functions/handlers/campaigns/enqueueDueCampaigns.js';
import { buildUnsubscribeUrl } from '../../functions/handlers/campaigns/unsubscribeToken.js';
import { LEASE_DURATION_MS } from '../../functions/handlers/campaigns/worker/acquireLease.js';
import { deliverCampaign } from '../../functions/handlers/campaigns/worker/deliverCampaign.js';
import {
  computeAddressHash,
  getSuppressionReference,
} from '../../functions/handlers/contacts/suppressions.js';
import { buildContacts } from '../support/buildContacts.js';
import { createReachServer, createSmtpError } from '../support/createReachServer.js';

const SEED = process.env.FAULT_SEED ?? '1';
const CONTACTS = buildContacts(1000);
const SENDING_CRASH_COUNT = 13;
const SNAPSHOT_TRANSACTION_NUMBER = 5;
const MAX_ROUND_COUNT = 200;

class InjectedCrash extends Error {}

/** Returns a number in [0, 1) that depends only on the seed and `keys`, not on timing. */
const drawRandom = (...keys) =>
  createHash('sha256')
    .update([SEED, ...keys].join())
    .digest()
    .readUInt32BE() /
  2 ** 32;

/** The attempt counts from which the next transaction crashes, in ascending order. */
const crashPoints = Array.from({ length: SENDING_CRASH_COUNT }, (_, index) =>
  Math.ceil(drawRandom('crash', index) * CONTACTS.length),
).sort((left, right) => left - right);
const attempts = [];
const acceptedAddresses = [];
const optOutRequests = new Map();
const faultCounts = { crash: 0, dropAfterBody: 0 };
let transactionCount = 0;
let server;
let account;
let deliveriesByAddress;

const readDelivery = (address) =>
  account.references.deliveries.doc(computeAddressHash(server.context, account.uid, address)).get();

function unsubscribeRandomContact(key) {
  const { email } = CONTACTS[Math.floor(drawRandom('contact', key) * CONTACTS.length)];
  if (optOutRequests.has(email)) return;
  optOutRequests.set(
    email,
    fetch(buildUnsubscribeUrl(server.context.config, { profileId: account.uid, email }), {
      method: 'POST',
    }),
  );
}

function dropConnection(smtpServer, session) {
  [...smtpServer.connections].find(({ id }) => id === session.id).close();
}

// smtp-server calls each handler with the server as `this`.
const smtpOptions = {
  async onRcptTo({ address }, session, callback) {
    const delivery = await readDelivery(address);
    attempts.push({ address, status: delivery.get('status'), claimTime: delivery.updateTime });
    if (drawRandom('opt_out', address) < 0.08) unsubscribeRandomContact(address);
    session.faultValue = drawRandom('smtp', address, delivery.get('attempt_count'));
    if (session.faultValue < 0.12) return callback(createSmtpError(451));
    if (session.faultValue < 0.15) return callback(createSmtpError(550));
    return session.faultValue < 0.17 ? dropConnection(this, session) : callback();
  },
  async onData(stream, session, callback) {
    await stream.toArray();
    if (session.faultValue < 0.19) return callback(createSmtpError(452));
    if (session.faultValue < 0.2) return callback(createSmtpError(554));
    acceptedAddresses.push(session.envelope.rcptTo[0].address);
    if (session.faultValue >= 0.22) return callback();
    faultCounts.dropAfterBody += 1;
    return dropConnection(this, session);
  },
};

/** Crashes a worker once in mid-snapshot, and before or after the commit at each crash point. */
async function runFaultyTransaction(operation) {
  transactionCount += 1;
  if (transactionCount === SNAPSHOT_TRANSACTION_NUMBER) throw new InjectedCrash();
  const crashPoint = attempts.length >= crashPoints[0] ? crashPoints.shift() : null;
  if (crashPoint !== null && drawRandom('commit', crashPoint) < 0.5) throw new InjectedCrash();
  const result = await server.context.firestore.runTransaction(operation);
  if (crashPoint !== null) throw new InjectedCrash();
  return result;
}

async function runFaultyWorker(task) {
  // A crashed process runs no further transaction, so each one waits on the one before.
  let lastTransaction = Promise.resolve();
  const context = server.replaceTransactionRunner(
    (operation) => (lastTransaction = lastTransaction.then(() => runFaultyTransaction(operation))),
  );
  try {
    await deliverCampaign(context, task);
  } catch (error) {
    if (!(error instanceof InjectedCrash)) throw error;
    faultCounts.crash += 1;
  }
}

before(async () => {
  server = await createReachServer({ smtpOptions });
  account = await server.createReachAccount({ contacts: CONTACTS });
  await account.confirmSend();
  for (
    let round = 0;
    round < MAX_ROUND_COUNT && (await account.references.job.get()).exists;
    round += 1
  ) {
    const tasks = server.tasks.splice(0);
    await Promise.all([...tasks, ...tasks].map(runFaultyWorker));
    server.context.clock.advanceTime(LEASE_DURATION_MS);
    await enqueueDueCampaigns(server.context);
  }
  await Promise.all(optOutRequests.values());
  const { docs } = await account.references.deliveries.get();
  const emailsById = new Map(CONTACTS.map(({ id, email }) => [id, email]));
  deliveriesByAddress = new Map(
    docs.map((snapshot) => [emailsById.get(snapshot.get('contact_id')), snapshot.data()]),
  );
});
after(() => server.close());

test('the run met crashes and every final status', async (testContext) => {
  const statusCounts = countBy([...deliveriesByAddress.values()], ({ status }) => status);
  testContext.diagnostic(
    JSON.stringify({ ...statusCounts, ...faultCounts, optOuts: optOutRequests.size }),
  );
  assert.ok(faultCounts.crash > 0);
  assert.deepEqual(Object.keys(statusCounts).sort(), ['failed', 'sent', 'skipped', 'unconfirmed']);
});

test('no address receives the message twice', () => {
  assert.equal(new Set(acceptedAddresses).size, acceptedAddresses.length);
});

test('every attempt follows a stored claim', () => {
  assert.deepEqual(
    attempts.filter(({ status }) => status !== 'claimed'),
    [],
  );
});

test('no address gets more than three attempts', () => {
  assert.equal(Math.max(...Object.values(countBy(attempts, ({ address }) => address))), 3);
});

test('no delivery is claimed after its opt-out is stored', async () => {
  for (const { address, claimTime } of attempts.filter((attempt) =>
    optOutRequests.has(attempt.address),
  )) {
    const { createTime } = await getSuppressionReference(
      server.context,
      account.uid,
      address,
    ).get();
    assert.ok(claimTime.valueOf() < createTime.valueOf(), address);
  }
});

test("the campaign's counts account for every recipient", async () => {
  const campaign = await account.readCampaign();
  const statusCounts = countBy([...deliveriesByAddress.values()], ({ status }) => status);
  assert.equal(campaign.status, 'sent');
  assert.equal(countFinishedDeliveries(campaign), CONTACTS.length);
  for (const status of FINAL_STATUSES)
    assert.equal(campaign[getCountField(status)], statusCounts[status] ?? 0, status);
});

test('a confirmed status agrees with what the SMTP server accepted', () => {
  for (const [address, { status }] of deliveriesByAddress) {
    if (status !== 'unconfirmed')
      assert.equal(acceptedAddresses.includes(address), status === 'sent', address);
  }
});

test('each crash halves what the next one can leave unconfirmed', () => {
  // The snapshot's crash holds no claim. Concurrency then falls from 14 to 7, 3 and 2.
  const maxCount = 2 * (7 + 3 + 2 * (SENDING_CRASH_COUNT - 2));
  const { interrupted } = countBy([...deliveriesByAddress.values()], ({ reason }) => reason);
  assert.ok(interrupted <= maxCount, `${interrupted} interrupted deliveries exceed ${maxCount}`);
});
