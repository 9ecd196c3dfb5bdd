import { normalizeForSearch } from '../text.js';
import { isStopClause } from './stopWording.js';

const FILLER_PATTERN =
  /\b(please|pls|plz|kindly|thanks|thank you|thx|now|just|already|immediately|por favor|gracias|damn|fucking|fuck off)\b/g;

function normalizeWords(text) {
  return text
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(FILLER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns 'stop', 'start', 'help', or null for a reply that belongs in the inbox. */
export function parseSmsKeyword(text) {
  // A reaction quotes our message, opt-out text included, and revokes nothing.
  if (/^(liked|loved|emphasized|laughed at|questioned|disliked|reacted \S+ to) [“"]/i.test(text))
    return null;
  // A gateway that does not recode UCS-2 leaves a NUL before each letter.
  const plainText = normalizeForSearch((text ?? '').normalize('NFKC')).replace(/['\0\p{Cf}]/gu, '');
  const words = normalizeWords(plainText);
  const clauses = plainText.split(/[.,;!?\n]| [-–—] /).map(normalizeWords);
  // Capitals that set STOP apart from the rest mark it as the keyword.
  const startsWithKeyword =
    /^\s*STOP (I|[A-Z][a-z]+)\b/.test(text) && !/^stop (the|this|that|by)\b/.test(words);
  if (startsWithKeyword || [words, ...clauses].some(isStopClause)) return 'stop';
  if (/^(start|yes|unstop|opt ?in|(re)?subscribe)$/.test(words)) return 'start';
  return /^(help|info)$/.test(words) ? 'help' : null;
}
