import { normalizeForSearch } from '../text.js';
import { isStopClause } from './stopWording.js';

const FILLER_PATTERN =
  /\b(please|pls|plz|kindly|thanks|thank you|thx|now|just|already|immediately|por favor|gracias|damn|fucking|fuck off)\b/g;

const REACTION_PATTERN =
  /^(liked|loved|emphasized|laughed at|questioned|disliked|reacted \S+ to|le (gust|encant)[aó]) [“"«]/i;
const STOP_KEYWORD_PATTERN =
  /^((stop( ?all)?|quit|end|revoke|opt ?out|cancel|unsubscribe|alto|baja|parar|cancelar) ?)+$/;

// A gateway that does not recode UCS-2 leaves a NUL before each letter.
const convertToPlainText = (text) =>
  normalizeForSearch((text ?? '').normalize('NFKC')).replace(/['\0\p{Cf}]/gu, '');

function normalizeWords(text) {
  return text
    .replace(/#(?!\w)/g, 'number')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(FILLER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns 'stop', 'start', 'help', or null for any other reply. */
export function parseSmsKeyword(text) {
  // A reaction quotes our message, opt-out text included, and revokes nothing.
  if (REACTION_PATTERN.test(text)) return null;
  const plainText = convertToPlainText(text);
  const words = normalizeWords(plainText);
  const clauses = plainText.split(/[.,;!?\n]| [-–—] /).map(normalizeWords);
  // Capitals that set STOP apart from the rest mark it as the keyword.
  const startsWithKeyword =
    /^\s*STOP (I|[A-Z][a-z]+)\b/.test(text) && !/^stop (the|this|that|by)\b/.test(words);
  if (startsWithKeyword || [words, ...clauses].some(isStopClause)) return 'stop';
  if (/^(start|yes|unstop|opt ?in|(re)?subscribe)$/.test(words)) return 'start';
  return /^(help|info|ayuda)$/.test(words) ? 'help' : null;
}

/** Whether `text` is a stop keyword and says nothing else, unlike "STOP Brexit" or "Wrong number". */
export function isBareStopKeyword(text) {
  return STOP_KEYWORD_PATTERN.test(normalizeWords(convertToPlainText(text)));
}
