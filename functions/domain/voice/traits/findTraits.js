// A trait is `{ id, type, value?, count, total }`: `count` of `total` samples show it.

import { normalizePhrase } from '../tokenize.js';
import { countValues } from './countValues.js';
import { findRecurringPhrases } from './findRecurringPhrases.js';
import { HABITS } from './habits.js';

const MIN_VALUE_COUNT = 3;
const MIN_VALUE_SHARE = 0.25;
const MAX_VALUES_PER_TYPE = 2;

const VALUE_SELECTORS = {
  opening: ({ opening }) => (opening ? [opening] : []),
  closing: ({ closing }) => (closing ? [closing] : []),
  frequent_hashtag: ({ hashtags }) => hashtags,
  frequent_emoji: ({ emoji }) => emoji,
};

// A named hashtag or emoji makes the general habit redundant.
const SUPERSEDING_TYPES = { hashtags: 'frequent_hashtag', emoji: 'frequent_emoji' };

function createValueTrait(type, { value, count }, total) {
  return { id: `${type}:${normalizePhrase(value)}`, type, value, count, total };
}

function findHabitTraits(measurements) {
  return Object.entries(HABITS).flatMap(([type, { testText, minCount, minShare }]) => {
    const results = measurements.map(testText).filter((result) => result !== null);
    const count = results.filter(Boolean).length;
    const isClaimed = count >= minCount && count >= minShare * results.length;
    return isClaimed ? [{ id: type, type, count, total: results.length }] : [];
  });
}

function findValueTraits(measurements) {
  const minCount = Math.max(MIN_VALUE_COUNT, MIN_VALUE_SHARE * measurements.length);
  return Object.entries(VALUE_SELECTORS).flatMap(([type, selectValues]) =>
    countValues(measurements.map(selectValues), minCount)
      .slice(0, MAX_VALUES_PER_TYPE)
      .map((entry) => createValueTrait(type, entry, measurements.length)),
  );
}

/** Phrases are searched in `recentMeasurements` only; every other trait uses `measurements`. */
export function findTraits(measurements, recentMeasurements) {
  const valueTraits = findValueTraits(measurements);
  const habitTraits = findHabitTraits(measurements).filter(
    (habit) => !valueTraits.some(({ type }) => type === SUPERSEDING_TYPES[habit.type]),
  );
  const knownPhrases = valueTraits.map(({ value }) => value);
  const phraseTraits = findRecurringPhrases(recentMeasurements, knownPhrases).map((entry) =>
    createValueTrait('phrase', entry, recentMeasurements.length),
  );
  return [...habitTraits, ...valueTraits, ...phraseTraits];
}

/** Returns whether a measured text shows `trait`, or null when it gives no evidence. */
export function testTrait({ type, value }, measurement) {
  if (type in HABITS) return HABITS[type].testText(measurement);
  const expected = normalizePhrase(value);
  if (type === 'phrase') return normalizePhrase(measurement.prose).includes(expected);
  return VALUE_SELECTORS[type](measurement).map(normalizePhrase).includes(expected);
}
