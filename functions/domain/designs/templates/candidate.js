// Templates that present a candidate.

import { KICKER, NAME, SHORT_RULE, STARS } from './items.js';

const INTRODUCTION_TEXT = [
  { slot: 'headline', size: 12, lines: 1.3 },
  { slot: 'office', size: 4.8, lines: 1.6, color: 'accent', gap: 1 },
];

export const introduction = {
  background: 'primary',
  layouts: {
    square: {
      nodes: [
        { type: 'photo', area: [0, 0, 100, 77], color: 'accent' },
        { type: 'polygon', points: '0,67 100,74.5 100,78 0,78', color: 'third' },
        { type: 'polygon', points: '0,70 100,75.5 100,79 0,79', color: 'primary' },
        { type: 'stack', area: [8, 77, 84, 22], items: INTRODUCTION_TEXT },
      ],
    },
    tall: {
      nodes: [
        { type: 'photo', area: [0, 0, 100, 74], color: 'accent' },
        { type: 'polygon', points: '0,64 100,71.5 100,75 0,75', color: 'third' },
        { type: 'polygon', points: '0,67 100,72.5 100,76 0,76', color: 'primary' },
        { type: 'stack', area: [8, 75, 84, 23], scale: 1.25, items: INTRODUCTION_TEXT },
      ],
    },
    wide: {
      footerSpan: [5, 50],
      nodes: [
        { type: 'photo', area: [52, 0, 48, 100], color: 'accent' },
        { type: 'polygon', points: '51,0 60,0 53,100 51,100', color: 'third' },
        { type: 'polygon', points: '50,0 58,0 52.4,100 50,100', color: 'primary' },
        {
          type: 'stack',
          area: [5, 12, 44, 82],
          scale: 1.2,
          items: [
            { slot: 'headline', size: 17, lines: 2 },
            { ...INTRODUCTION_TEXT[1], gap: 2 },
          ],
        },
      ],
    },
  },
};

const SIGN_NAME = [
  { ...STARS, size: 5 },
  { slot: 'first_name', size: 10, lines: 1.2, isUppercase: true, tracking: 0.12, color: 'accent' },
  { slot: 'last_name', size: 30, isUppercase: true, leading: 0.36, gap: 2 },
];
const SIGN_OFFICE = [{ slot: 'office', size: 5.6, lines: 2, isUppercase: true, tracking: 0.04 }];

export const name_sign = {
  background: 'primary',
  scope: 'campaign',
  layouts: {
    square: {
      footerAlign: 'center',
      nodes: [
        { type: 'box', area: [0, 74, 100, 26], color: 'white' },
        { type: 'box', area: [0, 72, 100, 2.5], color: 'accent' },
        { type: 'stack', area: [8, 8, 84, 58], align: 'center', items: SIGN_NAME },
        { type: 'stack', area: [8, 79, 84, 19], align: 'center', items: SIGN_OFFICE },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'polygon', points: '0,68 50,77 100,68 100,100 0,100', color: 'accent' },
        { type: 'polygon', points: '0,71 50,80 100,71 100,100 0,100', color: 'white' },
        { type: 'stack', area: [7, 8, 86, 56], align: 'center', scale: 1.3, items: SIGN_NAME },
        { type: 'stack', area: [8, 83, 84, 15], align: 'center', scale: 1.1, items: SIGN_OFFICE },
      ],
    },
    wide: {
      footerAlign: 'center',
      nodes: [
        { type: 'box', area: [0, 79, 100, 21], color: 'white' },
        { type: 'box', area: [0, 77, 100, 2.5], color: 'accent' },
        { type: 'stack', area: [6, 8, 88, 64], align: 'center', scale: 1.2, items: SIGN_NAME },
        { type: 'stack', area: [5, 84, 90, 15], align: 'center', scale: 1.2, items: SIGN_OFFICE },
      ],
    },
  },
};

