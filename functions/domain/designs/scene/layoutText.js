import { ALIGNMENT_RATIOS } from '../geometry.js';
import { fitText } from '../text/fitText.js';
import { FONT_METRICS } from '../text/fontMetrics.js';

// All in em. Leading is the space between one line's baseline and the next one's capitals.
const DEFAULT_LEADING = { heading: 0.42, body: 0.58 };
const PLATE_PADDING = { x: 0.75, y: 0.38 };
const NO_PADDING = { x: 0, y: 0 };
const MARKER_SIZE = 1.6;
const MARKER_GAP = 0.55;

function resolveFont({ weight = 'heading', leading, tracking = 0 }, fontFamilies) {
  const fontFamily = fontFamilies[weight];
  const lineHeight = FONT_METRICS[fontFamily].capHeight + (leading ?? DEFAULT_LEADING[weight]);
  return { fontFamily, tracking, lineHeight };
}

/** Returns `element` moved by `x` and `y`. */
export function translateElement(element, x, y) {
  const translateFrame = (frame) => ({ ...frame, x: frame.x + x, y: frame.y + y });
  return {
    ...element,
    frame: translateFrame(element.frame),
    box: element.box && translateFrame(element.box),
  };
}

/**
 * Fits a text layer into `box`, `{ x, y, width, size }`, in the style of the template's `item`.
 * The element's `frame` encloses just the text with its marker or plate.
 */
export function layoutText({ item, layer, box, defaultAlign, maxHeight = Infinity }, fontFamilies) {
  const font = resolveFont(item, fontFamilies);
  const align = layer.align ?? defaultAlign;
  const padding = item.plate ? PLATE_PADDING : NO_PADDING;
  const markerSize = item.marker ? Math.min(box.size * MARKER_SIZE, box.width / 4, maxHeight) : 0;
  const indent = markerSize * (1 + MARKER_GAP / MARKER_SIZE);
  const paddingSize = Math.min(box.size, box.width / 6, maxHeight / 2);
  const {
    fontSize,
    lines,
    width: textWidth,
  } = fitText({
    text: item.isUppercase ? layer.text.toUpperCase() : layer.text,
    font,
    maxWidth: box.width - indent - 2 * padding.x * paddingSize,
    maxHeight: Math.min(
      (item.lines ?? 1) * box.size * font.lineHeight,
      maxHeight - 2 * padding.y * paddingSize,
    ),
    maxFontSize: item.maxFontSize ?? box.size,
  });

  const [paddingX, paddingY] = [padding.x, padding.y].map(
    (em) => em * Math.min(fontSize, paddingSize),
  );
  const textHeight = lines.length * fontSize * font.lineHeight;
  const width = indent + textWidth + 2 * paddingX;
  const height = Math.max(markerSize, textHeight + 2 * paddingY);
  return {
    type: 'text',
    id: layer.id,
    isEditable: layer.type === 'text',
    text: layer.text,
    frame: { x: box.x + (box.width - width) * ALIGNMENT_RATIOS[align], y: box.y, width, height },
    textFrame: {
      x: indent + paddingX,
      y: (height - textHeight) / 2,
      width: textWidth,
      height: textHeight,
    },
    box,
    lines,
    align,
    font,
    fontSize,
    color: layer.color ?? item.color ?? 'primary',
    hasChosenColor: Boolean(layer.color),
    plate: item.plate && {
      color: item.plate,
      radius: fontSize * (item.isPill ? 1 : 0.12),
      outset: 0,
    },
    marker: item.marker && { ...item.marker, size: markerSize },
  };
}
