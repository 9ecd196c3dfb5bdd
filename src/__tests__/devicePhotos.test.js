import { ImageManipulator } from 'expo-image-manipulator';
import { requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { photos } from '../services/device/photos.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

/** Encodes an image of `size`, and resolves to the manipulation context that recorded the steps. */
async function encodeImageOfSize(size, options) {
  const bitmap = { ...size, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => bitmap,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  await photos.encodeImage({ uri: 'file:///photo.jpg', ...options });
  return context;
}

test('a large image is reduced by at most half in each step', async () => {
  const { resize } = await encodeImageOfSize({ width: 4000, height: 3000 }, { maxSide: 640 });
  expect(resize.mock.calls.map(([{ width }]) => width)).toEqual([2000, 1000, 640]);
});

test('a small image is not enlarged', async () => {
  const { resize } = await encodeImageOfSize({ width: 400, height: 300 }, { maxSide: 640 });
  expect(resize).not.toHaveBeenCalled();
});

test('a square is cropped from the centre', async () => {
  const options = { maxSide: 640, isSquare: true };
  const { crop } = await encodeImageOfSize({ width: 400, height: 300 }, options);
  expect(crop).toHaveBeenCalledWith({ originX: 50, originY: 0, width: 300, height: 300 });
});

test('saving asks for permission on iOS, but not on Android 11', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  await photos.savePhoto('file:///design.png');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
