import { randomBytes } from 'node:crypto';
import { normalizePhone } from '../../../domain/contacts/phone.js';
import { normalizeEmail } from '../../../domain/email.js';
import {
  CONFIRMATION_LIFETIME_HOURS,
  FORM_RATE_LIMITS,
  HELP_OPTIONS,
} from '../../../domain/page/visitorForms.js';
import { HOUR_MS } from '../../../domain/time.js';
import { computeKeyedHash } from '../../../server/keyedHash.js';
import { enforceRateLimit } from '../../../server/rateLimit.js';
import { receiveMessage } from '../../inbox/receiveMessage.js';
import { getPendingSignUpReference } from '../pendingSignUps.js';

const TOKEN_BYTE_COUNT = 24;

/** Holds nothing that the visitor typed, because the address may be someone else's. */
function composeConfirmationEmail(view, token) {
  const { name, pageUrl, strings } = view;
  return {
    fromName: name,
    subject: strings.confirmation.emailSubject(name),
    headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': view.locale },
    text: [
      strings.confirmation.emailRequest(name),
      `${pageUrl}/confirm/${token}`,
      strings.confirmation.emailExpiry(CONFIRMATION_LIFETIME_HOURS),
    ].join('\n\n'),
  };
}

export async function submitSignUp(context, { publication, now, getView }, values) {
  const view = getView();
  const { signUp: strings } = view.strings;
  const email = normalizeEmail(values.email);
  const rateLimit = { name: 'page_confirmation', subject: email, ...FORM_RATE_LIMITS.recipient };
  await enforceRateLimit(context, rateLimit);

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const helpOptions = HELP_OPTIONS.filter((option) => values[`help_${option}`]);
  await getPendingSignUpReference(context, token).create({
    profile_id: publication.profile_id,
    scope: view.mode.scope,
    name: values.name,
    email,
    phone: normalizePhone(values.phone, view.profile.country),
    is_volunteer: Boolean(values.volunteer) || helpOptions.length > 0,
    help_options: helpOptions,
    email_wording: strings.emailConsent(view.name),
    sms_wording: values.sms_consent ? strings.smsConsent(view.name) : null,
    expires_at: new Date(now.getTime() + CONFIRMATION_LIFETIME_HOURS * HOUR_MS),
  });
  await context.mailer.sendMail({ to: email, ...composeConfirmationEmail(view, token) });
}

export async function submitMessage(context, { publication, getView }, { name, email, text }) {
  const { mode, today } = getView();
  const content = { name, email: normalizeEmail(email), text };
  await receiveMessage(context, {
    profileId: publication.profile_id,
    // The same content on the same day has the same id, so pressing Send twice stores it once.
    messageId: computeKeyedHash(context.config, 'page_message', today, content),
    scope: mode.scope,
    source: 'page',
    ...content,
  });
}

export async function submitReport({ mailer, config }, { slug, pageUrl }, { email, text }) {
  await mailer.sendMail({
    to: config.operatorEmail,
    subject: `Report about the page ${slug}`,
    ...(email && { replyTo: normalizeEmail(email) }),
    text: [
      `A visitor reported ${pageUrl}`,
      'To take the page down, see "Reports and takedown" in docs/public-page.md.',
      'The visitor wrote everything below this line.',
      text,
    ].join('\n\n'),
  });
}
