export const MIN_SLUG_LENGTH = 3;
export const MAX_SLUG_LENGTH = 50;
/** A slug is reserved forever, so one profile may claim only this many. */
export const MAX_SLUG_COUNT = 10;

const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export function findSlugProblem(slug) {
  if (slug.length < MIN_SLUG_LENGTH) return 'too_short';
  if (slug.length > MAX_SLUG_LENGTH) return 'too_long';
  return SLUG_PATTERN.test(slug) ? null : 'invalid_characters';
}

export function getPageUrl(baseUrl, slug) {
  return `${baseUrl}/p/${slug}`;
}
