// Decides what each column of a table holds: by a known header, then by a word in its header, then
// by its cells.

import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { normalizePhone } from '../../domain/contacts/phone.js';
import { extractEmail, isAcceptance, isNo, isRefusal, isYes } from './cellValues.js';
import { matchConsentHeader, matchHeader, matchHeaderKeyword } from './matchHeader.js';

const MAX_HEADER_ROW_INDEX = 30;
const SAMPLE_ROW_COUNT = 2000;
const SAMPLE_CELL_COUNT = 50;
const PHONE_ROLES = ['mobile', 'phone'];
const NAME_ROLES = ['name', 'first_name', 'last_name'];
export const ADDRESS_ROLES = ['email', ...PHONE_ROLES];

const isName = (cell) => /^\p{L}[^\d@]*$/u.test(cell) && !isYes(cell) && !isNo(cell);
const hasAnyRole = (columns, roles) => columns.some(({ role }) => roles.includes(role));
const findColumn = (columns, role) => columns.find((column) => column.role === role);
const isMostly = ({ cells }, isMatch) => cells.filter(isMatch).length > cells.length / 2;

/** Returns the index of the row that names the most columns, or -1 when no row is a header. */
function findHeaderIndex(rows, country) {
  let isBelowAddress = false;
  const scores = rows.slice(0, MAX_HEADER_ROW_INDEX).map(({ cells }) => {
    if (cells.some((cell) => extractEmail(cell) ?? normalizePhone(cell, country))) {
      isBelowAddress = true;
      return 0;
    }
    // Below an address, a cell such as "no phone" is data.
    const keywordScore = isBelowAddress ? 0 : 0.5;
    return sumBy(cells, (cell) => {
      if (matchHeader(cell) !== 'ignored') return 1;
      return matchHeaderKeyword(cell) === 'ignored' ? 0 : keywordScore;
    });
  });
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? -1 : scores.indexOf(bestScore);
}

/** A keyword always marks an opt-out. It marks a name or an address only if no known header did. */
function assignByKeyword(columns, country) {
  const phoneCondition = {
    rivalRoles: PHONE_ROLES,
    isMatch: (cell) => normalizePhone(cell, country),
  };
  const conditions = {
    name: { rivalRoles: NAME_ROLES, isMatch: isName },
    first_name: { rivalRoles: ['name', 'first_name'], isMatch: isName },
    last_name: { rivalRoles: ['name', 'last_name'], isMatch: isName },
    email: { rivalRoles: ['email'], isMatch: extractEmail },
    mobile: phoneCondition,
    phone: phoneCondition,
  };
  const [unknownColumns, knownColumns] = partition(columns, ({ role }) => role === 'ignored');
  for (const column of unknownColumns) {
    const role = matchHeaderKeyword(column.header);
    const { rivalRoles, isMatch } = conditions[role] ?? {};
    if (!isMatch || (!hasAnyRole(knownColumns, rivalRoles) && column.cells.some(isMatch)))
      column.role = role;
  }
}

/** An empty column counts too: it is a checkbox that nobody selected. */
function assignConsentRoles(columns) {
  const isAnswer = (cell) => isAcceptance(cell) || isRefusal(cell);
  const answerColumns = columns.filter(
    ({ role, cells }) => role === 'ignored' && (cells.length === 0 || cells.some(isAnswer)),
  );
  answerColumns.forEach((column) => (column.role = matchConsentHeader(column.header)));
}

function assignByContent(columns, { hasHeader, country }) {
  function assignRole(role, isMatch) {
    const column = columns.find((candidate) => candidate.role === 'ignored' && isMatch(candidate));
    if (column) column.role = role;
  }
  // Bare digits under an unknown header are more likely an id than a phone number.
  const isPhone = (cell) => (!hasHeader || /\D/.test(cell)) && normalizePhone(cell, country);
  if (!hasAnyRole(columns, ['email']))
    assignRole('email', (column) => isMostly(column, extractEmail));
  if (!hasAnyRole(columns, PHONE_ROLES))
    assignRole('phone', (column) => !/fax|pager/i.test(column.header) && isMostly(column, isPhone));
  if (hasHeader) return;

  assignRole('name', (column) => isMostly(column, isName));
  const nameColumn = findColumn(columns, 'name');
  if (nameColumn && isMostly(nameColumn, (cell) => !cell.includes(' '))) {
    assignRole(
      'last_name',
      (column) => column.index === nameColumn.index + 1 && isMostly(column, isName),
    );
  }
}

/** Beside "Surname", "Name" is the given name; beside "First name", a different single word is the family name. */
function resolvePartialName(columns) {
  const [name, firstName, lastName] = NAME_ROLES.map((role) => findColumn(columns, role));
  if (!name || /full|display/i.test(name.header)) return;
  if (lastName && !firstName) name.role = 'first_name';
  if (lastName || !firstName) return;
  const isFamilyName = (cell) => !cell.includes(' ') && !firstName.cells.includes(cell);
  if (isMostly(name, isFamilyName)) name.role = 'last_name';
}

function markSecondSurname(columns) {
  const column = columns.find(
    ({ role, header }) => role === 'last_name' && /segundo|materno|apellido.?2/i.test(header),
  );
  if (column) column.role = 'second_last_name';
}

/** Splits `rows`, each `{ number, cells }`, into `headers` and `dataRows`, and adds the columns' `roles`. */
export function matchColumns(rows, country) {
  const headerIndex = findHeaderIndex(rows, country);
  const headers = rows[headerIndex]?.cells ?? [];
  const dataRows = rows.slice(headerIndex + 1);
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampleRows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers[index] ?? '',
    role: matchHeader(headers[index] ?? ''),
    cells: sampleRows
      .map(({ cells }) => cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_CELL_COUNT),
  }));
  assignByKeyword(columns, country);
  assignConsentRoles(columns);
  assignByContent(columns, { hasHeader: headerIndex !== -1, country });
  resolvePartialName(columns);
  markSecondSurname(columns);
  return { headers, dataRows, roles: columns.map(({ role }) => role) };
}
