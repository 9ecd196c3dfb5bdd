import { formatCount, formatInstant } from '../format.js';

export const notifications = {
  title: 'Notifications',
  types: {
    mention: { title: 'Mentions', subtitle: 'When a story names you' },
    inbox_message: { title: 'Messages', subtitle: 'When someone writes or volunteers' },
    campaign_result: { title: 'Campaign results', subtitle: 'When sending has finished' },
    event_reminder: {
      title: 'Event reminders',
      subtitle: 'An hour before, or 9 AM for all-day events',
    },
    health_tip: { title: 'Health tips', subtitle: 'One next step, once a week at most' },
  },
  channels: { push: 'Push', email: 'Email' },
  toggleLabel: (typeTitle, channelName) => `${typeTitle} by ${channelName.toLowerCase()}`,
  enableInSettings: 'Enable in system settings',
  allow: 'Allow notifications',
  closedAppHeading: 'When Rostrum is closed',
  closedAppNote:
    'Emails arrive on time, and so do event reminders unless your phone is saving battery. Other push notifications wait until your phone lets Rostrum check, which can take hours, or until you open it. Keep email on for anything urgent. A run of mentions or messages is grouped every 10 minutes.',
  burstTitle: (count) => `${formatCount(count, 'update')} in Rostrum`,
  reminderBody: ({ is_all_day, starts_at, time_zone, location }) =>
    [is_all_day ? 'Today' : `Starts at ${formatInstant(starts_at, 'time', time_zone)}`, location]
      .filter(Boolean)
      .join(' · '),
  shortcuts: { new_post: 'New post', news: 'News', contacts: 'Contacts' },
};
