import { isBlank } from '../text.js';
import { getPageLocale } from './locale.js';
import { getPageScope } from './publication.js';
import { PAGE_STRINGS } from './strings/index.js';

/** Countries whose imprint names the promoter and the candidate, each with a postal address. */
const IMPRINT_COUNTRIES = ['GB'];
const PLACEHOLDER_PATTERN = /\[[^[\]]+\]/;

export function requiresImprint(profile) {
  return IMPRINT_COUNTRIES.includes(profile.country);
}

function buildPrefill({ profile, page, scope }) {
  const { disclaimer, imprint } = PAGE_STRINGS[getPageLocale({ profile, page })];
  const texts = requiresImprint(profile) ? imprint : disclaimer;
  return texts[scope](profile.display_name);
}

/** Returns the text that the editor starts from. Without `address`, an imprint has placeholders. */
export function buildDisclaimerTemplate({ profile, page, address }) {
  const scope = getPageScope({ profile, page });
  if (!requiresImprint(profile)) return buildPrefill({ profile, page, scope });
  const texts = PAGE_STRINGS[getPageLocale({ profile, page })].imprintWithAddress;
  return texts[scope](profile.display_name, address?.trim() || texts.placeholder);
}

/**
 * Returns the page's own disclaimer, or else the country's prefill. Content in a `scope` other
 * than the page's gets the prefill, so office mail never names the campaign as its sponsor.
 */
export function getDisclaimer({ profile, page, scope }) {
  const pageScope = getPageScope({ profile, page });
  const contentScope = scope ?? pageScope;
  if (contentScope === pageScope && !isBlank(page?.disclaimer)) return page.disclaimer.trim();
  return buildPrefill({ profile, page, scope: contentScope });
}

export function isDisclaimerIncomplete({ profile, page }) {
  const hasOwnText = !isBlank(page?.disclaimer);
  return PLACEHOLDER_PATTERN.test(
    hasOwnText ? page.disclaimer : buildDisclaimerTemplate({ profile, page }),
  );
}
