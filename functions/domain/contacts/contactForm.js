import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { normalizeEmail } from '../email.js';
import { CHANNEL_FIELDS, SEND_CHANNELS } from './channels.js';
import { buildConsentChanges, WITHDRAWN_SOURCE } from './consent.js';
import { normalizeName, parseTags } from './contactText.js';
import { normalizePhone } from './phone.js';

export function parseAddresses({ email, phone }, country) {
  return { email: normalizeEmail(email) || null, phone: normalizePhone(phone, country) };
}

/** Returns the fields in which the form's `values` differ from `contact`, as the form opened with it. */
export function buildContactChanges(contact, values, { country, now }) {
  const details = {
    name: normalizeName(values.name),
    tags: parseTags(values.tags),
    ...parseAddresses(values, country),
  };
  const consentChanges = SEND_CHANNELS.map((channel) => {
    const { address, consent } = CHANNEL_FIELDS[channel];
    const hasConsent = values[consent] && details[address] !== null;
    const source = hasConsent ? values.consent_source : WITHDRAWN_SOURCE;
    return hasConsent === contact[consent]
      ? {}
      : buildConsentChanges(contact, { channel, source, now });
  });
  return Object.assign(
    pickBy(details, (value, name) => !isEqual(value, contact[name])),
    ...consentChanges,
  );
}
