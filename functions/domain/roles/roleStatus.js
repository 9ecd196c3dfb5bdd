import { ROLE_TABLE } from './roleTable.js';

/** Returns 'none', 'running' (election day included, or no date yet) or 'ended'. */
export function getCampaignStatus({ role, election_date }, today) {
  if (!ROLE_TABLE[role].scopes.includes('campaign')) return 'none';
  return election_date && election_date < today ? 'ended' : 'running';
}

/** Returns 'none', 'elected' (the term has not begun), 'serving' or 'ended'. */
export function getOfficeStatus({ role, term_start_date, term_end_date }, today) {
  if (!ROLE_TABLE[role].scopes.includes('official')) return 'none';
  if (term_start_date && today < term_start_date) return 'elected';
  return term_end_date && term_end_date < today ? 'ended' : 'serving';
}
