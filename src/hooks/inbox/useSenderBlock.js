import { buildBlockRecords } from '../../../functions/domain/inbox/blockedSenders.js';
import { BLOCKED_SENDERS, INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import { buildStatusChanges } from '../../../functions/domain/inbox/statusChanges.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { strings } from '../../i18n/strings.js';
import { useCollectionStore, useRecords } from '../useRecords.js';

/** Blocks and unblocks the sender of `message`. Blocking also closes the message. */
export function useSenderBlock(message) {
  const showSnackbar = useSnackbar();
  const messageStore = useCollectionStore(INBOX_MESSAGES);
  const blockStore = useCollectionStore(BLOCKED_SENDERS);
  const blockRecords = buildBlockRecords(getMessageContent(message));
  const blockIds = blockRecords.map(({ id }) => id);
  const isBlocked = useRecords(BLOCKED_SENDERS).some(({ id }) => blockIds.includes(id));
  const unblockSender = () => blockStore.deleteRecords(blockIds);

  function undoBlock() {
    const { id, status, follow_up_date } = message;
    unblockSender();
    messageStore.updateRecord(id, { status, follow_up_date });
  }

  function blockSender() {
    blockStore.saveRecords(blockRecords);
    messageStore.updateRecord(message.id, buildStatusChanges('closed'));
    showSnackbar({
      message: strings.inbox.message.blocked,
      actionLabel: strings.common.undo,
      onAction: undoBlock,
    });
  }

  return { isBlocked, canBlock: blockIds.length > 0 && !isBlocked, blockSender, unblockSender };
}
