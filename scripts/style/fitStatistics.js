import { groupBy, orderBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import {
  countFeatures,
  FAMILY_NAMES,
  HASH_LENGTH,
  HASH_RADIX,
} from '../../functions/domain/voice/scoring/extractFeatures.js';

// A feature of fewer authors is not an aggregate figure.
const MIN_AUTHOR_COUNT = 3;
// A feature that is not stored gets this share of the lowest stored rate.
const RARE_RATE_SHARE = 1 / 6;
const DEFAULT_CORRELATION = 0.005;
// A feature's own correlation counts half once it occurs in this many texts.
const SHRINKAGE_TEXT_COUNT = 30;
const MAX_CORRELATION = 0.5;
const RATE_BASE = 1.15;
const PRIOR_STRENGTH_BASE = 2.5;

/** Rounds to a power of `base`, so that many features share one stored value. */
function quantizeValue(value, base) {
  return Number((base ** Math.round(Math.log(value) / Math.log(base))).toPrecision(2));
}

function listFamilyFeatures(authorCounts, family) {
  const features = new Map();
  for (const counts of authorCounts) {
    for (const [hash, count] of counts[family]) {
      const feature = features.get(hash) ?? {
        family,
        hash,
        count: 0,
        pairCount: 0,
        authorCount: 0,
      };
      feature.count += count;
      feature.pairCount += count * (count - 1);
      feature.authorCount += 1;
      features.set(hash, feature);
    }
  }
  return [...features.values()].filter(({ authorCount }) => authorCount >= MIN_AUTHOR_COUNT);
}

/** Estimates a beta-binomial prior from the correlation between texts of the same author. */
function estimatePriorStrength({ count, pairCount }, textCount, textsPerAuthor) {
  const rate = count / (textCount + 1);
  const pairRate = pairCount / (textCount * (textsPerAuthor - 1));
  const correlation = (pairRate - (count / textCount) ** 2) / (rate * (1 - rate));
  const shrunkCorrelation =
    (correlation * count + DEFAULT_CORRELATION * SHRINKAGE_TEXT_COUNT) /
    (count + SHRINKAGE_TEXT_COUNT);
  return 1 / clamp(shrunkCorrelation, DEFAULT_CORRELATION, MAX_CORRELATION) - 1;
}

/** `authors` holds each author's feature sets, equally many each. See parseBackground. */
export function fitStatistics(authors, maxFeatureCount) {
  const textCount = authors.flat().length;
  const authorCounts = authors.map(countFeatures);
  const allFeatures = FAMILY_NAMES.flatMap((family) => listFamilyFeatures(authorCounts, family));
  const features = orderBy(allFeatures, ['count', 'hash'], ['desc', 'asc'])
    .slice(0, maxFeatureCount)
    .map((feature) => ({
      family: feature.family,
      digits: feature.hash.toString(HASH_RADIX).padStart(HASH_LENGTH, '0'),
      rate: quantizeValue(feature.count / textCount, RATE_BASE),
      priorStrength: quantizeValue(
        estimatePriorStrength(feature, textCount, authors[0].length),
        PRIOR_STRENGTH_BASE,
      ),
    }));
  const listGroups = (family) =>
    Object.values(
      groupBy(
        features.filter((feature) => feature.family === family),
        ({ rate, priorStrength }) => `${rate}/${priorStrength}`,
      ),
    ).map((group) => [
      group[0].rate,
      group[0].priorStrength,
      group.map(({ digits }) => digits).join(''),
    ]);
  return {
    rareFeature: {
      rate: Number((RARE_RATE_SHARE * features.at(-1).rate).toPrecision(2)),
      priorStrength: 1 / DEFAULT_CORRELATION - 1,
    },
    groups: Object.fromEntries(FAMILY_NAMES.map((family) => [family, listGroups(family)])),
  };
}
