// One-time codes that prove control of an email address or a phone number. Only keyed hashes are
// stored, and `purpose` keeps a code issued for one action from authorising another.

import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '../../domain/auth/signInCode.js';
import { AppError } from '../../domain/errors.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { computeKeyedHash, isSameSecret } from '../../server/keyedHash.js';
import { enforceRateLimit } from '../../server/rateLimit.js';

/** Per network address. Carrier NAT puts many phones behind one, so this exceeds one user's use. */
export const CALLER_RATE_LIMIT = { maxCount: 30, windowMs: MINUTE_MS };

export const ADDRESS_RATE_LIMITS = [
  { maxCount: 5, windowMs: 10 * MINUTE_MS },
  { maxCount: 20, windowMs: DAY_MS },
];

function getCodeReference({ firestore, config }, purpose, address) {
  return firestore.collection('sign_in_codes').doc(computeKeyedHash(config, purpose, address));
}

/** Stores and returns a new code, which replaces any earlier one. */
export async function issueCode(context, { purpose, address }) {
  for (const rateLimit of ADDRESS_RATE_LIMITS) {
    await enforceRateLimit(context, { name: purpose, subject: address, ...rateLimit });
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(context, purpose, address).set({
    code_hash: computeKeyedHash(context.config, purpose, address, code),
    attempt_count: 0,
    expires_at: new Date(context.clock.now().getTime() + CODE_LIFETIME_MS),
  });
  return code;
}

/** `composeMessage(code)` supplies the subject and the text. */
export async function sendEmailCode(context, { purpose, email, composeMessage }) {
  const code = await issueCode(context, { purpose, address: email });
  try {
    await context.mailer.sendMail({ to: email, ...composeMessage(code) });
  } catch (error) {
    context.logger.error('Code email failed', { code: error.code, status: error.responseCode });
    const isAddressRejected = error.command === 'RCPT TO' && error.responseCode >= 500;
    throw new AppError(
      isAddressRejected ? 'mail_failed' : 'mail_unavailable',
      `SMTP delivery failed with ${error.code}`,
    );
  }
}

/** Deletes the stored code when `code` matches; otherwise counts the attempt and throws. */
export async function consumeCode(context, { purpose, address, code }) {
  const reference = getCodeReference(context, purpose, address);
  // The error is returned, not thrown: throwing would roll back the attempt count.
  const error = await context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expires_at.toDate() <= context.clock.now()) {
      return new AppError('code_expired', 'No unexpired code exists for this address');
    }
    if (stored.attempt_count >= MAX_CODE_ATTEMPTS) {
      return new AppError('code_locked', `The code failed ${MAX_CODE_ATTEMPTS} attempts`);
    }
    if (isSameSecret(computeKeyedHash(context.config, purpose, address, code), stored.code_hash)) {
      transaction.delete(reference);
      return null;
    }
    const attemptCount = stored.attempt_count + 1;
    transaction.update(reference, { attempt_count: attemptCount });
    return new AppError('code_incorrect', 'code does not match', {
      remaining_attempts: MAX_CODE_ATTEMPTS - attemptCount,
    });
  });
  if (error) throw error;
}
