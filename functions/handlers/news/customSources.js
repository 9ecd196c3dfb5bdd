import { AppError } from '../../domain/errors.js';
import { NEWS_SOURCES } from '../../domain/news/collections.js';
import { getFeedId } from '../../domain/news/feedState.js';
import { MAX_SOURCE_COUNT } from '../../domain/news/limits.js';
import { trimPastedText } from '../../domain/page/webUrl.js';
import { resolveWebUrl } from '../../parsers/feeds/addresses.js';
import {
  buildCreateData,
  buildTombstoneData,
  getCollectionReference,
  readRecord,
} from '../../server/records.js';
import { deliverFeed } from './deliverFeed.js';
import { storeFeed } from './feedCache.js';

// Where WordPress, most other systems and BLOX newspapers keep a feed that they do not announce.
const CONVENTIONAL_FEED_PATHS = ['/feed', '/rss', '/rss.xml', '/search/?f=rss&t=article'];
const MAX_CANDIDATE_COUNT = 5;

function parseAddress(address) {
  const text = trimPastedText(address).replace(/^feed:(\/\/)?/i, '');
  const url = resolveWebUrl(/^[a-z]+:\/\//i.test(text) ? text : `https://${text}`);
  if (url === null || new URL(url).username !== '') {
    throw new AppError(
      'feed_address_invalid',
      'address must be an http(s) URL without credentials',
    );
  }
  return url.replace(/#.*/, '');
}

/** Resolves to null when `promise` fails with an AppError, which means that it found no feed. */
function catchMissingFeed(promise) {
  return promise.catch((error) => {
    if (error instanceof AppError) return null;
    throw error;
  });
}

/** Resolves to `{ url, feed }` for the feed at `pageUrl`, or the one that its page leads to. */
async function discoverFeed(context, pageUrl) {
  const { feedClient } = context;
  const page = await feedClient.fetchDocument(pageUrl);
  const directFeed = await catchMissingFeed(storeFeed(context, pageUrl, page));
  if (directFeed) return { url: pageUrl, feed: directFeed };

  const { findFeedLinks } = await import('../../parsers/feeds/parseWebPage.js');
  const conventionalUrls = CONVENTIONAL_FEED_PATHS.map((path) => resolveWebUrl(path, page.url));
  for (const url of [...new Set([...findFeedLinks(page), ...conventionalUrls])].slice(
    0,
    MAX_CANDIDATE_COUNT,
  )) {
    const feed = await catchMissingFeed(
      feedClient.fetchDocument(url).then((response) => storeFeed(context, url, response)),
    );
    if (feed) return { url, feed };
  }
  throw new AppError('feed_not_found', 'address is not a feed, and its page leads to none');
}

export async function addNewsSource(context, { input, profile }) {
  const reference = getCollectionReference(context.firestore, profile.id, NEWS_SOURCES);
  const pageUrl = parseAddress(input.address);
  const { count } = (await reference.where('is_deleted', '==', false).count().get()).data();
  if (count >= MAX_SOURCE_COUNT) {
    throw new AppError(
      'source_limit_reached',
      `A profile has at most ${MAX_SOURCE_COUNT} sources`,
      { max_count: MAX_SOURCE_COUNT },
    );
  }

  const { url, feed } = await discoverFeed(context, pageUrl);
  const id = getFeedId(url);
  const name = feed.state.title || new URL(url).hostname;
  const source = { ...NEWS_SOURCES.defaults, id, url, name, section: 'custom' };
  const metadata = { id, profileId: profile.id, now: context.clock.now() };
  await reference.doc(id).set(buildCreateData(NEWS_SOURCES, metadata, source));
  await deliverFeed(context, { profile, source, feed });
  return { source_id: id, name };
}

export async function removeNewsSource(
  { firestore, clock },
  { input: { source_id: id }, profile },
) {
  const source = await readRecord(firestore, profile.id, NEWS_SOURCES, id);
  if (source !== null) {
    await getCollectionReference(firestore, profile.id, NEWS_SOURCES)
      .doc(id)
      .set(buildTombstoneData({ id, profileId: profile.id, now: clock.now() }));
  }
  return {};
}
