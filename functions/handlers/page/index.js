import { z } from 'zod';
import { defineCallable, idSchema } from '../../server/callable.js';
import { defineHttpFunction } from '../../server/triggers.js';
import { PENDING_SIGN_UPS } from './pendingSignUps.js';
import { publishPage } from './publishPage.js';
import { publishPageEvents } from './publishPageEvents.js';
import { PUBLISHED_PAGES } from './publishedPages.js';
import { changePageSlug, checkPageSlug } from './slugs.js';
import { unpublishPage } from './unpublishPage.js';
import { getPageVersion, getPublishedPage, listPageVersions, PAGE_VERSIONS } from './versions.js';

/** A whole series of events, and the series that replaces it. */
const MAX_EVENT_ID_COUNT = 104;

const slugSchema = z.string().max(200);
const reviewShape = { review_hash: z.string().length(64), reviewed_at: z.iso.datetime() };

export const functions = {
  /** Named for its URL, /p/<slug>. */
  p: defineHttpFunction({
    async handler(context, request, response) {
      // Imported on first use, so the other functions start without the renderer.
      const { servePublicPage } = await import('./http/servePublicPage.js');
      await servePublicPage(context, request, response);
    },
  }),
  publishPage: defineCallable({
    inputSchema: z.object({
      ...reviewShape,
      share_image_id: idSchema.nullish(),
      slug: slugSchema.nullish(),
    }),
    handler: publishPage,
  }),
  publishPageEvents: defineCallable({
    inputSchema: z.object({
      ...reviewShape,
      event_ids: z.array(idSchema).min(1).max(MAX_EVENT_ID_COUNT),
    }),
    handler: publishPageEvents,
  }),
  unpublishPage: defineCallable({ handler: unpublishPage }),
  checkPageSlug: defineCallable({
    inputSchema: z.object({ slug: slugSchema }),
    handler: checkPageSlug,
  }),
  changePageSlug: defineCallable({
    inputSchema: z.object({ slug: slugSchema }),
    handler: changePageSlug,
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
export const fieldOverrides = [PUBLISHED_PAGES, PAGE_VERSIONS].map((collectionGroup) => ({
  collectionGroup,
  fieldPath: 'snapshot_json',
  indexes: [],
}));
