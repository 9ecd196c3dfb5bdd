import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { MAX_UNPACKED_FILE_BYTES } from '../../domain/contacts/collections.js';
import { AppError } from '../../domain/errors.js';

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

const formatCell = (value) => (value instanceof Date ? value.toISOString() : String(value ?? ''));

/** Resolves to `[{ name, table }]`, one entry a sheet, in which every cell is text. */
export async function readWorkbook(bytes) {
  const archive = Buffer.from(zipSync(unpackWithinLimit(bytes), { level: 0 }));
  const sheets = await readExcelFile(archive);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    table: data.map((cells) => cells.map(formatCell)),
  }));
}
