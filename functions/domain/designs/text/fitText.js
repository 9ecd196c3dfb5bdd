// Line breaking from font metrics. A thumbnail, the editor and the exported file therefore break
// lines identically on both platforms, which adjustsFontSizeToFit does not guarantee.

import { measureText } from './measureText.js';

const MAX_WORD_LENGTH = 32;
const BALANCE_STEP_COUNT = 40;
const IDEOGRAPHS = '\\u2e80-\\u9fff\\uff00-\\uffef';
// A line may break after a space, hyphen, slash or ideograph, and inside an overlong word.
const TOKEN_PATTERN = new RegExp(
  `(?:[${IDEOGRAPHS}][、。，！？]?|[^ /\\-${IDEOGRAPHS}]{1,${MAX_WORD_LENGTH}}[/\\-]?|[/\\-]) ?`,
  'gu',
);

const UNBREAKABLE_SPACE_PATTERN = new RegExp(
  [
    String.raw`(?<=\p{L}) (?=\d{1,2}[,.]?(?: |$))`, // Ward 3, March 25
    String.raw`(?<=\b\d{1,2}) (?=de )|(?<=\b\d{1,2} de) `, // 25 de marzo
    String.raw`(?<=\d) (?=[AaPp]\.?[Mm]\b)`, // 6:30 PM
    String.raw`(?<=\d[A-Z]?) (?=\d[A-Z]{2}\b)`, // The postcode RV1 2AB
  ].join('|'),
  'gu',
);
const NO_BREAK_SPACE = '\u00a0';

function splitTokens(paragraph) {
  const text = paragraph.replace(/\s+/g, ' ').replace(UNBREAKABLE_SPACE_PATTERN, NO_BREAK_SPACE);
  return (text.match(TOKEN_PATTERN) ?? []).map((token) => token.replaceAll(NO_BREAK_SPACE, ' '));
}

function tokenizeParagraphs(text, font) {
  return text
    .trim()
    .split(/\s*[\r\n]\s*/)
    .map((paragraph) =>
      splitTokens(paragraph).map((token) => ({
        token,
        advance: measureText(token, font),
        width: measureText(token.trimEnd(), font),
      })),
    );
}

function wrapLines(paragraphs, maxWidth) {
  return paragraphs.flatMap((tokens) => {
    const lines = [];
    for (const { token, advance, width } of tokens) {
      const line = lines.at(-1);
      if (line && line.advance + width <= maxWidth) {
        line.text += token;
        line.width = line.advance + width;
        line.advance += advance;
      } else {
        lines.push({ text: token, advance, width });
      }
    }
    return lines;
  });
}

/** Binary search for the largest integer from 1 to `max` that satisfies `predicate`, or else 1. */
function findLargestInteger(max, predicate) {
  let [low, high] = [1, Math.floor(max)];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (predicate(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Returns the largest whole `fontSize` up to `maxFontSize` at which `text` fits, its `lines`,
 * balanced so that the last is not a lone word, and the `width` of the longest.
 *
 * @param font `{ fontFamily, tracking, lineHeight }`, the last two in em.
 */
export function fitText({ text, font, maxWidth, maxHeight, maxFontSize }) {
  const paragraphs = tokenizeParagraphs(text, font);
  const fontSize = findLargestInteger(maxFontSize, (size) => {
    const lines = wrapLines(paragraphs, maxWidth / size);
    const isWithinHeight = lines.length * size * font.lineHeight <= maxHeight;
    return isWithinHeight && lines.every((line) => line.width * size <= maxWidth);
  });

  const wrapNarrowed = (step) =>
    wrapLines(paragraphs, (maxWidth / fontSize) * (1 - (step - 1) / 100));
  const lineCount = wrapNarrowed(1).length;
  const lines = wrapNarrowed(
    findLargestInteger(BALANCE_STEP_COUNT, (step) => wrapNarrowed(step).length === lineCount),
  );
  return {
    fontSize,
    lines: lines.map((line) => line.text.trimEnd()),
    width: Math.max(0, ...lines.map((line) => line.width)) * fontSize,
  };
}
