// Brackets that are no gap: editorial marks, and the label of a Markdown link.
const PLACEHOLDER_PATTERN =
  /\[(?!sic\]|pause\]|applause\])(?=[^\]\n]{0,80}\p{L})[^[\]\n]{1,80}\](?!\()/giu;

/** Returns `[{ start, end, type: 'placeholder' }]` for each "[unknown fact]" in `text`. */
export function findPlaceholders(text) {
  return Array.from(text.matchAll(PLACEHOLDER_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    type: 'placeholder',
  }));
}
