import { sortBy } from 'es-toolkit/array';
import { countDaysBetween } from '../time.js';

export const TREND_DAY_COUNT = 30;

export function isSnapshotExpired(snapshot, today) {
  return countDaysBetween(snapshot.id, today) > TREND_DAY_COUNT;
}

/**
 * Returns `points` (`{ dayIndex, total }`, oldest first, ending with today's live `total`), the
 * `dayCount` that they span, and the `change` over that span.
 */
export function buildHealthTrend({ snapshots, total, today }) {
  const pastSnapshots = snapshots.filter(
    (snapshot) => snapshot.id < today && !isSnapshotExpired(snapshot, today),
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
