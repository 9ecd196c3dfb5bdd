import { convertToInstant, getClockTime } from '../calendar/eventTimes.js';
import { addCalendarDays, DAY_MS, getCalendarDate, HOUR_MS } from '../time.js';

export const DEFAULT_SMS_HOURS = { start: '09:00', end: '20:00' };
export const MAX_OVERDUE_MS = 6 * HOUR_MS;
export const MAX_SCHEDULE_AHEAD_MS = 366 * DAY_MS;

/** Returns the first Date, from `instant` on, at which `channel` may send. */
export function getEarliestSendTime(instant, { channel, timeZone, smsHours }) {
  if (channel !== 'sms') return instant;
  const clockTime = getClockTime(instant, timeZone);
  if (clockTime >= smsHours.start && clockTime < smsHours.end) return instant;
  const date = addCalendarDays(
    getCalendarDate(instant, timeZone),
    clockTime < smsHours.start ? 0 : 1,
  );
  return new Date(convertToInstant(date, smsHours.start, timeZone));
}

/** Returns the error code for an unusable `scheduledAt`, or null. */
export function findScheduleProblem(scheduledAt, now) {
  if (scheduledAt <= now) return 'schedule_in_past';
  return scheduledAt - now > MAX_SCHEDULE_AHEAD_MS ? 'schedule_too_far' : null;
}
