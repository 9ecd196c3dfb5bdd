// Template coordinates are percentages of the content area, which excludes the footer and a story's
// covered edges. A shape that reaches 0 or 100 vertically bleeds to the canvas's edge or the
// footer's band.

import { layoutStack } from './layoutStack.js';

const convertX = (percent, { width }) => (percent / 100) * width;
const convertY = (percent, { content }) => content.y + (percent / 100) * content.height;

function convertBleedingY(percent, context) {
  if (percent <= 0) return 0;
  return percent >= 100 ? context.content.bleedBottom : convertY(percent, context);
}

function convertArea([left, top, width, height], context, convertVertical) {
  const y = convertVertical(top, context);
  return {
    x: convertX(left, context),
    y,
    width: convertX(width, context),
    height: convertVertical(top + height, context) - y,
  };
}

function layoutRectangle({ type, area, color, isOutline, radius = 0, stroke = 0 }, context) {
  const frame = convertArea(area, context, convertBleedingY);
  return [
    { type, color, isOutline, frame, radius: radius * context.unit, stroke: stroke * context.unit },
  ];
}

function layoutCircle({ center, color, radius: radiusUnits, stroke = 0 }, context) {
  const radius = radiusUnits * context.unit;
  const x = convertX(center[0], context) - radius;
  const y = convertBleedingY(center[1], context) - radius;
  const frame = { x, y, width: 2 * radius, height: 2 * radius };
  return [{ type: 'box', color, frame, radius, stroke: stroke * context.unit }];
}

function layoutPolygon({ points: pointList, color }, context) {
  const points = pointList.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x: convertX(x, context), y: convertBleedingY(y, context) };
  });
  const [xValues, yValues] = ['x', 'y'].map((axis) => points.map((point) => point[axis]));
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  const frame = { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
  const path = `M${points.map((point) => `${point.x - x} ${point.y - y}`).join('L')}z`;
  return [{ type: 'path', color, frame, path, points, viewBox: [frame.width, frame.height] }];
}

function layoutStackNode(node, context) {
  return layoutStack({ ...node, area: convertArea(node.area, context, convertY) }, context)
    .elements;
}

const NODE_LAYOUTS = {
  box: layoutRectangle,
  circle: layoutCircle,
  photo: layoutRectangle,
  polygon: layoutPolygon,
  stack: layoutStackNode,
};

/** Returns the elements of a template layout's `nodes`, in paint order. */
export function layoutNodes(nodes, context) {
  return nodes.flatMap((node) => NODE_LAYOUTS[node.type](node, context));
}
