import { getClockTime, getEventDates } from '../calendar/eventTimes.js';
import { listKeyDates } from '../plan/currentPlan.js';

const dateFormatter = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  weekday: 'long',
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

/** Formats 'YYYY-MM-DD' with its weekday, which a model cannot work out reliably. */
export function formatFullDate(calendarDate) {
  return dateFormatter.format(new Date(calendarDate));
}

/** The facts of a linked event, as both the prompt and the fact check read them. */
export function describeEvent(event, timeZone) {
  const { firstDate, lastDate } = getEventDates(event, timeZone);
  const instants = event.is_all_day ? [] : [event.starts_at, event.ends_at].filter(Boolean);
  return [
    event.title,
    [...new Set([firstDate, lastDate])].map(formatFullDate).join(' to '),
    instants.map((instant) => getClockTime(instant, timeZone)).join(' to '),
    event.location,
  ]
    .filter(Boolean)
    .join('\n');
}

function listPageTexts(page) {
  return [
    page.headline,
    page.bio,
    page.priorities,
    page.disclaimer,
    page.donation_url,
    page.published_url,
    ...[...page.positions, ...page.actions].flatMap(({ title, text, date }) => [title, text, date]),
    ...page.contacts.map(({ value }) => value),
  ];
}

/** Returns the texts that may vouch for a claim. Writing samples are never among them. */
export function listFactSources({ profile, page, event, plan, today, brief }) {
  const { minutes, ...details } = brief.details ?? {};
  const keyDates = listKeyDates(plan).map(({ date }) => date);
  const dates = [today, profile.election_date, ...keyDates].filter(Boolean).map(formatFullDate);
  return [
    brief.idea,
    brief.source_text,
    ...Object.values(details),
    profile.display_name,
    profile.office,
    profile.region,
    profile.term_start_date,
    profile.term_end_date,
    ...dates,
    event && describeEvent(event, profile.time_zone),
    ...(page ? listPageTexts(page) : []),
  ].filter(Boolean);
}
