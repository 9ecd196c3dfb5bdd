import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { KEY_DATE_FIELDS, PLANS } from '../../../functions/domain/plan/collections.js';
import { scheduleSteps } from '../../../functions/domain/plan/schedulePlan.js';
import { PHASES, STEP_TEMPLATES } from '../../../functions/domain/plan/stepTemplates.js';
import { addCalendarDays, countDaysBetween } from '../../../functions/domain/time.js';

const TODAY = '2027-01-07';
const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 1000 };

function scheduleFromToday(runwayDayCount, planValues) {
  const plan = { ...PLANS.defaults, start_date: TODAY, ...planValues };
  return scheduleSteps(plan, addCalendarDays(TODAY, runwayDayCount));
}

const findDueDate = (steps, key) => steps.find((step) => step.key === key)?.dueDate;
const isAscending = (values) =>
  values.every((value, index) => index === 0 || values[index - 1] <= value);

const dayCountArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 30 }),
  fc.integer({ min: 0, max: 3660 }),
);
const keyOffsetArbitrary = fc.option(dayCountArbitrary.map((dayCount) => dayCount - 10));
const newPlanArbitrary = fc
  .record({
    todayOffset: fc.integer({ min: 0, max: 3000 }),
    runwayDayCount: dayCountArbitrary,
    isRunoff: fc.boolean(),
    keyOffsets: fc.tuple(...KEY_DATE_FIELDS.map(() => keyOffsetArbitrary)),
  })
  .map(({ todayOffset, runwayDayCount, isRunoff, keyOffsets }) => {
    const today = addCalendarDays(TODAY, todayOffset);
    const electionDate = addCalendarDays(today, runwayDayCount);
    const keyDates = keyOffsets.map((offset, index) => [
      KEY_DATE_FIELDS[index],
      offset === null ? null : addCalendarDays(today, offset),
    ]);
    const plan = { start_date: today, is_runoff: isRunoff, ...Object.fromEntries(keyDates) };
    return { today, electionDate, steps: scheduleSteps(plan, electionDate) };
  });

const assertForEveryNewPlan = (predicate) =>
  fc.assert(fc.property(newPlanArbitrary, predicate), PROPERTY_OPTIONS);

test('orders the steps of any new plan by date and by phase', () => {
  assertForEveryNewPlan(
    ({ steps }) =>
      isAscending(steps.map(({ dueDate }) => dueDate)) &&
      isAscending(steps.map(({ phaseId }) => PHASES.indexOf(phaseId))),
  );
});

test('schedules no step of any new plan before today', () => {
  assertForEveryNewPlan(({ steps, today }) => steps.every(({ dueDate }) => dueDate >= today));
});

test('schedules exactly the after_vote steps past election day', () => {
  assertForEveryNewPlan(({ steps, electionDate }) =>
    steps.every(({ dueDate, phaseId }) =>
      phaseId === 'after_vote' ? dueDate > electionDate : dueDate <= electionDate,
    ),
  );
});

test('keeps the template order for any runway', () => {
  const templateIds = Object.values(STEP_TEMPLATES).flatMap(Object.keys);
  const keepsOrder = (runwayDayCount) => {
    const indexes = scheduleFromToday(runwayDayCount).map(({ key }) => templateIds.indexOf(key));
    return isAscending(indexes.filter((index) => index >= 0));
  };
  fc.assert(fc.property(dayCountArbitrary, keepsOrder), PROPERTY_OPTIONS);
});

test('fits at least 30 steps into a two-week runway', () => {
  assert.ok(scheduleFromToday(14).length >= 30);
});

test('leaves no gap over 30 days in a two-year runway', () => {
  const dates = [TODAY, ...scheduleFromToday(730).map(({ dueDate }) => dueDate)];
  const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
  assert.ok(Math.max(...gaps) <= 30);
});

test('puts the election_day step on election day', () => {
  assert.equal(findDueDate(scheduleFromToday(100), 'election_day'), '2027-04-17');
});

test('has no registration step until the user enters the deadline', () => {
  assert.equal(findDueDate(scheduleFromToday(100), 'registration_reminder'), undefined);
});

test('schedules filing a week before the entered deadline', () => {
  const steps = scheduleFromToday(200, { filing_date: '2027-03-20' });
  assert.equal(findDueDate(steps, 'file_papers'), '2027-03-13');
});

test('starts a runoff at the persuade phase', () => {
  assert.equal(scheduleFromToday(28, { is_runoff: true })[0].phaseId, 'persuade');
});
