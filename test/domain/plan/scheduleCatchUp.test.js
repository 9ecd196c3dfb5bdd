import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MIN_OVERDUE_STEP_COUNT,
  scheduleCatchUp,
} from '../../../functions/domain/plan/scheduleCatchUp.js';

const OVERDUE_STEP = { status: 'open', dueDate: '2027-02-01' };

function listDueDates({
  step = OVERDUE_STEP,
  stepCount = MIN_OVERDUE_STEP_COUNT,
  electionDate = '2027-11-02',
} = {}) {
  const steps = Array(stepCount).fill(step);
  return scheduleCatchUp({ steps, today: '2027-03-01', electionDate }).map(
    ({ dueDate }) => dueDate,
  );
}

test('schedules an overdue step every other day from today', () => {
  assert.deepEqual(listDueDates(), ['2027-03-01', '2027-03-03', '2027-03-05', '2027-03-07']);
});

test('uses at most half of the days to the election', () => {
  assert.equal(listDueDates({ electionDate: '2027-03-05' }).at(-1), '2027-03-02');
});

test('moves nothing below MIN_OVERDUE_STEP_COUNT', () => {
  assert.deepEqual(listDueDates({ stepCount: MIN_OVERDUE_STEP_COUNT - 1 }), []);
});

test('never moves a step that depends on a key date', () => {
  assert.deepEqual(listDueDates({ step: { ...OVERDUE_STEP, hasKeyDate: true } }), []);
});

test('moves nothing on election day', () => {
  assert.deepEqual(listDueDates({ electionDate: '2027-03-01' }), []);
});
