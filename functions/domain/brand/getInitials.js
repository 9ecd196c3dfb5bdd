import { dropLeadingTitles } from '../names.js';

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
  const letters = dropLeadingTitles(name.split(/\s+/)).flatMap(
    (word) => word.match(/\p{L}/u) ?? [],
  );
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
