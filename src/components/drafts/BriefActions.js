import { canDraft } from '../../../functions/domain/assistant/canDraft.js';
import { addModelTexts } from '../../../functions/domain/assistant/history.js';
import { isBlank } from '../../../functions/domain/text.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { findExampleVersions } from '../../data/sample/exampleVersions.js';
import Button from '../../design/Button.js';
import Row from '../../design/Row.js';
import { useDraftAssistant } from '../../hooks/assistant/useDraftAssistant.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';

const text = strings.drafts.idea;

/** Someone who writes unaided starts from what they have already typed. */
function buildStartingBody({ kind, idea, details }) {
  // A reply's brief is notes about the other text, not a first version.
  if (kind === 'reply') return '';
  return isBlank(details.quote) ? idea : `${idea}\n\n“${details.quote.trim()}”`.trimStart();
}

/** The two ways on from a brief: unaided, or with the assistant. `onInvalid` reveals field errors. */
export default function BriefActions({ draft, updateDraft, selectStep, onInvalid }) {
  const { isSandbox, services } = useWorkspace();
  const { requestDraft, paidRequest } = useDraftAssistant(draft, updateDraft);
  const exampleVersions = isSandbox ? findExampleVersions(draft) : null;

  function openEditor() {
    if (isBlank(draft.body) && !paidRequest.isRunning)
      updateDraft({ body: buildStartingBody(draft) });
    selectStep('text');
  }

  function showExample() {
    const result = { texts: exampleVersions, origin: 'example', replaceableBody: draft.model_body };
    updateDraft(addModelTexts(draft, { ...result, now: services.clock.now() }));
    selectStep('text');
  }

  function validateBrief() {
    if (!canDraft(draft)) onInvalid();
    return canDraft(draft);
  }

  const editorButton = (
    <Button
      grow
      variant="secondary"
      label={isBlank(draft.body) ? text.writeMyself : text.backToText}
      onPress={openEditor}
    />
  );
  if (exampleVersions) {
    return (
      <Row wrap>
        {editorButton}
        <Button grow icon="sparkles" label={text.showExample} onPress={showExample} />
      </Row>
    );
  }
  return (
    <GuardedButton
      kind="ai"
      creditCost={1}
      label={strings.assistant.draft}
      isLoading={paidRequest.isRunning}
      sibling={editorButton}
      validate={validateBrief}
      onPress={() => {
        selectStep('text');
        requestDraft();
      }}
    />
  );
}
