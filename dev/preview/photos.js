import { encodeImage } from '../../src/services/device/imageEncoder.js';
import { pickPhoto } from '../../src/services/device/photoPicker.js';
import { sharing } from './sharing.js';

/** A browser has no photo library, so saving downloads the file. */
export const photos = { pickPhoto, encodeImage, savePhoto: (uri) => sharing.shareFile({ uri }) };
