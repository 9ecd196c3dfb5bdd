import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { AppError } from '../../../functions/domain/errors.js';
import { encodeImage } from './imageEncoder.js';
import { pickPhoto } from './photoPicker.js';

export const photos = {
  pickPhoto,
  encodeImage,

  /** Asks for write-only access, then adds the file at `uri`, which needs an extension. */
  async savePhoto(uri) {
    const { granted, status } = await requestPermissionsAsync(true, []);
    if (!granted) {
      throw new AppError('photo_permission_denied', `Photo library permission is ${status}`);
    }
    await Asset.create(uri);
  },
};
