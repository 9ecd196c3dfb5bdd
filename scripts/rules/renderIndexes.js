// Renders firestore.indexes.json. The emulator does not check indexes, so each feature lists the
// ones that its queries need beside its handlers.

import { COLLECTIONS } from '../../functions/domain/collections.js';
import { SERVER_FEATURES } from '../../functions/handlers/index.js';

// Firestore truncates an indexed value at 1,500 bytes and limits a document's index entries.
const MAX_INDEXED_SIZES = { string: 1500, list: 20 };

function listExemptions({ name, fields }) {
  return Object.entries(fields)
    .filter(([, { type, maxSize }]) => maxSize > MAX_INDEXED_SIZES[type])
    .map(([fieldPath]) => ({ collectionGroup: name, fieldPath, indexes: [] }));
}

function buildTtlPolicy(collectionGroup) {
  return { collectionGroup, fieldPath: 'expires_at', ttl: true, indexes: [] };
}

export function renderIndexes() {
  const collectEntries = (key) => SERVER_FEATURES.flatMap((feature) => feature[key] ?? []);
  const fieldOverrides = [
    ...COLLECTIONS.flatMap(listExemptions),
    ...collectEntries('expiringCollections').map(buildTtlPolicy),
    ...collectEntries('fieldOverrides'),
  ];
  return `${JSON.stringify({ indexes: collectEntries('indexes'), fieldOverrides }, null, 2)}\n`;
}
