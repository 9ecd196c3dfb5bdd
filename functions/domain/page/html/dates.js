const DATE_FORMATS = {
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  weekdayWithYear: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
};

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatters = new Map();

/** Formats an ISO instant in `timeZone`, or a calendar date when `timeZone` is omitted. */
export function formatPageDate(value, { locale, format, timeZone = 'UTC' }) {
  const key = `${locale} ${format} ${timeZone}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(locale, { ...DATE_FORMATS[format], timeZone }));
  }
  return formatters.get(key).format(new Date(value));
}

/** Formats a calendar date with its weekday, and with its year unless that is the current one. */
export function formatUpcomingDate(calendarDate, { locale, today }) {
  const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
  return formatPageDate(calendarDate, {
    locale,
    format: isCurrentYear ? 'weekday' : 'weekdayWithYear',
  });
}
