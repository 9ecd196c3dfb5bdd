import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDiffExcerpt } from '../../../functions/domain/page/editor/diffExcerpt.js';
import {
  FIELD_GROUPS,
  listPageChanges,
} from '../../../functions/domain/page/editor/pageChanges.js';
import { runReviewChecks } from '../../../functions/domain/page/editor/reviewChecks.js';
import { buildPageSnapshot } from '../../../functions/domain/page/publication.js';

const now = new Date('2027-03-10T12:00:00Z');
const profile = { display_name: 'Dana Reyes', role: 'candidate' };
const buildSnapshot = (page, records) => buildPageSnapshot({ profile, page, now, ...records });
const summarizeChanges = (published, draft) =>
  listPageChanges(published, draft, now).map(({ field, type }) => `${field} ${type}`);
const buses = { id: 'buses', title: 'Buses', text: '' };
const rents = { id: 'rents', title: 'Rents', text: '' };

test('FIELD_GROUPS covers every published page field', () => {
  const publishedFields = Object.keys(buildSnapshot({}).page);
  assert.deepEqual(Object.values(FIELD_GROUPS).flat().sort(), publishedFields.sort());
});

const LIST_CASES = [
  ['added', [buses], [rents, buses]],
  ['removed', [buses, rents], [rents]],
  ['edited', [buses], [{ ...buses, text: 'Late ones.' }]],
  ['reordered', [buses, rents], [rents, buses]],
];
for (const [type, before, after] of LIST_CASES) {
  test(`reports exactly one "${type}" change`, () => {
    const changes = summarizeChanges(
      buildSnapshot({ positions: before }),
      buildSnapshot({ positions: after }),
    );
    assert.deepEqual(changes, [`positions ${type}`]);
  });
}

test('reports a changed brand kit and profile', () => {
  const draft = buildSnapshot(
    {},
    { brandKit: { font: 'lora' }, profile: { ...profile, office: 'Mayor' } },
  );
  assert.deepEqual(summarizeChanges(buildSnapshot({}), draft), [
    'brand_kit setting',
    'profile setting',
  ]);
});

test('an event that has ended since publication is no change', () => {
  const events = [{ id: 'e', title: 'Rally', is_public: true, starts_at: '2027-03-05T12:00:00Z' }];
  const published = buildSnapshot({}, { events, now: new Date('2027-03-01') });
  assert.deepEqual(summarizeChanges(published, buildSnapshot({}, { events })), []);
});

test('the diff marks a replaced word', () => {
  assert.deepEqual(buildDiffExcerpt('Safe, lower rents', 'Safe, fair rents'), [
    { type: 'unchanged', text: 'Safe, ' },
    { type: 'removed', text: 'lower' },
    { type: 'added', text: 'fair' },
    { type: 'unchanged', text: ' rents' },
  ]);
});

test('the diff keeps a replaced phrase together', () => {
  const parts = buildDiffExcerpt('For lower monthly rents now', 'For fair fixed prices now');
  assert.deepEqual(parts.slice(1, -1), [
    { type: 'removed', text: 'lower monthly rents' },
    { type: 'added', text: 'fair fixed prices' },
  ]);
});

test('the diff keeps a change in the middle of a long text in view', () => {
  const filler = 'word '.repeat(400);
  const parts = buildDiffExcerpt(`${filler}old ${filler}`, `${filler}new ${filler}`);
  assert.match(parts.map(({ text }) => text).join('|'), /^….{1,40}\|old\|new\|.{1,40}…$/);
});

test('the diff reports a wholly rewritten long text as one replacement', () => {
  const parts = buildDiffExcerpt('old '.repeat(1000), 'new '.repeat(1000));
  assert.deepEqual(
    parts.map(({ type }) => type),
    ['removed', 'added'],
  );
});

test('the review warns about a placeholder without blocking', () => {
  const checks = runReviewChecks(
    buildSnapshot({ positions: [{ ...buses, text: 'From [date].' }] }),
    now,
  );
  assert.deepEqual(checks.warnings[0], {
    code: 'placeholder',
    field: 'positions',
    itemId: 'buses',
    text: '[date]',
  });
  assert.deepEqual(checks.blockers, []);
});

test('the contacts check does not pass with an incomplete contact method', () => {
  const contacts = [{ id: 'c', type: 'email', value: 'dana@' }];
  assert.deepEqual(runReviewChecks(buildSnapshot({ contacts }), now).passed, [
    'disclaimer',
    'colors',
  ]);
});
