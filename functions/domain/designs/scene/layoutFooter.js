// The footer holds the QR code, the disclaimer and the logo. The template gets the height that is left.

import { clampNumber } from '../geometry.js';
import { DISCLAIMER_LAYER_ID, QR_CODE_LAYER_ID } from '../layers.js';
import { layoutStack } from './layoutStack.js';
import { translateElement } from './layoutText.js';

// In units.
const GAP = 2.5;
const LOGO_HEIGHT = 8.5;
const MAX_TEXT_HEIGHT = 24;
const BOTTOM_MARGINS = { screen: 4, print: 5.5 };

const MAX_LOGO_ASPECT_RATIO = 2.4;

function layoutLogo(logo, right, unit) {
  const height = LOGO_HEIGHT * unit;
  const width = height * clampNumber(logo.width / logo.height, 1, MAX_LOGO_ASPECT_RATIO);
  return { type: 'logo', image: logo, frame: { x: right - width, y: -height / 2, width, height } };
}

/** Returns the footer's `elements` and its `top`. `span` is its left and right edge in percent. */
export function layoutFooter({ span, align }, context) {
  const { format, unit, width, height, logo, pageUrl } = context;
  const [left, right] = span.map((percent) => (percent / 100) * width);
  const hasQrCode = format.isPrint && pageUrl !== null;
  const side = hasQrCode ? format.qrCodeSize * unit : 0;

  // Every part is first centred on y = 0, because the tallest one sets the footer's height.
  const qrCode = hasQrCode && {
    type: 'qrCode',
    url: pageUrl,
    frame: { x: left, y: -side / 2, width: side, height: side },
  };
  const logoElement = logo && layoutLogo(logo, right, unit);
  const textLeft = hasQrCode ? left + side + GAP * unit : left;
  const textRight = logo ? logoElement.frame.x - GAP * unit : right;
  const textHeight = MAX_TEXT_HEIGHT * unit;
  const text = layoutStack(
    {
      area: { x: textLeft, y: -textHeight / 2, width: textRight - textLeft, height: textHeight },
      align: hasQrCode || logo ? 'left' : align,
      items: [
        ...(hasQrCode ? [{ slot: QR_CODE_LAYER_ID, size: format.disclaimerSize * 1.35 }] : []),
        {
          slot: DISCLAIMER_LAYER_ID,
          size: format.disclaimerSize,
          lines: 5,
          weight: 'body',
          gap: 1,
        },
      ],
    },
    context,
  );

  const footerHeight = Math.max(side, text.height, logo ? logoElement.frame.height : 0);
  const bottom =
    height - format.safeBottom - BOTTOM_MARGINS[format.isPrint ? 'print' : 'screen'] * unit;
  return {
    top: bottom - footerHeight - GAP * unit,
    elements: [qrCode, ...text.elements, logoElement]
      .filter(Boolean)
      .map((element) => translateElement(element, 0, bottom - footerHeight / 2)),
  };
}
