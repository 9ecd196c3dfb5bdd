/** The contact fields that belong to each sending channel. */
export const CHANNEL_FIELDS = {
  email: {
    address: 'email',
    consent: 'email_consent',
    consentRecord: 'email_consent_record',
    optOut: 'unsubscribed_email',
  },
  sms: {
    address: 'phone',
    consent: 'sms_consent',
    consentRecord: 'sms_consent_record',
    optOut: 'unsubscribed_sms',
  },
};

export const SEND_CHANNELS = Object.keys(CHANNEL_FIELDS);

export function listAddresses(contact) {
  return [contact.email, contact.phone].filter(Boolean);
}

export function hasUndeliverableEmail(contact) {
  return contact.email !== null && contact.email === contact.undeliverable_email;
}
