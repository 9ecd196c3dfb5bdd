import { sortBy } from 'es-toolkit/array';
import { CHARITY_PATTERN, ELECTION_PATTERN, REQUEST_PATTERNS } from './solicitationPatterns.js';

/** The characters on each side of a request in which its beneficiary is looked for. */
const CONTEXT_LENGTH = 160;

function isCharityAppeal(text, { start, end }) {
  const context = text.slice(Math.max(0, start - CONTEXT_LENGTH), end + CONTEXT_LENGTH);
  return CHARITY_PATTERN.test(context) && !ELECTION_PATTERN.test(context);
}

function findRanges(text, { type, pattern, allowsCharity }) {
  const ranges = Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    type,
  }));
  return allowsCharity ? ranges.filter((range) => !isCharityAppeal(text, range)) : ranges;
}

/**
 * Finds requests for votes or campaign money. Returns `[{ start, end, type }]` in text order, where
 * `type` is 'vote' or 'money'.
 */
export function findSolicitations(text) {
  const ranges = REQUEST_PATTERNS.flatMap((requestPattern) => findRanges(text, requestPattern));
  const disjointRanges = [];
  for (const range of sortBy(ranges, ['start'])) {
    if (range.start >= (disjointRanges.at(-1)?.end ?? 0)) disjointRanges.push(range);
  }
  return disjointRanges;
}
