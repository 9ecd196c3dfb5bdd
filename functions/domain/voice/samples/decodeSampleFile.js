import { AppError } from '../../errors.js';
import { isBlank } from '../../text.js';

export const MAX_SAMPLE_FILE_BYTES = 1_000_000;

// The signatures of PDF, RTF, HTML and zipped formats such as Word's.
const OTHER_FORMAT_PATTERN = /^\s*(?:%PDF-|\{\\rtf|<!doctype html|<html|PK\u0003\u0004)/i;
const OTHER_ENCODING_PATTERN = /[\u0000\ufffd]/;

export function validateSampleFileSize(byteCount) {
  if (byteCount <= MAX_SAMPLE_FILE_BYTES) return;
  throw new AppError(
    'sample_file_too_large',
    `byteCount must be at most ${MAX_SAMPLE_FILE_BYTES}, got ${byteCount}`,
    { limit_mb: MAX_SAMPLE_FILE_BYTES / 1_000_000 },
  );
}

/** Decodes a plain text file as UTF-8, the only encoding that Expo's TextDecoder implements. */
export function decodeSampleFile(base64) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  validateSampleFileSize(bytes.length);
  const text = new TextDecoder().decode(bytes);
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw new AppError('sample_file_not_text', 'The file is not plain text');
  }
  if (OTHER_ENCODING_PATTERN.test(text)) {
    throw new AppError('sample_file_encoding', 'The file is not valid UTF-8');
  }
  if (isBlank(text)) throw new AppError('sample_file_empty', 'The file contains only whitespace');
  return text;
}
