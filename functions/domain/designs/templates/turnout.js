// Templates that ask people to vote or to help.

import { SCREEN_FORMAT_IDS } from '../formats.js';
import { BUTTON, DETAILS, KICKER, NAME, OFFICE, STARS } from './items.js';

const COUNTDOWN_NUMBER = [{ slot: 'number', size: 48, leading: 0.12 }];
const COUNTDOWN_TEXT = [
  { slot: 'headline', size: 10, lines: 2 },
  { ...DETAILS, lines: 2, color: 'dark', gap: 2.5 },
];

export const countdown = {
  background: 'white',
  scope: 'campaign',
  formats: SCREEN_FORMAT_IDS,
  layouts: {
    square: {
      nodes: [
        { type: 'circle', center: [100, 10], radius: 31, color: 'accent' },
        { type: 'circle', center: [88, 44], radius: 6, color: 'primary' },
        { type: 'stack', area: [8, 9, 58, 46], justify: 'end', items: COUNTDOWN_NUMBER },
        { type: 'stack', area: [8, 59, 84, 38], justify: 'start', items: COUNTDOWN_TEXT },
      ],
    },
    tall: {
      nodes: [
        { type: 'circle', center: [90, 0], radius: 50, color: 'accent' },
        { type: 'circle', center: [54, 12], radius: 8, color: 'primary' },
        {
          type: 'stack',
          area: [8, 24, 84, 40],
          justify: 'end',
          scale: 1.4,
          items: COUNTDOWN_NUMBER,
        },
        {
          type: 'stack',
          area: [8, 67, 84, 30],
          justify: 'start',
          scale: 1.2,
          items: COUNTDOWN_TEXT,
        },
      ],
    },
    wide: {
      footerSpan: [51, 95],
      nodes: [
        { type: 'circle', center: [8, 56], radius: 60, color: 'accent' },
        { type: 'stack', area: [4, 26, 35, 60], align: 'center', items: COUNTDOWN_NUMBER },
        { type: 'stack', area: [51, 14, 44, 82], scale: 1.15, items: COUNTDOWN_TEXT },
      ],
    },
  },
};

const VOTE_WORD = [STARS, { slot: 'headline', size: 30, isUppercase: true, leading: 0.25, gap: 5 }];
const VOTE_DATE = { slot: 'date', size: 5.6, isUppercase: true, plate: 'accent' };
const VOTE_NAME = [
  { slot: 'name', size: 8.5, lines: 1.5, gap: 6 },
  { ...OFFICE, size: 4.2 },
];
const VOTE_OUTLINE = { type: 'box', isOutline: true, stroke: 0.5, radius: 2, color: 'accent' };
const VOTE_ITEMS = [...VOTE_WORD, VOTE_DATE, ...VOTE_NAME];

export const vote = {
  background: 'primary',
  scope: 'campaign',
  layouts: {
    square: {
      footerAlign: 'center',
      nodes: [
        { ...VOTE_OUTLINE, area: [4.5, 5, 91, 94] },
        { type: 'stack', area: [11, 11, 78, 82], align: 'center', items: VOTE_ITEMS },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { ...VOTE_OUTLINE, area: [5, 4.5, 90, 94] },
        { type: 'stack', area: [11, 10, 78, 83], align: 'center', scale: 1.35, items: VOTE_ITEMS },
      ],
    },
    wide: {
      footerAlign: 'center',
      nodes: [
        { ...VOTE_OUTLINE, area: [3.5, 7, 93, 91] },
        { type: 'stack', area: [8, 15, 48, 75], align: 'center', items: [...VOTE_WORD, VOTE_DATE] },
        { type: 'box', area: [60, 26, 0.3, 53], isOutline: true, color: 'accent' },
        {
          type: 'stack',
          area: [64, 18, 29, 69],
          items: [
            { slot: 'name', size: 12, lines: 2.4 },
            { ...OFFICE, size: 4.4, lines: 3, gap: 2 },
          ],
        },
      ],
    },
  },
};

const VOLUNTEER_TEXT = [
  KICKER,
  { slot: 'headline', size: 15, lines: 2, isUppercase: true, leading: 0.3 },
  { ...DETAILS, size: 4.4 },
  BUTTON,
];

export const volunteer = {
  background: 'primary',
  scope: 'campaign',
  layouts: {
    square: {
      footerSpan: [28, 93],
      nodes: [
        { type: 'polygon', points: '0,0 9,0 24,55 9,100 0,100', color: 'primaryShade' },
        { type: 'polygon', points: '0,0 2,0 17,55 2,100 0,100', color: 'accent' },
        { type: 'stack', area: [28, 9, 65, 87], items: VOLUNTEER_TEXT },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'polygon', points: '0,0 100,0 100,10 50,26 0,10', color: 'primaryShade' },
        { type: 'polygon', points: '0,0 100,0 100,3 50,19 0,3', color: 'accent' },
        {
          type: 'stack',
          area: [8, 29, 84, 66],
          align: 'center',
          scale: 1.25,
          items: VOLUNTEER_TEXT,
        },
      ],
    },
    wide: {
      footerSpan: [34, 95],
      nodes: [
        { type: 'polygon', points: '0,0 17,0 30,56 17,100 0,100', color: 'primaryShade' },
        { type: 'polygon', points: '0,0 11,0 24,56 11,100 0,100', color: 'accent' },
        { type: 'stack', area: [34, 11, 61, 84], items: VOLUNTEER_TEXT },
      ],
    },
  },
};

const PLAN_TITLE = [
  { slot: 'headline', size: 10.5, lines: 2 },
  { ...NAME, slot: 'date', size: 4, color: 'primary', gap: 1.5 },
];
const PLAN_ROWS = [1, 2, 3].map((number) => ({
  slot: `item_${number}`,
  size: 5.4,
  lines: 2,
  gap: 4,
  color: 'dark',
  marker: { icon: 'checkmark-sharp', fill: 'primary' },
}));

export const voting_plan = {
  background: 'accent',
  scope: 'campaign',
  layouts: {
    square: {
      footerAlign: 'center',
      nodes: [
        { type: 'stack', area: [8, 8, 84, 25], align: 'center', items: PLAN_TITLE },
        { type: 'box', area: [8, 40, 84, 57], radius: 3, color: 'white' },
        { type: 'box', area: [37, 37, 26, 6], radius: 2, color: 'primary' },
        { type: 'stack', area: [14, 48, 73, 43], items: PLAN_ROWS },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'stack', area: [8, 6, 84, 30], align: 'center', scale: 1.3, items: PLAN_TITLE },
        { type: 'box', area: [8, 42, 84, 55], radius: 3, color: 'white' },
        { type: 'box', area: [36, 39.5, 28, 5], radius: 2, color: 'primary' },
        { type: 'stack', area: [14, 49, 73, 43], scale: 1.25, items: PLAN_ROWS },
      ],
    },
    wide: {
      nodes: [
        { type: 'stack', area: [5, 12, 36, 84], scale: 1.3, items: PLAN_TITLE },
        { type: 'box', area: [45, 14, 50, 82], radius: 3, color: 'white' },
        { type: 'box', area: [62, 10, 16, 8], radius: 2, color: 'primary' },
        { type: 'stack', area: [49, 24, 43, 65], items: PLAN_ROWS },
      ],
    },
  },
};
