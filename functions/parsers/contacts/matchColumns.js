// Decides what each column of a table holds, by its header or, without one, by its cells.

import { normalizePhone } from '../../domain/contacts/phone.js';
import { normalizeForSearch } from '../../domain/text.js';
import { extractEmail } from './cellValues.js';

const MAX_HEADER_ROW_INDEX = 30;
const SAMPLE_ROW_COUNT = 50;
export const ADDRESS_ROLES = ['email', 'mobile', 'phone'];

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
    `(${QUALIFIER} )?((full|display) ?)?name|nombre completo|nom complet|first and last name`,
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
    `${SMS} (opt ?in( status)?|subscribed|(marketing |subscription )status)|sms status`,
  ],
  ['email_status', '(email )?(opt(ed)? ?in|subscribed|(marketing |subscription |member )?status)'],
].map(([role, source]) => [role, new RegExp(`^(${source})$`)]);

/** "E-mail 1 - Value", "PreferredEmail" and "EMAIL_OPT_IN" become lower-case words. */
function normalizeHeader(header) {
  return normalizeForSearch(header.slice(0, 100).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/\((optional|required)\)/, '')
    .replace(/\P{L}+/gu, ' ')
    .replace(/\be mail/g, 'email')
    .trim();
}

function matchHeader(header) {
  const words = normalizeHeader(header);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'ignored';
}

const hasAddress = (cells, country) =>
  cells.some((cell) => extractEmail(cell) ?? normalizePhone(cell, country));

/** Returns the index of the row that names the most columns, or -1 when no row is a header. */
function findHeaderIndex(rows, country) {
  const scores = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map(({ cells }) =>
      hasAddress(cells, country)
        ? 0
        : cells.filter((cell) => matchHeader(cell) !== 'ignored').length,
    );
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? -1 : scores.indexOf(bestScore);
}

/** Gives `role` to the first unassigned column in which most filled cells pass `isMatch`. */
function assignByContent(roles, sampleRows, role, isMatch) {
  const index = roles.findIndex((currentRole, columnIndex) => {
    const cells = sampleRows.map((row) => row.cells[columnIndex]).filter(Boolean);
    return currentRole === 'ignored' && cells.filter(isMatch).length > cells.length / 2;
  });
  if (index !== -1) roles[index] = role;
}

/** Splits `rows`, each `{ number, cells }`, into `headers` and `dataRows`, and adds each column's role. */
export function matchColumns(rows, country) {
  const headerIndex = findHeaderIndex(rows, country);
  const headers = rows[headerIndex]?.cells ?? [];
  const dataRows = rows.slice(headerIndex + 1);
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampleRows.map(({ cells }) => cells.length));
  const roles = Array.from({ length: columnCount }, (_, index) =>
    matchHeader(headers[index] ?? ''),
  );
  const lacksRoles = (...names) => !roles.some((role) => names.includes(role));

  // Beside "Surname", "Name" is the given name; beside "Vorname", it is the family name.
  if (roles.includes('name') && lacksRoles('first_name') && roles.includes('last_name')) {
    roles[roles.indexOf('name')] = 'first_name';
  } else if (
    roles.includes('name') &&
    lacksRoles('last_name') &&
    headers.some((header) => /^vorname$/i.test(header))
  ) {
    roles[roles.indexOf('name')] = 'last_name';
  }
  if (lacksRoles('email')) assignByContent(roles, sampleRows, 'email', extractEmail);
  if (lacksRoles('mobile', 'phone')) {
    // Bare digits under an unknown header are more likely an id than a phone number.
    const isPhone = (cell) =>
      (headerIndex === -1 || /\D/.test(cell)) && normalizePhone(cell, country);
    const candidateRows = sampleRows.map(({ cells }) => ({
      cells: cells.map((cell, index) => (/fax|pager/i.test(headers[index] ?? '') ? '' : cell)),
    }));
    assignByContent(roles, candidateRows, 'phone', isPhone);
  }
  if (headerIndex === -1)
    assignByContent(roles, sampleRows, 'name', (cell) => /^\p{L}[^\d@]*$/u.test(cell));
  return { headers, dataRows, roles };
}
