export const TONE_FIELDS = ['tone_formal', 'tone_combative'];

/** Maps a slider value from 0 to 100 to 0 (low), 1 (middle) or 2 (high). */
export function getToneBand(value) {
  return Math.min(2, Math.floor((3 * value) / 100));
}
