import { z } from 'zod';
import { EVENTS } from '../../domain/calendar/collections.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { defineHttpFunction } from '../../server/triggers.js';
import { PENDING_SIGN_UPS } from './pendingSignUps.js';
import { PUBLISHED_PAGES } from './publishedPages.js';
import { getPageVersion, getPublishedPage, listPageVersions, PAGE_VERSIONS } from './versions.js';

/** A whole series of events, and the series that replaces it. */
const MAX_EVENT_ID_COUNT = 104;

const slugSchema = z.string().max(200);
const reviewShape = { review_hash: z.string().length(64), reviewed_at: z.iso.datetime() };

export const functions = {
  /** Named for its URL, /p/<slug>. */
  p: defineHttpFunction({
    handler: createLazyHandler(() => import('./http/servePublicPage.js'), 'servePublicPage'),
  }),
  publishPage: defineCallable({
    inputSchema: z.object({
      ...reviewShape,
      share_image_id: idSchema.nullish(),
      slug: slugSchema.nullish(),
    }),
    handler: createLazyHandler(() => import('./publishPage.js'), 'publishPage'),
  }),
  publishPageEvents: defineCallable({
    inputSchema: z.object({
      ...reviewShape,
      event_ids: z.array(idSchema).min(1).max(MAX_EVENT_ID_COUNT),
    }),
    handler: createLazyHandler(() => import('./publishPageEvents.js'), 'publishPageEvents'),
  }),
  unpublishPage: defineCallable({
    handler: createLazyHandler(() => import('./unpublishPage.js'), 'unpublishPage'),
  }),
  checkPageSlug: defineCallable({
    inputSchema: z.object({ slug: slugSchema }),
    handler: createLazyHandler(() => import('./slugs.js'), 'checkPageSlug'),
  }),
  changePageSlug: defineCallable({
    inputSchema: z.object({ slug: slugSchema }),
    handler: createLazyHandler(() => import('./slugs.js'), 'changePageSlug'),
  }),
  getPublishedPage: defineCallable({ handler: getPublishedPage }),
  listPageVersions: defineCallable({ handler: listPageVersions }),
  getPageVersion: defineCallable({
    inputSchema: z.object({ version_id: idSchema }),
    handler: getPageVersion,
  }),
};

export const expiringCollections = [PENDING_SIGN_UPS];
export const profileOwnedCollections = [PUBLISHED_PAGES, PENDING_SIGN_UPS];
export const indexes = [
  {
    collectionGroup: EVENTS.name,
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'is_public', order: 'ASCENDING' },
      { fieldPath: 'ends_at', order: 'ASCENDING' },
    ],
  },
];
export const fieldOverrides = [
  { collectionGroup: PUBLISHED_PAGES, fieldPath: 'snapshot_json', indexes: [] },
  { collectionGroup: PUBLISHED_PAGES, fieldPath: 'rendered', indexes: [] },
  { collectionGroup: PAGE_VERSIONS, fieldPath: 'snapshot_json', indexes: [] },
];
