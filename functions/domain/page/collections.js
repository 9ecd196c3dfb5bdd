import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const MAX_PRIORITIES_LENGTH = 2000;
export const MAX_POSITION_COUNT = 100;
export const MAX_ACTION_COUNT = 500;
export const PAGE_LAYOUTS = ['banner', 'civic', 'editorial'];
export const PAGE_LOCALES = ['en-US', 'en-GB', 'es'];
export const PAGE_SECTIONS = ['priorities', 'bio', 'positions', 'actions', 'events', 'contacts'];
export const COMMITMENT_STATUSES = ['planned', 'in_progress', 'delivered', 'not_achieved'];

/** One record a profile, with SINGLETON_ID. A null `scope` or `locale` follows the profile. */
export const PUBLIC_PAGE = defineCollection({
  name: 'public_page',
  syncStrategy: 'merge',
  fields: {
    scope: field.oneOf(['campaign', 'official'], null),
    locale: field.oneOf(PAGE_LOCALES, null),
    layout: field.oneOf(PAGE_LAYOUTS),
    /** An asset id. */
    photo_path: field.id(),
    headline: field.text(140),
    bio: field.text(5000),
    priorities: field.text(MAX_PRIORITIES_LENGTH),
    /** { id, title, text, status?, action_ids? }; `status` makes it a commitment. */
    positions: field.items(MAX_POSITION_COUNT),
    /** { id, title, date, text, event_id? } */
    actions: field.items(MAX_ACTION_COUNT),
    /** { id, type, value } */
    contacts: field.items(20),
    donation_url: field.text(500),
    disclaimer: field.text(600),
    section_order: field.list(PAGE_SECTIONS.length, PAGE_SECTIONS),
    hidden_sections: field.list(PAGE_SECTIONS.length),
    is_progress_shown: field.boolean(),
    is_sign_up_enabled: field.boolean(true),
    is_message_enabled: field.boolean(true),
    /** Text that lost a merge: { id, field, item_id, item_field, text }. */
    conflicts: field.items(2000),
  },
  serverFields: {
    status: 'draft',
    published_at: null,
    published_url: null,
    /** Changes whenever the published snapshot does. */
    published_version_id: null,
    published_event_ids: [],
    is_taken_down: false,
  },
});

export const collections = [PUBLIC_PAGE];
