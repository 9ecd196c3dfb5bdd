import { mapValues } from 'es-toolkit/object';
import { listPromptSamples } from '../assistant/selectSamples.js';
import { buildStyleProfiles, sortSamples } from './buildVoice.js';

/** Increment it when a release derives other traits from the same samples. */
export const STYLE_SUMMARY_VERSION = 1;

/**
 * Returns, by sample kind, the style profile with sample ids in place of sample texts:
 * `{ style_profile, prompt_sample_ids, scoring_sample_ids }`.
 */
export function summarizeSamples(samples) {
  const sortedSamples = sortSamples(samples);
  const idsByText = new Map(samples.map(({ id, text }) => [text, id]));
  return mapValues(buildStyleProfiles(samples), ({ recentTexts, ...styleProfile }, sampleKind) => ({
    style_profile: styleProfile,
    prompt_sample_ids: listPromptSamples(sortedSamples, sampleKind).map(({ id }) => id),
    scoring_sample_ids: recentTexts.map((text) => idsByText.get(text)),
  }));
}
