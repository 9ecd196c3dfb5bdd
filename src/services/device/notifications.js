// The device's half of PushChannel: permission, local display, reminders and the background task.

import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { strings } from '../../i18n/strings.js';
import { createLinkQueue } from '../../utils/createLinkQueue.js';

const CHANNEL_ID = 'default';
const BACKGROUND_TASK_NAME = 'show-pending-notifications';
const BACKGROUND_INTERVAL_MINUTES = 15;

const { pushLink, subscribeToLinks } = createLinkQueue();

function handleResponse(response) {
  const link = response?.notification.request.content.data?.link;
  if (!link) return;
  Notifications.clearLastNotificationResponse();
  pushLink(link);
}

// Without a handler, a notification that arrives in the foreground is hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});
Notifications.addNotificationResponseReceivedListener(handleResponse);
handleResponse(Notifications.getLastNotificationResponse());

function scheduleNotification({ id, title, body, link }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link } },
    trigger: { channelId: CHANNEL_ID, ...trigger },
  });
}

/** Must be called while the entry point loads, since the system starts the task without any UI. */
export function defineBackgroundTask(runTask) {
  TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
    await runTask();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const notifications = {
  subscribeToLinks,

  /** Resolves to 'granted', 'denied' or 'undetermined', without asking. */
  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,

  /** Asks for permission where the system still allows asking, and resolves to the status. */
  async register() {
    // Android 13 shows no prompt before a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: strings.common.appName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { status } = await Notifications.requestPermissionsAsync();
    await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_INTERVAL_MINUTES,
    });
    return status;
  },

  showNotification: (notification) => scheduleNotification(notification),

  /** Cancels every scheduled reminder and schedules `reminders`, each with a `date`. */
  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { date, ...reminder } of reminders) {
      await scheduleNotification(reminder, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
      });
    }
  },

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
