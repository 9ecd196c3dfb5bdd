// The forms that visitors fill in. One description serves both the HTML and the server's checks.

import { MAX_MESSAGE_LENGTH, MAX_SENDER_NAME_LENGTH } from '../inbox/collections.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

export const FORM_RATE_LIMITS = {
  /** For one form on one page from one network address, which a room of people may share. */
  caller: { maxCount: 20, windowMs: 10 * MINUTE_MS },
  page: { maxCount: 500, windowMs: HOUR_MS },
  /** Confirmation emails to one address, from all pages. */
  recipient: { maxCount: 5, windowMs: DAY_MS },
};
export const CONFIRMATION_LIFETIME_HOURS = 48;
export const MAX_FORM_BYTES = 100_000;
export const MAX_REPORT_LENGTH = 2000;
export const HELP_OPTIONS = ['canvass', 'calls', 'sign', 'events'];

const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 30;

const describeNameField = (strings) => ({
  name: 'name',
  label: strings.forms.name,
  isRequired: true,
  maxLength: MAX_SENDER_NAME_LENGTH,
  autocomplete: 'name',
});

const describeEmailField = (strings) => ({
  name: 'email',
  type: 'email',
  label: strings.forms.email,
  isRequired: true,
  maxLength: MAX_EMAIL_LENGTH,
  autocomplete: 'email',
});

const describeTextField = (label, maxLength) => ({
  name: 'text',
  type: 'textarea',
  label,
  isRequired: true,
  maxLength,
});

const describeCheckbox = (name, label) => ({ name, type: 'checkbox', label });

function describeSignUpGroups({ name, mode, strings: { signUp } }) {
  const volunteerFields = [
    describeCheckbox('volunteer', signUp.volunteer),
    ...HELP_OPTIONS.map((option) => describeCheckbox(`help_${option}`, signUp.helpOptions[option])),
  ];
  const phoneFields = [
    {
      name: 'phone',
      type: 'tel',
      label: signUp.phone,
      maxLength: MAX_PHONE_LENGTH,
      autocomplete: 'tel',
    },
    describeCheckbox('sms_consent', signUp.smsConsent(name)),
  ];
  return [
    mode.isAskingForVotes && { label: signUp.volunteerQuestion, fields: volunteerFields },
    { label: signUp.addPhone, fields: phoneFields },
  ].filter(Boolean);
}

function describeSignUpForm(view) {
  const { name, mode, strings } = view;
  return {
    title: strings.callsToAction[mode.callToAction].signUp,
    fields: [describeNameField(strings), describeEmailField(strings)],
    groups: describeSignUpGroups(view),
    wording: { ...strings.signUp, notice: strings.signUp.emailConsent(name) },
  };
}

function describeMessageForm({ mode, strings }) {
  return {
    title: strings.callsToAction[mode.callToAction].message,
    fields: [
      describeNameField(strings),
      describeEmailField(strings),
      describeTextField(strings.message.text, MAX_MESSAGE_LENGTH),
    ],
    wording: strings.message,
  };
}

function describeReportForm({ strings }) {
  const label = `${strings.forms.email} (${strings.forms.optional})`;
  return {
    title: strings.report.title,
    fields: [
      describeTextField(strings.report.text, MAX_REPORT_LENGTH),
      { ...describeEmailField(strings), label, isRequired: false },
    ],
    wording: strings.report,
  };
}

const FORM_DESCRIBERS = {
  join: describeSignUpForm,
  message: describeMessageForm,
  report: describeReportForm,
};

/** Returns the names of the forms that the owner has switched on, the main one first. */
export function listEnabledForms({ page, mode }) {
  const names = [page.is_sign_up_enabled && 'join', page.is_message_enabled && 'message'];
  return (mode.callToAction === 'contact' ? names.reverse() : names).filter(Boolean);
}

/** Returns the argument of renderForm, with the form's `title`, `introduction` and `result`. */
export function describeVisitorForm(formName, view) {
  const { pagePath, strings } = view;
  const { wording, groups = [], ...form } = FORM_DESCRIBERS[formName](view);
  return {
    ...form,
    groups,
    name: formName,
    action: `${pagePath}/${formName}`,
    introduction: wording.introduction,
    notice: wording.notice,
    submitLabel: wording.submit,
    honeypotLabel: strings.forms.honeypot,
    privacyLink: { href: `${pagePath}/privacy`, label: strings.privacy.title },
    result: { title: wording.sentTitle, text: wording.sentText },
  };
}
