import { union } from 'es-toolkit/array';
import { CONTACT_LISTS, MAX_LIST_SIZE } from '../../domain/contacts/collections.js';
import { buildCreateData, buildUpdateData, parseRecord } from '../../server/records.js';

/** Adds as many `contactIds` as fit to the list in `snapshot`, which it creates as `name` if absent. */
export function addToList(transaction, snapshot, { profileId, name, contactIds, now }) {
  const list = parseRecord(CONTACT_LISTS, snapshot);
  const changes = {
    contact_ids: union(list?.contact_ids ?? [], contactIds).slice(0, MAX_LIST_SIZE),
  };
  if (list) transaction.update(snapshot.ref, buildUpdateData(now, changes));
  else
    transaction.set(
      snapshot.ref,
      buildCreateData(CONTACT_LISTS, { id: snapshot.id, profileId, now }, { ...changes, name }),
    );
}
