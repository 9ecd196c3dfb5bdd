import { omit, pick } from 'es-toolkit/object';
import { KEY_DATE_FIELDS, PLANS } from '../../../functions/domain/plan/collections.js';
import { buildNextPlan } from '../../../functions/domain/plan/currentPlan.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';

function buildPlanValues(state, electionDate) {
  const { id, round, result } = state.plan;
  if (!electionDate || electionDate === state.profile.election_date) return { id, round };
  // A new election day schedules the steps again from today, in a new round if this one is closed.
  return result ? buildNextPlan(state) : { id, round, start_date: state.today };
}

/** Saves any of the profile's dates and the plan's key dates. `state` is from useRoleState. */
export function saveDates(workspace, state, dates) {
  const planValues = {
    ...buildPlanValues(state, dates.election_date),
    ...pick(dates, KEY_DATE_FIELDS),
  };
  workspace.getStore(PLANS).saveRecords([planValues]);
  workspace.getStore(PROFILE).updateRecord(workspace.profileId, omit(dates, KEY_DATE_FIELDS));
}
