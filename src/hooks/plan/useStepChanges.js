import { pick } from 'es-toolkit/object';
import { PLAN_STEPS } from '../../../functions/domain/plan/collections.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useCollectionStore } from '../useRecords.js';

const text = strings.plan;

/** Writes to the steps of the plan `planId`. A built-in step gets its record at its first change. */
export function useStepChanges(planId) {
  const store = useCollectionStore(PLAN_STEPS);
  const showSnackbar = useSnackbar();

  const buildRecord = (step, changes) => ({
    id: step.id,
    plan_id: planId,
    template_id: step.templateId,
    ...changes,
  });
  const saveStep = (step, changes) => store.saveRecords([buildRecord(step, changes)]);

  function saveWithUndo(records, message) {
    const previousRecords = records.map((record) => ({
      ...record,
      ...pick(store.getRecord(record.id) ?? PLAN_STEPS.defaults, ['status', 'due_date']),
    }));
    store.saveRecords(records);
    showSnackbar({
      message,
      actionLabel: strings.common.undo,
      onAction: () => store.saveRecords(previousRecords),
    });
  }

  function moveSteps(moves) {
    const records = moves.map(({ step, dueDate }) => buildRecord(step, { due_date: dueDate }));
    saveWithUndo(records, text.catchUp.done(records.length));
  }

  return {
    saveStep,
    moveSteps,
    completeStep: (step) => saveWithUndo([buildRecord(step, { status: 'done' })], text.stepDone),
    skipStep: (step) => saveWithUndo([buildRecord(step, { status: 'skipped' })], text.stepSkipped),
    // 'open' is stored only to overrule the data; null lets the step still complete itself later.
    reopenStep: (step) => saveStep(step, { status: step.isDoneByData ? 'open' : null }),
  };
}
