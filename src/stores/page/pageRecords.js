import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import {
  defineCollection,
  SINGLETON_ID,
} from '../../../functions/domain/records/defineCollection.js';
import { field } from '../../../functions/domain/records/fields.js';

/** The device's copy of the live page, against which edits are compared, also offline. */
export const PUBLISHED_PAGE_CACHE = defineCollection({
  name: 'published_page_cache',
  syncStrategy: 'none',
  fields: { version_id: field.id(), snapshot: field.map(8, null) },
});

export function getCurrentPage(workspace) {
  return workspace.getStore(PUBLIC_PAGE).getRecord(SINGLETON_ID) ?? PUBLIC_PAGE.defaults;
}

export function savePageChanges(workspace, changes) {
  workspace.getStore(PUBLIC_PAGE).saveRecords([{ ...changes, id: SINGLETON_ID }]);
}

export async function cachePublishedPage(workspace, { version_id, snapshot }) {
  const store = await workspace.loadStore(PUBLISHED_PAGE_CACHE);
  store.saveRecords([{ id: SINGLETON_ID, version_id, snapshot }]);
}
