import { useState } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { isBlank } from '../../../functions/domain/text.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import SyncIndicator from '../../components/common/SyncIndicator.js';
import AdaptStep from '../../components/drafts/AdaptStep.js';
import IdeaStep from '../../components/drafts/IdeaStep.js';
import PublishStep from '../../components/drafts/PublishStep.js';
import StepIndicator from '../../components/drafts/StepIndicator.js';
import TextStep from '../../components/drafts/TextStep.js';
import { useDraftEditor } from '../../hooks/useDraftEditor.js';
import { useVariantEditor } from '../../hooks/useVariantEditor.js';
import { strings } from '../../i18n/strings.js';

const STEP_COMPONENTS = { idea: IdeaStep, text: TextStep, adapt: AdaptStep, publish: PublishStep };

export default function PostComposerScreen({ route }) {
  const [draft, updateDraft] = useDraftEditor(route.params.draftId);
  const [title] = useState(
    isBlank(draft.body) ? strings.drafts.newPost : strings.drafts.kinds.post,
  );
  const Step = STEP_COMPONENTS[draft.step];
  const { addUsualVariants } = useVariantEditor(draft, updateDraft);

  function selectStep(step) {
    if (step === 'adapt') addUsualVariants();
    updateDraft({ step });
  }

  const screenProps = {
    title,
    trailing: <SyncIndicator />,
    toolbar: (
      <StepIndicator
        currentStep={draft.step}
        hasText={!isBlank(draft.body)}
        onSelect={selectStep}
      />
    ),
  };
  return (
    <CollectionBoundary collections={[DRAFTS]} screenTitle={title}>
      <Step
        draft={draft}
        updateDraft={updateDraft}
        selectStep={selectStep}
        screenProps={screenProps}
      />
    </CollectionBoundary>
  );
}
