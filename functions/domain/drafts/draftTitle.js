import { truncateAtSentence } from '../assistant/selectSamples.js';
import { isBlank, truncateText } from '../text.js';

export const MAX_TITLE_LENGTH = 120;
const COPY_SUFFIX = ' (copy)';
// Short enough that COPY_SUFFIX stays visible in a two-line list row.
const MAX_COPY_PREFIX_LENGTH = 44;

/** Returns the explicit title, or else the first line of the draft's most telling text. */
export function getDraftTitle(draft) {
  const { kind, title, details = {}, idea, body, source_text } = draft;
  // Replies open alike, so the text that they answer tells them apart.
  const fallbacks = kind === 'reply' ? [source_text, body] : [body, source_text];
  const source = [title, details.headline, details.occasion, idea, ...fallbacks].find(
    (text) => !isBlank(text),
  );
  return truncateAtSentence(source?.match(/\S.*/)[0] ?? '', MAX_TITLE_LENGTH).trimEnd();
}

function appendCopySuffix(title) {
  const prefix =
    title.length > MAX_COPY_PREFIX_LENGTH
      ? `${truncateText(title, MAX_COPY_PREFIX_LENGTH).trimEnd()}…`
      : title;
  return `${prefix}${COPY_SUFFIX}`.trim();
}

export function getCopyTitle(draft) {
  return appendCopySuffix(getDraftTitle(draft));
}
