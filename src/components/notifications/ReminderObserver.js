import { useEffect, useRef } from 'react';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { listUpcomingReminders } from '../../../functions/domain/notifications/schedule.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import {
  useNotificationPermission,
  useNotificationPreference,
} from '../../hooks/notifications/useNotificationSettings.js';
import { useCollectionStatus, useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

// Typing an event's title changes `events` with every keystroke.
const RESCHEDULE_DELAY_MS = 500;

function buildReminder({ event, remindAt }) {
  return {
    id: `event-${event.id}`,
    title: event.title,
    body: strings.notifications.reminderBody(event),
    link: { name: 'event', params: { eventId: event.id } },
    date: remindAt,
  };
}

/** Keeps the device's scheduled reminders equal to the calendar. The trial's events remind nobody. */
export default function ReminderObserver() {
  const { services, isSandbox } = useWorkspace();
  const events = useRecords(EVENTS);
  const isLoaded = useCollectionStatus(EVENTS) === 'ready';
  const isPermitted = useNotificationPermission().status === 'granted';
  const [{ push: isEnabled }] = useNotificationPreference('event_reminder');
  const schedulingQueue = useRef(Promise.resolve());

  useEffect(() => {
    if (isSandbox || !isLoaded || !isPermitted) return undefined;
    const { clock, crashReporter, notifications } = services;
    const replaceReminders = () =>
      notifications.replaceReminders(
        listUpcomingReminders(isEnabled ? events : [], clock.now()).map(buildReminder),
      );
    const timer = setTimeout(() => {
      schedulingQueue.current = schedulingQueue.current
        .then(replaceReminders)
        .catch(crashReporter.reportError);
    }, RESCHEDULE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services, isSandbox, events, isLoaded, isPermitted, isEnabled]);
  return null;
}
