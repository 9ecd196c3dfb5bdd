// Fictional drafts by role. `modelTexts` are the versions that the assistant wrote, and `body` is
// what the user made of the first.

const SPEECH_CLOSING =
  'So here is what I’m asking. Before you leave tonight, write down the one thing on your street that you’d fix first, and hand it to me. I’ll read every one, and I’ll tell you what happened to it.\n\nThank you.';

/** A published post in which the user changed the model's "citizens" to `ownWord`. */
function buildEditedPost(ownWord, { body, ...values }) {
  return { ...values, isPublished: true, body, modelTexts: [body.replace(ownWord, 'citizens')] };
}

const NIGHT_BUS_POST = {
  slug: 'night-bus',
  ageHours: 1,
  step: 'text',
  idea: 'Keep the late Route 12 running. Nurses and kitchen staff depend on it. Hearing is Thursday.',
  modelTexts: [
    'Neighbors, the late Route 12 is how nurses and kitchen staff get home. 1,400 riders count on it.\n\nWe can keep it running. Come to Thursday’s hearing and say so with me.',
    'A nurse finishes her shift and walks to the stop. Will Route 12 still come?\n\nThat’s up to us. Come to Thursday’s hearing.',
    'Come to the hearing on Thursday at [time and place]. Route 12 is how nurses and kitchen staff get home, and a full room can keep it running.',
  ],
};

const candidate = [
  { ...NIGHT_BUS_POST, purpose: 'issue_position' },
  {
    slug: 'town-hall-speech',
    ageHours: 20,
    kind: 'speech',
    step: 'text',
    purpose: 'stump_speech',
    event_id: 'sample-event-town-hall',
    idea: 'Three things: buses that run late, homes people can afford, a safe walk to school.',
    details: {
      occasion: 'Town hall at Eastside Library',
      audience: 'Ward 3 residents',
      minutes: 2,
    },
    modelTexts: [
      `Neighbors, thank you for coming. I know what it takes to be here on a weeknight.\n\nI’ve knocked on 2,000 doors in Ward 3, and I keep hearing the same three things.\n\nYou want to get home. If you close a kitchen or finish a hospital shift, the bus should still be running when you walk out.\n\nYou want to stay. People who grew up here are packing boxes because the rent went up again. We can build more homes, and we can get repairs done in the ones we have.\n\nAnd you want your kids safe. No parent should hold their breath at the corner of Elm Street.\n\nNone of that is too much to ask. It takes someone who shows up, and keeps showing up.\n\n${SPEECH_CLOSING}`,
    ],
  },
  {
    slug: 'volunteers',
    ageHours: 30,
    step: 'idea',
    purpose: 'volunteer_ask',
    idea: 'We need ten more people to knock doors on Saturday. No experience needed.',
  },
  {
    slug: 'repair-release',
    ageHours: 50,
    kind: 'press_release',
    step: 'publish',
    idea: 'Announce the tenant repair hotline plan.',
    details: { headline: 'Reyes proposes a repair hotline for tenants' },
    body: 'City Council candidate Dana Reyes today proposed a single phone number that tenants can call when a landlord leaves a repair undone.\n\nEach call would get a case number, and the city would publish how long cases take to close.\n\n“Nobody should spend a week without heat because they don’t know who to call,” Reyes said.',
  },
  buildEditedPost('neighbors', {
    slug: 'thanks',
    ageHours: 60,
    idea: 'Thank the people who came to the kickoff',
    body: 'We ran out of chairs last night. Thank you to all the neighbors who came to the kickoff. We’re just getting started.',
  }),
  buildEditedPost('neighbors', {
    slug: 'streetlights',
    ageHours: 130,
    idea: 'Streetlights are out on Canal Street',
    body: 'The streetlights on Canal Street have been out for weeks. Our neighbors deserve a safe walk home. We’ve reported every pole.',
  }),
  buildEditedPost('neighbors', {
    slug: 'market',
    ageHours: 220,
    idea: 'Find me at the farmers market',
    body: 'We’ll have a table at the farmers market this weekend. The best ideas come from neighbors who stop to talk. Come say hello.',
  }),
];

const officeDrafts = [
  {
    slug: 'pothole-reply',
    ageHours: 5,
    kind: 'reply',
    step: 'text',
    idea: 'Answer about the Birch Avenue potholes',
    source_text:
      'The potholes on Birch Avenue have been there since the fall. Is anyone going to fix them?',
    details: { stance: 'answer', length: 'short' },
    modelTexts: [
      'Thank you for telling me about Birch Avenue. You are right that the repair is overdue. I have asked Public Works for a date, and I will write to you again by [date].',
    ],
  },
  {
    slug: 'town-hall-speech',
    ageHours: 20,
    kind: 'speech',
    step: 'text',
    purpose: 'budget_explainer',
    event_id: 'sample-event-town-hall',
    idea: 'What the draft budget pays for, what it leaves out, and how to weigh in.',
    details: { occasion: 'Town hall at Eastside Library', audience: 'Residents', minutes: 2 },
    modelTexts: [
      `Good evening, and thank you for coming.\n\nA budget is a list of choices, and you should be able to read it. Tonight I will tell you what this one pays for and what it leaves out.\n\nIt pays to repave 14 miles of streets, starting with those that you reported most. It keeps this library open on Sundays.\n\nIt does not yet pay for the late bus. I believe that is a mistake, and the council has not voted.\n\n${SPEECH_CLOSING}`,
    ],
  },
  {
    slug: 'repair-release',
    ageHours: 50,
    kind: 'press_release',
    step: 'publish',
    idea: 'Announce the street repair map.',
    details: { headline: 'Riverton publishes a map of street repairs' },
    body: 'Residents can now see which streets will be repaired, and when, on a map that the city updates every week.\n\nThe map also shows each reported pothole and how long it has been waiting.',
  },
  buildEditedPost('residents', {
    slug: 'recap',
    ageHours: 60,
    idea: 'Recap of the council meeting',
    body: 'The council approved new lighting for Riverside Park last night. Thank you to the residents who came to speak. It made a difference.',
  }),
  buildEditedPost('residents', {
    slug: 'collection',
    ageHours: 130,
    idea: 'Trash collection moves by a day',
    body: 'Trash collection runs one day late next week. Please tell any residents on your street who are not online.',
  }),
  buildEditedPost('residents', {
    slug: 'office-hours',
    ageHours: 220,
    idea: 'Office hours are open to everyone',
    body: 'My office hours are open to all residents, with no appointment. Bring a question, a complaint or an idea.',
  }),
].map((draft) => ({ ...draft, scope: 'official' }));

export const DRAFT_TEXTS = {
  candidate,
  official: [{ ...NIGHT_BUS_POST, scope: 'official', purpose: 'public_input' }, ...officeDrafts],
  both: [candidate[0], candidate[2], ...officeDrafts],
};
