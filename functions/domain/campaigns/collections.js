import { SEND_CHANNELS } from '../contacts/channels.js';
import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const MAX_SUBJECT_LENGTH = 150;
export const MAX_CAMPAIGN_BODY_LENGTH = 50000;
export const MAX_FIRST_NAME_LENGTH = 30;
export const MAX_POSTAL_ADDRESS_LENGTH = 200;

const CAMPAIGN_FIELDS = {
  scope: field.scope(),
  channel: field.oneOf(SEND_CHANNELS),
  list_id: field.id(),
  subject: field.text(MAX_SUBJECT_LENGTH),
  body: field.text(MAX_CAMPAIGN_BODY_LENGTH),
  /** Fills the first-name field for a contact without a name. */
  name_fallback: field.text(MAX_FIRST_NAME_LENGTH, 'friend'),
};

export const CAMPAIGNS = defineCollection({
  name: 'campaigns',
  writeCondition: "after.get('is_deleted', false) || before.get('status', 'draft') == 'draft'",
  listOverriddenFields: (local, server) =>
    server.status === 'draft' ? [] : Object.keys(CAMPAIGN_FIELDS),
  fields: CAMPAIGN_FIELDS,
  serverFields: {
    /** 'draft', 'scheduled', 'sending', 'sent' or 'failed'. */
    status: 'draft',
    scheduled_at: null,
    finished_at: null,
    /** Set while a sending campaign waits for a retry or for the SMS hours. */
    resumes_at: null,
    /** Why the server made it a draft again: 'overdue', 'daily_limit' or 'no_recipients'. */
    hold_reason: null,
    is_stopped: false,
    /** Rises with each send, schedule and resend, which makes a repeated request detectable. */
    run_number: 0,
    recipient_count: 0,
    sent_count: 0,
    failed_count: 0,
    unconfirmed_count: 0,
    skipped_count: 0,
    stopped_count: 0,
    /** `{ at, message_hash }` of the latest test send. */
    last_test: null,
  },
});

/** One record a profile, with SINGLETON_ID. Each scope has its own postal address. */
export const SENDER_SETTINGS = defineCollection({
  name: 'sender_settings',
  fields: {
    campaign_postal_address: field.text(MAX_POSTAL_ADDRESS_LENGTH),
    official_postal_address: field.text(MAX_POSTAL_ADDRESS_LENGTH),
  },
  /** The owner's confirmed number, in E.164. */
  serverFields: { test_phone: null },
});

export const getPostalAddressField = (scope) => `${scope}_postal_address`;

export const getDailyLimit = (profile, channel) => profile[`daily_${channel}_limit`];

export const collections = [CAMPAIGNS, SENDER_SETTINGS];
