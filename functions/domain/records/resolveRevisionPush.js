// Conflict resolution for the 'revision' strategy (drafts and designs).

import { isEqual } from 'es-toolkit/predicate';
import { pickOwnerFields } from './defineCollection.js';

function isLocalWinner(local, server) {
  if (local.is_deleted !== server.is_deleted) return server.is_deleted;
  return local.local_rev > server.local_rev;
}

function hasDivergentContent(collection, local, server) {
  if (local.is_deleted || server.is_deleted) return false;
  return !isEqual(pickOwnerFields(collection, local), pickOwnerFields(collection, server));
}

/**
 * Decides what pushing `local` over `server` (null when absent) writes.
 *
 * @param baseRevision The `local_rev` that this device last saw on the server.
 * @returns `record`, the server's state after the push; `shouldWrite`, false when the push was
 *   already accepted; `copy`, the loser of a conflict or null; and `isLocalLoser`.
 */
export function resolveRevisionPush({ collection, local, server, baseRevision, deviceId, copyId }) {
  const deviceRevisions = server?.device_revisions ?? {};
  if ((deviceRevisions[deviceId] ?? 0) >= local.local_rev) {
    return { record: server, shouldWrite: false, copy: null, isLocalLoser: false };
  }

  const serverRevision = server?.local_rev ?? 0;
  const isConflict = serverRevision > baseRevision && server.writer_device_id !== deviceId;
  const isLocalLoser = isConflict && !isLocalWinner(local, server);
  // Every content change raises local_rev, also when an edit beats a higher-numbered deletion.
  const winner = isLocalLoser
    ? server
    : {
        ...local,
        local_rev: Math.max(local.local_rev, serverRevision + 1),
        writer_device_id: deviceId,
      };
  const record = {
    ...winner,
    device_revisions: { ...deviceRevisions, [deviceId]: local.local_rev },
  };
  if (!isConflict || !hasDivergentContent(collection, local, server)) {
    return { record, shouldWrite: true, copy: null, isLocalLoser };
  }

  const loser = isLocalLoser ? local : server;
  const copy = {
    ...loser,
    ...collection.getCopyChanges(loser),
    id: copyId,
    local_rev: 1,
    writer_device_id: deviceId,
    device_revisions: { [deviceId]: 1 },
  };
  return { record, shouldWrite: true, copy, isLocalLoser };
}
