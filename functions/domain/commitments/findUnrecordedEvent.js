import { orderBy } from 'es-toolkit/array';
import { DAY_MS } from '../time.js';

const OFFER_DURATION_MS = 7 * DAY_MS;

/** Returns the latest official event of the last week that is neither recorded nor dismissed. */
export function findUnrecordedEvent({ events, page, dismissedEventIds, now }) {
  const nowInstant = now.toISOString();
  const windowStart = new Date(now.getTime() - OFFER_DURATION_MS).toISOString();
  const handledIds = new Set([
    ...dismissedEventIds,
    ...page.actions.map(({ event_id }) => event_id),
  ]);
  const endedEvents = events.filter(
    ({ id, scope, type, ends_at }) =>
      ends_at <= nowInstant &&
      ends_at >= windowStart &&
      scope === 'official' &&
      type !== 'deadline' &&
      !handledIds.has(id),
  );
  return orderBy(endedEvents, ['ends_at'], ['desc'])[0] ?? null;
}
