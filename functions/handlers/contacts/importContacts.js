import { randomUUID } from 'node:crypto';
import { chunk, difference, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  MAX_LIST_SIZE,
} from '../../domain/contacts/collections.js';
import { AppError } from '../../domain/errors.js';
import { getCollectionReference } from '../../server/records.js';
import { addToList } from './addToList.js';
import { buildImportPlan } from './buildImportPlan.js';
import { refreshConsentedCount } from './contactQueries.js';
import { getImportedContactId } from './loadMergeCandidates.js';
import { mergeSingleton } from './mergeSingleton.js';
import { storeOptOut } from './suppressions.js';
import { writeImportEntries } from './writeImportEntries.js';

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
        writeImportEntries(context, {
          profileId,
          entries: batch,
          getSuppression: plan.getSuppression,
        }),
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
