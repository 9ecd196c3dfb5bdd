import { sortBy } from 'es-toolkit/array';
import { SOLICITATION_RULES } from './solicitations/rules.js';

/** The characters on each side of a match in which its purpose is looked for. */
const CONTEXT_LENGTH = 160;
const SENTENCE_BREAK_PATTERN = /[.!?\n]/;

function findMatches(text, { pattern, acceptsContext = () => true, ...rule }) {
  return Array.from(text.matchAll(pattern), (match) => ({
    ...rule,
    start: match.index,
    end: match.index + match[0].length,
  })).filter(({ start, end }) =>
    acceptsContext(text.slice(Math.max(0, start - CONTEXT_LENGTH), end + CONTEXT_LENGTH)),
  );
}

/** Whether `match` overlaps `request`, or is indirect wording in the same sentence. */
function isSameRequest(text, request, match) {
  const [first, second] = request.start < match.start ? [request, match] : [match, request];
  if (second.start < first.end) return true;
  if (!match.isIndirect || second.start - first.end > CONTEXT_LENGTH) return false;
  return !SENTENCE_BREAK_PATTERN.test(text.slice(first.end, second.start));
}

/**
 * Finds requests for votes or campaign money. Returns `[{ start, end, type }]` in text order, where
 * `type` is 'vote' or 'money'.
 */
export function findSolicitations(text) {
  const requests = [];
  for (const match of SOLICITATION_RULES.flatMap((rule) => findMatches(text, rule))) {
    if (!requests.some((request) => isSameRequest(text, request, match))) requests.push(match);
  }
  return sortBy(requests, ['start']).map(({ start, end, type }) => ({ start, end, type }));
}
