export const PRINT_DPI = 300;

const LETTER_COUNTRIES = 'US CA MX PH BZ CL CO CR GT NI PA PR SV VE'.split(' ');
const SCREEN_DEFAULTS = { isPrint: false, safeTop: 0, safeBottom: 0, disclaimerSize: 2.3 };

/**
 * `layout` selects a template's composition. Template sizes are in units, of which the canvas is
 * `unitCount` wide. `safeTop` and `safeBottom` are the pixels that a channel's controls cover.
 */
export const FORMATS = {
  social_square: { ...SCREEN_DEFAULTS, layout: 'square', unitCount: 100, size: [1080, 1080] },
  story: {
    ...SCREEN_DEFAULTS,
    layout: 'tall',
    unitCount: 100,
    size: [1080, 1920],
    safeTop: 250,
    safeBottom: 250,
  },
  landscape: {
    ...SCREEN_DEFAULTS,
    layout: 'wide',
    unitCount: 160,
    size: [1200, 630],
    disclaimerSize: 2.6,
  },
  card: {
    ...SCREEN_DEFAULTS,
    isPrint: true,
    layout: 'wide',
    unitCount: 160,
    sizeByPaper: { letter: [1650, 1275], a: [1748, 1240] },
    disclaimerSize: 3.2,
    qrCodeSize: 24,
  },
  poster: {
    ...SCREEN_DEFAULTS,
    isPrint: true,
    layout: 'tall',
    unitCount: 100,
    sizeByPaper: { letter: [2550, 3300], a: [2480, 3508] },
    disclaimerSize: 2.05,
    qrCodeSize: 14,
  },
};

export const FORMAT_IDS = Object.keys(FORMATS);
export const SCREEN_FORMAT_IDS = FORMAT_IDS.filter((format) => !FORMATS[format].isPrint);

/** Returns 'letter' or 'a'. */
export const getPaperSeries = (country) => (LETTER_COUNTRIES.includes(country) ? 'letter' : 'a');

/** Returns the exported `{ width, height }` in pixels. */
export function getFormatSize(format, country) {
  const { size, sizeByPaper } = FORMATS[format];
  const [width, height] = size ?? sizeByPaper[getPaperSeries(country)];
  return { width, height };
}
