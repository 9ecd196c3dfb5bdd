import { useState } from 'react';
import { PLAN_DATE_FIELDS } from '../../../functions/domain/plan/collections.js';
import ListSection from '../../design/ListSection.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useStepNavigation } from '../../hooks/plan/useStepNavigation.js';
import { useStepSaver } from '../../hooks/plan/useStepSaver.js';
import { strings } from '../../i18n/strings.js';
import DatesSheet from '../roles/DatesSheet.js';
import StepItem from './StepItem.js';
import StepSheet from './StepSheet.js';

/** Lists `sections`, `[{ id, title, steps }]`, with everything that a step can do. */
export default function StepSections({ sections, planId, today }) {
  const saveStep = useStepSaver(planId);
  const showSnackbar = useSnackbar();
  const { openStepTarget } = useStepNavigation();
  const [editedStep, setEditedStep] = useState(null);
  const [isEditingDates, setIsEditingDates] = useState(false);

  function openStep(step) {
    if (!step.target) setEditedStep(step);
    else if (step.target.isDates) setIsEditingDates(true);
    else openStepTarget(step);
  }

  function toggleStep(step) {
    // 'open' is stored only to overrule the data; null lets the step still complete itself later.
    const reopenStep = () => saveStep(step, { status: step.isDoneByData ? 'open' : null });
    if (step.status === 'done') {
      reopenStep();
      return;
    }
    saveStep(step, { status: 'done' });
    showSnackbar({
      message: strings.plan.stepDone,
      actionLabel: strings.common.undo,
      onAction: reopenStep,
    });
  }

  return (
    <>
      {sections.map(({ id, title, steps }) => (
        <ListSection key={id} title={title}>
          {steps.map((step) => (
            <StepItem
              key={step.id}
              step={step}
              today={today}
              onPress={() => openStep(step)}
              onToggle={() => toggleStep(step)}
              onOpenMenu={() => setEditedStep(step)}
            />
          ))}
        </ListSection>
      ))}
      {editedStep && (
        <StepSheet step={editedStep} planId={planId} onClose={() => setEditedStep(null)} />
      )}
      {isEditingDates && (
        <DatesSheet
          names={PLAN_DATE_FIELDS}
          hint={strings.plan.datesHint}
          onClose={() => setIsEditingDates(false)}
        />
      )}
    </>
  );
}
