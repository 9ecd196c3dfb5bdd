import { buildMessages, buildPromptSections } from '../../domain/assistant/buildPrompt.js';
import { describeRewriteTask } from '../../domain/assistant/describeTask.js';
import { finalizeModelText } from '../../domain/assistant/finalizeModelText.js';
import { AppError } from '../../domain/errors.js';
import { runPaidRequest } from '../../server/credits.js';
import { loadAuthor } from './loadAuthor.js';

/** Charges one credit, unless the text comes back unchanged. */
export function rewriteText(context, { input: brief, profile }) {
  return runPaidRequest(context, {
    profile,
    requestId: brief.request_id,
    usageType: 'rewrite',
    maxCreditCost: 1,
    async generateResult() {
      const author = await loadAuthor(context, profile, brief);
      const messages = buildMessages(
        buildPromptSections(author, brief),
        describeRewriteTask(brief),
      );
      const modelText = await context.languageModel.generateText({ messages });
      const text = finalizeModelText(modelText, { voice: author.voice, brief });
      if (text === brief.text) {
        throw new AppError('model_unchanged', 'The completion equals input.text');
      }
      return { result: { text }, creditCost: 1 };
    },
  });
}
