// Composes readable text from the request, so the app can be used without a model.

function readElement(messages, tagName) {
  const prompt = messages.map(({ content }) => content).join('\n');
  return prompt
    .match(new RegExp(`<${tagName}>\\n([^<]*)\\n</${tagName}>`))?.[1]
    .replaceAll('&lt;', '<');
}

function shortenText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength);
  return prefix.match(/^[\s\S]*[.!?](?=\s)/)?.[0] ?? prefix.replace(/\s+\S*$/, '');
}

function composeText(messages) {
  const idea = readElement(messages, 'idea');
  if (idea) return `Neighbors, this matters. ${idea}\n\nTell me what you think, and pass it on.`;
  const maxLength = Number(
    messages
      .at(-1)
      .content.match(/at most ([\d,]+)/)[1]
      .replace(',', ''),
  );
  return shortenText(readElement(messages, 'text'), maxLength);
}

export function createLanguageModelStandIn({ settings }) {
  if (settings.MODEL_BASE_URL) return {};
  return { languageModel: { generateText: async ({ messages }) => composeText(messages) } };
}
