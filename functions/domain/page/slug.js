import { transliterate } from 'transliteration';

export const MIN_SLUG_LENGTH = 3;
export const MAX_SLUG_LENGTH = 50;
/** A slug is reserved forever, so one profile may claim only this many. */
export const MAX_SLUG_COUNT = 10;

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
/** Leaves room for the suffix that makes a taken slug unique. */
const MAX_SUGGESTION_LENGTH = MAX_SLUG_LENGTH - 10;

const trimHyphens = (text) => text.replace(/^-|-$/g, '');

/** Converts text in any script to lowercase ASCII words joined by hyphens. */
export function normalizeSlug(input) {
  const words = transliterate(input.normalize('NFKC')).toLowerCase().replace(/['`]/g, '');
  return trimHyphens(words.replace(/[^a-z0-9]+/g, '-'));
}

/** Returns a valid slug for any `name`. */
export function suggestSlug(name) {
  const slug = trimHyphens(normalizeSlug(name).slice(0, MAX_SUGGESTION_LENGTH));
  return slug.length >= MIN_SLUG_LENGTH ? slug : `${slug || 'my'}-page`;
}

export function findSlugProblem(slug) {
  if (slug.length < MIN_SLUG_LENGTH) return 'too_short';
  if (slug.length > MAX_SLUG_LENGTH) return 'too_long';
  return SLUG_PATTERN.test(slug) ? null : 'invalid_characters';
}

export function getPageUrl(baseUrl, slug) {
  return `${baseUrl}/p/${slug}`;
}
