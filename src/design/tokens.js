// The only source of colours, type and sizes. LOOK.md explains how they are used.

export const THEMES = {
  light: {
    background: '#F6F3EE',
    surface: '#FFFFFF',
    surfaceMuted: '#EEE9E1',
    text: '#17212B',
    textSecondary: '#4B5563',
    textPlaceholder: '#626A76',
    border: '#DFD8CC',
    borderStrong: '#7D7568',
    primary: '#0A6660',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DCEEEB',
    accent: '#B86E00',
    warning: '#7A4300',
    warningContainer: '#FCEBCB',
    error: '#B3261E',
    errorContainer: '#FBE3E0',
    success: '#1B6B3B',
    backdrop: 'rgba(16, 23, 26, 0.5)',
  },
  dark: {
    background: '#10171A',
    surface: '#1A2327',
    surfaceMuted: '#253136',
    text: '#F1EFEA',
    textSecondary: '#B4BDBF',
    textPlaceholder: '#97A3A7',
    border: '#303E44',
    borderStrong: '#7F9096',
    primary: '#6FD3C7',
    onPrimary: '#04211E',
    primaryContainer: '#153B38',
    accent: '#F5C477',
    warning: '#F5C477',
    warningContainer: '#3B2C10',
    error: '#FF9F96',
    errorContainer: '#3F1C19',
    success: '#7FD6A0',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};

/** Foreground and background colour names for badges, banners and icon tiles. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

// Each weight is its own family, because Android does not derive weights from a loaded font.
export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

const { regular, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: extraBold, fontSize: 17, lineHeight: 22 },
  editor: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: extraBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { small: 12, control: 14, card: 18, sheet: 26, pill: 999 };
export const SIZES = { touchTarget: 48, button: 52, icon: 22 };
export const OPACITIES = { pressed: 0.65, disabled: 0.45 };
