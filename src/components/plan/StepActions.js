import { PLAN_STEPS } from '../../../functions/domain/plan/collections.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useStepChanges } from '../../hooks/plan/useStepChanges.js';
import { useStepNavigation } from '../../hooks/plan/useStepNavigation.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const text = strings.plan;

/** The actions in a step's sheet. Each calls `onClose` first. */
export default function StepActions({ step, planId, onClose }) {
  const { skipStep, reopenStep } = useStepChanges(planId);
  const deleteWithUndo = useUndoableDelete(PLAN_STEPS);
  const { findStepEvent, openStepEvent } = useStepNavigation();

  const actions = [
    {
      icon: 'calendar-outline',
      title: findStepEvent(step) ? text.openInCalendar : text.addToCalendar,
      runAction: () => openStepEvent(step),
    },
    step.status === 'open' && {
      icon: 'remove-circle-outline',
      title: text.skipStep,
      runAction: () => skipStep(step),
    },
    step.status === 'skipped' && {
      icon: 'arrow-undo-outline',
      title: text.restoreStep,
      runAction: () => reopenStep(step),
    },
    step.templateId === null && {
      icon: 'trash-outline',
      tone: 'error',
      title: strings.common.delete,
      runAction: () => deleteWithUndo([step.id], text.stepDeleted),
    },
  ];
  return (
    <ListGroup>
      {actions.filter(Boolean).map(({ runAction, ...item }) => (
        <ListItem
          key={item.title}
          {...item}
          trailing={null}
          onPress={() => {
            onClose();
            runAction();
          }}
        />
      ))}
    </ListGroup>
  );
}
