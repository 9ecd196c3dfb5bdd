import { uniqBy } from 'es-toolkit/array';
import { normalizeForSearch, truncateText } from '../text.js';
import { MAX_CONTACT_NAME_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH } from './collections.js';

/** Replaces each run of white space and control characters with one space. */
export function convertToSingleLine(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function normalizeName(name) {
  // Joiners stay, because Persian and Indic names need them.
  const visibleName = name.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  return truncateText(convertToSingleLine(visibleName.normalize('NFC')), MAX_CONTACT_NAME_LENGTH);
}

/** Returns the tags of all `tagLists`. Of two that differ only in case or accents, the first stays. */
export function mergeTags(...tagLists) {
  return uniqBy(tagLists.flat(), normalizeForSearch).slice(0, MAX_TAG_COUNT);
}

/** Splits on commas, semicolons and Google's ":::", and removes Mailchimp's quotation marks. */
export function parseTags(text) {
  const tags = text
    .replaceAll('"', '')
    .split(/[,;]|:::/)
    .map((tag) => truncateText(convertToSingleLine(tag), MAX_TAG_LENGTH).trim());
  return mergeTags(tags.filter((tag) => tag !== ''));
}
