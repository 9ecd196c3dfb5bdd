// Writes the app icon, Android's adaptive icon and the splash image from the logo's paths.

import { LOGO_PATHS, LOGO_SIZE } from '../src/design/logoPaths.js';
import { THEMES } from '../src/design/tokens.js';
import { launchChromium } from '../test/support/launchChromium.js';

// Android masks an adaptive icon to its central two thirds, hence the padding.
const IMAGES = [
  { name: 'icon', size: 1024, padding: 0, background: THEMES.light.primary },
  { name: 'adaptive-icon', size: 1024, padding: 22 },
  { name: 'splash-icon', size: 1024, padding: 0 },
  { name: 'notification-icon', size: 96, padding: -10, color: '#FFFFFF' },
];

const browser = await launchChromium();
for (const { name, size, padding, background = 'transparent', color } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const viewBox = [-padding, -padding, LOGO_SIZE + 2 * padding, LOGO_SIZE + 2 * padding].join(' ');
  const paths = LOGO_PATHS.map(({ d, fill }) => `<path d="${d}" fill="${color ?? fill}"/>`).join(
    '',
  );
  await page.setContent(
    `<body style="margin:0;background:${background}"><svg style="display:block" viewBox="${viewBox}">${paths}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
