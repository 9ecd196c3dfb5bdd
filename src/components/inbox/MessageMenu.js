import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.inbox.message;

/**
 * The header buttons of a message. Deleting asks first instead of offering Undo, because only the
 * server can write the received text and the replies that a tombstone erases.
 */
export default function MessageMenu({ message, senderBlock }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const store = useCollectionStore(INBOX_MESSAGES);
  const { copyText } = useTextActions();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function deleteMessage() {
    closeSheet();
    navigation.goBack();
    store.deleteRecords([message.id]);
    showSnackbar({ message: texts.deleted });
  }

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
        onConfirm={deleteMessage}
        onClose={closeSheet}
      />
    </>
  );
}