const PLEDGE_TITLE = [
  { ...NAME, size: 3.8, color: 'primary' },
  { slot: 'headline', size: 13, lines: 1.4, gap: 1.5 },
];
const PLEDGE_ROWS = ['1', '2', '3'].map((label) => ({
  slot: `item_${label}`,
  size: 6.4,
  lines: 2,
  gap: 5,
  marker: { label, fill: 'accent' },
}));

export const pledges = {
  background: 'white',
  layouts: {
    square: {
      footerSpan: [15, 92],
      nodes: [
        { type: 'box', area: [0, 0, 6, 100], color: 'primary' },
        { type: 'box', area: [6, 0, 1.2, 100], color: 'third' },
        { type: 'stack', area: [15, 9, 77, 86], items: [...PLEDGE_TITLE, ...PLEDGE_ROWS] },
      ],
    },
    tall: {
      nodes: [
        { type: 'box', area: [0, 0, 100, 35], color: 'primary' },
        { type: 'box', area: [0, 35, 100, 1.2], color: 'third' },
        { type: 'stack', area: [8, 6, 84, 24], justify: 'end', scale: 1.3, items: PLEDGE_TITLE },
        { type: 'stack', area: [8, 42, 84, 53], scale: 1.2, items: PLEDGE_ROWS },
      ],
    },
    wide: {
      footerSpan: [43, 95],
      nodes: [
        { type: 'box', area: [0, 0, 37, 100], color: 'primary' },
        { type: 'box', area: [37, 0, 0.8, 100], color: 'third' },
        {
          type: 'stack',
          area: [5, 14, 28, 82],
          items: [
            { ...PLEDGE_TITLE[0], lines: 3 },
            { slot: 'headline', size: 17, lines: 2 },
          ],
        },
        { type: 'stack', area: [43, 12, 52, 82], scale: 1.1, items: PLEDGE_ROWS },
      ],
    },
  },
};

const ENDORSEMENT_PHOTO = { type: 'photo', size: 27, color: 'accent', ring: 'white' };
const ENDORSEMENT_TEXT = [
  { ...KICKER, size: 3.6, lines: 1.5, color: 'primary' },
  { slot: 'headline', size: 7.6, lines: 3.2, color: 'dark' },
  { ...SHORT_RULE, gap: 3 },
  { slot: 'supporter', size: 4, lines: 2, weight: 'body' },
];

export const endorsement = {
  background: 'primary',
  scope: 'campaign',
  layouts: {
    square: {
      footerAlign: 'center',
      nodes: [
        { type: 'polygon', points: '0,0 100,0 100,30 0,52', color: 'accent' },
        { type: 'box', area: [8, 24, 84, 73], radius: 4, color: 'white' },
        {
          type: 'stack',
          area: [8, 7, 84, 32],
          align: 'center',
          items: [{ ...ENDORSEMENT_PHOTO, color: 'primary' }],
        },
        { type: 'stack', area: [14, 41, 72, 50], align: 'center', items: ENDORSEMENT_TEXT },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'polygon', points: '0,0 100,0 100,30 0,50', color: 'accent' },
        { type: 'box', area: [8, 23, 84, 74], radius: 4, color: 'white' },
        {
          type: 'stack',
          area: [8, 6, 84, 34],
          align: 'center',
          scale: 1.6,
          items: [{ ...ENDORSEMENT_PHOTO, color: 'primary' }],
        },
        {
          type: 'stack',
          area: [14, 42, 72, 49],
          align: 'center',
          scale: 1.25,
          items: ENDORSEMENT_TEXT,
        },
      ],
    },
    wide: {
      footerSpan: [28, 95],
      nodes: [
        { type: 'polygon', points: '0,0 34,0 20,100 0,100', color: 'accent' },
        { type: 'box', area: [22, 11, 73, 85], radius: 4, color: 'white' },
        {
          type: 'stack',
          area: [5, 15, 31, 77],
          align: 'center',
          scale: 1.8,
          items: [{ ...ENDORSEMENT_PHOTO, color: 'primary' }],
        },
        { type: 'stack', area: [40, 19, 50, 69], scale: 1.15, items: ENDORSEMENT_TEXT },
      ],
    },
  },
};
