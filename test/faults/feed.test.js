// The real feed client, with its production timeout, behind a proxy that is down or never answers.
// The tests run concurrently, so that timeout elapses once.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../functions/domain/time.js';
import { startFaultyProxy } from '../fakes/startFaultyProxy.js';
import { setUpNews } from '../functions/news/support.js';
import { assertUserMessage, getPort } from './support.js';

const OUTAGES = [
  { state: 'down', errorCode: 'feed_unreachable', pattern: /couldn’t open that site/ },
  { state: 'unresponsive', errorCode: 'feed_timeout', pattern: /10 seconds/ },
];

/** The account follows one feed through `proxy`, and has received its "Old story". */
async function setUpFollowedFeed(testContext) {
  const news = await setUpNews(testContext);
  const proxy = await startFaultyProxy(getPort(news.site.baseUrl));
  testContext.after(proxy.close);
  const addSource = (address) => news.callFunction('addNewsSource', { address });
  news.site.stubFeed('/feed', [{ title: 'Old story' }]);
  await addSource(`http://${proxy.host}/feed`);
  await news.callFunction('refreshNews');
  return { ...news, proxy, addSource };
}

for (const { state, errorCode, pattern } of OUTAGES) {
  describe(`while a feed is ${state}`, { concurrency: true }, () => {
    test('adding it says why that failed', async (testContext) => {
      const { proxy, addSource } = await setUpFollowedFeed(testContext);
      proxy.setState(state);
      await assertUserMessage(() => addSource(`http://${proxy.host}/other`), pattern);
    });

    test('its source records the cause', async (testContext) => {
      const { proxy, runSchedule, listSources } = await setUpFollowedFeed(testContext);
      proxy.setState(state);
      await runSchedule();
      assert.equal((await listSources())[0].error_code, errorCode);
    });

    test('its stories stay, beside new ones from another feed', async (testContext) => {
      const news = await setUpFollowedFeed(testContext);
      await news.addSource(news.site.stubFeed('/other', []));
      news.site.stubFeed('/other', [{ title: 'New story' }]);
      news.proxy.setState(state);
      await news.runSchedule();
      assert.deepEqual(await news.listTitles(), ['New story', 'Old story']);
    });

    test('what it publishes arrives once it is back', async (testContext) => {
      const { site, proxy, runSchedule, listTitles } = await setUpFollowedFeed(testContext);
      proxy.setState(state);
      site.stubFeed('/feed', [{ title: 'New story' }]);
      await runSchedule();
      proxy.setState('up');
      await runSchedule(DAY_MS);
      assert.deepEqual(await listTitles(), ['New story', 'Old story']);
    });
  });
}
