import { normalizeForSearch } from '../../domain/text.js';

const QUALIFIER =
  '(preferred|primary|personal|home|work|business|other|main|day|evening|car|company|contact|your|best|supporter|donor|voter|volunteer|member|attendee)';
const EMAIL = '(e?mail|correo( electronico)?|courriel)';
const SMS = '(sms|texts?|text messages?|mobile|cell|phone)';
const BOTH_CHANNELS = '((email|correo)s? (.* )?(sms|texts?)|(sms|texts?) (.* )?(email|correo)s?)';
const OPT_OUT = '(unsub(scribed?)?|opt(ed)? ?out|bl[ao]cklisted)';
const DO_NOT = '(do ?not|don ?t|no)';
const DO_NOT_SEND = '(do ?not|don ?t)( (agree|consent|want|wish|send|contact)\\b.*)?';
const PHONE = '(phone|telephone|tel|telefonos?|telefon|landline|ph|tfno|tlf)';
const MOBILE = '(mobile|mob|cell?|cellphone|cellular|sms|celular|movil|portable|handy|whatsapp)';
const NUMBER_PREFIX = `((${QUALIFIER} ?)*|(numero|num|no|nº|n)( de)? )`;
const NUMBER_SUFFIX = '( (number|no|num|nr|value))?';

/** Each pattern must match a whole normalised header. The first match wins. */
const HEADER_PATTERNS = [
  [
    'name',
    `(${QUALIFIER} )?((full|display) ?)?name|nombres? (completos?|y apellidos?)|apellidos? y nombres?|nom complet|first (and )?last name`,
  ],
  [
    'first_name',
    `(${QUALIFIER} )?((first|given|fore|f) ?name( ?s)?|first)|(primer )?nombre( ?s)?|prenom|vorname`,
  ],
  [
    'last_name',
    `(${QUALIFIER} )?((last|family|sur|l) ?name|last)|(primer |segundo )?apellidos?( [pm]aterno)?|nom|nachname`,
  ],
  ['email', `(${QUALIFIER} ?)*(adresse |direccion de )?${EMAIL}( ?(address|addr|adresse|value))?`],
  ['phone_label', `${PHONE} (label|type)`],
  ['mobile', `${NUMBER_PREFIX}(${MOBILE}( ?${PHONE})?|${PHONE} ${MOBILE})${NUMBER_SUFFIX}`],
  [
    'phone',
    `${NUMBER_PREFIX}${PHONE}( ${QUALIFIER}| fijo| particular| del trabajo)?${NUMBER_SUFFIX}|contact (number|no)|phonenumber`,
  ],
  [
    'tags',
    'tags?|tag list|labels|categories|groups?|group membership|activist codes?|etiquetas?|categorias|grupos?',
  ],
  ['scopes', 'rostrum audience'],
  ...['email', 'sms'].flatMap((channel) =>
    ['time', 'source', 'wording'].map((part) => [
      `${channel}_consent_${part}`,
      `${channel} consent ${part}`,
    ]),
  ),
  ['email_consent', 'email (consent|permission)|(consent|ok|permission) to email|can email'],
  ['sms_consent', `${SMS} (consent|permission)|(consent|ok|permission) to ${SMS}|can text`],
  ['all_opt_out', `${DO_NOT} ?contact(ar)?|(is )?deceased`],
  ['sms_opt_out', `${OPT_OUT}( of| from)? ${SMS}|${SMS} ${OPT_OUT}|${DO_NOT} ?(text|sms)`],
  [
    'email_opt_out',
    `(email |is )?${OPT_OUT}( of| from)?( (time|at|date|on|emails?))?|${DO_NOT} ?email|clean time|((dad[oa]|fecha) de )?baja`,
  ],
  [
    'sms_status',
    `${SMS} (opt ?in( status)?|subscribed|(marketing |subscription )status)|sms status|accepts sms marketing`,
  ],
  [
    'email_status',
    '(email )?(opt(ed)? ?in( status)?|subscribed|(marketing |subscription |member )?status)|accepts (email )?marketing|suscrit[oa]|estado',
  ],
].map(([role, source]) => [role, new RegExp(`^(${source})$`)]);

