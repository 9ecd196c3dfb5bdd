import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildIcsFile } from '../../../functions/domain/calendar/buildIcsFile.js';
import { buildAllDayTimes } from '../../../functions/domain/calendar/eventTimes.js';

const EVENT = {
  id: 'event-1',
  title: 'Town hall',
  starts_at: '2027-03-28T08:00:00.000Z',
  ends_at: '2027-03-28T09:00:00.000Z',
};

function listLines(changes, pattern) {
  const file = buildIcsFile([{ ...EVENT, ...changes }], new Date('2027-01-01'));
  return file.split(/\r\n|\r|\n/).filter((line) => pattern.test(line));
}

test('writes a timed event in UTC', () => {
  assert.deepEqual(listLines({}, /^DT(START|END)/), [
    'DTSTART:20270328T080000Z',
    'DTEND:20270328T090000Z',
  ]);
});

test('writes an all-day event as local dates with an exclusive end', () => {
  assert.deepEqual(
    listLines(buildAllDayTimes('2027-03-05', 'Pacific/Auckland'), /^DT(START|END)/),
    ['DTSTART;VALUE=DATE:20270305', 'DTEND;VALUE=DATE:20270306'],
  );
});

test('keeps a title with separators and line breaks in one property', () => {
  assert.deepEqual(listLines({ title: 'A, b; c\rURL:x' }, /^(SUMMARY|URL)/), [
    'SUMMARY:A\\, b\\; c\\nURL:x',
  ]);
});
