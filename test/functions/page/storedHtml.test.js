import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { getPublishedPageReference } from '../../../functions/handlers/page/publishedPages.js';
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
