import { formatCount } from '../../format.js';

const defineHabit = (label, match, mismatch) => ({
  label: () => label,
  match: () => match,
  mismatch: () => mismatch,
});

/** For each trait type: its chip, and the reasons shown when a text has it or lacks it. */
export const traits = {
  short_sentences: defineHabit(
    'Short sentences',
    'Short sentences, like yours',
    'Your sentences are usually shorter',
  ),
  long_sentences: defineHabit(
    'Long sentences',
    'Long sentences, like yours',
    'Your sentences are usually longer',
  ),
  varied_rhythm: defineHabit(
    'Varied rhythm',
    'Your mix of short and long sentences',
    'You usually mix short and long sentences',
  ),
  even_rhythm: defineHabit(
    'Steady rhythm',
    'Your steady rhythm',
    'Your sentences are usually closer in length',
  ),
  first_person_plural: defineHabit(
    'Says “we”',
    'Says “we,” as you do',
    'You usually say “we,” not “I”',
  ),
  first_person_singular: defineHabit(
    'Says “I”',
    'Says “I,” as you do',
    'You usually say “I,” not “we”',
  ),
  contractions: defineHabit(
    'Uses contractions',
    'Contractions, the way you use them',
    'You usually write “it’s,” not “it is”',
  ),
  no_contractions: defineHabit(
    'No contractions',
    'Words written out in full, like yours',
    'You usually write “it is,” not “it’s”',
  ),
  familiar_address: defineHabit(
    'Says “tú”',
    'Says “tú,” as you do',
    'You usually say “tú,” not “usted”',
  ),
  formal_address: defineHabit(
    'Says “usted”',
    'Says “usted,” as you do',
    'You usually say “usted,” not “tú”',
  ),
  questions: defineHabit(
    'Asks questions',
    'Asks a question, as you often do',
    'You usually ask a question',
  ),
  exclamations: defineHabit(
    'Exclamation marks',
    'Exclamation marks, like yours',
    'You usually use an exclamation mark',
  ),
  dashes: defineHabit('Uses dashes', 'Dashes, like yours', 'You usually use a dash'),
  ellipses: defineHabit('Trails off…', 'Trails off, as you do', 'You usually trail off with “…”'),
  semicolons: defineHabit(
    'Uses semicolons',
    'Semicolons, like yours',
    'You usually use semicolons',
  ),
  ampersands: defineHabit('Writes “&”', 'Your “&” for “and”', 'You usually write “&” for “and”'),
  emoji: defineHabit('Uses emoji', 'Emoji, like yours', 'You usually add emoji'),
  hashtags: defineHabit('Uses hashtags', 'A hashtag, as usual', 'You usually add a hashtag'),
  no_emoji: defineHabit('No emoji', 'No emoji, as usual', 'You don’t usually use emoji'),
  no_hashtags: defineHabit(
    'No hashtags',
    'No hashtags, as usual',
    'You don’t usually use hashtags',
  ),
  no_exclamations: defineHabit(
    'No exclamation marks',
    'No exclamation marks, as usual',
    'You don’t usually use exclamation marks',
  ),
  american_spelling: defineHabit(
    'American spelling',
    'American spelling, like yours',
    'You usually use American spelling',
  ),
  british_spelling: defineHabit(
    'British spelling',
    'British spelling, like yours',
    'You usually use British spelling',
  ),
  opening: {
    label: ({ value }) => `Opens “${value}”`,
    match: ({ value }) => `Your opening “${value}”`,
    mismatch: ({ value }) => `You usually open with “${value}”`,
  },
  closing: {
    label: ({ value }) => `Ends “${value}”`,
    match: ({ value }) => `Your sign-off “${value}”`,
    mismatch: ({ value }) => `You usually end with “${value}”`,
  },
  frequent_hashtag: {
    label: ({ value }) => value,
    match: ({ value }) => `Your hashtag ${value}`,
    mismatch: ({ value }) => `You usually add ${value}`,
  },
  frequent_emoji: {
    label: ({ value }) => `Uses ${value}`,
    match: ({ value }) => `Your ${value}`,
    mismatch: ({ value }) => `You usually add ${value}`,
  },
  phrase: {
    label: ({ value }) => `Says “${value}”`,
    match: ({ value }) => `Your phrase “${value}”`,
    mismatch: ({ value }) => `You often say “${value}”`,
  },
  sentence_length: {
    match: ({ actual }) => `About ${formatCount(actual, 'word')} a sentence, close to yours`,
    mismatch: ({ actual, usual }) =>
      `About ${formatCount(actual, 'word')} a sentence; you usually write ${usual}`,
  },
  text_length: {
    match: () => 'About as long as you usually write',
    mismatch: ({ actual, usual }) =>
      `${actual > usual ? 'Longer' : 'Shorter'} than your usual ${formatCount(usual, 'word')}`,
  },
};
