// A month is 'YYYY-MM'.

import { sortBy } from 'es-toolkit/array';
import { isBlank } from '../text.js';
import { addCalendarDays } from '../time.js';

// A month's update is due from its 25th until the 10th of the next month.
const FIRST_DUE_DAY = 25;
const LAST_DUE_DAY = 10;

const getMonth = (calendarDate) => calendarDate.slice(0, 7);

/** Returns the month of `today` and the month before it. */
export function listRecentMonths(today) {
  return [getMonth(today), getMonth(addCalendarDays(`${getMonth(today)}-01`, -1))];
}

/** Returns the actions of `month` that have a title, oldest first. */
export function listActionsInMonth(page, month) {
  const actions = page.actions.filter(
    ({ date, title }) => date?.startsWith(month) && !isBlank(title),
  );
  return sortBy(actions, ['date']);
}

/** Returns the month whose update is due and not yet drafted, or null. */
export function findDueUpdateMonth({ page, drafts, today }) {
  const dayOfMonth = Number(today.slice(8));
  if (dayOfMonth > LAST_DUE_DAY && dayOfMonth < FIRST_DUE_DAY) return null;
  const [currentMonth, previousMonth] = listRecentMonths(today);
  const month = dayOfMonth >= FIRST_DUE_DAY ? currentMonth : previousMonth;
  // created_at is UTC, which east of Greenwich can still be the day before FIRST_DUE_DAY.
  const earliestDraftDate = `${month}-${FIRST_DUE_DAY - 1}`;
  const isDrafted = drafts.some(
    ({ purpose, created_at }) => purpose === 'monthly_update' && created_at >= earliestDraftDate,
  );
  return isDrafted || listActionsInMonth(page, month).length === 0 ? null : month;
}
