import { HOUR_MS } from '../../domain/time.js';
import { defineCallable } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { adaptSchema, draftSchema, reportSchema, rewriteSchema } from './inputSchemas.js';
import { OUTPUT_REPORTS, reportOutput } from './reportOutput.js';

const generateDraft = createLazyHandler(() => import('./generateDraft.js'), 'generateDraft');
const rewriteText = createLazyHandler(() => import('./rewriteText.js'), 'rewriteText');
const adaptDraft = createLazyHandler(() => import('./adaptDraft.js'), 'adaptDraft');

// Longer than MODEL_TIMEOUT_MS, so a slow model is reported instead of the function being killed.
export const MODEL_CALLABLE_TIMEOUT_SECONDS = 115;

const defineModelCallable = (inputSchema, handler) =>
  defineCallable({ timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS, inputSchema, handler });

export const functions = {
  draft: defineModelCallable(draftSchema, generateDraft),
  rewrite: defineModelCallable(rewriteSchema, rewriteText),
  adapt: defineModelCallable(adaptSchema, adaptDraft),
  reportOutput: defineCallable({
    inputSchema: reportSchema,
    rateLimit: { maxCount: 20, windowMs: HOUR_MS },
    handler: reportOutput,
  }),
};

export const expiringCollections = ['paid_results', 'style_summaries', OUTPUT_REPORTS];
export const profileOwnedCollections = [OUTPUT_REPORTS];
