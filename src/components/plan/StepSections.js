import { useState } from 'react';
import { PLAN_DATE_FIELDS } from '../../../functions/domain/plan/collections.js';
import ListSection from '../../design/ListSection.js';
import { useStepChanges } from '../../hooks/plan/useStepChanges.js';
import { useStepNavigation } from '../../hooks/plan/useStepNavigation.js';
import { strings } from '../../i18n/strings.js';
import DatesSheet from '../roles/DatesSheet.js';
import BuiltInStepSheet from './BuiltInStepSheet.js';
import OwnStepSheet from './OwnStepSheet.js';
import StepItem from './StepItem.js';

/** Lists `sections`, `[{ id, title, steps }]`, with everything that a step can do. */
export default function StepSections({ sections, planId, today }) {
  const { completeStep, reopenStep } = useStepChanges(planId);
  const { openStepTarget } = useStepNavigation();
  const [selectedStep, setSelectedStep] = useState(null);
  const [isEditingDates, setIsEditingDates] = useState(false);
  const StepSheet = selectedStep?.templateId ? BuiltInStepSheet : OwnStepSheet;

  function openStep(step) {
    const { isDates, link, draft } = step.target ?? {};
    if (isDates) setIsEditingDates(true);
    else if (link || draft) openStepTarget(step);
    else setSelectedStep(step);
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
              onToggle={() => (step.status === 'done' ? reopenStep(step) : completeStep(step))}
              onOpenMenu={() => setSelectedStep(step)}
            />
          ))}
        </ListSection>
      ))}
      {selectedStep && (
        <StepSheet step={selectedStep} planId={planId} onClose={() => setSelectedStep(null)} />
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
