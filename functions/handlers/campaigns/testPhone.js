import { SENDER_SETTINGS } from '../../domain/campaigns/collections.js';
import { AppError } from '../../domain/errors.js';
import { consumeCode, issueCode } from '../auth/emailCodes.js';
import { mergeSingleton } from '../contacts/mergeSingleton.js';
import { requireSenderNumber } from './smsRoutes.js';

const getCodeTarget = ({ uid, input }) => ({ purpose: `test_phone_${uid}`, address: input.phone });

export async function requestPhoneCode(context, request) {
  const from = requireSenderNumber(context, request.profile);
  const text = `Your Rostrum code is ${await issueCode(context, getCodeTarget(request))}`;
  const { outcome, reason } = await context.smsGateway.sendSms({
    from,
    to: request.input.phone,
    text,
  });
  if (outcome !== 'sent')
    throw new AppError('sms_failed', `The code SMS ended as ${outcome}: ${reason}`);
  return {};
}

/** Makes the phone that received `code` the account's number for test messages. */
export async function confirmPhoneCode(context, request) {
  const { phone, code } = request.input;
  await consumeCode(context, { ...getCodeTarget(request), code });
  await mergeSingleton(context, request.uid, SENDER_SETTINGS, { test_phone: phone });
  return {};
}
