import createQrCode from 'qrcode-generator';

const AUTOMATIC_VERSION = 0;
const QUIET_ZONE_MODULES = 4;

/** Returns an SVG `path` of the dark modules, in a square `size` modules wide with its quiet zone. */
export function buildQrCodePath(url) {
  const code = createQrCode(AUTOMATIC_VERSION, 'M');
  // The library keeps only the low byte of each character.
  code.addData(url.replace(/[^\x21-\x7e]+/g, encodeURIComponent));
  code.make();
  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (!code.isDark(row, column)) continue;
      path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
    }
  }
  return { path, size: moduleCount + 2 * QUIET_ZONE_MODULES };
}
