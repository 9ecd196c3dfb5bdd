import { getPageMode } from '../roles/getPageMode.js';
import { getCalendarDate } from '../time.js';
import { PUBLIC_PAGE } from './collections.js';
import { isUpcomingEvent } from './publication.js';
import { removeSolicitations } from './solicitations.js';

export function getSnapshotMode({ profile, page }, now) {
  const today = getCalendarDate(now, profile.time_zone);
  return getPageMode({ profile, pageScope: page.scope, today });
}

/** Returns `page` with the field of each hidden section emptied. */
export function removeHiddenSections(page) {
  const fieldNames = page.hidden_sections.filter((name) => name in PUBLIC_PAGE.fields);
  const emptyFields = fieldNames.map((name) => [name, PUBLIC_PAGE.defaults[name]]);
  return { ...page, ...Object.fromEntries(emptyFields) };
}

/** Returns the part of `snapshot` that visitors see at `now`, with the page's `mode`. */
export function selectVisibleContent(snapshot, now) {
  const mode = getSnapshotMode(snapshot, now);
  const page = removeHiddenSections(snapshot.page);
  const events = page.hidden_sections.includes('events') ? [] : snapshot.events;
  return {
    mode,
    profile: snapshot.profile,
    page: mode.isAskingForVotes ? page : removeSolicitations(page),
    events: events.filter((event) => isUpcomingEvent(event, now)),
  };
}
