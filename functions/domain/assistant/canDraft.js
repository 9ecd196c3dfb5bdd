import { isBlank } from '../text.js';

/** A draft needs an idea; for a reply, the text that it answers is enough. */
export function canDraft({ kind, idea, source_text }) {
  return !isBlank(idea) || (kind === 'reply' && !isBlank(source_text));
}
