import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const MAX_E164_LENGTH = 16;
// A spreadsheet's "2.02556E+09" has lost digits, so it must not be read as a number.
const SCIENTIFIC_NOTATION_PATTERN = /\de[+-]?\d/i;

/** Returns `input` in E.164, or null. A number without a country code is read in `country`. */
export function normalizePhone(input, country) {
  const text = (input ?? '')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^(\d{7,})[.,]0+$/, '$1');
  if (text === '' || SCIENTIFIC_NOTATION_PATTERN.test(text)) return null;
  const defaultCountry = isSupportedCountry(country ?? '') ? country : undefined;
  // Spreadsheets drop the "+" of a numeric cell, and "00" is not every country's exit code.
  const internationalText = text.replace(/^00|^(?=[1-9]\d{10,14}$)/, '+');
  for (const candidate of new Set([text, internationalText])) {
    const phone = parsePhoneNumberFromString(candidate, defaultCountry);
    if (phone?.isValid() && phone.number.length <= MAX_E164_LENGTH) return phone.number;
  }
  return null;
}

/** Formats an E.164 number as people in `country` write it. */
export function formatPhone(e164Number, country) {
  const phone = parsePhoneNumberFromString(e164Number);
  if (!phone) return e164Number;
  return phone.country === country ? phone.formatNational() : phone.formatInternational();
}
