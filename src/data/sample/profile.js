// The fictional people of Riverton, whom the trial shows. Dates are relative to `now`.

import { getNextResetDate } from '../../../functions/domain/profile/credits.js';
import { addCalendarDays, DAY_MS, getCalendarDate } from '../../../functions/domain/time.js';

const DEFAULT_TIME_ZONE = 'America/New_York';
const ACCOUNT_AGE_MS = 90 * DAY_MS;

const PEOPLE = {
  candidate: {
    values: {
      display_name: 'Dana Reyes',
      office: 'City Council, Ward 3',
      topics: ['Transit', 'Housing', 'Schools', 'Public safety'],
      tone_formal: 35,
      tone_combative: 45,
    },
    dayOffsets: { election_date: 47 },
  },
  official: {
    values: {
      display_name: 'Marcus Bell',
      office: 'Councilmember, Ward 5',
      topics: ['Roads', 'Libraries', 'Parks', 'Budget', 'Transit'],
      tone_formal: 60,
      tone_combative: 15,
    },
    dayOffsets: { term_start_date: -540, term_end_date: 920 },
  },
  both: {
    values: {
      display_name: 'Priya Nair',
      office: 'Mayor of Riverton',
      topics: ['Housing', 'Jobs', 'Budget', 'Environment', 'Transit'],
      tone_formal: 55,
      tone_combative: 35,
    },
    dayOffsets: { election_date: 118, term_start_date: -1290, term_end_date: 170 },
  },
};

export function buildSampleProfile(role, now, timeZone = DEFAULT_TIME_ZONE) {
  const today = getCalendarDate(now, timeZone);
  const { values, dayOffsets } = PEOPLE[role];
  const dates = Object.entries(dayOffsets).map(([name, offset]) => [
    name,
    addCalendarDays(today, offset),
  ]);
  return {
    ...values,
    ...Object.fromEntries(dates),
    role,
    region: 'Riverton, Ohio',
    country: 'US',
    language: 'en',
    time_zone: timeZone,
    created_at: new Date(now.getTime() - ACCOUNT_AGE_MS).toISOString(),
    assistant_consent_at: now.toISOString(),
    ai_credits_used: 120,
    ai_credits_by_type: { draft: 41, rewrite: 22, adapt: 39, summary: 18 },
    credits_reset_at: getNextResetDate(now),
  };
}
