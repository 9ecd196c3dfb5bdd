import { chunk, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { listAddresses } from '../../domain/contacts/channels.js';
import { CONTACTS } from '../../domain/contacts/collections.js';
import { queryRecords } from '../../server/records.js';
import { countDocuments, getContactsReference } from './contactQueries.js';
import { computeAddressHash } from './suppressions.js';

const MAX_IN_FILTER_SIZE = 30;
const QUERY_CONCURRENCY = 10;
/** With fewer contacts a row than this, one scan is cheaper than looking each row up. */
const MIN_CONTACTS_PER_ROW = 10;

/** A new contact's id derives from its address, so two simultaneous imports create it once. */
export function getImportedContactId(context, profileId, contact) {
  return computeAddressHash(context, profileId, listAddresses(contact)[0]);
}

async function queryMatchingContacts(context, profileId, rows) {
  const reference = getContactsReference(context, profileId);
  const queries = [
    ['email', rows.map(({ email }) => email)],
    ['phone', rows.map(({ phone }) => phone)],
    [FieldPath.documentId(), rows.map((row) => getImportedContactId(context, profileId, row))],
  ].flatMap(([field, values]) =>
    chunk(uniq(values).filter(Boolean), MAX_IN_FILTER_SIZE).map((batch) =>
      reference.where(field, 'in', batch),
    ),
  );
  const results = await pMap(queries, (query) => queryRecords(CONTACTS, query), {
    concurrency: QUERY_CONCURRENCY,
  });
  return sortBy(
    uniqBy(results.flat(), ({ id }) => id),
    ['id'],
  );
}

/**
 * Resolves to the profile's `contactCount`, and to `candidates`: at least every contact that has an
 * address of one of `rows`, or the id that it would get.
 */
export async function loadMergeCandidates(context, profileId, rows) {
  const query = getContactsReference(context, profileId).where('is_deleted', '==', false);
  const contactCount = await countDocuments(query);
  const candidates =
    contactCount >= rows.length * MIN_CONTACTS_PER_ROW
      ? await queryMatchingContacts(context, profileId, rows)
      : await queryRecords(CONTACTS, query);
  return { contactCount, candidates };
}
