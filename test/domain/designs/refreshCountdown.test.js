import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLayer, upsertLayer } from '../../../functions/domain/designs/layers.js';
import { refreshCountdown } from '../../../functions/domain/designs/refreshCountdown.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { buildDesign, now, profile as sampleProfile } from './support.js';

// Ten days after `now`.
const profile = { ...sampleProfile, election_date: '2027-03-28' };
const countdown = buildDesign('countdown', { profile });

function refreshAfterDays(dayCount, design = countdown) {
  const laterDate = new Date(now.getTime() + dayCount * DAY_MS);
  return refreshCountdown(design, { profile, page: PUBLIC_PAGE.defaults, now: laterDate });
}

test('a countdown made today is unchanged', () => {
  assert.equal(refreshAfterDays(0), null);
});

test('an older countdown gets today’s count', () => {
  const layers = refreshAfterDays(9);
  assert.deepEqual(
    ['number', 'headline'].map((id) => getLayer({ layers }, id).text),
    ['1', 'day until election day'],
  );
});

test('a countdown with the user’s own words is unchanged', () => {
  const layers = upsertLayer(countdown, 'headline', { text: 'days left to register' });
  assert.equal(refreshAfterDays(3, { ...countdown, layers }), null);
});

test('a countdown is unchanged after election day', () => {
  assert.equal(refreshAfterDays(11), null);
});
