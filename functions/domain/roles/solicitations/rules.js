import { ENGLISH } from './english.js';
import { compilePattern } from './fragments.js';
import { SPANISH } from './spanish.js';

const compileKind = (kind, flags) => compilePattern([...ENGLISH[kind], ...SPANISH[kind]], flags);

const CAMPAIGN_PATTERN = compileKind('campaignTerms', 'i');
const ELECTION_PATTERN = compileKind('electionTerms', 'i');
const CAMPAIGN_EXPENSE_PATTERN = compileKind('campaignExpenseTerms', 'i');
const CIVIC_PATTERN = compileKind('civicTerms', 'i');
const CHARITY_PATTERN = compileKind('charityTerms', 'i');

const isPublicCause = (context) => CIVIC_PATTERN.test(context) || CHARITY_PATTERN.test(context);

// Running an election is official work, so naming one is not enough.
const isElectioneering = (context) =>
  CAMPAIGN_PATTERN.test(context) || (ELECTION_PATTERN.test(context) && !isPublicCause(context));

const isCampaignSpending = (context) =>
  isElectioneering(context) || (CAMPAIGN_EXPENSE_PATTERN.test(context) && !isPublicCause(context));

/**
 * A match of `pattern` is a request when `acceptsContext`, if any, accepts the text around it. Where
 * two rules find the same request, the earlier one wins.
 */
export const SOLICITATION_RULES = [
  { type: 'vote', pattern: compileKind('voteRequests', 'gi') },
  { type: 'vote', pattern: compileKind('namedVoteRequests', 'g') },
  { type: 'money', pattern: compileKind('campaignMoneyRequests', 'gi') },
  {
    type: 'money',
    pattern: compileKind('donationRequests', 'gi'),
    acceptsContext: (context) => !CHARITY_PATTERN.test(context) || isElectioneering(context),
  },
  {
    type: 'money',
    pattern: compileKind('moneyHints', 'gi'),
    acceptsContext: isCampaignSpending,
    isIndirect: true,
  },
  {
    type: 'vote',
    pattern: compileKind('supportRequests', 'gi'),
    acceptsContext: isElectioneering,
    isIndirect: true,
  },
  {
    type: 'vote',
    pattern: compileKind('datedSupportRequests', 'gi'),
    acceptsContext: (context) => !isPublicCause(context),
    isIndirect: true,
  },
];
