import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { renderFeed } from '../../fakes/startFeedServer.js';
import { setUpNews } from '../../functions/news/support.js';
import { assertUserMessage } from '../support.js';
import { buildIds } from './support.js';

const FEED = renderFeed([{ title: 'Night bus' }]);
const LIMITS = [
  { name: 'sourceCount', limit: 100, pattern: /\b100 sources/ },
  { name: 'byteCount', limit: 5 * 1024 * 1024, pattern: /\b5 MB/ },
  { name: 'durationMs', limit: 10_000, pattern: /\b10 seconds/ },
];

/** Mock timers do not reach AbortSignal.timeout. Returns a function that sets the elapsed time. */
function mockTimeoutSignals(testContext) {
  const timeouts = [];
  testContext.mock.method(AbortSignal, 'timeout', (timeoutMs) => {
    const controller = new AbortController();
    timeouts.push({ timeoutMs, controller });
    return controller.signal;
  });
  return (elapsedMs) =>
    timeouts
      .filter(({ timeoutMs }) => elapsedMs > timeoutMs)
      .forEach(({ controller }) => controller.abort());
}

/** Adds a feed as the account's source number `sourceCount`, and resolves to the titles received. */
async function addFeed(testContext, { sourceCount = 1, byteCount = FEED.length, durationMs = 0 }) {
  const news = await setUpNews(testContext);
  const sources = buildIds(sourceCount - 1).map((id) => ({ id, section: 'custom' }));
  await news.server.writeRecords(news.account, NEWS_SOURCES, sources);
  const setElapsedTime = mockTimeoutSignals(testContext);
  const address = news.site.stubRoute('/feed', (request, response) => {
    setElapsedTime(durationMs);
    response.end(FEED.padEnd(byteCount));
  });
  await news.callFunction('addNewsSource', { address });
  return news.listTitles();
}

for (const { name, limit, pattern } of LIMITS) {
  test(`a feed with a ${name} of ${limit} is added`, async (testContext) => {
    assert.deepEqual(await addFeed(testContext, { [name]: limit }), ['Night bus']);
  });

  test(`a feed with a ${name} of ${limit + 1} is refused`, (testContext) =>
    assertUserMessage(() => addFeed(testContext, { [name]: limit + 1 }), pattern));
}
