import { formatCount } from '../format.js';

export const health = {
  title: 'Campaign health',
  cardLabel: (total, advice) => `Campaign health, ${total} out of 100. ${advice}`,
  dimensions: {
    message: { name: 'Message', rule: '3 positions or commitments on your page' },
    presence: { name: 'Presence', rule: 'Your page is published' },
    audience: { name: 'Audience', rule: '500 contacts who agreed to hear from you' },
    content: { name: 'Content', rule: '5 posts published in the last 14 days' },
    calendar: { name: 'Calendar', rule: '4 events in the next 30 days' },
    awareness: { name: 'Awareness', rule: '10 articles opened in the last 7 days' },
  },
  trend: ({ change, dayCount }) => {
    if (dayCount === 0) return 'Your trend starts today';
    const period = formatCount(dayCount, 'day');
    if (change === 0) return `No change in ${period}`;
    return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} in ${period}`;
  },
  trendEmpty: 'Come back tomorrow to see how it moves.',
  trendChart: (firstTotal, lastTotal) => `Trend from ${firstTotal} to ${lastTotal}`,
  suggestionsHeading: 'Do next',
  suggestionLabel: (summary, detail) => `${summary}. ${detail}`,
  gain: (gain) => `+${gain}`,
  perfect: 'Full marks in all six. Keep it up.',
  rulesHeading: 'What scores 100',
  rulesHint: 'Your total is the average of the six.',
};
