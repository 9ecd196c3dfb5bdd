import { listKeyDates } from '../plan/currentPlan.js';
import { countDaysBetween } from '../time.js';
import { getCampaignStatus, getOfficeStatus } from './roleStatus.js';
import { resolveScope, SCOPE_TABLE } from './roleTable.js';

const OFFICE_LINES = {
  none: 'The author does not hold this office. Never give them its title, and never write that they hold it, voted in it or acted through it.',
  elected:
    'The author has been elected but has not taken office. Never write that they already act through it.',
  serving: 'The author currently holds this office.',
  ended:
    'The author held this office, and the term has ended. Never write that they still hold it.',
};

const OFFICIAL_SCOPE_LINE =
  'This is official communication to all residents. Never ask for votes, money or campaign help, and never mention a campaign or an opponent.';

const KEY_DATE_LABELS = {
  filing_date: 'Deadline for candidates to file',
  primary_date: 'Primary election',
  registration_date: 'Deadline to register to vote',
  early_voting_date: 'First day of early voting',
};

function describeTerm({ term_start_date, term_end_date }) {
  return [
    term_start_date && `First day in office: ${term_start_date}.`,
    term_end_date && `Last day of the term: ${term_end_date}.`,
  ];
}

function describeCampaign({ profile, plan, today }) {
  const electionDate = profile.election_date;
  if (plan?.result || getCampaignStatus(profile, today) !== 'running') {
    return [
      'The campaign is over. Never ask for votes.',
      electionDate && electionDate <= today && `Election day was ${electionDate}.`,
    ];
  }
  return [
    'This is campaign communication: the author is a candidate for this office.',
    electionDate
      ? `Election day is ${electionDate}. Days until then: ${countDaysBetween(today, electionDate)}.`
      : 'The election date is unknown. Never state one.',
    ...listKeyDates(plan).map(({ name, date }) => `${KEY_DATE_LABELS[name]}: ${date}.`),
  ];
}

/**
 * Returns prompt lines. They hold dates but none of the user's text, so they need no quoting.
 *
 * @param plan The latest PLANS record, if any.
 */
export function describeRoleForPrompt({ profile, plan, scope, today }) {
  const officeStatus = getOfficeStatus(profile, today);
  const { allowsSolicitation } = SCOPE_TABLE[scope ?? resolveScope(profile.role)];
  return [
    `Today is ${today}.`,
    OFFICE_LINES[officeStatus],
    ...(officeStatus === 'none' ? [] : describeTerm(profile)),
    ...(allowsSolicitation ? describeCampaign({ profile, plan, today }) : [OFFICIAL_SCOPE_LINE]),
    'Assume no party, and no voting rule or deadline that the author did not supply.',
  ].filter(Boolean);
}
