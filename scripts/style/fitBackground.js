// Usage: node scripts/style/fitBackground.js
// Regenerates the scorer's background figures from the training half of the corpus's authors.

import { writeFile } from 'node:fs/promises';
import { groupBy, sortBy, zipObject } from 'es-toolkit/array';
import { range, round } from 'es-toolkit/math';
import {
  countFeatures,
  extractFeatures,
  FAMILY_NAMES,
} from '../../functions/domain/voice/scoring/extractFeatures.js';
import {
  parseBackground,
  scoreFamily,
} from '../../functions/domain/voice/scoring/likelihoodRatio.js';
import { fitStatistics } from './fitStatistics.js';
import { computeDotProduct, fitWeights } from './fitWeights.js';
import { loadCorpus } from './loadCorpus.js';

const OUTPUT_URL = new URL('../../functions/domain/voice/scoring/background.js', import.meta.url);
const FOLD_COUNT = 3;
const ROTATION_COUNT = 5;
const MASKED_POST_INTERVAL = 4;
// A level starts at the score that exceeds this share of other authors' texts.
const LEVEL_QUANTILES = { medium: 0.4, high: 0.8 };

/** Weights are fitted at `weightTextCount` samples, and level thresholds at each of `textCounts`. */
const KIND_SETTINGS = {
  post: {
    maxFeatureCount: 8_000,
    lengthExponent: 0.5,
    testCount: 10,
    weightTextCount: 10,
    textCounts: [3, 5, 10, 20, 40],
  },
  long: {
    maxFeatureCount: 25_000,
    lengthExponent: 1,
    testCount: 4,
    weightTextCount: 3,
    textCounts: [3, 6, 12],
  },
};

function extractAuthorFeatures(records) {
  return Object.values(groupBy(records, (record) => record.author_id)).map((authorRecords) =>
    authorRecords.map(({ text }) => extractFeatures(text)),
  );
}

/** Each rotation makes other texts the samples, so the fit depends less on one choice. */
function rotateTexts(texts, rotationIndex) {
  const offset = Math.floor((rotationIndex * texts.length) / ROTATION_COUNT);
  return [...texts.slice(offset), ...texts.slice(0, offset)];
}

/** Each fold's authors are scored against statistics that were fitted without them. */
function buildFolds(authors, { maxFeatureCount, lengthExponent }) {
  return range(FOLD_COUNT).flatMap((foldIndex) => {
    const isInFold = (_, index) => index % FOLD_COUNT === foldIndex;
    const otherAuthors = authors.filter((author, index) => !isInFold(author, index));
    const statistics = fitStatistics(otherAuthors, maxFeatureCount);
    const background = parseBackground({ ...statistics, lengthExponent });
    return range(ROTATION_COUNT).map((rotationIndex) => ({
      background,
      authors: authors.filter(isInFold).map((texts) => rotateTexts(texts, rotationIndex)),
    }));
  });
}

/** Texts close in date share their subjects, so the test texts are the farthest from the samples. */
function selectTestTexts(texts, textCount, testCount) {
  const start = Math.floor((texts.length + textCount - testCount) / 2);
  return texts.slice(start, start + testCount);
}

/** Scores `testCount` texts of every author against each author's first `textCount` texts. */
function runTrials(folds, textCount, testCount) {
  return folds.flatMap(({ background, authors }) =>
    authors.map((author) => {
      const featureCounts = countFeatures(author.slice(0, textCount));
      const model = { background, featureCounts, textCount };
      return authors.flatMap((testAuthor) =>
        selectTestTexts(testAuthor, textCount, testCount).map((features) => ({
          isOwnText: testAuthor === author,
          scores: FAMILY_NAMES.map((family) => scoreFamily(model, features, family)),
        })),
      );
    }),
  );
}

function fitThresholds(trials, weights) {
  const otherRows = trials.flat().filter(({ isOwnText }) => !isOwnText);
  const totals = otherRows.map(({ scores }) => computeDotProduct(scores, weights));
  const sortedTotals = sortBy(totals, [(total) => total]);
  const getQuantile = (share) => round(sortedTotals[Math.floor(share * totals.length)], 3);
  return { medium: getQuantile(LEVEL_QUANTILES.medium), high: getQuantile(LEVEL_QUANTILES.high) };
}

function fitKind(records, settings) {
  const { maxFeatureCount, lengthExponent, testCount, weightTextCount, textCounts } = settings;
  const authors = extractAuthorFeatures(records);
  const folds = buildFolds(authors, settings);
  const weights = fitWeights(runTrials(folds, weightTextCount, 2 * testCount));
  return {
    lengthExponent,
    weights: zipObject(
      FAMILY_NAMES,
      weights.map((weight) => round(weight, 3)),
    ),
    levelThresholds: textCounts.map((textCount) => ({
      textCount,
      ...fitThresholds(runTrials(folds, textCount, testCount), weights),
    })),
    ...fitStatistics(authors, maxFeatureCount),
  };
}

const { posts, maskedPosts, speeches } = await loadCorpus();
// Some posts are masked, so that the benchmark's placeholders do not count as rare wording.
const trainingPosts = posts.training.map((record, index) =>
  index % MASKED_POST_INTERVAL === 0 ? maskedPosts.training[index] : record,
);
const backgrounds = {
  post: fitKind(trainingPosts, KIND_SETTINGS.post),
  long: fitKind(speeches.training, KIND_SETTINGS.long),
};
const source = [
  '// Generated by scripts/style/fitBackground.js. It holds feature hashes and rates, and no text.',
  '// prettier-ignore',
  `export const BACKGROUNDS = ${JSON.stringify(backgrounds)};\n`,
].join('\n');
await writeFile(OUTPUT_URL, source);
console.log(`Wrote ${source.length} bytes to ${OUTPUT_URL.pathname}`);
