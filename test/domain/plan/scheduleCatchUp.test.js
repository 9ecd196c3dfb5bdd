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

test('fits the steps before a near election day', () => {
  assert.equal(listDueDates({ electionDate: '2027-03-03' }).at(-1), '2027-03-02');
});

test('keeps an upcoming step after the overdue steps that precede it', () => {
  const upcomingStep = { status: 'open', dueDate: '2027-03-02' };
  const steps = [...Array(MIN_OVERDUE_STEP_COUNT).fill(OVERDUE_STEP), upcomingStep];
  const moves = scheduleCatchUp({ steps, today: '2027-03-01', electionDate: '2027-11-02' });
  assert.deepEqual(moves.at(-1), { step: upcomingStep, dueDate: '2027-03-09' });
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
