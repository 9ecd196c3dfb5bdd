import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useMessageDeletion } from '../../hooks/inbox/useMessageDeletion.js';
import { useTextActions } from '../../hooks/useTextActions.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.inbox.message;

/** The header buttons of a message. */
export default function MessageMenu({ message, senderBlock }) {
  const navigation = useNavigation();
  const { copyText } = useTextActions();
  const deleteMessage = useMessageDeletion(message.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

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
      <IconButton icon="trash-outline" label={texts.delete} onPress={deleteMessage} />
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(texts.title)}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={texts.title}
        items={items}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
