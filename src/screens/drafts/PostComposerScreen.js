import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import AdaptStep from '../../components/drafts/AdaptStep.js';
import Composer from '../../components/drafts/Composer.js';
import IdeaStep from '../../components/drafts/IdeaStep.js';
import PublishStep from '../../components/drafts/PublishStep.js';
import TextStep from '../../components/drafts/TextStep.js';
import { useDraftEditor } from '../../hooks/drafts/useDraftEditor.js';
import { useVariantEditor } from '../../hooks/drafts/useVariantEditor.js';
import { strings } from '../../i18n/strings.js';

const STEP_COMPONENTS = { idea: IdeaStep, text: TextStep, adapt: AdaptStep, publish: PublishStep };

export default function PostComposerScreen({ route }) {
  const [draft, updateDraft] = useDraftEditor(route.params.draftId);
  const { addUsualVariants } = useVariantEditor(draft, updateDraft);

  return (
    <CollectionBoundary collections={[DRAFTS]} screenTitle={strings.drafts.kinds.post}>
      <Composer
        key={draft.id}
        stepComponents={STEP_COMPONENTS}
        stepLabels={strings.drafts.steps}
        draft={draft}
        updateDraft={updateDraft}
        onSelectStep={(step) => step === 'adapt' && addUsualVariants()}
      />
    </CollectionBoundary>
  );
}
