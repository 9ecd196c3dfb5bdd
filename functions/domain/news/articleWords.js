// Records are immutable, so each article is tokenized once however often the feed is ranked or searched.

import { memoize } from 'es-toolkit/function';
import { normalizeForSearch } from '../text.js';
import { extractKeywords } from './words.js';

export const LEAD_LENGTH = 400;

const memoizeByRecord = (compute) => memoize(compute, { cache: new WeakMap() });

export const getTitleWords = memoizeByRecord(({ title }) => extractKeywords(title));

/** The keywords of the title and the opening of the text. */
export const getLeadWords = memoizeByRecord(({ title, text }) =>
  extractKeywords(`${title} ${text.slice(0, LEAD_LENGTH)}`),
);

export const getSearchText = memoizeByRecord(({ title, source, text }) =>
  normalizeForSearch(`${title} ${source} ${text}`),
);
