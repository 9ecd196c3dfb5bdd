import { memoize } from 'es-toolkit/function';
import { medianBy, sumBy } from 'es-toolkit/math';
import { MAX_SAMPLE_LENGTH } from './collections.js';
import { classifySample } from './samples/splitSamples.js';
import { extractFeatures } from './scoring/extractFeatures.js';
import { scoreFeatures } from './scoring/likelihoodRatio.js';
import { buildScoringModel, getMaxTextCount } from './scoring/scoringModel.js';
import { findTraits } from './traits/findTraits.js';
import { measureText } from './traits/measureText.js';

const isMajority = (items, predicate) => items.filter(predicate).length > items.length / 2;

/**
 * Builds the profile of `texts`, ordered newest first. Traits come from all of them; recurring
 * phrases and the score come from the newest ones, which bounds their cost.
 *
 * @param measurements The result of measureText for each text, when the caller has cached it.
 */
export function buildStyleProfile(texts, measurements = texts.map(measureText)) {
  const usableMeasurements = measurements.filter(({ wordCount }) => wordCount > 0);
  const kind = isMajority(texts, (text) => classifySample(text) === 'long') ? 'long' : 'post';
  const isEnglish = isMajority(usableMeasurements, ({ language }) => language === 'en');
  const recentCount = getMaxTextCount(kind);
  const wordCount = sumBy(usableMeasurements, (measurement) => measurement.wordCount);
  const sentenceCount = sumBy(usableMeasurements, ({ sentenceLengths }) => sentenceLengths.length);
  return {
    sampleCount: usableMeasurements.length,
    traits: findTraits(usableMeasurements, usableMeasurements.slice(0, recentCount)),
    sentenceLength: wordCount / sentenceCount,
    textLength: medianBy(usableMeasurements, (measurement) => measurement.wordCount),
    kind,
    isEnglish,
    recentTexts: texts.slice(0, recentCount),
  };
}

/** The model is built on first use and cached outside the profile, which stays serialisable. */
export const getScoringModel = memoize(
  ({ recentTexts, kind }) => buildScoringModel(recentTexts, kind),
  { cache: new WeakMap() },
);

/** A text longer than any sample is scored on its beginning and its end. */
function selectScoredText(text) {
  if (text.length <= MAX_SAMPLE_LENGTH) return text;
  return `${text.slice(0, MAX_SAMPLE_LENGTH / 2)} ${text.slice(-MAX_SAMPLE_LENGTH / 2)}`;
}

/** Returns a finite number that is higher for a closer match. */
export function scoreStyleMatch(styleProfile, text) {
  if (styleProfile.sampleCount === 0) return 0;
  return scoreFeatures(getScoringModel(styleProfile), extractFeatures(selectScoredText(text)));
}

/** Returns 'low', 'medium' or 'high'. The thresholds hold for English only. */
export function getMatchLevel(styleProfile, text) {
  const score = scoreStyleMatch(styleProfile, text);
  const { thresholds } = getScoringModel(styleProfile);
  if (score >= thresholds.high) return 'high';
  return score >= thresholds.medium ? 'medium' : 'low';
}
