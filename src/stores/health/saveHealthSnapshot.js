import { isEqual } from 'es-toolkit/predicate';
import { HEALTH_SNAPSHOTS } from '../../../functions/domain/health/collections.js';
import { isSnapshotExpired } from '../../../functions/domain/health/healthTrend.js';

/** Stores today's scores when they changed, and deletes the snapshots that left the trend. */
export function saveHealthSnapshot(workspace, { today, scores, total }) {
  const store = workspace.getStore(HEALTH_SNAPSHOTS);
  if (isEqual(store.getRecord(today)?.scores, scores)) return;
  const computedAt = workspace.services.clock.now().toISOString();
  store.saveRecords([{ id: today, scores, total, computed_at: computedAt }]);
  const expiredSnapshots = store
    .getRecords()
    .filter((snapshot) => isSnapshotExpired(snapshot, today));
  store.deleteRecords(expiredSnapshots.map(({ id }) => id));
}
