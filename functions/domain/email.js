const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;

/** Also removes the invisible format characters that phones add to copied text. */
export function normalizeEmail(input) {
  return input
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Accepts exactly one bare address, so the value is safe in a mail header. */
export function isValidEmail(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
