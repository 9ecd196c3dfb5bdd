// Scores a text by how much likelier its features are for one author than for any politician.

import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { FAMILY_NAMES, HASH_LENGTH, HASH_RADIX } from './extractFeatures.js';

/**
 * Expands one kind's entry of background.js. Its `groups` are, by family, `[rate, priorStrength,
 * hashes]`: the share of texts that have these features, and how many samples it takes to outweigh
 * that share. A feature that authors use either always or never has a small `priorStrength`.
 */
export function parseBackground({ groups, ...parameters }) {
  const statistics = mapValues(groups, (familyGroups) => {
    const statisticsByHash = new Map();
    for (const [rate, priorStrength, hashes] of familyGroups) {
      const entry = { rate, priorStrength };
      for (let index = 0; index < hashes.length; index += HASH_LENGTH) {
        statisticsByHash.set(parseInt(hashes.slice(index, index + HASH_LENGTH), HASH_RADIX), entry);
      }
    }
    return statisticsByHash;
  });
  return { ...parameters, statistics };
}

/**
 * Returns one family's log-likelihood ratio, scaled so that texts of any length compare.
 *
 * @param model `{ background, featureCounts, textCount }`.
 */
export function scoreFamily(model, features, family) {
  const { background, featureCounts, textCount } = model;
  const logRatio = sumBy(features[family], (hash) => {
    const { rate, priorStrength } =
      background.statistics[family].get(hash) ?? background.rareFeature;
    const count = featureCounts[family].get(hash) ?? 0;
    const authorRate = (count + priorStrength * rate) / (textCount + priorStrength);
    return Math.log(authorRate / rate);
  });
  return logRatio / (features[family].length + 1) ** background.lengthExponent;
}

export function scoreFeatures(model, features) {
  return sumBy(
    FAMILY_NAMES,
    (family) => model.background.weights[family] * scoreFamily(model, features, family),
  );
}
