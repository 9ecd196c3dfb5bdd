import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  buildAgenda,
  buildCalendarEntries,
  countEntriesByDate,
} from '../../../functions/domain/calendar/calendarEntries.js';
import {
  buildAllDayTimes,
  convertToInstant,
  getClockTime,
  getEventDates,
} from '../../../functions/domain/calendar/eventTimes.js';
import { addCalendarDays, getCalendarDate } from '../../../functions/domain/time.js';

const LONDON = 'Europe/London';
const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };
const anyDate = fc.nat(1500).map((dayCount) => addCalendarDays('2027-01-01', dayCount));
const anyTimeZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

test('converts 09:00 on 28 March 2027 in London to 08:00 UTC', () => {
  assert.equal(convertToInstant('2027-03-28', '09:00', LONDON), '2027-03-28T08:00:00.000Z');
});

test('moves a time that the clocks skip forward', () => {
  assert.equal(getClockTime(convertToInstant('2027-03-28', '01:30', LONDON), LONDON), '02:30');
});

test('takes the first of a time that occurs twice', () => {
  assert.equal(convertToInstant('2027-10-31', '01:30', LONDON), '2027-10-31T00:30:00.000Z');
});

test('converts 18:30 there and back on any date in any time zone', () => {
  const property = fc.property(anyDate, anyTimeZone, (date, timeZone) => {
    const instant = convertToInstant(date, '18:30', timeZone);
    assert.deepEqual(
      [getCalendarDate(instant, timeZone), getClockTime(instant, timeZone)],
      [date, '18:30'],
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps an all-day event on its date for a viewer in any time zone', () => {
  const property = fc.property(anyDate, anyTimeZone, anyTimeZone, (date, eventZone, viewerZone) => {
    assert.deepEqual(getEventDates(buildAllDayTimes(date, eventZone), viewerZone), {
      firstDate: date,
      lastDate: date,
    });
  });
  fc.assert(property, {
    ...PROPERTY_OPTIONS,
    examples: [['2027-09-05', 'America/Santiago', 'Pacific/Auckland']],
  });
});

test('shows an event on the day the clocks change once', () => {
  assert.deepEqual(countEntriesByDate([buildAllDayTimes('2027-03-28', LONDON)], MARCH, LONDON), {
    '2027-03-28': 1,
  });
});

test('does not show an event that ends at midnight on the next day', () => {
  const event = { starts_at: '2027-03-05T22:00:00.000Z', ends_at: '2027-03-06T00:00:00.000Z' };
  assert.deepEqual(countEntriesByDate([event], MARCH, LONDON), { '2027-03-05': 1 });
});

test('marks each day of a multi-day event within the month', () => {
  const event = buildAllDayTimes('2027-02-27', LONDON, '2027-03-02');
  assert.deepEqual(countEntriesByDate([event], MARCH, LONDON), {
    '2027-03-01': 1,
    '2027-03-02': 1,
  });
});

test('lists an ongoing multi-day event once in the agenda, under today', () => {
  const event = buildAllDayTimes('2027-03-01', LONDON, '2027-03-09');
  assert.deepEqual(buildAgenda([event], '2027-03-04', LONDON), [
    { date: '2027-03-04', entries: [event] },
  ]);
});

test('puts scheduled campaigns on the calendar, but not drafts', () => {
  const scheduled_at = '2027-03-05T12:00:00.000Z';
  const campaigns = ['draft', 'scheduled'].map((status) => ({ id: status, status, scheduled_at }));
  assert.deepEqual(
    buildCalendarEntries([], campaigns).map(({ id }) => id),
    ['scheduled'],
  );
});
