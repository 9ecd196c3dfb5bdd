import { FONT_METRICS, MEASURED_CHARACTERS } from './fontMetrics.js';

const CHARACTER_INDEXES = new Map([...MEASURED_CHARACTERS].map((value, index) => [value, index]));

// Other characters may come from a system font, so their widths are generous estimates.
const ESTIMATED_WIDTHS = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u2600-\u27bf\u{1f000}-\u{1faff}]/u, 1.35],
  [/[\u2e80-\uffef\u{20000}-\u{3ffff}]/u, 1.02],
  [/\p{Lu}/u, 0.86],
];
const DEFAULT_WIDTH = 0.7;

function measureCharacter(character, widths) {
  const index =
    CHARACTER_INDEXES.get(character) ?? CHARACTER_INDEXES.get(character.normalize('NFD')[0]);
  if (index !== undefined) return widths[index];
  return ESTIMATED_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
}

/** Returns the width of one line in em, without kerning. `tracking` is letter spacing in em. */
export function measureText(text, { fontFamily, tracking = 0 }) {
  const { widths } = FONT_METRICS[fontFamily];
  let width = 0;
  for (const character of text) width += measureCharacter(character, widths) + tracking;
  return width;
}
