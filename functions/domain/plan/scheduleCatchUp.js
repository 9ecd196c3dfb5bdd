import { addCalendarDays, countDaysBetween } from '../time.js';

export const MIN_OVERDUE_STEP_COUNT = 4;
const MAX_DAYS_PER_STEP = 2;

/**
 * Returns `[{ step, dueDate }]` for the overdue steps, scheduled from `today`, and for the later steps
 * that must move to stay in order. A step that depends on a key date is never moved.
 */
export function scheduleCatchUp({ steps, today, electionDate }) {
  const movableSteps = steps.filter(
    ({ status, dueDate, hasKeyDate }) =>
      status === 'open' && dueDate <= electionDate && !hasKeyDate,
  );
  const overdueCount = movableSteps.filter(({ dueDate }) => dueDate < today).length;
  if (overdueCount < MIN_OVERDUE_STEP_COUNT || electionDate <= today) return [];
  const daysPerStep = Math.min(
    MAX_DAYS_PER_STEP,
    countDaysBetween(today, electionDate) / movableSteps.length,
  );
  return movableSteps
    .map((step, index) => ({
      step,
      dueDate: addCalendarDays(today, Math.floor(index * daysPerStep)),
    }))
    .filter(({ step, dueDate }) => dueDate > step.dueDate);
}
