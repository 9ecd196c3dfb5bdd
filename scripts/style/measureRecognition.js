import { countBy, groupBy, maxBy } from 'es-toolkit/array';
import {
  buildStyleProfile,
  getMatchLevel,
  scoreStyleMatch,
} from '../../functions/domain/voice/styleProfile.js';
import { reportFigure } from '../benchmark/measure.js';

const LEVEL_TEST_COUNT = 4;
// Each profile's levels are compared on the texts of this many other authors.
const OTHER_AUTHOR_COUNT = 5;

function formatLevelShares(levels) {
  const counts = countBy(levels, (level) => level);
  return ['high', 'medium', 'low']
    .map((level) => `${Math.round((100 * (counts[level] ?? 0)) / levels.length)}% ${level}`)
    .join(', ');
}

function reportLevels(records, sampleCount) {
  const authors = Object.values(groupBy(records, (record) => record.author_id)).map(
    (authorRecords) => authorRecords.map(({ text }) => text),
  );
  const ownLevels = [];
  const otherLevels = [];
  authors.forEach((texts, index) => {
    const profile = buildStyleProfile(texts.slice(0, sampleCount));
    const listLevels = (author) =>
      author.slice(-LEVEL_TEST_COUNT).map((text) => getMatchLevel(profile, text));
    const nextAuthors = [...authors, ...authors].slice(index + 1, index + 1 + OTHER_AUTHOR_COUNT);
    ownLevels.push(...listLevels(texts));
    otherLevels.push(...nextAuthors.flatMap(listLevels));
  });
  console.log(`  own texts: ${formatLevelShares(ownLevels)}`);
  console.log(`  others' texts: ${formatLevelShares(otherLevels)}`);
}

/** Compares the scorer with the corpus's baselines, on the authors that neither was fitted to. */
export function measureRecognition(corpus) {
  const conditions = [
    { name: '10 posts', records: corpus.posts, sampleCount: 10 },
    { name: '10 masked posts', records: corpus.maskedPosts, sampleCount: 10 },
    { name: '3 speeches', records: corpus.speeches, sampleCount: 3 },
  ];
  for (const { name, records, sampleCount } of conditions) {
    const computeAuc = (scorer) =>
      corpus.evaluateScorer(records.heldOut, { sampleCount, ...scorer }).auc;
    const auc = computeAuc({ buildProfile: buildStyleProfile, scoreText: scoreStyleMatch });
    const baselines = Object.entries(corpus.baselineFactories).map(([label, createScorer]) => ({
      label,
      auc: computeAuc(createScorer(records.training)),
    }));
    const best = maxBy(baselines, (baseline) => baseline.auc);
    const figure = { name, baselineName: best.label };
    reportFigure({ ...figure, unit: 'AUC', value: auc, baseline: best.auc, minRatio: 1 });
    reportFigure({
      ...figure,
      unit: 'error',
      value: 1 - auc,
      baseline: 1 - best.auc,
      maxRatio: 0.5,
    });
    console.log(
      `  ${baselines.map((entry) => `${entry.label} ${entry.auc.toFixed(3)}`).join(', ')}`,
    );
    reportLevels(records.heldOut, sampleCount);
  }
}
