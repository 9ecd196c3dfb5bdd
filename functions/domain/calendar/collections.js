import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const EVENTS = defineCollection({
  name: 'events',
  fields: {
    scope: field.scope(),
    title: field.text(140),
    type: field.text(40, 'other'),
    starts_at: field.instant(),
    /** Exclusive. An all-day event runs from midnight to midnight in `time_zone`. */
    ends_at: field.instant(),
    is_all_day: field.boolean(),
    time_zone: field.text(64, 'UTC'),
    location: field.text(200),
    is_public: field.boolean(),
    series_id: field.id(),
    draft_id: field.id(),
    campaign_id: field.id(),
    plan_step_id: field.id(),
  },
});

export const collections = [EVENTS];
