import { captureRef } from 'react-native-view-shot';
import { ensurePngSize } from '../../src/services/device/imageEncoder.js';
import { viewCapture as deviceViewCapture } from '../../src/services/device/viewCapture.js';

/** A browser has no temporary files, so a capture is a data URL. */
export const viewCapture = {
  getLayoutScale: deviceViewCapture.getLayoutScale,
  capturePng: async (view, size) =>
    ensurePngSize(await captureRef(view, { format: 'png', result: 'data-uri' }), size),
};
