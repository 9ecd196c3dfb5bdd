import { truncateText } from '../text.js';

const MAX_EXCERPT_LENGTH = 180;

const URL_PATTERN = /https?:\/\/\S+/g;
// The lookbehind keeps "St." and initials from ending a sentence.
const SENTENCE_END_PATTERN =
  /(?<!\b(?:Mr|Mrs|Ms|Dr|St|Ave|Gov|Sen|Rep|[A-Za-z]))[.!?]["”’]?(?= )|[。！？]/g;

function removeLinksAndTags(text) {
  const words = text.replace(URL_PATTERN, '').trim().split(/\s+/);
  return words.slice(0, words.findLastIndex((word) => !word.startsWith('#')) + 1).join(' ');
}

/** Returns the opening sentences of `text` that fit on an image, without links or closing hashtags. */
export function extractExcerpt(text) {
  const plainText = removeLinksAndTags(text ?? '');
  if (plainText.length <= MAX_EXCERPT_LENGTH) return plainText;
  const opening = truncateText(plainText, MAX_EXCERPT_LENGTH - 1);
  const lastEnd = [...opening.matchAll(SENTENCE_END_PATTERN)].at(-1);
  if (lastEnd) return opening.slice(0, lastEnd.index + lastEnd[0].length);
  return `${opening.replace(/[,;:]? \S*$/, '')}…`;
}
