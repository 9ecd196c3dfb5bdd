// One character outside the GSM-7 alphabet forces a whole SMS into UCS-2.

import { deburr } from 'es-toolkit/string';

const PUNCTUATION_REPLACEMENTS = [
  [/[‘’‚′´`]/g, "'"],
  [/[“”„″«»]/g, '"'],
  [/[‐‑–—−•]/g, '-'],
  [/…/g, '...'],
  [/[\u00a0\u2002-\u200a\u202f]/g, ' '],
  [/[\u200b\ufeff]/g, ''],
];
const NON_GSM_LETTER_PATTERN = /(?![àäåæèéìñòöøùüßÄÅÆÇÉÑÖØÜ])[À-ž]/g;

export function replaceNonGsmPunctuation(text) {
  return PUNCTUATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Turns "reunión" into "reunion". GSM-7 has "ñ" and "é", so "año" keeps its meaning. */
export function removeNonGsmAccents(text) {
  return text.normalize('NFC').replace(NON_GSM_LETTER_PATTERN, deburr);
}
