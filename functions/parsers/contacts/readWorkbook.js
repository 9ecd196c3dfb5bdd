import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { MAX_UNPACKED_FILE_BYTES } from '../../domain/contacts/collections.js';
import { AppError } from '../../domain/errors.js';

const MAX_GRID_CELL_COUNT = 10_000_000;
const FILLED_CELL_PATTERN = /\sr=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g;

/** Unpacks no more than each entry declares, so a false size cannot get past the limit either. */
function unpackWithinLimit(bytes) {
  let unpackedSize = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedSize += originalSize;
      if (unpackedSize > MAX_UNPACKED_FILE_BYTES) {
        throw new AppError(
          'contact_file_unpacked_too_large',
          `The workbook unpacks to over ${MAX_UNPACKED_FILE_BYTES} bytes`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** The reader allocates every cell up to a sheet's last one, so one distant cell would exhaust memory. */
function requireBoundedGrid(name, bytes) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits] of strFromU8(bytes).matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(
      columnCount,
      [...letters].reduce((number, letter) => 26 * number + letter.charCodeAt(0) - 64, 0),
    );
  }
  if (rowCount * columnCount > MAX_GRID_CELL_COUNT) {
    throw new AppError(
      'contact_file_unpacked_too_large',
      `${name} spans ${rowCount} rows and ${columnCount} columns`,
    );
  }
}

const formatCell = (value) => (value instanceof Date ? value.toISOString() : String(value ?? ''));

/** Resolves to `[{ name, table }]`, one entry a sheet, in which every cell is text. */
export async function readWorkbook(bytes) {
  const files = unpackWithinLimit(bytes);
  Object.entries(files).forEach(([name, content]) => requireBoundedGrid(name, content));
  const archive = Buffer.from(zipSync(files, { level: 0 }));
  const sheets = await readExcelFile(archive);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    table: data.map((cells) => cells.map(formatCell)),
  }));
}
