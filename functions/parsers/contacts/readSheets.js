import { maxBy } from 'es-toolkit/array';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { unescapeFormula } from '../../domain/contacts/contactsCsv.js';
import { AppError } from '../../domain/errors.js';
import { extractEmail } from './cellValues.js';
import { getLegacyCodePage } from './getLegacyCodePage.js';
import { matchColumns } from './matchColumns.js';
import { readVcards } from './readVcards.js';
import { readWorkbook } from './readWorkbook.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20000;
const UNICODE_ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'];
// Papa leaves the quotation marks of a cell that follows a delimiter and a space.
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

/** Numbers the rows as a spreadsheet does, and drops the empty ones. */
function convertToRows(table, firstNumber = 1) {
  return table
    .map((cells, index) => ({
      number: firstNumber + index,
      cells: cells.map((cell) => unescapeFormula(cell.replace(PADDED_QUOTES_PATTERN, '$1').trim())),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

// Papa's own guess counts fields per row, which title rows and decimal commas mislead.
function chooseDelimiter(text, country) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  return maxBy(DELIMITERS, (delimiter) => {
    const { roles } = matchColumns(convertToRows(Papa.parse(sample, { delimiter }).data), country);
    return roles.filter((role) => role !== 'ignored').length;
  });
}

function readDelimitedText(rawText, country) {
  const text = rawText.replace(/\r*\n|\r/g, '\n');
  const { data, errors } = Papa.parse(text, { delimiter: chooseDelimiter(text, country) });
  // A stray quotation mark would silently turn the rows after it into one cell.
  const quoteError = errors.find(
    ({ type, row }) => type === 'Quotes' && data[row]?.some((cell) => cell.trim().includes('\n')),
  );
  if (quoteError) {
    const rowNumber = quoteError.row + 1;
    throw new AppError('contact_file_quote_unclosed', `Row ${rowNumber}: ${quoteError.message}`, {
      row_number: rowNumber,
    });
  }
  const rows = convertToRows(data);
  // A list copied from an email's To line has one person a cell.
  const parts =
    rows.length === 1 ? rows[0].cells.flatMap((cell) => cell.split(';')).filter(Boolean) : [];
  return parts.length > 1 && parts.every(extractEmail)
    ? convertToRows(parts.map((part) => [part]))
    : rows;
}

/** Resolves to `[{ name, rows }]`, with rows as `{ number, cells }`. The content decides the format. */
export async function readSheets(bytes, country) {
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return (await readWorkbook(bytes)).map(({ name, table }) => ({
      name,
      rows: convertToRows(table),
    }));
  }
  // A few names are too little text to tell legacy code pages apart, so `country` selects one.
  const codePage = getLegacyCodePage(country);
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [...UNICODE_ENCODINGS, codePage],
    noMatchEncoding: codePage,
    maxBytes: bytes.length,
  });
  if (encoding === null) throw new SyntaxError('The file is binary');
  const text = iconv.decode(bytes, encoding);
  // A card's number is its position, so the header row that readVcards adds is number 0.
  const rows = /^\s*BEGIN:VCARD/i.test(text)
    ? convertToRows(readVcards(text), 0)
    : readDelimitedText(text, country);
  return [{ name: '', rows }];
}
