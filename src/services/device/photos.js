import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { encodeImage } from './imageEncoder.js';
import { pickPhoto } from './photoPicker.js';

// From this API level, an app adds its own images through MediaStore without a permission.
const SCOPED_STORAGE_API_LEVEL = 30;

async function requireWritePermission() {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return;
  const { granted, status } = await requestPermissionsAsync(true, []);
  if (!granted) {
    throw new AppError('photo_permission_denied', `Photo library permission is ${status}`);
  }
}

export const photos = {
  pickPhoto,
  encodeImage,

  /** Adds the file at `uri`, which needs an extension, to the photo library. */
  async savePhoto(uri) {
    await requireWritePermission();
    await Asset.create(uri);
  },
};
