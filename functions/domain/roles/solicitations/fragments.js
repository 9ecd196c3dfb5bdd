// Regular expression sources that both languages use. A space matches a short run of white space.

// \b treats accented letters as separators, so the ends of a word are spelled out.
const LETTER = '[a-zà-ÿ]';
export const CAPITALIZED_WORD = `[A-ZÀ-Þ](?:['’][A-Z]|a?c[A-Z])?${LETTER}+`;
export const SENTENCE_START = String.raw`(?<=^|[.!?:¡¿\n]\s{0,3})`;
export const SENTENCE_END = String.raw`(?=\s{0,3}(?:[.!?\n]|$))`;
/** A few words within one sentence. */
export const GAP = String.raw`[^.!?\n]{0,40}`;
export const AMOUNT = String.raw`(?:[$£€]\s?\d{1,6}|\d{1,6}\s?(?:€|dollars|bucks|pounds|euros|dólares|pesos))`;

/** Returns a pattern that matches any of `sources` as whole words. */
export function compilePattern(sources, flags) {
  const alternatives = sources.join('|').replace(/ /g, String.raw`\s{1,3}`);
  return new RegExp(`(?<!${LETTER})(?:${alternatives})(?!${LETTER})`, flags);
}
