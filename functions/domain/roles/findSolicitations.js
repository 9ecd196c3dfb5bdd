// Finds requests for votes or money, in English and Spanish. An official also writes about council
// votes, polling hours and charity drives, so each pattern needs the author as the beneficiary
// or an imperative.

const SENTENCE_START = String.raw`(?<=^|[.!?:\n]\s{0,3})`;
const OUR_CAMPAIGN = String.raw`(?:my|our) (?:re-?election(?: campaign| bid)?|campaign|candidacy)`;
const AMOUNT = String.raw`[$£€]\s?\d+`;

const PATTERN_SOURCES = {
  vote: [
    String.raw`vot(?:e|ing) for (?:me|us)`,
    String.raw`(?:re-?)?elect (?:me|us)`,
    String.raw`${SENTENCE_START}(?:please )?(?:re-?elect|vote for) [^\s.,!?]+`,
    String.raw`(?:need|ask(?:ing)? for|earn|count(?:ing)? on|have|appreciate|(?:give|lend) (?:me|us)) your votes?(?! counted)`,
    String.raw`(?:your|a) (?:vote|ballot) for (?:me|us)`,
    String.raw`(?:support|back|stand with) (?:me|us) (?:at the (?:polls|ballot box)|on (?:election|polling) day|in (?:the|this) (?:election|primary))`,
    String.raw`your support (?:at the (?:polls|ballot box)|on (?:election|polling) day)`,
    String.raw`(?:support|join|back|endorse|volunteer (?:for|with|on)) ${OUR_CAMPAIGN}`,
    String.raw`help (?:me|us) (?:get re-?elected|win (?:re-?election|(?:this|the) (?:election|race|seat|primary)|(?:another|a second) term))`,
    String.raw`(?:keep me in office|send me back to|give me (?:another|a second) term)`,
    String.raw`vot(?:a|e|en|ar) por (?:mí|mi|nosotros)`,
    String.raw`(?:pido|necesito|cuento con|dame|deme) (?:tu|su) voto`,
  ],
  money: [
    String.raw`(?:donat(?:e|ions?|ing)|contribut(?:e|ions?|ing)|give)(?: ${AMOUNT})? to (?:${OUR_CAMPAIGN}|the campaign)`,
    String.raw`(?:donate|chip in|pitch in) ${AMOUNT}`,
    String.raw`(?:can|could|will|would) you (?:give|contribute|spare) ${AMOUNT}`,
    String.raw`(?:donate|contribute) (?:now|today|here|online|at|before)`,
    String.raw`(?:please|you) (?:donate(?=\s?[.!?]|$)|chip in)`,
    String.raw`${SENTENCE_START}chip in`,
    String.raw`(?:make|making|consider) a (?:campaign contribution|donation)`,
    String.raw`(?:(?:my|our) campaign|my|re-?election) fundraiser`,
    String.raw`fund ${OUR_CAMPAIGN}`,
    String.raw`(?:don(?:a|e|ar)|contribu(?:ye|ya|ir)) a (?:mi|nuestra|la) campaña`,
    String.raw`(?:dona (?:hoy|ahora)|(?:haz|haga) una donación)`,
  ],
};

// \b treats accented letters as separators, so word edges are spelled out.
const LETTER = '[a-zà-ÿ]';
const PATTERNS = Object.entries(PATTERN_SOURCES).map(([type, sources]) => {
  const alternatives = sources.join('|').replaceAll(' ', String.raw`\s{1,3}`);
  return { type, pattern: new RegExp(`\\b(?:${alternatives})(?!${LETTER})`, 'gi') };
});

/** Returns `[{ start, end, type }]` in text order, where `type` is 'vote' or 'money'. */
export function findSolicitations(text) {
  return PATTERNS.flatMap(({ type, pattern }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
      type,
    })),
  ).sort((first, second) => first.start - second.start);
}
