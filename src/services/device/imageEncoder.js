import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

/** Decodes `source`, applies `transform`, and frees the native bitmap after `consume` resolves. */
async function withBitmap(source, transform, consume) {
  const context = ImageManipulator.manipulate(source);
  transform?.(context);
  const bitmap = await context.renderAsync();
  try {
    return await consume(bitmap);
  } finally {
    bitmap.release();
    context.release();
  }
}

const scaleSide = (length, scale) => Math.max(1, Math.round(length * scale));

function cropAndResize(context, bitmap, { isSquare, maxSide }) {
  const side = Math.min(bitmap.width, bitmap.height);
  const { width, height } = isSquare ? { width: side, height: side } : bitmap;
  if (isSquare) {
    const originX = Math.floor((bitmap.width - side) / 2);
    context.crop({ originX, originY: Math.floor((bitmap.height - side) / 2), width, height });
  }
  const finalScale = maxSide / Math.max(width, height);
  // Android resizes bilinearly, which leaves jagged edges below half size, so each step halves.
  let scale = 1;
  while (scale > finalScale) {
    scale = Math.max(scale / 2, finalScale);
    context.resize({ width: scaleSide(width, scale), height: scaleSide(height, scale) });
  }
}

/**
 * Resolves to `{ base64, width, height }`. The result is encoded from decoded pixels, so it has no
 * EXIF block and therefore no location.
 */
export function encodeImage({ uri, mimeType, quality, ...geometry }) {
  const saveOptions = { format: SAVE_FORMATS[mimeType], compress: quality, base64: true };
  return withBitmap(uri, null, (original) =>
    withBitmap(
      original,
      (context) => cropAndResize(context, original, geometry),
      (resized) => resized.saveAsync(saveOptions),
    ),
  );
}

/** Resolves to `uri` when the PNG measures `width` × `height` pixels, and else to a resized copy. */
export function ensurePngSize(uri, { width, height }) {
  return withBitmap(uri, null, (bitmap) => {
    if (bitmap.width === width && bitmap.height === height) return uri;
    return withBitmap(
      bitmap,
      (context) => context.resize({ width, height }),
      async (resized) => (await resized.saveAsync({ format: SaveFormat.PNG })).uri,
    );
  });
}
