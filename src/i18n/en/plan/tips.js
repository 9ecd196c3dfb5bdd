/** How to do the steps that happen outside the app, by template id. */
export const tips = {
  file_papers: [
    'Ask the election office for the forms, any fee and any signatures you need.',
    'Collect more signatures than the minimum, if the rules allow. Some won’t count.',
    'Check how your name will be printed, and get a dated receipt.',
  ],
  finance_rules: [
    'Pick someone careful with paperwork, and ask whether you must register them.',
    'Ask about limits on donations and spending, and when reports are due.',
    'Keep campaign money in its own account, and save every receipt.',
  ],
  vote_goal: [
    'Look up how many people voted for this seat in the last three similar elections.',
    'Take the most votes that it took to win, and add a tenth.',
    'Split that number by neighborhood, starting where you’re best known.',
  ],
  house_party: [
    'Ask the host to invite three times as many people as they hope will come.',
    'Speak for five minutes, then take questions.',
    'Put your QR code by the door, and ask who will host the next one.',
  ],
  knock_doors: [
    'Go in daylight, with a partner.',
    'Say your name and the office, then ask what matters to them.',
    'Note who supports you, and ask if you may stay in touch.',
  ],
  town_hall: [
    'Choose a free, step-free room that people already know.',
    'Show the event on your page, and invite your list a week ahead.',
    'If you don’t know an answer, say so and follow up.',
  ],
  interview: [
    'Offer the reporter a local story, not just your candidacy.',
    'Decide on the one sentence you want quoted.',
    'Assume that everything you say can be printed.',
  ],
  fill_shifts: [
    'List each job with a place and a two-hour slot.',
    'Ask people one by one for a particular slot.',
  ],
  call_supporters: [
    'Check the rules on calls, and call in the early evening.',
    'Have polling places and hours in front of you.',
  ],
  final_doors: [
    'Visit only the people who said yes or maybe.',
    'Leave a card with the polling place and hours.',
  ],
  election_day: [
    'Ask the election office what campaigning is allowed on the day.',
    'Give every volunteer one number to call.',
    'Find out where the count is and who may watch it.',
  ],
  collect_signs: [
    'Ask how soon signs must be down.',
    'Thank each host, and keep the signs for next time.',
  ],
  final_report: [
    'Collect every invoice, and go through the account with your treasurer.',
    'Ask what you may do with money that’s left before you move it.',
  ],
  debrief: [
    'Compare each neighborhood’s result with where you knocked.',
    'Write down three things to repeat and three to drop.',
  ],
};
