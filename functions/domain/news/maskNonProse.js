const MARKUP_PATTERNS = [
  /<!--[\s\S]*?(?:-->|$)/,
  /<script\b[\s\S]*?(?:<\/script>|$)/,
  /<style\b[\s\S]*?(?:<\/style>|$)/,
  /<\/?[a-z](?:"[^"<]*"|'[^'<]*'|[^<>"'])*>/,
];
const ADDRESS_PATTERNS = [
  /\b(?:https?:\/\/|www\.)[^\s<>"]+/,
  /(?<![\w.+-])[\w.+-]+@[\w.-]+/,
  /(?<![\w.-])[\w.-]+\.[a-z]{2,10}\/[^\s<>"]*/,
];
const combinePatterns = (patterns) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'gi');
const MARKUP = combinePatterns(MARKUP_PATTERNS);
const ADDRESSES = combinePatterns(ADDRESS_PATTERNS);
const BLOCK_TAG = /^<\/?(?:p|div|li|td|th|h[1-6]|blockquote|figcaption)\b/i;

/** Returns `length` characters that no name can span. */
const createBoundary = (length) => ' |'.padEnd(length);

/** Blanks markup and addresses, keeping every offset. A name can span only an inline tag. */
export function maskNonProse(text) {
  return text
    .replace(MARKUP, (markup) =>
      BLOCK_TAG.test(markup) ? createBoundary(markup.length) : ' '.repeat(markup.length),
    )
    .replace(ADDRESSES, (address) => createBoundary(address.length));
}
