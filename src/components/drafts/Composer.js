import { useState } from 'react';
import { isBlank } from '../../../functions/domain/text.js';
import { strings } from '../../i18n/strings.js';
import SyncIndicator from '../common/SyncIndicator.js';
import StepIndicator from './StepIndicator.js';

/** Shows the draft's current step. `stepComponents` and `stepLabels` are keyed by step. */
export default function Composer({ stepComponents, stepLabels, ...stepProps }) {
  const { draft, selectStep } = stepProps;
  const hasText = !isBlank(draft.body);
  const [titles] = useState(hasText ? strings.drafts.kinds : strings.drafts.newTitles);
  const Step = stepComponents[draft.step] ?? stepComponents.text;
  const screenProps = {
    title: titles[draft.kind],
    trailing: <SyncIndicator />,
    toolbar: (
      <StepIndicator
        labels={stepLabels}
        currentStep={draft.step}
        hasText={hasText}
        onSelect={selectStep}
      />
    ),
  };
  return <Step {...stepProps} screenProps={screenProps} />;
}
