// Contact sheets of every template: one for each format, brand kit, name length and photo state.

import { mkdir } from 'node:fs/promises';
import { PREVIEW_URL } from '../../../dev/addresses.js';
import { BRAND_KITS, CONTENT_CASES } from '../../../dev/contactSheet/cases.js';
import { FORMAT_IDS } from '../../../functions/domain/designs/formats.js';

const BUNDLE_TIMEOUT_MS = 300_000;
const HOST_PAGE = `<!doctype html><meta charset="utf-8"><body style="margin:0"><div id="root"></div>
<script src="/dev/contactSheet/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable"></script>`;

export async function captureScreens({ browser, outputDirectory }) {
  const page = await browser.newPage({ viewport: { width: 2000, height: 1700 }, locale: 'en-US' });
  await mkdir(`${outputDirectory}/templates`, { recursive: true });
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.route(/\/contact-sheet\?/, (route) =>
    route.fulfill({ contentType: 'text/html', body: HOST_PAGE }),
  );

  for (const kit of Object.keys(BRAND_KITS)) {
    for (const format of FORMAT_IDS) {
      await page.goto(`${PREVIEW_URL}/contact-sheet?${new URLSearchParams({ format, kit })}`, {
        timeout: BUNDLE_TIMEOUT_MS,
      });
      for (const [index, { personId, hasPhoto }] of CONTENT_CASES.entries()) {
        const path = `${outputDirectory}/templates/${format}-${kit}-${personId}-${hasPhoto ? 'photo' : 'no-photo'}.jpg`;
        await page.getByTestId('contact-sheet').nth(index).screenshot({ path, quality: 90 });
        console.log(path);
      }
    }
  }
  await page.close();
}
