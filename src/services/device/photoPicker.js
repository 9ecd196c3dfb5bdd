import { launchImageLibraryAsync } from 'expo-image-picker';

/**
 * Opens the system's picker, which needs no permission on iOS or Android. With `isSquare` it also
 * opens the system's cropper. Resolves to `{ uri, mimeType }`, or null when cancelled.
 */
export async function pickPhoto({ isSquare }) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: isSquare,
    aspect: [1, 1],
    quality: 1,
  });
  return assets?.length > 0 ? { uri: assets[0].uri, mimeType: assets[0].mimeType } : null;
}
