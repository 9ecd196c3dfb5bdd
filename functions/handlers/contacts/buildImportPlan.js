import { listAddresses } from '../../domain/contacts/channels.js';
import { MAX_CONTACT_COUNT } from '../../domain/contacts/collections.js';
import { isCoveredByStatement } from '../../domain/contacts/columnRoles.js';
import { hasAnyConsent } from '../../domain/contacts/consent.js';
import { planImport } from '../../domain/contacts/planImport.js';
import { CONSENT_FILTERS } from '../../domain/contacts/searchContacts.js';
import { AppError } from '../../domain/errors.js';
import { resolveScope } from '../../domain/roles/roleTable.js';
import { loadMergeCandidates } from './loadMergeCandidates.js';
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
  const { contactCount, candidates } = await loadMergeCandidates(
    context,
    profile.id,
    file.contacts,
  );
  const addresses = [...file.contacts, ...candidates].flatMap(listAddresses);
  const getSuppression = await loadSuppressions(context, profile.id, addresses);
  const { consent_channels: consentChannels = [], consent_wording: consentWording = '' } = input;

  const entries = planImport(file.contacts, candidates, {
    scope: resolveScope(profile.role, input.scope),
    now: context.clock.now(),
    consentWording,
    hasStatedConsent: (row, channel) =>
      consentChannels.includes(channel) && isCoveredByStatement(row, file.columns, channel),
    isOptedOut: (address) => Boolean(getSuppression(address)?.opt_out_source),
    isOfficeOnly: (address) => Boolean(getSuppression(address)?.is_office_only),
  });
  const newCount = entries.filter(({ original }) => original === null).length;
  if (newCount > 0 && contactCount + newCount > MAX_CONTACT_COUNT) {
    const message = `${contactCount} contacts and ${newCount} new ones exceed ${MAX_CONTACT_COUNT}`;
    throw new AppError('contact_limit_reached', message);
  }
  const countContacts = (isMatch) => entries.filter(({ contact }) => isMatch(contact)).length;
  const counts = {
    new_count: newCount,
    merged_count: file.contacts.length - newCount,
    rejected_count: file.rejectedRows.length,
    incomplete_count: file.incompleteRows.length,
    consented_count: countContacts(hasAnyConsent),
    no_consent_count: countContacts(CONSENT_FILTERS.none),
    opted_out_count: countContacts(CONSENT_FILTERS.unsubscribed),
  };
  return { file, entries, counts, candidates, getSuppression };
}
