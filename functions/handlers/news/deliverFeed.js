// Copies a cached feed's items into one profile's articles.

import { computeContentHash } from '../../domain/hash.js';
import { ARTICLES, NEWS_SOURCES } from '../../domain/news/collections.js';
import { getFeedStatus } from '../../domain/news/feedState.js';
import { ARTICLE_LIFETIME_MS, MAX_ARTICLE_TEXT_LENGTH } from '../../domain/news/limits.js';
import { findMentionContext } from '../../domain/news/mentions.js';
import { listProfileNames } from '../../domain/news/profileNames.js';
import { truncateText } from '../../domain/text.js';
import { DAY_MS } from '../../domain/time.js';
import {
  buildCreateData,
  buildUpdateData,
  getCollectionReference,
  parseRecord,
} from '../../server/records.js';
import { notifyOwner } from '../notifications/notifyOwner.js';

const MAX_DELIVERED_ITEM_COUNT = 30;
const MAX_NOTIFIED_AGE_MS = 2 * DAY_MS;
const MAX_NOTIFIED_TITLE_COUNT = 3;

function buildArticle({ changed_at, ...item }, { source, names }) {
  const mentionContext = findMentionContext(item, names);
  return {
    ...item,
    text: truncateText(item.text, MAX_ARTICLE_TEXT_LENGTH),
    source: source.name,
    source_id: source.id,
    section: source.section,
    is_mention: mentionContext !== null,
    mention_context: mentionContext,
  };
}

/**
 * Returns the next `cursor`, and as `articles` the newest of `items` and every mention whatever its
 * age. Items up to the source's cursor are skipped, unless `names` have changed since.
 */
function planDelivery(items, { source, names, now }) {
  const namesHash = computeContentHash(names);
  const deliveredUntil =
    source.delivery_cursor?.names_hash === namesHash ? source.delivery_cursor.changed_at : '';
  const currentIds = items
    .slice(0, MAX_DELIVERED_ITEM_COUNT)
    .filter(({ published_at }) => now - Date.parse(published_at) < ARTICLE_LIFETIME_MS)
    .map(({ id }) => id);
  const changedItems = items.filter(({ changed_at }) => changed_at > deliveredUntil);
  const changeTimes = [deliveredUntil, ...changedItems.map(({ changed_at }) => changed_at)];
  return {
    cursor: { names_hash: namesHash, changed_at: changeTimes.sort().at(-1) },
    articles: changedItems
      .map((item) => buildArticle(item, { source, names }))
      .filter(({ id, is_mention }) => is_mention || currentIds.includes(id)),
  };
}

/** An opened mention stays one. An unread one is withdrawn when it no longer holds a name. */
function hasMentionChanged(storedArticle, article) {
  if (article.is_mention) return !storedArticle.is_mention;
  return (
    storedArticle.is_mention &&
    storedArticle.opened_at === null &&
    storedArticle.source_id === article.source_id
  );
}

/** Resolves to the articles that were created. Of a stored one, only the mention fields change. */
function storeArticles({ firestore, clock }, { profileId, source, sourceChanges, articles }) {
  const now = clock.now();
  const sourceReference = getCollectionReference(firestore, profileId, NEWS_SOURCES).doc(source.id);
  const references = articles.map(({ id }) =>
    getCollectionReference(firestore, profileId, ARTICLES).doc(id),
  );
  return firestore.runTransaction(async (transaction) => {
    const [sourceSnapshot, ...snapshots] = await transaction.getAll(sourceReference, ...references);
    // The source, or the whole account, was deleted during the fetch.
    if (parseRecord(NEWS_SOURCES, sourceSnapshot) === null) return [];
    transaction.update(sourceReference, buildUpdateData(now, sourceChanges));

    const createdArticles = [];
    for (const [index, article] of articles.entries()) {
      const { id, is_mention, mention_context } = article;
      const storedArticle = parseRecord(ARTICLES, snapshots[index]);
      if (storedArticle === null) {
        transaction.set(
          references[index],
          buildCreateData(ARTICLES, { id, profileId, now }, article),
        );
        createdArticles.push(article);
      } else if (hasMentionChanged(storedArticle, article)) {
        transaction.update(
          references[index],
          buildUpdateData(now, { is_mention, mention_context }),
        );
      }
    }
    return createdArticles;
  });
}

function describeMentions(mentions) {
  const [{ id, source, title }] = mentions;
  if (mentions.length === 1) {
    return {
      eventKey: id,
      title: `${source} mentioned you`,
      body: title,
      link: { name: 'article', params: { articleId: id } },
    };
  }
  return {
    eventKey: computeContentHash(mentions.map((mention) => mention.id)),
    title: `${mentions.length} new stories mention you`,
    body: mentions
      .slice(0, MAX_NOTIFIED_TITLE_COUNT)
      .map((mention) => mention.title)
      .join('\n'),
    link: { name: 'mentions' },
  };
}

/** Sends one notification for all the recent mentions among `articles`. */
async function notifyOfMentions(context, profileId, articles) {
  const now = context.clock.now();
  const mentions = articles.filter(
    (article) => article.is_mention && now - Date.parse(article.published_at) < MAX_NOTIFIED_AGE_MS,
  );
  if (mentions.length === 0) return;
  await notifyOwner(context, { profileId, type: 'mention', ...describeMentions(mentions) });
}

/** Resolves to the source's new status. With unchanged items, names and status it writes nothing. */
export async function deliverFeed(context, { profile, source, feed }) {
  const names = listProfileNames(profile);
  const sourceChanges = {
    status: getFeedStatus(feed.state),
    error_code: feed.state.error_code,
    delivery_hash: computeContentHash([feed.state.items_hash, names]),
  };
  if (Object.entries(sourceChanges).every(([name, value]) => source[name] === value))
    return source.status;

  const items = sourceChanges.delivery_hash === source.delivery_hash ? [] : await feed.loadItems();
  const { articles, cursor } = planDelivery(items, { source, names, now: context.clock.now() });
  const createdArticles = await storeArticles(context, {
    profileId: profile.id,
    source,
    sourceChanges: { ...sourceChanges, delivery_cursor: cursor },
    articles,
  });
  await notifyOfMentions(context, profile.id, createdArticles);
  return sourceChanges.status;
}
