import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFeedClient } from '../../../functions/adapters/feedClient.js';
import { setUpNews } from './support.js';

test('finds the feed that a home page announces', async (testContext) => {
  const news = await setUpNews(testContext);
  news.site.stubFeed('/latest.xml', [{ title: 'Fair opens' }]);
  const address = news.site.stubPage(
    '/',
    '<html><head><link rel="alternate" type="application/rss+xml" href="latest.xml"></head></html>',
  );
  await news.callFunction('addNewsSource', { address });
  assert.deepEqual(await news.listTitles(), ['Fair opens']);
});

test('finds an unannounced feed at a conventional path', async (testContext) => {
  const news = await setUpNews(testContext);
  news.site.stubFeed('/rss', [], { title: 'Town Crier' });
  const { name } = await news.callFunction('addNewsSource', {
    address: news.site.stubPage('/', '<p>Home</p>'),
  });
  assert.equal(name, 'Town Crier');
});

test('reports a site without a feed', async (testContext) => {
  const news = await setUpNews(testContext);
  await assert.rejects(
    news.callFunction('addNewsSource', { address: news.site.stubPage('/', '') }),
    { code: 'feed_not_found' },
  );
});

test('refuses text that is no web address', async (testContext) => {
  const news = await setUpNews(testContext);
  await assert.rejects(news.callFunction('addNewsSource', { address: 'the town paper' }), {
    code: 'feed_address_invalid',
  });
});

test('refuses the loopback site with the production client', async (testContext) => {
  const news = await setUpNews(testContext, { feedClient: createFeedClient() });
  await assert.rejects(
    news.callFunction('addNewsSource', { address: news.site.stubFeed('/feed', []) }),
    { code: 'feed_blocked' },
  );
  assert.deepEqual(news.site.requests, []);
});

test('removes a source', async (testContext) => {
  const news = await setUpNews(testContext);
  const { source_id } = await news.callFunction('addNewsSource', {
    address: news.site.stubFeed('/feed', []),
  });
  await news.callFunction('removeNewsSource', { source_id });
  assert.deepEqual(await news.listSources(), []);
});
