import { sumBy } from 'es-toolkit/math';
import { findTraits, testTrait } from './traits/findTraits.js';
import { measureText } from './traits/measureText.js';

export function buildStyleProfile(texts, measurements = texts.map(measureText)) {
  return { sampleCount: texts.length, traits: findTraits(measurements, measurements) };
}

export function scoreStyleMatch(styleProfile, text) {
  const measurement = measureText(text);
  return sumBy(styleProfile.traits, (trait) => Number(testTrait(trait, measurement)));
}

export function getMatchLevel(styleProfile, text) {
  const share = scoreStyleMatch(styleProfile, text) / styleProfile.traits.length;
  return ['low', 'medium', 'high'][Math.round(2 * share) || 0];
}
