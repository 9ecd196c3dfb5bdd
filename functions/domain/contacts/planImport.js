import { CHANNEL_FIELDS, listAddresses, SEND_CHANNELS } from './channels.js';
import { CONTACTS } from './collections.js';
import { buildConsentChanges, isConsentWithdrawn } from './consent.js';
import { mergeTags } from './contactText.js';

/** Returns the consent and opt-out changes that `row` makes to one channel of `contact`. */
function mergeChannel(
  contact,
  row,
  channel,
  { isOptedOut, hasStatedConsent, consentWording, now },
) {
  const { address, consent, consentRecord, optOut } = CHANNEL_FIELDS[channel];
  if (!contact[address]) return {};
  // What the row says of another address says nothing of the stored one.
  const isOtherAddress = row[address] !== null && row[address] !== contact[address];
  const hasOptedOut =
    contact[optOut] || (row[optOut] && !isOtherAddress) || isOptedOut(contact[address]);
  const changes = { [optOut]: hasOptedOut };
  if (row[address] !== contact[address] || contact[consent] || isConsentWithdrawn(contact, channel))
    return changes;
  if (isConsentWithdrawn(row, channel)) return { ...changes, [consentRecord]: row[consentRecord] };
  if (!hasStatedConsent(row, channel)) return changes;
  if (row[consentRecord])
    return { ...changes, [consent]: true, [consentRecord]: row[consentRecord] };
  if (hasOptedOut) return changes;
  return {
    ...changes,
    ...buildConsentChanges(contact, { channel, source: 'import', wording: consentWording, now }),
  };
}

function getNewContactScopes(row, { scope, isOfficeOnly }) {
  if (listAddresses(row).some(isOfficeOnly)) return ['official'];
  return row.scopes ?? [scope];
}

/**
 * Merges `rows` into `existingContacts` by email, then by phone. A merge fills blanks and adds tags,
 * consent and opt-outs. It never clears an opt-out, restores withdrawn consent or changes a scope.
 *
 * @param options `{ scope, now, consentWording, hasStatedConsent(row, channel),
 *   isOptedOut(address), isOfficeOnly(address) }`
 * @returns One `{ original, contact }` a distinct person; `original` is null for a new contact.
 */
export function planImport(rows, existingContacts, options) {
  const entriesByAddress = new Map();
  const touchedEntries = new Set();

  function indexEntry(entry) {
    for (const address of listAddresses(entry.contact)) {
      if (!entriesByAddress.has(address)) entriesByAddress.set(address, entry);
    }
  }

  function findEntry({ email, phone }) {
    if (entriesByAddress.has(email)) return entriesByAddress.get(email);
    const entry = entriesByAddress.get(phone);
    // Members of a household share a phone, so two different emails are two people.
    return email && entry?.contact.email ? undefined : entry;
  }

  existingContacts.forEach((contact) => indexEntry({ original: contact, contact }));
  for (const row of rows) {
    const entry = findEntry(row) ?? {
      original: null,
      contact: { ...CONTACTS.defaults, scopes: getNewContactScopes(row, options) },
    };
    const contact = {
      ...entry.contact,
      name: entry.contact.name || row.name,
      email: entry.contact.email ?? row.email,
      phone: entry.contact.phone ?? row.phone,
      tags: mergeTags(entry.contact.tags, row.tags),
    };
    for (const channel of SEND_CHANNELS)
      Object.assign(contact, mergeChannel(contact, row, channel, options));
    entry.contact = contact;
    indexEntry(entry);
    touchedEntries.add(entry);
  }
  return [...touchedEntries];
}
