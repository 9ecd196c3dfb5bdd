import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { formatInstant } from './format.js';
import { strings } from './strings.js';

/** Returns "5 min ago", "2 days ago" or, after a week, the date. */
export function formatElapsedTime(instant, now) {
  const { justNow, minutesAgo, hoursAgo, daysAgo } = strings.common.elapsed;
  const elapsedMs = now - new Date(instant);
  if (elapsedMs < MINUTE_MS) return justNow;
  if (elapsedMs < HOUR_MS) return minutesAgo(Math.floor(elapsedMs / MINUTE_MS));
  if (elapsedMs < DAY_MS) return hoursAgo(Math.floor(elapsedMs / HOUR_MS));
  if (elapsedMs < 7 * DAY_MS) return daysAgo(Math.floor(elapsedMs / DAY_MS));
  return formatInstant(instant, elapsedMs < 300 * DAY_MS ? 'short' : 'long');
}
