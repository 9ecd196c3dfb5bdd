// Templates for the work of an office.

import { DETAILS, KICKER, NAME, OFFICE, SHORT_RULE } from './items.js';

const DELIVERED_ICON = { type: 'icon', name: 'checkmark-circle', size: 24, color: 'accent' };
const DELIVERED_WORD = { ...KICKER, size: 10.5, tracking: 0.04, color: 'white', gap: 1 };
const DELIVERED_TEXT = [
  { slot: 'headline', size: 9.5, lines: 2.4 },
  { ...DETAILS, size: 4.2, color: 'dark', gap: 2 },
  { ...NAME, size: 3.8, color: 'primary', gap: 4 },
];

export const delivered = {
  background: 'white',
  scope: 'official',
  sources: ['commitment'],
  layouts: {
    square: {
      nodes: [
        { type: 'polygon', points: '0,0 100,0 100,36 24,36 18.5,42 13,36 0,36', color: 'primary' },
        { type: 'stack', area: [6.5, 5, 24, 28], align: 'center', items: [DELIVERED_ICON] },
        { type: 'stack', area: [33, 7, 59, 24], items: [DELIVERED_WORD] },
        { type: 'stack', area: [8, 46, 84, 51], items: DELIVERED_TEXT },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'polygon', points: '0,0 100,0 100,42 57,42 50,47 43,42 0,42', color: 'primary' },
        {
          type: 'stack',
          area: [8, 4, 84, 34],
          align: 'center',
          scale: 1.2,
          items: [DELIVERED_ICON, DELIVERED_WORD],
        },
        {
          type: 'stack',
          area: [8, 51, 84, 45],
          align: 'center',
          scale: 1.2,
          items: DELIVERED_TEXT,
        },
      ],
    },
    wide: {
      footerSpan: [44, 95],
      nodes: [
        { type: 'polygon', points: '0,0 36,0 36,46 40,54 36,62 36,100 0,100', color: 'primary' },
        {
          type: 'stack',
          area: [4, 14, 28, 80],
          align: 'center',
          scale: 1.3,
          items: [DELIVERED_ICON, DELIVERED_WORD],
        },
        { type: 'stack', area: [44, 12, 51, 83], scale: 1.1, items: DELIVERED_TEXT },
      ],
    },
  },
};

const NOTICE_LABEL = [{ ...KICKER, size: 6.5, tracking: 0.16, color: 'white' }];
const NOTICE_TEXT = [
  { slot: 'headline', size: 9, lines: 3, color: 'dark' },
  SHORT_RULE,
  { ...DETAILS, size: 4.3, lines: 4, color: 'dark', gap: 4 },
  { ...NAME, size: 3.6, color: 'primary' },
  { ...OFFICE, size: 3.3 },
];

export const notice = {
  background: 'white',
  scope: 'official',
  sources: ['post', 'event'],
  layouts: {
    square: {
      footerAlign: 'center',
      nodes: [
        { type: 'box', area: [5, 5.5, 90, 93], stroke: 0.7, color: 'primary' },
        { type: 'box', area: [5, 5.5, 90, 18], color: 'primary' },
        { type: 'box', area: [5, 23.4, 90, 1.4], color: 'accent' },
        { type: 'stack', area: [10, 8, 80, 13], align: 'center', items: NOTICE_LABEL },
        { type: 'stack', area: [12, 30, 76, 63], align: 'center', items: NOTICE_TEXT },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'box', area: [6, 5, 88, 93], stroke: 0.7, color: 'primary' },
        { type: 'box', area: [6, 5, 88, 25], color: 'primary' },
        { type: 'box', area: [6, 29.9, 88, 1.2], color: 'accent' },
        {
          type: 'stack',
          area: [11, 8, 78, 19],
          align: 'center',
          items: [{ type: 'icon', name: 'megaphone', size: 11, color: 'accent' }, ...NOTICE_LABEL],
        },
        { type: 'stack', area: [12, 36, 76, 57], align: 'center', scale: 1.2, items: NOTICE_TEXT },
      ],
    },
    wide: {
      footerAlign: 'center',
      nodes: [
        { type: 'box', area: [4, 7, 92, 91], stroke: 0.7, color: 'primary' },
        { type: 'box', area: [4, 7, 92, 19], color: 'primary' },
        { type: 'box', area: [4, 25.9, 92, 1.6], color: 'accent' },
        { type: 'stack', area: [10, 9, 80, 15], align: 'center', items: NOTICE_LABEL },
        { type: 'stack', area: [9, 33, 82, 59], align: 'center', items: NOTICE_TEXT },
      ],
    },
  },
};

const FIGURE = [{ slot: 'number', size: 38, leading: 0.2, color: 'accent' }];
const FIGURE_TEXT = [
  { slot: 'headline', size: 7.6, lines: 3 },
  { ...NAME, size: 3.8, gap: 3.5 },
];

export const statistic = {
  background: 'primary',
  scope: 'official',
  layouts: {
    square: {
      footerSpan: [8, 62],
      nodes: [
        { type: 'box', area: [66, 76, 9, 24], color: 'primaryShade' },
        { type: 'box', area: [77, 54, 9, 46], color: 'third' },
        { type: 'box', area: [88, 28, 12, 72], color: 'accent' },
        { type: 'stack', area: [8, 9, 74, 38], justify: 'end', items: FIGURE },
        { type: 'stack', area: [8, 51, 55, 45], justify: 'start', items: FIGURE_TEXT },
      ],
    },
    tall: {
      footerSpan: [8, 64],
      nodes: [
        { type: 'box', area: [67, 88, 9, 12], color: 'primaryShade' },
        { type: 'box', area: [78, 72, 9, 28], color: 'third' },
        { type: 'box', area: [89, 55, 11, 45], color: 'accent' },
        { type: 'stack', area: [8, 7, 84, 38], justify: 'end', scale: 1.5, items: FIGURE },
        { type: 'stack', area: [8, 48, 66, 37], justify: 'start', scale: 1.25, items: FIGURE_TEXT },
      ],
    },
    wide: {
      footerSpan: [5, 64],
      nodes: [
        { type: 'box', area: [68, 72, 9, 28], color: 'primaryShade' },
        { type: 'box', area: [78.5, 46, 9, 54], color: 'third' },
        { type: 'box', area: [89, 18, 11, 82], color: 'accent' },
        { type: 'stack', area: [5, 10, 59, 86], items: [...FIGURE, ...FIGURE_TEXT] },
      ],
    },
  },
};
