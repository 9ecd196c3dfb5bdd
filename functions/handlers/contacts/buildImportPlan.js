import { CHANNEL_FIELDS } from '../../domain/contacts/channels.js';
import { CONTACTS, MAX_CONTACT_COUNT } from '../../domain/contacts/collections.js';
import { planImport } from '../../domain/contacts/planImport.js';
import { AppError } from '../../domain/errors.js';
import { resolveScope } from '../../domain/roles/roleTable.js';
import { queryRecords } from '../../server/records.js';
import { getContactsReference } from './contactQueries.js';
import { loadSuppressions } from './suppressions.js';

/** Parses the request's file and merges it, in memory, into the profile's contacts. */
export async function buildImportPlan(context, { input, profile }) {
  const { parseContactFile } = await import('../../parsers/parseContactFile.js');
  const file = await parseContactFile({
    bytes: Buffer.from(input.data, 'base64'),
    fileName: input.file_name,
    defaultCountry: profile.country,
    sheetName: input.sheet_name,
    columnRoles: input.column_roles,
  });
  const [existingContacts, getSuppression] = await Promise.all([
    queryRecords(
      CONTACTS,
      getContactsReference(context, profile.id).where('is_deleted', '==', false),
    ),
    loadSuppressions(context, profile.id),
  ]);
  const roles = new Set(file.columns.map(({ role }) => role));
  const { consent_channels: consentChannels = [], consent_wording: consentWording = '' } = input;

  const entries = planImport(file.contacts, existingContacts, {
    scope: resolveScope(profile.role, input.scope),
    now: context.clock.now(),
    consentWording,
    // Where the file has a consent column, the user's statement covers only the rows that say yes.
    hasStatedConsent: (row, channel) =>
      consentChannels.includes(channel) &&
      (row[CHANNEL_FIELDS[channel].consent] || !roles.has(`${channel}_consent`)),
    isOptedOut: (address) => Boolean(getSuppression(address)?.opt_out_source),
    isOfficeOnly: (address) => Boolean(getSuppression(address)?.is_office_only),
  });
  const newCount = entries.filter(({ original }) => original === null).length;
  if (newCount > 0 && existingContacts.length + newCount > MAX_CONTACT_COUNT) {
    const message = `${existingContacts.length} contacts and ${newCount} new ones exceed ${MAX_CONTACT_COUNT}`;
    throw new AppError('contact_limit_reached', message);
  }
  const counts = {
    new_count: newCount,
    merged_count: file.contacts.length - newCount,
    rejected_count: file.rejectedRows.length,
    incomplete_count: file.incompleteRows.length,
    opted_out_count: entries.filter(
      ({ contact }) => contact.unsubscribed_email || contact.unsubscribed_sms,
    ).length,
  };
  return { file, entries, counts, existingContacts, getSuppression };
}
