import { range } from 'es-toolkit/math';
import { addCalendarDays } from '../time.js';

export const MAX_OCCURRENCE_COUNT = 52;
const DAYS_PER_WEEK = 7;

const getDayOfMonth = (date) => Number(date.slice(8));
const getWeekday = (date) => new Date(date).getUTCDay();

/** Returns the first and last dates of the month that is `monthOffset` months after `date`'s. */
export function getMonthRange(date, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  const formatDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);
  return {
    firstDate: formatDate(Date.UTC(year, month - 1 + monthOffset, 1)),
    lastDate: formatDate(Date.UTC(year, month + monthOffset, 0)),
  };
}

/** Returns 0 for the first Saturday of a month, 1 for the second, and so on. */
export function getWeekIndex(date) {
  return Math.floor((getDayOfMonth(date) - 1) / DAYS_PER_WEEK);
}

function listMonthDates(date, monthOffset) {
  const { firstDate, lastDate } = getMonthRange(date, monthOffset);
  return range(getDayOfMonth(lastDate)).map((index) => addCalendarDays(firstDate, index));
}

function listSameWeekdays(date, monthOffset) {
  return listMonthDates(date, monthOffset).filter(
    (other) => getWeekday(other) === getWeekday(date),
  );
}

// Each returns the date of occurrence `index`, where occurrence 0 is `date`.
const OCCURRENCE_RULES = {
  weekly: (date, index) => addCalendarDays(date, index * DAYS_PER_WEEK),
  biweekly: (date, index) => addCalendarDays(date, index * 2 * DAYS_PER_WEEK),
  // A month that is too short uses its last day, where RFC 5545 would skip the month.
  monthly_day: (date, index) => listMonthDates(date, index).slice(0, getDayOfMonth(date)).at(-1),
  monthly_weekday: (date, index) => listSameWeekdays(date, index)[getWeekIndex(date)],
  monthly_last_weekday: (date, index) => listSameWeekdays(date, index).at(-1),
};

/** Returns the repeats that can start on `date`. A fifth weekday repeats only as the last one. */
export function listRepeats(date) {
  return [
    'none',
    'weekly',
    'biweekly',
    'monthly_day',
    getWeekIndex(date) < 4 && 'monthly_weekday',
    listSameWeekdays(date, 0).at(-1) === date && 'monthly_last_weekday',
  ].filter(Boolean);
}

export function isValidOccurrenceCount(count) {
  return Number.isInteger(count) && count >= 2 && count <= MAX_OCCURRENCE_COUNT;
}

export function listOccurrenceDates(date, repeat, occurrenceCount) {
  if (repeat === 'none') return [date];
  if (!listRepeats(date).includes(repeat)) {
    throw new RangeError(`repeat ${repeat} cannot start on ${date}`);
  }
  if (!isValidOccurrenceCount(occurrenceCount)) {
    throw new RangeError(
      `occurrenceCount must be 2 to ${MAX_OCCURRENCE_COUNT}, got ${occurrenceCount}`,
    );
  }
  return range(occurrenceCount).map((index) => OCCURRENCE_RULES[repeat](date, index));
}
