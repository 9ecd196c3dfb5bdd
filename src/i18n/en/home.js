import { formatNumber } from '../format.js';

export const home = {
  greeting: (hour, name) => {
    if (hour < 12) return `Good morning, ${name}`;
    return hour < 18 ? `Good afternoon, ${name}` : `Good evening, ${name}`;
  },
  settings: 'Settings',
  health: 'Campaign health',
  healthHint: 'Publish five posts in two weeks to raise it',
  credits: 'AI credits',
  creditsUsed: (used, limit) => `${formatNumber(used)} / ${formatNumber(limit)} used`,
  recentDrafts: 'Pick up where you left off',
};
