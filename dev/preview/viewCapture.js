import { createViewCapture } from '../../src/services/device/viewCapture.js';

/** A browser has no temporary files, so a capture is a data URL. */
export const viewCapture = createViewCapture({ result: 'data-uri' });
