import { buildDraftMessages } from '../../domain/assistant/buildPrompt.js';
import { runPaidRequest } from '../../server/credits.js';
import { loadAuthor } from './loadAuthor.js';

export function generateDraft(context, { input, profile }) {
  return runPaidRequest(context, {
    profile,
    requestId: input.request_id,
    usageType: 'draft',
    maxCreditCost: 1,
    async generate() {
      const messages = buildDraftMessages({
        ...(await loadAuthor(context, profile)),
        idea: input.idea,
      });
      const text = await context.languageModel.generateText({ messages });
      return { result: { text }, creditCost: 1 };
    },
  });
}
