import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

/** Dates that only the user can supply. None has a default. */
export const KEY_DATE_FIELDS = [
  'filing_date',
  'primary_date',
  'registration_date',
  'early_voting_date',
];

export const PLAN_DATE_FIELDS = ['election_date', ...KEY_DATE_FIELDS];

/** One record an election round. The highest `round` is current; earlier ones are kept. */
export const PLANS = defineCollection({
  name: 'plans',
  fields: {
    round: field.integer(1, 1000),
    /** Work from before this instant completes no step. Null in the first round. */
    started_at: field.instant(),
    /** The day from which steps are scheduled. Null means the day the profile was created. */
    start_date: field.date(),
    /** A later round of the same race, which has no launch and build phases. */
    is_runoff: field.boolean(),
    ...Object.fromEntries(KEY_DATE_FIELDS.map((name) => [name, field.date()])),
    result: field.oneOf(['won', 'advanced', 'lost'], null),
    /** The day of the vote that had `result`. */
    result_date: field.date(),
  },
});

/** The user's own step or, with a `template_id`, the user's changes to a built-in step. */
export const PLAN_STEPS = defineCollection({
  name: 'plan_steps',
  fields: {
    plan_id: field.id(),
    template_id: field.id(),
    title: field.text(140),
    note: field.text(500),
    due_date: field.date(),
    /** Null leaves the status to the step's completion rule. */
    status: field.oneOf(['open', 'done', 'skipped'], null),
  },
});

export const collections = [PLANS, PLAN_STEPS];
