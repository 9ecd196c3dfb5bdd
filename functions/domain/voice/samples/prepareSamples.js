import { AppError } from '../../errors.js';
import { MAX_SAMPLE_COUNT } from '../collections.js';
import { createModelOutputTest } from './modelOutput.js';
import { classifySample, normalizeSampleText, splitLongText } from './splitSamples.js';

/** Texts that differ only in case, spacing or punctuation have the same key. */
function getSampleKey(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]+/gu, '');
}

/**
 * Turns `texts` into the values of new samples. Returns `{ samples, duplicateCount,
 * modelOutputCount }`, and throws when they would exceed MAX_SAMPLE_COUNT.
 *
 * @param adaptedTexts Model output that repeats the user's wording, so only an equal text is skipped.
 * @param kind The kind of every sample; by default each text's length decides.
 */
export function prepareSamples(
  texts,
  { existingSamples = [], modelTexts = [], adaptedTexts = [], kind } = {},
) {
  const knownKeys = new Set(existingSamples.map(({ text }) => getSampleKey(text)));
  const adaptedKeys = new Set(adaptedTexts.map(getSampleKey));
  const hasModelWording = createModelOutputTest(modelTexts);
  const freeCount = Math.max(0, MAX_SAMPLE_COUNT - existingSamples.length);
  const result = { samples: [], duplicateCount: 0, modelOutputCount: 0 };
  const candidates = texts
    .map(normalizeSampleText)
    .filter((text) => /\p{L}/u.test(text))
    .flatMap((text) =>
      splitLongText(text).map((chunk) => ({ text: chunk, kind: kind ?? classifySample(text) })),
    );

  for (const candidate of candidates) {
    const key = getSampleKey(candidate.text);
    if (knownKeys.has(key)) result.duplicateCount += 1;
    else if (adaptedKeys.has(key) || hasModelWording(candidate.text)) result.modelOutputCount += 1;
    else result.samples.push(candidate);
    knownKeys.add(key);
    if (result.samples.length > freeCount) {
      throw new AppError('too_many_samples', `texts yield more than ${freeCount} new samples`, {
        limit: MAX_SAMPLE_COUNT,
        free_count: freeCount,
      });
    }
  }
  return result;
}
