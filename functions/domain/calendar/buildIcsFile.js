import ICAL from 'ical.js';
import { addCalendarDays } from '../time.js';
import { getEventDates } from './eventTimes.js';

const formatDateTime = (instant) => `${new Date(instant).toISOString().slice(0, 19)}Z`;

/** Returns a jCal (RFC 7265) property. */
const createProperty = (name, type, value) => [name, {}, type, value];
// ical.js escapes a line feed but not a carriage return, which would end the property.
const createTextProperty = (name, text) =>
  createProperty(name, 'text', text.replace(/\r\n?/g, '\n'));

function buildTimeProperties(event) {
  if (event.is_all_day) {
    const { firstDate, lastDate } = getEventDates(event, event.time_zone);
    return [
      createProperty('dtstart', 'date', firstDate),
      createProperty('dtend', 'date', addCalendarDays(lastDate, 1)),
    ];
  }
  const start = createProperty('dtstart', 'date-time', formatDateTime(event.starts_at));
  if (!event.ends_at) return [start];
  return [start, createProperty('dtend', 'date-time', formatDateTime(event.ends_at))];
}

function buildEventComponent(event, now) {
  const properties = [
    createTextProperty('uid', `${event.id}@rostrum`),
    createProperty('dtstamp', 'date-time', formatDateTime(now)),
    ...buildTimeProperties(event),
    createTextProperty('summary', event.title),
    ...(event.location ? [createTextProperty('location', event.location)] : []),
  ];
  return ['vevent', properties, []];
}

/** Returns an iCalendar file. An event keeps its UID, so a second import makes no duplicate. */
export function buildIcsFile(events, now) {
  return ICAL.stringify([
    'vcalendar',
    [
      createTextProperty('version', '2.0'),
      createTextProperty('prodid', '-//Rostrum//Calendar//EN'),
    ],
    events.map((event) => buildEventComponent(event, now)),
  ]);
}
