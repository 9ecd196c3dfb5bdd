import { buildAudience } from '../../domain/campaigns/audience.js';
import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { CONTACT_LISTS } from '../../domain/contacts/collections.js';
import { readRecord } from '../../server/records.js';
import { isValidId, readContacts } from '../contacts/contactQueries.js';
import { loadSuppressions } from '../contacts/suppressions.js';

/** Resolves to `{ list, recipients, exclusionCounts }`. `list` is null when it does not exist. */
export async function loadAudience(context, profile, campaign) {
  const list = isValidId(campaign.list_id)
    ? await readRecord(context.firestore, profile.id, CONTACT_LISTS, campaign.list_id)
    : null;
  const contacts = await readContacts(context, profile.id, list?.contact_ids ?? []);
  const addresses = contacts.flatMap(
    (contact) => contact[CHANNEL_FIELDS[campaign.channel].address] ?? [],
  );
  const getSuppression = await loadSuppressions(context, profile.id, addresses);
  return { list, ...buildAudience({ contacts, campaign, role: profile.role, getSuppression }) };
}
