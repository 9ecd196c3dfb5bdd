import { addCalendarDays } from '../time.js';

const DEFAULT_FOLLOW_UP_DAY_COUNT = 7;

/** Returns the changes that give a message `status`. Only a waiting message has a follow-up date. */
export function buildStatusChanges(status, today) {
  const isWaiting = status === 'waiting';
  return {
    status,
    follow_up_date: isWaiting ? addCalendarDays(today, DEFAULT_FOLLOW_UP_DAY_COUNT) : null,
  };
}

/** A waiting message keeps its status, so an interim reply does not cancel the follow-up. */
export function getStatusAfterReply(status) {
  return status === 'open' ? 'replied' : status;
}
