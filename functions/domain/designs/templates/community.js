// Templates that keep in touch with residents and supporters.

import { buildIconRow, DETAILS, KICKER, NAME, OFFICE } from './items.js';

/** `dots` are `[x, y, radius]`. Every third one is a ring. */
function buildConfetti(dots) {
  const colors = ['accent', 'primary', 'third', 'fourth'];
  return dots.map(([x, y, radius], index) => ({
    type: 'circle',
    center: [x, y],
    radius,
    stroke: index % 3 === 2 ? radius * 0.35 : 0,
    color: colors[index % colors.length],
  }));
}

// prettier-ignore
const CONFETTI = buildConfetti([
  [3, 3, 13], [25, 8, 2], [40, 4, 3.5], [62, 9, 1.5], [76, 3, 3], [99, 8, 10], [86, 19, 1.6],
  [5, 27, 1.8], [97, 44, 4], [0, 58, 4.5], [96, 72, 1.6], [5, 87, 4], [99, 89, 6], [18, 94, 1.3],
]);
const THANKS_TEXT = [
  { type: 'icon', name: 'heart', size: 10, color: 'accent' },
  { slot: 'headline', size: 19, lines: 2, leading: 0.32, gap: 2 },
  { ...DETAILS, color: 'dark', gap: 4.5 },
  { ...NAME, size: 3.8, color: 'primary', gap: 3.5 },
];

export const thank_you = {
  background: 'accentTint',
  layouts: {
    square: {
      footerAlign: 'center',
      nodes: [
        ...CONFETTI,
        { type: 'stack', area: [15, 15, 70, 76], align: 'center', items: THANKS_TEXT },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        ...CONFETTI,
        { type: 'stack', area: [12, 18, 76, 70], align: 'center', scale: 1.25, items: THANKS_TEXT },
      ],
    },
    wide: {
      footerAlign: 'center',
      nodes: [
        ...CONFETTI,
        { type: 'stack', area: [14, 16, 72, 76], align: 'center', items: THANKS_TEXT },
      ],
    },
  },
};

const CONTACT_PHOTO = [{ type: 'photo', size: 30, color: 'accent', ring: 'white' }];
const CONTACT_NAME = [
  { ...KICKER, size: 3.4 },
  { slot: 'name', size: 9, lines: 1.8, gap: 1.5 },
  { ...OFFICE, lines: 2 },
];
const CONTACT_ROWS = [
  { slot: 'headline', size: 6.4, lines: 2 },
  ...[
    buildIconRow('phone', 'call'),
    buildIconRow('email', 'mail'),
    buildIconRow('website', 'globe-outline'),
  ].map((row) => ({ ...row, size: 4.4, weight: 'body', color: 'dark' })),
];

export const contact = {
  background: 'white',
  scope: 'official',
  layouts: {
    square: {
      nodes: [
        { type: 'box', area: [0, 0, 100, 47], color: 'primary' },
        { type: 'stack', area: [8, 7, 30, 34], items: CONTACT_PHOTO },
        { type: 'stack', area: [42, 7, 51, 34], items: CONTACT_NAME },
        { type: 'stack', area: [8, 52, 84, 45], items: CONTACT_ROWS },
      ],
    },
    tall: {
      nodes: [
        { type: 'box', area: [0, 0, 100, 58], color: 'primary' },
        {
          type: 'stack',
          area: [8, 5, 84, 48],
          align: 'center',
          scale: 1.25,
          items: [...CONTACT_PHOTO, ...CONTACT_NAME],
        },
        { type: 'stack', area: [8, 62, 84, 35], scale: 1.1, items: CONTACT_ROWS },
      ],
    },
    wide: {
      footerSpan: [47, 95],
      nodes: [
        { type: 'box', area: [0, 0, 42, 100], color: 'primary' },
        {
          type: 'stack',
          area: [4, 11, 34, 84],
          align: 'center',
          scale: 1.1,
          items: [...CONTACT_PHOTO, ...CONTACT_NAME],
        },
        { type: 'stack', area: [47, 12, 48, 83], scale: 1.1, items: CONTACT_ROWS },
      ],
    },
  },
};
