// When a feed is fetched again, and what its failures mean.

import { computeContentHash } from '../hash.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

const MAX_FAILURE_COUNT = 3;
const FIRST_BACKOFF_MS = 15 * MINUTE_MS;
const MAX_BACKOFF_MS = 7 * DAY_MS;

export function getFeedId(url) {
  return computeContentHash(url).slice(0, 32);
}

function getBackoffMs(failureCount) {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** A feed that has never been read is dead at its first failure, so it is replaced at once. */
export function getFeedStatus({ failure_count, items_hash }) {
  const hasItems = items_hash !== null;
  if (failure_count === 0) return hasItems ? 'ok' : 'pending';
  return hasItems && failure_count < MAX_FAILURE_COUNT ? 'failing' : 'dead';
}

export function isFetchDue({ requested_at, failure_count }, { now, maxAgeMs }) {
  if (requested_at === null) return true;
  const intervalMs = failure_count > 0 ? getBackoffMs(failure_count) : maxAgeMs;
  return now - Date.parse(requested_at) >= intervalMs;
}
