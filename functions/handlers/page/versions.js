import { AppError } from '../../domain/errors.js';
import { MAX_VERSION_COUNT } from '../../domain/page/publication.js';
import { getPageUrl } from '../../domain/page/slug.js';
import { getProfileReference } from '../../server/records.js';
import { getPublishedPageReference, parseSnapshot } from './publishedPages.js';

export const PAGE_VERSIONS = 'page_versions';

function getVersionsReference(firestore, profileId) {
  return getProfileReference(firestore, profileId).collection(PAGE_VERSIONS);
}

/** Queries the versions, newest first, without their snapshots. */
export function buildVersionQuery(firestore, profileId) {
  return getVersionsReference(firestore, profileId)
    .orderBy('sequence_number', 'desc')
    .select('sequence_number', 'summary');
}

/** Stores `snapshot` after `earlierVersions`, and deletes those past MAX_VERSION_COUNT. */
export function writeVersion({ firestore, clock }, transaction, version, earlierVersions) {
  const { profileId, versionId, snapshot } = version;
  transaction.create(getVersionsReference(firestore, profileId).doc(versionId), {
    sequence_number: (earlierVersions[0]?.get('sequence_number') ?? 0) + 1,
    snapshot_json: JSON.stringify(snapshot),
    summary: {
      published_at: clock.now().toISOString(),
      headline: snapshot.page.headline,
      layout: snapshot.page.layout,
      position_count: snapshot.page.positions.length,
      action_count: snapshot.page.actions.length,
    },
  });
  earlierVersions.slice(MAX_VERSION_COUNT - 1).forEach(({ ref }) => transaction.delete(ref));
}

export async function listPageVersions({ firestore }, { uid }) {
  const { docs } = await buildVersionQuery(firestore, uid).get();
  return { versions: docs.map((version) => ({ id: version.id, ...version.get('summary') })) };
}

export async function getPageVersion({ firestore }, { input, uid }) {
  const version = await getVersionsReference(firestore, uid).doc(input.version_id).get();
  if (!version.exists) {
    throw new AppError('page_version_missing', `No version has the id ${input.version_id}`);
  }
  return { snapshot: parseSnapshot(version.data()) };
}

export async function getPublishedPage({ firestore, config }, { profile: { slug } }) {
  const publication = slug && (await getPublishedPageReference(firestore, slug).get()).data();
  const snapshot = parseSnapshot(publication);
  if (snapshot === null) return { snapshot, url: null, version_id: null };
  const url = getPageUrl(config.publicBaseUrl, slug);
  return { snapshot, url, version_id: publication.version_id };
}
