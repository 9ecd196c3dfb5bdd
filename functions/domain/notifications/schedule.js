import { sortBy } from 'es-toolkit/array';
import { DAY_MS, HOUR_MS } from '../time.js';

const TIP_INTERVAL_MS = 7 * DAY_MS;
/** iOS keeps only the soonest 64 scheduled notifications. */
const MAX_SCHEDULED_REMINDERS = 50;
/** Added to `starts_at`: an hour before a timed event, and the morning of an all-day one. */
export const REMINDER_OFFSETS_MS = { timed: -HOUR_MS, allDay: 9 * HOUR_MS };

export function getNextTipTime(now) {
  return new Date(now.getTime() + TIP_INTERVAL_MS).toISOString();
}

export function getReminderOffsetMs(event) {
  return event.is_all_day ? REMINDER_OFFSETS_MS.allDay : REMINDER_OFFSETS_MS.timed;
}

/** Returns the next `{ event, remindAt }` pairs, soonest first. */
export function listUpcomingReminders(events, now) {
  const reminders = events
    .map((event) => ({
      event,
      remindAt: new Date(Date.parse(event.starts_at) + getReminderOffsetMs(event)),
    }))
    .filter(({ remindAt }) => remindAt > now);
  return sortBy(reminders, ['remindAt']).slice(0, MAX_SCHEDULED_REMINDERS);
}
