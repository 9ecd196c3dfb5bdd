import pMap from 'p-map';
import { EVENTS } from '../../domain/calendar/collections.js';
import { getReminderOffsetMs, REMINDER_OFFSETS_MS } from '../../domain/notifications/schedule.js';
import { isValidTimeZone, MINUTE_MS } from '../../domain/time.js';
import { queryRecords } from '../../server/records.js';
import { notifyOwner } from './notifyOwner.js';

// Covers scheduler runs that were missed, without rereading each event for a whole hour.
const REMINDER_WINDOW_MS = 15 * MINUTE_MS;
// Many events start on the same hour, and each email takes an SMTP connection.
const SEND_CONCURRENCY = 20;

function describeEvent({ title, is_all_day, starts_at, time_zone, location }) {
  const timeZone = isValidTimeZone(time_zone) ? time_zone : 'UTC';
  const startTime = new Date(starts_at).toLocaleTimeString('en-US', {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return [title, is_all_day ? 'Today' : `Starts at ${startTime}`, location]
    .filter(Boolean)
    .join('\n');
}

async function findDueEvents({ firestore, clock }, offsetMs) {
  const latestStartMs = clock.now().getTime() - offsetMs;
  const query = firestore
    .collectionGroup(EVENTS.name)
    .where('starts_at', '>', new Date(latestStartMs - REMINDER_WINDOW_MS).toISOString())
    .where('starts_at', '<=', new Date(latestStartMs).toISOString());
  return (await queryRecords(EVENTS, query)).filter(
    (event) => getReminderOffsetMs(event) === offsetMs,
  );
}

/** Sends the email reminders. The device schedules the push reminders itself. */
export async function sendEventReminders(context) {
  const eventLists = await Promise.all(
    Object.values(REMINDER_OFFSETS_MS).map((offsetMs) => findDueEvents(context, offsetMs)),
  );
  const sendReminder = (event) =>
    notifyOwner(context, {
      profileId: event.profile_id,
      type: 'event_reminder',
      channels: ['email'],
      eventKey: `${event.id} ${event.starts_at}`,
      title: `Reminder: ${event.title}`,
      body: describeEvent(event),
    });
  await pMap(eventLists.flat(), sendReminder, {
    concurrency: SEND_CONCURRENCY,
    stopOnError: false,
  });
}
