import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { EMULATOR_ENVIRONMENT } from '../../../dev/environment.js';
import { buildReviewInput } from '../../../dev/seed/seedPage.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { MAX_VERSION_COUNT } from '../../../functions/domain/page/publication.js';
import {
  createPageOwner,
  createPageServer,
  createPublishedPage,
  createUniqueSlug,
  fetchStatus,
  fetchText,
  postForm,
} from '../../support/createPageServer.js';

const server = await createPageServer();
after(() => server.close());

const buildAsset = (id) => ({ id, data: Buffer.from(`bytes of ${id}`).toString('base64') });
const PAGE_WITH_PHOTO = {
  page: { photo_path: 'portrait' },
  assets: [buildAsset('portrait'), buildAsset('private')],
};

test('serves the published text', async () => {
  const { url } = await createPublishedPage(server, { page: { priorities: 'Fair rents' } });
  assert.match(await fetchText(url), /Fair rents/);
});

test('a form on its own page carries the disclaimer', async () => {
  const { url } = await createPublishedPage(server, {
    page: { disclaimer: 'Paid for by Friends' },
  });
  assert.match(await fetchText(`${url}/join`), /Paid for by Friends/);
});

test('publishes for an account that has no page record yet', async () => {
  const account = await server.createAccount();
  const input = await buildReviewInput(server.context, account.uid);
  const { url } = await server.call('publishPage', input, account);
  assert.match(await fetchText(url), /Dana Reyes/);
});

test('stores the status and the URL on the editable page', async () => {
  const owner = await createPublishedPage(server);
  const [{ status, published_url }] = await owner.readRecords(PUBLIC_PAGE);
  assert.deepEqual([status, published_url], ['published', owner.url]);
});

test('keeps an edit private until the next publication', async () => {
  const owner = await createPublishedPage(server);
  await owner.editPage({ bio: 'A private edit' });
  assert.doesNotMatch(await fetchText(owner.url), /A private edit/);
  await owner.publishPage();
  assert.match(await fetchText(owner.url), /A private edit/);
});

test('rejects a page that changed after the review, and writes nothing', async () => {
  const owner = await createPageOwner(server);
  const review = await owner.reviewPage();
  await owner.editPage({ bio: 'Edited on another device' });
  await assert.rejects(owner.callFunction('publishPage', review), { code: 'page_changed' });
  assert.deepEqual(await owner.callFunction('listPageVersions'), { versions: [] });
});

test('rejects a page without a name', async () => {
  const owner = await createPageOwner(server, { profile: { display_name: ' ' } });
  await assert.rejects(owner.publishPage(), { code: 'page_blocked' });
});

test('rejects a page whose photo is not stored', async () => {
  const owner = await createPageOwner(server, { page: { photo_path: '../absent' } });
  await assert.rejects(owner.publishPage(), { code: 'page_image_missing' });
});

test('a repeated publication adds no version', async () => {
  const owner = await createPublishedPage(server);
  await owner.publishPage();
  assert.equal((await owner.callFunction('listPageVersions')).versions.length, 1);
});

test('keeps the last MAX_VERSION_COUNT versions, newest first', async () => {
  const owner = await createPublishedPage(server);
  const headlines = Array.from({ length: MAX_VERSION_COUNT }, (_, index) => `Version ${index}`);
  for (const headline of headlines) {
    await owner.editPage({ headline });
    await owner.publishPage();
  }
  const { versions } = await owner.callFunction('listPageVersions');
  assert.deepEqual(
    versions.map(({ headline }) => headline),
    headlines.reverse(),
  );
});

test('a version keeps the text of a hidden section, so restoring it loses nothing', async () => {
  const owner = await createPublishedPage(server, {
    page: { bio: 'Hidden', hidden_sections: ['bio'] },
  });
  const { version_id } = await owner.callFunction('getPublishedPage');
  const { snapshot } = await owner.callFunction('getPageVersion', { version_id });
  assert.equal(snapshot.page.bio, 'Hidden');
});

test('does not return another account’s version', async () => {
  const { version_id } = await (await createPublishedPage(server)).callFunction('getPublishedPage');
  const otherOwner = await createPageOwner(server);
  await assert.rejects(otherOwner.callFunction('getPageVersion', { version_id }), {
    code: 'page_version_missing',
  });
});

test('serves the published photo', async () => {
  const { url } = await createPublishedPage(server, PAGE_WITH_PHOTO);
  assert.equal(await fetchText(`${url}/images/photo/portrait`), 'bytes of portrait');
});

test('does not serve an asset that the page does not show', async () => {
  const { url } = await createPublishedPage(server, PAGE_WITH_PHOTO);
  assert.equal(await fetchStatus(`${url}/images/photo/private`), 404);
});

test('serves the link preview image at its Open Graph URL', async () => {
  const { url } = await createPublishedPage(server, {
    assets: [buildAsset('card')],
    shareImageId: 'card',
  });
  const [, imageUrl] = /"og:image" content="([^"]+)"/.exec(await fetchText(url));
  assert.equal(await fetchText(imageUrl), 'bytes of card');
});

test('after unpublishing, the page, its images and its forms are not found', async () => {
  const { url, callFunction } = await createPublishedPage(server, PAGE_WITH_PHOTO);
  assert.equal(await fetchStatus(url), 200);
  await callFunction('unpublishPage');
  const statuses = [
    await fetchStatus(url),
    await fetchStatus(`${url}/images/photo/portrait`),
    await fetchStatus(`${url}/join`),
    (await postForm(`${url}/join`, { name: 'Sam', email: 'sam@example.org' })).status,
  ];
  assert.deepEqual(statuses, [404, 404, 404, 404]);
});

async function fetchPageHeader(name) {
  return (await fetch((await createPublishedPage(server)).url)).headers.get(name);
}

test('the policy allows no script and only hashed styles', async () => {
  const policy = await fetchPageHeader('content-security-policy');
  assert.match(policy, /^default-src 'none'; style-src 'sha256-/);
  assert.doesNotMatch(policy, /unsafe|script-src/);
});

test('forbids caching', async () => {
  assert.equal(await fetchPageHeader('cache-control'), 'no-store');
});

test('sets no cookie', async () => {
  assert.equal(await fetchPageHeader('set-cookie'), null);
});

function runTakedownCommand(...commandArguments) {
  const env = {
    ...EMULATOR_ENVIRONMENT,
    GOOGLE_CLOUD_PROJECT: server.context.auth.app.options.projectId,
  };
  return promisify(execFile)(
    process.execPath,
    ['scripts/operator/takeDownPage.js', ...commandArguments],
    { env },
  );
}

test('a page that is taken down cannot be published again, even under a new slug', async () => {
  const owner = await createPublishedPage(server);
  await runTakedownCommand(owner.slug);
  await owner.callFunction('unpublishPage');
  await owner.callFunction('changePageSlug', { slug: createUniqueSlug() });
  await assert.rejects(owner.publishPage(), { code: 'page_taken_down' });
  assert.equal(await fetchStatus(owner.url), 404);
});

test('lifting a takedown lets the owner publish', async () => {
  const owner = await createPublishedPage(server);
  await runTakedownCommand(owner.slug);
  await runTakedownCommand(owner.slug, '--lift');
  await owner.publishPage();
  assert.equal(await fetchStatus(owner.url), 200);
});
