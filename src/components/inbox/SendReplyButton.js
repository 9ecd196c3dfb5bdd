import { findPlaceholders } from '../../../functions/domain/assistant/findPlaceholders.js';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { findSolicitations } from '../../../functions/domain/roles/findSolicitations.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import { clearReplyHistory } from '../../stores/inbox/replyHistory.js';
import GuardedButton from '../common/GuardedButton.js';

const { reply } = strings.inbox;

function findDisabledReason({ reply_draft: text, scope }) {
  const getExcerpt = ({ start, end }) => text.slice(start, end);
  const [placeholder] = findPlaceholders(text);
  if (placeholder) return reply.placeholderLeft(getExcerpt(placeholder));
  const [solicitation] = SCOPE_TABLE[scope].allowsSolicitation ? [] : findSolicitations(text);
  return solicitation ? reply.solicitation(getExcerpt(solicitation)) : null;
}

function describeOutcome({ status, is_repeat }) {
  if (status === 'unconfirmed') return reply.unconfirmed;
  return is_repeat ? reply.alreadySent : reply.sent;
}

export default function SendReplyButton({ message }) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();

  async function sendReply() {
    const { id, reply_draft: text } = message;
    const outcome = await workspace.callFunction('sendInboxReply', { message_id: id, text });
    const store = workspace.getStore(INBOX_MESSAGES);
    // Text that was typed during the call has not been sent, so it stays.
    if (store.getRecord(id)?.reply_draft === text) store.updateRecord(id, { reply_draft: '' });
    showSnackbar({ message: describeOutcome(outcome) });
    await clearReplyHistory(workspace, id);
  }

  const { runAction, isRunning, errorMessage } = useAsyncAction(sendReply, { isErrorInline: true });
  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <GuardedButton
        kind="send"
        icon="send"
        label={reply.send}
        disabledReason={findDisabledReason(message)}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
