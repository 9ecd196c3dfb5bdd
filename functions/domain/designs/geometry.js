// Frames are `{ x, y, width, height }` in exported pixels. Functions marked 'worklet' also run on
// the UI thread during a gesture.

const MAX_ZOOM = 4;
export const ALIGNMENT_RATIOS = { left: 0, start: 0, center: 0.5, right: 1, end: 1 };

export function clampNumber(value, min, max) {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Returns `frame` moved by the least distance that puts it inside `bounds`. */
export function clampFrame(frame, bounds) {
  'worklet';
  return {
    x: clampNumber(frame.x, bounds.x, bounds.x + bounds.width - frame.width),
    y: clampNumber(frame.y, bounds.y, bounds.y + bounds.height - frame.height),
    width: frame.width,
    height: frame.height,
  };
}

function snapAxis(start, length, guides, threshold) {
  'worklet';
  let nearest = { offset: 0, guide: null, distance: threshold };
  for (const guide of guides) {
    for (const ratio of [0.5, 0, 1]) {
      const offset = guide - (start + length * ratio);
      if (Math.abs(offset) < nearest.distance) {
        nearest = { offset, guide, distance: Math.abs(offset) };
      }
    }
  }
  return nearest;
}

/**
 * Returns the translation `{ x, y }` of a dragged frame, after snapping an edge or its centre to
 * `guides` and keeping it in `bounds`, and the guides that it rests on (`guideX`, `guideY`) or null.
 */
export function snapTranslation({ frame, translation, guides, bounds, threshold }) {
  'worklet';
  const horizontal = snapAxis(frame.x + translation.x, frame.width, guides.x, threshold);
  const vertical = snapAxis(frame.y + translation.y, frame.height, guides.y, threshold);
  const x = frame.x + translation.x + horizontal.offset;
  const y = frame.y + translation.y + vertical.offset;
  const clamped = clampFrame({ x, y, width: frame.width, height: frame.height }, bounds);
  return {
    x: clamped.x - frame.x,
    y: clamped.y - frame.y,
    guideX: clamped.x === x ? horizontal.guide : null,
    guideY: clamped.y === y ? vertical.guide : null,
  };
}

/** Returns the image's frame relative to `frame`, which it always covers. */
export function computeImageFrame(image, frame, crop) {
  'worklet';
  const scale = Math.max(frame.width / image.width, frame.height / image.height) * crop.zoom;
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: (frame.width - width) * crop.focus_x,
    y: (frame.height - height) * crop.focus_y,
    width,
    height,
  };
}

/** Returns `{ zoom, focus_x, focus_y }` after zooming by `change.zoom` and panning by `change.x`, `change.y`. */
export function adjustCrop(image, frame, crop, change) {
  'worklet';
  const zoom = clampNumber(crop.zoom * change.zoom, 1, MAX_ZOOM);
  const zoomed = computeImageFrame(image, frame, { zoom, focus_x: 0, focus_y: 0 });
  const panFocus = (focus, distance, overflow) =>
    overflow < 1 ? focus : clampNumber(focus - distance / overflow, 0, 1);
  return {
    zoom,
    focus_x: panFocus(crop.focus_x, change.x, zoomed.width - frame.width),
    focus_y: panFocus(crop.focus_y, change.y, zoomed.height - frame.height),
  };
}
