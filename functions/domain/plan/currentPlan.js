import { maxBy } from 'es-toolkit/array';
import { getCampaignStatus } from '../roles/roleStatus.js';
import { getCalendarDate } from '../time.js';
import { PLANS } from './collections.js';

// Derived from the round, so two devices that start the same round write the same record.
export const getPlanId = (round) => `round-${round}`;

/** Returns the latest round. The first round needs no stored record. */
export function getCurrentPlan(plans, profile) {
  const plan = maxBy(plans, ({ round }) => round) ?? { ...PLANS.defaults, id: getPlanId(1) };
  return {
    ...plan,
    start_date: plan.start_date ?? getCalendarDate(profile.created_at, profile.time_zone),
  };
}

/** Returns the latest of the round's primary and election days that is not after `lastDate`. */
export function findVoteDate({ profile, plan }, lastDate) {
  // A primary from before the plan began is one that the user has already come through.
  const primaryDate = plan.primary_date >= plan.start_date ? plan.primary_date : null;
  return [profile.election_date, primaryDate].find((date) => date && date <= lastDate) ?? null;
}

/** Returns 'none', 'undated', 'running', 'awaiting_result' or 'finished'. */
export function getPlanStage({ profile, plan, today }) {
  if (getCampaignStatus(profile, today) === 'none') return 'none';
  if (!profile.election_date) return 'undated';
  if (plan.result) return 'finished';
  const voteDate = findVoteDate({ profile, plan }, today);
  return voteDate && voteDate < today ? 'awaiting_result' : 'running';
}

/** Returns the values of the round that follows `plan`. */
export function buildNextPlan({ plan, now, today, isRunoff = false }) {
  const round = plan.round + 1;
  return {
    id: getPlanId(round),
    round,
    started_at: now.toISOString(),
    start_date: today,
    is_runoff: isRunoff,
  };
}
