import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFeedClient } from '../../../functions/adapters/feedClient.js';
import { createGazetteer } from '../../../functions/adapters/gazetteer.js';
import { locateProfile } from '../../../functions/domain/news/locateProfile.js';
import { rankFeeds, selectSources } from '../../../functions/domain/news/selectSources.js';
import { getTownName } from '../../../functions/domain/news/townNames.js';

// This reads the catalogue's file and requests none of its addresses.
const catalog = await createFeedClient().loadCatalog();
const gazetteer = createGazetteer();

async function selectSourcesFor(values, excludedUrls) {
  const profile = { country: 'US', language: 'en', region: 'Dayton, OH', topics: [], ...values };
  const townsByName = await gazetteer.loadTowns(profile.country);
  const rankedFeeds = rankFeeds({ catalog, townsByName, profile });
  return selectSources({ rankedFeeds, profile, excludedUrls });
}

async function findLocation(country, region) {
  const feeds = catalog.filter((feed) => feed.country === country);
  const townsByName = await gazetteer.loadTowns(country);
  return locateProfile({ country, region }, { feeds, townsByName });
}

const REGION_CASES = [
  ['US', 'Dayton, OH', 'Ohio'],
  ['US', 'ohio', 'Ohio'],
  ['US', 'dayton oh 45402', 'Ohio'],
  ['US', 'Dayton', 'Ohio'],
  ['US', 'Dayton, KY', 'Kentucky'],
  ['US', 'Ward 3, City of Dayton', 'Ohio'],
  ['US', 'Dayton Public Schools', 'Ohio'],
  ['US', 'Saint Louis', 'Missouri'],
  ['US', 'Kansas City, MO', 'Missouri'],
  ['US', 'Michigan City', 'Indiana'],
  ['US', 'New York City', 'New York'],
  ['US', 'Charleston, West Virginia', 'West Virginia'],
  ['US', 'Washington, D.C.', 'District of Columbia'],
  ['US', 'Little Rock, Arkansas', 'Arkansas'],
  ['US', 'Lake in the Hills', 'Illinois'],
  ['US', 'Portland', 'Oregon'],
  ['US', 'Springfield', null],
  ['US', 'Franklin County', null],
  ['US', '', null],
  ['US', 'Ward 3', null],
  ['CA', 'Montréal, Québec', 'Quebec'],
  ['CA', 'Vancouver', 'British Columbia'],
  ['AU', 'Perth, WA', 'Western Australia'],
  ['AU', 'Geelong', 'Victoria'],
  ['GB', 'Cardiff', 'Wales'],
  ['GB', 'Paisley', 'Scotland'],
  ['GB', 'Derry', 'Northern Ireland'],
  ['GB', 'London Borough of Camden', 'England'],
  ['GB', 'Newcastle', 'England'],
  ['IE', 'Dublin', 'Leinster'],
  ['NZ', 'Dunedin', 'Otago'],
];
for (const [country, region, expected] of REGION_CASES) {
  test(`finds ${expected} for "${region}"`, async () => {
    assert.equal((await findLocation(country, region)).region, expected);
  });
}

const TOWN_CASES = [
  ['US', 'New York, NY', 'New York City'],
  ['US', 'Buffalo, New York, USA', 'Buffalo'],
  ['US', 'Washington, DC', 'Washington, D.C.'],
  ['US', 'Washington, PA', 'Washington'],
  ['US', 'Ft. Worth', 'Fort Worth'],
  ['US', 'Mt. Vernon, NY', 'Mount Vernon'],
  ['GB', 'Royal Borough of Kingston upon Thames', 'Kingston upon Thames'],
];
for (const [country, region, expected] of TOWN_CASES) {
  test(`finds the town ${expected} for "${region}"`, async () => {
    assert.equal((await findLocation(country, region)).town.name, expected);
  });
}

const LOCAL_OUTLET_CASES = [
  ['US', 'Dayton', 'Dayton News and Weather'],
  ['US', 'Kettering, Ohio', 'Dayton News and Weather'],
  ['GB', 'Leeds', 'BBC Leeds & West Yorkshire'],
  ['GB', 'Headingley, Leeds', 'BBC Leeds & West Yorkshire'],
  ['GB', 'Bradford', 'BBC Leeds & West Yorkshire'],
  ['GB', 'Bristol', 'BBC Bristol'],
  ['GB', 'Kent', 'BBC Kent'],
];
for (const [country, region, expected] of LOCAL_OUTLET_CASES) {
  test(`puts ${expected} first for "${region}"`, async () => {
    const [{ name, section }] = await selectSourcesFor({ country, region });
    assert.deepEqual([name, section], [expected, 'local']);
  });
}

test('gives an English town no papers of distant cities', async () => {
  const sources = await selectSourcesFor({ country: 'GB', region: 'Truro, England' });
  assert.deepEqual(
    sources.filter(({ section }) => section !== 'national').map(({ name }) => name),
    ['BBC Cornwall'],
  );
});

test('replaces an excluded feed with the next candidate', async () => {
  const [excluded, ...others] = await selectSourcesFor();
  const urls = (await selectSourcesFor({}, new Set([excluded.url]))).map(({ url }) => url);
  assert.equal(urls.length, others.length + 1);
  assert.ok(!urls.includes(excluded.url));
});

test('gives an uncovered region national feeds', async () => {
  const sources = await selectSourcesFor({ country: 'CA', region: 'Iqaluit' });
  assert.deepEqual(
    sources.map(({ section }) => section),
    Array(5).fill('national'),
  );
});

test('adds a feed for a topic', async () => {
  assert.equal((await selectSourcesFor({ topics: ['Climate'] })).at(-1).name, 'Grist');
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
