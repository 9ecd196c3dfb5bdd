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

export function hasConsentColumn(columns, channel) {
  return columns.some(({ role }) => role === `${channel}_consent` || role === 'all_consent');
}
