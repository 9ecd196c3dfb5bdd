import { useNavigation } from '@react-navigation/native';
import { ERASE_DELAY_MS, INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { clearReplyHistory } from '../../stores/inbox/replyHistory.js';
import { useAsyncAction } from '../useAsyncAction.js';

/**
 * Returns `deleteMessage()`, which leaves the screen and offers Undo. It sets `erase_at` instead of
 * writing a tombstone, because the device could not write the received text and replies back.
 */
export function useMessageDeletion(messageId) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const workspace = useWorkspace();
  const store = workspace.getStore(INBOX_MESSAGES);

  async function deleteMessage() {
    const eraseAt = new Date(workspace.services.clock.now().getTime() + ERASE_DELAY_MS);
    navigation.goBack();
    store.updateRecord(messageId, { erase_at: eraseAt.toISOString() });
    showSnackbar({
      message: strings.inbox.message.deleted,
      actionLabel: strings.common.undo,
      onAction: () => store.updateRecord(messageId, { erase_at: null }),
    });
    await clearReplyHistory(workspace, messageId);
  }

  return useAsyncAction(deleteMessage).runAction;
}
