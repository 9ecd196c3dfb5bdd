import { isBlank } from '../../../functions/domain/text.js';
import Column from '../../design/Column.js';
import TextField from '../../design/TextField.js';
import { useFieldAssistant } from '../../hooks/assistant/useFieldAssistant.js';
import { useMarks } from '../../hooks/assistant/useMarks.js';
import AssistantPanel from './AssistantPanel.js';
import AssistantStatus from './AssistantStatus.js';
import DraftFieldButton from './DraftFieldButton.js';
import VersionToolbar from './VersionToolbar.js';

/**
 * A multi-line field with the whole assistant: drafting, versions, rewrites, history and fact check.
 * Props other than those below go to TextField.
 *
 * @param targetKey Identifies the text, such as `position/<id>`.
 * @param kind A key of TEXT_KINDS.
 * @param brief What to write. Without it the user is asked.
 * @param sourceText The text that this one answers or is about.
 */
export default function AssistedField(props) {
  const { targetKey, kind, scope, brief, sourceText, ...fieldProps } = props;
  const assistant = useFieldAssistant(props);
  const { marks, highlights } = useMarks(assistant);
  return (
    <Column key={targetKey}>
      <Column gap="none">
        <TextField multiline minLines={4} highlights={highlights} {...fieldProps} />
        {assistant.document.history.length > 0 && <VersionToolbar assistant={assistant} />}
      </Column>
      <AssistantStatus assistant={assistant} />
      <DraftFieldButton assistant={assistant} hasBrief={!isBlank(brief)} />
      <AssistantPanel assistant={assistant} marks={marks} />
    </Column>
  );
}
