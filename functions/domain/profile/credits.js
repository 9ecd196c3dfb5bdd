// Credit periods end at midnight UTC, because the owner can edit time_zone.

export const MONTHLY_CREDIT_LIMIT = 500;

/** Returns the first day of the month after `now`. */
export function getNextResetDate(now) {
  const nextMonth = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 1));
  return nextMonth.toISOString().slice(0, 10);
}

/** A passed reset date frees the credits at once, without a write. */
export function getCreditBalance(profile, now) {
  const isPeriodCurrent = now.getTime() < Date.parse(profile.credits_reset_at);
  const used = isPeriodCurrent ? profile.ai_credits_used : 0;
  return {
    used,
    usedByType: isPeriodCurrent ? profile.ai_credits_by_type : {},
    limit: profile.ai_credits_limit,
    remaining: Math.max(0, profile.ai_credits_limit - used),
    resetDate: isPeriodCurrent ? profile.credits_reset_at : getNextResetDate(now),
  };
}
