import { DEFAULT_BRAND_COLORS, MAX_BRAND_COLOR_COUNT } from './collections.js';
import { ensureContrast, mixColors, parseHexColor, pickReadableColor, WHITE } from './colors.js';

const DARK_TEXT = '#14181F';
const MUTED_TEXT = '#4B5563';
const TINT_RATIO = 0.93;

/** Returns two to four '#RRGGBB' values. Invalid entries are dropped, and defaults fill the gap. */
export function normalizeBrandColors(colors) {
  const validColors = (Array.isArray(colors) ? colors : []).map(parseHexColor).filter(Boolean);
  const filledColors = [...validColors, ...DEFAULT_BRAND_COLORS.slice(validColors.length)];
  return filledColors.slice(0, MAX_BRAND_COLOR_COUNT);
}

/**
 * Derives every colour that the page, emails and designs use. All values are '#RRGGBB' whatever
 * `colors` holds, so they are safe in CSS. `onX` and `yOnX` reach 4.5:1 on `x`; `text` and every
 * `…Text` reach it on `background` and on `tint`.
 */
export function deriveBrandTheme(colors) {
  const [primary, accent, third = accent, fourth = third] = normalizeBrandColors(colors);
  const tint = mixColors(primary, WHITE, TINT_RATIO);
  const onPrimary = pickReadableColor([WHITE, DARK_TEXT], primary);
  return {
    primary,
    accent,
    third,
    fourth,
    onPrimary,
    onAccent: pickReadableColor([primary, WHITE, DARK_TEXT], accent),
    accentOnPrimary: pickReadableColor([accent, onPrimary], primary),
    background: WHITE,
    tint,
    border: mixColors(tint, DARK_TEXT, 0.12),
    text: DARK_TEXT,
    mutedText: MUTED_TEXT,
    primaryText: ensureContrast(primary, tint),
    accentText: ensureContrast(accent, tint),
  };
}
