import { DAY_MS, SECOND_MS } from '../time.js';

export const MAX_SOURCE_COUNT = 100;
export const MAX_SOURCE_ADDRESS_LENGTH = 2000;
export const MAX_FEED_MEGABYTES = 5;
export const MAX_FEED_BYTES = MAX_FEED_MEGABYTES * 1024 * 1024;
export const FEED_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_TITLE_LENGTH = 300;
export const MAX_ARTICLE_TEXT_LENGTH = 4000;
export const ARTICLE_LIFETIME_MS = 7 * DAY_MS;
export const MAX_ALIAS_LENGTH = 80;
