// The footer holds the QR code, the disclaimer and the logo. The template gets the remaining height.

import { DISCLAIMER_LAYER_ID, QR_CODE_LAYER_ID } from '../layers.js';
import { getLogoWidth, layoutStack } from './layoutStack.js';
import { translateElement } from './layoutText.js';

// In units.
const GAP = 2.5;
const MAX_HEIGHT = 36;
const MIN_TEXT_WIDTH = 44;
const BOTTOM_MARGINS = { screen: 4, print: 5.5 };
const LOGO_ITEM = { type: 'logo', size: 8.5 };

/** Returns three stacks' `items`, left edge, width and alignment. Any of them may be empty. */
function listColumns({ left, right, align }, { format, unit, logo, pageUrl }) {
  const hasQrCode = format.isPrint && pageUrl !== null;
  const textLeft = hasQrCode ? left + (format.qrCodeSize + GAP) * unit : left;
  const logoLeft = logo ? right - getLogoWidth(logo, LOGO_ITEM.size * unit) - GAP * unit : right;
  // In a narrow footer the logo goes above the disclaimer, which would otherwise shrink.
  const isLogoBeside = logoLeft - textLeft >= MIN_TEXT_WIDTH * unit;
  const fullWidth = { x: left, width: right - left };
  return [
    {
      ...fullWidth,
      align: 'left',
      items: [hasQrCode && { type: 'qrCode', size: format.qrCodeSize }],
    },
    {
      x: textLeft,
      width: (isLogoBeside ? logoLeft : right) - textLeft,
      align: hasQrCode || logo ? 'left' : align,
      items: [
        logo && !isLogoBeside && LOGO_ITEM,
        hasQrCode && { slot: QR_CODE_LAYER_ID, size: format.disclaimerSize * 1.35, gap: 1.5 },
        {
          slot: DISCLAIMER_LAYER_ID,
          size: format.disclaimerSize,
          lines: 8,
          weight: 'body',
          gap: 1,
        },
      ],
    },
    { ...fullWidth, align: 'right', items: [logo && isLogoBeside && LOGO_ITEM] },
  ];
}

/** Returns the footer's `elements` and its `top`. `span` is its left and right edge in percent. */
export function layoutFooter({ span, align }, context) {
  const { format, unit } = context;
  const [left, right] = span.map((percent) => (percent / 100) * context.width);
  const maxHeight = MAX_HEIGHT * unit;

  // Every column is first centred on y = 0, because the tallest one sets the footer's height.
  const columns = listColumns({ left, right, align }, context).map(
    ({ x, width, items, ...column }) => {
      const area = { x, y: -maxHeight / 2, width, height: maxHeight };
      return layoutStack({ ...column, area, items: items.filter(Boolean) }, context);
    },
  );
  const height = Math.max(...columns.map((column) => column.height));
  const margin = BOTTOM_MARGINS[format.isPrint ? 'print' : 'screen'] * unit;
  const bottom = context.height - format.safeBottom - margin;
  return {
    top: bottom - height - GAP * unit,
    elements: columns
      .flatMap(({ elements }) => elements)
      .map((element) => translateElement(element, 0, bottom - height / 2)),
  };
}
