// One fetch of a feed serves every profile. feed_cache holds each feed's request state, and
// feed_items its parsed items, which are read only when a profile has not received them yet.

import { setTimeout as delay } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { GrpcStatus } from 'firebase-admin/firestore';
import { AppError } from '../../domain/errors.js';
import { computeContentHash } from '../../domain/hash.js';
import { getFeedId, isFetchDue } from '../../domain/news/feedState.js';
import { FEED_TIMEOUT_MS } from '../../domain/news/limits.js';
import { truncateText } from '../../domain/text.js';
import { DAY_MS } from '../../domain/time.js';

const CACHE_LIFETIME_MS = 30 * DAY_MS;
const MAX_CACHED_ITEM_COUNT = 200;
const MAX_CACHED_TEXT_LENGTH = 20000;
// A Firestore document holds 1 MiB.
const MAX_COMPRESSED_BYTES = 900_000;
// The request, then parsing and storing. After this time a claim's process is presumed dead.
const MAX_FETCH_DURATION_MS = 1.5 * FEED_TIMEOUT_MS;
const POLL_INTERVAL_MS = 500;
const INITIAL_STATE = {
  requested_at: null,
  is_fetching: false,
  failure_count: 0,
  error_code: null,
  etag: null,
  last_modified: null,
  items_hash: null,
};

const getStateReference = (firestore, url) =>
  firestore.collection('feed_cache').doc(getFeedId(url));
const getItemsReference = (firestore, url) =>
  firestore.collection('feed_items').doc(getFeedId(url));
const getExpiry = (now) => new Date(now.getTime() + CACHE_LIFETIME_MS);

async function readItems(firestore, url) {
  const snapshot = await getItemsReference(firestore, url).get();
  const items = snapshot.exists ? JSON.parse(gunzipSync(snapshot.get('items_gzip'))) : [];
  return items.map((item) => ({ changed_at: item.published_at, ...item }));
}

/** Drops the older half until the items fit. */
function compressItems(items) {
  const bytes = gzipSync(JSON.stringify(items));
  return bytes.length <= MAX_COMPRESSED_BYTES
    ? bytes
    : compressItems(items.slice(0, items.length / 2));
}

/** `changed_at` is the time of the fetch that first found the item with its present content. */
function prepareItem(item, previousItem, now) {
  const { changed_at: previousChangedAt, ...previousContent } = previousItem ?? {};
  const content = {
    ...item,
    text: truncateText(item.text, MAX_CACHED_TEXT_LENGTH),
    // An item keeps its first date, so a missing or clamped date does not advance with each fetch.
    published_at: previousContent.published_at ?? item.published_at ?? now.toISOString(),
  };
  const isUnchanged = isEqual(content, previousContent);
  return { ...content, changed_at: isUnchanged ? previousChangedAt : now.toISOString() };
}

function prepareItems(items, previousItems, now) {
  const previousItemsById = new Map(previousItems.map((item) => [item.id, item]));
  const datedItems = uniqBy(items, ({ id }) => id).map((item) =>
    prepareItem(item, previousItemsById.get(item.id), now),
  );
  return orderBy(datedItems, ['published_at'], ['desc']).slice(0, MAX_CACHED_ITEM_COUNT);
}

/** Parses and caches a `fetchDocument` response. Resolves to `{ state, loadItems }`. */
export async function storeFeed({ firestore, clock }, url, response) {
  const { parseFeed } = await import('../../parsers/parseFeed.js');
  const now = clock.now();
  const feed = parseFeed({
    bytes: response.bytes,
    charset: response.charset,
    feedUrl: response.url,
    now,
  });
  const items = prepareItems(feed.items, await readItems(firestore, url), now);
  const state = {
    ...INITIAL_STATE,
    title: truncateText(feed.title, 120),
    requested_at: now.toISOString(),
    etag: response.etag,
    last_modified: response.lastModified,
    items_hash: computeContentHash(items),
    expires_at: getExpiry(now),
  };
  await firestore
    .batch()
    .set(getStateReference(firestore, url), state)
    .set(getItemsReference(firestore, url), {
      items_gzip: compressItems(items),
      expires_at: state.expires_at,
    })
    .commit();
  return { state, loadItems: async () => items };
}

/** Resolves to false when another process has claimed the request since `snapshot` was read. */
async function claimRequest(snapshot, state) {
  try {
    if (snapshot.exists) await snapshot.ref.update(state, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(state);
    return true;
  } catch (error) {
    if ([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION].includes(error.code))
      return false;
    throw error;
  }
}

function createCachedFeed(firestore, url, state) {
  return { state, loadItems: once(() => readItems(firestore, url)) };
}

/** Resolves to the result of another process's fetch, so its items reach this one's profiles too. */
async function waitForFetch(firestore, url) {
  const deadlineMs = performance.now() + MAX_FETCH_DURATION_MS;
  let state;
  do {
    await delay(POLL_INTERVAL_MS);
    state = (await getStateReference(firestore, url).get()).data();
  } while (state.is_fetching && performance.now() < deadlineMs);
  return createCachedFeed(firestore, url, state);
}

async function fetchFeed(context, url, state) {
  const { firestore, feedClient, logger } = context;
  async function finishFetch(result) {
    const changes = { ...result, is_fetching: false };
    await getStateReference(firestore, url).update(changes);
    return createCachedFeed(firestore, url, { ...state, ...changes });
  }

  try {
    const response = await feedClient.fetchDocument(url, {
      etag: state.etag,
      lastModified: state.last_modified,
    });
    if (response.isModified) return await storeFeed(context, url, response);
    return await finishFetch({ failure_count: 0, error_code: null });
  } catch (error) {
    const isExpected = error instanceof AppError;
    if (!isExpected)
      logger.error('Feed refresh failed', { feedId: getFeedId(url), stack: error.stack });
    return finishFetch({
      failure_count: state.failure_count + 1,
      error_code: isExpected ? error.code : 'feed_invalid',
    });
  }
}

async function loadFeed(context, url, maxAgeMs) {
  const { firestore, clock } = context;
  const now = clock.now();
  const snapshot = await getStateReference(firestore, url).get();
  // The items of an expired state may be deleted already, so its validators must not be sent.
  const isCached = snapshot.exists && snapshot.get('expires_at').toDate() > now;
  const state = isCached ? snapshot.data() : { ...INITIAL_STATE, expires_at: getExpiry(now) };
  if (state.is_fetching && now - Date.parse(state.requested_at) < MAX_FETCH_DURATION_MS) {
    return waitForFetch(firestore, url);
  }
  if (!isFetchDue(state, { now, maxAgeMs })) return createCachedFeed(firestore, url, state);
  const claim = { ...state, requested_at: now.toISOString(), is_fetching: true };
  const isClaimed = await claimRequest(snapshot, claim);
  return isClaimed ? fetchFeed(context, url, state) : waitForFetch(firestore, url);
}

/**
 * Returns `loadFeed(url)` for one refresh. It resolves to `{ state, loadItems }`, after fetching
 * the feed if the cache is older than `maxAgeMs`. A failed fetch shows in `state`.
 */
export function createFeedLoader(context, { maxAgeMs }) {
  return memoize((url) => loadFeed(context, url, maxAgeMs));
}
