import { memoize } from 'es-toolkit/function';

const getFormatter = memoize(
  (weekday) => new Intl.DateTimeFormat(undefined, { weekday, timeZone: 'UTC' }),
);

/** Formats the weekday of 'YYYY-MM-DD'. `width` is 'long', 'short' or 'narrow'. */
export function formatWeekday(calendarDate, width = 'long') {
  return getFormatter(width).format(new Date(calendarDate));
}
