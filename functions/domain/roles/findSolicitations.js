// Finds requests for votes or money, in English and Spanish. An official also writes about council
// votes, polling hours and charity drives, so each pattern needs the author as the beneficiary
// or an imperative.

import { sortBy } from 'es-toolkit/array';

const SENTENCE_START = String.raw`(?<=^|[.!?:\n]\s{0,3})`;
const OUR_CAMPAIGN = String.raw`(?:my|our) (?:re-?election(?: campaign| bid)?|campaign|candidacy)`;
const AMOUNT = String.raw`[$£€]\s?\d+`;
// \b treats accented letters as separators, so the end of a word is spelled out.
const LETTER = '[a-zà-ÿ]';
const NOT_A_NAME = String.raw`(?:\w+day|Early|By|On|In|At|To|For|The|Your|Yes|No|Now|Results?|Cent(?:er|re)s?|\w+\s\d+)\b`;
const NAME = `(?!${NOT_A_NAME})[A-ZÀ-Þ]${LETTER}+`;

const VOTE_REQUESTS = [
  String.raw`vot(?:e|ing) for me`,
  String.raw`(?:re-?)?elect (?:me|us)`,
  String.raw`(?:need|ask(?:ing)? for|earn|count(?:ing)? on|have|appreciate|(?:give|lend) (?:me|us)) your votes?(?! counted)`,
  String.raw`ballot for (?:me|us)`,
  String.raw`(?:support|back|stand with) (?:me|us) (?:at the (?:polls|ballot box)|on (?:election|polling) day|in (?:the|this) (?:election|primary))`,
  String.raw`your support (?:at the (?:polls|ballot box)|on (?:election|polling) day)`,
  String.raw`(?:support|join|back|endorse|volunteer (?:for|with|on)) ${OUR_CAMPAIGN}`,
  String.raw`help (?:me|us) (?:get re-?elected|win (?:re-?election|(?:this|the) (?:election|race|seat|primary)|(?:another|a second) term))`,
  String.raw`keep me in office|send me back to|give me (?:another|a second) term`,
  String.raw`vot(?:a|e|en|ar) por (?:mí|mi|nosotros)`,
  String.raw`(?:pido|necesito|cuento con|dame|deme) (?:tu|su) voto`,
];

// Only letter case tells "Vote for Reyes" from "Vote for a design", and "us" from "US".
const CASE_SENSITIVE_VOTE_REQUESTS = [
  String.raw`[Vv]ot(?:e|ing) for us`,
  String.raw`${SENTENCE_START}(?:Please )?(?:[Rr]e-?[Ee]lect|[Ee]lect|[Vv]ote(?: [Ff]or)?|[Vv]ota por) ${NAME}`,
  String.raw`${SENTENCE_START}RE-?ELECT [A-ZÀ-Þ]+`,
];

const MONEY_REQUESTS = [
  String.raw`(?:donat(?:e|ions?|ing)|contribut(?:e|ions?|ing)|give)(?: ${AMOUNT})? to (?:${OUR_CAMPAIGN}|the campaign)`,
  String.raw`(?:donate|chip in|pitch in) ${AMOUNT}`,
  String.raw`(?:can|could|will|would) you (?:give|contribute|spare) ${AMOUNT}`,
  String.raw`donate (?:now|today|here|online|at|before)`,
  String.raw`(?:please|you) (?:donate(?=\s?[.!?]|$)|chip in)`,
  String.raw`${SENTENCE_START}chip in`,
  String.raw`(?:make|making|consider) a (?:campaign contribution|donation)`,
  String.raw`(?:(?:my|our) campaign|my|re-?election) fundraiser`,
  String.raw`fund ${OUR_CAMPAIGN}`,
  String.raw`(?:don(?:a|e|ar)|contribu(?:ye|ya|ir)) a (?:mi|nuestra|la) campaña`,
  String.raw`dona (?:hoy|ahora)|(?:haz|haga) una donación`,
];

/** A space in `sources` matches any short run of white space. */
function compilePattern(sources, flags) {
  const alternatives = sources.join('|').replace(/ /g, String.raw`\s{1,3}`);
  return new RegExp(String.raw`\b(?:${alternatives})(?!${LETTER})`, flags);
}

const PATTERNS = [
  { type: 'vote', pattern: compilePattern(VOTE_REQUESTS, 'gi') },
  { type: 'vote', pattern: compilePattern(CASE_SENSITIVE_VOTE_REQUESTS, 'g') },
  { type: 'money', pattern: compilePattern(MONEY_REQUESTS, 'gi') },
];

/** Returns `[{ start, end, type }]` in text order, where `type` is 'vote' or 'money'. */
export function findSolicitations(text) {
  const ranges = PATTERNS.flatMap(({ type, pattern }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
      type,
    })),
  );
  const sortedRanges = sortBy(ranges, ['start']);
  return sortedRanges.filter(
    ({ start }, index) => index === 0 || start >= sortedRanges[index - 1].end,
  );
}
