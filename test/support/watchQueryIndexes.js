import { readFile } from 'node:fs/promises';
import { findMissingIndexes } from './findMissingIndexes.js';

export const INDEX_FILE = JSON.parse(
  await readFile(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'),
);

/**
 * Checks each query that `firestore` sends against firestore.indexes.json. Call it before the first
 * request. Returns a function that throws if any query so far would fail in production.
 */
export function watchQueryIndexes(firestore, transformCall = (call) => call) {
  const missingIndexes = new Set();

  function inspectCall(call) {
    const { structuredQuery } = call.argument?.structuredAggregationQuery ?? call.argument ?? {};
    const indexes = structuredQuery ? findMissingIndexes(structuredQuery, INDEX_FILE) : [];
    indexes.forEach((index) => missingIndexes.add(JSON.stringify(index)));
    return transformCall(call);
  }
  firestore.settings({ 'grpc.callInvocationTransformer': inspectCall });

  return function assertQueriesIndexed() {
    if (missingIndexes.size === 0) return;
    throw new Error(
      `firestore.indexes.json lacks ${[...missingIndexes].join(', ')}. ` +
        "Add to the feature's `indexes` or `fieldOverrides`, then run `npm run build:rules`.",
    );
  };
}
