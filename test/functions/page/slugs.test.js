import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_SLUG_COUNT } from '../../../functions/domain/page/slug.js';
import {
  createPageOwner,
  createPageServer,
  createPublishedPage,
  createUniqueSlug,
  fetchStatus,
} from '../../support/createPageServer.js';

const server = await createPageServer();
after(() => server.close());

const claimSlug = async (slug) =>
  (await createPageOwner(server)).callFunction('changePageSlug', { slug });

test('derives the slug from the name, and numbers a second person with that name', async () => {
  const options = { profile: { display_name: 'José Núñez' } };
  const first = await (await createPageOwner(server, options)).publishPage();
  const second = await (await createPageOwner(server, options)).publishPage();
  assert.deepEqual([first.slug, second.slug], ['jose-nunez', 'jose-nunez-2']);
});

test('publishes at a slug that was chosen beforehand', async () => {
  const owner = await createPageOwner(server);
  const { url } = await owner.callFunction('changePageSlug', { slug: 'Dana For Ward 3' });
  await owner.publishPage();
  assert.equal(url, `${server.baseUrl}/p/dana-for-ward-3`);
  assert.equal(await fetchStatus(url), 200);
});

test('gives a slug to exactly one of several concurrent claims', async () => {
  const slug = createUniqueSlug();
  const owners = await Promise.all([1, 2, 3].map(() => createPageOwner(server)));
  const results = await Promise.allSettled(
    owners.map(({ callFunction }) => callFunction('changePageSlug', { slug })),
  );
  const outcomes = results.map(({ reason }) => reason?.code ?? 'claimed');
  assert.deepEqual(outcomes.sort(), ['claimed', 'slug_taken', 'slug_taken']);
});

test('numbers the slugs of namesakes who publish concurrently', async () => {
  const options = { profile: { display_name: 'Sam Lee' } };
  const owners = await Promise.all([1, 2, 3].map(() => createPageOwner(server, options)));
  const results = await Promise.all(owners.map((owner) => owner.publishPage()));
  assert.deepEqual(results.map(({ slug }) => slug).sort(), ['sam-lee', 'sam-lee-2', 'sam-lee-3']);
});

test('compares slugs without regard to case', async () => {
  const { slug } = await createPublishedPage(server);
  await assert.rejects(claimSlug(slug.toUpperCase()), { code: 'slug_taken' });
});

test('redirects an uppercase URL to the page', async () => {
  const { slug, url } = await createPublishedPage(server);
  assert.equal((await fetch(`${server.baseUrl}/p/${slug.toUpperCase()}/`)).url, url);
});

test('redirects every earlier slug straight to the current one', async () => {
  const owner = await createPublishedPage(server);
  await owner.callFunction('changePageSlug', { slug: createUniqueSlug() });
  const { url } = await owner.callFunction('changePageSlug', { slug: createUniqueSlug() });
  const { status, headers } = await fetch(owner.url, { redirect: 'manual' });
  assert.deepEqual([status, headers.get('location')], [301, url]);
});

test('lets the owner return to an earlier slug', async () => {
  const owner = await createPublishedPage(server);
  await owner.callFunction('changePageSlug', { slug: createUniqueSlug() });
  await owner.callFunction('changePageSlug', { slug: owner.slug });
  assert.equal(await fetchStatus(owner.url), 200);
});

test('does not give an earlier slug to someone else', async () => {
  const owner = await createPublishedPage(server);
  await owner.callFunction('changePageSlug', { slug: createUniqueSlug() });
  await assert.rejects(claimSlug(owner.slug), { code: 'slug_taken' });
});

test('deleting the account removes the page and keeps its slug reserved', async () => {
  const owner = await createPublishedPage(server);
  await owner.callFunction('deleteAccount');
  assert.equal(await fetchStatus(owner.url), 404);
  await assert.rejects(claimSlug(owner.slug), { code: 'slug_taken' });
});

test('suggests a free slug for a taken one', async () => {
  const { slug } = await createPublishedPage(server);
  const result = await (await createPageOwner(server)).callFunction('checkPageSlug', { slug });
  assert.deepEqual([result.is_available, result.suggestion], [false, `${slug}-2`]);
});

test('rejects a slug without letters or digits', async () => {
  await assert.rejects(claimSlug('../..'), { code: 'slug_invalid' });
});

test('rejects more than MAX_SLUG_COUNT slugs for one profile', async () => {
  const { callFunction } = await createPageOwner(server);
  const changeSlug = () => callFunction('changePageSlug', { slug: createUniqueSlug() });
  for (let count = 0; count < MAX_SLUG_COUNT; count += 1) await changeSlug();
  await assert.rejects(changeSlug(), { code: 'slug_limit_reached' });
});

for (const path of ['', '/nobody', '/%E0%A4%A', '/__name__', `/${'a'.repeat(2000)}`]) {
  test(`/p${path.slice(0, 12)} is not found`, async () => {
    assert.equal(await fetchStatus(`${server.baseUrl}/p${path}`), 404);
  });
}
