import { buildAllDayTimes, convertToInstant } from '../calendar/eventTimes.js';
import { addCalendarDays } from '../time.js';

const getLaterDate = (first, second) => (first > second ? first : second);

/** Returns the EVENTS values that put `step` on the calendar. The event has never ended already. */
export function buildStepEvent({ id, dueDate, target }, { today, timeZone }) {
  const { eventType = 'other', startTime, endTime } = target ?? {};
  const values = { plan_step_id: id, type: eventType };
  if (!startTime) return { ...values, ...buildAllDayTimes(getLaterDate(dueDate, today), timeZone) };
  const date = getLaterDate(dueDate, addCalendarDays(today, 1));
  return {
    ...values,
    starts_at: convertToInstant(date, startTime, timeZone),
    ends_at: convertToInstant(date, endTime, timeZone),
    is_all_day: false,
    time_zone: timeZone,
  };
}
