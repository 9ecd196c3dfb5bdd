// A browser tab has no notification tray, so the preview logs what a phone would show.

import { createLinkQueue } from '../../src/utils/createLinkQueue.js';

export const notifications = {
  subscribeToLinks: createLinkQueue().subscribeToLinks,
  getPermissionStatus: async () => 'granted',
  register: async () => 'granted',
  showNotification: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
  replaceReminders: async (reminders) => console.debug(`${reminders.length} reminders scheduled`),
  clearNotifications: async () => console.debug('Notifications cleared'),
};
