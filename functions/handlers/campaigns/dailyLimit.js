import { getDailyLimit } from '../../domain/campaigns/collections.js';
import { AppError } from '../../domain/errors.js';
import { getCalendarDate } from '../../domain/time.js';
import { getProfileReference } from '../../server/records.js';

function getUsageReference({ firestore, clock }, profile) {
  const today = getCalendarDate(clock.now(), profile.time_zone);
  return getProfileReference(firestore, profile.id).collection('send_usage').doc(today);
}

export async function readRemainingCount(context, profile, channel) {
  const usedCount = (await getUsageReference(context, profile).get()).get(channel) ?? 0;
  return Math.max(0, getDailyLimit(profile, channel) - usedCount);
}

/** Counts `messageCount` against today's limit. Resolves to false, and counts none, past the limit. */
export async function reserveMessages(context, transaction, { profile, channel, messageCount }) {
  const reference = getUsageReference(context, profile);
  const usedCount = ((await transaction.get(reference)).get(channel) ?? 0) + messageCount;
  if (usedCount > getDailyLimit(profile, channel)) return false;
  transaction.set(reference, { [channel]: usedCount }, { merge: true });
  return true;
}

export function createDailyLimitError(messageCount, remainingCount) {
  const message = `messageCount ${messageCount} exceeds today's remaining ${remainingCount}`;
  return new AppError('daily_limit_reached', message, { remaining_count: remainingCount });
}
