import { FieldValue } from 'firebase-admin/firestore';
import { CONTACT_SUMMARY } from '../../../domain/contacts/collections.js';
import { formatPhone } from '../../../domain/contacts/phone.js';
import { addConfirmedSupporter } from '../../contacts/addConfirmedSupporter.js';
import { mergeSingleton } from '../../contacts/mergeSingleton.js';
import { receiveMessage } from '../../inbox/receiveMessage.js';
import { getPendingSignUpReference } from '../pendingSignUps.js';
import { sendPageNotice } from './notices.js';

/** Resolves to null for a token that is unknown, expired or for another page. */
async function readSignUp(reference, { publication, now }) {
  const signUp = (await reference.get()).data();
  const isValid = signUp?.profile_id === publication.profile_id && signUp.expires_at.toDate() > now;
  return isValid ? signUp : null;
}

function sendExpiredNotice(visit) {
  const { expiredTitle, expiredText } = visit.getView().strings.confirmation;
  sendPageNotice(visit, { status: 410, title: expiredTitle, text: expiredText });
}

function sendConfirmedNotice(visit) {
  const { name, strings } = visit.getView();
  const { doneTitle, doneText } = strings.confirmation;
  sendPageNotice(visit, { title: doneTitle, text: doneText(name) });
}

/** Changes nothing, because mail software opens links by itself. */
export async function sendConfirmationForm(context, visit, { token }) {
  const signUp = await readSignUp(getPendingSignUpReference(context, token), visit);
  if (signUp === null) return sendExpiredNotice(visit);
  if (signUp.is_confirmed) return sendConfirmedNotice(visit);
  const { profile, strings } = visit.getView();
  const { title, submit } = strings.confirmation;
  const phone = signUp.phone && formatPhone(signUp.phone, profile.country);
  return sendPageNotice(visit, {
    title,
    text: [
      `${signUp.email}\n${signUp.email_wording}`,
      ...(signUp.sms_wording ? [`${phone}\n${signUp.sms_wording}`] : []),
    ],
    form: { submitLabel: submit },
  });
}

/** It is idempotent, so a confirmation that failed halfway can be repeated. */
async function storeSupporter(context, { now, getView }, signUpId, signUp) {
  const { profile_id: profileId, scope, name, email, phone } = signUp;
  const { signUp: strings } = getView().strings;
  const helpLabels = signUp.help_options.map((option) => strings.helpOptions[option]);
  const buildConsentRecord = (wording) =>
    wording && { at: now.toISOString(), source: 'page', wording };
  const person = { profileId, scope, name, email, phone };

  const { isNew } = await addConfirmedSupporter(context, {
    ...person,
    emailConsentRecord: buildConsentRecord(signUp.email_wording),
    smsConsentRecord: buildConsentRecord(signUp.sms_wording),
    isVolunteer: signUp.is_volunteer,
    tags: helpLabels,
  });
  if (isNew) {
    await mergeSingleton(context, profileId, CONTACT_SUMMARY, {
      sign_up_count: FieldValue.increment(1),
    });
  }
  if (!signUp.is_volunteer) return;
  const text = [strings.volunteerMessage, ...helpLabels.map((label) => `• ${label}`)].join('\n');
  await receiveMessage(context, { ...person, messageId: signUpId, source: 'volunteer', text });
}

export async function confirmSignUp(context, visit, { token }) {
  const reference = getPendingSignUpReference(context, token);
  const signUp = await readSignUp(reference, visit);
  if (signUp === null) return sendExpiredNotice(visit);
  if (!signUp.is_confirmed) {
    await storeSupporter(context, visit, reference.id, signUp);
    // Without the personal data, a replayed link cannot undo a later unsubscribe.
    const { profile_id, expires_at } = signUp;
    await reference.set({ profile_id, expires_at, is_confirmed: true });
  }
  return sendConfirmedNotice(visit);
}
