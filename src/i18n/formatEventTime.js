import { getEventDates } from '../../functions/domain/calendar/eventTimes.js';
import { formatCalendarDate, formatInstant } from './format.js';
import { strings } from './strings.js';

/** Returns "6:30 PM", "All day" or "Mar 5 – Mar 7", for use under a heading that gives the day. */
export function formatEventTime(event, timeZone) {
  const { firstDate, lastDate } = getEventDates(event, timeZone);
  const [firstDay, lastDay] = [firstDate, lastDate].map((date) =>
    formatCalendarDate(date, 'short'),
  );
  if (event.is_all_day)
    return firstDate === lastDate ? strings.calendar.allDay : `${firstDay} – ${lastDay}`;
  if (firstDate === lastDate) return formatInstant(event.starts_at, 'time', timeZone);
  return [event.starts_at, event.ends_at]
    .map((instant) => formatInstant(instant, 'dateTime', timeZone))
    .join(' – ');
}

/** Returns "Town hall, Thursday, March 18, 6:30 PM, Eastside Library". */
export function describeEvent(event, timeZone) {
  return [
    event.title,
    formatCalendarDate(getEventDates(event, timeZone).firstDate, 'weekday'),
    !event.is_all_day && formatInstant(event.starts_at, 'time', timeZone),
    event.location,
  ]
    .filter(Boolean)
    .join(', ');
}
