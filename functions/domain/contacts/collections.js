import { defineCollection } from '../records/defineCollection.js';
import { field, SCOPES } from '../records/fields.js';
import { CHANNEL_FIELDS, SEND_CHANNELS } from './channels.js';
import { listOverriddenContactFields, WITHDRAWN_SOURCE } from './consent.js';

export const MAX_CONTACT_COUNT = 50000;
export const MAX_LIST_SIZE = 25000;
export const MAX_CONTACT_NAME_LENGTH = 200;
export const MAX_LIST_NAME_LENGTH = 80;
export const MAX_TAG_COUNT = 50;
export const MAX_TAG_LENGTH = 60;
export const MAX_CONTACT_FILE_BYTES = 7_000_000;
export const MAX_UNPACKED_FILE_BYTES = 100_000_000;

function renderConsentConditions({ consent, consentRecord, optOut }) {
  const getRecord = (version) => `${version}.get('${consentRecord}', null)`;
  return [
    `(!before.get('${optOut}', false) || after.get('${optOut}', false))`,
    `(!after.get('${consent}', false) || ${getRecord('before')} == null` +
      ` || ${getRecord('before')}.get('source', '') != '${WITHDRAWN_SOURCE}'` +
      ` || ${getRecord('after')}.get('replaces', '') == ${getRecord('before')}.at)`,
  ];
}

// The owner cannot clear an opt-out, overwrite an unseen withdrawal or add the campaign scope.
const CONTACT_CONDITIONS = [
  ...Object.values(CHANNEL_FIELDS).flatMap(renderConsentConditions),
  "('campaign' in before.get('scopes', ['campaign']) || !('campaign' in after.get('scopes', ['campaign'])))",
];

export const CONTACTS = defineCollection({
  name: 'contacts',
  writeCondition: `after.get('is_deleted', false) || (${CONTACT_CONDITIONS.join(' && ')})`,
  listOverriddenFields: listOverriddenContactFields,
  fields: {
    name: field.text(MAX_CONTACT_NAME_LENGTH),
    /** Lower case. */
    email: field.text(254, null),
    /** E.164. */
    phone: field.text(16, null),
    tags: field.set(MAX_TAG_COUNT),
    scopes: field.list(SCOPES.length, ['campaign']),
    email_consent: field.boolean(),
    sms_consent: field.boolean(),
    /** See consent.js. */
    email_consent_record: field.map(4, null),
    sms_consent_record: field.map(4, null),
    unsubscribed_email: field.boolean(),
    unsubscribed_sms: field.boolean(),
    /** The address that a mail server reported as unknown. It counts while it equals `email`. */
    undeliverable_email: field.text(254, null),
  },
});

export const CONTACT_LISTS = defineCollection({
  name: 'contact_lists',
  fields: { name: field.text(MAX_LIST_NAME_LENGTH), contact_ids: field.set(MAX_LIST_SIZE) },
});

/**
 * Asks the server to store a suppression. Each request is its own outbox entry, so a later edit or
 * deletion of the contact cannot replace it.
 */
export const SUPPRESSION_REQUESTS = defineCollection({
  name: 'suppression_requests',
  writeCondition: "!after.get('is_deleted', false)",
  fields: {
    reason: field.oneOf(['opt_out', 'office_only']),
    channel: field.oneOf(SEND_CHANNELS),
    address: field.text(254),
  },
});

/** One record a profile, with SINGLETON_ID. It lets Home show the count without any contact row. */
export const CONTACT_SUMMARY = defineCollection({
  name: 'contact_summary',
  fields: {
    consented_count: field.integer(0, Number.MAX_SAFE_INTEGER),
    /** `sign_up_count` when the owner last opened Home's announcement. */
    seen_sign_up_count: field.integer(0, Number.MAX_SAFE_INTEGER),
  },
  serverFields: {
    /** `{ import_id, written_count, total_count }` of the latest import. */
    import_progress: null,
    /** How many contacts the public page has created. */
    sign_up_count: 0,
  },
});

export const collections = [CONTACTS, CONTACT_LISTS, SUPPRESSION_REQUESTS, CONTACT_SUMMARY];
