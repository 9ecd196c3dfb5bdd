import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFeedClient } from '../../../functions/adapters/feedClient.js';
import { findRegion, getTownName } from '../../../functions/domain/news/findRegion.js';
import { selectSources } from '../../../functions/domain/news/selectSources.js';

// This reads the catalogue's file and requests none of its addresses.
const catalog = await createFeedClient().loadCatalog();
const selectFor = (values, excludedUrls) =>
  selectSources({
    catalog,
    excludedUrls,
    profile: { country: 'US', language: 'en', region: 'Dayton, OH', topics: [], ...values },
  });

const REGION_CASES = [
  ['US', 'Dayton, OH', 'Ohio'],
  ['US', 'ohio', 'Ohio'],
  ['US', 'dayton oh 45402', 'Ohio'],
  ['US', 'Kansas City, MO', 'Missouri'],
  ['US', 'Charleston, West Virginia', 'West Virginia'],
  ['US', 'Washington, D.C.', 'District of Columbia'],
  ['US', 'Little Rock, Arkansas', 'Arkansas'],
  ['US', 'Lake in the Hills', null],
  ['CA', 'Montréal, Québec', 'Quebec'],
  ['AU', 'Perth, WA', 'Western Australia'],
  ['GB', 'Cardiff', 'Wales'],
  ['GB', 'Liverpool', 'England'],
];
for (const [country, text, expected] of REGION_CASES) {
  test(`finds ${expected} for "${text}"`, () => {
    const feeds = catalog.filter((feed) => feed.country === country);
    assert.equal(findRegion(text, { country, feeds }), expected);
  });
}

test('puts the outlet of the user’s town first', () => {
  const [{ name, section }] = selectFor();
  assert.deepEqual([name, section], ['Dayton News and Weather', 'local']);
});

test('replaces an excluded feed with the next candidate', () => {
  const [excluded, ...others] = selectFor();
  const urls = selectFor({}, new Set([excluded.url])).map(({ url }) => url);
  assert.equal(urls.length, others.length + 1);
  assert.ok(!urls.includes(excluded.url));
});

test('gives an uncovered region national feeds', () => {
  assert.deepEqual(
    selectFor({ country: 'CA', region: 'Iqaluit' }).map(({ section }) => section),
    Array(5).fill('national'),
  );
});

test('adds a feed for a topic', () => {
  assert.equal(selectFor({ topics: ['Climate'] }).at(-1).name, 'Grist');
});

test('gives an English town no papers of other cities', () => {
  assert.deepEqual(
    selectFor({ country: 'GB', region: 'Truro, England' }).map(({ section }) => section),
    Array(5).fill('national'),
  );
});

const EXPECTED_TOWNS = {
  'Dayton Ohio': 'Dayton',
  'Dayton OH 45402': 'Dayton',
  'Ward 3, Dayton, OH': 'Dayton',
  'Port Washington, NY': 'Port Washington',
  'West Virginia': 'West Virginia',
};
for (const [region, expected] of Object.entries(EXPECTED_TOWNS)) {
  test(`reads the town of "${region}" as ${expected}`, () => {
    assert.equal(getTownName({ country: 'US', region }), expected);
  });
}
