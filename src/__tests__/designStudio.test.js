import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import { ASSETS, BRAND_KIT } from '../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../functions/domain/designs/collections.js';
import { getLayer } from '../../functions/domain/designs/layers.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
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

const HEADLINE_LABEL = 'Edit text: Meet Dana';
const HIDDEN = { includeHiddenElements: true };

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

async function openEditor(options) {
  const services = await renderLocalApp(options);
  await pressControl('New design');
  await pressControl('Introduction template');
  await screen.findByLabelText(HEADLINE_LABEL);
  return services;
}

async function editHeadline(words) {
  fireEvent(screen.getByLabelText(HEADLINE_LABEL), 'accessibilityAction');
  await fillField('Words', words);
  await pressControl('Done');
}

async function shareDesign({ log }) {
  await pressControl('Share image');
  await waitFor(() => expect(log.sharedFiles).toHaveLength(1));
  return log.sharedFiles[0].uri;
}

async function waitForSyncedDesign({ backend }) {
  await waitFor(() => expect(backend.server.listRecords(DESIGNS)).toHaveLength(1));
  return backend.server.listRecords(DESIGNS)[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  stubNativeCapture();
});

describe('export', () => {
  test.each([2, 2.625, 3])(
    'captures 1080 × 1080 without rescaling at pixel ratio %d',
    async (pixelRatio) => {
      stubNativeCapture({ pixelRatio });
      const services = await openEditor({ services: { viewCapture } });
      await pressControl('Share or save');
      expect(await shareDesign(services)).toBe('file:///tmp/1080x1080.png');
    },
  );

  test('resizes a capture that rounding made one pixel too wide', async () => {
    stubNativeCapture({ roundingError: 1 });
    const services = await openEditor({ services: { viewCapture } });
    await pressControl('Share or save');
    expect(await shareDesign(services)).toBe('file:///resized/1080x1080.png');
  });

  test('captures only after the photo has loaded', async () => {
    await openEditor({ hasSamples: true, services: { viewCapture } });
    await pressControl('Share or save');
    await pressControl('Share image');
    const stage = await screen.findByTestId('capture-stage', HIDDEN);
    await expect(
      waitFor(() => expect(captureRef).toHaveBeenCalled(), { timeout: 300 }),
    ).rejects.toThrow();
    within(stage).UNSAFE_getByType(Image).props.onLoad();
    await waitFor(() => expect(captureRef).toHaveBeenCalled());
  });

  test('saving asks for write-only access and adds the file', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    await openEditor({ services: { viewCapture, photos } });
    await pressControl('Share or save');
    await pressControl('Save to photos');
    await waitFor(() => expect(Asset.create).toHaveBeenCalledWith('file:///tmp/1080x1080.png'));
    expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  });

  test('sharing still works after photo permission is denied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    const services = await openEditor({ services: { viewCapture, photos } });
    await pressControl('Share or save');
    await pressControl('Save to photos');
    await screen.findByText(/isn’t allowed to save to your photos/);
    expect(await shareDesign(services)).toBe('file:///tmp/1080x1080.png');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test('warns when a UK imprint has no addresses', async () => {
    await openEditor({ profile: { country: 'GB' } });
    await pressControl('Share or save');
    expect(await screen.findByText(/disclaimer is missing details/)).toBeOnTheScreen();
  });

  test('does not warn about the US prefill', async () => {
    await openEditor();
    await pressControl('Share or save');
    await screen.findByText('Copy alt text');
    expect(screen.queryByText(/disclaimer is missing details/)).toBeNull();
  });

  test('copies alt text made from the design’s words', async () => {
    const { log } = await openEditor();
    await pressControl('Share or save');
    await pressControl('Copy alt text');
    expect(log.copiedTexts[0]).toMatch(/^Meet Dana for City Council, Ward 3\. Paid for by /);
  });
});

