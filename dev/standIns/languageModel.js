// Composes readable text from the request, so the app can be used without a model.

import { composeDraft } from './composeDraft.js';
import { composeAdaptation, composeRewrite } from './composeRewrite.js';
import { composeSummary } from './composeSummary.js';

function composeText(messages) {
  const task = messages.at(-1).content;
  const promptText = messages.map(({ content }) => content).join('\n');
  const readElement = (tagName) =>
    promptText.match(new RegExp(`<${tagName}>\\n([^<]*)\\n</${tagName}>`))?.[1];
  const prompt = { task, promptText, readElement };

  if (promptText.includes('<summary_request>')) return composeSummary(messages);
  if (task.startsWith('Adapt')) return composeAdaptation(prompt);
  return task.startsWith('Rewrite') ? composeRewrite(prompt) : composeDraft(prompt);
}

export function createLanguageModelStandIn({ settings }) {
  if (settings.MODEL_BASE_URL) return {};
  return { languageModel: { generateText: async ({ messages }) => composeText(messages) } };
}
