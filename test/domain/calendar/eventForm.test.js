import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { buildEventForm } from '../../../functions/domain/calendar/eventForm.js';
import { inferEventType } from '../../../functions/domain/calendar/inferEventType.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';

const DEFAULT_SCHEDULE_CASES = [
  ['10:00', undefined, '2027-03-04 18:00 to 2027-03-04 19:00'],
  ['20:30', undefined, '2027-03-04 21:00 to 2027-03-04 22:00'],
  ['22:30', '2027-03-04', '2027-03-04 23:00 to 2027-03-05 00:00'],
  ['23:30', '2027-03-04', '2027-03-05 00:00 to 2027-03-05 01:00'],
  ['20:30', '2027-03-01', '2027-03-01 18:00 to 2027-03-01 19:00'],
];
for (const [clockTime, defaultDate, expected] of DEFAULT_SCHEDULE_CASES) {
  test(`at ${clockTime} on 2027-03-04, a new event on ${defaultDate ?? 'no date'} runs from ${expected}`, () => {
    const now = new Date(`2027-03-04T${clockTime}-05:00`);
    const form = buildEventForm(EVENTS.defaults, {
      timeZone: 'America/New_York',
      defaultDate,
      now,
    });
    assert.equal(
      `${form.start_date} ${form.start_time} to ${form.end_date} ${form.end_time}`,
      expected,
    );
  });
}

const EVENT_TYPE_CASES = [
  ['official', 'Ward surgery', 'office_hours'],
  ['official', 'Town hall at the library', 'town_hall'],
  ['official', 'Planning committee at Morley Town Hall', 'committee'],
  ['official', 'Comisión de obras', 'committee'],
  ['campaign', 'Volunteer phone bank', 'phone_bank'],
  ['campaign', 'Outdoor movie', 'other'],
  ['official', 'Library fundraiser', 'other'],
];
for (const [scope, title, expected] of EVENT_TYPE_CASES) {
  test(`infers ${expected} from "${title}" in the ${scope} scope`, () => {
    assert.equal(inferEventType(title, SCOPE_TABLE[scope].eventTypes), expected);
  });
}
