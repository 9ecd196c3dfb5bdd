import { defineCollection } from '../records/defineCollection.js';
import { field, SCOPES } from '../records/fields.js';

export const MAX_CONTACT_COUNT = 50000;
export const MAX_LIST_SIZE = 25000;

export const CONTACTS = defineCollection({
  name: 'contacts',
  fields: {
    name: field.text(200),
    /** Lower case. */
    email: field.text(254, null),
    /** E.164. */
    phone: field.text(16, null),
    tags: field.list(50),
    scopes: field.list(SCOPES.length, ['campaign']),
    email_consent: field.boolean(),
    sms_consent: field.boolean(),
    /** { at, source, wording } */
    email_consent_record: field.map(3, null),
    sms_consent_record: field.map(3, null),
    unsubscribed_email: field.boolean(),
    unsubscribed_sms: field.boolean(),
  },
});

export const CONTACT_LISTS = defineCollection({
  name: 'contact_lists',
  fields: { name: field.text(80), contact_ids: field.set(MAX_LIST_SIZE) },
});

export const collections = [CONTACTS, CONTACT_LISTS];
