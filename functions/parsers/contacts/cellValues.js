import { normalizePhone } from '../../domain/contacts/phone.js';
import { isValidEmail, normalizeEmail } from '../../domain/email.js';

// A longer cell is a note, not an address.
const MAX_ADDRESS_CELL_LENGTH = 1000;

export const isYes = (cell) =>
  /^(y|yes|t|true|1([.,]0+)?|x|✓|on|checked|s[ií]|ja|oui|wahr|vrai|verdadero)$/i.test(cell);
export const isNo = (cell) =>
  /^(n|no|f|false|0([.,]0+)?|off|nein|non|falsch|faux|falso)$/i.test(cell);
export const isMissing = (cell) => /^(|[-–—]+|#?n\/a|na|nan|null|none|\\n)$/i.test(cell);

/** Returns the first valid address in a cell such as "a@x.org ::: b@x.org" or "Ann <a@x.org>", or null. */
export function extractEmail(cell) {
  if (!cell.includes('@') || cell.length > MAX_ADDRESS_CELL_LENGTH) return null;
  const candidates = normalizeEmail(cell)
    .split(/:::|mailto:|[,;<>()"|\n]| \/ /)
    .map((part) => part.trim().replace(/^'(.*)'$/, '$1'))
    // In "ann lee@x.org" the space is a typo, and "lee@x.org" is someone else.
    .map((part) => part.split(/\s/)[0]);
  return candidates.find(isValidEmail) ?? null;
}

/** Returns the first valid number in a cell that may hold several, or null. */
export function extractPhone(cell, country) {
  if (cell.length > MAX_ADDRESS_CELL_LENGTH) return null;
  // A spreadsheet's number format adds thousands separators.
  const text = /^\d{1,3}(,\d{3})+$/.test(cell) ? cell.replaceAll(',', '') : cell;
  for (const part of text.split(/:::|[,;|\n]| \/ | or /)) {
    const phone = normalizePhone(part, country);
    if (phone) return phone;
  }
  return null;
}
