// Winning, advancing, losing, running again and leaving office. None deletes a record.

import { convertToCommitments } from '../commitments/commitments.js';
import { buildNextPlan, findVoteDate, getPlanStage } from '../plan/currentPlan.js';
import { getOfficeStatus } from './roleStatus.js';
import { resolveScope, ROLE_TABLE } from './roleTable.js';

export const ELECTION_RESULTS = ['won', 'advanced', 'lost'];

// Results can be entered from the day of the vote, although Home asks only on the day after.
const hasOpenVote = (state) => !state.plan.result && findVoteDate(state, state.today) !== null;
const isServing = ({ profile, today }) => getOfficeStatus(profile, today) === 'serving';

function closePlan(state, result) {
  const { id, round } = state.plan;
  return { id, round, result, result_date: findVoteDate(state, state.today) };
}

/** When a primary decides the race, its date becomes `election_date`. */
function endCampaign(state, result) {
  const plan = closePlan(state, result);
  return { profile: { election_date: plan.result_date }, plans: [plan] };
}

// `state` is `{ profile, page, plan, now, today }`. `getDefaultValues` also selects the profile
// fields that the event asks for.
const LIFE_EVENTS = {
  won: {
    isAvailable: hasOpenVote,
    // A re-elected incumbent keeps term_start_date: a future one would mean "not yet in office".
    getDefaultValues: (state) => ({
      office: state.profile.office,
      ...(!isServing(state) && { term_start_date: null }),
      term_end_date: null,
    }),
    buildChanges: (state) => ({
      ...endCampaign(state, 'won'),
      page: { scope: 'official', positions: convertToCommitments(state.page.positions) },
    }),
  },
  advanced: {
    isAvailable: hasOpenVote,
    getDefaultValues: ({ profile, today }) => ({
      election_date: profile.election_date > today ? profile.election_date : null,
    }),
    buildChanges: (state) => ({
      plans: [closePlan(state, 'advanced'), buildNextPlan({ ...state, isRunoff: true })],
    }),
  },
  lost: {
    isAvailable: hasOpenVote,
    getDefaultValues: () => ({}),
    buildChanges: (state) => endCampaign(state, 'lost'),
  },
  run_again: {
    isAvailable: (state) => ['none', 'finished'].includes(getPlanStage(state)),
    getDefaultValues: () => ({ election_date: null }),
    // An official page stays official until its owner chooses otherwise.
    buildChanges: (state) => ({
      page: { scope: resolveScope(state.profile.role, state.page.scope) },
      plans: [buildNextPlan(state)],
    }),
  },
  leave_office: {
    isAvailable: ({ profile, today }) =>
      getOfficeStatus(profile, today) !== 'ended' ||
      ROLE_TABLE[profile.role].transitions.leave_office !== profile.role,
    getDefaultValues: ({ profile, today }) => ({
      term_end_date: getOfficeStatus(profile, today) === 'ended' ? profile.term_end_date : today,
    }),
    buildChanges: () => ({}),
  },
};

export function listLifeEvents(state) {
  const types = Object.keys(ROLE_TABLE[state.profile.role].transitions);
  return types.filter((type) => LIFE_EVENTS[type].isAvailable(state));
}

/** Returns the profile fields that the event `type` asks for, with their initial values. */
export function getLifeEventDefaults(type, state) {
  return LIFE_EVENTS[type].getDefaultValues(state);
}

/** Returns the next `role`, the `profile` changes, the `page` changes or null, and `plans` to save. */
export function buildLifeEventChanges(type, state, profileValues) {
  const role = ROLE_TABLE[state.profile.role].transitions[type];
  if (!role) throw new RangeError(`role ${state.profile.role} has no life event ${type}`);
  const { profile, page = null, plans = [] } = LIFE_EVENTS[type].buildChanges(state);
  return { role, profile: { ...profile, ...profileValues }, page, plans };
}
