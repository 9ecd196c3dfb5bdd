import { PAGE_LOCALES } from './collections.js';

const BRITISH_ENGLISH_COUNTRIES = ['GB', 'IE', 'AU', 'NZ', 'ZA', 'IN', 'NG', 'KE', 'SG', 'MT'];

/** Returns the page's own locale, or else the closest one to the profile's language and country. */
export function getPageLocale({ profile, page }) {
  if (PAGE_LOCALES.includes(page?.locale)) return page.locale;
  if (/^es\b/i.test(profile.language ?? '')) return 'es';
  return BRITISH_ENGLISH_COUNTRIES.includes(profile.country) ? 'en-GB' : 'en-US';
}
