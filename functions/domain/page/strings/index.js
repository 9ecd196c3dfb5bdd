import { enGB } from './enGB.js';
import { enUS } from './enUS.js';
import { es } from './es.js';

/** Everything that visitors read, by page locale. */
export const PAGE_STRINGS = { 'en-US': enUS, 'en-GB': enGB, es };
