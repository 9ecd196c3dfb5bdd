// A stack is a column of text and ornaments. It shrinks as a whole until it fits its area, so long
// content never collides and short content leaves no holes.

import { range, sumBy } from 'es-toolkit/math';
import { isBlank } from '../../text.js';
import { ALIGNMENT_RATIOS, clampNumber } from '../geometry.js';
import { layoutText, translateElement } from './layoutText.js';

const DEFAULT_GAP = 3;
const SHRINK_FACTOR = 0.96;
const MIN_SCALE = 0.05;
const ICON_PITCH = 1.4;
const MAX_LOGO_ASPECT_RATIO = 2.4;
const QUOTE_MARK = {
  viewBox: [52, 40],
  path: 'M21 0C8 3 0 13 0 27a11.5 12 0 1 0 11-11c1-5 5-9 12-11zM50 0C37 3 29 13 29 27a11.5 12 0 1 0 11-11c1-5 5-9 12-11z',
};

export function getLogoWidth(logo, height) {
  return height * clampNumber(logo.width / logo.height, 1, MAX_LOGO_ASPECT_RATIO);
}

function alignFrame({ area, align }, width, height) {
  return { x: area.x + (area.width - width) * ALIGNMENT_RATIOS[align], y: 0, width, height };
}

function layoutTextItem(item, size, { area, align }, context) {
  const layer = context.getLayer(item.slot);
  if (isBlank(layer.text)) return [];
  const box = { x: area.x, y: 0, width: area.width, size };
  return [layoutText({ item, layer, box, defaultAlign: align }, context.fontFamilies)];
}

function layoutRuleItem({ color, length = Infinity }, size, stack, { unit }) {
  const frame = alignFrame(stack, Math.min(length * unit, stack.area.width), size);
  return [{ type: 'box', isOrnament: true, color, radius: size / 2, frame }];
}

function layoutIconItem({ name, color, count = 1 }, size, stack) {
  const row = alignFrame(stack, size * (1 + (count - 1) * ICON_PITCH), size);
  return range(count).map((index) => {
    const frame = { ...row, x: row.x + index * size * ICON_PITCH, width: size };
    return { type: 'icon', isOrnament: true, name, color, frame };
  });
}

function layoutQuoteMarkItem({ color }, size, stack) {
  const [width, height] = QUOTE_MARK.viewBox;
  const frame = alignFrame(stack, (size * width) / height, size);
  return [{ type: 'path', isOrnament: true, ...QUOTE_MARK, color, frame }];
}

function layoutPhotoItem({ color, ring }, size, stack) {
  const side = Math.min(size, stack.area.width);
  const outer = alignFrame(stack, side, side);
  const inset = side * 0.035;
  const frame = {
    x: outer.x + inset,
    y: inset,
    width: side - 2 * inset,
    height: side - 2 * inset,
  };
  return [
    { type: 'box', color: ring, radius: side / 2, frame: outer },
    { type: 'photo', color, radius: frame.width / 2, frame },
  ];
}

function layoutLogoItem(item, size, stack, { logo }) {
  return [{ type: 'logo', image: logo, frame: alignFrame(stack, getLogoWidth(logo, size), size) }];
}

function layoutQrCodeItem(item, size, stack, { pageUrl }) {
  return [{ type: 'qrCode', url: pageUrl, frame: alignFrame(stack, size, size) }];
}

/** Each returns an item's elements at y = 0. `size` is the item's size in pixels. */
const ITEM_LAYOUTS = {
  text: layoutTextItem,
  rule: layoutRuleItem,
  icon: layoutIconItem,
  quoteMark: layoutQuoteMarkItem,
  photo: layoutPhotoItem,
  logo: layoutLogoItem,
  qrCode: layoutQrCodeItem,
};

/** Gives the rows of a list, the items with a marker, the font size of the smallest. */
function equalizeListRows(stack, unit, context) {
  const fontSizes = stack.items
    .filter(({ marker }) => marker)
    .flatMap((item) => layoutTextItem(item, item.size * unit, stack, context))
    .map(({ fontSize }) => fontSize);
  const maxFontSize = Math.min(...fontSizes);
  return stack.items.map((item) => (item.marker ? { ...item, maxFontSize } : item));
}

function layoutRows(stack, unit, context) {
  return equalizeListRows(stack, unit, context)
    .map((item) => ({
      gap: (item.gap ?? DEFAULT_GAP) * unit,
      elements: ITEM_LAYOUTS[item.type ?? 'text'](item, item.size * unit, stack, context),
    }))
    .filter(({ elements }) => elements.length > 0)
    .map(({ gap, elements }, index) => ({
      elements,
      gap: index === 0 ? 0 : gap,
      height: elements[0].frame.height,
    }));
}

/** Returns the `elements` of `items` inside the frame `area`, and the `height` that they take. */
export function layoutStack(
  { items, area, align = 'left', justify = 'center', scale = 1 },
  context,
) {
  const rows = layoutRows({ items, area, align }, context.unit * scale, context);
  const height = sumBy(rows, (row) => row.gap + row.height);
  if (height > area.height && scale > MIN_SCALE) {
    return layoutStack({ items, area, align, justify, scale: scale * SHRINK_FACTOR }, context);
  }

  const elements = [];
  let y = area.y + (area.height - height) * ALIGNMENT_RATIOS[justify];
  for (const row of rows) {
    y += row.gap;
    for (const element of row.elements) elements.push(translateElement(element, 0, y));
    y += row.height;
  }
  return { elements, height };
}
