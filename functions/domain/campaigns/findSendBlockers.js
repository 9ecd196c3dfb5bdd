import { MAX_SMS_SEGMENTS } from '../channels/measureSms.js';
import { findSolicitations } from '../roles/findSolicitations.js';
import { SCOPE_TABLE } from '../roles/roleTable.js';
import { hasOfficeEnded } from './audience.js';
import { getDailyLimit } from './collections.js';
import { findUnfilledPlaceholders, hasFirstNameField } from './personalize.js';
import { findLongestNames, measureLongestSms } from './renderSms.js';

function findAudienceBlocker({ message, list, recipients, profile }) {
  if (list === null) return { code: 'list_missing' };
  if (list.contact_ids.length === 0) return { code: 'list_empty' };
  if (recipients.length === 0) return { code: 'no_recipients' };
  const limit = getDailyLimit(profile, message.channel);
  return recipients.length > limit && { code: 'over_daily_limit', limit };
}

function findScopeBlocker({ message: { scope }, profile: { role } }, text) {
  if (SCOPE_TABLE[scope].allowsSolicitation) return null;
  if (hasOfficeEnded(scope, role)) return { code: 'office_ended' };
  const [solicitation] = findSolicitations(text);
  return (
    solicitation && { code: 'solicitation', text: text.slice(solicitation.start, solicitation.end) }
  );
}

const CHANNEL_CHECKS = {
  email: ({ message }) => [
    message.subject === '' && { code: 'subject_missing' },
    message.postal_address === '' && { code: 'postal_address_missing' },
    findUnfilledPlaceholders(message.disclaimer).length > 0 && { code: 'disclaimer_incomplete' },
  ],
  sms: ({
    message,
    recipients,
    longestNames = findLongestNames(recipients),
    isSmsAvailable = true,
  }) => [
    !isSmsAvailable && { code: 'sms_unconfigured' },
    measureLongestSms(message, longestNames).isOverLimit && {
      code: 'sms_too_long',
      limit: MAX_SMS_SEGMENTS,
    },
  ],
};

/** The blockers that do not depend on the list, which a resend no longer needs. */
export function findMessageBlockers(review) {
  const { message } = review;
  const text = `${message.subject}\n${message.body}`;
  const [placeholder] = findUnfilledPlaceholders(text);
  return [
    message.body === '' && { code: 'body_missing' },
    placeholder && { code: 'placeholder', text: placeholder },
    hasFirstNameField(text) && message.name_fallback === '' && { code: 'fallback_missing' },
    findScopeBlocker(review, text),
    ...CHANNEL_CHECKS[message.channel](review),
  ].filter(Boolean);
}

/**
 * Lists whatever blocks sending, as `[{ code, text?, limit? }]`.
 *
 * @param review `{ message, list, recipients, profile, isSmsAvailable?, longestNames? }`. `list` may
 *   be null, and `longestNames` saves recomputing findLongestNames(recipients).
 */
export function findSendBlockers(review) {
  return [findAudienceBlocker(review), ...findMessageBlockers(review)].filter(Boolean);
}
