import { KEY_DATE_FIELDS } from '../plan/collections.js';
import { countDaysBetween } from '../time.js';

export const MAX_RUNWAY_YEARS = 10;

function findElectionDateProblem(date, today) {
  if (date < today) return 'election_in_past';
  return countDaysBetween(today, date) > MAX_RUNWAY_YEARS * 366 ? 'election_too_far' : null;
}

/** Returns a problem code for the newly entered date `values[name]`, or null. Null dates are valid. */
export function findDateProblem(name, values, today) {
  const date = values[name];
  if (!date) return null;
  if (name === 'election_date') return findElectionDateProblem(date, today);
  if (name === 'term_end_date' && values.term_start_date && date < values.term_start_date) {
    return 'term_ends_before_start';
  }
  if (KEY_DATE_FIELDS.includes(name) && values.election_date && date > values.election_date) {
    return 'after_election';
  }
  return null;
}
