// A strategy decides how one record's entry, `{ record, pending }`, changes and is pushed.
// `pending` is null when the server holds everything that the entry does.
//
//   trackChange(entry, record, changedNames, collection) -> entry after a local change
//   applyPull(entry, serverRecord, syncContext)          -> entry after a pull, while pending
//   push(entries, syncContext)                           -> one result an entry
//   acknowledgePush(entry, pushedEntry, result, syncContext) -> the entries to store
//
// `syncContext` is `{ collection, remote, deviceId, createId }`.

import { assetStrategy } from './assetStrategy.js';
import { fieldsStrategy } from './fieldsStrategy.js';
import { mergeStrategy } from './mergeStrategy.js';
import { revisionStrategy } from './revisionStrategy.js';

export const SYNC_STRATEGIES = {
  fields: fieldsStrategy,
  revision: revisionStrategy,
  merge: mergeStrategy,
  asset: assetStrategy,
  none: { trackChange: (entry, record) => ({ record, pending: null }) },
};
