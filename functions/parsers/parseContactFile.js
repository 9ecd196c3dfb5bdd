import { isEqual } from 'es-toolkit/predicate';
import { MAX_CONTACT_COUNT, MAX_CONTACT_FILE_BYTES } from '../domain/contacts/collections.js';
import { MAX_COLUMN_COUNT } from '../domain/contacts/columnRoles.js';
import { AppError } from '../domain/errors.js';
import { truncateText } from '../domain/text.js';
import { createContactBuilder } from './contacts/buildContact.js';
import { ADDRESS_ROLES, matchColumns } from './contacts/matchColumns.js';
import { readSheets } from './contacts/readSheets.js';

const MAX_SHOWN_CELL_LENGTH = 80;

const shortenCell = (cell = '') => truncateText(cell, MAX_SHOWN_CELL_LENGTH);

/** Files pasted together repeat their header, and a column's sum can look like a phone number. */
function isPersonRow(cells, headers) {
  const isTotal =
    /^(grand |sub ?)?totals?:?$/i.test(cells.find(Boolean)) &&
    !cells.some((cell) => cell.includes('@'));
  return !isTotal && !isEqual(cells, headers);
}

async function readFilledSheets({ bytes, fileName, defaultCountry }) {
  if (bytes.byteLength > MAX_CONTACT_FILE_BYTES) {
    throw new AppError(
      'contact_file_too_large',
      `${fileName} has ${bytes.byteLength} bytes; the limit is ${MAX_CONTACT_FILE_BYTES}`,
    );
  }
  try {
    const sheets =
      bytes.byteLength === 0 ? [] : await readSheets(Buffer.from(bytes), defaultCountry);
    return sheets.filter(({ rows }) => rows.length > 0);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(
      'contact_file_unreadable',
      `${fileName} is not a readable CSV, TSV, xlsx or vCard file: ${error.message}`,
    );
  }
}

/** Selects `sheetName`, or else the first sheet with an email or phone column. */
function selectSheet(sheets, { sheetName, fileName, defaultCountry }) {
  if (sheets.length === 0) throw new AppError('contact_file_empty', `${fileName} has no rows`);
  if (sheets.some(({ rows }) => rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT))) {
    throw new AppError('contact_file_too_wide', `${fileName} has over ${MAX_COLUMN_COUNT} columns`);
  }
  const candidates = sheets.map(({ name, rows }) => ({
    name,
    ...matchColumns(rows, defaultCountry),
  }));
  return (
    candidates.find(({ name }) => name === sheetName) ??
    candidates.find(({ roles }) => roles.some((role) => ADDRESS_ROLES.includes(role))) ??
    candidates[0]
  );
}

/**
 * Reads a CSV, TSV, xlsx or vCard file. It rejects with an AppError that names the cause.
 *
 * @param file `{ bytes, fileName, defaultCountry, sheetName?, columnRoles? }`. `columnRoles` replaces
 *   the automatic match, with one entry of COLUMN_ROLES a column.
 * @returns `contacts` in file order; `rejectedRows` and `incompleteRows` (imported without one invalid
 *   address), each `{ row_number, name, reason, value }`; `columns`; `sheetName` and `sheetNames`.
 */
export async function parseContactFile(file) {
  const sheets = await readFilledSheets(file);
  const { name: sheetName, headers, dataRows, roles } = selectSheet(sheets, file);
  if (dataRows.length > MAX_CONTACT_COUNT) {
    throw new AppError(
      'contact_file_too_long',
      `${file.fileName} has ${dataRows.length} rows; the limit is ${MAX_CONTACT_COUNT}`,
    );
  }
  const columns = roles.map((role, index) => ({
    role: file.columnRoles?.[index] ?? role,
    header: shortenCell(headers[index]),
    example: shortenCell(dataRows.find(({ cells }) => cells[index])?.cells[index]),
  }));
  const buildContact = createContactBuilder(columns, file.defaultCountry);
  const result = { contacts: [], rejectedRows: [], incompleteRows: [] };

  for (const { number, cells } of dataRows.filter((row) => isPersonRow(row.cells, headers))) {
    const { name, contact, problem } = buildContact(cells);
    if (contact) result.contacts.push(contact);
    if (!problem) continue;
    const problemRows = contact ? result.incompleteRows : result.rejectedRows;
    problemRows.push({
      row_number: number,
      name,
      reason: problem.reason,
      value: shortenCell(problem.value),
    });
  }

  return { ...result, columns, sheetName, sheetNames: sheets.map(({ name }) => name) };
}
