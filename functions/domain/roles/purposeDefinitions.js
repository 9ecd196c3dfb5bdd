// Writing purposes. `instruction` goes into the prompt; the label and the guiding question that
// users see are in src/i18n/en/roles/purposes.js.

const POST = 'post';
const SPEECH = 'speech';
const PRESS_RELEASE = 'press_release';
const REPLY = 'reply';

const definePurpose = (id, kinds, instruction) => ({ id, kinds, instruction });

export const CAMPAIGN_PURPOSES = [
  definePurpose(
    'announcement',
    [POST, SPEECH, PRESS_RELEASE],
    'Announce the candidacy: who the author is, the office sought, and the one reason for running.',
  ),
  definePurpose(
    'stump_speech',
    [SPEECH],
    'Write a stump speech: a personal story, the problem, up to three priorities, and one request.',
  ),
  definePurpose(
    'issue_position',
    [POST, SPEECH, PRESS_RELEASE],
    'State one position: the local problem, who it affects, and what the author would do if elected.',
  ),
  definePurpose(
    'endorsement',
    [POST, PRESS_RELEASE],
    'Announce an endorsement and thank the endorser. Quote only words that the author supplied.',
  ),
  definePurpose(
    'volunteer_ask',
    [POST, SPEECH],
    'Ask for volunteers for one task, with its time, its place and how to sign up.',
  ),
  definePurpose(
    'fundraising_ask',
    [POST, SPEECH],
    'Ask for a contribution and say what it pays for. Invent no deadline, match or total.',
  ),
  definePurpose(
    'event_invitation',
    [POST, PRESS_RELEASE],
    'Invite people to an event: what, when, where, and why it is worth their time.',
  ),
  definePurpose(
    'debate_statement',
    [SPEECH],
    'Write a debate opening statement: the choice before voters and two concrete commitments.',
  ),
  definePurpose(
    'correct_record',
    [POST, PRESS_RELEASE, REPLY],
    'Correct a claim. Lead with the fact, give its source if supplied, and make no personal attack.',
  ),
  definePurpose(
    'voter_answer',
    [REPLY],
    "Answer a voter's question directly from the author's positions, and promise nothing beyond them.",
  ),
  definePurpose(
    'get_out_the_vote',
    [POST, SPEECH],
    'Ask supporters to plan when and how they will vote. Use only supplied dates, hours and places.',
  ),
  definePurpose(
    'victory',
    [POST, SPEECH, PRESS_RELEASE],
    'Mark a win: thank voters, volunteers and opponents, and address those who voted otherwise.',
  ),
  definePurpose(
    'concession',
    [POST, SPEECH, PRESS_RELEASE],
    'Concede: accept the result, congratulate the winner, and thank supporters.',
  ),
  definePurpose(
    'thank_you',
    [POST, SPEECH],
    'Thank supporters for specific things that they did. Ask for nothing.',
  ),
];

export const OFFICIAL_PURPOSES = [
  definePurpose(
    'explain_vote',
    [POST, SPEECH, PRESS_RELEASE, REPLY],
    'Explain a vote: the question, how the author voted, why, and the strongest concern on the other side.',
  ),
  definePurpose(
    'meeting_recap',
    [POST, PRESS_RELEASE],
    'Recap a meeting: what was decided, what it means for residents, and what comes next.',
  ),
  definePurpose(
    'meeting_notice',
    [POST, PRESS_RELEASE],
    'Give notice of a public event: its subject, time and place, and how residents can take part.',
  ),
  definePurpose(
    'service_notice',
    [POST, PRESS_RELEASE],
    'Write a service notice: what changes, where, from when to when, and whom to contact.',
  ),
  definePurpose(
    'emergency_notice',
    [POST, PRESS_RELEASE],
    'Write an emergency notice in short, calm sentences. Put what to do first. Add no advice that was not supplied.',
  ),
  definePurpose(
    'monthly_update',
    [POST, PRESS_RELEASE],
    'Report the listed actions of the month, the one that matters most to residents first. Add none.',
  ),
  definePurpose(
    'commitment_update',
    [POST, SPEECH, PRESS_RELEASE],
    'Report on a commitment: what was promised, where it stands, who helped, and what remains.',
  ),
  definePurpose(
    'public_input',
    [POST, PRESS_RELEASE],
    'Ask residents for their views: the open question, how to respond, and by when.',
  ),
  definePurpose(
    'budget_explainer',
    [POST, SPEECH, PRESS_RELEASE],
    'Explain a budget decision in household terms. Use only supplied figures.',
  ),
  definePurpose(
    'news_response',
    [POST, PRESS_RELEASE, REPLY],
    'Respond to a news story: what is known, what it means locally, and what the office is doing.',
  ),
  definePurpose(
    'recognition',
    [POST, SPEECH, PRESS_RELEASE],
    'Recognize a person or group for something specific. Keep the attention on them.',
  ),
  definePurpose(
    'condolence',
    [POST, SPEECH, PRESS_RELEASE],
    'Offer condolences briefly. Mention no policy, no achievement of the author and no unsupplied detail.',
  ),
  definePurpose(
    'resident_answer',
    [REPLY],
    'Answer a resident: acknowledge the request, say what happens next, and promise no outcome.',
  ),
  definePurpose(
    'farewell',
    [POST, SPEECH, PRESS_RELEASE],
    'Mark the end of a term: thank residents and staff, and say what was done and what remains.',
  ),
];
