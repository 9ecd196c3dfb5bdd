import { enqueueDueCampaigns } from '../../functions/handlers/campaigns/enqueueDueCampaigns.js';
import { deliverCampaign } from '../../functions/handlers/campaigns/worker/deliverCampaign.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakeSmsGateway } from '../fakes/createFakeSmsGateway.js';
import { startSmtpServer } from '../fakes/startSmtpServer.js';
import { createReachAccount } from './createReachAccount.js';
import { createTestServer } from './createTestServer.js';

export const SENDER_NUMBER = '+12025550199';
export const WEBHOOK_SECRET = 'test-webhook-secret';
/** Noon in the sample profile's time zone, America/New_York. */
export const START_INSTANT = '2027-03-01T17:00:00.000Z';

export function createSmtpError(responseCode, responseText = 'Refused') {
  return Object.assign(new Error(responseText), { responseCode });
}

/** A test server with its own SMTP server, a fake SMS gateway and a task queue that the test drains. */
export async function createReachServer({ smtpOptions, settings, adapters } = {}) {
  const smtp = await startSmtpServer(smtpOptions);
  const smsGateway = createFakeSmsGateway();
  const tasks = [];
  const pushes = [];
  const server = await createTestServer({
    settings: {
      ...smtp.settings,
      SMS_SENDER_NUMBER: SENDER_NUMBER,
      SMS_WEBHOOK_SECRET: WEBHOOK_SECRET,
      ...settings,
    },
    adapters: {
      smsGateway,
      clock: createFakeClock(START_INSTANT),
      taskQueue: { enqueue: async (name, data) => tasks.push(data) },
      pushChannel: { send: async (profileId, type, payload) => pushes.push({ type, ...payload }) },
      // Keeps the owner's notification emails out of `smtp.messages`.
      mailer: { sendMail: async () => undefined },
      ...adapters,
    },
  });
  const { context } = server;

  async function runTasks() {
    while (tasks.length > 0) await deliverCampaign(context, tasks.shift());
  }

  return {
    ...server,
    smtp,
    smsGateway,
    tasks,
    pushes,
    runTasks,
    createReachAccount: (options) => createReachAccount(server, options),
    listRecipients: () => smtp.messages.flatMap(({ recipients }) => recipients).sort(),

    /** Returns a handler context whose Firestore transactions go through `runTransaction`. */
    replaceTransactionRunner: (runTransaction) => ({
      ...context,
      firestore: {
        collection: (name) => context.firestore.collection(name),
        getAll: (...references) => context.firestore.getAll(...references),
        runTransaction,
      },
    }),

    /** Advances the fake clock, then runs the scheduled job and the tasks that it enqueues. */
    async runAfter(durationMs) {
      context.clock.advanceTime(durationMs);
      await enqueueDueCampaigns(context);
      await runTasks();
    },

    /** Creates an account with `options`, and sends its campaign. */
    async sendCampaign(options) {
      const account = await createReachAccount(server, options);
      await account.confirmSend();
      await runTasks();
      return account;
    },

    close: () => Promise.all([server.close(), smtp.close()]),
  };
}

/** Starts a server that closes when the test of `testContext` ends. */
export async function startReachServer(testContext, options) {
  const server = await createReachServer(options);
  testContext.after(server.close);
  return server;
}
