import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const MAX_MESSAGE_LENGTH = 5000;
export const MESSAGE_STATUSES = ['open', 'waiting', 'replied', 'closed'];

/** A message's content is `received ?? entered`: `{ source, name, email, phone, text }`. */
export const INBOX_MESSAGES = defineCollection({
  name: 'inbox_messages',
  fields: {
    scope: field.scope(),
    status: field.oneOf(MESSAGE_STATUSES),
    follow_up_date: field.date(),
    notes: field.text(MAX_MESSAGE_LENGTH),
    /** Typed in by the owner; `source` is 'phone', 'door' or 'other'. */
    entered: field.map(5, null),
  },
  serverFields: {
    /** `source` is 'page', 'volunteer' or 'sms'. */
    received: null,
    replies: [],
  },
});

export const collections = [INBOX_MESSAGES];
