import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ASSETS, BRAND_KIT } from '../../functions/domain/brand/collections.js';
import { DESIGNS } from '../../functions/domain/designs/collections.js';
import { getLayer } from '../../functions/domain/designs/layers.js';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { HEADLINE_LABEL, openDesignEditor } from '../../test/jest/designs.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';

const HIDDEN = { includeHiddenElements: true };

async function editHeadline(words) {
  fireEvent(screen.getByLabelText(HEADLINE_LABEL), 'accessibilityAction');
  await fillField('Words', words);
  await pressControl('Done');
}

async function waitForSyncedDesign({ backend }) {
  await waitFor(() => expect(backend.server.listRecords(DESIGNS)).toHaveLength(1));
  return backend.server.listRecords(DESIGNS)[0];
}

describe('editor', () => {
  test('an edit made offline reaches the server after reconnecting', async () => {
    const services = await openDesignEditor();
    services.network.emit(false);
    await editHeadline('Hello, Ward 3');
    services.network.emit(true);
    expect(getLayer(await waitForSyncedDesign(services), 'headline').text).toBe('Hello, Ward 3');
  });

  test('undo and redo step through an edit', async () => {
    await openDesignEditor();
    await editHeadline('Hello');
    await pressControl('Undo');
    expect(await screen.findByLabelText(HEADLINE_LABEL)).toBeOnTheScreen();
    await pressControl('Redo');
    expect(await screen.findByLabelText('Edit text: Hello')).toBeOnTheScreen();
  });

  test('a drag stores a placement for the current format', async () => {
    const services = await openDesignEditor();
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
    const { backend } = await openDesignEditor({ hasSamples: true });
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
    await openDesignEditor();
    expect(within(screen.getByTestId('editor-canvas')).getByText('Meet Dana')).toHaveProp(
      'allowFontScaling',
      false,
    );
  });

  test('Extras adds a missing logo to the brand kit', async () => {
    const { photos, backend } = await openDesignEditor();
    photos.stubPickedPhoto('logo');
    await pressControl('Extras');
    await pressControl(/^Add a logo/);
    await waitFor(() =>
      expect(backend.server.listRecords(BRAND_KIT)[0]?.logo_path).toEqual(expect.any(String)),
    );
  });

  test('Choose is busy while a photo is being encoded', async () => {
    const { photos } = await openDesignEditor();
    photos.stubPickedPhoto('photo');
    photos.encodeImage = () => new Promise(() => undefined);
    await pressControl('Photo');
    await pressControl('Choose');
    expect(await screen.findByRole('button', { name: 'Choose', busy: true })).toBeOnTheScreen();
  });

  test('a picked photo is uploaded as an asset', async () => {
    const services = await openDesignEditor();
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
    const services = await openDesignEditor();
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
    await waitFor(() =>
      expect(screen.getByTestId('editor-canvas', HIDDEN)).toHaveStyle({
        backgroundColor: '#A3162B',
      }),
    );
  });

  test('an invalid hex code is refused with a message', async () => {
    await enterMainColor('red;}');
    expect(await screen.findByText(/Use 3 or 6 digits/)).toBeOnTheScreen();
  });
});
