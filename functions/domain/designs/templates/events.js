// Templates that announce a time and a place.

import { DATE_ROW, DETAILS, KICKER, LOCATION_ROW, NAME, OFFICE, buildIconRow } from './items.js';

const EVENT_TITLE = [
  { ...KICKER, color: 'primary' },
  { slot: 'headline', size: 17, lines: 2, gap: 2.5 },
  { slot: 'host', size: 4.8, lines: 1.5, weight: 'body', gap: 2 },
];
const EVENT_ROWS = [DATE_ROW, LOCATION_ROW];
const NARROW_EVENT_ROWS = EVENT_ROWS.map((row) => ({ ...row, lines: 3, gap: 6 }));

export const event = {
  background: 'accent',
  sources: ['event'],
  layouts: {
    square: {
      nodes: [
        { type: 'circle', center: [100, 0], radius: 22, stroke: 7, color: 'accentShade' },
        { type: 'box', area: [0, 69, 100, 31], color: 'primary' },
        { type: 'stack', area: [8, 8, 84, 55], items: EVENT_TITLE },
        { type: 'stack', area: [8, 74, 84, 24], items: EVENT_ROWS },
      ],
    },
    tall: {
      nodes: [
        { type: 'circle', center: [100, 0], radius: 28, stroke: 9, color: 'accentShade' },
        { type: 'box', area: [0, 68, 100, 32], color: 'primary' },
        { type: 'stack', area: [8, 8, 84, 54], justify: 'end', scale: 1.3, items: EVENT_TITLE },
        { type: 'stack', area: [8, 72, 84, 25], scale: 1.15, items: EVENT_ROWS },
      ],
    },
    wide: {
      footerSpan: [5, 56],
      nodes: [
        { type: 'box', area: [60, 0, 40, 100], color: 'primary' },
        { type: 'circle', center: [100, 100], radius: 20, stroke: 6, color: 'primaryShade' },
        { type: 'stack', area: [5, 11, 51, 84], scale: 1.1, items: EVENT_TITLE },
        { type: 'stack', area: [64, 16, 32, 80], items: NARROW_EVENT_ROWS },
      ],
    },
  },
};

const MONTH = [{ slot: 'month', size: 5.5, isUppercase: true, tracking: 0.1 }];
const DAY = [{ slot: 'day', size: 24, leading: 0.15 }];
const DATE_TITLE = [{ slot: 'headline', size: 10.5, lines: 2 }];
const TIME_ROWS = [{ ...buildIconRow('time', 'time'), gap: 4 }, LOCATION_ROW];
const CENTERED_TIME_ROWS = [
  { slot: 'time', size: 6.4, color: 'accent' },
  { slot: 'location', size: 4.8, lines: 2, weight: 'body', gap: 1.5 },
];

export const save_the_date = {
  background: 'primary',
  sources: ['event'],
  layouts: {
    square: {
      nodes: [
        { type: 'box', area: [8, 9, 35, 38], radius: 3, color: 'white' },
        { type: 'box', area: [8, 9, 35, 9], radius: 3, color: 'accent' },
        { type: 'box', area: [8, 14, 35, 6], color: 'accent' },
        { type: 'stack', area: [11, 10, 29, 9], align: 'center', items: MONTH },
        { type: 'stack', area: [11, 23, 29, 21], align: 'center', items: DAY },
        {
          type: 'stack',
          area: [49, 9, 43, 38],
          items: [{ ...KICKER, size: 10, lines: 3, tracking: 0.02 }],
        },
        { type: 'stack', area: [8, 52, 84, 45], items: [...DATE_TITLE, ...TIME_ROWS] },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'stack', area: [8, 5, 84, 8], align: 'center', scale: 1.3, items: [KICKER] },
        { type: 'box', area: [27, 16, 46, 38], radius: 4, color: 'white' },
        { type: 'box', area: [27, 16, 46, 9], radius: 4, color: 'accent' },
        { type: 'box', area: [27, 21, 46, 5], color: 'accent' },
        { type: 'stack', area: [30, 17, 40, 8], align: 'center', scale: 1.15, items: MONTH },
        { type: 'stack', area: [30, 29, 40, 22], align: 'center', scale: 1.3, items: DAY },
        {
          type: 'stack',
          area: [8, 58, 84, 39],
          align: 'center',
          scale: 1.1,
          items: [...DATE_TITLE, ...CENTERED_TIME_ROWS],
        },
      ],
    },
    wide: {
      nodes: [
        { type: 'box', area: [5, 18, 30, 70], radius: 4, color: 'white' },
        { type: 'box', area: [5, 18, 30, 16], radius: 4, color: 'accent' },
        { type: 'box', area: [5, 27, 30, 10], color: 'accent' },
        { type: 'stack', area: [7, 20, 26, 15], align: 'center', scale: 1.15, items: MONTH },
        { type: 'stack', area: [7, 42, 26, 41], align: 'center', scale: 1.35, items: DAY },
        { type: 'stack', area: [41, 13, 54, 80], items: [KICKER, ...DATE_TITLE, ...TIME_ROWS] },
      ],
    },
  },
};

const HOURS_TITLE = [
  { slot: 'headline', size: 14, lines: 2 },
  { ...DETAILS, size: 4.2, gap: 2 },
];
const HOURS_HOST = [
  { type: 'photo', size: 32, color: 'primary', ring: 'accent' },
  { ...NAME, size: 3.4, lines: 2, color: 'primary', gap: 2 },
  { ...OFFICE, size: 2.9, lines: 2 },
];

export const office_hours = {
  background: 'accentTint',
  scope: 'official',
  sources: ['event'],
  layouts: {
    square: {
      nodes: [
        { type: 'stack', area: [8, 8, 46, 52], items: HOURS_TITLE },
        { type: 'stack', area: [58, 8, 35, 52], align: 'center', items: HOURS_HOST },
        { type: 'box', area: [7, 65, 86, 32], radius: 4, color: 'primary' },
        { type: 'stack', area: [12, 69, 76, 24], items: EVENT_ROWS },
      ],
    },
    tall: {
      footerAlign: 'center',
      nodes: [
        { type: 'stack', area: [8, 5, 84, 39], align: 'center', scale: 1.25, items: HOURS_HOST },
        {
          type: 'stack',
          area: [8, 47, 84, 22],
          align: 'center',
          items: [{ ...HOURS_TITLE[0], lines: 1.2 }, HOURS_TITLE[1]],
        },
        { type: 'box', area: [7, 72, 86, 26], radius: 4, color: 'primary' },
        { type: 'stack', area: [12, 75, 76, 20], items: EVENT_ROWS },
      ],
    },
    wide: {
      nodes: [
        { type: 'stack', area: [5, 10, 58, 40], items: HOURS_TITLE },
        { type: 'stack', area: [67, 12, 28, 84], align: 'center', scale: 1.35, items: HOURS_HOST },
        { type: 'box', area: [5, 55, 57, 41], radius: 4, color: 'primary' },
        { type: 'stack', area: [8, 60, 51, 31], items: EVENT_ROWS },
      ],
    },
  },
};
