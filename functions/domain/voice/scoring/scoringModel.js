import { minBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { BACKGROUNDS } from './background.js';
import { countFeatures, extractFeatures } from './extractFeatures.js';
import { parseBackground } from './likelihoodRatio.js';

const getBackground = memoize((kind) => parseBackground(BACKGROUNDS[kind]));

/** Returns the largest number of texts for which the levels of `kind` are calibrated. */
export function getMaxTextCount(kind) {
  return BACKGROUNDS[kind].levelThresholds.at(-1).textCount;
}

export function buildScoringModel(texts, kind) {
  const background = getBackground(kind);
  const featureCounts = countFeatures(texts.map(extractFeatures));
  const thresholds = minBy(background.levelThresholds, ({ textCount }) =>
    Math.abs(textCount - texts.length),
  );
  return { background, featureCounts, textCount: texts.length, thresholds };
}
