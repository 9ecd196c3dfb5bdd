import { getCalendarDate } from '../../../functions/domain/time.js';
import { useNow } from '../useNow.js';
import { useProfile } from '../useProfile.js';

/** Returns `now`, and `today` as a calendar date in the profile's time zone. */
export function useToday() {
  const now = useNow();
  return { now, today: getCalendarDate(now, useProfile().time_zone) };
}
