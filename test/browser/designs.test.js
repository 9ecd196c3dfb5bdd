import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { after, afterEach, before, describe, test } from 'node:test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { DEFAULT_BRAND_COLORS } from '../../functions/domain/brand/collections.js';
import { selectFormat, shareImage, startDrag } from '../support/designStudio.js';
import { launchChromium } from '../support/launchChromium.js';
import { openPreview } from '../support/openPreview.js';
import { runServerAction } from '../support/runServerAction.js';
import { waitUntil } from '../support/waitUntil.js';

const FORMATS = [
  { name: 'Square', size: [1080, 1080] },
  { name: 'Story', size: [1080, 1920] },
  { name: 'Landscape', size: [1200, 630] },
  { name: 'Card', size: [1650, 1275], hasQrCode: true },
  { name: 'Poster', size: [2550, 3300], hasQrCode: true },
];
const LOCATION_MARKER = 'GPSLatitude 39.96 N';

let browser;
let preview;
let account;

before(async () => {
  browser = await launchChromium();
  preview = await openPreview(browser, { deviceScaleFactor: 2.625 });
  account = await preview.signIn({ role: 'candidate' });
  await preview.pressControl('New design');
  await preview.pressControl('Introduction template');
});
after(() => browser.close());

async function exportPng() {
  await preview.pressControl('Share or save');
  const bytes = await shareImage(preview);
  await preview.pressControl('Close');
  return PNG.sync.read(bytes);
}

/** Returns the share of the pixels that are exactly `hexColor` and opaque. */
function measureColorShare({ data }, hexColor) {
  const expected = Buffer.from(`${hexColor.slice(1)}FF`, 'hex').readUInt32BE();
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data.readUInt32BE(offset) === expected) matchCount += 1;
  }
  return matchCount / (data.length / 4);
}

/** Returns a 3000 × 2000 JPEG whose EXIF segment contains LOCATION_MARKER. */
async function createGeotaggedJpeg() {
  const page = await browser.newPage({ viewport: { width: 3000, height: 2000 } });
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await page.close();
  const exif = Buffer.from(`Exif\0\0${LOCATION_MARKER}`);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}

describe('gestures', () => {
  const getHeadline = () => preview.findControl('Edit text: Meet Dana');
  const measureHeadlineOffset = () =>
    getHeadline().evaluate(
      (element) =>
        element.getBoundingClientRect().y -
        element.closest('[data-testid=editor-canvas]').getBoundingClientRect().y,
    );

  async function dragBy(locator, translation) {
    await startDrag(preview.page, locator, translation);
    await preview.page.mouse.up();
    await preview.findControl('Done').waitFor();
  }
  afterEach(() => preview.pressControl('Done'));

  test('dragging moves text', async () => {
    const initialOffset = await measureHeadlineOffset();
    await dragBy(getHeadline(), { x: 0, y: -200 });
    await waitUntil(
      async () => (await measureHeadlineOffset()) < initialOffset - 150,
      'higher text',
    );
  });

  test('dragging the corner handle resizes text', async () => {
    await dragBy(getHeadline(), { x: 0, y: 40 });
    const { width } = await getHeadline().boundingBox();
    await dragBy(preview.page.getByTestId('resize-handle'), { x: -80, y: 0 });
    await waitUntil(
      async () => (await getHeadline().boundingBox()).width < width - 50,
      'narrower text',
    );
  });
});

for (const { name, size, hasQrCode } of FORMATS) {
  describe(`an exported ${name}`, () => {
    let png;
    before(async () => {
      await selectFormat(preview, name);
      png = await exportPng();
    });

    test(`measures ${size.join(' × ')}`, () => {
      assert.deepEqual([png.width, png.height], size);
    });

    test('holds both brand colours', () => {
      for (const color of DEFAULT_BRAND_COLORS)
        assert.ok(measureColorShare(png, color) > 0.005, color);
    });

    if (!hasQrCode) return;
    test('has a QR code of the published page’s address', async () => {
      const page = await runServerAction('readDocument', {
        path: `profiles/${account.uid}/public_page/main`,
      });
      assert.equal(
        decodeQrCode(new Uint8ClampedArray(png.data), png.width, png.height).data,
        page.published_url,
      );
    });
  });
}

describe('a picked photo', () => {
  let asset;
  before(async () => {
    const buffer = await createGeotaggedJpeg();
    await preview.pressControl('Photo');
    const [chooser] = await Promise.all([
      preview.page.waitForEvent('filechooser'),
      preview.pressControl('Replace'),
    ]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    asset = await waitUntil(async () => {
      const assets = await runServerAction('readCollection', {
        path: `profiles/${account.uid}/assets`,
      });
      return assets.find(({ id }) => !id.startsWith('sample-'));
    }, 'the uploaded asset');
  });

  test('reaches the server resized', () => {
    assert.deepEqual([asset.width, asset.height], [2048, 1365]);
  });

  test('loses its EXIF segment', () => {
    assert.equal(Buffer.from(asset.data, 'base64').includes(LOCATION_MARKER), false);
  });
});

test('the studio logs no console error', () => {
  assert.deepEqual(preview.errors, []);
});
