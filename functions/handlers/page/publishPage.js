import { randomUUID } from 'node:crypto';
import { BRAND_KIT } from '../../domain/brand/collections.js';
import { EVENTS } from '../../domain/calendar/collections.js';
import { AppError } from '../../domain/errors.js';
import { getPageImageIds, getShareImageText } from '../../domain/page/pageImages.js';
import { buildPageSnapshot } from '../../domain/page/publication.js';
import { getPageUrl } from '../../domain/page/slug.js';
import { suggestSlug } from '../../domain/page/suggestSlug.js';
import { selectVisibleContent } from '../../domain/page/visibleContent.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';
import {
  requireAssets,
  requirePublishable,
  requireReviewedContent,
  requireUpcomingEventsKept,
} from './preconditions.js';
import { getPublishedPageReference, readPageState, writePageStatus } from './publishedPages.js';
import { isStorable, renderLivePage } from './renderedPage.js';
import {
  assignSlug,
  findAvailableSlug,
  requireAvailableSlug,
  reserveSlug,
  runClaimTransaction,
} from './slugs.js';
import { buildVersionQuery, writeVersion } from './versions.js';

/** Reads the public events that have no end, or end after `endsAfter`. */
async function readPublicEvents({ firestore, reader, profileId }, endsAfter) {
  const query = getCollectionReference(firestore, profileId, EVENTS).where('is_public', '==', true);
  const results = await Promise.all([
    reader.get(query.where('ends_at', '>', endsAfter.toISOString())),
    reader.get(query.where('ends_at', '==', null)),
  ]);
  return results.flatMap(({ docs }) => docs.map((document) => parseRecord(EVENTS, document)));
}

/**
 * Returns the result of readPageState, with the public `events` that end after `endsAfter` and the
 * `snapshot` that publishing at `now` would store.
 */
export async function readDraftState(lookup, now, endsAfter = now) {
  const { firestore, reader, profileId } = lookup;
  const state = await readPageState(firestore, reader, profileId);
  const [brandKitDocument, events] = await Promise.all([
    reader.get(getCollectionReference(firestore, profileId, BRAND_KIT).doc(SINGLETON_ID)),
    readPublicEvents(lookup, endsAfter),
  ]);
  const brandKit = parseRecord(BRAND_KIT, brandKitDocument);
  return { ...state, events, snapshot: buildPageSnapshot({ ...state, brandKit, events, now }) };
}

/** Returns the result of readDraftState, or throws if it differs from the review or is blocked. */
async function readReviewedState(lookup, input, now) {
  const reviewedAt = new Date(input.reviewed_at);
  const state = await readDraftState(lookup, reviewedAt, new Date(Math.min(reviewedAt, now)));
  if (state.publication?.is_taken_down) {
    throw new AppError('page_taken_down', 'The operator has taken this page down');
  }
  requireReviewedContent(state.snapshot, input.review_hash);
  requireUpcomingEventsKept(state.events, { reviewedAt, now });
  requirePublishable(state.snapshot);
  const imageIds = getPageImageIds(state.snapshot, input.share_image_id);
  await requireAssets(lookup, Object.values(imageIds).filter(Boolean));
  return state;
}

function chooseSlug(lookup, profile, requestedSlug) {
  if (profile.slug) return profile.slug;
  if (requestedSlug) return requireAvailableSlug(lookup, requestedSlug);
  return findAvailableSlug(lookup, suggestSlug(profile.display_name));
}

/** Writes the page, its version, its slug and its status in one transaction. */
export function publishPage(context, { input, uid }) {
  const { firestore, config, clock } = context;

  return runClaimTransaction(firestore, async (transaction) => {
    const now = clock.now();
    const lookup = { firestore, config, reader: transaction, profileId: uid };
    const state = await readReviewedState(lookup, input, now);
    const { profile, snapshot } = state;
    const slug = await chooseSlug(lookup, profile, input.slug);
    const { docs: versions } = await transaction.get(buildVersionQuery(firestore, uid));

    const snapshotJson = JSON.stringify(snapshot);
    // A retry after a lost response adds no version.
    const isUnchanged = state.publication?.snapshot_json === snapshotJson;
    const versionId = isUnchanged ? state.publication.version_id : randomUUID();
    const url = getPageUrl(config.publicBaseUrl, slug);
    const publishedAt = now.toISOString();
    const reviewedContent = selectVisibleContent(snapshot, new Date(input.reviewed_at));
    const publication = {
      profile_id: uid,
      version_id: versionId,
      snapshot_json: snapshotJson,
      share_image_id: input.share_image_id ?? null,
      share_image_text: getShareImageText(reviewedContent),
    };
    const rendered = renderLivePage({ pageUrl: url, publication, snapshot, now });

    if (!isUnchanged) {
      writeVersion(context, transaction, { profileId: uid, versionId, snapshot }, versions);
    }
    if (!profile.slug) {
      reserveSlug(context, transaction, slug);
      assignSlug(context, transaction, uid, slug);
    }
    transaction.set(getPublishedPageReference(firestore, slug), {
      ...publication,
      rendered: isStorable(rendered) ? rendered : null,
    });
    writePageStatus(context, transaction, state, {
      status: 'published',
      published_at: publishedAt,
      published_url: url,
      published_version_id: versionId,
      published_event_ids: snapshot.events.map(({ id }) => id),
    });
    return { slug, url, published_at: publishedAt, version_id: versionId };
  });
}
