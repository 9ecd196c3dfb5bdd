import { Buffer } from 'node:buffer';
import { AppError } from '../../../functions/domain/errors.js';

const PICKED_URI = 'file:///picked/photo';

/** `stubPickedPhoto` sets what `pickPhoto` returns; until then the user cancels the picker. */
export function createFakePhotos(files) {
  let pickedPhoto = null;
  const photos = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    savedUris: [],
    stubPickedPhoto(content = 'photo', mimeType = 'image/jpeg') {
      files.contents.set(PICKED_URI, Buffer.from(content));
      pickedPhoto = { uri: PICKED_URI, mimeType };
    },
    pickPhoto: async () => pickedPhoto,
    encodeImage: async ({ uri, maxSide }) => ({
      base64: await files.readBase64(uri),
      width: maxSide,
      height: maxSide,
    }),
    async savePhoto(uri) {
      photos.permissionRequestCount += 1;
      if (!photos.isPermissionGranted) {
        throw new AppError('photo_permission_denied', 'Photo library permission is denied');
      }
      photos.savedUris.push(uri);
    },
  };
  return photos;
}
