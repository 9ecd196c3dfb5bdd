// Separate from slug.js, because the transliteration tables are slow to load.

import { transliterate } from 'transliteration';
import { MAX_SLUG_LENGTH, MIN_SLUG_LENGTH } from './slug.js';

/** Leaves room for the suffix that makes a taken slug unique. */
const MAX_SUGGESTION_LENGTH = MAX_SLUG_LENGTH - 10;

/** Converts text in any script to lowercase ASCII words joined by hyphens. */
export function normalizeSlug(input) {
  const words = transliterate(input.normalize('NFKC')).toLowerCase().replace(/['`]/g, '');
  return words.replace(/[^a-z0-9]+/g, '-').replace(/^-|-$/g, '');
}

function truncateSlug(slug) {
  if (slug.length <= MAX_SUGGESTION_LENGTH) return slug;
  const hyphenIndex = slug.lastIndexOf('-', MAX_SUGGESTION_LENGTH);
  return slug.slice(0, hyphenIndex === -1 ? MAX_SUGGESTION_LENGTH : hyphenIndex);
}

/** Returns a valid slug for any `name`. */
export function suggestSlug(name) {
  const slug = truncateSlug(normalizeSlug(name));
  return slug.length >= MIN_SLUG_LENGTH ? slug : `${slug || 'my'}-page`;
}
