import { CODE_LIFETIME_MS } from '../../domain/auth/signInCode.js';
import { MINUTE_MS } from '../../domain/time.js';
import { sendEmailCode } from './emailCodes.js';

function composeMessage(code) {
  return {
    subject: `${code} is your Rostrum code`,
    text: [
      `Your Rostrum sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      'If you didn’t ask for it, you can ignore this email. Never share the code.',
    ].join('\n\n'),
  };
}

/** Never looks up the user, so neither the response nor its timing reveals an account. */
export async function sendSignInCode(context, { input }) {
  await sendEmailCode(context, { purpose: 'sign_in', email: input.email, composeMessage });
  return {};
}
