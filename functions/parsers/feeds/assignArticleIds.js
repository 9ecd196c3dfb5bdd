import normalizeUrl from 'normalize-url';
import { computeContentHash } from '../../domain/hash.js';
import { resolveWebUrl } from './addresses.js';

const TRACKING_PARAMETERS = [
  /^(utm|at|mc|ns|wt|pk|mtm|itm|hsa)[_.]/i,
  /^(fbclid|gclid|dclid|msclkid|yclid|twclid|ttclid|igshid|gbraid|wbraid|_ga|_gl|_hsenc|_hsmi|mkt_tok|srsltid)$/i,
  /^(cmp|cmpid|intcmp|ftag|taid|traffic_source|ocid|ncid|icid|ito|smid|maca|xtor|ref|referrer|src|source|partner|emc|rss|feed|from)$/i,
];

function canonicalizeUrl(url) {
  return normalizeUrl(url, {
    stripProtocol: true,
    stripHash: true,
    removeQueryParameters: TRACKING_PARAMETERS,
  });
}

/** Takes a guid that is not a URL, such as "123", "/story?id=1" or "123 at http://example.org". */
function canonicalizeOpaqueGuid(guid) {
  const [path, ...parameters] = guid.replace(/https?:\/\//g, '').split(/[?&]/);
  const isTracking = (parameter) =>
    TRACKING_PARAMETERS.some((pattern) => pattern.test(parameter.split('=')[0]));
  return [path, ...parameters.filter((parameter) => !isTracking(parameter))].join('&');
}

function computeArticleId({ guid, url }) {
  const address = guid ? resolveWebUrl(guid) : url;
  // An opaque guid is unique only within its site.
  return hashKey(
    address
      ? canonicalizeUrl(address)
      : [canonicalizeUrl(new URL(url).origin), canonicalizeOpaqueGuid(guid)],
  );
}

function hashKey(key) {
  return computeContentHash(key).slice(0, 32);
}

/** Where items share an id but differ in `computeFinerId(item)`, that value becomes their id. */
function resolveCollisions(items, computeFinerId) {
  const finerIds = items.map(computeFinerId);
  const finerIdsById = new Map(items.map(({ id }) => [id, new Set()]));
  items.forEach(({ id }, index) => finerIdsById.get(id).add(finerIds[index]));
  return items.map((item, index) =>
    finerIdsById.get(item.id).size > 1 ? { ...item, id: finerIds[index] } : item,
  );
}

/**
 * Replaces each item's `guid` with an `id` that ignores the scheme, "www.", the fragment and tracking
 * parameters. Items that wrongly share a guid are told apart by their links, then by their titles.
 */
export function assignArticleIds(items) {
  const itemsByGuid = items.map((item) => ({ id: computeArticleId(item), ...item }));
  const itemsByLink = resolveCollisions(itemsByGuid, ({ url }) => computeArticleId({ url }));
  const itemsByTitle = resolveCollisions(itemsByLink, ({ id, title }) => hashKey([id, title]));
  return itemsByTitle.map(({ guid, ...item }) => item);
}
