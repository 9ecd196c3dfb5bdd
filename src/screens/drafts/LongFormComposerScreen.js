import { isEqual } from 'es-toolkit/predicate';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import Composer from '../../components/drafts/Composer.js';
import PublishStep from '../../components/drafts/PublishStep.js';
import BriefStep from '../../components/drafts/longForm/BriefStep.js';
import LongTextStep from '../../components/drafts/longForm/LongTextStep.js';
import { useDraftDetails } from '../../hooks/drafts/useDraftDetails.js';
import { useDraftEditor } from '../../hooks/drafts/useDraftEditor.js';
import { strings } from '../../i18n/strings.js';

const STEP_COMPONENTS = { idea: BriefStep, text: LongTextStep, publish: PublishStep };

function LongFormComposer({ draftId, kind }) {
  const [draft, updateDraft] = useDraftEditor(draftId, kind);
  const details = useDraftDetails(draft);
  return (
    <Composer
      stepComponents={STEP_COMPONENTS}
      stepLabels={strings.drafts.longForm.steps}
      draft={{ ...draft, details }}
      updateDraft={updateDraft}
      // Storing the defaults keeps a dateline from moving with the calendar.
      onSelectStep={() => !isEqual(draft.details, details) && updateDraft({ details })}
    />
  );
}

/** Speeches, press releases and replies. */
export default function LongFormComposerScreen({ route }) {
  const { draftId, kind = 'speech' } = route.params;
  return (
    <CollectionBoundary collections={[DRAFTS]} screenTitle={strings.drafts.kinds[kind]}>
      <LongFormComposer key={draftId} draftId={draftId} kind={kind} />
    </CollectionBoundary>
  );
}
