const describeStep = (title, reason) => ({ title, reason });

export const steps = {
  key_dates: describeStep(
    'Get your deadlines from the election office',
    'One missed date can keep you off the ballot.',
  ),
  bio: describeStep(
    'Write down why you’re running',
    'It’s the first thing every voter and reporter will ask.',
  ),
  positions: describeStep(
    'Choose your three main issues',
    'People remember three things. They won’t remember ten.',
  ),
  file_papers: describeStep(
    'File your candidacy papers',
    'Filing early leaves time to fix a rejected form or signature.',
  ),
  finance_rules: describeStep(
    'Find a treasurer and learn the money rules',
    'Ask what you must set up before you take or spend anything.',
  ),
  disclaimer: describeStep(
    'Write your “paid for by” line',
    'Many places require one, and reprinting is expensive.',
  ),
  brand: describeStep(
    'Pick your colors and font',
    'The same look everywhere makes a new name familiar.',
  ),
  publish_page: describeStep(
    'Publish your page',
    'People who hear your name will look it up that day.',
  ),
  announce: describeStep(
    'Announce that you’re running',
    'Call family and key allies first, then tell everyone.',
  ),
  first_contacts: describeStep(
    'Sign up 25 people you already know',
    'Your first volunteers and donors are in your phone. Ask before you add them.',
  ),
  vote_goal: describeStep(
    'Work out how many votes you need',
    'The last three results for this seat tell you how many doors to knock.',
  ),
  teach_voice: describeStep(
    'Add three things you’ve written',
    'Drafts that sound like you save time when it gets busy.',
  ),
  press_release: describeStep(
    'Introduce yourself to local reporters',
    'They call the candidates whose number they have.',
  ),
  follow_news: describeStep(
    'Start reading the local news daily',
    'Voters will ask about this morning’s story at the door.',
  ),
  stump_speech: describeStep(
    'Write a two-minute stump speech',
    'You’ll be asked to say a few words with no warning.',
  ),
  ask_donations: describeStep(
    'Set a budget and ask for first donations',
    'People give when they know what their money buys.',
  ),
  ask_volunteers: describeStep(
    'Recruit your first five volunteers',
    'One clear job at a set time gets more yeses than “get involved.”',
  ),
  first_email: describeStep(
    'Send supporters a first update',
    'A list that hears nothing forgets it signed up.',
  ),
  house_party: describeStep(
    'Have a friend host a meet and greet',
    'Their neighbors trust them, and will give you a hearing.',
  ),
  check_in: describeStep(
    'Send supporters this month’s update',
    'A long race is won by staying in touch.',
  ),
  handout: describeStep(
    'Make a card to leave at doors',
    'Most people won’t be home. Your name can still be.',
  ),
  knock_doors: describeStep(
    'Knock your first 50 doors',
    'Start where people vote most, and listen more than you talk.',
  ),
  issue_post: describeStep(
    'Post about the issue you hear most',
    'Use the words voters used, and say what you’d do.',
  ),
  endorsement: describeStep(
    'Win an endorsement and share it',
    'Voters who don’t know you rely on someone they do.',
  ),
  town_hall: describeStep(
    'Hold an open question-and-answer night',
    'Book a small room. A full one feels like momentum.',
  ),
  grow_list: describeStep(
    'Reach 100 supporters with your QR code',
    'You can only remind the people you can reach.',
  ),
  debate_opening: describeStep(
    'Prepare for a candidate forum',
    'Write your opening, then rehearse the five questions you dread.',
  ),
  interview: describeStep(
    'Give a local interview',
    'One story reaches more people than a week of doors.',
  ),
  check_mentions: describeStep(
    'Check what’s being said about you',
    'Correct a real error once, calmly, before voting starts.',
  ),
  answer_messages: describeStep(
    'Answer everyone who has written in',
    'Someone who asks a question is close to deciding.',
  ),
  registration_reminder: describeStep(
    'Remind people to register',
    'A supporter who misses the deadline can’t vote for you.',
  ),
  primary_reminder: describeStep(
    'Remind supporters about the primary',
    'Few people vote in one, so each reminder counts for more.',
  ),
  early_voting_reminder: describeStep(
    'Tell supporters early voting is open',
    'Each early vote is one less person to chase on the day.',
  ),
  voting_guide: describeStep(
    'Post when, where and how to vote',
    'People with a plan are more likely to go. Link to the official source.',
  ),
  fill_shifts: describeStep(
    'Fill volunteer shifts for the final days',
    'Book more people than you need, and confirm the night before.',
  ),
  call_supporters: describeStep(
    'Call every supporter',
    'Stop persuading now. Ask when they’ll vote and how they’ll get there.',
  ),
  victory_speech: describeStep(
    'Write your victory speech',
    'You’ll be too tired that night to remember everyone.',
  ),
  concession_speech: describeStep(
    'Write a concession, just in case',
    'People remember a gracious one if you run again.',
  ),
  final_doors: describeStep(
    'Go back to your supporters’ doors',
    'Spend the last days on people who like you but may not vote.',
  ),
  final_reminder: describeStep(
    'Send a last reminder to vote',
    'Keep it to hours and places. Check for a quiet period first.',
  ),
  election_day: describeStep(
    'Run election day',
    'Vote, feed your volunteers, and follow the rules near polling places.',
  ),
  thank_voters: describeStep(
    'Thank voters publicly',
    'Win or lose, do it while they’re still listening.',
  ),
  thank_volunteers: describeStep(
    'Thank your volunteers and donors',
    'They’re the start of whatever you do next.',
  ),
  collect_signs: describeStep(
    'Take down your signs',
    'Neighbors notice, and some places fine for late ones.',
  ),
  final_report: describeStep(
    'Pay bills and ask about final reports',
    'Reporting duties often continue after the vote.',
  ),
  debrief: describeStep(
    'Talk through what worked',
    'Write it down with your team before you all forget.',
  ),
};
