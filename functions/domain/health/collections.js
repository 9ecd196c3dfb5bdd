import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

/** One record a day. Its id is the calendar date in the profile's time zone. */
export const HEALTH_SNAPSHOTS = defineCollection({
  name: 'health_snapshots',
  fields: {
    /** { message, presence, audience, content, calendar, awareness } */
    scores: field.map(6),
    total: field.integer(0, 100),
    computed_at: field.instant(),
  },
});

export const collections = [HEALTH_SNAPSHOTS];
