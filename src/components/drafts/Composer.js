import { useState } from 'react';
import { DRAFT_STEPS } from '../../../functions/domain/drafts/collections.js';
import { isBlank } from '../../../functions/domain/text.js';
import { strings } from '../../i18n/strings.js';
import SyncIndicator from '../common/SyncIndicator.js';
import StepIndicator from './StepIndicator.js';

/**
 * Shows one step of a draft. `draft.step` is the furthest step reached, so looking back at an
 * earlier one writes nothing. `stepComponents` and `stepLabels` are keyed by step.
 */
export default function Composer({ stepComponents, stepLabels, draft, updateDraft, onSelectStep }) {
  const hasText = !isBlank(draft.body);
  const [titles] = useState(hasText ? strings.drafts.kinds : strings.drafts.newTitles);
  const [visibleStep, setVisibleStep] = useState(draft.step);

  function selectStep(step) {
    onSelectStep(step);
    if (DRAFT_STEPS.indexOf(step) > DRAFT_STEPS.indexOf(draft.step)) updateDraft({ step });
    setVisibleStep(step);
  }

  const Step = stepComponents[visibleStep] ?? stepComponents.text;
  const screenProps = {
    title: titles[draft.kind],
    trailing: <SyncIndicator />,
    toolbar: (
      <StepIndicator
        labels={stepLabels}
        currentStep={visibleStep}
        hasText={hasText}
        onSelect={selectStep}
      />
    ),
  };
  return (
    <Step
      draft={draft}
      updateDraft={updateDraft}
      selectStep={selectStep}
      screenProps={screenProps}
    />
  );
}
