import { ASSETS } from '../../domain/brand/collections.js';
import { MAX_CLOCK_SKEW_MS } from '../../domain/clockSkew.js';
import { AppError } from '../../domain/errors.js';
import { computeReviewHash, isUpcomingEvent } from '../../domain/page/publication.js';
import { findPublishBlockers } from '../../domain/page/publishChecks.js';
import { getCollectionReference, parseRecord } from '../../server/records.js';

export function requireReviewedContent(content, reviewHash) {
  if (computeReviewHash(content) === reviewHash) return;
  throw new AppError('page_changed', 'review_hash does not match the stored records');
}

/** A device clock that is ahead would drop those of `events` that have not ended yet. */
export function requireUpcomingEventsKept(events, { reviewedAt, now }) {
  const latestNow = new Date(now.getTime() + MAX_CLOCK_SKEW_MS);
  const isDropped = (event) =>
    isUpcomingEvent(event, latestNow) && !isUpcomingEvent(event, reviewedAt);
  if (!events.some(isDropped)) return;
  throw new AppError('clock_wrong', 'reviewed_at is after the end of an upcoming public event');
}

export function requirePublishable(snapshot) {
  const blockers = findPublishBlockers(snapshot);
  if (blockers.length === 0) return;
  throw new AppError('page_blocked', `Publishing is blocked: ${blockers.join(', ')}`, { blockers });
}

export async function requireAssets({ firestore, reader, profileId }, assetIds) {
  const assets = getCollectionReference(firestore, profileId, ASSETS);
  for (const assetId of assetIds) {
    // A "/" would make the id a path.
    const reference = assets.doc(encodeURIComponent(assetId));
    const [asset] = await reader.getAll(reference, { fieldMask: ['is_deleted'] });
    if (parseRecord(ASSETS, asset) === null) {
      throw new AppError('page_image_missing', `No asset has the id ${assetId}`);
    }
  }
}
