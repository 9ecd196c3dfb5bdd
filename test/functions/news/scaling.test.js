import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { PROFILES_PER_TASK, scheduleRefresh } from '../../../functions/handlers/news/schedules.js';
import { setUpNews } from './support.js';

const buildStories = (storyCount) =>
  range(storyCount).map((index) => ({ title: `Story ${index}` }));

/** Resolves to the reads of the refresh that finds one new story after `storedCount` others. */
async function countReadsForNewStory(testContext, storedCount) {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(news.site.stubFeed('/feed', buildStories(storedCount)));
  await news.callFunction('refreshNews');
  news.site.stubFeed('/feed', buildStories(storedCount + 1));
  const startCount = news.operationCounts.readCount;
  await news.runSchedule();
  const readCount = news.operationCounts.readCount - startCount;
  assert.equal((await news.listArticles()).length, storedCount + 1);
  assert.ok(readCount > 0);
  return readCount;
}

/** Resolves to the fixture, and the size of each batch that it enqueues. */
async function setUpDueProfiles(testContext, profileCount) {
  const batchSizes = [];
  const taskQueue = { enqueue: async (name, data) => batchSizes.push(data.profile_ids.length) };
  const news = await setUpNews(testContext, { taskQueue });
  const otherIds = range(profileCount - 1).map((index) => `profile-${index}`);
  await scheduleRefresh(news.server.context, [news.account.uid, ...otherIds], 0);
  return { news, batchSizes };
}

test('reads no delivered article again to deliver a new one', async (testContext) => {
  assert.equal(
    await countReadsForNewStory(testContext, 20),
    await countReadsForNewStory(testContext, 1),
  );
});

test('finds a mention that an edit adds to a delivered story', async (testContext) => {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(news.site.stubFeed('/feed', [{ title: 'Budget passes' }]));
  await news.callFunction('refreshNews');
  news.site.stubFeed('/feed', [{ title: 'Budget passes', text: 'Dana Reyes spoke first.' }]);
  await news.runSchedule();
  const [article] = await news.listArticles();
  assert.equal(article.is_mention, true);
});

test('delivers one fetch to every refresh that runs during it', async (testContext) => {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(news.site.stubFeed('/feed', buildStories(1), { delayMs: 300 }));
  const accounts = [news.account, await news.server.createAccount()];
  await Promise.all(accounts.map((account) => news.server.call('refreshNews', {}, account)));
  const titleLists = await Promise.all(accounts.map((account) => news.listTitles(account)));
  assert.deepEqual(titleLists, [['Story 0'], ['Story 0']]);
});

test('splits the due profiles into tasks of PROFILES_PER_TASK', async (testContext) => {
  const { news, batchSizes } = await setUpDueProfiles(testContext, 8 * PROFILES_PER_TASK);
  await news.runSchedule(0);
  assert.deepEqual(batchSizes, Array(8).fill(PROFILES_PER_TASK));
});

test('enqueues a due profile once over two runs', async (testContext) => {
  const { news, batchSizes } = await setUpDueProfiles(testContext, 1);
  await news.runSchedule(0);
  await news.runSchedule(0);
  assert.deepEqual(batchSizes, [1]);
});
