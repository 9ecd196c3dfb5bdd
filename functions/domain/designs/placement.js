// Converts a move or a resize of a scene's text element into the placement that its layer stores.

import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { ALIGNMENT_RATIOS, clampNumber } from './geometry.js';

export const DEFAULT_PLACEMENT = { x: 0.1, y: 0.45, width: 0.8, size: 0.055 };

const CANDIDATE_ROW_COUNT = 24;
const MIN_SIZE_RATIO = 0.015;
const MAX_SIZE_RATIO = 0.6;

function buildPlacement(scene, { x, y, width, size }) {
  return {
    x: x / scene.width,
    y: y / scene.height,
    width: width / scene.width,
    size: size / scene.width,
  };
}

export function moveText(scene, { box }, translation) {
  return buildPlacement(scene, { ...box, x: box.x + translation.x, y: box.y + translation.y });
}

/** Scales the text about its top edge, at the side to which it is aligned. */
export function resizeText(scene, { box, align }, factor) {
  const [minSize, maxSize] = [MIN_SIZE_RATIO, MAX_SIZE_RATIO].map((ratio) => ratio * scene.width);
  const size = clampNumber(box.size * factor, minSize, maxSize);
  const width = Math.min((box.width * size) / box.size, scene.bounds.width);
  const x = box.x + (box.width - width) * ALIGNMENT_RATIOS[align];
  return buildPlacement(scene, { x, y: box.y, width, size });
}

/** Returns the placement for added text: centred, in the row farthest from the existing content. */
export function findFreePlacement({ width, height, bounds, elements }) {
  const textHeight = DEFAULT_PLACEMENT.size * width;
  const frames = elements
    .filter(({ isEditable, isOrnament }) => isEditable || isOrnament)
    .map(({ frame }) => frame);
  const getClearance = (y) =>
    Math.min(
      ...frames.map((frame) => Math.max(frame.y - y - textHeight, y - frame.y - frame.height)),
    );
  const candidates = range(1, CANDIDATE_ROW_COUNT).map(
    (index) => bounds.y + ((bounds.height - textHeight) * index) / CANDIDATE_ROW_COUNT,
  );
  return { ...DEFAULT_PLACEMENT, y: maxBy(candidates, getClearance) / height };
}

/** Returns the `x` and `y` coordinates to which text `layerId` snaps: centres, margins and other text. */
export function listSnapGuides({ width, height, margin, elements }, layerId) {
  const others = elements.filter((element) => element.isEditable && element.id !== layerId);
  const edges = others.map(({ frame, align }) => frame.x + frame.width * ALIGNMENT_RATIOS[align]);
  return {
    x: [width / 2, margin, width - margin, ...edges],
    y: [height / 2, ...others.map(({ frame }) => frame.y + frame.height / 2)],
  };
}
