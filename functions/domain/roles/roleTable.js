// Everything that differs between a candidate, an official and an incumbent. A role selects
// scopes, and a scope selects content, so screens look values up here and hold no role conditions.

import { CAMPAIGN_PURPOSES, OFFICIAL_PURPOSES } from './purposeDefinitions.js';

/**
 * `scopes[0]` is the default scope. `dateFields` are the profile dates that onboarding asks for.
 * `transitions` maps each life event that the role can have to the role that follows it.
 */
export const ROLE_TABLE = {
  candidate: {
    scopes: ['campaign'],
    dateFields: ['election_date'],
    transitions: {
      won: 'official',
      advanced: 'candidate',
      lost: 'candidate',
      run_again: 'candidate',
    },
  },
  official: {
    scopes: ['official'],
    dateFields: ['term_start_date', 'term_end_date'],
    transitions: { run_again: 'both', leave_office: 'official' },
  },
  both: {
    scopes: ['campaign', 'official'],
    dateFields: ['election_date', 'term_start_date', 'term_end_date'],
    transitions: {
      won: 'official',
      advanced: 'both',
      lost: 'official',
      run_again: 'both',
      leave_office: 'candidate',
    },
  },
};

export const SCOPE_TABLE = {
  campaign: {
    allowsSolicitation: true,
    purposes: CAMPAIGN_PURPOSES,
    /** The purpose of a draft that starts from a suggested topic, by the topic's source. */
    topicPurposes: { article: 'issue_position', event: 'event_invitation' },
    eventTypes: [
      'canvass',
      'meet_and_greet',
      'town_hall',
      'debate',
      'fundraiser',
      'rally',
      'phone_bank',
      'volunteer_shift',
      'interview',
      'deadline',
      'other',
    ],
    page: { positionsHeading: 'positions', actionsHeading: 'record', callToAction: 'join' },
    home: { summary: 'countdown', reminders: [], section: 'plan_steps' },
    healthLinks: { message: 'page_positions' },
  },
  official: {
    allowsSolicitation: false,
    purposes: OFFICIAL_PURPOSES,
    topicPurposes: { article: 'news_response', event: 'meeting_notice' },
    eventTypes: [
      'public_meeting',
      'committee',
      'office_hours',
      'town_hall',
      'site_visit',
      'ceremony',
      'interview',
      'deadline',
      'other',
    ],
    page: { positionsHeading: 'commitments', actionsHeading: 'work', callToAction: 'contact' },
    home: {
      summary: 'commitments',
      reminders: ['record_action', 'monthly_update'],
      section: 'open_commitments',
    },
    healthLinks: { message: 'commitments' },
  },
};

/** Returns `preferredScope` when `role` offers it, and otherwise the role's default scope. */
export function resolveScope(role, preferredScope) {
  const { scopes } = ROLE_TABLE[role];
  return scopes.includes(preferredScope) ? preferredScope : scopes[0];
}
