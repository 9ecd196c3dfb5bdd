import { sortBy } from 'es-toolkit/array';
import { SCOPE_TABLE } from '../roles/roleTable.js';
import { computeHealthTotal, HEALTH_DIMENSIONS, MAX_SCORE } from './computeHealthScores.js';

const SUGGESTION_COUNT = 2;
const LINK_NAMES = {
  presence: 'page_review',
  audience: 'contacts',
  content: 'new_post',
  calendar: 'event',
  awareness: 'news',
};

/** Returns the link to the screen that raises `dimension`. */
export function getHealthLink(dimension, { scores, scope }) {
  // The sign-up code leads to the public page, so it helps only once that is published.
  if (dimension === 'audience' && scores.presence === MAX_SCORE) return { name: 'page_qr_code' };
  return { name: SCOPE_TABLE[scope].healthLinks[dimension] ?? LINK_NAMES[dimension] };
}

/**
 * Returns `{ dimension, currentCount, missingCount, gain, link }` for the lowest two dimensions
 * below 100. `gain` is the rise of the total when that dimension reaches 100.
 *
 * @param inputs The inputs behind `scores`. Without them, counts are derived from the scores.
 */
export function listHealthSuggestions({ scores, scope = 'campaign', inputs = {} }) {
  const dimensions = Object.keys(HEALTH_DIMENSIONS)
    .map((dimension) => ({ dimension, score: scores[dimension] ?? 0 }))
    .filter(({ score }) => score < MAX_SCORE);
  return sortBy(dimensions, ['score'])
    .slice(0, SUGGESTION_COUNT)
    .map(({ dimension, score }) => {
      const { input, target } = HEALTH_DIMENSIONS[dimension];
      const currentCount = Number(inputs[input] ?? Math.round((score * target) / MAX_SCORE));
      const raisedTotal = computeHealthTotal({ ...scores, [dimension]: MAX_SCORE });
      return {
        dimension,
        currentCount,
        missingCount: target - currentCount,
        gain: raisedTotal - computeHealthTotal(scores),
        link: getHealthLink(dimension, { scores, scope }),
      };
    });
}
