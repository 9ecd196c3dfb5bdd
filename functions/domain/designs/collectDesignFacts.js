import { minBy } from 'es-toolkit/array';
import { dropLeadingTitles } from '../names.js';
import { PUBLIC_PAGE } from '../page/collections.js';
import { parseContactMethod } from '../page/contactMethods.js';
import { describePage } from '../page/pageSummary.js';
import { getPageScope } from '../page/publication.js';
import { countDaysBetween, getCalendarDate } from '../time.js';
import { extractExcerpt } from './extractExcerpt.js';

// Generational suffixes and particles stay with the family name: "King Jr.", "de la Cruz".
const LAST_NAME_PATTERN =
  /(?:^| )((?:(?:de|del|la|van|von|der|da|di|bin|al) )*\S+(?: (?:Jr\.?|Sr\.?|II|III|IV))?)$/;

function splitName(displayName) {
  const name = displayName.trim().replace(/\s+/g, ' ');
  const lastName = LAST_NAME_PATTERN.exec(name)?.[1] ?? '';
  const givenNames = name.slice(0, name.length - lastName.length).trim();
  // A word with a full stop is an initial or an abbreviated title.
  const firstName =
    dropLeadingTitles(givenNames.split(' ')).find((word) => !word.endsWith('.')) || name;
  return { name, firstName, givenNames, lastName };
}

/** Only public events fill a template unasked, because a private one may hold a home address. */
function findNextEvent(events, { scope, now, type }) {
  const candidates = events.filter(
    (event) =>
      event.is_public &&
      event.scope === scope &&
      event.starts_at > now.toISOString() &&
      (type === undefined || event.type === type),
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
  const today = getCalendarDate(now, profile.time_zone);
  const electionDate = profile.election_date >= today ? profile.election_date : null;
  const promotedPage = canPromotePage({ profile, page, scope }) ? page : PUBLIC_PAGE.defaults;
  const findLabel = (type) => findContactLabel({ profile, page: promotedPage }, type);
  const positions = page.positions.filter(({ title }) => title);
  const delivered = positions.filter(({ status }) => status === 'delivered');
  const commitment = subject.source === 'commitment' ? subject : delivered.at(-1);
  const subjectText = subject.source === 'post' ? subject.text || subject.title : subject.title;
  return {
    ...splitName(profile.display_name),
    scope,
    country: profile.country,
    photoId: page.photo_path,
    source: subject.source,
    officeLine: describePage({ profile, page: { ...page, scope }, now }).officeLine,
    town: profile.region.split(',')[0].trim(),
    electionDate,
    daysUntilElection: electionDate && countDaysBetween(today, electionDate),
    statement: extractExcerpt(subjectText) || promotedPage.headline,
    positionTitles: positions.map(({ title }) => title),
    deliveredCount: delivered.length,
    commitment: commitment && { title: commitment.title, text: extractExcerpt(commitment.text) },
    event: subject.event ?? findNextEvent(events, { scope, now }),
    officeHours: subject.event ?? findNextEvent(events, { scope, now, type: 'office_hours' }),
    phone: findLabel('phone'),
    email: findLabel('email'),
    website: findLabel('website') || formatDisplayUrl(getPublishedUrl(promotedPage) ?? ''),
  };
}
