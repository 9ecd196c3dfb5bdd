import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ARTICLES, NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { getProfileReference } from '../../../functions/server/records.js';
import { setUpNews } from './support.js';

const STORY = { title: 'Budget passes' };
const MENTION = { title: 'Crossing approved', text: 'It passed. Dana Reyes spoke first.' };

async function setUpRefreshedFeed(testContext, items) {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(news.site.stubFeed('/feed', items));
  await news.callFunction('refreshNews');
  return news;
}

const updateProfile = ({ server, account }, changes) =>
  getProfileReference(server.context.firestore, account.uid).update(changes);

test('fetches a feed once for two profiles', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [STORY]);
  const otherAccount = await news.server.createAccount();
  await news.server.call('refreshNews', {}, otherAccount);
  assert.deepEqual(await news.listTitles(otherAccount), [STORY.title]);
  assert.equal(news.site.requests.length, 1);
});

test('fetches a feed once for concurrent refreshes', async (testContext) => {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(news.site.stubFeed('/feed', [STORY]));
  const accounts = [news.account, await news.server.createAccount()];
  await Promise.all(accounts.map((account) => news.server.call('refreshNews', {}, account)));
  assert.equal(news.site.requests.length, 1);
});

test('brings news to a new profile that never asked for it', async (testContext) => {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(news.site.stubFeed('/feed', [STORY]));
  await updateProfile(news, { created_at: news.server.context.clock.now().toISOString() });
  await news.runSchedule(MINUTE_MS);
  assert.deepEqual(await news.listTitles(), [STORY.title]);
});

test('sends a conditional request and rewrites no article of an unchanged feed', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [STORY]);
  const articles = await news.listArticles();
  await news.runSchedule();
  assert.ok(news.site.requests[1].headers['if-none-match']);
  assert.deepEqual(await news.listArticles(), articles);
});

test('does not advance a clamped future date at later fetches', async (testContext) => {
  const futureStory = { ...STORY, date: new Date('2099-01-01') };
  const news = await setUpRefreshedFeed(testContext, [futureStory]);
  const [article] = await news.listArticles();
  news.site.stubFeed('/feed', [{ ...futureStory, text: 'Edited' }]);
  await news.runSchedule();
  const otherAccount = await news.server.createAccount();
  await news.server.call('refreshNews', {}, otherAccount);
  assert.equal((await news.listArticles(otherAccount))[0].published_at, article.published_at);
});

test('replaces dead feeds with the next in the catalogue', async (testContext) => {
  const news = await setUpNews(testContext);
  for (let index = 0; index < 5; index += 1)
    news.addCatalogFeed(news.site.stubPage(`/dead-${index}`, '<p>For sale</p>'), '');
  news.addCatalogFeed(news.site.stubFeed('/next', [STORY]), '');
  await news.callFunction('refreshNews');
  assert.deepEqual(await news.listTitles(), [STORY.title]);
});

test('backs off a failing feed and shows its status', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [STORY]);
  news.site.stubRoute('/feed', (request, response) => response.writeHead(500).end());
  await news.runSchedule();
  news.server.context.clock.advanceTime(5 * MINUTE_MS);
  await news.callFunction('refreshNews');
  assert.equal(news.site.requests.length, 2);
  assert.equal((await news.listSources())[0].status, 'failing');
});

test('uses a dead feed again when it recovers', async (testContext) => {
  const news = await setUpNews(testContext);
  news.addCatalogFeed(`${news.site.baseUrl}/feed`);
  await news.callFunction('refreshNews');
  news.site.stubFeed('/feed', [STORY]);
  await news.runSchedule();
  assert.deepEqual(await news.listTitles(), [STORY.title]);
});

test('does not fetch a muted source', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [STORY]);
  const [source] = await news.listSources();
  await news.server.writeRecords(news.account, NEWS_SOURCES, [{ ...source, is_muted: true }]);
  await news.runSchedule();
  assert.equal(news.site.requests.length, 1);
});

test('drops the old region’s sources after a move', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [STORY]);
  await updateProfile(news, { region: 'Austin, TX' });
  await news.callFunction('refreshNews');
  assert.deepEqual(await news.listSources(), []);
});

test('prunes old articles and keeps mentions', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [STORY, MENTION]);
  await news.runSchedule(8 * DAY_MS);
  assert.deepEqual(await news.listTitles(), [MENTION.title]);
});

test('notifies once of a mention', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [MENTION]);
  news.site.stubFeed('/feed', [STORY, MENTION]);
  await news.runSchedule();
  assert.deepEqual(
    news.pushes.map(({ body }) => body),
    [MENTION.title],
  );
});

test('sends one notification for several mentions in a feed', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [MENTION, { title: 'Dana Reyes wins' }]);
  assert.deepEqual(
    news.pushes.map(({ title }) => title),
    ['2 new stories mention you'],
  );
});

test('finds a newly added name in a stored article', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [{ ...STORY, text: 'Dee Reyes spoke.' }]);
  await updateProfile(news, { name_aliases: ['Dee Reyes'] });
  await news.callFunction('refreshNews');
  assert.deepEqual((await news.listArticles())[0].mention_context, {
    text: 'Dee Reyes spoke.',
    start: 0,
    end: 9,
  });
});

test('withdraws an unread mention when its name is removed', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [MENTION]);
  await updateProfile(news, { display_name: 'Dana Soto' });
  await news.callFunction('refreshNews');
  assert.equal((await news.listArticles())[0].is_mention, false);
});

test('keeps an opened mention when its name is removed', async (testContext) => {
  const news = await setUpRefreshedFeed(testContext, [MENTION]);
  const [article] = await news.listArticles();
  await news.server.writeRecords(news.account, ARTICLES, [
    { ...article, opened_at: article.published_at },
  ]);
  await updateProfile(news, { display_name: 'Dana Soto' });
  await news.callFunction('refreshNews');
  assert.equal((await news.listArticles())[0].is_mention, true);
});
