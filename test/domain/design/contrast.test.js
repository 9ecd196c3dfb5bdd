import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { THEMES, TONES } from '../../../src/design/tokens.js';

extend([a11yPlugin]);

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textPlaceholder',
  'primary',
  'warning',
  'error',
  'success',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'primaryContainer', background: 'text' },
];

for (const [name, colors] of Object.entries(THEMES)) {
  test(`text in the ${name} theme has a contrast of 4.5:1`, () => {
    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) => colord(colors[foreground]).contrast(colors[background]) < 4.5,
    );
    assert.deepEqual(failingPairs, []);
  });
}
