// The calendar shows events and scheduled campaigns as entries with an event's time fields.

import { addCalendarDays } from '../time.js';
import { compareEvents, getEventDates, listEventsInRange } from './eventTimes.js';

const LAST_AGENDA_DATE = '9998-12-31';

/** An entry for a campaign has `campaign`; every other entry is an event. */
export function buildCalendarEntries(events, campaigns) {
  const campaignEntries = campaigns
    .filter(({ status, scheduled_at }) => status !== 'draft' && scheduled_at)
    .map((campaign) => ({
      id: campaign.id,
      starts_at: campaign.scheduled_at,
      ends_at: null,
      is_all_day: false,
      campaign,
    }));
  return [...events, ...campaignEntries];
}

/** Returns `{ [date]: count }` within `range`. A multi-day entry counts on each of its days. */
export function countEntriesByDate(entries, range, timeZone) {
  const counts = {};
  for (const entry of listEventsInRange(entries, range, timeZone)) {
    const { firstDate, lastDate } = getEventDates(entry, timeZone);
    let date = firstDate < range.firstDate ? range.firstDate : firstDate;
    while (date <= lastDate && date <= range.lastDate) {
      counts[date] = (counts[date] ?? 0) + 1;
      date = addCalendarDays(date, 1);
    }
  }
  return counts;
}

/** Returns `[{ date, entries }]` from `today` on. An entry appears once, on its first such day. */
export function buildAgenda(entries, today, timeZone) {
  const entriesByDate = {};
  const range = { firstDate: today, lastDate: LAST_AGENDA_DATE };
  for (const entry of listEventsInRange(entries, range, timeZone).sort(compareEvents)) {
    const { firstDate } = getEventDates(entry, timeZone);
    const date = firstDate < today ? today : firstDate;
    entriesByDate[date] ??= [];
    entriesByDate[date].push(entry);
  }
  return Object.keys(entriesByDate)
    .sort()
    .map((date) => ({ date, entries: entriesByDate[date] }));
}
