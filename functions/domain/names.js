import { dropWhile } from 'es-toolkit/array';

// "and" and "&" join two titles, as in "Mr and Mrs".
const TITLE_PATTERN =
  /^(mr|mrs|ms|mx|miss|dra?|profa?|rev|sir|dame|hon|cllr|councill?or|mayor|senator|sra?|srta|doña|dña|lic|ing|and|&)\.?$/i;

/** Returns the words of a name without the titles that precede it. */
export function dropLeadingTitles(words) {
  return dropWhile(words, (word) => TITLE_PATTERN.test(word));
}
