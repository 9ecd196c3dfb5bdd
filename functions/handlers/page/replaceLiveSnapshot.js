import { randomUUID } from 'node:crypto';
import { getPublishedPageReference, writePageStatus } from './publishedPages.js';
import { buildVersionQuery, writeVersion } from './versions.js';

/**
 * Makes `snapshot` live instead of the current version, so a small change evicts no earlier
 * version. `state` is the result of readPageState. Resolves to the new version's id.
 */
export async function replaceLiveSnapshot(context, transaction, state, snapshot) {
  const { firestore } = context;
  const { id: profileId, slug } = state.profile;
  const { docs } = await transaction.get(buildVersionQuery(firestore, profileId));
  const [liveVersion, ...earlierVersions] = docs;
  const versionId = randomUUID();
  transaction.delete(liveVersion.ref);
  writeVersion(context, transaction, { profileId, versionId, snapshot }, earlierVersions);
  transaction.update(getPublishedPageReference(firestore, slug), {
    version_id: versionId,
    snapshot_json: JSON.stringify(snapshot),
  });
  writePageStatus(context, transaction, state, {
    published_version_id: versionId,
    published_event_ids: snapshot.events.map(({ id }) => id),
  });
  return versionId;
}
