// A delivery is 'pending', then 'claimed', then 'pending' again for a retry or in a final status.

import { sumBy } from 'es-toolkit/math';
import { MINUTE_MS } from '../time.js';

export const PROBLEM_STATUSES = ['failed', 'unconfirmed', 'skipped', 'stopped'];
export const FINAL_STATUSES = ['sent', ...PROBLEM_STATUSES];
/** The statuses that prove that no message arrived, so that sending again cannot duplicate one. */
export const RESENDABLE_STATUSES = ['failed', 'stopped'];
export const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS];

/** Returns the campaign field that counts the deliveries in `status`. */
export const getCountField = (status) => `${status}_count`;

export function countFinishedDeliveries(campaign) {
  return sumBy(FINAL_STATUSES, (status) => campaign[getCountField(status)]);
}

/**
 * Returns a delivery's changes after its attempt number `attemptCount`.
 *
 * @param outcome 'sent', 'transient', 'failed' or 'unconfirmed'.
 */
export function resolveAttempt({ outcome, reason = null }, attemptCount, now) {
  if (outcome !== 'transient') return { status: outcome, reason };
  if (attemptCount > RETRY_DELAYS_MS.length) return { status: 'failed', reason };
  const dueAt = new Date(now.getTime() + RETRY_DELAYS_MS[attemptCount - 1]);
  return { status: 'pending', reason, due_at: dueAt.toISOString() };
}

/** A campaign fails when over half of its attempted messages failed. */
export function getFinalCampaignStatus({ sent_count, failed_count, unconfirmed_count }) {
  return failed_count > sent_count + unconfirmed_count ? 'failed' : 'sent';
}
