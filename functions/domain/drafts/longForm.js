export const MAX_SPEECH_MINUTES = 30;
export const DEFAULT_WORDS_PER_MINUTE = 130;
export const REPLY_STANCES = ['thank', 'answer', 'disagree', 'correct', 'decline'];
export const TEXT_LENGTHS = ['short', 'medium', 'long'];

/** The longest value of each text in a draft's `details`. */
export const MAX_DETAIL_LENGTHS = {
  occasion: 200,
  audience: 200,
  headline: 200,
  dateline: 160,
  quote: 1000,
  boilerplate: 1500,
  press_contact: 400,
};

export const DEFAULT_DETAILS = {
  speech: { occasion: '', audience: '', minutes: 3 },
  press_release: {
    headline: '',
    dateline: '',
    quote: '',
    boilerplate: '',
    press_contact: '',
    length: 'medium',
  },
  reply: { stance: 'answer', length: 'medium' },
};

const WORD_COUNTS = {
  press_release: { short: 200, medium: 350, long: 500 },
  reply: { short: 50, medium: 120, long: 300 },
};

export function getTargetWordCount(kind, details) {
  return kind === 'speech'
    ? details.minutes * DEFAULT_WORDS_PER_MINUTE
    : WORD_COUNTS[kind][details.length];
}
