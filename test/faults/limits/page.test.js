import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strings } from '../../../src/i18n/strings.js';
import { createPublishedPage, fetchText } from '../../support/createPageServer.js';
import { createTestServer } from '../../support/createTestServer.js';
import { buildIds } from './support.js';

const EDITED_BIO = 'A longer story';

const server = await createTestServer();
after(server.close);

function buildItems(count, textLength) {
  return buildIds(count).map((id) => ({ id, title: 'Night bus', text: 'a'.repeat(textLength) }));
}

/** Publishes 100 positions and 500 actions, then edits the bio until the page has `byteCount` bytes. */
async function setUpEditedPage(byteCount) {
  const page = { positions: buildItems(100, 1000), actions: buildItems(500, 1460) };
  const owner = await createPublishedPage(server, { page });
  const { snapshot } = await server.call('getPublishedPage', {}, owner);
  const bioLength = byteCount - Buffer.byteLength(JSON.stringify(snapshot));
  await owner.editPage({ bio: EDITED_BIO.padEnd(bioLength, '.') });
  return owner;
}

test('a page of 900 KB is published', async () => {
  const { publishPage, url } = await setUpEditedPage(900_000);
  await publishPage();
  assert.ok((await fetchText(url)).includes(EDITED_BIO));
});

test('a page over 900 KB is refused, and the live page stays', async () => {
  const { publishPage, url } = await setUpEditedPage(900_001);
  await assert.rejects(publishPage(), ({ details: { blockers } }) =>
    strings.page.review.blockers[blockers[0]].includes('900 KB'),
  );
  assert.ok(!(await fetchText(url)).includes(EDITED_BIO));
});
