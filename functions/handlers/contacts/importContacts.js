import { randomUUID } from 'node:crypto';
import { chunk, difference, union } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  CONTACTS,
  MAX_LIST_SIZE,
} from '../../domain/contacts/collections.js';
import { AppError } from '../../domain/errors.js';
import {
  buildCreateData,
  buildUpdateData,
  getCollectionReference,
  parseRecord,
} from '../../server/records.js';
import { addToList } from './addToList.js';
import { buildImportPlan } from './buildImportPlan.js';
import { getContactsReference, refreshConsentedCount } from './contactQueries.js';
import { getImportedContactId } from './loadMergeCandidates.js';
import { mergeSingleton } from './mergeSingleton.js';
import { buildOptOutData, getSuppressionReference, storeOptOut } from './suppressions.js';

const BATCH_SIZE = 250;
const BATCH_CONCURRENCY = 4;

function assignIds(context, profileId, { entries, candidates }) {
  const usedIds = new Set(candidates.map(({ id }) => id));
  return entries.map(({ original, contact }) => {
    if (original) return { id: original.id, original, contact };
    // An imported contact keeps its id when its address is edited.
    const id = getImportedContactId(context, profileId, contact);
    return { id: usedIds.has(id) ? randomUUID() : id, original, contact };
  });
}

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
function writeEntries(context, { profileId, entries, getSuppression }) {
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

/** A merge keeps the contact's stored phone, but the opt-out of the row's other phone still holds. */
async function storeUnmergedOptOuts(context, profileId, { file, entries }) {
  const listOptedOutPhones = (contacts) =>
    contacts
      .filter(({ phone, unsubscribed_sms }) => phone && unsubscribed_sms)
      .map(({ phone }) => phone);
  const phones = difference(
    listOptedOutPhones(file.contacts),
    listOptedOutPhones(entries.map(({ contact }) => contact)),
  );
  for (const address of new Set(phones)) {
    await storeOptOut(context, { profileId, channel: 'sms', address, source: 'import' });
  }
}

async function requireListCapacity(listReference, contactIds) {
  const listSize = union((await listReference.get()).get('contact_ids') ?? [], contactIds).length;
  if (listSize > MAX_LIST_SIZE)
    throw new AppError(
      'list_full',
      `The list would hold ${listSize} contacts; the limit is ${MAX_LIST_SIZE}`,
    );
}

/** Imports the file. Repeating the request, also after a failure, adds nobody twice. */
export async function importContacts(context, request) {
  const { firestore, clock } = context;
  const { input, uid: profileId } = request;
  const plan = await buildImportPlan(context, request);
  const entries = assignIds(context, profileId, plan);
  const contactIds = entries.map(({ id }) => id);
  const listReference =
    input.list && getCollectionReference(firestore, profileId, CONTACT_LISTS).doc(input.list.id);
  if (listReference) await requireListCapacity(listReference, contactIds);

  const changedEntries = entries.filter(({ original, contact }) => !isEqual(original, contact));
  const progress = {
    import_id: input.import_id,
    written_count: 0,
    total_count: changedEntries.length,
  };
  for (const batches of chunk(chunk(changedEntries, BATCH_SIZE), BATCH_CONCURRENCY)) {
    await Promise.all(
      batches.map((batch) =>
        writeEntries(context, { profileId, entries: batch, getSuppression: plan.getSuppression }),
      ),
    );
    progress.written_count += batches.flat().length;
    await mergeSingleton(context, profileId, CONTACT_SUMMARY, { import_progress: progress });
  }

  if (listReference) {
    await firestore.runTransaction(async (transaction) =>
      addToList(transaction, await transaction.get(listReference), {
        profileId,
        name: input.list.name,
        contactIds,
        now: clock.now(),
      }),
    );
  }
  await storeUnmergedOptOuts(context, profileId, plan);
  await refreshConsentedCount(context, profileId);
  return plan.counts;
}
