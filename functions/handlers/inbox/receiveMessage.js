import { buildBlockRecords } from '../../domain/inbox/blockedSenders.js';
import { BLOCKED_SENDERS, INBOX_MESSAGES } from '../../domain/inbox/collections.js';
import {
  buildCreateData,
  getCollectionReference,
  getProfileReference,
  parseRecord,
} from '../../server/records.js';
import { notifyOwner } from '../notifications/notifyOwner.js';

// A notification shows on a lock screen and outlives the message, so it holds none of its content.
const NOTIFICATION_TEXTS = {
  page: { title: 'New message', body: 'Someone wrote to you through your page.' },
  volunteer: { title: 'New volunteer', body: 'Someone offered to help through your page.' },
  sms: { title: 'New text message', body: 'Someone answered one of your text messages.' },
};

function storeMessage({ firestore, clock }, { profileId, messageId, scope, received }) {
  const getReference = (collection, id) =>
    getCollectionReference(firestore, profileId, collection).doc(id);
  const messageReference = getReference(INBOX_MESSAGES, messageId);

  return firestore.runTransaction(async (transaction) => {
    const [profile, message, ...blocks] = await transaction.getAll(
      getProfileReference(firestore, profileId),
      messageReference,
      ...buildBlockRecords(received).map(({ id }) => getReference(BLOCKED_SENDERS, id)),
    );
    const isBlocked = blocks.some((block) => parseRecord(BLOCKED_SENDERS, block) !== null);
    if (!profile.exists || message.exists || isBlocked) return false;
    const metadata = { id: messageId, profileId, now: clock.now() };
    transaction.create(
      messageReference,
      buildCreateData(INBOX_MESSAGES, metadata, { scope, received }),
    );
    return true;
  });
}

/**
 * Stores an incoming message and notifies the owner. Resolves to false, having stored nothing, for
 * a repeated `messageId`, a blocked sender or a deleted account. It never creates a contact.
 */
export async function receiveMessage(context, { profileId, messageId, scope, ...content }) {
  const { source, name, email, phone, text } = content;
  const received = { source, name: name ?? '', email: email ?? null, phone: phone ?? null, text };
  if (!(await storeMessage(context, { profileId, messageId, scope, received }))) return false;
  await notifyOwner(context, {
    profileId,
    type: 'inbox_message',
    eventKey: messageId,
    ...NOTIFICATION_TEXTS[source],
    link: { name: 'inbox_message', params: { messageId } },
  });
  return true;
}
