import { z } from 'zod';
import {
  INBOX_MESSAGES,
  MAX_DAILY_REPLY_COUNT,
  MAX_MESSAGE_LENGTH,
} from '../../domain/inbox/collections.js';
import { DAY_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { eraseDeletedMessages } from './eraseDeletedMessages.js';

export const functions = {
  sendInboxReply: defineCallable({
    inputSchema: z.object({
      message_id: idSchema,
      text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    }),
    rateLimit: { maxCount: MAX_DAILY_REPLY_COUNT, windowMs: DAY_MS },
    handler: createLazyHandler(() => import('./sendInboxReply.js'), 'sendInboxReply'),
  }),
};

export const scheduledJobs = [eraseDeletedMessages];
export const fieldOverrides = [
  {
    collectionGroup: INBOX_MESSAGES.name,
    fieldPath: 'erase_at',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
  },
];
