import { MINUTE_MS } from './time.js';

/** A device clock further than this from the server's is reported to the user. */
export const MAX_CLOCK_SKEW_MS = 30 * MINUTE_MS;
