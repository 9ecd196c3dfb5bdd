import { minBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { median } from 'es-toolkit/math';
import { BACKGROUNDS } from './background.js';
import { countFeatures, extractFeatures } from './extractFeatures.js';
import { parseBackground, scoreFeatures } from './likelihoodRatio.js';

const OWN_SCORE_SHARES = { medium: 0.4, high: 0.75 };

const getBackground = memoize((kind) => parseBackground(BACKGROUNDS[kind]));

/** Returns the largest number of texts for which the levels of `kind` are calibrated. */
export function getMaxTextCount(kind) {
  return BACKGROUNDS[kind].levelThresholds.at(-1).textCount;
}

/**
 * The background is English, so in another language even the commonest words count as personal
 * and raise every score. There the levels are shares of what the author's own texts score.
 */
function scaleThresholds(thresholds, model, featureSets) {
  const ownScore = median(featureSets.map((features) => scoreFeatures(model, features, 1)));
  return {
    medium: Math.max(thresholds.medium, OWN_SCORE_SHARES.medium * ownScore),
    high: Math.max(thresholds.high, OWN_SCORE_SHARES.high * ownScore),
  };
}

export function buildScoringModel(texts, { kind, isEnglish }) {
  const background = getBackground(kind);
  const featureSets = texts.map(extractFeatures);
  const model = { background, featureCounts: countFeatures(featureSets), textCount: texts.length };
  const thresholds = minBy(background.levelThresholds, ({ textCount }) =>
    Math.abs(textCount - texts.length),
  );
  return {
    ...model,
    thresholds: isEnglish ? thresholds : scaleThresholds(thresholds, model, featureSets),
  };
}
