import { AppError } from '../domain/errors.js';
import { PROFILE } from '../domain/profile/collections.js';
import { getCreditBalance } from '../domain/profile/credits.js';
import { DAY_MS } from '../domain/time.js';
import { buildUpdateData, getProfileReference, parseRecord } from './records.js';

const RESULT_LIFETIME_MS = 30 * DAY_MS;

function requireCredits(balance, creditCost) {
  if (balance.remaining >= creditCost) return;
  throw new AppError(
    balance.remaining === 0 ? 'credits_exhausted' : 'credits_insufficient',
    `creditCost ${creditCost} exceeds the ${balance.remaining} remaining credits`,
    { reset_date: balance.resetDate, remaining: balance.remaining },
  );
}

/**
 * Runs `generateResult` and charges for it once per `requestId`; a repeat returns the stored result.
 *
 * @param usageType 'draft', 'rewrite', 'adapt' or 'summary': the key in ai_credits_by_type.
 * @param maxCreditCost The balance that must remain before `generateResult` starts.
 * @param generateResult Resolves to `{ result, creditCost }`. When it throws, nothing is charged.
 */
export async function runPaidRequest(context, request) {
  const { profile, requestId, usageType, maxCreditCost, generateResult } = request;
  const { firestore, clock } = context;
  const profileReference = getProfileReference(firestore, profile.id);
  const resultReference = profileReference
    .collection('paid_results')
    .doc(`${usageType}_${requestId}`);

  const storedResult = await resultReference.get();
  if (storedResult.exists) return storedResult.get('result');
  requireCredits(getCreditBalance(profile, clock.now()), maxCreditCost);
  const { result, creditCost } = await generateResult();

  return firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, resultSnapshot] = await transaction.getAll(
      profileReference,
      resultReference,
    );
    if (resultSnapshot.exists) return resultSnapshot.get('result');
    const currentProfile = parseRecord(PROFILE, profileSnapshot);
    if (currentProfile === null) throw new AppError('account_missing', 'The profile was deleted');

    const now = clock.now();
    const balance = getCreditBalance(currentProfile, now);
    requireCredits(balance, creditCost);
    transaction.update(
      profileReference,
      buildUpdateData(now, {
        ai_credits_used: balance.used + creditCost,
        ai_credits_by_type: {
          ...balance.usedByType,
          [usageType]: (balance.usedByType[usageType] ?? 0) + creditCost,
        },
        credits_reset_at: balance.resetDate,
      }),
    );
    transaction.create(resultReference, {
      result,
      expires_at: new Date(now.getTime() + RESULT_LIFETIME_MS),
    });
    return result;
  });
}
