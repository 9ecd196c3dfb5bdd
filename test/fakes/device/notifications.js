import { createLinkQueue } from '../../../src/utils/createLinkQueue.js';

/** `answer` is the user's reply to the permission prompt. `pushLink` is a tap on a notification. */
export function createFakeNotifications({ answer = 'granted' } = {}) {
  const fake = {
    ...createLinkQueue(),
    status: 'undetermined',
    shownNotifications: [],
    reminders: [],
    getPermissionStatus: async () => fake.status,
    register: async () => (fake.status = answer),
    showNotification: async (notification) => fake.shownNotifications.push(notification),
    replaceReminders: async (reminders) => (fake.reminders = reminders),
    clearNotifications: async () => Object.assign(fake, { shownNotifications: [], reminders: [] }),
  };
  return fake;
}
