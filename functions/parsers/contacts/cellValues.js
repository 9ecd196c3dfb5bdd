import { normalizePhone } from '../../domain/contacts/phone.js';
import { isValidEmail, normalizeEmail } from '../../domain/email.js';

// A longer cell is a note, not an address.
const MAX_ADDRESS_CELL_LENGTH = 1000;

export const isYes = (cell) =>
  /^(y|yes|t|true|1([.,]0+)?|x|✓|on|checked|s[ií]|ja|oui|wahr|vrai|verdadero)$/i.test(cell);
export const isNo = (cell) =>
  /^(n|no|f|false|0([.,]0+)?|off|nein|non|falsch|faux|falso)$/i.test(cell);

/** Like isYes and isNo, but also for a form's answers, such as "Yes, please" and "No thanks". */
export const isAcceptance = (cell) =>
  isYes(cell) ||
  /^(yes|sí|ok|i (agree|consent)|agreed?|consented|granted|opt(ed)?[ _-]?in|acepto)([ ,.!]|$)/i.test(
    cell,
  );
export const isRefusal = (cell) =>
  isNo(cell) ||
  /^(no([,.!]| thank| gracias| acepto)|i (do not|don['’]t) (agree|consent))/i.test(cell);

export const isMissing = (cell) => /^(|[-–—]+|#?n\/a|na|nan|null|none|\\n)$/i.test(cell);

/** Returns the first valid address in a cell such as "a@x.org ::: b@x.org" or "Ann <a@x.org>", or null. */
export function extractEmail(cell) {
  if (!cell.includes('@') || cell.length > MAX_ADDRESS_CELL_LENGTH) return null;
  const candidates = normalizeEmail(cell)
    .split(/#?mailto:|[,;:<>()[\]"|\n]| \/ |(?<=@[\w.-]+)\//)
    .map((part) => part.trim().replace(/^'(.*)'$/, '$1'))
    // In "ann lee@x.org" the space is a typo, and "lee@x.org" is someone else.
    .map((part) => part.split(/\s/)[0].replace(/\.$/, ''));
  return candidates.find(isValidEmail) ?? null;
}

/** Returns the digits of "2,025,550,110.00", and of "2.025550110E+09", which shows all of them. */
function removeNumberFormat(cell) {
  const [, integerPart] = cell.match(/^(\d{1,3}([,'’]\d{3})+)(\.0+)?$/) ?? [];
  if (integerPart) return integerPart.replace(/\D/g, '');
  const [, firstDigit, decimals, exponent] = cell.match(/^(\d)[.,](\d+)e\+?(\d+)$/i) ?? [];
  return decimals?.length >= Number(exponent) ? firstDigit + decimals.slice(0, exponent) : cell;
}

/** Returns the first valid number in a cell that may hold several, or null. */
export function extractPhone(cell, country) {
  if (cell.length > MAX_ADDRESS_CELL_LENGTH) return null;
  // A slash within the first characters only ends an area code.
  for (const part of removeNumberFormat(cell).split(/:::|[,;|\n]|(?<=.{9})\/| or /)) {
    const phone = normalizePhone(part, country);
    if (phone) return phone;
  }
  return null;
}

export const isMobileLabel = (label) => /mobil|cel|iphone|m[oó]vil/i.test(label);
export const isVoiceLabel = (label) => !/fax|pager/i.test(label);
