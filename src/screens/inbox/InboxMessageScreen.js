import {
  BLOCKED_SENDERS,
  INBOX_MESSAGES,
  MAX_MESSAGE_LENGTH,
} from '../../../functions/domain/inbox/collections.js';
import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import { isBlank } from '../../../functions/domain/text.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import MessageCard from '../../components/inbox/MessageCard.js';
import MessageMenu from '../../components/inbox/MessageMenu.js';
import MessageStatusFields from '../../components/inbox/MessageStatusFields.js';
import OptOutBanner from '../../components/inbox/OptOutBanner.js';
import ReplyCard from '../../components/inbox/ReplyCard.js';
import ReplyField from '../../components/inbox/ReplyField.js';
import SendReplyButton from '../../components/inbox/SendReplyButton.js';
import Banner from '../../design/Banner.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import TextField from '../../design/TextField.js';
import { useSenderBlock } from '../../hooks/inbox/useSenderBlock.js';
import { useCollectionStore, useRecord } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.inbox.message;

function MessageDetail({ message }) {
  const store = useCollectionStore(INBOX_MESSAGES);
  const senderBlock = useSenderBlock(message);
  const { scopes } = useScope();
  const updateMessage = (changes) => store.updateRecord(message.id, changes);
  const { source, email, phone } = getMessageContent(message);
  const hasEmail = email !== '';

  return (
    <Screen
      title={texts.title}
      overline={scopes.length > 1 && strings.roles.scopes[message.scope]}
      trailing={<MessageMenu message={message} senderBlock={senderBlock} />}
      footer={hasEmail && !isBlank(message.reply_draft) && <SendReplyButton message={message} />}
    >
      {senderBlock.isBlocked && (
        <Banner
          icon="ban"
          message={texts.blockedNotice}
          actionLabel={texts.unblock}
          onAction={senderBlock.unblockSender}
        />
      )}
      {source === 'sms' && <OptOutBanner phone={phone} />}
      <MessageCard message={message} />
      {message.replies.map((reply) => (
        <ReplyCard key={reply.id} reply={reply} />
      ))}
      {hasEmail ? (
        <ReplyField
          message={message}
          onChangeText={(text) => updateMessage({ reply_draft: text })}
        />
      ) : (
        <Banner tone="neutral" message={strings.inbox.reply.noEmail} />
      )}
      <MessageStatusFields message={message} onChange={updateMessage} />
      <TextField
        multiline
        minLines={2}
        label={texts.notes}
        hint={texts.notesHint}
        value={message.notes}
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={(notes) => updateMessage({ notes })}
      />
    </Screen>
  );
}

export default function InboxMessageScreen({ navigation, route }) {
  const message = useRecord(INBOX_MESSAGES, route.params.messageId);
  return (
    <CollectionBoundary collections={[INBOX_MESSAGES, BLOCKED_SENDERS]} screenTitle={texts.title}>
      {message && !message.erase_at ? (
        <MessageDetail key={message.id} message={message} />
      ) : (
        <Screen title={texts.title}>
          <StatusView
            icon="mail-open-outline"
            {...texts.missing}
            actionLabel={texts.openInbox}
            onAction={() => navigation.popTo('Inbox')}
          />
        </Screen>
      )}
    </CollectionBoundary>
  );
}
