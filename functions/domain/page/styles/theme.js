import { ensureContrast, pickReadableColor } from '../../brand/colors.js';

const WARM_BACKGROUND = '#FBF8F2';

/** Returns the CSS custom properties. Every value is derived, so none holds text from a user. */
function buildThemeProperties(theme, font) {
  // A readable second colour suits the brand better than a darkened yellow or pastel.
  const brandText = pickReadableColor([theme.primary, theme.accent, theme.primaryText], theme.tint);
  return {
    primary: theme.primary,
    'on-primary': theme.onPrimary,
    accent: theme.accent,
    'on-accent': theme.onAccent,
    'accent-on-primary': theme.accentOnPrimary,
    third: theme.third,
    fourth: theme.fourth,
    surface: theme.background,
    tint: theme.tint,
    warm: WARM_BACKGROUND,
    border: theme.border,
    text: theme.text,
    muted: theme.mutedText,
    'primary-text': ensureContrast(brandText, WARM_BACKGROUND),
    'heading-font': font.cssStack,
    'heading-weight': font.headingWeight,
  };
}

function buildFontFace(font, fontUrl) {
  const source = fontUrl.replace(/["<>\\\s]/g, encodeURIComponent);
  return (
    `@font-face{font-family:'${font.label}';font-weight:${font.headingWeight};` +
    `font-display:swap;src:url("${source}")}`
  );
}

export function buildThemeStyles({ theme, font, fontUrl }) {
  const declarations = Object.entries(buildThemeProperties(theme, font)).map(
    ([name, value]) => `--${name}:${value}`,
  );
  return `${fontUrl ? buildFontFace(font, fontUrl) : ''}:root{${declarations.join(';')}}`;
}
