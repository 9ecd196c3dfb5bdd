import { isBlank } from '../text.js';
import { getPageLocale } from './locale.js';
import { getPageScope } from './publication.js';
import { PAGE_STRINGS } from './strings/index.js';

/** Countries whose imprint names the promoter and the candidate, each with a postal address. */
const IMPRINT_COUNTRIES = ['GB'];
const PLACEHOLDER_PATTERN = /\[[^[\]]+\]/;

function buildPrefill({ profile, page, scope, hasPlaceholders }) {
  const strings = PAGE_STRINGS[getPageLocale({ profile, page })].disclaimer;
  const name = profile.display_name;
  if (scope === 'official') return strings.official(name);
  if (!IMPRINT_COUNTRIES.includes(profile.country)) return strings.paidFor(name);
  return hasPlaceholders ? strings.imprintTemplate(name) : strings.imprint(name);
}

/** Returns the text that the editor starts from. It has placeholders for required addresses. */
export function buildDisclaimerTemplate({ profile, page }) {
  const scope = getPageScope({ profile, page });
  return buildPrefill({ profile, page, scope, hasPlaceholders: true });
}

/**
 * Returns the page's own disclaimer, or else the country's prefill. Content in a `scope` other
 * than the page's gets the prefill, so office mail never names the campaign as its sponsor.
 */
export function getDisclaimer({ profile, page, scope }) {
  const pageScope = getPageScope({ profile, page });
  const contentScope = scope ?? pageScope;
  if (contentScope === pageScope && !isBlank(page?.disclaimer)) return page.disclaimer.trim();
  return buildPrefill({ profile, page, scope: contentScope, hasPlaceholders: false });
}

export function isDisclaimerIncomplete({ profile, page }) {
  const hasOwnText = !isBlank(page?.disclaimer);
  return PLACEHOLDER_PATTERN.test(
    hasOwnText ? page.disclaimer : buildDisclaimerTemplate({ profile, page }),
  );
}
