import { MAX_SOURCE_ADDRESS_LENGTH } from '../../domain/news/limits.js';

/** Returns `address` as an absolute http(s) URL, or null. */
export function resolveWebUrl(address, baseUrl) {
  if (!address?.trim() || !URL.canParse(address, baseUrl)) return null;
  const { protocol, href } = new URL(address, baseUrl);
  const isWebUrl = protocol === 'http:' || protocol === 'https:';
  return isWebUrl && href.length <= MAX_SOURCE_ADDRESS_LENGTH ? href : null;
}
