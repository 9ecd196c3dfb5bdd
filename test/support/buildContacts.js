import { CONTACTS } from '../../functions/domain/contacts/collections.js';

/** Returns a contact who consents to both channels. Indexes 100 apart share a fictional phone. */
export function buildContact(index, overrides) {
  return {
    ...CONTACTS.defaults,
    id: `contact-${index}`,
    name: `Renée Number${index}`,
    email: `person${index}@example.org`,
    phone: `+120255501${String(index % 100).padStart(2, '0')}`,
    email_consent: true,
    sms_consent: true,
    ...overrides,
  };
}

export function buildContacts(count) {
  return Array.from({ length: count }, (_, index) => buildContact(index));
}
