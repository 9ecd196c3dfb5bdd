import { isValidEmail, normalizeEmail } from '../../domain/email.js';
import { AppError } from '../../domain/errors.js';
import { computeContentHash } from '../../domain/hash.js';
import { INBOX_MESSAGES, MAX_REPLY_COUNT } from '../../domain/inbox/collections.js';
import { getMessageContent } from '../../domain/inbox/messageContent.js';
import { buildReplyEmail } from '../../domain/inbox/replyEmail.js';
import { getStatusAfterReply } from '../../domain/inbox/statusChanges.js';
import { PUBLIC_PAGE } from '../../domain/page/collections.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { findSolicitations } from '../../domain/roles/findSolicitations.js';
import { SCOPE_TABLE } from '../../domain/roles/roleTable.js';
import {
  buildUpdateData,
  getCollectionReference,
  parseRecord,
  readRecord,
} from '../../server/records.js';

/** campaignMailer, unlike mailer, reports whether a failed message may still have been accepted. */
async function sendEmail({ campaignMailer }, email) {
  const session = campaignMailer.openSession();
  try {
    return await session.sendMail(email);
  } finally {
    session.close();
  }
}

function createReply(message, { id, text, now }) {
  const to = normalizeEmail(getMessageContent(message).email);
  if (!isValidEmail(to)) {
    throw new AppError('reply_address_missing', `Message ${message.id} has no valid email`);
  }
  if (message.replies.length >= MAX_REPLY_COUNT) {
    throw new AppError('reply_limit_reached', `A message holds ${MAX_REPLY_COUNT} replies`, {
      max_count: MAX_REPLY_COUNT,
    });
  }
  if (!SCOPE_TABLE[message.scope].allowsSolicitation && findSolicitations(text).length > 0) {
    throw new AppError('reply_solicits', `text asks for votes or money in scope ${message.scope}`);
  }
  return { id, text, to, sent_at: now.toISOString(), status: 'unconfirmed' };
}

/** Stores the reply as 'unconfirmed'. Its id derives from `text`, so only one call claims it. */
function claimReply({ firestore, clock }, reference, text) {
  const id = computeContentHash(text);
  return firestore.runTransaction(async (transaction) => {
    const message = parseRecord(INBOX_MESSAGES, await transaction.get(reference));
    if (message === null) {
      throw new AppError('message_missing', `Message ${reference.id} does not exist`);
    }
    const earlierReply = message.replies.find((reply) => reply.id === id);
    if (earlierReply) return { message, reply: earlierReply, isRepeat: true };

    const now = clock.now();
    const reply = createReply(message, { id, text, now });
    transaction.update(reference, buildUpdateData(now, { replies: [...message.replies, reply] }));
    return { message, reply, isRepeat: false };
  });
}

/** Applies `getChanges(message)`, unless the owner has deleted the message in the meantime. */
function updateMessage({ firestore, clock }, reference, getChanges) {
  return firestore.runTransaction(async (transaction) => {
    const message = parseRecord(INBOX_MESSAGES, await transaction.get(reference));
    if (message) transaction.update(reference, buildUpdateData(clock.now(), getChanges(message)));
  });
}

function releaseClaim(context, reference, replyId) {
  return updateMessage(context, reference, ({ replies }) => ({
    replies: replies.filter(({ id }) => id !== replyId),
  }));
}

function confirmReply(context, reference, replyId) {
  return updateMessage(context, reference, ({ replies, status }) => ({
    replies: replies.map((reply) => (reply.id === replyId ? { ...reply, status: 'sent' } : reply)),
    status: getStatusAfterReply(status),
  }));
}

/** Emails `input.text` to a message's sender at most once. Resolves to `{ status, is_repeat }`. */
export async function sendInboxReply(context, { input, profile, email: accountEmail }) {
  const { firestore } = context;
  const { message_id: messageId, text } = input;
  const reference = getCollectionReference(firestore, profile.id, INBOX_MESSAGES).doc(messageId);
  const page = await readRecord(firestore, profile.id, PUBLIC_PAGE, SINGLETON_ID);
  const { message, reply, isRepeat } = await claimReply(context, reference, text);
  if (isRepeat) return { status: reply.status, is_repeat: true };

  const email = buildReplyEmail({ profile, page, scope: message.scope, accountEmail, text });
  const { outcome, reason } = await sendEmail(context, { ...email, to: reply.to });
  if (outcome === 'failed' || outcome === 'transient') {
    await releaseClaim(context, reference, reply.id);
    throw new AppError('reply_failed', `The reply was not sent: ${reason}`, { reason });
  }
  if (outcome === 'sent') await confirmReply(context, reference, reply.id);
  return { status: outcome, is_repeat: false };
}
