import { dropLeadingTitles } from '../names.js';
import { normalizeForSearch } from '../text.js';

// Generational suffixes and particles stay with the family name: "King Jr.", "de la Cruz".
const SURNAME_PATTERN =
  /(?:^| )((?:(?:de|del|la|las|los|van|von|der|da|di|bin|al) )*\S+(?: (?:Jr\.?|Sr\.?|II|III|IV))?)$/;

/** Common second halves of Spanish double names, as in "María José" and "Juan Carlos". */
const SECOND_GIVEN_NAMES = new Set(
  (
    'alberto alejandra angel angeles antonio belen carlos carmen cristina dolores eduardo elena ' +
    'enrique eugenia felipe fernanda fernando francisco guadalupe ignacio isabel javier jesus jose ' +
    'laura lucia luis luisa manuel maria miguel pablo paula pilar ramon rosa sofia teresa victoria'
  ).split(' '),
);

/** Returns `[remainder, surname]`. */
function splitSurname(name) {
  const surname = SURNAME_PATTERN.exec(name)?.[1] ?? '';
  return [name.slice(0, name.length - surname.length).trim(), surname];
}

function endsWithSurname(name) {
  const words = dropLeadingTitles(name.split(' '));
  if (words.length < 2) return false;
  const lastWord = words.at(-1);
  return !lastWord.endsWith('.') && !SECOND_GIVEN_NAMES.has(normalizeForSearch(lastWord));
}

/** In the locale 'es', `lastName` holds both surnames: "Ibáñez Peña". */
export function splitName(displayName, locale) {
  const name = displayName.trim().replace(/\s+/g, ' ');
  const [remainder] = splitSurname(name);
  const hasTwoSurnames = locale === 'es' && endsWithSurname(remainder);
  const givenNames = hasTwoSurnames ? splitSurname(remainder)[0] : remainder;
  // A word with a full stop is an initial or an abbreviated title.
  const firstName =
    dropLeadingTitles(givenNames.split(' ')).find((word) => !word.endsWith('.')) || name;
  return { name, firstName, givenNames, lastName: name.slice(givenNames.length).trim() };
}
