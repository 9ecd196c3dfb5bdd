import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';
import { HOUR_MS } from '../time.js';

export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_SENDER_NAME_LENGTH = 120;
/** Keeps a message with replies of MAX_MESSAGE_LENGTH under Firestore's document size limit. */
export const MAX_REPLY_COUNT = 50;
export const MAX_DAILY_REPLY_COUNT = 300;
/** Long enough for an Undo to reach the server over a poor connection. */
export const ERASE_DELAY_MS = HOUR_MS;
export const MESSAGE_STATUSES = ['open', 'waiting', 'replied', 'closed'];
export const ENTERED_SOURCES = ['phone', 'door', 'other'];

/** A message's content is `received ?? entered`: `{ source, name, email, phone, text }`. */
export const INBOX_MESSAGES = defineCollection({
  name: 'inbox_messages',
  fields: {
    scope: field.scope(),
    status: field.oneOf(MESSAGE_STATUSES),
    follow_up_date: field.date(),
    notes: field.text(MAX_MESSAGE_LENGTH),
    reply_draft: field.text(MAX_MESSAGE_LENGTH),
    /** Typed in by the owner; `source` is one of ENTERED_SOURCES. */
    entered: field.map(5, null),
    /** Set when the owner deletes the message. The app hides it, and the server erases it then. */
    erase_at: field.instant(),
  },
  serverFields: {
    /** `source` is 'page', 'volunteer' or 'sms'. */
    received: null,
    /** { id, text, to, sent_at, status: 'sent' | 'unconfirmed' } */
    replies: [],
  },
});

/** One record for each blocked email address or phone number; its id is getBlockId(address). */
export const BLOCKED_SENDERS = defineCollection({
  name: 'blocked_senders',
  fields: { address: field.text(254) },
});

export const collections = [INBOX_MESSAGES, BLOCKED_SENDERS];
