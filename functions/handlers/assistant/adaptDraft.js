import { buildMessages, buildPromptSections } from '../../domain/assistant/buildPrompt.js';
import { describeAdaptTask } from '../../domain/assistant/describeTask.js';
import { finalizeModelText } from '../../domain/assistant/finalizeModelText.js';
import { AppError } from '../../domain/errors.js';
import { runPaidRequest } from '../../server/credits.js';
import { loadAuthor } from './loadAuthor.js';

async function adaptForChannel({ languageModel }, { sections, voice, brief, channel }) {
  try {
    const messages = buildMessages(sections, describeAdaptTask(brief, channel));
    const modelText = await languageModel.generateText({ messages });
    return {
      channel,
      text: finalizeModelText(modelText, { voice, brief, isSms: channel === 'sms' }),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { channel, code: error.code };
  }
}

/** Adapts for every channel in parallel, and charges one credit for each that succeeds. */
export function adaptDraft(context, { input: brief, profile }) {
  return runPaidRequest(context, {
    profile,
    requestId: brief.request_id,
    usageType: 'adapt',
    maxCreditCost: brief.channels.length,
    async generateResult() {
      const author = await loadAuthor(context, profile, brief);
      const sections = buildPromptSections(author, brief);
      const outcomes = await Promise.all(
        brief.channels.map((channel) =>
          adaptForChannel(context, { sections, voice: author.voice, brief, channel }),
        ),
      );
      const variants = outcomes.filter((outcome) => 'text' in outcome);
      const failures = outcomes.filter((outcome) => 'code' in outcome);
      if (variants.length === 0) throw new AppError(failures[0].code, 'Every channel failed');
      return { result: { variants, failures }, creditCost: variants.length };
    },
  });
}
