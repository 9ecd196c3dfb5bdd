import { findEntry, getCurrentEntry } from '../../../functions/domain/assistant/history.js';
import { REWRITES } from '../../../functions/domain/assistant/rewrites.js';
import { TEXT_KINDS } from '../../../functions/domain/assistant/textKinds.js';
import { isBlank } from '../../../functions/domain/text.js';
import Button from '../../design/Button.js';
import Row from '../../design/Row.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import StyleMatchCard from '../voice/StyleMatchCard.js';
import ChangesCard from './ChangesCard.js';
import FactCheckList from './FactCheckList.js';
import HeldTextCard from './HeldTextCard.js';
import ReportButton from './ReportButton.js';
import RewriteBar from './RewriteBar.js';

const text = strings.assistant;

/** Everything below an editor: a held result, changes, fact check, style match and rewrites. */
export default function AssistantPanel({ assistant, marks, canCheckTypedClaims = false }) {
  const showSnackbar = useSnackbar();
  const { document, brief } = assistant;
  const heldEntry = findEntry(document, document.held_entry_id);
  const entry = getCurrentEntry(document);
  const previousEntry = findEntry(document, entry?.previous_id);
  const isUneditedRewrite =
    previousEntry && entry.origin in REWRITES && entry.text === document.body;

  function checkTypedClaims() {
    assistant.checkTypedClaims();
    showSnackbar({ message: text.factCheck.typedChecked });
  }

  const heldCard = heldEntry && (
    <HeldTextCard
      heading={text.held.heading}
      text={heldEntry.text}
      onUse={assistant.acceptHeldEntry}
      onDismiss={assistant.dismissHeldEntry}
    />
  );
  if (isBlank(document.body)) return heldCard;

  return (
    <>
      {heldCard}
      {isUneditedRewrite && (
        <ChangesCard
          key={entry.id}
          entry={entry}
          previousEntry={previousEntry}
          onUndo={() => assistant.restoreEntry(previousEntry.id)}
        />
      )}
      <FactCheckList
        marks={marks}
        onConfirm={assistant.confirmClaim}
        onFill={assistant.fillPlaceholder}
      />
      <StyleMatchCard
        text={document.body}
        kind={brief.kind}
        sampleKind={TEXT_KINDS[brief.kind].sampleKind}
        isModelText={document.model_body !== null}
        onChangeText={assistant.setBody}
      />
      <RewriteBar
        isRunning={assistant.paidRequest.isRunning}
        onRewrite={assistant.requestRewrite}
      />
      {(canCheckTypedClaims || document.model_body !== null) && (
        <Row wrap gap="none" justify="center">
          {canCheckTypedClaims && (
            <Button
              isCompact
              variant="text"
              icon="shield-checkmark-outline"
              label={text.factCheck.checkTyped}
              onPress={checkTypedClaims}
            />
          )}
          {document.model_body !== null && (
            <ReportButton kind={brief.kind} modelText={document.model_body} />
          )}
        </Row>
      )}
    </>
  );
}
