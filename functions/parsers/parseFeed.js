import { maxBy } from 'es-toolkit/array';
import { parseFeed as parseFeedDocument } from 'feedsmith';
import { AppError } from '../domain/errors.js';
import { MAX_FEED_BYTES, MAX_TITLE_LENGTH } from '../domain/news/limits.js';
import { truncateText } from '../domain/text.js';
import { resolveWebUrl } from './feeds/addresses.js';
import { assignArticleIds } from './feeds/assignArticleIds.js';
import { parseFeedDate } from './feeds/parseFeedDate.js';
import {
  collapseWhitespace,
  convertAmbiguousText,
  convertHtmlToText,
  decodeXmlDocument,
  removeCdataDelimiters,
} from './feeds/text.js';

const CDATA_OR_STRAY_BRACKET = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<(?=[\s\d=$£€<])/g;

/** Reads an Atom text construct. Publishers often leave out the `type` of HTML. */
function readAtomText({ value = '', type }) {
  if (/html/.test(type)) return convertHtmlToText(value);
  // Any other media type is base64.
  if (type && !/text|xml/.test(type)) return '';
  const text = collapseWhitespace(value);
  return type ? text : convertAmbiguousText(text);
}

/** Takes an RSS string or an Atom text construct. */
function readTitle(node = '') {
  return collapseWhitespace(
    typeof node === 'string'
      ? convertAmbiguousText(removeCdataDelimiters(node))
      : readAtomText(node),
  );
}

/** Returns the longest text among `nodes`. RSS is read twice, since some publishers escape it twice. */
function readBody(nodes) {
  const readNode = (node) =>
    typeof node === 'string'
      ? convertAmbiguousText(convertHtmlToText(removeCdataDelimiters(node)))
      : readAtomText(node);
  return maxBy(nodes.filter(Boolean).map(readNode), (text) => text.length) ?? '';
}

function getMediaDescription({ media }) {
  return (media?.description ?? media?.groups?.[0]?.description)?.value;
}

function findAlternateLink(links = []) {
  const alternates = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
  return (alternates.find(({ type = 'text/html' }) => type.includes('html')) ?? alternates[0])
    ?.href;
}

function readRssItem(item) {
  const guid = item.guid?.value ?? item.rdf?.about;
  return {
    guid,
    title: readTitle(item.title ?? item.dc?.titles?.[0]),
    links: [
      item.link,
      findAlternateLink(item.atom?.links),
      resolveWebUrl(guid),
      item.enclosures?.[0]?.url,
    ],
    dates: [
      item.pubDate,
      item.dc?.dates?.[0],
      item.dcterms?.issued?.[0],
      item.dcterms?.created?.[0],
      item.atom?.published,
      item.atom?.updated,
    ],
    text:
      readBody([item.content?.encoded, item.description]) ||
      readBody([item.dc?.descriptions?.[0], item.itunes?.summary, getMediaDescription(item)]),
  };
}

function readAtomEntry(entry) {
  return {
    guid: entry.id,
    title: readTitle(entry.title),
    links: [findAlternateLink(entry.links), entry.content?.src, resolveWebUrl(entry.id)],
    dates: [entry.published, entry.updated],
    text: readBody([entry.content, entry.summary]) || readBody([getMediaDescription(entry)]),
  };
}

const ITEM_READERS = { rss: readRssItem, rdf: readRssItem, atom: readAtomEntry };

/** One unescaped "<", as in "rents < wages", would otherwise lose the whole feed. */
function escapeStrayBrackets(xml) {
  return xml.replace(CDATA_OR_STRAY_BRACKET, (match) => (match === '<' ? '&lt;' : match));
}

/** Adds the scheme that "www.example.org/story" lacks, and decodes an "&" that was escaped twice. */
function repairLink(link) {
  return link.replace(/^www\./i, 'https://www.').replaceAll('&amp;', '&');
}

function parseDocument(text) {
  try {
    return parseFeedDocument(escapeStrayBrackets(text));
  } catch (error) {
    throw new AppError('feed_invalid', `bytes hold no RSS or Atom feed: ${error.message}`);
  }
}

/**
 * Reads RSS 0.9x, 1.0 and 2.0 and Atom. Returns the feed's `title` and its `items` in document
 * order, each `{ id, title, url, published_at, text }`. An item without a web link is left out.
 *
 * @param charset The charset parameter of the HTTP Content-Type, if any.
 */
export function parseFeed({ bytes, feedUrl, now, charset }) {
  if (bytes.byteLength > MAX_FEED_BYTES) {
    throw new AppError(
      'feed_too_large',
      `bytes.byteLength ${bytes.byteLength} exceeds ${MAX_FEED_BYTES}`,
    );
  }
  const { format, feed } = parseDocument(decodeXmlDocument({ bytes, charset }));
  const readItem = ITEM_READERS[format];
  if (!readItem) throw new AppError('feed_invalid', `format must be RSS or Atom, got ${format}`);
  const feedBaseUrl = resolveWebUrl(feed.xml?.base, feedUrl) ?? feedUrl;

  const items = (feed.items ?? feed.entries ?? []).flatMap((item) => {
    const { guid, title, links, dates, text } = readItem(item);
    const baseUrl = resolveWebUrl(item.xml?.base, feedBaseUrl) ?? feedBaseUrl;
    const url = links
      .filter(Boolean)
      .map((link) => resolveWebUrl(repairLink(link), baseUrl))
      .find(Boolean);
    if (!url) return [];
    return {
      guid,
      title: truncateText(title || collapseWhitespace(text) || url, MAX_TITLE_LENGTH),
      url,
      published_at: dates.map((date) => parseFeedDate(date, now)).find(Boolean) ?? null,
      text,
    };
  });
  return { title: readTitle(feed.title), items: assignArticleIds(items) };
}
