import { randomUUID } from 'node:crypto';
import { BRAND_KIT } from '../../domain/brand/collections.js';
import { EVENTS } from '../../domain/calendar/collections.js';
import { AppError } from '../../domain/errors.js';
import { getPageImageIds } from '../../domain/page/pageImages.js';
import { buildPageSnapshot } from '../../domain/page/publication.js';
import { getPageUrl, suggestSlug } from '../../domain/page/slug.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';
import { requireAssets, requirePublishable, requireReviewedContent } from './preconditions.js';
import { getPublishedPageReference, readPageState, writePageStatus } from './publishedPages.js';
import { assignSlug, findAvailableSlug, requireAvailableSlug } from './slugs.js';
import { buildVersionQuery, writeVersion } from './versions.js';

/** Returns the result of readPageState, with the `snapshot` that publishing at `now` would store. */
export async function readDraftState({ firestore, reader, profileId }, now) {
  const getReference = (collection) => getCollectionReference(firestore, profileId, collection);
  const state = await readPageState(firestore, reader, profileId);
  const [brandKitDocument, { docs: eventDocuments }] = await Promise.all([
    reader.get(getReference(BRAND_KIT).doc(SINGLETON_ID)),
    reader.get(getReference(EVENTS).where('is_public', '==', true)),
  ]);
  const brandKit = parseRecord(BRAND_KIT, brandKitDocument);
  const events = eventDocuments.map((document) => parseRecord(EVENTS, document));
  return { ...state, snapshot: buildPageSnapshot({ ...state, brandKit, events, now }) };
}

function chooseSlug(lookup, profile, requestedSlug) {
  if (profile.slug) return profile.slug;
  if (requestedSlug) return requireAvailableSlug(lookup, requestedSlug);
  return findAvailableSlug(lookup, suggestSlug(profile.display_name));
}

/** Writes the page, its version, its slug and its status in one transaction. */
export function publishPage(context, { input, uid }) {
  const { firestore, config, clock } = context;
  const shareImageId = input.share_image_id ?? null;

  return firestore.runTransaction(async (transaction) => {
    const lookup = { firestore, config, reader: transaction, profileId: uid };
    const state = await readDraftState(lookup, new Date(input.reviewed_at));
    const { profile, publication, snapshot } = state;
    if (publication?.is_taken_down) {
      throw new AppError('page_taken_down', 'The operator has taken this page down');
    }
    requireReviewedContent(snapshot, input.review_hash);
    requirePublishable(snapshot);
    const imageIds = getPageImageIds(snapshot, shareImageId);
    await requireAssets(lookup, Object.values(imageIds).filter(Boolean));
    const slug = await chooseSlug(lookup, profile, input.slug);
    const { docs: versions } = await transaction.get(buildVersionQuery(firestore, uid));

    const snapshotJson = JSON.stringify(snapshot);
    // A retry after a lost response adds no version.
    const isUnchanged = publication?.snapshot_json === snapshotJson;
    const versionId = isUnchanged ? publication.version_id : randomUUID();
    const url = getPageUrl(config.publicBaseUrl, slug);
    const publishedAt = clock.now().toISOString();
    if (!isUnchanged) {
      writeVersion(context, transaction, { profileId: uid, versionId, snapshot }, versions);
    }
    if (publication === null) assignSlug(context, transaction, uid, slug);
    transaction.set(getPublishedPageReference(firestore, slug), {
      profile_id: uid,
      version_id: versionId,
      snapshot_json: snapshotJson,
      share_image_id: shareImageId,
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
