import { parseFeed as parseFeedDocument } from 'feedsmith';
import { AppError } from '../domain/errors.js';
import { MAX_FEED_BYTES, MAX_TITLE_LENGTH } from '../domain/news/limits.js';
import { truncateText } from '../domain/text.js';
import { computeArticleId, resolveWebUrl } from './feeds/addresses.js';
import { parseFeedDate } from './feeds/parseFeedDate.js';
import { collapseWhitespace, convertHtmlToText, decodeDocument } from './feeds/text.js';

/** Takes RSS text, which may hold HTML, or an Atom text construct, which says whether it does. */
function readText(node) {
  if (typeof node === 'string') return convertHtmlToText(node);
  const value = node?.value ?? '';
  return /html/.test(node?.type) ? convertHtmlToText(value) : collapseWhitespace(value);
}

function findAlternateLink(links = []) {
  const alternates = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
  return (alternates.find(({ type = 'text/html' }) => type.includes('html')) ?? alternates[0])
    ?.href;
}

function readRssItem(item) {
  const guid = item.guid?.value ?? item.rdf?.about;
  const permalink = item.guid?.isPermaLink === false ? null : resolveWebUrl(guid);
  return {
    guid,
    links: [item.link, findAlternateLink(item.atom?.links), permalink],
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    text: readText(item.content?.encoded) || readText(item.description),
  };
}

function readAtomEntry(entry) {
  return {
    guid: entry.id,
    links: [findAlternateLink(entry.links), resolveWebUrl(entry.id)],
    dates: [entry.published, entry.updated],
    text: readText(entry.content) || readText(entry.summary),
  };
}

const ITEM_READERS = { rss: readRssItem, rdf: readRssItem, atom: readAtomEntry };

function parseDocument(text) {
  try {
    return parseFeedDocument(text);
  } catch (error) {
    throw new AppError('feed_invalid', `bytes hold no RSS or Atom feed: ${error.message}`);
  }
}

/** Some publishers give every item the same guid; such items are identified by their links. */
function assignIds(items) {
  const guids = items.map(({ guid }) => guid).sort();
  const repeatedGuids = new Set(guids.filter((guid, index) => guid === guids[index + 1]));
  return items.map(({ guid, ...item }) => ({
    id: computeArticleId({ guid: repeatedGuids.has(guid) ? null : guid, url: item.url }),
    ...item,
  }));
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
  const { format, feed } = parseDocument(decodeDocument({ bytes, charset }));
  const readItem = ITEM_READERS[format];
  if (!readItem) throw new AppError('feed_invalid', `format must be RSS or Atom, got ${format}`);
  const feedBaseUrl = resolveWebUrl(feed.xml?.base, feedUrl) ?? feedUrl;

  const items = (feed.items ?? feed.entries ?? []).flatMap((item) => {
    const { guid, links, dates, text } = readItem(item);
    const baseUrl = resolveWebUrl(item.xml?.base, feedBaseUrl) ?? feedBaseUrl;
    const url = links.map((link) => resolveWebUrl(link, baseUrl)).find(Boolean);
    if (!url) return [];
    return {
      guid,
      title: truncateText(
        collapseWhitespace(readText(item.title) || text || url),
        MAX_TITLE_LENGTH,
      ),
      url,
      published_at: dates.map((date) => parseFeedDate(date, now)).find(Boolean) ?? null,
      text,
    };
  });
  return { title: collapseWhitespace(readText(feed.title)), items: assignIds(items) };
}
