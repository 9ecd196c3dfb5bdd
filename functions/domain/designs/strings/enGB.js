import { enUS } from './enUS.js';

export const enGB = {
  ...enUS,
  prompts: { ...enUS.prompts, location: 'Add the venue' },
  event: { ...enUS.event, title: 'Public meeting' },
  officeHours: { ...enUS.officeHours, title: 'Advice surgery' },
  endorsement: (firstName) => `I’m backing ${firstName}`,
  electionDay: 'On polling day',
  countdown: {
    ...enUS.countdown,
    undated: { number: 'Soon', headline: 'Polling day is coming' },
    today: { number: 'Today', headline: 'is polling day' },
    headline: (dayCount) => `${dayCount === 1 ? 'day' : 'days'} until polling day`,
  },
  volunteer: {
    ...enUS.volunteer,
    details: 'Canvass, deliver leaflets or display a poster. One hour helps.',
  },
  votingPlan: {
    ...enUS.votingPlan,
    steps: ['Check you’re registered', 'Find your polling station', 'Check if you need ID'],
  },
  thankYou: {
    ...enUS.thankYou,
    details: (town) => enUS.thankYou.details(town || 'Neighbours'),
  },
};
