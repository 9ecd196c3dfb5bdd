import { findPlaceholders } from '../findPlaceholders.js';
import { APPROXIMATION_MATCHERS, FRACTION_MATCHERS } from './approximations.js';
import { DATE_MATCHERS } from './dates.js';
import { FIGURE_MATCHER, PHONE_MATCHER } from './figures.js';
import { LINK_MATCHERS } from './links.js';
import { TIME_MATCHERS } from './times.js';

// An earlier matcher wins, so the digits of a link or a date are not also a figure.
const MATCHERS = [
  ...LINK_MATCHERS,
  PHONE_MATCHER,
  ...FRACTION_MATCHERS,
  ...DATE_MATCHERS,
  ...TIME_MATCHERS,
  FIGURE_MATCHER,
  ...APPROXIMATION_MATCHERS,
];

// Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const NON_ASCII_DIGIT_PATTERN = /[٠-٩۰-۹०-९০-৯０-９]/g;
const ZERO_CODE_POINTS = [0xff10, 0x9e6, 0x966, 0x6f0, 0x660];

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return codePoint - ZERO_CODE_POINTS.find((zero) => zero <= codePoint);
}

/** Overwrites ascending `spans` with a character that no matcher accepts, keeping every offset. */
function maskSpans(text, spans) {
  const parts = spans.map(
    ({ start, end }, index) =>
      text.slice(spans[index - 1]?.end ?? 0, start) + '<'.repeat(end - start),
  );
  return parts.join('') + text.slice(spans.at(-1)?.end ?? 0);
}

/**
 * Returns each link, date and figure of `text` as `{ start, end, type }` with canonical keys.
 *
 * - `providedKeys`: what the value vouches for when it appears in a source.
 * - `acceptedKeys`: a source must provide one of them. Empty when the value asserts nothing.
 * - `qualifierKeys`: when not empty, a source must provide one of these too.
 */
export function scanValues(text) {
  let remainingText = maskSpans(text, findPlaceholders(text)).replace(
    NON_ASCII_DIGIT_PATTERN,
    convertDigit,
  );
  return MATCHERS.flatMap(({ pattern, parseMatch }) => {
    const values = Array.from(remainingText.matchAll(pattern)).flatMap((match) => {
      const value = parseMatch(match);
      const span = { start: match.index, end: match.index + match[0].length };
      return value ? { qualifierKeys: [], ...value, ...span } : [];
    });
    remainingText = maskSpans(remainingText, values);
    return values;
  });
}
