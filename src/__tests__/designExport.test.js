import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createFakeFiles } from '../../test/fakes/device/files.js';
import { openDesignEditor } from '../../test/jest/designs.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { photos } from '../services/device/photos.js';
import { viewCapture } from '../services/device/viewCapture.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

/** Stubs the native libraries with files whose names state their size in pixels. */
function stubNativeCapture({ pixelRatio = 3, roundingError = 0 } = {}) {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  captureRef.mockImplementation(async (view) => {
    const { width, height } = StyleSheet.flatten(view.props.style);
    return `/tmp/${Math.round(width * pixelRatio) + roundingError}x${Math.round(height * pixelRatio)}.png`;
  });
  ImageManipulator.manipulate.mockImplementation((source) => {
    const [width, height] = (source.uri ?? source).match(/\d+/g).map(Number);
    const bitmap = { uri: source, width, height, release: jest.fn() };
    bitmap.saveAsync = async () => ({
      uri: `file:///resized/${bitmap.width}x${bitmap.height}.png`,
    });
    return {
      resize: (size) => Object.assign(bitmap, size),
      renderAsync: async () => bitmap,
      release: jest.fn(),
    };
  });
}

/** Uses the real capture and photo adapters. A capture keeps the URI that states its size. */
async function openExportSheet(options) {
  const files = { ...createFakeFiles(), moveFile: async (uri) => uri };
  const services = await openDesignEditor({ ...options, services: { files, photos, viewCapture } });
  await pressControl('Share or save');
  return services;
}

async function shareDesign({ log }) {
  await pressControl('Share image');
  await waitFor(() => expect(log.sharedFiles).toHaveLength(1));
  return log.sharedFiles[0].uri;
}

beforeEach(() => {
  jest.clearAllMocks();
  stubNativeCapture();
});

test.each([2, 2.625, 3])(
  'captures 1080 × 1080 without rescaling at pixel ratio %d',
  async (pixelRatio) => {
    stubNativeCapture({ pixelRatio });
    const services = await openExportSheet();
    expect(await shareDesign(services)).toBe('file:///tmp/1080x1080.png');
  },
);

test('resizes a capture that rounding made one pixel too wide', async () => {
  stubNativeCapture({ roundingError: 1 });
  const services = await openExportSheet();
  expect(await shareDesign(services)).toBe('file:///resized/1080x1080.png');
});

test('captures only after the photo has loaded', async () => {
  await openExportSheet({ hasSamples: true });
  await pressControl('Share image');
  const stage = await screen.findByTestId('capture-stage', { includeHiddenElements: true });
  const photo = await waitFor(() => within(stage).UNSAFE_getByType(Image));
  await expect(
    waitFor(() => expect(captureRef).toHaveBeenCalled(), { timeout: 300 }),
  ).rejects.toThrow();
  photo.props.onLoad();
  await waitFor(() => expect(captureRef).toHaveBeenCalled());
});

test('the shared file is named after the app and the time', async () => {
  const services = await openDesignEditor();
  await pressControl('Share or save');
  expect(await shareDesign(services)).toMatch(/Rostrum-[0-9-]{17}[.]png$/);
});

test('saving asks for write-only access and adds the file', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await openExportSheet();
  await pressControl('Save to photos');
  await waitFor(() => expect(Asset.create).toHaveBeenCalledWith('file:///tmp/1080x1080.png'));
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
});

test('sharing still works after photo permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  const services = await openExportSheet();
  await pressControl('Save to photos');
  await screen.findByText(/isn’t allowed to save to your photos/);
  expect(await shareDesign(services)).toBe('file:///tmp/1080x1080.png');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('warns when a UK imprint has no addresses', async () => {
  await openExportSheet({ profile: { country: 'GB' } });
  expect(await screen.findByText(/disclaimer is missing details/)).toBeOnTheScreen();
});

test('does not warn about the US prefill', async () => {
  await openExportSheet();
  await screen.findByText('Copy alt text');
  expect(screen.queryByText(/disclaimer is missing details/)).toBeNull();
});

test('copies alt text made from the design’s words', async () => {
  const { log } = await openExportSheet();
  await pressControl('Copy alt text');
  expect(log.copiedTexts[0]).toMatch(/^Meet Dana for City Council, Ward 3\. Paid for by /);
});

test('an outdated countdown can be updated before it is shared', async () => {
  await renderLocalApp();
  await pressControl('New design');
  await pressControl('Countdown template');
  fireEvent(await screen.findByLabelText(/^Edit text: \d+$/), 'accessibilityAction');
  await fillField('Words', '999');
  await pressControl('Done');
  await pressControl('Done');
  await pressControl('Share or save');
  await pressControl('Update it');
  expect(await screen.findByText(/^\d{1,2} days until election day/)).toBeOnTheScreen();
});

test('a warning about a prompt opens that text', async () => {
  await renderLocalApp();
  await pressControl('New design');
  await pressControl('Event template');
  await pressControl('Share or save');
  await pressControl('Change it');
  expect(await screen.findByLabelText('Words')).toHaveDisplayValue('Add the day and time');
});
