// Account deletion on the web, as Google Play requires: an address, then the code emailed to it.

import { normalizeCode } from '../../domain/auth/signInCode.js';
import { isValidEmail, normalizeEmail } from '../../domain/email.js';
import { AppError } from '../../domain/errors.js';
import { PROFILE } from '../../domain/profile/collections.js';
import { sendNoticePage } from '../../server/htmlResponse.js';
import { enforceRateLimit, getCallerAddress } from '../../server/rateLimit.js';
import { readProfile } from '../../server/records.js';
import { CALLER_RATE_LIMIT, consumeCode, sendEmailCode } from '../auth/emailCodes.js';
import { deleteAccount } from './deleteAccount.js';

const CODE_PURPOSE = 'delete_account';
const TITLE = 'Delete your Rostrum account';
const DELETED_NOTICE = {
  title: 'Your account is deleted',
  text: 'Rostrum no longer holds an account for this address.',
};
const ERROR_TEXTS = {
  invalid_input: 'Enter an email address like you@example.org.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  rate_limited: 'Too many tries. Try again later.',
  code_incorrect: 'That code isn’t right.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_locked: 'Too many wrong tries. Ask for a new code.',
};

function buildEmailNotice(email, error) {
  const field = {
    name: 'email',
    label: 'The email you sign in with',
    type: 'email',
    autocomplete: 'email',
    isRequired: true,
    value: email,
    error,
  };
  return {
    title: TITLE,
    text: 'This erases your profile, drafts, designs, contacts and messages, and takes your public page offline. We’ll email you a code first.',
    form: { submitLabel: 'Send code', fields: [field] },
  };
}

function buildCodeNotice(email, error) {
  const field = {
    name: 'code',
    label: 'Code',
    inputMode: 'numeric',
    autocomplete: 'one-time-code',
    isRequired: true,
    error,
  };
  return {
    title: TITLE,
    text: `Enter the 6-digit code we sent to ${email}. Deleting can’t be undone.`,
    form: { submitLabel: 'Delete my account for good', hiddenValues: { email }, fields: [field] },
  };
}

function composeMessage(code) {
  return {
    subject: 'Confirm deleting your Rostrum account',
    text: `Enter ${code} to delete your Rostrum account for good.\n\nIf you didn’t ask for this, ignore this email and nothing changes.`,
  };
}

async function submitForm(context, request, { email, code }) {
  await enforceRateLimit(context, {
    name: 'accountDeletion',
    subject: getCallerAddress(request),
    ...CALLER_RATE_LIMIT,
  });
  if (!isValidEmail(email)) throw new AppError('invalid_input', 'email is not an address');
  if (code === null) {
    await sendEmailCode(context, { purpose: CODE_PURPOSE, email, composeMessage });
    return buildCodeNotice(email);
  }
  await consumeCode(context, { purpose: CODE_PURPOSE, address: email, code });
  for (const { uid } of (await context.auth.getUsers([{ email }])).users) {
    // A user who never finished onboarding has no profile.
    const profile = (await readProfile(context.firestore, uid)) ?? { ...PROFILE.defaults, id: uid };
    await deleteAccount(context, { profile });
  }
  return DELETED_NOTICE;
}

export async function serveDeletionPage(context, request, response) {
  if (request.method !== 'POST') return sendNoticePage(request, response, buildEmailNotice(''));
  const readField = (name) =>
    typeof request.body?.[name] === 'string' ? request.body[name] : null;
  const email = normalizeEmail(readField('email') ?? '');
  const code = readField('code') === null ? null : normalizeCode(readField('code'));
  try {
    sendNoticePage(request, response, await submitForm(context, request, { email, code }));
  } catch (error) {
    if (!(error.code in ERROR_TEXTS)) throw error;
    const buildNotice = error.code === 'code_incorrect' ? buildCodeNotice : buildEmailNotice;
    sendNoticePage(request, response, {
      status: 400,
      ...buildNotice(email, ERROR_TEXTS[error.code]),
    });
  }
}
