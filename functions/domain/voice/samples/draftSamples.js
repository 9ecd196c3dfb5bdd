import { countWords } from '../tokenize.js';
import { isWrittenByUser } from './modelOutput.js';

export const MIN_SAMPLE_WORD_COUNT = 5;
// A reply has no entry, so its length decides.
const SAMPLE_KINDS_BY_DRAFT_KIND = { post: 'post', speech: 'long', press_release: 'long' };

export function isDraftSampled(draft, samples) {
  const body = draft.body.trim();
  return samples.some((sample) => sample.draft_id === draft.id || sample.text === body);
}

export function canSampleDraft(draft, samples) {
  return (
    draft.published_at !== null &&
    !isDraftSampled(draft, samples) &&
    countWords(draft.body) >= MIN_SAMPLE_WORD_COUNT &&
    isWrittenByUser(draft)
  );
}

/** Returns the options with which addStyleSamples stores the body of `draft`. */
export function getDraftSampleOptions(draft) {
  return { source: 'draft', draftId: draft.id, kind: SAMPLE_KINDS_BY_DRAFT_KIND[draft.kind] };
}
