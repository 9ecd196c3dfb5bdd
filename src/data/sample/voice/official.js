export const officialVoice = {
  posts: [
    'Ward 5 update: repaving on Mill Road is finished. I appreciate your patience with the detours. My door is always open.',
    'Ward 5 update: I voted for the library roof repair tonight, because waiting would only raise the cost. My door is always open.',
    'I walked the river trail with our parks crew this morning. I am glad to report that the footbridge is safe to use again.',
    'Ward 5 update: leaf pickup starts on the east side next week. I will post the map as soon as I have it. My door is always open.',
    'I have read the draft budget and marked my questions. I would like to hear yours before I cast my vote.',
    'Ward 5 update: the streetlights on Orchard Lane are working again. I am grateful to the neighbors who reported them. My door is always open.',
    'Ward 5 update: I will hold office hours at the branch library on Saturday. You do not need an appointment. My door is always open.',
    'I asked the transit authority for its ridership counts by stop. I will share them here when I receive them.',
  ],
  longTexts: [
    'Thank you, Madam President. I would like to explain my vote.\n\nI have heard from many residents about the condition of Mill Road. I have driven it myself, and I have seen the repair bills that people bring to my office hours. The engineers tell us that patching will not hold through another winter.\n\nI do not take the cost lightly. I asked staff whether the work could be done in stages, and I am satisfied that it would cost more that way. I also asked for a weekly progress report, which I will publish.\n\nI will vote yes, and I will answer for the result.',
  ],
  avoidedPhrases: ['taxpayer dollars', 'game changer'],
  swaps: { thoroughfare: 'road' },
  instructions: ['Say how to reach my office when people may need help.'],
};
