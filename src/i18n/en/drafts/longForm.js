import { formatCount } from '../../format.js';

function formatDuration(seconds) {
  const minutes = Math.floor(seconds / 60);
  return minutes === 0 ? `${seconds} sec` : `${minutes} min ${seconds % 60} sec`;
}

export const longForm = {
  steps: { idea: 'Brief', text: 'Text', publish: 'Finish' },
  headings: {
    speech: 'Where are you speaking?',
    press_release: 'What’s the news?',
    reply: 'What are you answering?',
  },
  briefs: {
    speech: {
      label: 'What do you want to say?',
      placeholder: 'Your main points, a story to tell, and what you want people to do.',
    },
    press_release: {
      label: 'The announcement',
      placeholder: 'Who, what, when, where and why it matters.',
    },
    reply: { label: 'Points to make (optional)', placeholder: 'Facts or promises to include.' },
  },
  briefRequired: 'Say what it’s about first.',
  source: {
    label: 'Their text',
    placeholder: 'Paste the comment, letter or article.',
    hint: 'Leave out names and details that should stay private.',
  },
  sourceRequired: 'Paste the text you’re answering first.',
  details: {
    occasion: { label: 'Occasion', placeholder: 'Town hall at the library' },
    audience: { label: 'Audience', placeholder: 'Parents and teachers' },
    headline: { label: 'Headline', placeholder: 'Leave empty and the assistant writes one' },
    dateline: { label: 'Dateline', placeholder: 'Town, date' },
    quote: { label: 'Your quote', placeholder: 'The sentence you’d like to see in print' },
    boilerplate: {
      label: 'About you',
      placeholder: 'Two or three sentences that close every release',
    },
    press_contact: { label: 'Press contact', placeholder: 'Name, phone and email' },
  },
  closingHeading: 'Kept for your next release',
  length: 'Length',
  lengths: { short: 'Short', medium: 'Medium', long: 'Long' },
  minutes: (count) => `${count} min`,
  targetWords: (count) => `About ${formatCount(count, 'word')}`,
  stance: 'How do you want to respond?',
  stances: {
    thank: 'Thank',
    answer: 'Answer',
    disagree: 'Disagree',
    correct: 'Correct',
    decline: 'Decline',
  },
  wordCount: (count) => formatCount(count, 'word'),
  speakingTime: (seconds, minutes) => `${formatDuration(seconds)} of ${minutes} min`,
  overTime: (seconds) => `${formatDuration(seconds)} over`,
  speakingTimeLabel: 'Speaking time',
  showTools: 'Check and rewrite',
  finish: 'Finish',
  print: 'Print',
  savePdf: 'Save as PDF',
  release: {
    quoteMissing: 'The quote from your brief isn’t in the text.',
    contactMissing: 'Reporters need someone to call. Add a press contact.',
  },
  teleprompter: {
    open: 'Open teleprompter',
    close: 'Close teleprompter',
    start: 'Start',
    pause: 'Pause',
    restart: 'Back to the start',
    slower: 'Slower',
    faster: 'Faster',
    textSize: 'Change text size',
    pace: (wordsPerMinute) => `${wordsPerMinute} words a minute`,
    remaining: (seconds) => `${formatDuration(seconds)} left`,
  },
};
