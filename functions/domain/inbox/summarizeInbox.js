import { getCalendarDate } from '../time.js';
import { listMessagesByStatus } from './listMessages.js';

/**
 * `dueFollowUps` holds the waiting messages whose date is today or earlier, and `nextFollowUp` the
 * first one after them, or null.
 */
export function summarizeInbox(messages, { now, timeZone }) {
  const today = getCalendarDate(now, timeZone);
  const openMessages = listMessagesByStatus(messages, 'open');
  const followUps = listMessagesByStatus(messages, 'waiting').filter(
    (message) => message.follow_up_date,
  );
  return {
    openCount: openMessages.length,
    oldestOpenAt: openMessages[0]?.created_at ?? null,
    dueFollowUps: followUps.filter((message) => message.follow_up_date <= today),
    nextFollowUp: followUps.find((message) => message.follow_up_date > today) ?? null,
  };
}
