// The wording of requests for votes or money, in English and Spanish. A space in a source matches
// any short run of white space.

// \b treats accented letters as separators, so the ends of a word are spelled out.
const LETTER = '[a-zà-ÿ]';
const SENTENCE_START = String.raw`(?<=^|[.!?:\n]\s{0,3})`;
const IMPERATIVE_START = String.raw`(?<=^|[.!?:,\n]\s{0,3}|(?:[Pp]lease|[Ll]et['’]s|(?:[Rr]emember|forget|sure|friends|family|neighbou?rs)\sto)\s)`;
const AMOUNT = String.raw`(?:[$£€]\s?\d+|\d+\s?€)`;
const TERM = '(?:another|a (?:second|third|fourth)) term';
// "Our campaign to save the post office" is about a cause, not an election.
const CAUSE_SUFFIX = String.raw` (?:against|to (?!win|be\b|become)|for (?:an?|more|better|safer|cleaner|fairer) (?!(?:second|third|fourth) term|seat))`;
const OUR_CAMPAIGN = `(?:my|our) (?:re-?election(?: campaign| bid)?|campaign(?!${CAUSE_SUFFIX})|candidacy|(?:bid|run) for (?:${TERM}|re-?election|office))`;
const SPANISH_CAMPAIGN = '(?:campaña(?! (?:de|contra) (?!reelecci))|candidatura|reelección)';
const AT_THE_ELECTION =
  '(?:at the (?:polls|ballot box)|on (?:election|polling) day|(?:in the|in this|this) (?:election|primary))';
const HEADLINE_WORD = String.raw`(?:\w+day|Tomorrow|Tonight|Early|Absentee|By|On|In|At|To|For|The|Your|Yes|No|Now|Results?|Tally|Count|Set|Delayed|Postponed|Scheduled|Expected|Approved|Passes|Fails|Cent(?:er|re)s?|\w+\s(?:Bill\s)?\d+)\b`;
const NAME = `(?!${HEADLINE_WORD})[A-ZÀ-Þ]${LETTER}+`;
// Thanks, negations and statements about voters repeat a request's words without making one.
const NOT_A_STATEMENT = String.raw`(?<!(?:thanks?(?:\syou)?\sfor|or\snot\syou|(?:did|do)(?:n['’]t|\snot)|residents|voters|people)\s)`;

const VOTE_REQUESTS = [
  `${NOT_A_STATEMENT}(?:vot(?:e|ing) for me|(?:re-?)?elect (?:me|us))`,
  '(?:need|(?:ask(?:ing)?|grateful) for|earn|count(?:ing)? on|(?:I|to) have|appreciate|(?:give|lend) (?:me|us)) your (?:support and (?:your )?)?(?:votes?(?! counted)|first preference)',
  'with your vote,? (?:I|we)',
  'ballot for (?:me|us)|rank me (?:first|#?1)|of your votes for|(?:cross|X|oval|box) (?:next to|beside) my name',
  `(?:(?:support|back|stand with) (?:me|us)|your support) ${AT_THE_ELECTION}`,
  String.raw`(?:(?:running|standing) for|seeking) (?:re-?election|${TERM})[^.!?\n]{0,40} your (?:help|support)`,
  `(?:support|join|back|endorse|(?:volunteer|knock (?:on )?doors) (?:for|with|on)) ${OUR_CAMPAIGN}`,
  `help (?:me|us) (?:get (?:re-?)?elected|(?:win|keep|hold|flip) (?:re-?election|(?:this|the) (?:election|race|seat|primary)|${TERM}))`,
  `keep me in office|send me back to|give me (?:${TERM}|(?:two|four|six) more years)`,
  '(?:request|order|get) (?:a|your) (?:yard|lawn) sign',
  'vot(?:a|e|en|ar) por (?:mí|mi|nosotros)',
  '(?:pido|necesito|(?:cuento|contar) con|dame|deme) (?:tu|su) voto|(?:tu|su) apoyo en las urnas',
  'ayúd[ae](?:me|nos) a ganar (?:esta|la|las) elecci(?:ón|ones)',
  `(?:únete a|únase a|súmate a|apoy[ae]) (?:mi|nuestra) ${SPANISH_CAMPAIGN}`,
];

