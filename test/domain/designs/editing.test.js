import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createDesign } from '../../../functions/domain/designs/createDesign.js';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../../functions/domain/designs/editHistory.js';
import { getFormatSize } from '../../../functions/domain/designs/formats.js';
import {
  adjustCrop,
  computeImageFrame,
  snapTranslation,
} from '../../../functions/domain/designs/geometry.js';
import { DEFAULT_CROP, upsertLayer } from '../../../functions/domain/designs/layers.js';
import { moveText, resizeText } from '../../../functions/domain/designs/placement.js';
import { removeText } from '../../../functions/domain/designs/removeText.js';
import { buildScene } from '../../../functions/domain/designs/scene/buildScene.js';

const RESOURCES = {
  brandKit: { colors: ['#1D3461', '#F2B544'], font: 'nunito' },
  photo: { uri: 'photo.jpg', width: 1200, height: 900 },
  disclaimer: 'Paid for by Dana',
  pageUrl: 'https://example.org/p/dana',
};
const DESIGN = createDesign({
  templateId: 'introduction',
  format: 'social_square',
  scope: 'campaign',
  texts: { headline: 'Meet Dana', office: 'Ward 3' },
});

const editLayer = (design, id, changes) => ({
  ...design,
  layers: upsertLayer(design, id, changes),
});
const switchFormat = (design, format) => ({ ...design, format, ...getFormatSize(format, 'US') });
const findElement = (design, id, resources = RESOURCES) =>
  buildScene(design, resources).elements.find((element) => element.id === id);

function placeHeadline(design, buildPlacement, change) {
  const placement = buildPlacement(
    buildScene(design, RESOURCES),
    findElement(design, 'headline'),
    change,
  );
  return editLayer(design, 'headline', { placements: { [design.format]: placement } });
}

test('moved text lands where it was dropped', () => {
  const before = findElement(DESIGN, 'headline').frame;
  const after = findElement(placeHeadline(DESIGN, moveText, { x: 100, y: -300 }), 'headline').frame;
  assert.deepEqual([after.x - before.x, after.y - before.y].map(Math.round), [100, -300]);
});

test('moving one text leaves the others in position', () => {
  const moved = placeHeadline(DESIGN, moveText, { x: 0, y: -300 });
  assert.deepEqual(findElement(moved, 'office').frame, findElement(DESIGN, 'office').frame);
});

test('a move in one format does not disturb another', () => {
  const moved = placeHeadline(DESIGN, moveText, { x: 0, y: -300 });
  assert.deepEqual(
    findElement(switchFormat(moved, 'story'), 'headline'),
    findElement(switchFormat(DESIGN, 'story'), 'headline'),
  );
});

test('text cannot be moved under a story’s controls', () => {
  const moved = placeHeadline(switchFormat(DESIGN, 'story'), moveText, { x: 0, y: -5000 });
  assert.ok(findElement(moved, 'headline').frame.y >= 250);
});

test('text cannot be moved over the disclaimer', () => {
  const moved = placeHeadline(DESIGN, moveText, { x: 0, y: 5000 });
  const { y, height } = findElement(moved, 'headline').frame;
  assert.ok(y + height <= findElement(moved, 'disclaimer').frame.y);
});

test('text moved onto the photo gets a plate in the main colour', () => {
  const moved = placeHeadline(DESIGN, moveText, { x: 0, y: -500 });
  assert.equal(findElement(moved, 'headline').plate.color, '#1D3461');
});

test('resizing scales the font size', () => {
  const resized = placeHeadline(DESIGN, resizeText, 0.5);
  assert.equal(
    findElement(resized, 'headline').fontSize,
    Math.floor(findElement(DESIGN, 'headline').fontSize / 2),
  );
});

test('added text carries over to another format', () => {
  const design = editLayer(DESIGN, 'added', { text: 'Hello' });
  assert.equal(findElement(switchFormat(design, 'card'), 'added').text, 'Hello');
});

test('removing text empties a template slot and drops an added layer', () => {
  const design = editLayer(DESIGN, 'added', { text: 'Hello' });
  assert.equal(removeText(design, 'office').find(({ id }) => id === 'office').text, '');
  assert.deepEqual(removeText(design, 'added'), DESIGN.layers);
});

test('a chosen colour follows the brand kit', () => {
  const design = editLayer(DESIGN, 'headline', { color: 'accent' });
  const brandKit = { colors: ['#000000', '#00FF00'], font: 'lora' };
  assert.equal(findElement(design, 'headline', { ...RESOURCES, brandKit }).color, '#00FF00');
});

test('a chosen colour that matches its background is flagged', () => {
  assert.equal(
    findElement(editLayer(DESIGN, 'headline', { color: 'primary' }), 'headline').isHardToRead,
    true,
  );
});

test('only cards and posters carry the QR code', () => {
  const hasQrCode = (format) =>
    buildScene(switchFormat(DESIGN, format), RESOURCES).elements.some(
      ({ type }) => type === 'qrCode',
    );
  assert.deepEqual(['social_square', 'story', 'landscape', 'card', 'poster'].filter(hasQrCode), [
    'card',
    'poster',
  ]);
});

const SNAP_OPTIONS = {
  frame: { x: 100, y: 100, width: 200, height: 50 },
  guides: { x: [500], y: [] },
  bounds: { x: 0, y: 0, width: 1000, height: 1000 },
  threshold: 10,
};

test('a drag within the threshold snaps the centre to a guide', () => {
  assert.deepEqual(snapTranslation({ ...SNAP_OPTIONS, translation: { x: 294, y: 7 } }), {
    x: 300,
    y: 7,
    guideX: 500,
    guideY: null,
  });
});

test('a drag beyond the threshold does not snap', () => {
  assert.equal(snapTranslation({ ...SNAP_OPTIONS, translation: { x: 280, y: 0 } }).x, 280);
});

test('the photo covers its frame after any pan and pinch', () => {
  const side = fc.integer({ min: 50, max: 4000 });
  const size = fc.record({ width: side, height: side });
  const distance = fc.integer({ min: -5000, max: 5000 });
  const anyChange = fc.record({
    x: distance,
    y: distance,
    zoom: fc.double({ min: 0.1, max: 10, noNaN: true }),
  });
  const property = fc.property(size, size, anyChange, (image, frame, change) => {
    const { x, y, width, height } = computeImageFrame(
      image,
      frame,
      adjustCrop(image, frame, DEFAULT_CROP, change),
    );
    return Math.max(x, y, frame.width - x - width, frame.height - y - height) < 0.001;
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('consecutive edits with one groupKey undo as one step', () => {
  const history = recordEdit(recordEdit(EMPTY_HISTORY, 'V', 'headline'), 'Vo', 'headline');
  assert.equal(undoEdit(history, 'Vot').snapshot, 'V');
});

test('redo restores what undo removed', () => {
  const undone = undoEdit(recordEdit(EMPTY_HISTORY, 'before'), 'after');
  assert.equal(redoEdit(undone.history, undone.snapshot).snapshot, 'after');
});

test('an edit after an undo discards the redo steps', () => {
  const undone = undoEdit(recordEdit(EMPTY_HISTORY, 'before'), 'after');
  assert.deepEqual(recordEdit(undone.history, 'before').future, []);
});
