import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import {
  buildEventChanges,
  buildEventForm,
  buildNewEvents,
  computeMovedEnd,
} from '../../../functions/domain/calendar/eventForm.js';
import { listOccurrenceDates, listRepeats } from '../../../functions/domain/calendar/repeats.js';

const timeZone = 'Europe/London';
const buildForm = (values) => ({
  ...buildEventForm(EVENTS.defaults, { timeZone, now: new Date('2027-03-25T09:00:00Z') }),
  start_time: '18:30',
  end_time: '20:00',
  ...values,
});
const buildSeries = (count) =>
  buildNewEvents(buildForm({ repeat: 'weekly', occurrence_count: count }), {
    timeZone,
    seriesId: 'series',
  });

test('keeps a weekly 18:30 event at 18:30 across a clock change', () => {
  assert.deepEqual(
    buildSeries('2').map(({ starts_at }) => starts_at),
    ['2027-03-25T18:30:00.000Z', '2027-04-01T17:30:00.000Z'],
  );
});

test('creates 52 events that share a series_id', () => {
  assert.deepEqual(
    buildSeries('52').map(({ series_id }) => series_id),
    Array(52).fill('series'),
  );
});

test('rejects 53 occurrences', () => {
  assert.throws(() => buildSeries('53'), RangeError);
});

const MONTHLY_CASES = [
  ['the first Saturday', 'monthly_weekday', ['2027-11-06', '2027-12-04', '2028-01-01']],
  ['the last Friday', 'monthly_last_weekday', ['2027-02-26', '2027-03-26', '2027-04-30']],
  [
    'day 31, or the last day of a shorter month',
    'monthly_day',
    ['2027-01-31', '2027-02-28', '2027-03-31'],
  ],
];
for (const [description, repeat, expectedDates] of MONTHLY_CASES) {
  test(`repeats monthly on ${description}`, () => {
    assert.deepEqual(listOccurrenceDates(expectedDates[0], repeat, 3), expectedDates);
  });
}

test('offers a fifth Saturday only as the last Saturday', () => {
  assert.deepEqual(
    listRepeats('2027-01-30').filter((repeat) => repeat.endsWith('weekday')),
    ['monthly_last_weekday'],
  );
});

test('keeps the duration when the start moves', () => {
  assert.deepEqual(computeMovedEnd(buildForm(), { start_time: '23:00' }), {
    end_date: '2027-03-26',
    end_time: '00:30',
  });
});

test('ends an event after its start when the clocks skip the start', () => {
  const form = buildForm({
    start_date: '2027-03-28',
    end_date: '2027-03-28',
    start_time: '01:45',
    end_time: '02:15',
  });
  const [event] = buildNewEvents(form, { timeZone });
  assert.deepEqual(
    [event.starts_at, event.ends_at],
    ['2027-03-28T01:45:00.000Z', '2027-03-28T02:15:00.000Z'],
  );
});

test('changes only the edited field of each occurrence', () => {
  const events = buildSeries('2').map((event, id) => ({ ...event, id }));
  const changes = buildEventChanges(events, {
    initialForm: buildForm(),
    form: buildForm({ location: 'Hall' }),
    timeZone,
  });
  assert.deepEqual(changes, [
    { id: 0, location: 'Hall' },
    { id: 1, location: 'Hall' },
  ]);
});

test('moves each occurrence by the days that the edited one moved', () => {
  const form = buildForm({ start_date: '2027-03-26', end_date: '2027-03-26' });
  const changes = buildEventChanges(buildSeries('2'), { initialForm: buildForm(), form, timeZone });
  assert.deepEqual(
    changes.map(({ starts_at }) => starts_at),
    ['2027-03-26T18:30:00.000Z', '2027-04-02T17:30:00.000Z'],
  );
});
