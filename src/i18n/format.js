// Dates and numbers in the device's locale.

import { memoize } from 'es-toolkit/function';

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
};

const numberFormatter = new Intl.NumberFormat();
const getDateFormatter = memoize(
  ({ style, timeZone }) => new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone }),
  { getCacheKey: ({ style, timeZone }) => `${style} ${timeZone}` },
);

export function formatNumber(value) {
  return numberFormatter.format(value);
}

/** Formats a Date or an ISO string. Without `timeZone` the device's is used. */
export function formatInstant(instant, style, timeZone) {
  return getDateFormatter({ style, timeZone }).format(new Date(instant));
}

/** Formats 'YYYY-MM-DD', which is the same day in every time zone. */
export function formatCalendarDate(calendarDate, style = 'long') {
  return formatInstant(calendarDate, style, 'UTC');
}

/** Formats 'HH:mm'. */
export function formatClockTime(clockTime) {
  return formatInstant(`1970-01-01T${clockTime}:00Z`, 'time', 'UTC');
}

/** Returns "1 draft" or "2,000 drafts". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
