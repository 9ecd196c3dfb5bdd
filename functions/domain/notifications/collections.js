import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

/** Each type's channels until the user changes them. */
export const DEFAULT_PREFERENCES = {
  mention: { push: true, email: true },
  inbox_message: { push: true, email: true },
  campaign_result: { push: true, email: true },
  event_reminder: { push: true, email: false },
  health_tip: { push: true, email: false },
};
export const NOTIFICATION_TYPES = Object.keys(DEFAULT_PREFERENCES);

/** A record's id is its `type`. */
export const NOTIFICATION_PREFS = defineCollection({
  name: 'notification_prefs',
  fields: { type: field.oneOf(NOTIFICATION_TYPES), push: field.boolean(), email: field.boolean() },
});

export const NOTIFICATIONS = defineCollection({
  name: 'notifications',
  isServerCreated: true,
  fields: {},
  serverFields: { type: null, title: '', body: '', link: null },
});

/** Returns `{ push, email }` for `type`, given its stored record or null. */
export function getPreference(type, record) {
  const { push, email } = record ?? DEFAULT_PREFERENCES[type];
  return { push, email };
}

export const collections = [NOTIFICATION_PREFS, NOTIFICATIONS];
