import { PLAN_STEPS } from '../../../functions/domain/plan/collections.js';
import { useCollectionStore } from '../useRecords.js';

/** Returns `saveStep(step, changes)`. A built-in step gets its record at its first change. */
export function useStepSaver(planId) {
  const store = useCollectionStore(PLAN_STEPS);
  return (step, changes) =>
    store.saveRecords([{ id: step.id, plan_id: planId, template_id: step.templateId, ...changes }]);
}
