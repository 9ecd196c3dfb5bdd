import { normalizeForSearch } from '../../domain/text.js';

const QUALIFIER =
  '(preferred|primary|personal|home|work|business|other|main|day|evening|car|company|contact|your|best|supporter|donor|voter|volunteer|member)';
const EMAIL = '(e?mail|correo( electronico)?|courriel)';
const SMS = '(sms|texts?|mobile|cell|phone)';
const OPT_OUT = '(unsub(scribed?)?|opt(ed)? ?out)';
const PHONE = '(phone|telephone|tel|telefono?|landline)';
const MOBILE = '(mobile|cell|cellphone|cellular|sms|celular|movil|portable|handy|whatsapp)';
const NUMBER_SUFFIX = '( (number|no|num|nr|value))?';

/** Each pattern must match a whole normalised header. The first match wins. */
const HEADER_PATTERNS = [
  [
    'name',
    `(${QUALIFIER} )?((full|display) ?)?name|nombre (completo|y apellidos?)|nom complet|first and last name`,
  ],
  ['first_name', `(${QUALIFIER} )?((first|given|fore|f) ?name|first)|nombre|prenom|vorname`],
  ['last_name', `(${QUALIFIER} )?((last|family|sur|l) ?name|last)|apellidos?|nom|nachname`],
  ['email', `(${QUALIFIER} ?)*(adresse )?${EMAIL}( ?(address|addr|adresse|value))?`],
  ['phone_label', `${PHONE} (label|type)`],
  ['mobile', `(${QUALIFIER} ?)*(${MOBILE}( ?${PHONE})?|${PHONE} ${MOBILE})${NUMBER_SUFFIX}`],
  ['phone', `(${QUALIFIER} ?)*${PHONE}( ${QUALIFIER})?${NUMBER_SUFFIX}|contact number|phonenumber`],
  ['tags', 'tags?|tag list|labels|categories|groups?|group membership|activist codes?'],
  ['scopes', 'rostrum audience'],
  ...['email', 'sms'].flatMap((channel) =>
    ['time', 'source', 'wording'].map((part) => [
      `${channel}_consent_${part}`,
      `${channel} consent ${part}`,
    ]),
  ),
  ['email_consent', 'email (consent|permission)|(consent|ok|permission) to email|can email'],
  ['sms_consent', `${SMS} (consent|permission)|(consent|ok|permission) to ${SMS}|can text`],
  ['all_opt_out', 'do ?not ?contact|(is )?deceased'],
  ['sms_opt_out', `${OPT_OUT}( of| from)? ${SMS}|${SMS} ${OPT_OUT}|(do ?not|no) ?(text|sms)`],
  [
    'email_opt_out',
    `(email |is )?${OPT_OUT}( of| from)?( (time|at|date|on|emails?))?|(do ?not|no) ?email|clean time`,
  ],
  [
    'sms_status',
    `${SMS} (opt ?in( status)?|subscribed|(marketing |subscription )status)|sms status|accepts sms marketing`,
  ],
  [
    'email_status',
    '(email )?(opt(ed)? ?in( status)?|subscribed|(marketing |subscription |member )?status)|accepts (email )?marketing',
  ],
].map(([role, source]) => [role, new RegExp(`^(${source})$`)]);

/** For headers such as "What is your name?" or "can2_subscription_status". The first match wins. */
const KEYWORD_PATTERNS = [
  [
    'ignored',
    'reason|campaign|link|url|id|ip|source|type|label|bad|fax|pager|phonetic|middle|nick|assistant|spouse|emergency|org(anization)?|company|employer|street|event|list|form|file|display',
  ],
  ['sms_opt_out', `${SMS} .*${OPT_OUT}|${OPT_OUT}.* ${SMS}`],
  ['email_opt_out', OPT_OUT],
  ['sms_status', `${SMS} .*status`],
  ['email_status', 'subscription status'],
  ['first_name', 'first name'],
  ['last_name', 'last name|surname'],
  ['name', 'names?|^(contact|person|supporter|constituent|resident|attendee)$'],
  ['email', 'emails?'],
  ['mobile', MOBILE],
  ['phone', `${PHONE}s?`],
].map(([role, source]) => [role, new RegExp(`\\b(${source})\\b`)]);

const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu}{2})(?=\p{Lu}\p{Ll}{2})/gu;

/** "E-mail 1 - Value", "SMSOptInStatus" and "EMAIL_OPT_IN" become lower-case words. */
function normalizeHeader(header) {
  return normalizeForSearch(header.slice(0, 100).replace(CAMEL_CASE_BOUNDARY_PATTERN, ' '))
    .replace(/\((optional|required)\)/, '')
    .replace(/\P{L}+/gu, ' ')
    .replace(/\be mail/g, 'email')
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
