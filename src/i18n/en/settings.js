import { formatCount } from '../format.js';

export const settings = {
  title: 'Settings',
  sections: { you: 'You', work: 'Your work', app: 'App', account: 'Account', about: 'About' },
  items: {
    ProfileSettings: { title: 'Profile', subtitle: 'Name, area, language and time zone' },
    RoleSettings: { title: 'Role and dates', subtitle: 'Office, election day and term' },
    TopicSettings: { title: 'Topics', subtitle: 'What you follow and write about' },
    MyVoice: { title: 'My voice', subtitle: 'Tone, habits and rules' },
    WritingSamples: { title: 'Writing samples', subtitle: 'Add or delete style samples' },
    BrandKit: { title: 'Brand kit', subtitle: 'Colors, font and logo' },
    NewsSources: { title: 'News sources', subtitle: 'Where your news comes from' },
    NotificationSettings: { title: 'Notifications', subtitle: 'Push and email' },
    AssistantSettings: { title: 'Assistant and credits', subtitle: 'Usage and permission' },
    PrivacyNotice: { title: 'Privacy notice' },
    Licenses: { title: 'Licenses and credits' },
  },
  appearance: {
    heading: 'Appearance',
    options: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  },
  credits: {
    remaining: (count) => `${formatCount(count, 'credit')} left`,
    resetDate: (date) => `They reset on ${date}.`,
    usageHeading: 'What they went on',
    usageTypes: {
      draft: { title: 'Drafts', subtitle: '1 credit for up to three versions' },
      rewrite: { title: 'Rewrites', subtitle: '1 credit each' },
      adapt: { title: 'Channel versions', subtitle: '1 credit a channel' },
      summary: { title: 'News summaries', subtitle: '1 credit, once a story' },
    },
    consentTitle: 'Allow the assistant',
  },
  licenses: {
    dataHeading: 'Data',
    softwareHeading: 'Software and fonts',
  },
};
