// Replaces colour names with values. A text's colour is only a preference: it gives way to one that
// is readable on whatever lies beneath the text, wherever the user has moved it.

import { BLACK, computeContrast, MIN_TEXT_CONTRAST, mixColors, WHITE } from '../../brand/colors.js';
import { deriveBrandTheme } from '../../brand/deriveBrandTheme.js';
import { findBackdrops } from './findBackdrops.js';

// At an equal ratio, two dark colours are harder to tell apart than two light ones.
const MIN_ORNAMENT_CONTRASTS = { light: 1.6, dark: 2.2 };
const MIN_CHOSEN_COLOR_CONTRAST = 3;
const BACKING_OUTSET_EM = 0.22;

/** Returns the colours that templates and text layers refer to by name. */
export function buildPalette(brandColors) {
  const { primary, accent, third, fourth, tint, text, onPrimary, onAccent } =
    deriveBrandTheme(brandColors);
  return {
    primary,
    accent,
    third,
    fourth,
    tint,
    white: WHITE,
    dark: text,
    primaryShade: mixColors(primary, onPrimary, 0.08),
    accentShade: mixColors(accent, onAccent, 0.08),
    accentTint: mixColors(accent, WHITE, 0.84),
  };
}

const hasContrast = (color, backgrounds, minContrast) =>
  backgrounds.every((background) => computeContrast(color, background) >= minContrast);

/** Returns undefined when no colour suits all `backgrounds`. One always suits a single background. */
function findReadableColor(preferred, backgrounds, palette) {
  return [preferred, palette.primary, WHITE, palette.dark, BLACK].find((color) =>
    hasContrast(color, backgrounds, MIN_TEXT_CONTRAST),
  );
}

function pickOrnamentColor(preferred, backgrounds, palette) {
  const shade = hasContrast(WHITE, backgrounds, MIN_TEXT_CONTRAST) ? 'dark' : 'light';
  if (hasContrast(preferred, backgrounds, MIN_ORNAMENT_CONTRASTS[shade])) return preferred;
  return findReadableColor(preferred, backgrounds, palette) ?? preferred;
}

function colorMarker(marker, backgrounds, palette) {
  const fill = pickOrnamentColor(palette[marker.fill], backgrounds, palette);
  return { ...marker, fill, color: findReadableColor(palette.primary, [fill], palette) };
}

function colorText(element, { backgrounds, isOnPhoto }, palette) {
  const preferred = palette[element.color] ?? palette.primary;
  const plate = element.plate && { ...element.plate, color: palette[element.plate.color] };
  const marker = element.marker && colorMarker(element.marker, backgrounds, palette);
  const surfaces = plate ? [plate.color] : backgrounds;
  const isDirectlyOnPhoto = isOnPhoto && !plate;
  const colored = { ...element, plate, marker, surfaces };

  if (element.hasChosenColor) {
    const isHardToRead =
      !isDirectlyOnPhoto && !hasContrast(preferred, surfaces, MIN_CHOSEN_COLOR_CONTRAST);
    return { ...colored, color: preferred, isHardToRead };
  }
  const color = isDirectlyOnPhoto ? undefined : findReadableColor(preferred, surfaces, palette);
  if (color) return { ...colored, color };

  const outset = element.fontSize * BACKING_OUTSET_EM;
  const backed = { ...element, plate: { color: 'primary', radius: outset, outset } };
  return colorText(backed, { backgrounds: [palette.primary], isOnPhoto: false }, palette);
}

/** A faint background photo can lighten or darken its colour by up to its opacity. */
function listBackdropColors({ color, opacity }) {
  return opacity ? [BLACK, WHITE].map((pixel) => mixColors(color, pixel, opacity)) : [color];
}

function colorElement(element, paintedElements, { palette, background }) {
  const color = palette[element.color];
  if (element.type === 'photo') {
    return {
      ...element,
      color,
      initialsColor: findReadableColor(palette.primary, [color], palette),
    };
  }
  const isDecoration = element.isOrnament || element.isOutline;
  if (element.type !== 'text' && !isDecoration) return { ...element, color };

  const backdrops = findBackdrops(element.frame, paintedElements);
  const backgrounds = backdrops.flatMap((backdrop) =>
    backdrop ? listBackdropColors(backdrop) : [background],
  );
  if (isDecoration) return { ...element, color: pickOrnamentColor(color, backgrounds, palette) };
  const isOnPhoto = backdrops.some((backdrop) => backdrop?.image && !backdrop.opacity);
  return colorText(element, { backgrounds, isOnPhoto }, palette);
}

export function applyColors(elements, colors) {
  const paintedElements = [];
  for (const element of elements) {
    paintedElements.push(colorElement(element, paintedElements, colors));
  }
  return paintedElements;
}
