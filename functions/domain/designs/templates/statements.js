// Templates that carry the user's own words.

import { SCREEN_FORMAT_IDS } from '../formats.js';
import { DETAILS, KICKER, NAME, OFFICE, QUOTE_MARK, SHORT_RULE } from './items.js';

const QUOTE_TEXT = [{ slot: 'headline', size: 10, lines: 4.2, gap: 4.5 }, NAME, OFFICE];

export const quote = {
  background: 'primary',
  sources: ['post'],
  layouts: {
    square: {
      nodes: [
        { type: 'circle', center: [100, 0], radius: 30, stroke: 9, color: 'primaryShade' },
        { type: 'stack', area: [8, 9, 84, 87], items: [QUOTE_MARK, ...QUOTE_TEXT] },
      ],
    },
    tall: {
      nodes: [
        { type: 'circle', center: [100, 0], radius: 40, stroke: 12, color: 'primaryShade' },
        { type: 'stack', area: [8, 8, 84, 86], scale: 1.3, items: [QUOTE_MARK, ...QUOTE_TEXT] },
      ],
    },
    wide: {
      footerSpan: [26, 95],
      nodes: [
        { type: 'box', area: [0, 0, 20, 100], color: 'accent' },
        {
          type: 'stack',
          area: [0, 14, 20, 30],
          align: 'center',
          justify: 'start',
          items: [{ ...QUOTE_MARK, size: 14, color: 'primary' }],
        },
        { type: 'stack', area: [26, 11, 68, 84], scale: 1.1, items: QUOTE_TEXT },
      ],
    },
  },
};

const PORTRAIT_TEXT = [
  { ...QUOTE_MARK, size: 7 },
  { slot: 'headline', size: 7.2, lines: 6 },
  SHORT_RULE,
  { ...NAME, size: 4, lines: 2, color: 'primary', gap: 3.5 },
  { ...OFFICE, size: 3.3, lines: 2 },
];

export const portrait_quote = {
  background: 'white',
  sources: ['post'],
  layouts: {
    square: {
      footerSpan: [48, 95],
      nodes: [
        { type: 'photo', area: [0, 0, 41, 100], color: 'primary' },
        { type: 'box', area: [41, 0, 1.5, 100], color: 'accent' },
        { type: 'stack', area: [48, 8, 46, 89], items: PORTRAIT_TEXT },
      ],
    },
    tall: {
      nodes: [
        { type: 'photo', area: [0, 0, 100, 50], color: 'primary' },
        { type: 'box', area: [0, 50, 100, 1.3], color: 'accent' },
        { type: 'stack', area: [8, 56, 84, 42], items: PORTRAIT_TEXT },
      ],
    },
    wide: {
      footerSpan: [44, 95],
      nodes: [
        { type: 'photo', area: [0, 0, 38, 100], color: 'primary' },
        { type: 'box', area: [38, 0, 1, 100], color: 'accent' },
        { type: 'stack', area: [44, 10, 51, 86], scale: 1.2, items: PORTRAIT_TEXT },
      ],
    },
  },
};

const ANNOUNCEMENT_TEXT = [
  { ...KICKER, size: 3.9, plate: 'accent' },
  { slot: 'headline', size: 7.6, lines: 3.2 },
  { ...NAME, size: 3.6, gap: 2.5 },
];

export const announcement = {
  background: 'tint',
  sources: ['post', 'commitment'],
  formats: SCREEN_FORMAT_IDS,
  layouts: {
    square: {
      nodes: [
        { type: 'photo', area: [0, 0, 100, 72], color: 'third' },
        { type: 'box', area: [6, 64, 88, 35.5], radius: 2.5, color: 'primary' },
        { type: 'stack', area: [11, 67, 78, 29.5], items: ANNOUNCEMENT_TEXT },
      ],
    },
    tall: {
      nodes: [
        { type: 'photo', area: [0, 0, 100, 72], color: 'third' },
        { type: 'box', area: [6, 58, 88, 40], radius: 2.5, color: 'primary' },
        { type: 'stack', area: [12, 62, 76, 32], scale: 1.15, items: ANNOUNCEMENT_TEXT },
      ],
    },
    wide: {
      footerSpan: [5, 50],
      nodes: [
        { type: 'photo', area: [53, 0, 47, 100], color: 'third' },
        { type: 'box', area: [5, 13, 54, 82], radius: 2.5, color: 'primary' },
        { type: 'stack', area: [9, 20, 46, 68], scale: 1.2, items: ANNOUNCEMENT_TEXT },
      ],
    },
  },
};

const QUESTION_TEXT = [
  { ...KICKER, color: 'primary' },
  { slot: 'headline', size: 10, lines: 3.2 },
];
const QUESTION_PHOTO = [{ type: 'photo', size: 22, color: 'primary', ring: 'white' }];
const QUESTION_BYLINE = [
  { ...NAME, color: 'primary' },
  { ...DETAILS, size: 4, lines: 2, gap: 1 },
];

export const question = {
  background: 'accent',
  sources: ['post'],
  formats: SCREEN_FORMAT_IDS,
  layouts: {
    square: {
      nodes: [
        { type: 'box', area: [7, 8, 86, 56], radius: 6, color: 'white' },
        { type: 'polygon', points: '18,63 34,63 20,72', color: 'white' },
        { type: 'stack', area: [14, 13, 72, 46], items: QUESTION_TEXT },
        { type: 'stack', area: [8, 75, 22, 23], align: 'center', items: QUESTION_PHOTO },
        { type: 'stack', area: [33, 75, 60, 23], items: QUESTION_BYLINE },
      ],
    },
    tall: {
      nodes: [
        { type: 'box', area: [7, 6, 86, 60], radius: 7, color: 'white' },
        { type: 'polygon', points: '18,65 36,65 20,73', color: 'white' },
        { type: 'stack', area: [14, 11, 72, 50], scale: 1.45, items: QUESTION_TEXT },
        {
          type: 'stack',
          area: [8, 75, 24, 21],
          align: 'center',
          scale: 1.1,
          items: QUESTION_PHOTO,
        },
        { type: 'stack', area: [36, 75, 57, 21], scale: 1.1, items: QUESTION_BYLINE },
      ],
    },
    wide: {
      nodes: [
        { type: 'box', area: [36, 11, 59, 84], radius: 6, color: 'white' },
        { type: 'polygon', points: '37,28 37,48 31,40', color: 'white' },
        { type: 'stack', area: [41, 19, 49, 68], scale: 1.15, items: QUESTION_TEXT },
        {
          type: 'stack',
          area: [5, 11, 25, 52],
          align: 'center',
          justify: 'end',
          scale: 1.7,
          items: QUESTION_PHOTO,
        },
        {
          type: 'stack',
          area: [4, 67, 27, 28],
          align: 'center',
          justify: 'start',
          items: QUESTION_BYLINE,
        },
      ],
    },
  },
};
