// Traits that a text has or lacks. `testText(measurement)` returns true, false, or null when the
// text gives no evidence. A trait is claimed when at least `minCount` samples have it, and at
// least `minShare` of the samples that give evidence.

import { mean } from 'es-toolkit/math';

const MAX_SHORT_SENTENCE_WORDS = 12;
const MIN_LONG_SENTENCE_WORDS = 21;
const MIN_RHYTHM_SENTENCES = 3;
// Bounds on the coefficient of variation of sentence lengths.
const MIN_VARIED_VARIATION = 0.5;
const MAX_EVEN_VARIATION = 0.25;

const USUAL = { minCount: 3, minShare: 0.7 };
const FREQUENT = { minCount: 3, minShare: 0.4 };
// An absence needs more samples than a presence does.
const ABSENT = { minCount: 5, minShare: 0.95, isAbsence: true };

const compareCounts = (count, otherCount) => (count === otherCount ? null : count > otherCount);
const createPatternTest = (pattern) => (measurement) => pattern.test(measurement.prose);
const hasExclamation = createPatternTest(/[!！]/);

function createRhythmTest(testVariation) {
  return ({ sentenceLengths }) => {
    if (sentenceLengths.length < MIN_RHYTHM_SENTENCES) return null;
    const meanLength = mean(sentenceLengths);
    const variance = mean(sentenceLengths.map((length) => (length - meanLength) ** 2));
    return testVariation(Math.sqrt(variance) / meanLength);
  };
}

function createEnglishTest(name, otherName) {
  return ({ englishCounts }) => compareCounts(englishCounts[name], englishCounts[otherName]);
}

export const HABITS = {
  short_sentences: {
    ...USUAL,
    testText: ({ sentenceLengths }) => mean(sentenceLengths) <= MAX_SHORT_SENTENCE_WORDS,
  },
  long_sentences: {
    ...USUAL,
    testText: ({ sentenceLengths }) => mean(sentenceLengths) >= MIN_LONG_SENTENCE_WORDS,
  },
  varied_rhythm: {
    ...USUAL,
    testText: createRhythmTest((variation) => variation >= MIN_VARIED_VARIATION),
  },
  even_rhythm: {
    ...USUAL,
    testText: createRhythmTest((variation) => variation <= MAX_EVEN_VARIATION),
  },
  first_person_plural: {
    ...USUAL,
    testText: ({ pluralCount, singularCount }) => compareCounts(pluralCount, singularCount),
  },
  first_person_singular: {
    ...USUAL,
    testText: ({ pluralCount, singularCount }) => compareCounts(singularCount, pluralCount),
  },
  contractions: { ...USUAL, testText: createEnglishTest('contraction', 'expansion') },
  no_contractions: { ...USUAL, testText: createEnglishTest('expansion', 'contraction') },
  familiar_address: {
    ...USUAL,
    testText: ({ spanishCounts: { familiar, formal } }) => compareCounts(familiar, formal),
  },
  formal_address: {
    ...USUAL,
    testText: ({ spanishCounts: { familiar, formal } }) => compareCounts(formal, familiar),
  },
  questions: { ...FREQUENT, testText: createPatternTest(/[?？؟]/) },
  exclamations: { ...FREQUENT, testText: hasExclamation },
  dashes: { ...FREQUENT, testText: createPatternTest(/\S ?— ?\S|\S (?:–|--?) \S/) },
  ellipses: { ...FREQUENT, testText: createPatternTest(/…|\.\.\./) },
  semicolons: { ...FREQUENT, testText: createPatternTest(/[a-zà-ÿа-я];|[；؛]/) },
  ampersands: { ...FREQUENT, testText: createPatternTest(/ & /) },
  emoji: { ...FREQUENT, testText: ({ emoji }) => emoji.length > 0 },
  hashtags: { ...FREQUENT, testText: ({ hashtags }) => hashtags.length > 0 },
  no_emoji: { ...ABSENT, testText: ({ emoji }) => emoji.length === 0 },
  no_hashtags: { ...ABSENT, testText: ({ hashtags }) => hashtags.length === 0 },
  no_exclamations: { ...ABSENT, testText: (measurement) => !hasExclamation(measurement) },
  american_spelling: { ...USUAL, testText: createEnglishTest('american', 'british') },
  british_spelling: { ...USUAL, testText: createEnglishTest('british', 'american') },
};
