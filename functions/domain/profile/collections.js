import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';
import { MONTHLY_CREDIT_LIMIT } from './credits.js';

export const ROLES = ['candidate', 'official', 'both'];
export const MAX_TOPIC_COUNT = 10;
export const MAX_TOPIC_LENGTH = 40;

/** The document profiles/{uid} itself. Its record id is the uid. */
export const PROFILE = defineCollection({
  name: 'profile',
  isServerCreated: true,
  fields: {
    display_name: field.text(80),
    office: field.text(120),
    region: field.text(120),
    country: field.text(2, 'US'),
    language: field.text(35, 'en'),
    time_zone: field.text(64, 'UTC'),
    election_date: field.date(),
    term_start_date: field.date(),
    term_end_date: field.date(),
    topics: field.list(MAX_TOPIC_COUNT),
    tone_formal: field.integer(0, 100, 50),
    tone_combative: field.integer(0, 100, 30),
    name_aliases: field.list(20),
    assistant_consent_at: field.instant(),
  },
  serverFields: {
    user_id: null,
    role: 'candidate',
    slug: null,
    is_sandbox: false,
    ai_credits_used: 0,
    ai_credits_by_type: {},
    ai_credits_limit: MONTHLY_CREDIT_LIMIT,
    credits_reset_at: null,
    daily_email_limit: 5000,
    daily_sms_limit: 1000,
    sms_sender_number: null,
    next_tip_at: null,
  },
});
