import { z } from 'zod';
import { ARTICLES } from '../../domain/news/collections.js';
import { MAX_SOURCE_ADDRESS_LENGTH } from '../../domain/news/limits.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { MODEL_CALLABLE_TIMEOUT_SECONDS } from '../assistant/index.js';
import { addNewsSource, removeNewsSource } from './customSources.js';
import { refreshDueProfiles, refreshNews, SCHEDULES_COLLECTION } from './refreshNews.js';
import { summariseArticle } from './summariseArticle.js';

const FETCH_OPTIONS = { memory: '1GiB', timeoutSeconds: 70 };

export const functions = {
  refreshNews: defineCallable({
    ...FETCH_OPTIONS,
    rateLimit: { maxCount: 12, windowMs: MINUTE_MS },
    handler: refreshNews,
  }),
  addNewsSource: defineCallable({
    ...FETCH_OPTIONS,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    inputSchema: z.object({ address: z.string().max(MAX_SOURCE_ADDRESS_LENGTH) }),
    handler: addNewsSource,
  }),
  removeNewsSource: defineCallable({
    inputSchema: z.object({ source_id: idSchema }),
    handler: removeNewsSource,
  }),
  summarise: defineCallable({
    ...FETCH_OPTIONS,
    timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
    inputSchema: z.object({ article_id: idSchema }),
    handler: summariseArticle,
  }),
};

export const scheduledJobs = [refreshDueProfiles];
export const profileOwnedCollections = [SCHEDULES_COLLECTION];
export const expiringCollections = ['feed_cache', 'feed_items', ARTICLES.name];

export const indexes = [
  {
    collectionGroup: ARTICLES.name,
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'is_mention', order: 'ASCENDING' },
      { fieldPath: 'published_at', order: 'ASCENDING' },
    ],
  },
];

export const fieldOverrides = [
  { collectionGroup: ARTICLES.name, fieldPath: 'text', indexes: [] },
  { collectionGroup: 'feed_items', fieldPath: 'items_gzip', indexes: [] },
];
