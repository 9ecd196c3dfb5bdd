import { AMOUNT, CAPITALIZED_WORD, GAP, SENTENCE_END, SENTENCE_START } from './fragments.js';

const YOUR = '(?:tu|su|vuestr[oa])';
// "Nuestra campaña de vacunación" is about a cause, not an election.
const CAMPAIGN =
  '(?:campaña(?! (?:de|contra|para|por) (?!reelecci|ganar|la alcald))|candidatura|reelecci[oó]n)';
const OUR_CAMPAIGN = `(?:mi|nuestra) ${CAMPAIGN}`;
const TERM = String.raw`(?:(?:otro|un (?:segundo|nuevo)) (?:mandato|per[ií]odo|término)|(?:tres|cuatro|seis|\d) años más|otros (?:tres|cuatro|\d) años)`;
const NAME = `(?!(?:Hoy|Ya|Ahora|Sí|No|Temprano|Correo|Aquí)(?![a-z]))${CAPITALIZED_WORD}`;
const ASKING =
  '(?:pido|pedimos|pedir(?:te|les?|os)|necesit(?:o|amos)|(?:cuento|contamos|contar) con|d[ae]d?(?:me|nos)|me d[ae]s?|espero|merecer|ganar(?:me)?|regál[ae]me)(?: de nuevo| otra vez| nuevamente| humildemente)?';
const GIVING = '(?:don(?:a|e|ar|en)|aport(?:a|e|ar|en)|contribu(?:ye|ya|ir))';

export const SPANISH = {
  voteRequests: [
    // "Por mi" without its accent also begins "por mi propuesta".
    String.raw`(?<!gracias\spor\s)vot(?:a|e|en|es|ad|ar) por (?:mí|mi(?:${SENTENCE_END}| (?:el|este|en|para))|nosotros|nuestra (?:lista|planilla|candidatura))`,
    'vót[ae](?:me|nos)|(?:re)?elí(?:ge|ja|jan)me',
    `${ASKING} ${YOUR} (?:(?:apoyo|confianza) y ${YOUR} )?voto`,
    `con ${YOUR} voto,? (?:vamos|voy|podemos|[a-z]{2,12}(?:remos|ré))|${YOUR} voto (?:me|nos) (?:ayuda|permit|da)[a-zá]*`,
    '(?:marca|marque|busca|busque|tacha|junto a) mi nombre',
    `ayúd[ae]n?(?:me|nos) a (?:reelegirme|ganar (?:esta|la|las) (?:elecci(?:ón|ones)|alcaldía)|llegar al? (?:la alcaldía|con[cs]ejo|congreso|cabildo))`,
    `d[ae]n?me ${TERM}`,
    `(?:únete a|únase a|súmate a|apoy[ae]n?|respald[ae]n?|voluntari[oa] (?:de|en)) ${OUR_CAMPAIGN}`,
  ],

  namedVoteRequests: [
    String.raw`(?:${SENTENCE_START}|(?<=(?:,|\sy|favor)\s))[Vv]ot(?:e por|(?:a|en|ad|emos)(?: por| a)?) ${NAME}`,
    `(?:[Rr]eel|[Ee]l)i(?:ge|ja|jan|jamos) a ${NAME}|[Ss]al a votar por ${NAME}`,
    `[Uu]n voto (?:por|a|para) ${NAME}(?: ${NAME})? es|#Vota(?:Por)?${NAME}`,
  ],

  supportRequests: [
    `(?:${ASKING}|con) ${YOUR} (?:apoyo|ayuda|confianza|respaldo)`,
    '(?:cuento|contamos|contar) con(?:tigo| usted(?:es)?| vosotros)|(?:te|los|os) necesit(?:o|amos)',
    '(?:apóy|ayúd|respáld|acompáñ)[ae]n?(?:me|nos)|conf[ií](?:a|e|en|ar) (?:de nuevo )?en mí',
  ],

  datedSupportRequests: [
    String.raw`(?:${ASKING} ${YOUR} (?:apoyo|confianza|respaldo)|apóy[ae]n?me) (?:el|este) (?:próximo )?(?:domingo|\d{1,2} de)`,
  ],

  campaignMoneyRequests: [
    `(?:${GIVING}|colabor(?:a|e|ar))(?: hoy| ahora)?(?: (?:con )?${AMOUNT})? (?:a|con|para) (?:mi|nuestra|la|esta) ${CAMPAIGN}`,
    `(?:${YOUR}|cada|una?) (?:donación|donativo|aporte|aportación|contribución) ${GAP}${OUR_CAMPAIGN}`,
    `financiar ${OUR_CAMPAIGN}|fondos para ${OUR_CAMPAIGN}`,
  ],

  donationRequests: [
    'don[ae] (?:hoy|ahora|aquí|ya)|(?:haz|haga) (?:una?|tu|su) (?:donación|donativo|aporte|aportación)',
    `(?:${SENTENCE_START}|(?:puedes|podrías) )${GIVING} (?:con )?${AMOUNT}`,
  ],

  moneyHints: [
    'cada (?:euro|dólar|peso|donación|aporte)|cualquier (?:cantidad|monto|aporte)|lo que puedas?',
    `${YOUR} (?:donación|donativo|aporte|aportación|contribución)|(?:con(?: solo)?|nos faltan) ${AMOUNT}|necesitamos recaudar`,
  ],

  charityTerms: [
    'banco de alimentos|cruz roja|cáritas|sangre|albergue|refugio|fundación|becas|colecta',
    'víctimas|damnificad[oa]s|afectad[oa]s|benéfic[ao]|solidari[ao]',
  ],

  campaignTerms: [
    `${OUR_CAMPAIGN}|la reelecci[oó]n|${TERM}|mi (?:oponente|rival|contrincante)|me (?:postulo|presento a)|esta contienda`,
  ],

  electionTerms: [
    'las urnas|(?:la|las|esta|estas) (?:elecci(?:[oó]n|ones)|primarias)|boleta|papeleta|segunda vuelta',
  ],

  campaignExpenseTerms: ['votantes|electores|volantes|carteles|papeletas'],

  civicTerms: [
    'funcionari[oa]s de casilla|mesas? electoral(?:es)?|regístrate|inscríbete|padrón|censo',
    'audiencia|pleno|reunión|consulta|ordenanza|moción|limpieza',
  ],
};
