import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DEFAULT_BRAND_COLORS } from '../../../functions/domain/brand/collections.js';
import { computeContrast, parseHexColor } from '../../../functions/domain/brand/colors.js';
import {
  deriveBrandTheme,
  normalizeBrandColors,
} from '../../../functions/domain/brand/deriveBrandTheme.js';
import { BRAND_FONTS, getBrandFont } from '../../../functions/domain/brand/fonts.js';
import { getInitials } from '../../../functions/domain/brand/getInitials.js';

const hexColor = fc
  .noBias(fc.integer({ min: 0, max: 0xffffff }))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['accentOnPrimary', 'primary'],
  ['onAccent', 'accent'],
  ...['text', 'mutedText', 'primaryText', 'accentText'].flatMap((name) => [
    [name, 'background'],
    [name, 'tint'],
  ]),
];

test('parses hex with or without #, in either case, with spaces around it or in three digits', () => {
  assert.deepEqual(['#1d3461', '1D3461', ' 1d3461\n', '#0af'].map(parseHexColor), [
    '#1D3461',
    '#1D3461',
    '#1D3461',
    '#00AAFF',
  ]);
});

test('rejects anything but three or six hex digits', () => {
  for (const input of ['', 'red', '#12345', '#1D3461FF', '#fff;}body{', null, 123456]) {
    assert.equal(parseHexColor(input), null);
  }
});

test('computes the WCAG ratios of known pairs', () => {
  const ratios = ['#000000', '#767676', '#777777'].map((color) =>
    computeContrast(color, '#FFFFFF').toFixed(2),
  );
  assert.deepEqual(ratios, ['21.00', '4.54', '4.48']);
});

test('every foreground reaches 4.5:1 on random brand colours', () => {
  const property = fc.property(fc.array(hexColor, { minLength: 2, maxLength: 4 }), (colors) => {
    const theme = deriveBrandTheme(colors);
    return TEXT_PAIRS.every(
      ([text, surface]) => computeContrast(theme[text], theme[surface]) >= 4.5,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a theme holds only hex colours, whatever is stored', () => {
  const property = fc.property(fc.anything(), (colors) =>
    Object.values(deriveBrandTheme(colors)).every((color) => /^#[\dA-F]{6}$/.test(color)),
  );
  fc.assert(property, { seed: 1, examples: [[['red;}</style>', 'url(x)']]] });
});

test('fills a kit of one valid colour with the default accent', () => {
  assert.deepEqual(normalizeBrandColors(['nonsense', 'a3162b']), [
    '#A3162B',
    DEFAULT_BRAND_COLORS[1],
  ]);
});

test('an unknown font id resolves to the default font', () => {
  assert.equal(getBrandFont('constructor').id, 'nunito');
});

test('every font has an installed woff2 file', () => {
  const { resolve } = createRequire(import.meta.url);
  for (const { woff2Path } of Object.values(BRAND_FONTS))
    assert.match(resolve(woff2Path), /\.woff2$/);
});

test('initials are the first letters of the first and last words', () => {
  assert.deepEqual(['Dana M. Reyes', 'élodie', '李明', ''].map(getInitials), ['DR', 'É', '李', '']);
});

test('initials skip a title', () => {
  assert.equal(getInitials('Cllr Jane Okafor'), 'JO');
});
