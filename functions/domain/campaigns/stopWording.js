// US rules let any reasonable wording revoke consent. These patterns match one clause of a reply, in
// lower case and without accents, punctuation or filler words.

const MESSAGE_NOUN = '(texts?|txts?|messages?|msgs?|sms|spam|subscription)';
const CONTACT_VERB = '(text|txt|messag|msg|contact|spamm?|bother|bugg|harass)(e|ing)?';
const RECIPIENT = '(me|us|my (number|name)|this number)';
// "The list for Saturday" is a shift's list.
const CONTACT_LIST =
  '( \\w+){0,3} (lists?|texts|database|contacts)\\b(?! for (?!good|these|texts))';
const UNSUBSCRIBE = 'un ?sub?s?cr?ibed?';
const KEYWORD =
  '(sto+p+|s ?t ?o ?p|stpo|quit|end|revoke|opt(ing)? ?out|cancel|unsub|remove|no more|arret)';

const WHOLE_CLAUSE_SOURCES = [
  `((i said|i am|im|i|reply|no|yes|ok|okay|not interested|who is this|i voted|(can|could|will|would) you) )?(${KEYWORD}( ?all| it| this| these| me)? ?)+((to|2) ?(opt out|end|quit|stop)|\\d{5,})?`,
  'i (dont|do not) consent|i want (out|off)|cease and desist|go away',
  `opt ?out of( (all|these|your))* ${MESSAGE_NOUN}`,
  '((sorry|this is|its|you|youve|have|got|reached|the|a) )*wrong (number|person)( sorry)?',
  '(dont|do not|never) send (me |us )?(anything( else| more| again)?|any ?more)',
  'alto|baja|basta( ya)?|ya basta|cancelar( suscripcion)?|detener|parar?|pare|no mas|numero equivocado',
];

const PHRASE_SOURCES = [
  `(stop|quit|cease|dont|do not|never)( ever)?( (call|email)(ing)?( me)? (and|or))? ${CONTACT_VERB}( (me|us|this|my|again|anymore)\\b|$)`,
  '(stop|quit) (sending|calling)( (me|us|these|this)\\b|$)',
  `(stop|end|cancel|discontinue|(?<=^)enough|no more|dont want|do not want|no longer (want|wish)|dont send|do not send)( (to|get|receive|sending|with|me|my|the|these|those|your|all|any|more|anymore|further|political))* ${MESSAGE_NOUN}\\b`,
  `(dont|do not|no longer) (want|wish) to (be (contacted|texted|messaged)\\b|hear from you\\b|be on${CONTACT_LIST})`,
  `((take|get) ${RECIPIENT}|i want) (off|out)( of)?(( this)?$|${CONTACT_LIST})`,
  `(make|want|need) (the|these|those|your) ${MESSAGE_NOUN} (to )?stop\\b`,
  `(add|put) ${RECIPIENT} (on|to) (the|your) do not (call|contact|text) list\\b`,
  `(remove|delete|drop) (${RECIPIENT}$|(${RECIPIENT} )?(from|off)${CONTACT_LIST})`,
  '(remove|delete|lose) (my|this) ((phone )?number|data)\\b',
  `(${UNSUBSCRIBE}|opt (me|us) out)\\b`,
  `(i|id|we) (want|would like|like|wish) to (opt ?out|be removed|stop)($| (of|from|getting|receiving)( \\w+){0,2} (lists?|${MESSAGE_NOUN})\\b)`,
  '(revoke|withdraw) (my )?consent\\b',
  'leave me alone\\b',
  'no (quiero )?(recibir )?mas (mensajes|textos)\\b',
  'no me (escriba|envie|mande)[ns]?( mas| mensajes|$)',
  'dej(a|e|en) de (escribirme|enviarme|mandarme)\\b',
  '(quit|sac|saqu|borr|elimin)(a|e|en)me de (la|su|tu|esta) lista\\b',
  '(borr|elimin)(a|e|en) mi numero\\b',
  '(darme|dame|deme|denme) de baja\\b',
];

const STOP_PATTERNS = [
  ...WHOLE_CLAUSE_SOURCES.map((source) => new RegExp(`^(${source})$`)),
  ...PHRASE_SOURCES.map((source) => new RegExp(`\\b${source}`)),
];

const NEGATED_VERB_PATTERN =
  /(?<!\bwhy )\b(dont|do not|didnt|did not|never)( (want|mean) to)? (stop|unsubscribe|remove|take)\b/g;

export function isStopClause(clause) {
  // The rest of the clause can still revoke, as in "you never stop so remove me".
  const affirmedText = clause.replace(NEGATED_VERB_PATTERN, '_');
  return STOP_PATTERNS.some((pattern) => pattern.test(affirmedText));
}
