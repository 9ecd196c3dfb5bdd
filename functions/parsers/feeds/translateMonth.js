import { range } from 'es-toolkit/math';
import { normalizeForSearch } from '../../domain/text.js';

const MONTH_LANGUAGES = ['es', 'fr', 'de', 'pt', 'it', 'nl'];
// Whatever precedes the day is a weekday, and the Spanish "mar" would be read as March.
const DAY_MONTH_YEAR = /^\D*(\d{1,2})\.? (?:de )?(\p{L}+)\.? (?:de )?(\d{4})/u;

function formatMonth(monthIndex, language, month) {
  return new Date(2000, monthIndex, 15).toLocaleString(language, { month }).replace('.', '');
}

function listLocalNames(monthIndex) {
  return MONTH_LANGUAGES.flatMap((language) =>
    ['short', 'long'].map((style) => normalizeForSearch(formatMonth(monthIndex, language, style))),
  );
}

const ENGLISH_MONTHS = new Map(
  range(12).flatMap((monthIndex) =>
    listLocalNames(monthIndex).map((name) => [name, formatMonth(monthIndex, 'en', 'short')]),
  ),
);

/** Rewrites "mar, 05 ene 2027 10:00" as "05 Jan 2027 10:00". */
export function translateMonth(text) {
  return text.replace(DAY_MONTH_YEAR, (match, day, month, year) =>
    [day, ENGLISH_MONTHS.get(normalizeForSearch(month)) ?? month, year].join(' '),
  );
}
