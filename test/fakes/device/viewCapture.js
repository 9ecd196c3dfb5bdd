/** `capturedSizes` records the pixel size of each capture. */
export function createFakeViewCapture(files) {
  const capturedSizes = [];
  return {
    capturedSizes,
    getLayoutScale: () => 1 / 3,
    capturePng(view, { width, height }) {
      const name = `${capturedSizes.push({ width, height })}.png`;
      return files.writeFile({ profileId: 'captures', name, content: `PNG ${width}x${height}` });
    },
  };
}
