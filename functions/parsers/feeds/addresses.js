import normalizeUrl from 'normalize-url';
import { computeContentHash } from '../../domain/hash.js';
import { MAX_SOURCE_ADDRESS_LENGTH } from '../../domain/news/limits.js';

const TRACKING_PARAMETERS = [
  /^(utm|at|mc|ns|wt|pk|mtm|itm|hsa)[_.]/i,
  /^(fbclid|gclid|dclid|msclkid|yclid|twclid|ttclid|igshid|gbraid|wbraid|_ga|_gl|_hsenc|_hsmi|mkt_tok)$/i,
  /^(cmp|cmpid|ocid|ncid|icid|ito|smid|maca|xtor|ref|referrer|src|source|partner|emc|rss|feed|from)$/i,
];

/** Returns `address` as an absolute http(s) URL, or null. */
export function resolveWebUrl(address, baseUrl) {
  if (!address?.trim() || !URL.canParse(address, baseUrl)) return null;
  const { protocol, href } = new URL(address, baseUrl);
  const isWebUrl = protocol === 'http:' || protocol === 'https:';
  return isWebUrl && href.length <= MAX_SOURCE_ADDRESS_LENGTH ? href : null;
}

function canonicalizeUrl(url) {
  return normalizeUrl(url, {
    stripProtocol: true,
    stripHash: true,
    removeQueryParameters: TRACKING_PARAMETERS,
  });
}

function getArticleKey({ guid, url }) {
  const address = guid ? resolveWebUrl(guid) : url;
  if (address) return canonicalizeUrl(address);
  // A guid such as "123" or "123 at http://example.org" is unique only within its site.
  return [canonicalizeUrl(new URL(url).origin), guid.replace(/https?:\/\//g, '')];
}

/** Returns an id that ignores the scheme, "www.", the fragment and tracking parameters. */
export function computeArticleId(item) {
  return computeContentHash(getArticleKey(item)).slice(0, 32);
}
