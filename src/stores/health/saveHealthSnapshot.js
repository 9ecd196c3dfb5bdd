import { isEqual } from 'es-toolkit/predicate';
import { HEALTH_SNAPSHOTS } from '../../../functions/domain/health/collections.js';
import { listSurplusSnapshots } from '../../../functions/domain/health/healthTrend.js';

/** Stores today's scores when they changed, and deletes the oldest snapshots. */
export function saveHealthSnapshot(workspace, { today, scores, total }) {
  const store = workspace.getStore(HEALTH_SNAPSHOTS);
  if (isEqual(store.getRecord(today)?.scores, scores)) return;
  const computedAt = workspace.services.clock.now().toISOString();
  store.saveRecords([{ id: today, scores, total, computed_at: computedAt }]);
  store.deleteRecords(listSurplusSnapshots(store.getRecords(), today).map(({ id }) => id));
}
