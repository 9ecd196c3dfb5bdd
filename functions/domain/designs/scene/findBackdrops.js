// Hit testing: which surfaces lie directly beneath a frame.

import { uniq } from 'es-toolkit/array';
import { clampNumber } from '../geometry.js';

const SAMPLE_RATIOS_X = [0.02, 0.25, 0.5, 0.75, 0.98];
const SAMPLE_RATIOS_Y = [0.1, 0.5, 0.9];

function isInPolygon({ x, y }, points) {
  const crossedEdges = points.filter((start, index) => {
    const end = points[(index + 1) % points.length];
    if (start.y > y === end.y > y) return false;
    return x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossedEdges.length % 2 === 1;
}

function isInRoundedFrame({ x, y }, frame, radius) {
  const nearestX = clampNumber(x, frame.x + radius, frame.x + frame.width - radius);
  const nearestY = clampNumber(y, frame.y + radius, frame.y + frame.height - radius);
  return Math.hypot(x - nearestX, y - nearestY) <= radius;
}

function coversPoint({ type, isOrnament, stroke, points, frame, radius }, point) {
  if (isOrnament || stroke > 0) return false;
  if (points) return isInPolygon(point, points);
  return (type === 'box' || type === 'photo') && isInRoundedFrame(point, frame, radius);
}

/** Returns the topmost of `elements` at sample points of `frame`; undefined stands for the canvas. */
export function findBackdrops(frame, elements) {
  const points = SAMPLE_RATIOS_X.flatMap((ratioX) =>
    SAMPLE_RATIOS_Y.map((ratioY) => ({
      x: frame.x + frame.width * ratioX,
      y: frame.y + frame.height * ratioY,
    })),
  );
  return uniq(points.map((point) => elements.findLast((element) => coversPoint(element, point))));
}
