import { chunk, uniq } from 'es-toolkit/array';
import { buildAudience } from '../../domain/campaigns/audience.js';
import { CONTACT_LISTS, CONTACTS } from '../../domain/contacts/collections.js';
import { idSchema } from '../../server/callable.js';
import { parseRecord, readRecord } from '../../server/records.js';
import { getContactsReference } from '../contacts/contactQueries.js';
import { loadSuppressions } from '../contacts/suppressions.js';

const READ_BATCH_SIZE = 1000;

// The owner writes these ids, and the rules cannot check that each one names a single document.
const isValidId = (id) => idSchema.safeParse(id).success;

async function readContacts(context, profileId, contactIds) {
  const reference = getContactsReference(context, profileId);
  const contacts = [];
  for (const ids of chunk(uniq(contactIds).filter(isValidId), READ_BATCH_SIZE)) {
    const snapshots = await context.firestore.getAll(...ids.map((id) => reference.doc(id)));
    contacts.push(...snapshots.map((snapshot) => parseRecord(CONTACTS, snapshot)).filter(Boolean));
  }
  return contacts;
}

/** Resolves to `{ list, recipients, exclusionCounts }`. `list` is null when it does not exist. */
export async function loadAudience(context, profile, campaign) {
  const list = isValidId(campaign.list_id)
    ? await readRecord(context.firestore, profile.id, CONTACT_LISTS, campaign.list_id)
    : null;
  const [contacts, getSuppression] = await Promise.all([
    readContacts(context, profile.id, list?.contact_ids ?? []),
    loadSuppressions(context, profile.id),
  ]);
  return { list, ...buildAudience({ contacts, campaign, role: profile.role, getSuppression }) };
}
