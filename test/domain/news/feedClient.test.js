// Every request here goes to this file's own server on loopback.

import assert from 'node:assert/strict';
import { getEventListeners } from 'node:events';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { LOOPBACK_HOST } from '../../../dev/addresses.js';
import { createFeedClient } from '../../../functions/adapters/feedClient.js';
import { MAX_FEED_BYTES } from '../../../functions/domain/news/limits.js';
import { startFeedServer } from '../../fakes/startFeedServer.js';

const site = await startFeedServer();
after(site.close);
const agentOptions = { allowIPAddressList: [LOOPBACK_HOST] };
const client = createFeedClient({ agentOptions });
const wasRequested = (path) => site.requests.some((request) => request.path === path);
const stubRedirect = (path, location) =>
  site.stubRoute(path, (request, response) => response.writeHead(302, { location }).end());

for (const origin of [`http://${LOOPBACK_HOST}`, `https://${LOOPBACK_HOST}`, 'http://localhost']) {
  test(`refuses ${origin} by default`, async () => {
    const url = `${origin}:${new URL(site.baseUrl).port}/private`;
    await assert.rejects(createFeedClient().fetchDocument(url), { code: 'feed_blocked' });
    assert.equal(wasRequested('/private'), false);
  });
}

test('checks the address again after a redirect', async () => {
  // The server counts as public until it has answered the first request.
  const filter = () => !wasRequested('/public');
  const guardedClient = createFeedClient({ agentOptions: { ...agentOptions, filter } });
  await assert.rejects(guardedClient.fetchDocument(stubRedirect('/public', '/internal')), {
    code: 'feed_blocked',
  });
  assert.deepEqual(['/public', '/internal'].map(wasRequested), [true, false]);
});

test('reports the URL that a redirect leads to', async () => {
  const targetUrl = site.stubFeed('/new', []);
  assert.equal((await client.fetchDocument(stubRedirect('/old', '/new'))).url, targetUrl);
});

test('ends a redirect loop', async () => {
  await assert.rejects(client.fetchDocument(stubRedirect('/loop', '/loop')), {
    code: 'feed_unreachable',
  });
});

test('reports an unchanged document', async () => {
  const url = site.stubFeed('/feed', []);
  assert.equal(
    (await client.fetchDocument(url, await client.fetchDocument(url))).isModified,
    false,
  );
});

test('refuses a body that decompresses past MAX_FEED_BYTES', async () => {
  const url = site.stubRoute('/large', (request, response) =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1))),
  );
  await assert.rejects(client.fetchDocument(url), { code: 'feed_too_large' });
});

test('stops listening to the timeout after a response', async (testContext) => {
  const createSignal = testContext.mock.method(AbortSignal, 'timeout');
  await client.fetchDocument(site.stubFeed('/feed', []));
  assert.deepEqual(getEventListeners(createSignal.mock.calls[0].result, 'abort'), []);
});
