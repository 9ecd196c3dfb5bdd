export const MAX_INSTRUCTION_LENGTH = 500;

/** Each rewrite's instruction to the model. */
export const REWRITES = {
  shorter: 'Make it about a third shorter. Keep the main point and the request to the reader.',
  warmer: 'Make it warmer and more personal, without flattery.',
  bolder: 'Make it bolder: direct statements, active verbs and no hedging. Add no insult.',
  simpler: 'Make it simpler: everyday words and short sentences that a twelve-year-old follows.',
  more_like_me:
    'Make it read as the author writes: follow the rhythm, vocabulary and habits of the samples and traits closely.',
  translate:
    'Translate it into the language of the language element. Leave names, links and hashtags as they are.',
  custom: 'Change it as the author asks in the change_request element.',
};
