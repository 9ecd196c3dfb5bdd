// Usage: npm run screenshots -- [scenario…] [--dark] [--width=320] [--text-scale=2]
// Runs the scenarios in ./scenarios against the preview and writes their PNGs to screenshots/.

import { mkdir, readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../../test/support/launchChromium.js';
import { openPreview } from '../../test/support/openPreview.js';

const ANIMATION_DURATION_MS = 450;

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    dark: { type: 'boolean' },
    width: { type: 'string', default: '390' },
    'text-scale': { type: 'string' },
  },
});
const colorScheme = flags.dark ? 'dark' : 'light';
const textScale = Number(flags['text-scale'] ?? 1);
const outputDirectory = `screenshots/${colorScheme}-${flags.width}${textScale === 1 ? '' : `-text${textScale}`}`;

/** Runs in the page. A browser has no system text size, so this enlarges text as AppText caps it. */
function enlargeText(scale) {
  const getMaxScale = (element, fontSize) => {
    if (element.closest('a[role=tab], [role=progressbar], [role=img], [data-testid=editor-canvas]'))
      return 1;
    if (fontSize >= 36 || element.closest('[data-testid=screen-header]')) return 1.3;
    return fontSize >= 22 || element.closest('[role=tab]') ? 1.5 : 2;
  };
  const changes = [...document.querySelectorAll('[dir=auto]:not([data-scaled])')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.includes('Nunito'))
    .map(({ element, style }) => ({
      element,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
    }));
  for (const { element, fontSize, lineHeight } of changes) {
    const factor = Math.min(scale, getMaxScale(element, fontSize));
    element.dataset.scaled = 'true';
    Object.assign(element.style, {
      fontSize: `${fontSize * factor}px`,
      lineHeight: `${lineHeight * factor}px`,
    });
  }
}

async function runScenario(browser, name) {
  const { captureScreens } = await import(`./scenarios/${name}.js`);
  const preview = await openPreview(browser, { width: Number(flags.width), colorScheme });

  async function captureScreen(screenName) {
    await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
    if (textScale !== 1) await preview.page.evaluate(enlargeText, textScale);
    const path = `${outputDirectory}/${name}-${screenName}.png`;
    await preview.page.screenshot({ path });
    console.log(path);
  }

  try {
    await captureScreens({ ...preview, browser, outputDirectory, captureScreen });
  } catch (error) {
    process.exitCode = 1;
    console.error(`Scenario ${name} failed: ${error.message}`);
    await captureScreen('failure');
  } finally {
    new Set(preview.errors).forEach((message) =>
      console.error(`Console error: ${message.slice(0, 600)}`),
    );
    await preview.close();
  }
}

const allNames = (await readdir(new URL('scenarios', import.meta.url))).map((file) =>
  basename(file, '.js'),
);
await mkdir(outputDirectory, { recursive: true });
const browser = await launchChromium();
try {
  for (const name of positionals.length > 0 ? positionals : allNames)
    await runScenario(browser, name);
} finally {
  await browser.close();
}
