import { partition, sortBy } from 'es-toolkit/array';
import { truncateText } from '../text.js';

const MAX_PROMPT_SAMPLES = 3;
export const MAX_PROMPT_SAMPLE_CHARACTERS = 6000;

const SENTENCES_PATTERN = /^[\s\S]*(?:[.!?…؟।]["”’)]?(?=\s)|[。！？](?=[\s\S])|\S(?=\n))/;
const WORDS_PATTERN = /^[\s\S]*\S(?=\s)/;

/** Cuts `text` after the last sentence that fits `maxLength`, or else after the last word. */
export function truncateAtSentence(text, maxLength) {
  if (text.length <= maxLength) return text;
  // One more character shows whether the last one that fits ends a sentence.
  const prefix = text.slice(0, maxLength + 1);
  return (
    prefix.match(SENTENCES_PATTERN)?.[0] ??
    prefix.match(WORDS_PATTERN)?.[0] ??
    truncateText(text, maxLength)
  );
}

/** Returns the most recent of `samples` (ordered newest first), those of `sampleKind` first. */
export function listPromptSamples(samples, sampleKind) {
  return partition(samples, ({ kind }) => kind === sampleKind)
    .flat()
    .slice(0, MAX_PROMPT_SAMPLES);
}

/** Returns the prompt's sample texts. Each gets an equal share, plus what shorter ones leave. */
export function selectSamples(samples, sampleKind) {
  const selectedSamples = listPromptSamples(samples, sampleKind);
  const excerpts = new Map();
  let remainingLength = MAX_PROMPT_SAMPLE_CHARACTERS;
  for (const sample of sortBy(selectedSamples, [({ text }) => text.length])) {
    const share = Math.floor(remainingLength / (selectedSamples.length - excerpts.size));
    excerpts.set(sample, truncateAtSentence(sample.text, share));
    remainingLength -= excerpts.get(sample).length;
  }
  return selectedSamples.map((sample) => excerpts.get(sample));
}
