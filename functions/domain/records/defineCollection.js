import { mapValues, pick } from 'es-toolkit/object';

/** The id of the only record in a collection that holds one record a profile. */
export const SINGLETON_ID = 'main';

/**
 * Declares a collection under profiles/{uid}. See docs/architecture.md, "Collections".
 *
 * @param name Firestore collection id and device storage namespace.
 * @param fields The fields that the owner writes, declared with `field`.
 * @param serverFields Default values of the fields that only the server writes.
 * @param syncStrategy 'fields', 'revision', 'merge', or 'none' for records that stay on the device.
 * @param isServerCreated The owner may update records but not create them.
 * @param writeCondition An additional firestore.rules expression over `before` and `after`.
 * @param isPulled False for records that are read one by one when needed.
 * @param listOverriddenFields For 'fields': `(local, server)` returns the fields in which a pull
 *   beats a pending edit.
 * @param getCopyChanges For 'revision': returns the changes that mark a conflict's loser.
 */
export function defineCollection({ name, fields, serverFields = {}, ...options }) {
  return {
    name,
    fields,
    serverFields,
    syncStrategy: 'fields',
    fieldNames: Object.keys(fields),
    defaults: { ...mapValues(fields, ({ defaultValue }) => defaultValue), ...serverFields },
    ...options,
  };
}

/** Fills the fields that stored `data` lacks, so records written by older releases open whole. */
export function applyDefaults(collection, data) {
  return data.is_deleted ? data : { ...collection.defaults, ...data };
}

export function pickOwnerFields(collection, record) {
  return pick(record, collection.fieldNames);
}

/** Returns the fields that every record has, for a record created at `now`. */
export function createRecordMetadata({ id, profileId, now }) {
  const instant = now.toISOString();
  return { id, profile_id: profileId, created_at: instant, updated_at: instant, is_deleted: false };
}

/** A deleted record keeps no content. */
export function createTombstone({ id, profileId, now }) {
  return { id, profile_id: profileId, updated_at: now.toISOString(), is_deleted: true };
}
