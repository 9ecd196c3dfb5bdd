// The public page's link preview and QR code. They are not in the gallery.

import { SHORT_RULE } from './items.js';

export const link_preview = {
  background: 'primary',
  layouts: {
    wide: {
      footerSpan: [5, 58],
      nodes: [
        { type: 'polygon', points: '80,0 100,0 100,100 68,100', color: 'accent' },
        {
          type: 'stack',
          area: [60, 12, 35, 86],
          align: 'center',
          items: [{ type: 'photo', size: 56, color: 'primary', ring: 'white' }],
        },
        {
          type: 'stack',
          area: [6, 12, 51, 86],
          items: [
            { slot: 'name', size: 13, lines: 2 },
            { slot: 'office', size: 5.4, lines: 2, color: 'accent', gap: 1.5 },
            SHORT_RULE,
            { slot: 'headline', size: 5, lines: 3, weight: 'body', gap: 4 },
          ],
        },
      ],
    },
  },
};

export const page_qr_code = {
  background: 'primary',
  layouts: {
    square: {
      nodes: [
        { type: 'box', area: [0, 0, 100, 2.5], color: 'accent' },
        {
          type: 'stack',
          area: [8, 8, 84, 92],
          align: 'center',
          items: [
            { slot: 'headline', size: 7, lines: 1.5 },
            { type: 'qrCode', size: 62, gap: 4 },
            { slot: 'website', size: 3.4, lines: 2, weight: 'body', gap: 4 },
          ],
        },
      ],
    },
  },
};
