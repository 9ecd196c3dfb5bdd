// A snapshot is everything that a published page shows. The device and the server build it with
// this code from the same records, so equal hashes mean that the user reviewed what is published.

import { sortBy, uniq } from 'es-toolkit/array';
import { BRAND_KIT } from '../brand/collections.js';
import { computeContentHash } from '../hash.js';
import { PROFILE } from '../profile/collections.js';
import { resolveScope } from '../roles/roleTable.js';
import { isBlank } from '../text.js';
import { isValidTimeZone } from '../time.js';
import { COMMITMENT_STATUSES, PAGE_SECTIONS, PUBLIC_PAGE } from './collections.js';

export const MAX_VERSION_COUNT = 20;
export const MAX_PAGE_BYTES = 900_000;

const PROFILE_FIELD_NAMES = [
  'display_name',
  'office',
  'region',
  'country',
  'language',
  'time_zone',
  'role',
  'election_date',
  'term_start_date',
  'term_end_date',
];
const PAGE_FIELD_NAMES = PUBLIC_PAGE.fieldNames.filter((name) => name !== 'conflicts');

function pickWithDefaults(collection, record, fieldNames) {
  return Object.fromEntries(
    fieldNames.map((name) => [name, record?.[name] ?? collection.defaults[name]]),
  );
}

// firestore.rules cannot inspect list elements or date formats, so those values are untrusted.
const readText = (value) => (typeof value === 'string' ? value : '');
const isInstant = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));
const readTimeZone = (value) => (value && isValidTimeZone(value) ? value : 'UTC');

function readCalendarDate(value) {
  const date = readText(value).slice(0, 10);
  // The round trip rejects other formats, and days such as February 30 that Date rolls over.
  return isInstant(date) && new Date(date).toISOString().slice(0, 10) === date ? date : null;
}

function readItems(items, readFields) {
  return items
    .filter(Boolean)
    .map((item, index) => ({ id: readText(item.id) || `item-${index}`, ...readFields(item) }))
    .filter(({ title, text, value }) => ![title, text, value].every(isBlank));
}

const readPosition = ({ title, text, status, action_ids }) => ({
  title: readText(title),
  text: readText(text),
  status: COMMITMENT_STATUSES.includes(status) ? status : null,
  action_ids: Array.isArray(action_ids) ? action_ids.map(readText) : [],
});

const readAction = ({ title, text, date, event_id }) => ({
  title: readText(title),
  text: readText(text),
  date: readCalendarDate(date),
  event_id: readText(event_id) || null,
});

const readContact = ({ type, value }) => ({ type: readText(type), value: readText(value) });

function buildProfileSnapshot(record) {
  const profile = pickWithDefaults(PROFILE, record, PROFILE_FIELD_NAMES);
  return {
    ...profile,
    time_zone: readTimeZone(profile.time_zone),
    election_date: readCalendarDate(profile.election_date),
    term_start_date: readCalendarDate(profile.term_start_date),
    term_end_date: readCalendarDate(profile.term_end_date),
  };
}

function buildContentSnapshot(record) {
  const page = pickWithDefaults(PUBLIC_PAGE, record, PAGE_FIELD_NAMES);
  const orderedSections = page.section_order.filter((name) => PAGE_SECTIONS.includes(name));
  return {
    ...page,
    positions: readItems(page.positions, readPosition),
    actions: readItems(page.actions, readAction),
    contacts: readItems(page.contacts, readContact),
    section_order: uniq([...orderedSections, ...PAGE_SECTIONS]),
    hidden_sections: PAGE_SECTIONS.filter((name) => page.hidden_sections.includes(name)),
  };
}

export function getPageScope({ profile, page }) {
  return resolveScope(profile.role ?? PROFILE.defaults.role, page?.scope);
}

export function isUpcomingEvent(event, now) {
  return Date.parse(event.ends_at) > now.getTime();
}

/** Returns the events that the page lists, soonest first. An official page lists no campaign event. */
export function selectPublicEvents({ profile, page, events = [], now }) {
  const isOfficialPage = getPageScope({ profile, page }) === 'official';
  const publicEvents = events
    .filter((event) => event.is_public && !isBlank(event.title) && isInstant(event.starts_at))
    .filter((event) => !(isOfficialPage && event.scope === 'campaign'))
    .map((event) => ({
      id: event.id,
      title: event.title,
      starts_at: event.starts_at,
      ends_at: event.ends_at ?? event.starts_at,
      is_all_day: event.is_all_day ?? false,
      time_zone: readTimeZone(event.time_zone ?? profile.time_zone),
      location: event.location ?? '',
    }))
    .filter((event) => isUpcomingEvent(event, now));
  return sortBy(publicEvents, ['starts_at', 'id']);
}

export function buildPageSnapshot({ profile, page, brandKit, events, now }) {
  return {
    profile: buildProfileSnapshot(profile),
    page: buildContentSnapshot(page),
    brand_kit: pickWithDefaults(BRAND_KIT, brandKit, BRAND_KIT.fieldNames),
    events: selectPublicEvents({ profile, page, events, now }),
  };
}

export function computeReviewHash(reviewedContent) {
  return computeContentHash(reviewedContent);
}
