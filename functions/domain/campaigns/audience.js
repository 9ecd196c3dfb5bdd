import { CHANNEL_FIELDS, hasUndeliverableEmail } from '../contacts/channels.js';
import { getConsentStatus } from '../contacts/consent.js';
import { ROLE_TABLE } from '../roles/roleTable.js';

export const EXCLUSION_REASONS = [
  'unsubscribed',
  'no_consent',
  'no_address',
  'undeliverable',
  'other_scope',
  'duplicate',
];

/** Whether a message in `scope` speaks for an office that `role` no longer holds. */
export function hasOfficeEnded(scope, role) {
  return scope === 'official' && !ROLE_TABLE[role].scopes.includes(scope);
}

function isInScope({ contact, scope, role, suppression }) {
  if (scope === 'campaign') return contact.scopes.includes(scope) && !suppression?.is_office_only;
  // An official who runs no campaign may still write to the supporters of an earlier one.
  return contact.scopes.includes(scope) || !ROLE_TABLE[role].scopes.includes('campaign');
}

/**
 * Returns why `contact` must not receive `campaign`, or null. The confirmation and each delivery's
 * claim both ask here.
 *
 * @param suppression The server's record of the contact's address, if any.
 */
export function findExclusionReason({ contact, campaign, role, suppression }) {
  const status = suppression?.opt_out_source
    ? 'unsubscribed'
    : getConsentStatus(contact, campaign.channel);
  if (status !== 'consented') return status;
  if (campaign.channel === 'email' && hasUndeliverableEmail(contact)) return 'undeliverable';
  return isInScope({ contact, scope: campaign.scope, role, suppression }) ? null : 'other_scope';
}

/** Splits `contacts` into `recipients`, one for each distinct address, and `exclusionCounts`. */
export function buildAudience({ contacts, campaign, role, getSuppression = () => undefined }) {
  const { address: addressField, optOut } = CHANNEL_FIELDS[campaign.channel];
  const optedOutAddresses = new Set(
    contacts.filter((contact) => contact[optOut]).map((contact) => contact[addressField]),
  );
  const recipientsByAddress = new Map();
  const exclusionCounts = Object.fromEntries(EXCLUSION_REASONS.map((reason) => [reason, 0]));

  function findReason(contact, address) {
    if (!address) return 'no_address';
    if (optedOutAddresses.has(address)) return 'unsubscribed';
    const reason = findExclusionReason({
      contact,
      campaign,
      role,
      suppression: getSuppression(address),
    });
    return reason ?? (recipientsByAddress.has(address) ? 'duplicate' : null);
  }

  for (const contact of contacts) {
    const reason = findReason(contact, contact[addressField]);
    if (reason) exclusionCounts[reason] += 1;
    else recipientsByAddress.set(contact[addressField], contact);
  }
  return { recipients: [...recipientsByAddress.values()], exclusionCounts };
}
