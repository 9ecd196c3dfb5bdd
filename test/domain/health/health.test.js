import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collectHealthInputs } from '../../../functions/domain/health/collectHealthInputs.js';
import { computeHealthScores } from '../../../functions/domain/health/computeHealthScores.js';
import { describeHealthSuggestion } from '../../../functions/domain/health/describeHealthSuggestion.js';
import {
  buildHealthTrend,
  listSurplusSnapshots,
  MAX_PAST_SNAPSHOT_COUNT,
} from '../../../functions/domain/health/healthTrend.js';
import { listHealthSuggestions } from '../../../functions/domain/health/listHealthSuggestions.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { addCalendarDays, DAY_MS } from '../../../functions/domain/time.js';
import { LINKS } from '../../../src/data/links.js';

const NOW = new Date('2027-03-01T12:00:00Z');
const FULL_SCORES = {
  message: 100,
  presence: 100,
  audience: 100,
  content: 100,
  calendar: 100,
  awareness: 100,
};
const MIXED_SCORES = { ...FULL_SCORES, audience: 43, content: 60, calendar: 25, awareness: 80 };

const getInstant = (dayOffset) => new Date(NOW.getTime() + dayOffset * DAY_MS).toISOString();

function computeScores({ page, ...records }) {
  const emptyAccount = { drafts: [], events: [], articles: [], consentedContactCount: 0, now: NOW };
  const inputs = collectHealthInputs({
    ...emptyAccount,
    page: { ...PUBLIC_PAGE.defaults, ...page },
    ...records,
  });
  return computeHealthScores(inputs).scores;
}

test('three positions alone make a total of 17', () => {
  assert.equal(computeHealthScores({ positionCount: 3 }).total, 17);
});

test('message counts the positions that are not blank', () => {
  const positions = [
    { title: 'Buses', text: '' },
    { title: '', text: 'Homes' },
    { title: ' ', text: '\n' },
  ];
  assert.equal(computeScores({ page: { positions } }).message, 67);
});

test('presence is 100 for a published page', () => {
  assert.equal(computeScores({ page: { status: 'published' } }).presence, 100);
});

test('audience is a fifth of the consented contacts, up to 100', () => {
  const scores = [215, 9000].map(
    (consentedContactCount) => computeScores({ consentedContactCount }).audience,
  );
  assert.deepEqual(scores, [43, 100]);
});

test('content counts only posts published in the last 14 days', () => {
  const drafts = [
    { kind: 'post', published_at: getInstant(-13.9) },
    { kind: 'post', published_at: getInstant(-14.1) },
    { kind: 'post', published_at: null },
    { kind: 'speech', published_at: getInstant(-1) },
  ];
  assert.equal(computeScores({ drafts }).content, 20);
});

test('calendar counts events that are under way or start within 30 days', () => {
  const events = [-2, -0.1, 29.9, 30.1].map((offset) => ({
    starts_at: getInstant(offset),
    ends_at: getInstant(offset + 0.5),
  }));
  assert.equal(computeScores({ events }).calendar, 50);
});

test('awareness counts articles opened in the last 7 days', () => {
  const articles = [getInstant(-6.9), getInstant(-7.1), null].map((opened_at) => ({ opened_at }));
  assert.equal(computeScores({ articles }).awareness, 10);
});

test('suggests the lowest two dimensions with the points that each gains', () => {
  const suggestions = listHealthSuggestions({ scores: MIXED_SCORES });
  assert.deepEqual(
    suggestions.map(({ dimension, missingCount, gain }) => [dimension, missingCount, gain]),
    [
      ['calendar', 3, 13],
      ['audience', 285, 10],
    ],
  );
});

test('suggests nothing at full marks', () => {
  assert.deepEqual(listHealthSuggestions({ scores: FULL_SCORES }), []);
});

test('every suggestion has a link in the linking table', () => {
  for (const scope of ['campaign', 'official']) {
    for (const dimension of Object.keys(FULL_SCORES)) {
      const [{ link }] = listHealthSuggestions({
        scores: { ...FULL_SCORES, [dimension]: 0 },
        scope,
      });
      assert.ok(LINKS[link.name], `${scope} ${dimension}`);
    }
  }
});

test('asks an official for commitments', () => {
  const [suggestion] = listHealthSuggestions({
    scores: { ...FULL_SCORES, message: 33 },
    scope: 'official',
  });
  assert.equal(
    describeHealthSuggestion(suggestion, 'official').summary,
    'Add 2 commitments to gain 11 points',
  );
});

test('the trend runs from the oldest snapshot of 30 days to the live total', () => {
  const snapshots = [
    { id: '2027-03-31', total: 1 },
    { id: '2027-03-11', total: 60 },
    { id: '2027-03-01', total: 57 },
    { id: '2027-02-28', total: 5 },
  ];
  assert.deepEqual(buildHealthTrend({ snapshots, total: 68, today: '2027-03-31' }), {
    points: [
      { dayIndex: 0, total: 57 },
      { dayIndex: 10, total: 60 },
      { dayIndex: 30, total: 68 },
    ],
    dayCount: 30,
    change: 11,
  });
});

test('only the snapshots beyond MAX_PAST_SNAPSHOT_COUNT are surplus, whatever their age', () => {
  const snapshots = Array.from({ length: MAX_PAST_SNAPSHOT_COUNT + 1 }, (_, index) => ({
    id: addCalendarDays('2027-01-01', index),
  }));
  assert.deepEqual(listSurplusSnapshots(snapshots, '2030-01-01'), [{ id: '2027-01-01' }]);
});
