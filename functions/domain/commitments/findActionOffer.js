import { orderBy } from 'es-toolkit/array';
import { getEventDates } from '../calendar/eventTimes.js';
import { buildActionFromPost } from '../page/editor/items.js';
import { DAY_MS } from '../time.js';

const OFFER_DURATION_MS = 7 * DAY_MS;
const ACTION_PURPOSES = ['explain_vote', 'meeting_recap'];

function buildEventOffer(event, timeZone) {
  const date = getEventDates(event, timeZone).firstDate;
  const values = { title: event.title, text: '', date, event_id: event.id };
  return { id: event.id, occurredAt: event.ends_at, values };
}

// The action takes the post's id, which marks the post as recorded on every device.
function buildPostOffer(draft, timeZone) {
  const values = { id: draft.id, ...buildActionFromPost(draft, timeZone) };
  return { id: draft.id, occurredAt: draft.published_at, values };
}

const isActionOf = ({ id, values }, action) =>
  [action.id, action.event_id].includes(id) ||
  (action.title === values.title && action.date === values.date);

/**
 * Returns `{ id, occurredAt, values }` for the last week's latest official event, or published post
 * about a vote or meeting, that is neither recorded nor dismissed. `values` prefill the action.
 */
export function findActionOffer({ events, drafts, page, profile, dismissedIds, now }) {
  const nowInstant = now.toISOString();
  const windowStart = new Date(now.getTime() - OFFER_DURATION_MS).toISOString();
  const isRecentOfficialWork = ({ scope }, instant) =>
    scope === 'official' && instant >= windowStart && instant <= nowInstant;
  const eventOffers = events
    .filter((event) => event.type !== 'deadline' && isRecentOfficialWork(event, event.ends_at))
    .map((event) => buildEventOffer(event, profile.time_zone));
  const postOffers = drafts
    .filter(
      (draft) =>
        ACTION_PURPOSES.includes(draft.purpose) && isRecentOfficialWork(draft, draft.published_at),
    )
    .map((draft) => buildPostOffer(draft, profile.time_zone));
  const isOpen = (offer) =>
    !dismissedIds.includes(offer.id) && !page.actions.some((action) => isActionOf(offer, action));
  return orderBy([...eventOffers, ...postOffers], ['occurredAt'], ['desc']).find(isOpen) ?? null;
}
