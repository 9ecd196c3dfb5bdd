import { sortBy } from 'es-toolkit/array';
import { MAX_BODY_LENGTH } from '../../../functions/domain/drafts/collections.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import Divider from '../../design/Divider.js';
import TextArea from '../../design/TextArea.js';
import { useRuleHighlights } from '../../hooks/voice/useRuleHighlights.js';
import { strings } from '../../i18n/strings.js';
import AssistantPanel from '../assistant/AssistantPanel.js';
import AssistantStatus from '../assistant/AssistantStatus.js';
import VersionToolbar from '../assistant/VersionToolbar.js';

const { text, kinds } = strings.drafts;

/** A draft's body with the assistant around it. A long text has its toolbar above it, within reach. */
export default function BodyEditor({ assistant, marks, highlights }) {
  const { kind, body, history } = assistant.document;
  const ruleHighlights = useRuleHighlights(body);
  const isPost = kind === 'post';
  const hasTopToolbar = !isPost && history.length > 0;
  const toolbar = (
    <VersionToolbar assistant={assistant} caption={text.characterCount(body.length)} />
  );
  return (
    <>
      {isPost && <AssistantStatus assistant={assistant} />}
      <Card style={[isPost && { paddingBottom: 0 }, hasTopToolbar && { paddingTop: 0 }]}>
        {hasTopToolbar && (
          <Column gap="none">
            {toolbar}
            <Divider />
          </Column>
        )}
        <TextArea
          variant="editor"
          minLines={isPost ? 5 : 10}
          label={text.label(kinds[kind])}
          placeholder={text.placeholder}
          maxLength={MAX_BODY_LENGTH}
          value={body}
          highlights={sortBy([...highlights, ...ruleHighlights], ['start'])}
          onChangeText={assistant.setBody}
        />
        {isPost && (
          <Column gap="none">
            <Divider />
            {toolbar}
          </Column>
        )}
      </Card>
      <AssistantPanel assistant={assistant} marks={marks} canCheckTypedClaims />
    </>
  );
}
