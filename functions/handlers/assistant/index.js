import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { CHANNELS } from '../../domain/channels/measureChannelText.js';
import { MAX_BODY_LENGTH, MAX_IDEA_LENGTH } from '../../domain/drafts/collections.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { adaptDraft } from './adaptDraft.js';
import { generateDraft } from './generateDraft.js';

// Longer than MODEL_TIMEOUT_MS, so a slow model is reported instead of the function being killed.
export const MODEL_CALLABLE_TIMEOUT_SECONDS = 115;

export const functions = {
  draft: defineCallable({
    timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
    inputSchema: z.object({
      request_id: idSchema,
      idea: z.string().trim().min(1).max(MAX_IDEA_LENGTH),
    }),
    handler: generateDraft,
  }),
  adapt: defineCallable({
    timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
    inputSchema: z.object({
      request_id: idSchema,
      text: z.string().trim().min(1).max(MAX_BODY_LENGTH),
      channels: z.array(z.enum(CHANNELS)).min(1).max(CHANNELS.length).transform(uniq),
    }),
    handler: adaptDraft,
  }),
};

export const expiringCollections = ['paid_results'];
