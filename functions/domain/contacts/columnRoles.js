import { CHANNEL_FIELDS } from './channels.js';

/** What a column of an imported file can hold, in the order that the user is offered. */
export const SELECTABLE_COLUMN_ROLES = [
  'ignored',
  'name',
  'first_name',
  'last_name',
  'second_last_name',
  'email',
  'mobile',
  'phone',
  'tags',
  'email_consent',
  'sms_consent',
  'all_consent',
  'email_opt_out',
  'sms_opt_out',
  'all_opt_out',
  'email_status',
  'sms_status',
];

/** These further roles are recognised by their header alone. */
export const COLUMN_ROLES = [
  ...SELECTABLE_COLUMN_ROLES,
  'phone_label',
  'scopes',
  'email_consent_time',
  'email_consent_source',
  'email_consent_wording',
  'sms_consent_time',
  'sms_consent_source',
  'sms_consent_wording',
];

export const MAX_COLUMN_COUNT = 1000;

/** Returns the role that decides consent for `channel`, or undefined. Its own overrules the general one. */
export function findConsentRole(columns, channel) {
  return [`${channel}_consent`, 'all_consent'].find((role) =>
    columns.some((column) => column.role === role),
  );
}

export function hasConsentColumn(columns, channel) {
  return findConsentRole(columns, channel) !== undefined;
}

/** Where `columns` has a consent column, the user's statement covers only a `row` that says yes. */
export function isCoveredByStatement(row, columns, channel) {
  return row[CHANNEL_FIELDS[channel].consent] || !hasConsentColumn(columns, channel);
}
