import { Readability } from '@mozilla/readability';
import { parseHTML } from 'linkedom';
import { resolveWebUrl } from './addresses.js';
import { convertHtmlToText, decodeDocument } from './text.js';

const MAX_ELEMENT_COUNT = 20000;
const FEED_MEDIA_TYPE = /^application\/(rss|atom|rdf)\+xml/i;

const parseDocument = (page) => parseHTML(decodeDocument(page)).document;

/** Returns the feeds that a page, `{ bytes, charset, url }`, announces, without comment feeds. */
export function findFeedLinks(page) {
  return Array.from(parseDocument(page).querySelectorAll('link[type][href]'))
    .filter((link) => FEED_MEDIA_TYPE.test(link.getAttribute('type')))
    .map((link) => resolveWebUrl(link.getAttribute('href'), page.url))
    .filter((url) => url !== null && !url.includes('/comments/'));
}

/** Returns a page's article as plain text, or '' when it has none or too many elements. */
export function extractArticleText(page) {
  const document = parseDocument(page);
  const elementCount = document.querySelectorAll('*').length;
  if (elementCount === 0 || elementCount > MAX_ELEMENT_COUNT) return '';
  return convertHtmlToText(new Readability(document).parse()?.content ?? '');
}
