export const LISTENER_OPTIONS = { includeMetadataChanges: true };

/** The SDK also reports its cache and its uncommitted writes; neither may advance a cursor. */
export const isServerState = ({ metadata }) => !metadata.fromCache && !metadata.hasPendingWrites;

export function parseDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const { synced_at, ...data } = snapshot.data();
  return data;
}
