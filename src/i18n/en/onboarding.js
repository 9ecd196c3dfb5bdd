import { formatCount } from '../format.js';
import { getLocalExamples, isForeignTopic, listSuggestedTopics } from './onboarding/examples.js';

export const onboarding = {
  getLocalExamples,
  stepCounter: (stepNumber, stepCount) => `Step ${stepNumber} of ${stepCount}`,
  finish: 'Finish',
  useOtherAccount: 'Use another account',
  role: {
    title: 'Where are you in public life?',
    subtitle: 'This shapes your suggestions, templates and public page. You can change it later.',
    options: {
      candidate: {
        title: 'I’m running for office',
        subtitle: 'A plan that counts down to election day',
        officeLabel: 'Office you’re running for',
      },
      official: {
        title: 'I hold office',
        subtitle: 'Report progress and answer residents',
        officeLabel: 'Office you hold',
      },
      both: {
        title: 'I hold office and I’m running',
        subtitle: 'Official and campaign work stay apart',
        officeLabel: 'Office you hold',
      },
    },
    planPreview: (dayCount) =>
      `${formatCount(dayCount, 'day')} to go. You’ll get a step-by-step plan that fits.`,
    officeRequired: 'Enter the office.',
  },
  identity: {
    title: 'Tell us about you',
    subtitle: 'Your name goes on what you publish. Your area picks your news.',
    nameLabel: 'Your name',
    namePlaceholder: 'As people know you',
    nameRequired: 'Enter your name.',
    regionLabel: 'Town or area',
    regionRequired: 'Enter your town or area.',
    countryLabel: 'Country',
    languageLabel: 'Language you write in',
    timeZoneLabel: 'Time zone',
    timeZoneUnknown: 'This phone doesn’t know that time zone. Choose a nearby one.',
  },
  topics: {
    title: 'What do you care about?',
    subtitle: 'Your topics pick your news and give you ideas for posts and your page.',
    counter: (count, maxCount) => `${count} of ${maxCount} chosen`,
    listSuggestedTopics,
    isForeignTopic,
    customLabel: 'Add your own',
    customPlaceholder: 'Night buses',
    addTopic: 'Add topic',
    limitReached: (maxCount) => `That’s all ${maxCount}. Remove one to add another.`,
  },
  voice: {
    title: 'How do you sound?',
    subtitle: 'Set your tone, and paste something you wrote so drafts sound like you.',
    samplesHeading: 'Your writing (optional)',
    sampleLabel: (sampleNumber) => `Writing sample ${sampleNumber}`,
    samplePlaceholder: 'Paste a post, an email or part of a speech',
    samplesHint: 'Nothing to paste? Finish now, and add your writing later in Settings.',
    addSample: 'Add another sample',
  },
};
