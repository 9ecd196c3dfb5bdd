import { normalizeForSearch } from '../text.js';

const COURTESY_PATTERN =
  /\b(please|pls|plz|kindly|thanks|thank you|thx|now|just|already|immediately|por favor)\b/g;
const MESSAGE_NOUN = '(texts?|txts?|messages?|msgs?|sms|spam)';
const CONTACT_VERB = '(text|txt|messag|msg|contact|spamm?|bother|harass)(e|ing)?';

const STOP_KEYWORD_PATTERN =
  /^((i said|reply|no) )?((stop( ?all| it)?|s t o p|quit|end|revoke|opt ?out|cancel|unsub(scribe)?|remove|alto|baja|parar|arret) ?)+((to|2) ?(opt out|end|quit|stop))?$/;

/** Wording that revokes consent wherever it stands in a clause. */
const STOP_PHRASE_PATTERNS = [
  `\\b(stop|quit|cease|dont|do not|never)( ever)?( (call|email)(ing)?( me)? (and|or))? ${CONTACT_VERB}( (me|us|this|my|again|anymore)\\b|$)`,
  `\\b(stop|quit) sending( (me|us|these|this)\\b|$)`,
  `\\b(stop|end|cancel|no more|dont want|do not want|no longer (want|wish)|dont send|do not send)( (to|get|receive|sending|with|me|the|these|those|your|all|any|more|anymore|further|political))* ${MESSAGE_NOUN}\\b`,
  '\\b(take|get) (me|us|my (number|name)|this number) off( of)?($|( \\w+){0,3} (lists?|texts)\\b)',
  '\\b(remove|delete|drop) (me|us|my name)($| (from|off)( \\w+){0,3} (lists?|texts|database|contacts)\\b)',
  '\\b(remove|delete|lose) (my|this) (phone )?number\\b',
  '\\bunsubscribe\\b|\\bopt (me|us) out\\b',
  `\\b(i|id|we) (want|would like|like|wish) to (opt ?out|be removed|stop)($| (of|from|getting|receiving)( \\w+){0,2} (lists?|${MESSAGE_NOUN})\\b)`,
  '\\b(revoke|withdraw) (my )?consent\\b|^i (dont|do not) consent$',
  '\\bleave me alone\\b|\\bwrong number$',
].map((source) => new RegExp(source));

function normalizeWords(text) {
  return text
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(COURTESY_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

function isStopClause(clause) {
  if (/^(dont|do not|never) (stop|unsubscribe|remove|take)\b/.test(clause)) return false;
  return (
    STOP_KEYWORD_PATTERN.test(clause) ||
    STOP_PHRASE_PATTERNS.some((pattern) => pattern.test(clause))
  );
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
