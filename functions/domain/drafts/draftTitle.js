import { truncateText } from '../text.js';

export const MAX_TITLE_LENGTH = 120;
const COPY_SUFFIX = ' (copy)';
// Short enough that COPY_SUFFIX stays visible in a two-line list row.
const MAX_COPY_PREFIX_LENGTH = 44;

/** Returns the explicit title, or else the first line of the idea or of the body. */
export function getDraftTitle(draft) {
  const source = [draft.title, draft.idea, draft.body].find((text) => /\S/.test(text));
  return truncateText(source?.match(/\S.*/)[0] ?? '', MAX_TITLE_LENGTH).trimEnd();
}

export function appendCopySuffix(title) {
  const prefix =
    title.length > MAX_COPY_PREFIX_LENGTH
      ? `${truncateText(title, MAX_COPY_PREFIX_LENGTH).trimEnd()}…`
      : title;
  return `${prefix}${COPY_SUFFIX}`.trim();
}

export function getCopyTitle(draft) {
  return appendCopySuffix(getDraftTitle(draft));
}
