import { minBy } from 'es-toolkit/array';
import { PUBLIC_PAGE } from '../page/collections.js';
import { parseContactMethod } from '../page/contactMethods.js';
import { getPageLocale } from '../page/locale.js';
import { describePage } from '../page/pageSummary.js';
import { getPageScope } from '../page/publication.js';
import { countDaysBetween, getCalendarDate } from '../time.js';
import { extractExcerpt } from './extractExcerpt.js';
import { splitName } from './splitName.js';

const OFFICE_HOURS_TITLE_PATTERN = /office hours|surgery|atenci[oó]n/i;
const LIST_MARKER_PATTERN = /^\s*(?:[-*•–]|\d+[.)])\s+/;

const isOfficeHours = ({ type, title }) =>
  type === 'office_hours' || OFFICE_HOURS_TITLE_PATTERN.test(title);

/** Returns the lines of the page's `priorities`, or none when it is a single paragraph. */
function listPriorityLines({ priorities }) {
  const lines = priorities
    .split('\n')
    .map((line) => extractExcerpt(line.replace(LIST_MARKER_PATTERN, '')))
    .filter((line) => line !== '' && !line.endsWith(':'));
  return lines.length > 1 ? lines : [];
}

/** Only public events fill a template unasked, because a private one may hold a home address. */
function findNextEvent(events, { scope, now }) {
  const candidates = events.filter(
    (event) => event.is_public && event.scope === scope && event.starts_at > now.toISOString(),
  );
  return minBy(candidates, (event) => Date.parse(event.starts_at)) ?? null;
}

function findContactLabel({ profile, page }, type) {
  const contact = page.contacts.find((method) => method.type === type);
  return (
    (contact && parseContactMethod(contact.value, { type, country: profile.country })?.label) ?? ''
  );
}

export const formatDisplayUrl = (url) => url.replace(/^https?:\/\/(www\.)?/, '');

/** Returns the live page's address, or null: a printed code must never lead to "not found". */
export const getPublishedUrl = (page) =>
  (page.status === 'published' && page.published_url) || null;

/** Office material must not promote a campaign page: its address, headline or contact methods. */
export function canPromotePage({ profile, page, scope }) {
  return scope === 'campaign' || getPageScope({ profile, page }) === 'official';
}

/**
 * Returns what templates are filled with. All of it comes from the user's own records.
 *
 * @param subject What "Make an image" started from: `{ source, title, text, event }`.
 */
export function collectDesignFacts({ profile, page, events, scope, subject = {}, now }) {
  const locale = getPageLocale({ profile, page });
  const today = getCalendarDate(now, profile.time_zone);
  const electionDate = profile.election_date >= today ? profile.election_date : null;
  const promotedPage = canPromotePage({ profile, page, scope }) ? page : PUBLIC_PAGE.defaults;
  const findLabel = (type) => findContactLabel({ profile, page: promotedPage }, type);
  const positions = page.positions.filter(({ title }) => title);
  const delivered = positions.filter(({ status }) => status === 'delivered');
  const commitment = subject.source === 'commitment' ? subject : delivered.at(-1);
  const subjectText = subject.source === 'post' ? subject.text || subject.title : subject.title;
  return {
    ...splitName(profile.display_name, locale),
    scope,
    locale,
    country: profile.country,
    photoId: page.photo_path,
    source: subject.source,
    subjectTitle: subject.title,
    officeLine: describePage({ profile, page: { ...page, scope }, now }).officeLine,
    town: profile.region.split(',')[0].trim(),
    electionDate,
    daysUntilElection: electionDate && countDaysBetween(today, electionDate),
    statement: extractExcerpt(subjectText) || promotedPage.headline,
    positionTitles:
      positions.length > 0 ? positions.map(({ title }) => title) : listPriorityLines(page),
    deliveredCount: delivered.length,
    commitment: commitment && { title: commitment.title, text: extractExcerpt(commitment.text) },
    event: subject.event ?? findNextEvent(events, { scope, now }),
    officeHours: subject.event ?? findNextEvent(events.filter(isOfficeHours), { scope, now }),
    phone: findLabel('phone'),
    email: findLabel('email'),
    website: findLabel('website') || formatDisplayUrl(getPublishedUrl(promotedPage) ?? ''),
  };
}
