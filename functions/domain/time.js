// Instants are Dates in code and UTC ISO strings in records. Calendar dates are YYYY-MM-DD.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

function getDateFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns the calendar date of `instant` (a Date or an ISO string) in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  const [month, day, year] = getDateFormatter(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(calendarDate, dayCount) {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function isValidTimeZone(timeZone) {
  try {
    getDateFormatter(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}
