// Conversions between instants and local times. They use only the Intl options that Hermes
// implements; time-zone libraries need `timeZoneName: 'longOffset'` or a polyfill there.

import { memoize } from 'es-toolkit/function';
import { addCalendarDays, DAY_MS, getCalendarDate } from '../time.js';

const getClockFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the local time of `instant` in `timeZone` as 'HH:mm'. */
export function getClockTime(instant, timeZone) {
  return getClockFormatter(timeZone).format(new Date(instant));
}

const parseAsUtc = (date, clockTime) => Date.parse(`${date}T${clockTime}:00Z`);

function getOffsetMs(timeMs, timeZone) {
  return parseAsUtc(getCalendarDate(timeMs, timeZone), getClockTime(timeMs, timeZone)) - timeMs;
}

/**
 * Returns the ISO instant of a local time. As in RFC 5545, a time that occurs twice means the
 * first, and a time that the clocks skip moves forward by the gap.
 */
export function convertToInstant(date, clockTime, timeZone) {
  const localMs = parseAsUtc(date, clockTime);
  const candidates = [-DAY_MS, DAY_MS].map(
    (shiftMs) => localMs - getOffsetMs(localMs + shiftMs, timeZone),
  );
  const exactMs = candidates.find((timeMs) => timeMs + getOffsetMs(timeMs, timeZone) === localMs);
  return new Date(exactMs ?? candidates[0]).toISOString();
}

/** Returns the EVENTS fields of an all-day event from `date` to `lastDate` inclusive. */
export function buildAllDayTimes(date, timeZone, lastDate = date) {
  return {
    starts_at: convertToInstant(date, '00:00', timeZone),
    ends_at: convertToInstant(addCalendarDays(lastDate, 1), '00:00', timeZone),
    is_all_day: true,
    time_zone: timeZone,
  };
}

/** Returns the inclusive dates of `event` in `timeZone`. An all-day event keeps its own dates. */
export function getEventDates(event, timeZone) {
  const displayZone = event.is_all_day ? event.time_zone : timeZone;
  const startMs = Date.parse(event.starts_at);
  const lastMs = Math.max(startMs, Date.parse(event.ends_at ?? event.starts_at) - 1);
  return {
    firstDate: getCalendarDate(startMs, displayZone),
    lastDate: getCalendarDate(lastMs, displayZone),
  };
}

/** Orders one day's events: all-day ones first, then by start. */
export function compareEvents(first, second) {
  return (
    Number(second.is_all_day) - Number(first.is_all_day) ||
    Date.parse(first.starts_at) - Date.parse(second.starts_at)
  );
}

/** Returns the events that touch the dates from `firstDate` to `lastDate` inclusive, unordered. */
export function listEventsInRange(events, { firstDate, lastDate }, timeZone) {
  // No offset reaches a day, so comparing strings rules out most events without calling Intl.
  const lowerBound = addCalendarDays(firstDate, -1);
  const upperBound = addCalendarDays(lastDate, 2);
  return events
    .filter(
      ({ starts_at, ends_at }) => starts_at < upperBound && (ends_at ?? starts_at) > lowerBound,
    )
    .filter((event) => {
      const dates = getEventDates(event, timeZone);
      return dates.firstDate <= lastDate && dates.lastDate >= firstDate;
    });
}

export function listEventsOnDate(events, date, timeZone) {
  return listEventsInRange(events, { firstDate: date, lastDate: date }, timeZone).sort(
    compareEvents,
  );
}
