// The footer holds the QR code, the disclaimer and the logo. The template gets the remaining height.

import { DISCLAIMER_LAYER_ID, QR_CODE_LAYER_ID } from '../layers.js';
import { getLogoWidth, layoutStack } from './layoutStack.js';
import { translateElement } from './layoutText.js';

// In units.
export const SIDE_MARGIN = 8;
const GAP = 2.5;
const BAND_PADDING = 3.5;
const MAX_HEIGHT = 36;
const MIN_TEXT_WIDTH = 34;
const BOTTOM_MARGINS = { screen: 4, print: 5.5 };
const LOGO_ITEM = { type: 'logo', size: 8.5 };

const MAX_LINE_COUNT_IN_SPAN = 3;

/** Returns the stacks of the QR code, the text and the logo. Any of them may have no items. */
function listColumns({ span, align }, { format, width, unit, logo, pageUrl }) {
  const [left, right] = span.map((percent) => (percent / 100) * width);
  const { disclaimerSize, qrCodeSize } = format;
  const hasQrCode = format.isPrint && pageUrl !== null;
  const textLeft = hasQrCode ? left + (qrCodeSize + GAP) * unit : left;
  const textRight = logo ? right - getLogoWidth(logo, LOGO_ITEM.size * unit) - GAP * unit : right;
  const fullWidth = { x: left, width: right - left };
  return [
    { ...fullWidth, align: 'left', items: [hasQrCode && { type: 'qrCode', size: qrCodeSize }] },
    {
      x: textLeft,
      width: textRight - textLeft,
      align: hasQrCode || logo ? 'left' : align,
      items: [
        hasQrCode && { slot: QR_CODE_LAYER_ID, size: disclaimerSize * 1.35, lines: 2 },
        { slot: DISCLAIMER_LAYER_ID, size: disclaimerSize, lines: 8, weight: 'body', gap: 1.5 },
      ],
    },
    { ...fullWidth, align: 'right', items: [logo && LOGO_ITEM] },
  ];
}

/** Returns the `elements` of `columns` above the bottom margin, and their `top`. */
function layoutColumns(columns, context) {
  const { format, unit } = context;
  const maxHeight = MAX_HEIGHT * unit;
  // Every column is first centred on y = 0, because the tallest one sets the footer's height.
  const stacks = columns.map(({ x, width, align, items }) => {
    const area = { x, y: -maxHeight / 2, width, height: maxHeight };
    return layoutStack({ area, align, items: items.filter(Boolean) }, context);
  });
  const height = Math.max(...stacks.map((stack) => stack.height));
  const margin = BOTTOM_MARGINS[format.isPrint ? 'print' : 'screen'] * unit;
  const bottom = context.height - format.safeBottom - margin;
  return {
    top: bottom - height,
    elements: stacks
      .flatMap(({ elements }) => elements)
      .map((element) => translateElement(element, 0, bottom - height / 2)),
  };
}

/** Returns null when the text column is too narrow for the caption and the disclaimer. */
function layoutInSpan({ span, align }, context) {
  const columns = listColumns({ span, align }, context);
  const [, textColumn] = columns;
  const footer = layoutColumns(columns, context);
  const lineCount = footer.elements.flatMap(({ lines }) => lines ?? []).length;
  const isTooNarrow = lineCount > 0 && textColumn.width < MIN_TEXT_WIDTH * context.unit;
  return isTooNarrow || lineCount > MAX_LINE_COUNT_IN_SPAN ? null : footer;
}

/**
 * Returns the footer's `elements`, the `contentBottom` at which the template's text ends, and the
 * `bleedBottom` at which its shapes do. A footer that does not fit the layout's `footerSpan` moves
 * onto a band across the whole width.
 */
export function layoutFooter({ footerSpan: span, footerAlign: align }, background, context) {
  const { format, width, height, unit } = context;
  const marginPercent = (100 * SIDE_MARGIN) / format.unitCount;
  const fullSpan = [marginPercent, 100 - marginPercent];
  const footerInSpan = span && layoutInSpan({ span, align }, context);
  const { top, elements } =
    footerInSpan ?? layoutColumns(listColumns({ span: fullSpan, align }, context), context);
  if (!span || footerInSpan) {
    return { elements, contentBottom: top - GAP * unit, bleedBottom: height };
  }
  const y = top - BAND_PADDING * unit;
  const band = {
    type: 'box',
    color: background === 'white' ? 'tint' : 'white',
    radius: 0,
    frame: { x: 0, y, width, height: height - y },
  };
  return { elements: [band, ...elements], contentBottom: y - GAP * unit, bleedBottom: y };
}
