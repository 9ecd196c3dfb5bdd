import { ARTICLES, NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { refreshNewsBatch } from '../../../functions/handlers/news/refreshNews.js';
import {
  enqueueDueRefreshes,
  REFRESH_INTERVAL_MS,
} from '../../../functions/handlers/news/schedules.js';
import { getCollectionReference, queryRecords } from '../../../functions/server/records.js';
import { startFeedServer } from '../../fakes/startFeedServer.js';
import { createOperationCounter } from '../../support/createOperationCounter.js';
import { createTestServer } from '../../support/createTestServer.js';

/** A server whose catalogue holds only what `addCatalogFeed` adds, a loopback site and an account. */
export async function createNewsFixture(adapters) {
  const pushes = [];
  const pushChannel = { send: async (profileId, type, payload) => pushes.push(payload) };
  const tasks = [];
  const taskQueue = { enqueue: async (name, data) => tasks.push(data) };
  const { counts: operationCounts, observeCall } = createOperationCounter();
  const server = await createTestServer({
    adapters: { pushChannel, taskQueue, ...adapters },
    transformFirestoreCall: observeCall,
  });
  const { context } = server;
  const catalog = [];
  context.feedClient = { ...context.feedClient, loadCatalog: async () => catalog };
  const account = await server.createAccount();
  // Started last: if set-up failed after it, the listening socket would keep the process alive.
  const site = await startFeedServer();
  const listRecords = (collection, { uid }) =>
    queryRecords(collection, getCollectionReference(context.firestore, uid, collection));
  const listArticles = (owner = account) => listRecords(ARTICLES, owner);

  return {
    site,
    server,
    account,
    pushes,
    operationCounts,
    listArticles,
    listTitles: async (owner) => (await listArticles(owner)).map(({ title }) => title).sort(),
    listSources: () => listRecords(NEWS_SOURCES, account),
    callFunction: (name, input) => server.call(name, input, account),
    addCatalogFeed: (url, region = 'Ohio') =>
      catalog.push({
        country: 'US',
        region,
        city: '',
        name: url,
        url,
        language: 'en',
        topic: 'general',
      }),
    /** Advances the clock and runs the scheduled job and the tasks that it enqueues. */
    async runSchedule(elapsedMs = REFRESH_INTERVAL_MS) {
      context.clock.advanceTime(elapsedMs);
      await enqueueDueRefreshes(context);
      await Promise.all(tasks.splice(0).map((data) => refreshNewsBatch(context, data)));
    },
    close() {
      site.close();
      return server.close();
    },
  };
}

export async function setUpNews(testContext, adapters) {
  const fixture = await createNewsFixture(adapters);
  testContext.after(fixture.close);
  return fixture;
}
