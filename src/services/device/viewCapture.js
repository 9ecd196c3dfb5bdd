import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { ensurePngSize } from './imageEncoder.js';
import { waitForNativeViews } from './waitForNativeViews.js';

/** `result` is view-shot's option of that name. */
export function createViewCapture({ result }) {
  return {
    /** Returns the layout units per output pixel at which a view must be laid out for capture. */
    getLayoutScale: () => 1 / PixelRatio.get(),

    /**
     * Resolves to the URI of a PNG of exactly `width` × `height` pixels, taken once the promise
     * `imagesLoaded` has resolved. view-shot's own size options are points on iOS and pixels on
     * Android, so the view's layout sets the size instead. Rounding at a fractional pixel ratio can
     * add a pixel, which ensurePngSize removes.
     */
    async capturePng(view, { width, height, imagesLoaded }) {
      await imagesLoaded;
      await waitForNativeViews();
      // Without useRenderInContext, iOS returns a blank image for a large or off-screen view.
      const path = await captureRef(view, { format: 'png', result, useRenderInContext: true });
      // iOS returns a bare path, and Android a file URI.
      return ensurePngSize(path.startsWith('/') ? `file://${path}` : path, { width, height });
    },
  };
}

export const viewCapture = createViewCapture({ result: 'tmpfile' });
