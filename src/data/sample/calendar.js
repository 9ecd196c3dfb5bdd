import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import {
  buildAllDayTimes,
  convertToInstant,
} from '../../../functions/domain/calendar/eventTimes.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { addCalendarDays, getCalendarDate } from '../../../functions/domain/time.js';

// `dayOffsets` with several entries is a series. An event without `hours` lasts all day.
const TOWN_HALL = {
  slug: 'town-hall',
  type: 'town_hall',
  title: 'Town hall on the night bus',
  location: 'Eastside Library',
  is_public: true,
  dayOffsets: [1],
  hours: ['18:30', '20:00'],
};

const EVENTS_BY_SCOPE = {
  campaign: [
    {
      slug: 'phone-bank',
      type: 'phone_bank',
      title: 'Volunteer phone bank',
      location: 'Mill Street Café',
      dayOffsets: [0],
      hours: ['19:30', '21:00'],
    },
    {
      slug: 'canvass',
      type: 'canvass',
      title: 'Knock doors with us',
      location: 'Elm Street Park',
      is_public: true,
      dayOffsets: [-5, 9, 23, 37],
      hours: ['10:00', '13:00'],
    },
    {
      slug: 'forum',
      type: 'debate',
      title: 'Candidate forum',
      location: 'Riverton High School',
      is_public: true,
      dayOffsets: [33],
      hours: ['19:00', '20:30'],
    },
    { slug: 'mailer', type: 'deadline', title: 'Mailer goes to the printer', dayOffsets: [32] },
  ],
  official: [
    {
      slug: 'committee',
      type: 'committee',
      title: 'Transit committee',
      location: 'City Hall, Room 2',
      dayOffsets: [-1],
      hours: ['16:00', '17:30'],
    },
    {
      slug: 'council',
      type: 'public_meeting',
      title: 'City council meeting',
      location: 'City Hall',
      is_public: true,
      dayOffsets: [0, 14, 28],
      hours: ['17:30', '19:30'],
    },
    {
      slug: 'office-hours',
      type: 'office_hours',
      title: 'Open office hours',
      location: 'Riverside Community Center',
      is_public: true,
      dayOffsets: [5, 19],
      hours: ['10:00', '12:00'],
    },
    { slug: 'bridge', type: 'site_visit', title: 'Mill Road bridge inspection', dayOffsets: [8] },
  ],
};

function buildOccurrences({ slug, dayOffsets, hours, ...values }, { today, timeZone }) {
  const id = `sample-event-${slug}`;
  const isSeries = dayOffsets.length > 1;
  return dayOffsets.map((dayOffset, index) => {
    const date = addCalendarDays(today, dayOffset);
    const times = hours
      ? {
          starts_at: convertToInstant(date, hours[0], timeZone),
          ends_at: convertToInstant(date, hours[1], timeZone),
          time_zone: timeZone,
        }
      : buildAllDayTimes(date, timeZone);
    return {
      ...values,
      ...times,
      id: isSeries ? `${id}-${index}` : id,
      series_id: isSeries ? id : null,
    };
  });
}

export function buildCalendarSamples({ profile, now }) {
  const timeZone = profile.time_zone;
  const today = getCalendarDate(now, timeZone);
  const { scopes } = ROLE_TABLE[profile.role];
  const records = [
    { ...TOWN_HALL, scope: scopes[0] },
    ...scopes.flatMap((scope) => EVENTS_BY_SCOPE[scope].map((event) => ({ ...event, scope }))),
  ].flatMap((event) => buildOccurrences(event, { today, timeZone }));
  return [{ collection: EVENTS, records }];
}
