import { formatCount } from '../format.js';

export const account = {
  export: {
    title: 'Export my data',
    subtitle: 'Everything in your account, as one file',
    running: 'Collecting your data…',
  },
  signOut: {
    title: 'Sign out',
    running: 'Saving your last changes…',
    unsyncedTitle: 'Sign out and lose changes?',
    unsyncedMessage: (count) =>
      `${formatCount(count, 'change')} ${count === 1 ? 'hasn’t' : 'haven’t'} synced yet. Signing out erases your data from this phone, so connect first to keep everything.`,
    confirm: 'Sign out anyway',
  },
  deletion: {
    title: 'Delete account',
    message: 'This can’t be undone. Export your data first if you want a copy.',
    consequences: [
      {
        icon: 'globe-outline',
        title: 'Your public page goes offline',
        subtitle: 'Its address is never given to anyone else',
      },
      { icon: 'paper-plane-outline', title: 'Scheduled campaigns aren’t sent' },
      {
        icon: 'trash-outline',
        title: 'Everything is erased',
        subtitle: 'Drafts, designs, images, contacts and messages',
      },
    ],
    confirmTitle: 'Delete your account?',
    confirmMessage: (email) => `The account for ${email} and all its data will be erased for good.`,
    confirm: 'Delete for good',
    done: 'Your account was deleted.',
  },
  privacy: (providerName) => [
    {
      title: 'What Rostrum keeps',
      text: 'Your email address, your profile, and what you write, design, import and receive in the app. It is stored on this phone and in your account, on Google’s Firebase. The trial stays on this phone.',
    },
    {
      title: 'What is public',
      text: 'Only what you publish on your page. Your sign-in address is never published unless you add it. People you email can see it as the reply address.',
    },
    {
      title: 'The assistant',
      text: `With your permission, your request, writing samples, profile and page go to an AI model run by ${providerName}. Contacts and private notes never do.`,
    },
    {
      title: 'Your supporters',
      text: 'You decide whom to contact and are responsible for their consent. Rostrum records consent, honors every opt-out, and uses their details for nothing else.',
    },
    {
      title: 'Crash reports',
      text: 'Bugsnag receives where in the app an error happened and your phone’s model. Reports hold none of your text or contacts.',
    },
    {
      title: 'Your choices',
      text: 'Export or delete everything in Settings. After deletion, only a scrambled form of your page’s address remains, so nobody else can take it.',
    },
  ],
};
