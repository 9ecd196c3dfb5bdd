import { getBase64Length, MAX_ASSET_BYTES } from '../../../functions/domain/brand/collections.js';
import { AppError } from '../../../functions/domain/errors.js';

// PNG ignores `quality`, so every attempt also reduces the size.
const ATTEMPTS = [
  { sideRatio: 1, quality: 0.85 },
  { sideRatio: 0.85, quality: 0.7 },
  { sideRatio: 0.6, quality: 0.7 },
  { sideRatio: 0.4, quality: 0.6 },
  { sideRatio: 0.2, quality: 0.6 },
];

async function encodeAttempt(photos, options) {
  try {
    return await photos.encodeImage(options);
  } catch (error) {
    throw new AppError('image_unreadable', `The image could not be decoded: ${error?.message}`);
  }
}

/** Encodes the image at `uri` within `maxBytes`, and resolves to the values of an ASSETS record. */
export async function compressImage(photos, { maxSide, maxBytes = MAX_ASSET_BYTES, ...options }) {
  for (const { sideRatio, quality } of ATTEMPTS) {
    const attempt = { ...options, quality, maxSide: Math.round(maxSide * sideRatio) };
    const { base64, width, height } = await encodeAttempt(photos, attempt);
    if (base64.length <= getBase64Length(maxBytes)) {
      return { mime_type: options.mimeType, width, height, data: base64 };
    }
  }
  throw new AppError('image_too_large', `The image exceeds maxBytes ${maxBytes} at every size`, {
    max_bytes: maxBytes,
  });
}
