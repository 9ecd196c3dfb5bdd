import { fromBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../../errors.js';
import { isBlank } from '../../text.js';

export const MAX_SAMPLE_FILE_BYTES = 1_000_000;

// PDF, RTF and HTML files begin with a signature; other binary formats contain NUL.
const OTHER_FORMAT_PATTERN = /^\s*(?:%PDF-|\{\\rtf|<!doctype html|<html)|\u0000/i;

export function validateSampleFileSize(byteCount) {
  if (byteCount <= MAX_SAMPLE_FILE_BYTES) return;
  throw new AppError(
    'sample_file_too_large',
    `byteCount must be at most ${MAX_SAMPLE_FILE_BYTES}, got ${byteCount}`,
    { limit_mb: MAX_SAMPLE_FILE_BYTES / 1_000_000 },
  );
}

/** Decodes a plain text file: UTF-8, or UTF-16 with a byte order mark. */
export function decodeSampleFile(base64) {
  const bytes = fromBase64(base64);
  validateSampleFileSize(bytes.length);
  const text = legacyHookDecode(bytes);
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw new AppError('sample_file_not_text', 'The file is not plain text');
  }
  if (text.includes('\ufffd')) {
    throw new AppError('sample_file_encoding', 'The file is not valid UTF-8 or UTF-16');
  }
  if (isBlank(text)) throw new AppError('sample_file_empty', 'The file contains only whitespace');
  return text;
}