/** For headers such as "What is your name?" or "Newsletter subscription status". The first match wins. */
const KEYWORD_PATTERNS = [
  [
    'ignored',
    'reason|campaign|link|url|id|ip|source|type|label|bad|fax|pager|phonetic|middle|nick|assistant|spouse|emergency|org(anization)?|company|employer|street|event|list|form|file|display|empresa|calle|evento|segundo|ayudante',
  ],
  ['all_opt_out', `(${OPT_OUT}.*|${DO_NOT_SEND}) ${BOTH_CHANNELS}`],
  ['sms_opt_out', `${SMS} .*${OPT_OUT}|${OPT_OUT}.* ${SMS}|${DO_NOT_SEND} (sms|texts?)`],
  ['email_opt_out', `${OPT_OUT}|${DO_NOT_SEND} emails?`],
  ['sms_status', `${SMS} .*status`],
  ['email_status', 'subscription status'],
  ['first_name', 'first name'],
  ['last_name', 'last name|surname'],
  [
    'name',
    'names?|nombres?|^(contacto?|persona?|supporter|constituent|resident|attendee|volunteer|donor|voter)$',
  ],
  ['email', 'emails?|correos?'],
  ['mobile', MOBILE],
  ['phone', `${PHONE}s?|^number$`],
].map(([role, source]) => [role, new RegExp(`\\b(${source})\\b`)]);

const CONSENT =
  '(consent(ed|imiento)?|permis(sion|o)|agreed?|ok|(can|may) we|receive|acept[ao]s?|autoriz[ao]s?|recibir)';

/** For a column of yes and no under a header such as "Can we text you?" or "Acepta correos". */
const CONSENT_PATTERNS = [
  ['ignored', `\\b${DO_NOT}\\b`],
  ['all_consent', `\\b${CONSENT}\\b.* ${BOTH_CHANNELS}\\b|^${BOTH_CHANNELS} ${CONSENT}$`],
  ['sms_consent', `\\b${CONSENT}\\b.* (sms|texts?)\\b|^(sms|texts?)\\b.* ${CONSENT}$`],
  [
    'email_consent',
    `\\b${CONSENT}\\b.* (emails?|correos?)\\b|^(emails?|mailing|newsletter)\\b.* ${CONSENT}$`,
  ],
  ['all_consent', `\\b${CONSENT} (contact you|to be contacted)\\b`],
  [
    'all_consent',
    '^(gdpr|(gdpr |marketing )?consent(ed|imiento| given)?|(ok|permission|consent) to contact)$',
  ],
].map(([role, source]) => [role, new RegExp(source)]);

/** Parts of a form's question that would reverse its meaning: "(yes/no)" and the opt-out notice. */
const QUESTION_HINT_PATTERN = new RegExp(
  `\\b((yes|si)( or| o)? no|(can|may|stop to) ${OPT_OUT}|${OPT_OUT} (at )?any ?time)\\b`,
  'g',
);

const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu}{2})(?=\p{Lu}\p{Ll}{2})/gu;

/** "E-mail 1 - Value", "SMSOptInStatus" and Action Network's "can2_phone" become lower-case words. */
function normalizeHeader(header) {
  return normalizeForSearch(header.slice(0, 100).replace(CAMEL_CASE_BOUNDARY_PATTERN, ' '))
    .replace(/^can2_(user_)?|\((optional|required)\)/, '')
    .replace(/\P{L}+/gu, ' ')
    .replace(/\be mail/g, 'email')
    .replace(QUESTION_HINT_PATTERN, '')
    .trim();
}

function findRole(patterns, header) {
  const words = normalizeHeader(header);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? 'ignored';
}

/** Returns the role of a known header, or 'ignored'. */
export const matchHeader = (header) => findRole(HEADER_PATTERNS, header);

/** Returns the role that a word in `header` suggests, or 'ignored'. */
export const matchHeaderKeyword = (header) => findRole(KEYWORD_PATTERNS, header);

/** Returns the consent role that `header` asks about, or 'ignored'. */
export const matchConsentHeader = (header) => findRole(CONSENT_PATTERNS, header);
