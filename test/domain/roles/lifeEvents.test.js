import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import {
  getPlanStage,
  isWrappingUp,
  listKeyDates,
} from '../../../functions/domain/plan/currentPlan.js';
import {
  buildLifeEventChanges,
  getLifeEventDefaults,
  listLifeEvents,
} from '../../../functions/domain/roles/lifeEvents.js';

const POSITIONS = [
  { id: 'bus', title: 'Night bus', text: 'Keep it.' },
  { id: 'park', title: 'Park', text: '', status: 'delivered' },
];
const AFTER_PRIMARY = { today: '2027-03-03', plan: { primary_date: '2027-03-02' } };

function buildState({ role = 'candidate', today = '2027-05-05', plan } = {}) {
  return {
    profile: {
      role,
      office: 'Mayor',
      election_date: '2027-05-04',
      term_start_date: null,
      term_end_date: null,
    },
    page: { scope: null, positions: POSITIONS },
    plan: { ...PLANS.defaults, id: 'round-1', start_date: '2027-01-07', ...plan },
    now: new Date(`${today}T12:00:00Z`),
    today,
  };
}

for (const [description, options, expectedStage] of [
  ['on election day', { today: '2027-05-04' }, 'running'],
  ['the day after the election', {}, 'awaiting_result'],
  ['the day after a primary', AFTER_PRIMARY, 'awaiting_result'],
  [
    'after a primary from before the plan',
    { today: '2027-03-03', plan: { primary_date: '2026-12-01' } },
    'running',
  ],
  ['after a loss', { plan: { result: 'lost' } }, 'finished'],
  ['for an official', { role: 'official' }, 'none'],
]) {
  test(`the stage ${description} is ${expectedStage}`, () => {
    assert.equal(getPlanStage(buildState(options)), expectedStage);
  });
}

for (const [description, options, expectedTypes] of [
  ['a candidate before the vote', { today: '2027-05-03' }, []],
  ['a candidate on election night', { today: '2027-05-04' }, ['won', 'advanced', 'lost']],
  ['a candidate who lost', { plan: { result: 'lost' } }, ['run_again']],
  ['an official', { role: 'official' }, ['run_again', 'leave_office']],
]) {
  test(`lists the life events of ${description}`, () => {
    assert.deepEqual(listLifeEvents(buildState(options)), expectedTypes);
  });
}

test('winning makes positions commitments and keeps existing statuses', () => {
  const { page } = buildLifeEventChanges('won', buildState(), {});
  assert.deepEqual(page.positions, [{ ...POSITIONS[0], status: 'planned' }, POSITIONS[1]]);
});

test('a re-elected incumbent is not asked for a first day in office', () => {
  assert.deepEqual(Object.keys(getLifeEventDefaults('won', buildState({ role: 'both' }))), [
    'office',
    'term_end_date',
  ]);
});

test('advancing closes the round and starts a runoff today', () => {
  const { plans } = buildLifeEventChanges('advanced', buildState(), {
    election_date: '2027-06-01',
  });
  assert.deepEqual(plans, [
    { id: 'round-1', round: 1, result: 'advanced', result_date: '2027-05-04' },
    {
      id: 'round-2',
      round: 2,
      is_runoff: true,
      start_date: '2027-05-05',
      started_at: '2027-05-05T12:00:00.000Z',
    },
  ]);
});

test('advancing keeps only the key dates that are still ahead', () => {
  const plan = { primary_date: '2027-03-02', early_voting_date: '2027-04-20' };
  const { plans } = buildLifeEventChanges('advanced', buildState({ ...AFTER_PRIMARY, plan }), {});
  assert.deepEqual(listKeyDates(plans[1]), [{ name: 'early_voting_date', date: '2027-04-20' }]);
});

for (const result of ['won', 'lost']) {
  test(`a race that is ${result} in the primary ends on its date`, () => {
    assert.deepEqual(buildLifeEventChanges(result, buildState(AFTER_PRIMARY), {}).profile, {
      election_date: '2027-03-02',
    });
  });
}

for (const [today, expected] of [
  ['2027-06-03', true],
  ['2027-06-04', false],
]) {
  test(`isWrappingUp is ${expected} on ${today} after a win on 2027-05-04`, () => {
    const plan = { result: 'won', result_date: '2027-05-04' };
    assert.equal(isWrappingUp(buildState({ role: 'official', today, plan })), expected);
  });
}

test('an incumbent who loses stays an official', () => {
  assert.equal(buildLifeEventChanges('lost', buildState({ role: 'both' }), {}).role, 'official');
});

test("running again keeps an official's page official", () => {
  assert.deepEqual(buildLifeEventChanges('run_again', buildState({ role: 'official' }), {}).page, {
    scope: 'official',
  });
});

test('rejects a life event that the role does not have', () => {
  assert.throws(() => buildLifeEventChanges('leave_office', buildState(), {}), RangeError);
});
