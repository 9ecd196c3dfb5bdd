import { truncateText } from '../../text.js';
import { MAX_SAMPLE_LENGTH } from '../collections.js';

export const MAX_PASTED_LENGTH = 50_000;
const MAX_POST_LENGTH = 700;
const DIVIDER_PATTERN = /^[ \t]*(?:[-*=_]{3,}|[—–][-—–]*)[ \t]*$/m;
const BLANK_LINE_PATTERN = /\n[^\S\n]*\n/;
// From the best boundary to the worst: paragraph, line, sentence, word.
const BOUNDARY_PATTERNS = [/\n[^\S\n]*\n/g, /\n/g, /[.!?…؟।]["”’)]?\s|[。！？]/g, /\s/g];
const MIN_CHUNK_LENGTH = MAX_SAMPLE_LENGTH / 10;

export function normalizeSampleText(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\u001a\u200b\ufeff]/g, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();
}

/** Splits pasted text at divider lines such as "---", and optionally at blank lines too. */
export function splitPastedText(pastedText, { splitsParagraphs = false } = {}) {
  return normalizeSampleText(pastedText)
    .split(DIVIDER_PATTERN)
    .flatMap((text) => (splitsParagraphs ? text.split(BLANK_LINE_PATTERN) : text))
    .map((text) => text.trim())
    .filter(Boolean);
}

function findChunkEnd(text) {
  const prefix = truncateText(text, MAX_SAMPLE_LENGTH);
  for (const pattern of BOUNDARY_PATTERNS) {
    const match = [...prefix.matchAll(pattern)].at(-1);
    if (match?.index >= MIN_CHUNK_LENGTH) return match.index + match[0].length;
  }
  return prefix.length;
}

/** Returns chunks of at most MAX_SAMPLE_LENGTH characters that together hold all of `text`. */
export function splitLongText(text) {
  const chunks = [];
  let remainder = text.trim();
  while (remainder.length > MAX_SAMPLE_LENGTH) {
    const end = findChunkEnd(remainder);
    chunks.push(remainder.slice(0, end).trimEnd());
    remainder = remainder.slice(end).trimStart();
  }
  return [...chunks, remainder];
}

export function classifySample(text) {
  return text.length > MAX_POST_LENGTH ? 'long' : 'post';
}
