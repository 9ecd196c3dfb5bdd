import { useMemo } from 'react';
import { MAX_MESSAGE_LENGTH } from '../../../functions/domain/inbox/collections.js';
import { redactMessage } from '../../../functions/domain/inbox/redactMessage.js';
import { getReplyToAddress } from '../../../functions/domain/inbox/replyEmail.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import { getReplyTargetKey } from '../../stores/inbox/replyHistory.js';
import AssistedField from '../assistant/AssistedField.js';

const { reply } = strings.inbox;

export default function ReplyField({ message, onChangeText }) {
  const { id, scope, received, entered } = message;
  const profile = useProfile();
  const [page] = useSingleton(PUBLIC_PAGE);
  const replyTo = getReplyToAddress({ profile, page, scope, accountEmail: useWorkspace().email });
  const sourceText = useMemo(
    () => redactMessage({ received, entered }, profile.country),
    [received, entered, profile.country],
  );
  return (
    <AssistedField
      targetKey={getReplyTargetKey(id)}
      kind="reply"
      label={reply.label}
      placeholder={reply.placeholder}
      hint={replyTo && reply.replyTo(replyTo)}
      value={message.reply_draft}
      onChangeText={onChangeText}
      maxLength={MAX_MESSAGE_LENGTH}
      scope={scope}
      sourceText={sourceText}
    />
  );
}
