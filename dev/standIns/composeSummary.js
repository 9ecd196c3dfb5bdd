/** Answers a summary prompt without a model: the article's first three sentences. */
export function composeSummary(messages) {
  const [, articleText] = messages.at(-1).content.match(/<article_text>([\s\S]*)<\/article_text>/);
  const sentences = articleText.trim().split(/(?<=[.!?]["”]?)\s+(?=["“]?\p{Lu})|\n+/u);
  return [
    ...sentences.slice(0, 3).map((sentence) => `- ${sentence}`),
    'WHY: People in your area may ask where you stand on this.',
  ].join('\n');
}
