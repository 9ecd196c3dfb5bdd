import { addCalendarDays, countDaysBetween } from '../time.js';

export const MIN_OVERDUE_STEP_COUNT = 4;
const DAYS_PER_STEP = 2;

/**
 * Returns `[{ step, dueDate }]`, which distributes the overdue steps in order from `today` over at
 * most half of the days left. A step that depends on a key date is never moved.
 */
export function scheduleCatchUp({ steps, today, electionDate }) {
  const overdueSteps = steps.filter(
    ({ status, dueDate, hasKeyDate }) => status === 'open' && dueDate < today && !hasKeyDate,
  );
  if (overdueSteps.length < MIN_OVERDUE_STEP_COUNT || electionDate <= today) return [];
  const dayCount = Math.min(
    overdueSteps.length * DAYS_PER_STEP,
    countDaysBetween(today, electionDate) / 2,
  );
  return overdueSteps.map((step, index) => ({
    step,
    dueDate: addCalendarDays(today, Math.floor((dayCount * index) / overdueSteps.length)),
  }));
}
