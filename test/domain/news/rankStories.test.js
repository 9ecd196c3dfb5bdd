import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ARTICLES } from '../../../functions/domain/news/collections.js';
import { rankStories } from '../../../functions/domain/news/rankStories.js';
import {
  filterStories,
  findRelatedArticles,
  selectFeedArticles,
} from '../../../functions/domain/news/selectArticles.js';
import { suggestTopics } from '../../../functions/domain/news/suggestTopics.js';

const now = new Date('2027-03-10T12:00:00Z');
const profile = { region: 'Riverton, Ohio', topics: ['Housing'] };
const positions = [
  { id: 'position', title: 'Buses that run late', text: 'Keep the night service.' },
];
const buildArticle = (id, title, values) => ({
  ...ARTICLES.defaults,
  id,
  title,
  source: id,
  source_id: id,
  published_at: now.toISOString(),
  ...values,
});
const rankArticles = (...articles) => rankStories(articles, { profile, positions, now });
const listIds = (records) => records.map(({ id }) => id);

const BUS = buildArticle('bus', 'Route 12 night buses face cuts in spring budget');
const BUS_COVERAGE = buildArticle('coverage', 'Spring budget would cut Route 12 night bus');
const TENANTS = buildArticle('tenants', 'Tenants meet at the café');
const CHESS = buildArticle('chess', 'Chess final ends in a draw');

test('ranks a position above a topic above the rest, each with its reason', () => {
  assert.deepEqual(
    rankArticles(CHESS, TENANTS, BUS).map(({ reason }) => reason),
    [
      { type: 'position', label: 'Buses that run late' },
      { type: 'topic', label: 'Housing' },
      { type: 'national' },
    ],
  );
});

test('ranks regional news above national news', () => {
  assert.equal(
    rankArticles(CHESS, buildArticle('fair', 'Fair opens', { section: 'regional' }))[0].id,
    'fair',
  );
});

test('ranks the newer of two equally relevant stories first', () => {
  const older = buildArticle('older', 'Fair opens', { published_at: '2027-03-08T12:00:00.000Z' });
  assert.deepEqual(listIds(rankArticles(older, CHESS)), ['chess', 'older']);
});

test('shows one story from two outlets once', () => {
  assert.deepEqual(
    rankArticles(BUS, BUS_COVERAGE).map(({ otherOutletCount }) => otherOutletCount),
    [1],
  );
});

test('keeps one outlet’s daily series apart', () => {
  const reports = ['Monday', 'Tuesday'].map((day) =>
    buildArticle(day, `County police and fire report for ${day}`, { source: 'Courier' }),
  );
  assert.equal(rankArticles(...reports).length, 2);
});

test('keeps stories apart whose titles differ in their numbers', () => {
  const crashes = ['4', '35'].map((route) =>
    buildArticle(route, `Driver hurt in crash on Route ${route}`),
  );
  assert.equal(rankArticles(...crashes).length, 2);
});

test('matches an English topic in a Spanish story', () => {
  const [{ reason }] = rankArticles(buildArticle('rent', 'Inquilinos piden frenar los desalojos'));
  assert.deepEqual(reason, { type: 'topic', label: 'Housing' });
});

test('matches no topic on one related term outside the title', () => {
  const [{ topics }] = rankArticles({ ...CHESS, text: 'The winner practices in her apartment.' });
  assert.deepEqual(topics, []);
});

test('relates two stories on one of the user’s topics', () => {
  const zoning = buildArticle('zoning', 'Zoning vote delayed');
  const { related } = findRelatedArticles(TENANTS, [TENANTS, zoning, CHESS], { profile, now });
  assert.deepEqual(related, [zoning]);
});

test('finds a story’s other coverage', () => {
  assert.deepEqual(findRelatedArticles(BUS, [BUS, BUS_COVERAGE, CHESS], { profile, now }), {
    coverage: [BUS_COVERAGE],
    related: [],
  });
});

test('leaves a muted source out of the feed', () => {
  const sources = [
    { id: 'bus', is_muted: true },
    { id: 'chess', is_muted: false },
  ];
  assert.deepEqual(selectFeedArticles([BUS, CHESS], sources), [CHESS]);
});

test('leaves a removed source out of the feed', () => {
  assert.deepEqual(selectFeedArticles([BUS, CHESS], [{ id: 'chess', is_muted: false }]), [CHESS]);
});

test('does not match a Spanish position by its articles and prepositions', () => {
  const [story] = rankStories([buildArticle('chess', 'Premios para los campeones de ajedrez')], {
    profile,
    positions: [{ title: 'Vivienda para los vecinos', text: '' }],
    now,
  });
  assert.equal(story.reason.type, 'national');
});

test('searches without case or accents', () => {
  assert.deepEqual(
    listIds(filterStories(rankArticles(BUS, TENANTS), { topic: null, query: 'CAFE ' })),
    ['tenants'],
  );
});

const listSuggestedIds = (options) =>
  suggestTopics({
    stories: [],
    drafts: [],
    events: [],
    positions: [],
    scope: 'campaign',
    now,
    ...options,
  }).map(({ subject }) => subject.id);

test('does not suggest a story after a draft about any of its articles', () => {
  const stories = rankArticles(BUS, BUS_COVERAGE, TENANTS);
  assert.deepEqual(listSuggestedIds({ stories, drafts: [{ source_article_id: 'coverage' }] }), [
    'tenants',
  ]);
});

test('does not suggest a story that a recent draft covers in its own words', () => {
  const draft = {
    idea: 'Stop the spring budget cuts to the Route 12 night bus',
    body: '',
    updated_at: now.toISOString(),
  };
  assert.deepEqual(listSuggestedIds({ stories: rankArticles(BUS), drafts: [draft] }), []);
});

test('suggests the scope’s coming events and the positions when there is no news', () => {
  const events = [
    { id: 'past', scope: 'campaign', starts_at: '2027-03-01T12:00:00.000Z' },
    { id: 'coming', scope: 'campaign', starts_at: '2027-03-12T12:00:00.000Z' },
    { id: 'official', scope: 'official', starts_at: '2027-03-12T12:00:00.000Z' },
  ];
  assert.deepEqual(listSuggestedIds({ events, positions }), ['coming', 'position']);
});
