import { z } from 'zod';
import { ARTICLES } from '../../domain/news/collections.js';
import { MAX_SOURCE_ADDRESS_LENGTH } from '../../domain/news/limits.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { defineTaskFunction } from '../../server/triggers.js';
import { MODEL_CALLABLE_TIMEOUT_SECONDS } from '../assistant/index.js';
import { enqueueDueRefreshes, SCHEDULES_COLLECTION } from './schedules.js';

const FETCH_OPTIONS = { memory: '1GiB', timeoutSeconds: 70 };

export const functions = {
  refreshNews: defineCallable({
    ...FETCH_OPTIONS,
    rateLimit: { maxCount: 12, windowMs: MINUTE_MS },
    handler: createLazyHandler(() => import('./refreshNews.js'), 'refreshNews'),
  }),
  refreshNewsBatch: defineTaskFunction({
    ...FETCH_OPTIONS,
    timeoutSeconds: 300,
    concurrency: 4,
    // The next refresh delivers whatever a failed one missed.
    retryConfig: { maxAttempts: 1 },
    handler: createLazyHandler(() => import('./refreshNews.js'), 'refreshNewsBatch'),
  }),
  addNewsSource: defineCallable({
    ...FETCH_OPTIONS,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    inputSchema: z.object({ address: z.string().max(MAX_SOURCE_ADDRESS_LENGTH) }),
    handler: createLazyHandler(() => import('./customSources.js'), 'addNewsSource'),
  }),
  removeNewsSource: defineCallable({
    inputSchema: z.object({ source_id: idSchema }),
    handler: createLazyHandler(() => import('./customSources.js'), 'removeNewsSource'),
  }),
  summarise: defineCallable({
    ...FETCH_OPTIONS,
    timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
    inputSchema: z.object({ article_id: idSchema }),
    handler: createLazyHandler(() => import('./summariseArticle.js'), 'summariseArticle'),
  }),
};

export const scheduledJobs = [enqueueDueRefreshes];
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
  // An index on a rising value would limit the collection to 500 writes a second.
  { collectionGroup: 'feed_cache', fieldPath: 'requested_at', indexes: [] },
  { collectionGroup: 'feed_items', fieldPath: 'items_gzip', indexes: [] },
];
