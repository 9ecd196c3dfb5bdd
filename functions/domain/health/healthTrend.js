import { sortBy } from 'es-toolkit/array';
import { countDaysBetween } from '../time.js';

export const TREND_DAY_COUNT = 30;
export const MAX_PAST_SNAPSHOT_COUNT = 2 * TREND_DAY_COUNT;

/** Selects by count, not age, so a device clock that is far ahead cannot erase the trend. */
export function listSurplusSnapshots(snapshots, today) {
  const pastSnapshots = snapshots.filter(({ id }) => id < today);
  return sortBy(pastSnapshots, ['id']).slice(0, -MAX_PAST_SNAPSHOT_COUNT);
}

/**
 * Returns `points` (`{ dayIndex, total }`, oldest first, ending with today's live `total`), the
 * `dayCount` that they span, and the `change` over that span.
 */
export function buildHealthTrend({ snapshots, total, today }) {
  const pastSnapshots = snapshots.filter(
    ({ id }) => id < today && countDaysBetween(id, today) <= TREND_DAY_COUNT,
  );
  const days = [...sortBy(pastSnapshots, ['id']), { id: today, total }];
  const [firstDay] = days;
  return {
    points: days.map((day) => ({
      dayIndex: countDaysBetween(firstDay.id, day.id),
      total: day.total,
    })),
    dayCount: countDaysBetween(firstDay.id, today),
    change: total - firstDay.total,
  };
}
