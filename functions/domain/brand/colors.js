// Colour arithmetic on #RRGGBB strings.

import { colord } from 'colord';

export const MIN_TEXT_CONTRAST = 4.5;
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const MIX_STEP_COUNT = 25;
const HEX_PATTERN = /^#?([\da-f]{3}|[\da-f]{6})$/i;

export const formatHexColor = (color) => colord(color).toHex().toUpperCase();
export const convertToHsl = (color) => colord(color).toHsl();

/** Returns '#RRGGBB' for three or six hex digits, with or without '#', and null for anything else. */
export function parseHexColor(input) {
  const digits = typeof input === 'string' && HEX_PATTERN.exec(input.trim())?.[1];
  return digits ? formatHexColor(`#${digits}`) : null;
}

// colord's a11y plugin rounds luminance, which can pass a pair just below the WCAG threshold.
function computeLuminance(color) {
  const { r, g, b } = colord(color).toRgb();
  const [red, green, blue] = [r, g, b].map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function computeContrast(first, second) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Interpolates in sRGB: `ratio` 0 returns `color` and 1 returns `target`. */
export function mixColors(color, target, ratio) {
  const [start, end] = [color, target].map((value) => colord(value).toRgb());
  const mixChannel = (name) => start[name] + (end[name] - start[name]) * ratio;
  return formatHexColor({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') });
}

/** Darkens or lightens `color` just enough to reach `minContrast` (at most 4.5) on `background`. */
export function ensureContrast(color, background, minContrast = MIN_TEXT_CONTRAST) {
  const isDark = computeContrast(WHITE, background) > computeContrast(BLACK, background);
  const target = isDark ? WHITE : BLACK;
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, target, step / MIX_STEP_COUNT);
    if (computeContrast(candidate, background) >= minContrast) return candidate;
  }
  return target;
}

/** Returns the first of `candidates` that is readable on `background`, or else adjusts the last. */
export function pickReadableColor(candidates, background) {
  return (
    candidates.find((color) => computeContrast(color, background) >= MIN_TEXT_CONTRAST) ??
    ensureContrast(candidates.at(-1), background)
  );
}
