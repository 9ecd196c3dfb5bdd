import { z } from 'zod';
import { MAX_DAILY_REPLY_COUNT, MAX_MESSAGE_LENGTH } from '../../domain/inbox/collections.js';
import { DAY_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { sendInboxReply } from './sendInboxReply.js';

export const functions = {
  sendInboxReply: defineCallable({
    inputSchema: z.object({
      message_id: idSchema,
      text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    }),
    rateLimit: { maxCount: MAX_DAILY_REPLY_COUNT, windowMs: DAY_MS },
    handler: sendInboxReply,
  }),
};
