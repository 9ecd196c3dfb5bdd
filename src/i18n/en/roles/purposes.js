const describePurpose = (label, question) => ({ label, question });

export const purposes = {
  announcement: describePurpose('Announcement', 'What made you decide to run?'),
  stump_speech: describePurpose(
    'Stump speech',
    'What’s your story, and what three things will you do?',
  ),
  issue_position: describePurpose(
    'Take a position',
    'What’s the problem, and what would you do about it?',
  ),
  endorsement: describePurpose('Endorsement', 'Who is backing you, and what did they say?'),
  volunteer_ask: describePurpose(
    'Ask for volunteers',
    'What do you need help with, when and where?',
  ),
  fundraising_ask: describePurpose(
    'Ask for donations',
    'How much do you need, and what will it pay for?',
  ),
  event_invitation: describePurpose(
    'Event invitation',
    'What’s happening, and why should people come?',
  ),
  debate_statement: describePurpose('Debate opening', 'What choice do voters face in this race?'),
  correct_record: describePurpose('Correct the record', 'What was said, and what are the facts?'),
  voter_answer: describePurpose('Answer a voter', 'What’s your honest answer, in one sentence?'),
  get_out_the_vote: describePurpose('Get out the vote', 'When, where and how can people vote?'),
  victory: describePurpose('Victory', 'Who got you here, and what will you do first?'),
  concession: describePurpose('Concession', 'Who won, and what are you proud of?'),
  thank_you: describePurpose('Thank you', 'Who helped, and what did they do?'),
  explain_vote: describePurpose('Explain a vote', 'How did you vote, and what decided it for you?'),
  meeting_recap: describePurpose('Meeting recap', 'What was decided, and what happens next?'),
  meeting_notice: describePurpose(
    'Meeting notice',
    'What’s on the agenda, and how can people take part?',
  ),
  service_notice: describePurpose('Service notice', 'What’s changing, where, and for how long?'),
  emergency_notice: describePurpose(
    'Emergency notice',
    'What should people do right now, and where can they get help?',
  ),
  monthly_update: describePurpose('Monthly update', 'What did you get done this month?'),
  commitment_update: describePurpose(
    'Progress report',
    'What did you promise, and where does it stand?',
  ),
  public_input: describePurpose(
    'Ask for input',
    'What’s being decided, and how can people weigh in?',
  ),
  budget_explainer: describePurpose(
    'Explain the budget',
    'Where does the money go, and what changes for a household?',
  ),
  news_response: describePurpose(
    'Respond to news',
    'What happened, and what are you doing about it?',
  ),
  recognition: describePurpose('Recognition', 'Who deserves thanks, and for what?'),
  condolence: describePurpose(
    'Condolence',
    'Who has died, and what did they mean to the community?',
  ),
  resident_answer: describePurpose(
    'Answer a resident',
    'What can you do, and when will they hear more?',
  ),
  farewell: describePurpose(
    'Farewell',
    'What are you proud of, and what’s left for your successor?',
  ),
};
