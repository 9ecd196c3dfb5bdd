import { useState } from 'react';
import { getUndoEntry, getVersionIndex } from '../../../functions/domain/assistant/history.js';
import AppText from '../../design/AppText.js';
import IconButton from '../../design/IconButton.js';
import Row from '../../design/Row.js';
import { SIZES } from '../../design/tokens.js';
import { strings } from '../../i18n/strings.js';
import HistorySheet from './HistorySheet.js';

const text = strings.assistant.versions;
const BUTTON_PROPS = { color: 'textSecondary', size: 20 };

/** Steps through the versions, undoes, and opens the history. `caption` replaces an absent pager. */
export default function VersionToolbar({ assistant, caption }) {
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { document, restoreEntry } = assistant;
  const entryIds = document.version_entry_ids;
  const versionIndex = getVersionIndex(document);
  const undoEntry = getUndoEntry(document);
  const hasPager = entryIds.length > 1 && versionIndex >= 0 && document.body !== '';
  const stepVersion = (step) => restoreEntry(entryIds.at((versionIndex + step) % entryIds.length));

  return (
    <Row
      wrap
      gap="none"
      justify="space-between"
      style={{ minHeight: SIZES.touchTarget, alignContent: 'center' }}
    >
      {hasPager ? (
        <Row gap="none" style={{ flexShrink: 1 }}>
          <IconButton
            {...BUTTON_PROPS}
            icon="chevron-back"
            label={text.previous}
            onPress={() => stepVersion(-1)}
          />
          <AppText variant="caption" color="textSecondary" aria-live="polite">
            {text.position(versionIndex + 1, entryIds.length)}
          </AppText>
          <IconButton
            {...BUTTON_PROPS}
            icon="chevron-forward"
            label={text.next}
            onPress={() => stepVersion(1)}
          />
        </Row>
      ) : (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      {document.history.length > 0 && (
        <Row gap="none">
          <IconButton
            {...BUTTON_PROPS}
            icon="arrow-undo-outline"
            label={text.undo}
            isDisabled={undoEntry === null}
            onPress={() => restoreEntry(undoEntry.id)}
          />
          <IconButton
            {...BUTTON_PROPS}
            icon="time-outline"
            label={strings.assistant.history.title}
            onPress={() => setIsHistoryOpen(true)}
          />
        </Row>
      )}
      {isHistoryOpen && (
        <HistorySheet assistant={assistant} onClose={() => setIsHistoryOpen(false)} />
      )}
    </Row>
  );
}
