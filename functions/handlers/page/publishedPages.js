// published_pages/{slug} is all that a request for a page reads. A profile has one document for
// its current slug, and one that holds only `redirect_slug` for each earlier slug.

import { AppError } from '../../domain/errors.js';
import { PUBLIC_PAGE } from '../../domain/page/collections.js';
import { PROFILE } from '../../domain/profile/collections.js';
import { SINGLETON_ID } from '../../domain/records/defineCollection.js';
import {
  buildCreateData,
  buildUpdateData,
  getCollectionReference,
  getProfileReference,
  parseRecord,
} from '../../server/records.js';

export const PUBLISHED_PAGES = 'published_pages';

export function getPublishedPageReference(firestore, slug) {
  return firestore.collection(PUBLISHED_PAGES).doc(slug);
}

/** Returns the published snapshot, or null. One JSON string decodes faster than nested fields. */
export function parseSnapshot(publication) {
  return publication?.snapshot_json ? JSON.parse(publication.snapshot_json) : null;
}

function getPageReference(firestore, profileId) {
  return getCollectionReference(firestore, profileId, PUBLIC_PAGE).doc(SINGLETON_ID);
}

/** Reads the `profile`, its editable `page` and the data of its `publication`. */
export async function readPageState(firestore, transaction, profileId) {
  const [profileDocument, pageDocument] = await transaction.getAll(
    getProfileReference(firestore, profileId),
    getPageReference(firestore, profileId),
  );
  const profile = parseRecord(PROFILE, profileDocument);
  if (profile === null) throw new AppError('account_missing', 'The profile was deleted');
  const publishedDocument =
    profile.slug && (await transaction.get(getPublishedPageReference(firestore, profile.slug)));
  return {
    profile,
    page: parseRecord(PUBLIC_PAGE, pageDocument),
    publication: publishedDocument?.data() ?? null,
  };
}

/** Writes server fields to the editable page, which a profile lacks until its first edit. */
export function writePageStatus({ firestore, clock }, transaction, { profile, page }, changes) {
  const now = clock.now();
  const reference = getPageReference(firestore, profile.id);
  if (page === null) {
    const metadata = { id: SINGLETON_ID, profileId: profile.id, now };
    transaction.set(reference, buildCreateData(PUBLIC_PAGE, metadata, changes));
  } else {
    transaction.update(reference, buildUpdateData(now, changes));
  }
}
