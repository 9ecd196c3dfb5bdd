import { maxBy } from 'es-toolkit/array';
import { getCampaignStatus } from '../roles/roleStatus.js';
import { countDaysBetween, getCalendarDate } from '../time.js';
import { KEY_DATE_FIELDS, PLANS } from './collections.js';

const WRAP_UP_DAY_COUNT = 30;

// Derived from the round, so two devices that start the same round write the same record.
export const getPlanId = (round) => `round-${round}`;

export const findLatestPlan = (plans) => maxBy(plans, ({ round }) => round) ?? null;

/** Returns the latest round. The first round needs no stored record. */
export function getCurrentPlan(plans, profile) {
  const plan = findLatestPlan(plans) ?? { ...PLANS.defaults, id: getPlanId(1) };
  return {
    ...plan,
    start_date: plan.start_date ?? getCalendarDate(profile.created_at, profile.time_zone),
  };
}

/** Returns `[{ name, date }]` for the key dates that the user entered. `plan` may be null. */
export function listKeyDates(plan) {
  return KEY_DATE_FIELDS.map((name) => ({ name, date: plan?.[name] })).filter(({ date }) => date);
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

/** Whether a result ended the user's campaign role recently, so after-vote steps may remain. */
export function isWrappingUp({ profile, plan, today }) {
  if (plan.result === null || getCampaignStatus(profile, today) !== 'none') return false;
  return countDaysBetween(plan.result_date, today) <= WRAP_UP_DAY_COUNT;
}

/** Returns the values of the round that follows `plan`. A runoff keeps the future key dates. */
export function buildNextPlan({ plan, now, today, isRunoff = false }) {
  const round = plan.round + 1;
  const futureKeyDates = listKeyDates(plan).filter(({ date }) => date > today);
  return {
    id: getPlanId(round),
    round,
    started_at: now.toISOString(),
    start_date: today,
    is_runoff: isRunoff,
    ...(isRunoff && Object.fromEntries(futureKeyDates.map(({ name, date }) => [name, date]))),
  };
}
