import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';
import { clearReplyHistory } from '../../stores/inbox/replyHistory.js';

const texts = strings.inbox.message;

/**
 * The header buttons of a message. Deleting asks first instead of offering Undo, because only the
 * server can write the received text and the replies that a tombstone erases.
 */
export default function MessageMenu({ message, senderBlock }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const workspace = useWorkspace();
  const { copyText } = useTextActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const deletion = useAsyncAction(async () => {
    closeSheet();
    navigation.goBack();
    workspace.getStore(INBOX_MESSAGES).deleteRecords([message.id]);
    showSnackbar({ message: texts.deleted });
    await clearReplyHistory(workspace, message.id);
  });

  const items = [
    message.entered && {
      icon: 'create-outline',
      title: texts.edit,
      onPress: () => navigation.navigate('InboxRequest', { messageId: message.id }),
    },
    {
      icon: 'copy-outline',
      title: texts.copy,
      onPress: () => copyText(getMessageContent(message).text),
    },
    senderBlock.canBlock && {
      icon: 'ban-outline',
      tone: 'error',
      title: texts.block,
      onPress: senderBlock.blockSender,
    },
  ];

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={texts.delete}
        onPress={() => setOpenSheet('delete')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(texts.title)}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        title={texts.title}
        items={items}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        isDestructive
        title={texts.deleteTitle}
        message={texts.deleteMessage}
        confirmLabel={strings.common.delete}
        onConfirm={deletion.runAction}
        onClose={closeSheet}
      />
    </>
  );
}
