import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { CONTACTS } from '../../domain/contacts/collections.js';
import { AppError } from '../../domain/errors.js';
import { buildCreateData, buildUpdateData, parseRecord } from '../../server/records.js';
import { getContactsReference } from './contactQueries.js';
import { buildOptOutData, getSuppressionReference } from './suppressions.js';

/** Returns `[address, data]` for each suppression that the entry adds. */
function listSuppressionChanges({ original, contact }, getSuppression, now) {
  return Object.values(CHANNEL_FIELDS).flatMap(({ address, optOut }) => {
    if (!contact[address]) return [];
    const data = {
      ...(contact[optOut] &&
        !getSuppression(contact[address])?.opt_out_source &&
        buildOptOutData('import', now)),
      ...(!original?.[address] && !contact.scopes.includes('campaign') && { is_office_only: true }),
    };
    return Object.keys(data).length > 0 ? [[contact[address], data]] : [];
  });
}

/** Fails when a contact changed after the plan read it, so a deletion or a withdrawal is never undone. */
export function writeImportEntries(context, { profileId, entries, getSuppression }) {
  const contactsReference = getContactsReference(context, profileId);
  const originals = entries.map(({ original }) => original).filter(Boolean);
  return context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.now();
    const snapshots =
      originals.length > 0
        ? await transaction.getAll(...originals.map(({ id }) => contactsReference.doc(id)))
        : [];
    if (
      !isEqual(
        snapshots.map((snapshot) => parseRecord(CONTACTS, snapshot)),
        originals,
      )
    ) {
      throw new AppError('import_interrupted', 'A contact changed during the import');
    }
    for (const entry of entries) {
      const { id, original, contact } = entry;
      if (original) {
        const changes = pickBy(contact, (value, name) => !isEqual(value, original[name]));
        transaction.update(contactsReference.doc(id), buildUpdateData(now, changes));
      } else {
        transaction.set(
          contactsReference.doc(id),
          buildCreateData(CONTACTS, { id, profileId, now }, contact),
        );
      }
      for (const [address, data] of listSuppressionChanges(entry, getSuppression, now)) {
        transaction.set(getSuppressionReference(context, profileId, address), data, {
          merge: true,
        });
      }
    }
  });
}