// Only letter case tells "Vote for Reyes" from "Vote for a design", and "us" from "US".
const CASE_SENSITIVE_VOTE_REQUESTS = [
  '[Vv]ot(?:e|ing) for us',
  `${IMPERATIVE_START}(?:[Rr]e-?[Ee]lect|[Ee]lect|[Vv]ote(?: [Ff]or)?|[Vv]ota(?: por)?) ${NAME}`,
  `(?:[Aa]|[Yy]our) (?:vote|ballot) for ${NAME}(?: ${NAME})? is a vote`,
  `${SENTENCE_START}Keep ${NAME}(?: ${NAME}){0,2} (?:in office|on (?:the )?(?:bench|council|board))`,
  `${IMPERATIVE_START}[Ww]rite in ${NAME} ${NAME} for`,
  `(?:[Cc]ast|[Mm]ark) your (?:vote|ballot) for ${NAME}`,
  `${SENTENCE_START}RE-?ELECT [A-ZÀ-Þ]+`,
  `#(?:Vote|Elect|Re[Ee]lect)(?!By|Early|Ready)${NAME}`,
];

const CAMPAIGN_MONEY_REQUESTS = [
  `(?:donat(?:e|ions?|ing)|donor|contribut(?:e|ions?|ing)|give)(?: ${AMOUNT})? to (?:${OUR_CAMPAIGN}|(?:my|our) campaign|the campaign(?!${CAUSE_SUFFIX}))`,
  String.raw`(?:donat(?:e|ions?)|contributions?) [^.!?\n]{0,40}(?:help|keep|power|fuel)s? ${OUR_CAMPAIGN}`,
  '(?:make|making|consider) a campaign contribution',
  '(?:(?:my|our) campaign(?: kickoff)?|re-?election) fundraiser',
  `fund ${OUR_CAMPAIGN}`,
  String.raw`${OUR_CAMPAIGN} (?:(?:runs|relies|depends) on|needs) [^.!?\n]{0,30}(?:donations?|contributions?)`,
  'helps (?:me|us) reach (?:more )?voters',
  `rush ${AMOUNT}|end-of-quarter (?:fundraising )?(?:goal|deadline)`,
  String.raw`(?:actblue|winred)\.com`,
  `(?:don(?:a|e|ar)|aport(?:a|e|ar)|contribu(?:ye|ya|ir))(?: ${AMOUNT})? a (?:mi|nuestra|la) ${SPANISH_CAMPAIGN}`,
  String.raw`(?:tu|su) donación [^.!?\n]{0,40}(?:mi|nuestra) ${SPANISH_CAMPAIGN}`,
];

// These name no beneficiary, so a charity appeal uses them too.
const GENERAL_MONEY_REQUESTS = [
  String.raw`(?<!(?:will|would|agreed\sto)\s)(?:donate|chip in|pitch in) ${AMOUNT}`,
  `(?:can|could|will|would) you (?:give|contribute|spare) (?:${AMOUNT}|a fiver|a tenner)`,
  '(?:donate|contribute) (?:now|today)|donate (?:here|online|at|before)',
  String.raw`(?:please|you) (?:donate(?=\s?[.!?]|$)|chip in)`,
  `${SENTENCE_START}(?:chip in|pitch in whatever|donate(?=:))`,
  '(?:make|making|consider) a donation|(?:(?:can|will) you|please) make a contribution',
  String.raw`(?:click|tap) (?:here|below) to (?:donate|contribute(?=\s?[.!:]|$))`,
  'my fundraiser',
  'dona (?:hoy|ahora)|(?:haz|haga) una donación',
];

const CHARITY_TERMS = [
  'charit(?:y|ies|able)|non-?profit|foundation|red cross|united way|salvation army',
  'food (?:bank|pantry)|(?:food|toy|coat|book|clothing) drive|blood|shelter|hospice|hospital',
  'relief|appeal|victims|lost their homes?|scholarships?|memorial|friends of the',
  'banco de alimentos|cruz roja|cáritas|sangre|albergue|víctimas|damnificados|benéfic[ao]',
];

const ELECTION_TERMS = [
  `${OUR_CAMPAIGN}|(?:re-?)?elect(?:ion)?|voters?|opponent|polling day|help (?:me|us) (?:win|fight)`,
  `(?:mi|nuestra) ${SPANISH_CAMPAIGN}|elecci(?:ón|ones)|votantes`,
];

function compilePattern(sources, flags) {
  const alternatives = sources.join('|').replace(/ /g, String.raw`\s{1,3}`);
  return new RegExp(`(?<!${LETTER})(?:${alternatives})(?!${LETTER})`, flags);
}

export const REQUEST_PATTERNS = [
  { type: 'vote', pattern: compilePattern(VOTE_REQUESTS, 'gi') },
  { type: 'vote', pattern: compilePattern(CASE_SENSITIVE_VOTE_REQUESTS, 'g') },
  { type: 'money', pattern: compilePattern(CAMPAIGN_MONEY_REQUESTS, 'gi') },
  { type: 'money', pattern: compilePattern(GENERAL_MONEY_REQUESTS, 'gi'), allowsCharity: true },
];
export const CHARITY_PATTERN = compilePattern(CHARITY_TERMS, 'i');
export const ELECTION_PATTERN = compilePattern(ELECTION_TERMS, 'i');
