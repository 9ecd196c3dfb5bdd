// A consent record is `{ at, source, wording, replaces? }`. `replaces` is the `at` of the record
// that the device saw, which lets a withdrawal win over a grant made without knowledge of it.

import { CHANNEL_FIELDS, SEND_CHANNELS } from './channels.js';

export const MANUAL_CONSENT_SOURCES = ['in_person', 'paper_form', 'online_form', 'message'];
export const WITHDRAWN_SOURCE = 'withdrawn';

/** Returns 'no_address', 'unsubscribed', 'no_consent' or 'consented'. */
export function getConsentStatus(contact, channel) {
  const { address, consent, optOut } = CHANNEL_FIELDS[channel];
  if (!contact[address]) return 'no_address';
  if (contact[optOut]) return 'unsubscribed';
  return contact[consent] ? 'consented' : 'no_consent';
}

export function hasAnyConsent(contact) {
  return SEND_CHANNELS.some((channel) => getConsentStatus(contact, channel) === 'consented');
}

export function isConsentWithdrawn(contact, channel) {
  return contact[CHANNEL_FIELDS[channel].consentRecord]?.source === WITHDRAWN_SOURCE;
}

/** Returns the changes that grant consent from `source`, or withdraw it for WITHDRAWN_SOURCE. */
export function buildConsentChanges(contact, { channel, source, wording = '', now }) {
  const { consent, consentRecord } = CHANNEL_FIELDS[channel];
  const replaces = contact[consentRecord]?.at ?? null;
  return {
    [consent]: source !== WITHDRAWN_SOURCE,
    [consentRecord]: { at: now.toISOString(), source, wording, replaces },
  };
}

/** Returns the changes of a grant made for many contacts. It overrules no opt-out or withdrawal. */
export function buildBulkConsentChanges(contact, { channels, source, now }) {
  const isUndecided = (channel) =>
    getConsentStatus(contact, channel) === 'no_consent' && !isConsentWithdrawn(contact, channel);
  const changes = channels
    .filter(isUndecided)
    .map((channel) => buildConsentChanges(contact, { channel, source, now }));
  return Object.assign({}, ...changes);
}

/** Returns the fields in which `server` wins over the unpushed edits of `local`. */
export function listOverriddenContactFields(local, server) {
  return SEND_CHANNELS.flatMap((channel) => {
    const { consent, consentRecord, optOut } = CHANNEL_FIELDS[channel];
    const isUnseenWithdrawal =
      isConsentWithdrawn(server, channel) &&
      local[consentRecord]?.replaces !== server[consentRecord].at;
    return [
      ...(server[optOut] ? [optOut] : []),
      ...(isUnseenWithdrawal ? [consent, consentRecord] : []),
    ];
  });
}
