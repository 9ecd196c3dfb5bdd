import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStepEvent } from '../../../functions/domain/plan/buildStepEvent.js';
import { STEP_TEMPLATES } from '../../../functions/domain/plan/stepTemplates.js';

const OPTIONS = { today: '2027-03-01', timeZone: 'Europe/London' };
const { target } = STEP_TEMPLATES.build.house_party;

test('a meet and greet starts at 18:30 local time on its due date', () => {
  const event = buildStepEvent({ dueDate: '2027-03-28', target }, OPTIONS);
  assert.equal(event.starts_at, '2027-03-28T17:30:00.000Z');
});

test('an overdue timed event is offered for tomorrow', () => {
  const event = buildStepEvent({ dueDate: '2027-02-01', target }, OPTIONS);
  assert.equal(event.starts_at, '2027-03-02T18:30:00.000Z');
});

test('a step without a target takes the whole day', () => {
  assert.equal(buildStepEvent({ dueDate: '2027-03-05' }, OPTIONS).is_all_day, true);
});
