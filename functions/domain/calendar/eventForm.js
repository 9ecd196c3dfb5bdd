// The editor works in local dates and times; records hold instants.

import { pick, pickBy } from 'es-toolkit/object';
import { addCalendarDays, countDaysBetween, getCalendarDate, HOUR_MS } from '../time.js';
import { buildAllDayTimes, convertToInstant, getClockTime, getEventDates } from './eventTimes.js';
import { listOccurrenceDates } from './repeats.js';

const DETAIL_NAMES = [
  'scope',
  'title',
  'type',
  'location',
  'is_public',
  'draft_id',
  'campaign_id',
  'plan_step_id',
];
const SCHEDULE_NAMES = ['is_all_day', 'start_date', 'start_time', 'end_date', 'end_time'];
const DEFAULT_CLOCK_TIMES = { start_time: '18:00', end_time: '19:00' };

/** Once today's default start has passed, a new event starts at the next full hour. */
function getDefaultSchedule({ timeZone, now, defaultDate }) {
  const today = getCalendarDate(now, timeZone);
  const date = defaultDate ?? today;
  const schedule = { start_date: date, end_date: date, ...DEFAULT_CLOCK_TIMES };
  if (date !== today || getClockTime(now, timeZone) < schedule.start_time) return schedule;
  const nextHourMs = now.getTime() + HOUR_MS;
  const start = {
    start_date: getCalendarDate(nextHourMs, timeZone),
    start_time: `${getClockTime(nextHourMs, timeZone).slice(0, 2)}:00`,
  };
  return { ...start, ...computeMovedEnd(schedule, start) };
}

function getSchedule(event, timeZone) {
  const { firstDate, lastDate } = getEventDates(event, timeZone);
  if (event.is_all_day)
    return { start_date: firstDate, end_date: lastDate, ...DEFAULT_CLOCK_TIMES };
  const endsAt = event.ends_at ?? event.starts_at;
  return {
    start_date: firstDate,
    start_time: getClockTime(event.starts_at, timeZone),
    end_date: getCalendarDate(endsAt, timeZone),
    end_time: getClockTime(endsAt, timeZone),
  };
}

/** `options` is `{ timeZone, now, defaultDate? }`; `defaultDate` serves an event without `starts_at`. */
export function buildEventForm(event, options) {
  return {
    ...pick(event, [...DETAIL_NAMES, 'is_all_day']),
    ...(event.starts_at === null
      ? getDefaultSchedule(options)
      : getSchedule(event, options.timeZone)),
    repeat: 'none',
    occurrence_count: '8',
  };
}

const parseLocalTime = (date, clockTime) => Date.parse(`${date}T${clockTime}Z`);

function getLocalDurationMs(form) {
  return (
    parseLocalTime(form.end_date, form.end_time) - parseLocalTime(form.start_date, form.start_time)
  );
}

export function isEndValid(form) {
  return form.is_all_day ? form.end_date >= form.start_date : getLocalDurationMs(form) > 0;
}

/** Returns the `end_date` and `end_time` that keep the duration when the start takes `changes`. */
export function computeMovedEnd(form, changes) {
  const { start_date, start_time } = { ...form, ...changes };
  const end = new Date(
    parseLocalTime(start_date, start_time) + getLocalDurationMs(form),
  ).toISOString();
  return { end_date: end.slice(0, 10), end_time: end.slice(11, 16) };
}

/** Each occurrence is converted from local time, so a clock change does not move it. */
function buildTimes(form, date, timeZone) {
  const endDate = addCalendarDays(date, countDaysBetween(form.start_date, form.end_date));
  if (form.is_all_day) return buildAllDayTimes(date, timeZone, endDate);
  const startsAt = convertToInstant(date, form.start_time, timeZone);
  const endsAt = convertToInstant(endDate, form.end_time, timeZone);
  // A start in the hour that the clocks skip moves forward, possibly past the end.
  const endAfterDuration = new Date(Date.parse(startsAt) + getLocalDurationMs(form)).toISOString();
  return {
    starts_at: startsAt,
    ends_at: endsAt > startsAt ? endsAt : endAfterDuration,
    is_all_day: false,
    time_zone: timeZone,
  };
}

function getDetails(form) {
  return { ...pick(form, DETAIL_NAMES), title: form.title.trim(), location: form.location.trim() };
}

/** Returns the values of one event or, for a repeat, of ordinary events that share `seriesId`. */
export function buildNewEvents(form, { timeZone, seriesId }) {
  const dates = listOccurrenceDates(form.start_date, form.repeat, Number(form.occurrence_count));
  return dates.map((date) => ({
    ...getDetails(form),
    ...buildTimes(form, date, timeZone),
    series_id: dates.length > 1 ? seriesId : null,
  }));
}

/**
 * Returns `{ id, ...changes }` for each of `events`. Only what differs from `initialForm` is
 * changed, so an occurrence keeps its own edits. A moved date moves each by as many days.
 */
export function buildEventChanges(events, { form, initialForm, timeZone }) {
  const details = pickBy(getDetails(form), (value, name) => value !== initialForm[name]);
  const isRescheduled = SCHEDULE_NAMES.some((name) => form[name] !== initialForm[name]);
  const dayShift = countDaysBetween(initialForm.start_date, form.start_date);
  return events.map((event) => {
    const date = addCalendarDays(getEventDates(event, timeZone).firstDate, dayShift);
    return { id: event.id, ...details, ...(isRescheduled && buildTimes(form, date, timeZone)) };
  });
}

export function listLaterOccurrences(events, { series_id, starts_at }) {
  if (series_id === null) return [];
  return events.filter((event) => event.series_id === series_id && event.starts_at > starts_at);
}
