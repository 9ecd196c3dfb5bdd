import { buildAdaptMessages } from '../../domain/assistant/buildPrompt.js';
import { straightenPunctuation } from '../../domain/channels/straightenPunctuation.js';
import { AppError } from '../../domain/errors.js';
import { runPaidRequest } from '../../server/credits.js';
import { loadAuthor } from './loadAuthor.js';

async function adaptForChannel({ languageModel }, request) {
  const { channel } = request;
  try {
    const text = await languageModel.generateText({ messages: buildAdaptMessages(request) });
    return { channel, text: channel === 'sms' ? straightenPunctuation(text) : text };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { channel, code: error.code };
  }
}

/** Adapts for every channel in parallel, and charges one credit for each that succeeds. */
export function adaptDraft(context, { input, profile }) {
  return runPaidRequest(context, {
    profile,
    requestId: input.request_id,
    usageType: 'adapt',
    maxCreditCost: input.channels.length,
    async generate() {
      const author = await loadAuthor(context, profile);
      const outcomes = await Promise.all(
        input.channels.map((channel) =>
          adaptForChannel(context, { ...author, channel, text: input.text }),
        ),
      );
      const variants = outcomes.filter((outcome) => 'text' in outcome);
      const failures = outcomes.filter((outcome) => 'code' in outcome);
      if (variants.length === 0) throw new AppError(failures[0].code, 'Every channel failed');
      return { result: { variants, failures }, creditCost: variants.length };
    },
  });
}
