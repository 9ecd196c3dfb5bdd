import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { DocumentReference } from 'firebase-admin/firestore';
import { MAX_PAGE_BYTES } from '../../../functions/domain/page/publication.js';
import { getPublishedPageReference } from '../../../functions/handlers/page/publishedPages.js';
import { isStorable } from '../../../functions/handlers/page/renderedPage.js';
import { setPageTakedown } from '../../../functions/handlers/page/unpublishPage.js';
import {
  createPageServer,
  createPublishedPage,
  createUniqueSlug,
  fetchText,
} from '../../support/createPageServer.js';

const server = await createPageServer();
server.context.clock.setTime('2027-05-01T15:00:00Z');
after(() => server.close());

const getReference = (slug) => getPublishedPageReference(server.context.firestore, slug);

test('the first request after publishing writes nothing', async () => {
  const { url, slug } = await createPublishedPage(server);
  const { updateTime } = await getReference(slug).get();
  await fetchText(url);
  assert.deepEqual((await getReference(slug).get()).updateTime, updateTime);
});

test('a request replaces HTML that another renderer stored', async () => {
  const { url, slug } = await createPublishedPage(server);
  const expected = (await getReference(slug).get()).get('rendered');
  await getReference(slug).update({ rendered: { key: 'another renderer' } });
  await fetchText(url);
  assert.deepEqual((await getReference(slug).get()).get('rendered'), expected);
});

test('the canonical URL follows a changed slug', async () => {
  const owner = await createPublishedPage(server);
  const { url } = await owner.callFunction('changePageSlug', { slug: createUniqueSlug() });
  assert.ok((await fetchText(url)).includes(`<link rel="canonical" href="${url}"`));
});

test('serves a page whose HTML is too large to store beside its snapshot', async () => {
  const actions = Array.from({ length: 170 }, (_, index) => ({
    title: `Action ${index}`,
    text: randomBytes(2500).toString('hex'),
  }));
  const { url } = await createPublishedPage(server, { page: { actions } });
  assert.match(await fetchText(url), /Action 169/);
});

test('stores no HTML that would leave under 20 KB of a document beside the largest snapshot', () => {
  const maxDocumentBytes = 2 ** 20;
  const gzipBytes = Buffer.alloc(maxDocumentBytes - MAX_PAGE_BYTES - 20_000);
  assert.equal(isStorable({ gzip_bytes: gzipBytes }), false);
});

const REMOVALS = {
  unpublishing: (owner) => owner.callFunction('unpublishPage'),
  'a takedown': ({ slug }) => setPageTakedown(server.context, { slug, isTakenDown: true }),
  'a slug change': (owner) => owner.callFunction('changePageSlug', { slug: createUniqueSlug() }),
  'the document’s deletion': ({ slug }) => getReference(slug).delete(),
};

for (const [removalName, removePage] of Object.entries(REMOVALS)) {
  test(`a request that races with ${removalName} stores no HTML`, async ({ mock }) => {
    const owner = await createPublishedPage(server);
    await getReference(owner.slug).update({ rendered: null });
    const updateMock = mock.method(DocumentReference.prototype, 'update', async function (...args) {
      updateMock.mock.restore();
      await removePage(owner);
      return this.update(...args);
    });
    await fetchText(owner.url);
    assert.equal((await getReference(owner.slug).get()).get('rendered'), undefined);
  });
}
