import { PLAN_STEPS } from '../../../functions/domain/plan/collections.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useStepNavigation } from '../../hooks/plan/useStepNavigation.js';
import { useStepSaver } from '../../hooks/plan/useStepSaver.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const text = strings.plan;

export default function StepMenu({ step, planId, onEdit, onClose }) {
  const saveStep = useStepSaver(planId);
  const showSnackbar = useSnackbar();
  const deleteWithUndo = useUndoableDelete(PLAN_STEPS);
  const { findStepEvent, openStepEvent } = useStepNavigation();
  const isOwnStep = step.templateId === null;
  const restoreStep = () => saveStep(step, { status: null });

  function skipStep() {
    saveStep(step, { status: 'skipped' });
    showSnackbar({
      message: text.stepSkipped,
      actionLabel: strings.common.undo,
      onAction: restoreStep,
    });
  }

  const items = [
    isOwnStep
      ? { icon: 'create-outline', title: text.editStep, onPress: onEdit }
      : { icon: 'time-outline', title: text.moveStep, onPress: onEdit },
    {
      icon: 'calendar-outline',
      title: findStepEvent(step) ? text.openInCalendar : text.addToCalendar,
      onPress: () => openStepEvent(step),
    },
    step.status === 'open' && {
      icon: 'remove-circle-outline',
      title: text.skipStep,
      onPress: skipStep,
    },
    step.status === 'skipped' && {
      icon: 'arrow-undo-outline',
      title: text.restoreStep,
      onPress: restoreStep,
    },
    isOwnStep && {
      icon: 'trash-outline',
      tone: 'error',
      title: strings.common.delete,
      onPress: () => deleteWithUndo([step.id], text.stepDeleted),
    },
  ];
  return <MenuSheet title={step.title} items={items} onClose={onClose} />;
}
