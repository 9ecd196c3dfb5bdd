import { ASSISTANT_FIELDS } from '../../../functions/domain/assistant/documentFields.js';
import { sortByRecency } from '../../../functions/domain/drafts/groupDrafts.js';
import { defineCollection } from '../../../functions/domain/records/defineCollection.js';
import { field } from '../../../functions/domain/records/fields.js';

const MAX_FIELD_DOCUMENTS = 100;

/** The assistant's state for each AssistedField. The text itself belongs to the field's feature. */
export const FIELD_DOCUMENTS = defineCollection({
  name: 'field_documents',
  syncStrategy: 'none',
  fields: {
    ...ASSISTANT_FIELDS,
    /** The user's answers to the drafting questions. */
    answers: field.list(5),
  },
});

/** Deletes the least recently used records past MAX_FIELD_DOCUMENTS. */
export function pruneFieldDocuments(store) {
  const staleRecords = sortByRecency(store.getRecords()).slice(MAX_FIELD_DOCUMENTS);
  if (staleRecords.length > 0) store.deleteRecords(staleRecords.map(({ id }) => id));
}