describe('editor', () => {
  test('an edit made offline reaches the server after reconnecting', async () => {
    const services = await openEditor();
    services.network.emit(false);
    await editHeadline('Hello, Ward 3');
    services.network.emit(true);
    expect(getLayer(await waitForSyncedDesign(services), 'headline').text).toBe('Hello, Ward 3');
  });

  test('undo and redo step through an edit', async () => {
    await openEditor();
    await editHeadline('Hello');
    await pressControl('Undo');
    expect(await screen.findByLabelText(HEADLINE_LABEL)).toBeOnTheScreen();
    await pressControl('Redo');
    expect(await screen.findByLabelText('Edit text: Hello')).toBeOnTheScreen();
  });

  test('a drag stores a placement for the current format', async () => {
    const services = await openEditor();
    fireGestureHandler(getByGestureTestId('drag-headline'), [
      { translationY: 0 },
      { translationY: -10 },
      { translationY: -400 },
    ]);
    expect(
      getLayer(await waitForSyncedDesign(services), 'headline').placements.social_square.y,
    ).toBeLessThan(0.5);
  });

  test('a pinch stores the photo’s zoom', async () => {
    const { backend } = await openEditor({ hasSamples: true });
    fireGestureHandler(await waitFor(() => getByGestureTestId('pinch-photo')), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]);
    const listZooms = () =>
      backend.server.listRecords(DESIGNS).map((design) => getLayer(design, 'image').zoom);
    await waitFor(() => expect(listZooms()).toContain(2));
  });

  test('text on a design ignores the system’s text size', async () => {
    await openEditor();
    expect(within(screen.getByTestId('editor-canvas')).getByText('Meet Dana')).toHaveProp(
      'allowFontScaling',
      false,
    );
  });

  test('a picked photo is uploaded as an asset', async () => {
    const services = await openEditor();
    services.photos.stubPickedPhoto('photo');
    await pressControl('Photo');
    await pressControl('Choose');
    const assetId = getLayer(await waitForSyncedDesign(services), 'image').asset_id;
    await waitFor(() =>
      expect(services.backend.server.readData(ASSETS, assetId)?.data).toBe(btoa('photo')),
    );
  });
});

test('Make an image fills the templates with a post’s words', async () => {
  const post = {
    id: 'post',
    step: 'publish',
    title: 'Night bus',
    body: 'Keep the night bus. #Transit',
  };
  await renderLocalApp({ records: [{ collection: DRAFTS, records: [post] }] });
  await openTab('Create');
  fireEvent.press(await screen.findByText('Night bus'));
  await pressControl('Make an image');
  await pressControl('Quote template');
  expect(await screen.findByLabelText('Edit text: Keep the night bus.')).toBeOnTheScreen();
});

describe('saved designs', () => {
  async function openDesignMenu() {
    await renderLocalApp({ hasSamples: true });
    await openTab('Create');
    await pressControl('Designs', 'tab');
    await pressControl('More actions for Door card');
  }

  test('Duplicate adds a copy', async () => {
    await openDesignMenu();
    await pressControl('Duplicate');
    expect(await screen.findByText('Door card (copy)')).toBeOnTheScreen();
  });

  test('a deleted design comes back with Undo', async () => {
    await openDesignMenu();
    await pressControl('Delete');
    await waitFor(() => expect(screen.queryAllByText('Door card')).toHaveLength(0));
    await pressControl('Undo');
    expect(await screen.findByText('Door card')).toBeOnTheScreen();
  });
});

describe('brand kit', () => {
  async function enterMainColor(hexText) {
    const services = await openEditor();
    await pressControl('Brand');
    await pressControl(/^Main color/);
    await fillField('Hex code', hexText);
    await pressControl('Use this color');
    return services;
  }

  test('a hex code without # is stored', async () => {
    const { backend } = await enterMainColor('a3162b');
    await waitFor(() =>
      expect(backend.server.listRecords(BRAND_KIT)[0]?.colors[0]).toBe('#A3162B'),
    );
  });

  test('a new colour reaches an existing design', async () => {
    await enterMainColor('#a3162b');
    expect(screen.getByTestId('editor-canvas', HIDDEN)).toHaveStyle({ backgroundColor: '#A3162B' });
  });

  test('an invalid hex code is refused with a message', async () => {
    await enterMainColor('red;}');
    expect(await screen.findByText(/Use 3 or 6 digits/)).toBeOnTheScreen();
  });
});
